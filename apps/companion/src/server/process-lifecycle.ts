import { describeError } from '../logging/logger.ts';
import type { CompanionServer } from './start-server.ts';

const PARENT_POLL_INTERVAL_MS = 2000;

/**
 * npm forwards SIGTERM only to the shell that runs the script, and dash exits without passing it on.
 * Node has no event for the exit of a parent.
 */
function watchScriptShell(onExit: () => void): void {
  if (process.platform !== 'linux' || process.env.npm_lifecycle_event === undefined) return;
  const shellPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== shellPid) onExit();
  }, PARENT_POLL_INTERVAL_MS);
}

/** Closes the server and exits on a termination signal, and logs unexpected errors. */
export function handleProcessEvents({
  logger,
  close,
}: Pick<CompanionServer, 'logger' | 'close'>): void {
  let shutdown: Promise<never> | undefined;
  function exitProcess(): void {
    // Ctrl-C arrives twice under npm: from the terminal, and forwarded by npm.
    shutdown ??= close().then(
      () => process.exit(0),
      (error: unknown) => {
        logger.error('shutdown failed', describeError(error));
        process.exit(1);
      },
    );
  }

  process.on('SIGINT', exitProcess).on('SIGTERM', exitProcess).on('SIGHUP', exitProcess);
  watchScriptShell(exitProcess);
  process.on('uncaughtExceptionMonitor', (error) =>
    logger.error('uncaught exception', describeError(error)),
  );
  // Exiting, which is Node's default, would interrupt the turn of every agent.
  process.on('unhandledRejection', (error) =>
    logger.error('unhandled rejection', describeError(error)),
  );
}
