import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Clock } from '@voice-coding/protocol';
import { describeError, type Logger } from '../../logging/logger.ts';
import { getBackupName, getBackupPath } from './backup-files.ts';

export const FIRST_CHECK_DELAY_MS = 2 * 60_000;
/** Shorter than a day, because timers are suspended while the computer sleeps. */
const CHECK_INTERVAL_MS = 60 * 60_000;

interface BackupDependencies {
  dataDirectory: string;
  clock: Clock;
  logger: Logger;
  environment: NodeJS.ProcessEnv;
}

/**
 * Makes one backup on each day on which the companion runs. Returns a function that stops it.
 * Unlike a worker thread, a process can be ended in the middle of an SQLite statement.
 */
export function startDailyBackups({
  dataDirectory,
  clock,
  logger,
  environment,
}: BackupDependencies): () => Promise<void> {
  let cancelTimer = clock.setTimeout(checkSchedule, FIRST_CHECK_DELAY_MS);
  let child: ChildProcess | undefined;
  let runningBackup: Promise<void> | undefined;

  async function runBackup(name: string): Promise<void> {
    const args = [join(import.meta.dirname, 'backup-main.ts'), dataDirectory, name];
    child = spawn(process.execPath, args, { env: environment, stdio: 'ignore', windowsHide: true });
    const [exitCode] = (await once(child, 'exit')) as [number | null];
    if (exitCode === 0) logger.info('backup created', { name });
    else if (!child.killed) logger.error('backup failed', { name, exitCode });
  }

  function checkSchedule(): void {
    cancelTimer = clock.setTimeout(checkSchedule, CHECK_INTERVAL_MS);
    const name = getBackupName(clock.now());
    if (existsSync(getBackupPath(dataDirectory, name))) return;
    runningBackup ??= runBackup(name)
      .catch((error: unknown) => logger.error('backup failed', describeError(error)))
      .finally(() => (runningBackup = undefined));
  }

  return async () => {
    cancelTimer();
    child?.kill();
    await runningBackup;
  };
}
