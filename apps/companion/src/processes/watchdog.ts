import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import type { Environment } from './environment.ts';

/**
 * Starts a process that outlives the companion and ends the trees of `runId` when its stdin closes,
 * which the kernel does even after SIGKILL.
 */
export function startWatchdog(
  databasePath: string,
  runId: string,
  environment: Environment,
): ChildProcess {
  const nodeArgs = [join(import.meta.dirname, 'watchdog-main.ts'), databasePath, runId];
  // A waiting shell occupies about 1 MiB, and a waiting Node process about 40 MiB.
  const [command, args] =
    process.platform === 'win32'
      ? [process.execPath, nodeArgs]
      : ['/bin/sh', ['-c', 'read -r line; exec "$@"', 'watchdog', process.execPath, ...nodeArgs]];
  const watchdog = spawn(command, args, {
    env: environment,
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
    windowsHide: true,
  });
  watchdog.unref();
  return watchdog;
}
