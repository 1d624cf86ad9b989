import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Dispose } from '@voice-coding/protocol';
import SqliteDatabase from 'better-sqlite3';

/** Lets one of two simultaneous callers win; with no wait, both can fail. */
const LOCK_TIMEOUT_MS = 50;

/**
 * Takes an operating-system lock on `path`, which a crash cannot leave behind. Node has no API for
 * one, but SQLite has on every platform. Returns `null` while another caller holds the lock.
 */
export function tryLockFile(path: string): Dispose | null {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const lockFile = new SqliteDatabase(path, { timeout: LOCK_TIMEOUT_MS });
  try {
    lockFile.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return () => void lockFile.close();
  } catch (error) {
    lockFile.close();
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
