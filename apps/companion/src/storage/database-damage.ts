import { existsSync, statSync } from 'node:fs';
import SqliteDatabase from 'better-sqlite3';
import { getDataPaths } from './data-paths.ts';

/** An integrity check of this size takes a few tens of milliseconds. */
const MAX_START_CHECK_BYTES = 2 * 1024 * 1024;

export type DatabaseState = 'intact' | 'missing' | 'empty' | 'damaged';

export class DatabaseDamageError extends Error {
  override readonly name = 'DatabaseDamageError';
  readonly path: string;

  constructor(path: string, state: Exclude<DatabaseState, 'intact'>) {
    super(`The database ${path} is ${state}.`);
    this.path = path;
  }
}

export function isCorruptionError(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test((error as { code?: string } | null)?.code ?? '');
}

/** Never writes to the file. Above `maxCheckBytes`, reads only its schema. */
export function getDatabaseState(path: string, maxCheckBytes = Infinity): DatabaseState {
  const byteCount = statSync(path, { throwIfNoEntry: false })?.size;
  if (byteCount === undefined) return 'missing';
  // Opening an empty database would delete its WAL.
  if (byteCount === 0) return 'empty';
  const database = new SqliteDatabase(path, { readonly: true });
  try {
    if (!database.prepare("SELECT 1 FROM sqlite_schema WHERE name = 'schema_versions'").get())
      return 'empty';
    if (byteCount > maxCheckBytes) return 'intact';
    return database.pragma('integrity_check(1)', { simple: true }) === 'ok' ? 'intact' : 'damaged';
  } catch (error) {
    if (isCorruptionError(error)) return 'damaged';
    throw error;
  } finally {
    database.close();
  }
}

/** Returns the error of the main database if both databases have one. */
export function findDamage(
  dataDirectory: string,
  maxCheckBytes?: number,
): DatabaseDamageError | undefined {
  const { database, checkpointDatabase, hostKey, backupDirectory } = getDataPaths(dataDirectory);
  // Each of these is created after the main database.
  const wasUsed = [hostKey, checkpointDatabase, backupDirectory].some(existsSync);
  const state = getDatabaseState(database, maxCheckBytes);
  if (state === 'damaged' || (state !== 'intact' && wasUsed))
    return new DatabaseDamageError(database, state);
  if (getDatabaseState(checkpointDatabase, maxCheckBytes) === 'damaged')
    return new DatabaseDamageError(checkpointDatabase, 'damaged');
  return undefined;
}

/**
 * Throws `DatabaseDamageError`. The daily backup checks every page of a large database, so a start
 * does that only after a backup has failed.
 */
export function assertDatabasesUsable(dataDirectory: string): void {
  const hasBackupFailed = existsSync(getDataPaths(dataDirectory).backupFailure);
  const damage = findDamage(dataDirectory, hasBackupFailed ? Infinity : MAX_START_CHECK_BYTES);
  if (damage) throw damage;
}
