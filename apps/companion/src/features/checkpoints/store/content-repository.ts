import type { Database } from 'better-sqlite3';
import type { FileState, FileVersion } from '../file-version.ts';

/** Triggers delete a content with the last row that refers to its version. */
export interface ContentRepository {
  findContent: (version: FileVersion) => Buffer | undefined;
  /** Call in the transaction that stores a reference to `state.version`. */
  saveContent: (state: FileState) => void;
}

export function createContentRepository(database: Database): ContentRepository {
  const select = database
    .prepare<[string], Buffer>('SELECT content FROM contents WHERE version = ?')
    .pluck();
  const insert = database.prepare<[string, Buffer]>('INSERT OR IGNORE INTO contents VALUES (?, ?)');
  return {
    findContent: (version) => select.get(version),
    saveContent({ version, content }) {
      if (content) insert.run(version, content);
    },
  };
}
