import type { Storage } from '../../storage/storage.ts';

export interface Baseline {
  path: string;
  /** `null` if the file did not exist. */
  content: Buffer | null;
}

export interface BaselineRepository {
  listBaselines: (sessionId: string) => Baseline[];
  findBaseline: (sessionId: string, path: string) => Baseline | undefined;
  /** The sessions, in any directory, that have a baseline of `path`. */
  listSessionIds: (path: string) => string[];
  saveBaseline: (sessionId: string, baseline: Baseline) => void;
}

export function createBaselineRepository(storage: Storage): BaselineRepository {
  storage.applyMigrations('git', import.meta.dirname);
  const { database } = storage;
  const selectBySession = database.prepare<[string], Baseline>(
    'SELECT path, content FROM baselines WHERE session_id = ?',
  );
  const selectByPath = database.prepare<[string, string], Baseline>(
    'SELECT path, content FROM baselines WHERE session_id = ? AND path = ?',
  );
  const selectSessionIds = database
    .prepare<[string], string>('SELECT session_id FROM baselines WHERE path = ?')
    .pluck();
  const replace = database.prepare<[string, string, Buffer | null]>(
    'REPLACE INTO baselines (session_id, path, content) VALUES (?, ?, ?)',
  );

  return {
    listBaselines: (sessionId) => selectBySession.all(sessionId),
    findBaseline: (sessionId, path) => selectByPath.get(sessionId, path),
    listSessionIds: (path) => selectSessionIds.all(path),
    saveBaseline: (sessionId, { path, content }) => void replace.run(sessionId, path, content),
  };
}
