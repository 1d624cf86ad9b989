import { appendFileSync, mkdirSync, renameSync, statSync, truncateSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Clock } from '@voice-coding/protocol';
import type { LogFields, Logger } from './logger.ts';

const MAX_LOG_FILE_BYTES = 5 * 1024 * 1024;

export function getLogPath(dataDirectory: string): string {
  return join(dataDirectory, 'logs', 'companion.log');
}

/** Writes one JSON object per line. A full file replaces `<logPath>.1`. */
export function createFileLogger(
  logPath: string,
  clock: Clock,
  maxFileBytes = MAX_LOG_FILE_BYTES,
): Logger {
  mkdirSync(dirname(logPath), { recursive: true, mode: 0o700 });

  function appendLine(line: string): void {
    let fileBytes = statSync(logPath, { throwIfNoEntry: false })?.size ?? 0;
    if (fileBytes >= maxFileBytes) {
      renameSync(logPath, `${logPath}.1`);
      fileBytes = 0;
    }
    try {
      appendFileSync(logPath, line, { mode: 0o600 });
    } catch {
      // A partial line would make the next record unparsable.
      truncateSync(logPath, fileBytes);
    }
  }

  function writeRecord(level: keyof Logger, message: string, fields?: LogFields): void {
    const time = new Date(clock.now()).toISOString();
    try {
      appendLine(`${JSON.stringify({ time, level, message, ...fields })}\n`);
    } catch {
      // A full disk must not fail the operation that is being logged.
    }
  }

  return {
    info: (message, fields) => writeRecord('info', message, fields),
    warn: (message, fields) => writeRecord('warn', message, fields),
    error: (message, fields) => writeRecord('error', message, fields),
  };
}
