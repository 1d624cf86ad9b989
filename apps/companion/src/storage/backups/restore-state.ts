import type { Clock } from '@voice-coding/protocol';
import SqliteDatabase, { type Database } from 'better-sqlite3';
import { applyMigrations } from '../migrations.ts';

export interface RestoreState {
  /**
   * Whether this is the first start on a backup. Each feature then discards, as it registers, the
   * state that the user may have revoked or used up since the backup.
   */
  isFirstStart: boolean;
  /** The time of the latest such start. */
  restoredAt: number | null;
}

const createTable = (database: Database): void =>
  applyMigrations(database, 'backups', import.meta.dirname);

/** The mark is in the file, so it also applies to a backup that is copied into place by hand. */
export function markAsBackup(databasePath: string): void {
  const database = new SqliteDatabase(databasePath);
  try {
    createTable(database);
    database.exec('UPDATE restore_state SET is_pending = 1');
  } finally {
    database.close();
  }
}

export function readRestoreState(database: Database, clock: Clock): RestoreState {
  createTable(database);
  const row = database
    .prepare<[], { isPending: number; restoredAt: number | null }>(
      'SELECT is_pending AS isPending, restored_at AS restoredAt FROM restore_state',
    )
    .get();
  if (row?.isPending === 0) return { isFirstStart: false, restoredAt: row.restoredAt };
  return { isFirstStart: true, restoredAt: clock.now() };
}

/** Call after all features have registered, so that an interrupted first start is repeated. */
export function completeRestore(database: Database, state: RestoreState): void {
  if (!state.isFirstStart) return;
  database
    .prepare('UPDATE restore_state SET is_pending = 0, restored_at = ?')
    .run(state.restoredAt);
}
