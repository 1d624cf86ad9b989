import type { Command } from 'commander';
import type { AgentProfile } from '../agents/agent-profile.ts';
import { createSleepInhibitor } from '../power/sleep-inhibitor.ts';
import type { CompanionServer } from '../server/start-server.ts';
import { describeRestoreRemedy } from '../storage/backups/restore-remedy.ts';
import type { WebApp } from '../web/web-listener.ts';
import { parsePort, parsePublicOrigin } from './arguments.ts';
import type { CliContext } from './context.ts';

export interface ListenerOptions {
  host?: string;
  port: number;
  webPort: number;
  publicOrigin?: string;
  window: boolean;
}

export function addListenerOptions(
  command: Command,
  defaults: Pick<ListenerOptions, 'port' | 'webPort'>,
): Command {
  return command
    .option('--host <address>', 'accept devices on this address only (default: all interfaces)')
    .option('--port <number>', 'port for devices; 0 picks a free one', parsePort, defaults.port)
    .option('--web-port <number>', 'loopback port of the web app', parsePort, defaults.webPort)
    .option('--public-origin <url>', 'admit your own HTTPS proxy of the web app', parsePublicOrigin)
    .option('--no-window', 'do not open the desktop window');
}

function describeStartError(error: unknown, options: ListenerOptions): string | undefined {
  const { code, syscall, port } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'SQLITE_IOERR_SHMSIZE') {
    return 'The database cannot be opened. Check that its disk has free space.';
  }
  if (syscall === 'getaddrinfo' || code === 'EADDRNOTAVAIL') {
    return `--host ${options.host ?? ''} is not an address of this computer.`;
  }
  if (syscall !== 'listen' || !port || port < 0) return undefined;
  const cause = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code ?? ''})`;
  return `Port ${port} ${cause}. Choose another with ${port === options.webPort ? '--web-port' : '--port'}.`;
}

/** Returns `null` when a companion already uses the data directory. */
export async function tryStartServer(
  { dataDirectory, environment }: CliContext,
  options: ListenerOptions,
  { app, agentProfiles }: { app: WebApp; agentProfiles?: AgentProfile[] },
): Promise<CompanionServer | null> {
  const { AlreadyRunningError, startServer } = await import('../server/start-server.ts');
  const { DatabaseDamageError } = await import('../storage/database-damage.ts');
  try {
    return await startServer({
      dataDirectory,
      environment,
      agentProfiles,
      inhibitSleep: createSleepInhibitor(environment),
      deviceListener: { host: options.host, port: options.port },
      webListener: { port: options.webPort, publicOrigin: options.publicOrigin, app },
    });
  } catch (error) {
    if (error instanceof AlreadyRunningError) return null;
    const message =
      error instanceof DatabaseDamageError
        ? `${error.message}\n${describeRestoreRemedy(dataDirectory, error.path)}`
        : describeStartError(error, options);
    throw message ? new Error(message, { cause: error }) : error;
  }
}
