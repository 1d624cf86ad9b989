import type { Database } from 'better-sqlite3';
import type { FileVersion } from '../file-version.ts';

const DELETION_BATCH_LENGTH = 256;

/** A path's version, and the fields of `lstat` that show whether it still has that version. */
export interface Entry {
  name: string;
  version: FileVersion;
  /** `null` makes the next scan read the file again. */
  ctimeMs: number | null;
  mtimeMs: number;
  size: number;
  ino: number;
}

export interface EntryRepository {
  listWorkDirs: () => string[];
  addWorkDir: (workDir: string) => void;
  listEntries: (workDir: string, parentPath: string) => Entry[];
  saveEntry: (workDir: string, parentPath: string, entry: Entry) => void;
  deleteEntry: (workDir: string, parentPath: string, name: string) => void;
  /** Deletes some entries, children before parents. Returns false once `workDir` is removed. */
  deleteBatch: (workDir: string) => boolean;
}

export function createEntryRepository(database: Database): EntryRepository {
  const directoryId = '(SELECT id FROM directories WHERE work_dir = ?)';
  const selectWorkDirs = database.prepare<[], string>('SELECT work_dir FROM directories').pluck();
  const insertWorkDir = database.prepare<[string]>(
    'INSERT OR IGNORE INTO directories (work_dir) VALUES (?)',
  );
  const deleteWorkDir = database.prepare<[string]>('DELETE FROM directories WHERE work_dir = ?');
  const select = database.prepare<[string, string], Entry>(
    `SELECT name, version, ctime_ms AS ctimeMs, mtime_ms AS mtimeMs, size, ino FROM entries
     WHERE directory_id = ${directoryId} AND parent_path = ?`,
  );
  const upsert = database.prepare<[string, string, Entry]>(
    `INSERT INTO entries VALUES (${directoryId}, ?, @name, @version, @ctimeMs, @mtimeMs, @size, @ino)
     ON CONFLICT DO UPDATE
     SET version = @version, ctime_ms = @ctimeMs, mtime_ms = @mtimeMs, size = @size, ino = @ino`,
  );
  const deleteByName = database.prepare<[string, string, string]>(
    `DELETE FROM entries WHERE directory_id = ${directoryId} AND parent_path = ? AND name = ?`,
  );
  const deleteDeepest = database.prepare<[string]>(
    `DELETE FROM entries WHERE (directory_id, parent_path, name) IN (
       SELECT directory_id, parent_path, name FROM entries WHERE directory_id = ${directoryId}
       ORDER BY parent_path DESC LIMIT ${DELETION_BATCH_LENGTH})`,
  );

  return {
    listWorkDirs: () => selectWorkDirs.all(),
    addWorkDir: (workDir) => void insertWorkDir.run(workDir),
    listEntries: (workDir, parentPath) => select.all(workDir, parentPath),
    saveEntry: (workDir, parentPath, entry) => void upsert.run(workDir, parentPath, entry),
    deleteEntry: (workDir, parentPath, name) => void deleteByName.run(workDir, parentPath, name),
    deleteBatch(workDir) {
      if (deleteDeepest.run(workDir).changes === DELETION_BATCH_LENGTH) return true;
      deleteWorkDir.run(workDir);
      return false;
    },
  };
}
