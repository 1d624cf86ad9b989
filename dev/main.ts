import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import {
  addListenerOptions,
  createCli,
  createWindowUrl,
  formatPairing,
  handleProcessEvents,
  hasDisplay,
  openDesktopWindow,
  tryStartServer,
  type ListenerOptions,
} from '@voice-coding/companion';
import { createMetroApp } from './metro-app.ts';
import { createDemoAgentProfile } from './scripted-agent/profile.ts';
import { createSampleRepository } from './scripted-agent/sample-repository.ts';

const DEV_PORTS = { port: 7433, webPort: 7434 };
const PROGRESS_INTERVAL_MS = 10_000;

const { program, context, runProgram } = createCli(
  'dev',
  'voice-coding-assistant-dev',
  process.env,
);

/** A desktop window otherwise starts with its microphone and readouts off. */
async function createVoiceWindowUrl(): Promise<string> {
  return `${await createWindowUrl(context.control)}&voice=on`;
}

async function addSampleProject(): Promise<void> {
  const path = join(context.dataDirectory, 'duration-parser');
  if (!existsSync(path)) createSampleRepository(path);
  const { project } = await context.control.request('project.add', { path });
  const { session } = await context.control.request('session.create', {
    projectId: project.id,
    label: 'Demo',
  });
  await context.control.request('user.message', { sessionId: session.id, text: 'Who are you?' });
}

async function showBuildProgress(build: Promise<void>): Promise<void> {
  console.error('Building the app. The first build takes a minute or two.');
  const timer = setInterval(
    () => console.error(`Still building (${process.uptime().toFixed()} s)`),
    PROGRESS_INTERVAL_MS,
  );
  await build.finally(() => clearInterval(timer));
}

async function printPairing(): Promise<void> {
  const { port, webUrl } = await context.control.getStatus();
  const pairing = await context.control.request('pairing.open', {});
  const url = await createVoiceWindowUrl();
  context.printResult(
    { port, webUrl, url, ...pairing },
    `
${await formatPairing(pairing)}

Web app      ${webUrl}
Paired link  ${url}

Open the Demo session and say "add a formatter". Press Enter for a new PIN and link.`,
  );
}

async function runDevCompanion(options: ListenerOptions): Promise<void> {
  const app = await createMetroApp();
  const agentProfiles = [createDemoAgentProfile(join(context.dataDirectory, 'demo-agent'))];
  const server = await tryStartServer(context, options, { app, agentProfiles });
  if (!server) throw new Error(`"npm run dev" is already running with ${context.dataDirectory}.`);
  handleProcessEvents(server);

  if (server.companion.eventLog.readSnapshot().sessions.length === 0) await addSampleProject();
  await showBuildProgress(app.startMetro());
  await printPairing();
  if (options.window && hasDisplay(context.environment)) {
    process.once('exit', await openDesktopWindow(await createVoiceWindowUrl(), context));
  }
  createInterface({ input: process.stdin }).on('line', () => void printPairing());
}

addListenerOptions(program, DEV_PORTS)
  .description('Run the companion with a sample project, the demo agent and a reloading app.')
  .action(runDevCompanion);
await runProgram();
