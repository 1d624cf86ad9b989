import type { Session, SessionStats } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';
import { createPageReader, type PageReader } from '../projects/page-reader.ts';
import { getStatus, type SessionState } from './session-state.ts';

export interface SessionIdentity extends Pick<
  Session,
  'id' | 'projectId' | 'agentId' | 'label' | 'workDir'
> {
  worktreePath: string | null;
}

type SessionFilter = Partial<Pick<Session, 'projectId' | 'workDir'>>;

export interface SessionRepository {
  /** Oldest first. */
  listSessions: () => Session[];
  /** Oldest first. */
  listSessionIds: (filter?: SessionFilter) => string[];
  /** The labels of the other sessions in the project of `identity`. */
  listSiblingLabels: (identity: SessionIdentity) => string[];
  listWorkDirs: () => Set<string>;
  readPage: PageReader<Session>;
  findSession: (sessionId: string) => Session | undefined;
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
type SessionRow = SessionIdentity & StateRow & SessionStats;

const IDENTITY_COLUMNS = `id, project_id AS projectId, agent_id AS agentId, label,
  work_dir AS workDir, worktree_path AS worktreePath`;
const STATE_COLUMNS = `turn_status AS turnStatus, pending_approval_count AS pendingApprovalCount,
  unread, status_text AS statusText, last_message_at AS lastMessageAt, updated_at AS updatedAt`;
const STATS_COLUMNS = `branch, base_branch AS baseBranch,
  unmerged_commit_count AS unmergedCommitCount, unpushed_commit_count AS unpushedCommitCount,
  lines_added AS linesAdded, lines_removed AS linesRemoved,
  tokens_in AS tokensIn, tokens_out AS tokensOut, context_percent AS contextPercent`;
const COLUMNS = `${IDENTITY_COLUMNS}, ${STATE_COLUMNS}, ${STATS_COLUMNS}`;
const SELECT_SESSIONS = `SELECT ${COLUMNS} FROM sessions`;

function toSession(row: SessionRow): Session {
  const { worktreePath, turnStatus, pendingApprovalCount, unread, ...fields } = row;
  return {
    ...fields,
    hasWorktree: worktreePath !== null,
    status: getStatus(row),
    unread: unread === 1,
  };
}

export function createSessionRepository(storage: Storage): SessionRepository {
  storage.applyMigrations('sessions', import.meta.dirname);
  const { database } = storage;
  const selectAll = database.prepare<[], SessionRow>(`${SELECT_SESSIONS} ORDER BY rowid`);
  const selectIds = database
    .prepare<[string | null, string | null], string>(
      `SELECT id FROM sessions
       WHERE project_id = coalesce(?, project_id) AND work_dir = coalesce(?, work_dir) ORDER BY rowid`,
    )
    .pluck();
  const selectSiblingLabels = database
    .prepare<[string, string], string>(
      'SELECT label FROM sessions WHERE project_id = ? AND id != ?',
    )
    .pluck();
  const selectWorkDirs = database
    .prepare<[], string>('SELECT DISTINCT work_dir FROM sessions')
    .pluck();
  const readRows = createPageReader<SessionRow>(database, 'sessions', COLUMNS);
  const selectById = database.prepare<[string], SessionRow>(`${SELECT_SESSIONS} WHERE id = ?`);
  const selectIdentity = database.prepare<[string], SessionIdentity>(
    `SELECT ${IDENTITY_COLUMNS} FROM sessions WHERE id = ?`,
  );
  const selectState = database.prepare<[string], StateRow>(
    `SELECT ${STATE_COLUMNS} FROM sessions WHERE id = ?`,
  );
  const selectStats = database.prepare<[string], SessionStats>(
    `SELECT ${STATS_COLUMNS} FROM sessions WHERE id = ?`,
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
       base_branch = :baseBranch, unmerged_commit_count = :unmergedCommitCount,
       unpushed_commit_count = :unpushedCommitCount,
       tokens_in = :tokensIn, tokens_out = :tokensOut, context_percent = :contextPercent
     WHERE id = ?`,
  );
  const deleteById = database.prepare<[string]>('DELETE FROM sessions WHERE id = ?');

  return {
    listSessions: () => selectAll.all().map(toSession),
    listSessionIds: ({ projectId, workDir } = {}) =>
      selectIds.all(projectId ?? null, workDir ?? null),
    listSiblingLabels: ({ projectId, id }) => selectSiblingLabels.all(projectId, id),
    listWorkDirs: () => new Set(selectWorkDirs.all()),
    readPage(request) {
      const { items, nextCursor } = readRows(request);
      return { items: items.map(toSession), nextCursor };
    },
    findSession(sessionId) {
      const row = selectById.get(sessionId);
      return row && toSession(row);
    },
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
