import type { Storage } from '../../storage/storage.ts';

export interface Baseline {
  path: string;
  /** `null` if the file did not exist. */
  content: Buffer | null;
}

export interface BaselineRepository {
  listBaselines: (sessionId: string) => Baseline[];
  findBaseline: (sessionId: string, path: string) => Baseline | undefined;
  hasBaseline: (sessionId: string, path: string) => boolean;
  /** Keeps an existing baseline of the same path. */
  addBaseline: (sessionId: string, baseline: Baseline) => void;
}

export function createBaselineRepository(storage: Storage): BaselineRepository {
  storage.applyMigrations(import.meta.dirname);
  const { database } = storage;
  const selectBySession = database.prepare<[string], Baseline>(
    'SELECT path, content FROM baselines WHERE session_id = ?',
  );
  const selectByPath = database.prepare<[string, string], Baseline>(
    'SELECT path, content FROM baselines WHERE session_id = ? AND path = ?',
  );
  const selectExists = database.prepare<[string, string]>(
    'SELECT 1 FROM baselines WHERE session_id = ? AND path = ?',
  );
  const insert = database.prepare<[string, string, Buffer | null]>(
    'INSERT OR IGNORE INTO baselines (session_id, path, content) VALUES (?, ?, ?)',
  );

  return {
    listBaselines: (sessionId) => selectBySession.all(sessionId),
    findBaseline: (sessionId, path) => selectByPath.get(sessionId, path),
    hasBaseline: (sessionId, path) => selectExists.get(sessionId, path) !== undefined,
    addBaseline: (sessionId, { path, content }) => void insert.run(sessionId, path, content),
  };
}
