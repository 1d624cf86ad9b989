import { isDeepStrictEqual } from 'node:util';
import { CommandError, type Session, type SessionStats } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { createUniqueName } from '../unique-name.ts';
import {
  createSessionRepository,
  type SessionIdentity,
  type SessionRepository,
} from './session-repository.ts';
import {
  applyActivity,
  toStatusFields,
  type SessionActivity,
  type StatusFields,
} from './session-state.ts';

/** Stores each change of a session and publishes it. `get…` functions throw `not_found`. */
export interface SessionStore extends Pick<
  SessionRepository,
  'listSessionIds' | 'listWorkDirs' | 'readPage'
> {
  getIdentity: (sessionId: string) => SessionIdentity;
  getSession: (sessionId: string) => Session;
  findSession: (sessionId: string) => Session | undefined;
  listSessions: () => Session[];
  /** Numbers a label that another session of the project has. */
  saveSession: (identity: SessionIdentity) => Session;
  removeSession: (sessionId: string) => void;
  /** Has no effect on a removed session. */
  recordActivity: (sessionId: string, activity: SessionActivity) => void;
  /** Shows the status `error` without a write, until the session's next activity is stored. */
  reportUnsavedFailure: (sessionId: string, statusText: string) => void;
  /** Has no effect on a removed session. */
  updateStats: (
    sessionId: string,
    getChanges: (stats: SessionStats) => Partial<SessionStats>,
  ) => void;
}

function throwNotFound(sessionId: string): never {
  throw new CommandError(
    'not_found',
    `sessionId ${sessionId} does not exist`,
    'This session was deleted.',
  );
}

export function createSessionStore({ storage, eventLog, clock }: FeatureContext): SessionStore {
  const repository = createSessionRepository(storage);
  const unsavedStatuses = new Map<string, StatusFields>();

  function applyUnsavedStatus(session: Session): Session {
    return Object.assign(session, unsavedStatuses.get(session.id));
  }

  function findSession(sessionId: string): Session | undefined {
    const session = repository.findSession(sessionId);
    return session && applyUnsavedStatus(session);
  }

  const getSession = (sessionId: string): Session =>
    findSession(sessionId) ?? throwNotFound(sessionId);

  return {
    getIdentity: (sessionId) => repository.findIdentity(sessionId) ?? throwNotFound(sessionId),
    getSession,
    findSession,
    listSessions: () => repository.listSessions().map(applyUnsavedStatus),
    listSessionIds: repository.listSessionIds,
    listWorkDirs: repository.listWorkDirs,
    readPage(request) {
      const { items, nextCursor } = repository.readPage(request);
      return { items: items.map(applyUnsavedStatus), nextCursor };
    },
    saveSession(identity) {
      const label = createUniqueName(identity.label, repository.listSiblingLabels(identity));
      repository.saveIdentity({ ...identity, label }, clock.now());
      const session = getSession(identity.id);
      eventLog.publish({ type: 'session.update', sessionId: session.id, session });
      return session;
    },
    removeSession(sessionId) {
      repository.deleteSession(sessionId);
      eventLog.publish({ type: 'session.removed', sessionId });
    },
    recordActivity(sessionId, activity) {
      const previousState = repository.findState(sessionId);
      if (!previousState) return;
      const state = applyActivity(previousState, activity, clock.now());
      if (isDeepStrictEqual(state, previousState)) return;
      repository.saveState(sessionId, state);
      storage.runAfterCommit(() => unsavedStatuses.delete(sessionId));
      eventLog.publish({ type: 'session.status', sessionId, ...toStatusFields(state) });
    },
    reportUnsavedFailure(sessionId, statusText) {
      const state = repository.findState(sessionId);
      if (!state) return;
      const failedState = applyActivity(state, { type: 'failed', statusText }, clock.now());
      const statusFields = toStatusFields({ ...failedState, pendingApprovalCount: 0 });
      unsavedStatuses.set(sessionId, statusFields);
      eventLog.publish({ type: 'session.status', sessionId, ...statusFields });
    },
    updateStats(sessionId, getChanges) {
      const previousStats = repository.findStats(sessionId);
      if (!previousStats) return;
      const stats = { ...previousStats, ...getChanges(previousStats) };
      if (isDeepStrictEqual(stats, previousStats)) return;
      repository.saveStats(sessionId, stats);
      eventLog.publish({ type: 'stats', sessionId, ...stats });
    },
  };
}
