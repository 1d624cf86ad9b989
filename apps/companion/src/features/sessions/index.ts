import { setImmediate } from 'node:timers/promises';
import {
  createEmitter,
  createTaskQueue,
  createUuid,
  type Dispose,
  type Session,
  type SessionStats,
} from '@voice-coding/protocol';
import type { AgentService } from '../../agents/index.ts';
import { assertDirectoryExists } from '../../file-system/assert-directory.ts';
import type { ProcessSupervisor } from '../../processes/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { ProjectService } from '../projects/index.ts';
import { createSessionStore, type SessionStore } from './session-store.ts';
import { createWorktree } from './worktrees/create-worktree.ts';
import { removeWorktree } from './worktrees/remove-worktree.ts';

type TokenCounts = Pick<SessionStats, 'tokensIn' | 'tokensOut'>;
type ConversationImporter = (sessionId: string, conversationId: string) => Promise<unknown>;
/** Deletes a batch of the session's rows, and returns whether more may remain. */
type BatchDeleter = (sessionId: string) => boolean;

/** `setupCommand` is that of `session.create`. `warnings` are for the user. */
type WorktreeCreation = [session: Session, details: { setupCommand?: string; warnings: string[] }];

export interface SessionService extends Pick<
  SessionStore,
  | 'getSession'
  | 'findSession'
  | 'listSessionIds'
  | 'listWorkDirs'
  | 'recordActivity'
  | 'reportUnsavedFailure'
> {
  updateGitStats: (
    sessionId: string,
    stats: Omit<SessionStats, keyof TokenCounts | 'contextPercent'>,
  ) => void;
  addTokens: (sessionId: string, tokens: TokenCounts) => void;
  setContextPercent: (sessionId: string, contextPercent: number) => void;
  /** Resets the status and the token counters, and publishes `session.cleared`. */
  clearSession: (sessionId: string) => void;
  /** `listener` runs inside the transaction that clears a session. */
  onClearing: (listener: (sessionId: string) => void) => Dispose;
  /** `listener` runs when a session is created and whenever a device opens it. */
  onOpened: (listener: (session: Session) => void) => Dispose;
  onWorktreeCreated: (listener: (...creation: WorktreeCreation) => void) => Dispose;
  /** `importer` attaches a conversation from the agent's own CLI to a new session. */
  setConversationImporter: (importer: ConversationImporter) => void;
  /** For a table whose rows are too many for the cascade of one session's deletion. */
  addBatchDeleter: (deleteBatch: BatchDeleter) => void;
}

interface SessionDependencies {
  projects: ProjectService;
  agents: AgentService;
  processes: ProcessSupervisor;
}

