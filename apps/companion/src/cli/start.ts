import { flushCompileCache } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import type { Dispose } from '@voice-coding/protocol';
import type { Command } from 'commander';
import type { ControlClient } from '../control/control-client.ts';
import type { ServerStatus } from '../control/control-server.ts';
import { DEFAULT_PORTS } from '../server/default-ports.ts';
import { handleProcessEvents } from '../server/process-lifecycle.ts';
import { createStaticApp } from '../web/static-app.ts';
import { PRODUCTION_WEB_PROJECT } from '../web/web-project.ts';
import { createWindowUrl, hasDisplay, openDesktopWindow } from '../window/desktop-window.ts';
import type { CliContext } from './context.ts';
import { formatTable } from './format.ts';
import { addListenerOptions, tryStartServer, type ListenerOptions } from './listener-options.ts';
import { toListenerRows } from './status.ts';

const STATUS_RETRY_DELAY_MS = 200;
const MAX_STATUS_RETRIES = 50;

/** Returns a function that closes the window, if one was opened. */
async function showServer(
  context: CliContext,
  options: ListenerOptions,
  status: ServerStatus,
): Promise<Dispose | undefined> {
  const heading =
    status.pid === process.pid
      ? 'The companion is running. Press Ctrl-C to stop it.'
      : 'The companion is already running.';
  context.printResult(
    { port: status.port, webUrl: status.webUrl },
    `${heading}\n\n${formatTable(toListenerRows(status))}\n\nTo pair a phone, run "npm run companion -- pair".`,
  );
  if (!options.window || !hasDisplay(context.environment)) return undefined;
  return openDesktopWindow(await createWindowUrl(context.control), context);
}

/** The instance that holds the lock may still be starting. */
async function waitForStatus(control: ControlClient): Promise<ServerStatus> {
  for (let retryCount = 0; retryCount < MAX_STATUS_RETRIES; retryCount++) {
    const status = await control.getStatus().catch(() => delay(STATUS_RETRY_DELAY_MS, null));
    if (status) return status;
  }
  return control.getStatus();
}

async function runCompanion(context: CliContext, options: ListenerOptions): Promise<void> {
  // Phones can connect while the web app is being built.
  const buildDirectory = Promise.withResolvers<string>();
  const app = createStaticApp(buildDirectory.promise);
  const server = await tryStartServer(context, options, { app });
  if (!server) {
    await showServer(context, options, await waitForStatus(context.control));
    return;
  }

  handleProcessEvents(server);
  const { ensureWebBuild } = await import('../web/web-build.ts');
  buildDirectory.resolve(await ensureWebBuild(PRODUCTION_WEB_PROJECT));
  const closeWindow = await showServer(context, options, server.getStatus());
  if (closeWindow) process.once('exit', closeWindow);
  // Node otherwise writes the cache only on a clean exit.
  flushCompileCache();
}

export function registerStartCommand(program: Command, context: CliContext): void {
  addListenerOptions(program.command('start'), DEFAULT_PORTS)
    .description('run the companion, or show the one that is already running')
    .action((options: ListenerOptions) => runCompanion(context, options));
}
