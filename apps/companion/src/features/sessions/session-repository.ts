import type { Session, SessionStats } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';
import type { SessionState } from './session-state.ts';

export interface SessionIdentity extends Pick<
  Session,
  'id' | 'projectId' | 'agentId' | 'label' | 'workDir'
> {
  worktreePath: string | null;
}

export interface SessionRepository {
  /** Oldest first. */
  listSessionIds: () => string[];
  findIdentity: (sessionId: string) => SessionIdentity | undefined;
  findState: (sessionId: string) => SessionState | undefined;
  findStats: (sessionId: string) => SessionStats | undefined;
  /** Inserts a session, or changes the label of an existing one. */
  saveIdentity: (identity: SessionIdentity, now: number) => void;
  saveState: (sessionId: string, state: SessionState) => void;
  saveStats: (sessionId: string, stats: SessionStats) => void;
  deleteSession: (sessionId: string) => void;
}

type StateRow = Omit<SessionState, 'unread'> & { unread: number };

export function createSessionRepository(storage: Storage): SessionRepository {
  storage.applyMigrations(import.meta.dirname);
  const { database } = storage;
  const selectIds = database.prepare<[], string>('SELECT id FROM sessions ORDER BY rowid').pluck();
  const selectIdentity = database.prepare<[string], SessionIdentity>(
    `SELECT id, project_id AS projectId, agent_id AS agentId, label, work_dir AS workDir,
       worktree_path AS worktreePath
     FROM sessions WHERE id = ?`,
  );
  const selectState = database.prepare<[string], StateRow>(
    `SELECT turn_status AS turnStatus, pending_approval_count AS pendingApprovalCount, unread,
       status_text AS statusText, last_message_at AS lastMessageAt, updated_at AS updatedAt
     FROM sessions WHERE id = ?`,
  );
  const selectStats = database.prepare<[string], SessionStats>(
    `SELECT branch, lines_added AS linesAdded, lines_removed AS linesRemoved,
       tokens_in AS tokensIn, tokens_out AS tokensOut
     FROM sessions WHERE id = ?`,
  );
  const upsertIdentity = database.prepare<[SessionIdentity, number]>(
    `INSERT INTO sessions (id, project_id, agent_id, label, work_dir, worktree_path, updated_at)
     VALUES (:id, :projectId, :agentId, :label, :workDir, :worktreePath, ?)
     ON CONFLICT (id) DO UPDATE SET label = :label`,
  );
  const updateState = database.prepare<[StateRow, string]>(
    `UPDATE sessions SET turn_status = :turnStatus, pending_approval_count = :pendingApprovalCount,
       status_text = :statusText, unread = :unread, last_message_at = :lastMessageAt,
       updated_at = :updatedAt
     WHERE id = ?`,
  );
  const updateStats = database.prepare<[SessionStats, string]>(
    `UPDATE sessions SET branch = :branch, lines_added = :linesAdded, lines_removed = :linesRemoved,
       tokens_in = :tokensIn, tokens_out = :tokensOut
     WHERE id = ?`,
  );
  const deleteById = database.prepare<[string]>('DELETE FROM sessions WHERE id = ?');

  return {
    listSessionIds: () => selectIds.all(),
    findIdentity: (sessionId) => selectIdentity.get(sessionId),
    findState(sessionId) {
      const row = selectState.get(sessionId);
      return row && { ...row, unread: row.unread === 1 };
    },
    findStats: (sessionId) => selectStats.get(sessionId),
    saveIdentity: (identity, now) => void upsertIdentity.run(identity, now),
    saveState: (sessionId, state) =>
      void updateState.run({ ...state, unread: Number(state.unread) }, sessionId),
    saveStats: (sessionId, stats) => void updateStats.run(stats, sessionId),
    deleteSession: (sessionId) => void deleteById.run(sessionId),
  };
}