export function registerSessions(
  context: FeatureContext,
  { projects, agents, processes }: SessionDependencies,
): SessionService {
  const { eventLog, commands, random, dataDirectory } = context;
  const store = createSessionStore(context);
  const { getSession, findSession, listSessionIds, recordActivity, updateStats } = store;
  const opened = createEmitter<[Session]>();
  const clearing = createEmitter<[string]>();
  const worktreeCreated = createEmitter<WorktreeCreation>();
  /** Concurrent creations would compete for the lock of the repository's configuration. */
  const worktreeQueue = createTaskQueue();
  let importConversation: ConversationImporter | undefined;
  const batchDeleters: BatchDeleter[] = [];

  function findLatestSession(projectId: string): Session | undefined {
    const sessionId = listSessionIds({ projectId }).at(-1);
    return sessionId === undefined ? undefined : getSession(sessionId);
  }

  async function deleteSession(sessionId: string): Promise<void> {
    for (const deleteBatch of batchDeleters) while (deleteBatch(sessionId)) await setImmediate();
    store.removeSession(sessionId);
  }

  eventLog.registerSnapshot('sessions', store.listSessions);
  projects.setSessionDeleter(async (projectId) => {
    // The query repeats, because a session can be created meanwhile.
    let session: Session | undefined;
    while ((session = findLatestSession(projectId))) {
      await deleteSession(session.id);
      await setImmediate();
    }
  });

  commands.registerRequest('session.list', (request) => {
    const { items, nextCursor } = store.readPage(request);
    return { sessions: items, nextCursor };
  });

  commands.registerRequest('session.get', ({ sessionId }) => ({
    session: getSession(sessionId),
    turn: eventLog.readCollection('turns', [sessionId])[0],
    controls: eventLog.readCollection('controls', [sessionId])[0],
  }));

  commands.registerEffect('session.create', async (input) => {
    const { projectId, label, conversationId, setupCommand } = input;
    const projectPath = projects.getProject(projectId).path;
    assertDirectoryExists(projectPath);
    const agentId = input.agentId
      ? agents.getProfile(input.agentId).id
      : await agents.selectDefaultAgentId(findLatestSession(projectId)?.agentId);
    const sessionId = createUuid(random);
    // An agent finds a conversation only in the directory where it was started.
    const { warnings, ...location } =
      input.useWorktree && !conversationId
        ? await worktreeQueue.enqueueTask(async () =>
            createWorktree(
              { projectPath, dataDirectory, sessionId, label },
              await processes.getEnvironment(),
            ),
          )
        : { workDir: projectPath, worktreePath: null, warnings: [] };
    const session = store.saveSession({ id: sessionId, projectId, agentId, label, ...location });
    try {
      if (conversationId) await importConversation?.(sessionId, conversationId);
    } catch (error) {
      store.removeSession(sessionId);
      throw error;
    }
    if (session.hasWorktree) worktreeCreated.emit(session, { setupCommand, warnings });
    opened.emit(session);
    return { session };
  });

  commands.registerRequest('session.open', ({ sessionId }) => {
    opened.emit(getSession(sessionId));
    return {};
  });

  commands.registerRequest('session.read', ({ sessionId }) => {
    recordActivity(sessionId, { type: 'read' });
    return {};
  });

  commands.registerTransaction('session.rename', ({ sessionId, label }) => {
    store.saveSession({ ...store.getIdentity(sessionId), label });
    return {};
  });

  commands.registerEffect('session.delete', async ({ sessionId }) => {
    const { projectId, worktreePath } = store.getIdentity(sessionId);
    const projectPath = projects.getProject(projectId).path;
    await deleteSession(sessionId);
    if (worktreePath === null) return { retainedWorktreePath: null };
    // A running process could write to the worktree after git has found it clean.
    await processes.terminateSessionTrees(sessionId);
    const isRemoved = await removeWorktree(
      projectPath,
      worktreePath,
      await processes.getEnvironment(),
    );
    return { retainedWorktreePath: isRemoved ? null : worktreePath };
  });

  return {
    getSession,
    findSession,
    listSessionIds,
    listWorkDirs: store.listWorkDirs,
    recordActivity,
    reportUnsavedFailure: store.reportUnsavedFailure,
    onClearing: clearing.subscribe,
    onOpened: opened.subscribe,
    onWorktreeCreated: worktreeCreated.subscribe,
    setConversationImporter: (importer) => void (importConversation = importer),
    addBatchDeleter: (deleteBatch) => void batchDeleters.push(deleteBatch),
    updateGitStats: (sessionId, stats) => updateStats(sessionId, () => stats),
    addTokens: (sessionId, tokens) =>
      updateStats(sessionId, ({ tokensIn, tokensOut }) => ({
        tokensIn: tokensIn + tokens.tokensIn,
        tokensOut: tokensOut + tokens.tokensOut,
      })),
    setContextPercent: (sessionId, contextPercent) =>
      updateStats(sessionId, () => ({ contextPercent })),
    clearSession(sessionId) {
      updateStats(sessionId, () => ({ tokensIn: 0, tokensOut: 0, contextPercent: null }));
      recordActivity(sessionId, { type: 'cleared' });
      clearing.emit(sessionId);
      eventLog.publish({ type: 'session.cleared', sessionId });
    },
  };
}
