import type { DiffScope } from '@voice-coding/protocol';
import type { Database } from 'better-sqlite3';
import type { FileVersion } from '../file-version.ts';

export type BaselineScope = Exclude<DiffScope, 'workingTree' | 'branch'>;

/** The version that a diff scope compares a file with. */
export interface Baseline {
  sessionId: string;
  scope: BaselineScope;
  path: string;
  version: FileVersion;
}

export interface BaselineRepository {
  listBaselines: (sessionId: string, scope: BaselineScope) => Baseline[];
  /** Those of all sessions, in any directory. */
  listPathBaselines: (path: string) => Baseline[];
  /** Has no effect if the path has a baseline in that scope. */
  addBaseline: (baseline: Baseline) => void;
  /** Returns false if the baseline no longer exists. */
  updateBaseline: (baseline: Baseline) => boolean;
  /** Returns whether there were any. */
  deleteTurnBaselines: (sessionId: string) => boolean;
  retainSessions: (sessionIds: string[]) => void;
}

export function createBaselineRepository(database: Database): BaselineRepository {
  const select = 'SELECT session_id AS sessionId, scope, path, version FROM baselines';
  const selectByScope = database.prepare<[string, string], Baseline>(
    `${select} WHERE session_id = ? AND scope = ? ORDER BY path`,
  );
  const selectByPath = database.prepare<[string], Baseline>(`${select} WHERE path = ?`);
  const insert = database.prepare<Baseline>(
    'INSERT OR IGNORE INTO baselines VALUES (@sessionId, @scope, @path, @version)',
  );
  const update = database.prepare<Baseline>(
    'UPDATE baselines SET version = @version WHERE session_id = @sessionId AND scope = @scope AND path = @path',
  );
  const deleteByTurn = database.prepare<[string]>(
    "DELETE FROM baselines WHERE session_id = ? AND scope = 'turn'",
  );
  const deleteOthers = database.prepare<[string]>(
    'DELETE FROM baselines WHERE session_id NOT IN (SELECT value FROM json_each(?))',
  );

  return {
    listBaselines: (sessionId, scope) => selectByScope.all(sessionId, scope),
    listPathBaselines: (path) => selectByPath.all(path),
    addBaseline: (baseline) => void insert.run(baseline),
    updateBaseline: (baseline) => update.run(baseline).changes > 0,
    deleteTurnBaselines: (sessionId) => deleteByTurn.run(sessionId).changes > 0,
    retainSessions: (sessionIds) => void deleteOthers.run(JSON.stringify(sessionIds)),
  };
}
