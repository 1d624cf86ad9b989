import { execFile, fork, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import manifest from '../../package.json' with { type: 'json' };
import { LOOPBACK_HOST } from './driver.ts';
import type { TestWorkspace } from './workspace.ts';

const REPOSITORY_ROOT = join(import.meta.dirname, '../..');
const COMPANION_ENTRY_PATH = join(REPOSITORY_ROOT, 'apps/companion/bin.js');
const [, ...START_SCRIPT_ARGS] = manifest.scripts.start.split(' ');
const HEADLESS_ENTRY_PATH = join(import.meta.dirname, 'headless-main.ts');
const CLI_TIMEOUT_MS = 60_000;

/** Runs a subcommand from the workspace's home directory, and resolves when it has exited. */
export function runCli(
  { dataDirectory, homeDirectory, environment }: TestWorkspace,
  ...args: string[]
): Promise<{ exitCode: number | null; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [COMPANION_ENTRY_PATH, `--data-directory=${dataDirectory}`, ...args],
      { cwd: homeDirectory, env: environment, timeout: CLI_TIMEOUT_MS },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

export interface CompanionProcess {
  child: ChildProcess;
  ready: Promise<{ port: number; webUrl: string }>;
  /** Sends `signal` and resolves when the process has exited. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

function createCompanionProcess(
  child: ChildProcess,
  ready: CompanionProcess['ready'],
): CompanionProcess {
  const exited = once(child, 'exit');
  return {
    child,
    ready,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

function stubPowerManagement({ installProgram }: TestWorkspace): void {
  for (const name of ['caffeinate', 'systemd-inhibit']) installProgram(name, 'exit 0');
}

/** Runs the command of `npm start` on loopback. It first rebuilds the production web app if that is stale. */
export function spawnCompanion(
  workspace: TestWorkspace,
  { port = 0, webPort = 0 } = {},
): CompanionProcess {
  const { dataDirectory, environment } = workspace;
  stubPowerManagement(workspace);
  const args = [
    ...START_SCRIPT_ARGS,
    `--data-directory=${dataDirectory}`,
    `--host=${LOOPBACK_HOST}`,
    `--port=${port}`,
    `--web-port=${webPort}`,
    '--no-window',
    '--json',
  ];
  const child = spawn(process.execPath, args, {
    cwd: REPOSITORY_ROOT,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  async function readReadyLine(): CompanionProcess['ready'] {
    for await (const line of createInterface({ input: child.stdout })) {
      return JSON.parse(line) as Awaited<CompanionProcess['ready']>;
    }
    throw new Error(`the companion with dataDirectory ${dataDirectory} exited before it was ready`);
  }

  return createCompanionProcess(child, readReadyLine());
}

/** Runs a companion on loopback that has the demo agent and needs no web build. */
export function spawnHeadlessCompanion(
  workspace: TestWorkspace,
  { port = 0 } = {},
): CompanionProcess {
  const args = [workspace.dataDirectory, workspace.agentStateDirectory, String(port)];
  stubPowerManagement(workspace);
  const child = fork(HEADLESS_ENTRY_PATH, args, { env: workspace.environment, execArgv: [] });
  const ready: CompanionProcess['ready'] = new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`the companion exited with ${exitCode}`)));
  });
  return createCompanionProcess(child, ready);
}
