import { chmodSync } from 'node:fs';
import SqliteDatabase, { type Database } from 'better-sqlite3';
import { describeError, type Logger } from '../logging/logger.ts';
import { createDiskSync, type SyncFile } from './disk-sync.ts';
import { applyMigrations } from './migrations.ts';

export interface Storage {
  database: Database;
  /** Call before preparing the module's statements. `schemaName` is stored, so it never changes. */
  applyMigrations: (schemaName: string, moduleDirectory: string) => void;
  /** Runs the synchronous `operation` atomically. A nested call is a savepoint. */
  runTransaction: <Result>(operation: () => Result) => Result;
  /** Runs `callback` when the outermost transaction commits, or at once outside one. A rollback discards it. */
  runAfterCommit: (callback: () => void) => void;
  /** A commit survives `kill -9` at once, and a power loss when a later call of this has resolved. */
  syncToDisk: () => Promise<void>;
  close: () => Promise<void>;
}

export function openStorage(databasePath: string, logger: Logger, syncFile?: SyncFile): Storage {
  const database = new SqliteDatabase(databasePath);
  // The WAL files inherit this mode. An existing data directory may be readable by other users.
  if (!database.memory) chmodSync(databasePath, 0o600);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = NORMAL');
  // On macOS, a plain fsync leaves the data in the drive's cache.
  database.pragma('checkpoint_fullfsync = ON');
  database.pragma('foreign_keys = ON');
  // SQLite's own default of 2 MB. The operating system caches the other pages.
  database.pragma('cache_size = -2000');

  const runAtomically = database.transaction((operation: () => unknown) => operation());
  const { syncToDisk, closeDatabase } = createDiskSync(database, syncFile);
  const pendingCallbacks: (() => void)[] = [];
  let isDraining = false;

  // A callback may commit a transaction of its own. That one's callbacks join the end of the
  // queue, so that events are published in commit order.
  function drainCallbacks(): void {
    if (database.inTransaction || isDraining) return;
    isDraining = true;
    for (const callback of pendingCallbacks) {
      try {
        callback();
      } catch (error) {
        // The transaction has committed, so its caller must not see a failure.
        logger.error('runAfterCommit callback failed', describeError(error));
      }
    }
    pendingCallbacks.length = 0;
    isDraining = false;
  }

  function runTransaction<Result>(operation: () => Result): Result {
    const callbackCount = pendingCallbacks.length;
    try {
      return runAtomically(operation) as Result;
    } catch (error) {
      pendingCallbacks.length = callbackCount;
      throw error;
    } finally {
      drainCallbacks();
    }
  }

  return {
    database,
    applyMigrations: (schemaName, moduleDirectory) =>
      applyMigrations(database, schemaName, moduleDirectory),
    runTransaction,
    runAfterCommit(callback) {
      pendingCallbacks.push(callback);
      drainCallbacks();
    },
    syncToDisk,
    close: closeDatabase,
  };
}
