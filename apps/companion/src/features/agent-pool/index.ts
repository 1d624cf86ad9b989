import { CommandError, createEmitter, type Dispose, type Session } from '@voice-coding/protocol';
import type { Conversation } from '../../agents/acp/conversation.ts';
import type { AgentUpdate } from '../../agents/acp/update-decoder.ts';
import type { AgentLauncher } from '../../agents/agent-launcher.ts';
import type { AgentService } from '../../agents/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { ProjectService } from '../projects/index.ts';
import type { SessionService } from '../sessions/index.ts';
import { DEFAULT_HOOKS, type AgentHooks } from './agent-hooks.ts';
import { startAgentInstance, type AgentInstance } from './agent-instance.ts';
import { createApiKeyConsent } from './api-key-consent.ts';
import { createConversationRepository } from './conversation-repository.ts';
import { readStoredHistory, registerConversationList } from './stored-conversations.ts';

/** Keeps at most one agent process per session. */
export interface AgentPool {
  /** Starts the session's agent unless it is running. */
  getConversation: (sessionId: string) => Promise<Conversation>;
  /** As `getConversation`, once it is settled what to bill and the agent has the desk's turns. */
  getPromptConversation: (sessionId: string, signal: AbortSignal) => Promise<Conversation>;
  /** The id of the conversation that the session resumes. It has none before its first prompt. */
  findConversationId: (sessionId: string) => string | undefined;
  /** Replays that conversation in another process, which leaves the session's agent as it is. */
  readStoredHistory: (session: Session) => Promise<AgentUpdate[]>;
  /** Call before a prompt: makes `conversation` the one that the session resumes from now on. */
  retainConversation: (sessionId: string, conversation: Conversation) => void;
  /** Gives the session an agent with an empty context once the current transaction commits. */
  resetConversation: (sessionId: string) => void;
  stopAgent: (sessionId: string) => void;
  /** Stops an idle agent and waits for its end. Resolves to whether that ended a background process. */
  releaseAgent: (sessionId: string) => Promise<boolean>;
  /** `listener` runs inside the transaction that stores the updates that arrived together. */
  onUpdates: (listener: (session: Session, updates: AgentUpdate[]) => void) => Dispose;
  setHooks: (hooks: Partial<AgentHooks>) => void;
  setMcpServerProvider: (provider: AgentHooks['getMcpServers']) => void;
}

interface PoolDependencies {
  projects: ProjectService;
  sessions: SessionService;
  agents: AgentService;
  launchAgent: AgentLauncher;
}

export function registerAgentPool(
  context: FeatureContext,
  { projects, sessions, agents, launchAgent }: PoolDependencies,
): AgentPool {
  const repository = createConversationRepository(context.storage);
  const instances = new Map<string, AgentInstance>();
  const updated = createEmitter<[Session, AgentUpdate[]]>();
  const hooks = { ...DEFAULT_HOOKS };
  const apiKeyConsent = createApiKeyConsent(context.storage, agents, hooks);
  const dependencies = {
    context,
    agents,
    launchAgent,
    repository,
    apiKeyConsent,
    hooks,
    publishUpdates: updated.emit,
  };
  let isClosed = false;

  function getInstance(sessionId: string): AgentInstance {
    const predecessor = instances.get(sessionId);
    if (predecessor && !predecessor.stopSignal.aborted) {
      predecessor.restartIdleTimer();
      return predecessor;
    }
    const session = sessions.getSession(sessionId);
    const instance = startAgentInstance(dependencies, { session, predecessor });
    if (isClosed) instance.stop();
    instances.set(sessionId, instance);
    void instance.terminated.then(() => {
      if (instances.get(sessionId) === instance) instances.delete(sessionId);
    });
    return instance;
  }

  const stopAgent = (sessionId: string): void => instances.get(sessionId)?.stop();

  registerConversationList(dependencies, projects);
  updated.subscribe((session, updates) => {
    const update = updates.findLast((candidate) => candidate.type === 'context');
    if (update) sessions.setContextPercent(session.id, update.usedPercent);
  });
  sessions.setConversationImporter(async (sessionId, conversationId) => {
    if (repository.listConversationIds().includes(conversationId)) {
      const message = `conversationId ${conversationId} belongs to another session`;
      throw new CommandError('conflict', message, 'That conversation already has a session.');
    }
    repository.saveConversationId(sessionId, conversationId);
    if ((await getInstance(sessionId).conversation).id === conversationId) return;
    const { id, name } = agents.getProfile(sessions.getSession(sessionId).agentId);
    const message = `agentId ${id} has no conversationId ${conversationId}`;
    throw new CommandError('not_found', message, `${name} could not open that conversation.`);
  });
  context.eventLog.subscribe((event) => {
    if (event.type === 'session.removed') stopAgent(event.sessionId);
  });
  context.onShutdown(async () => {
    isClosed = true;
    for (const instance of instances.values()) instance.stop();
    await Promise.all(instances.values().map((instance) => instance.terminated));
  });

  return {
    getConversation: (sessionId) => getInstance(sessionId).conversation,
    async getPromptConversation(sessionId, signal) {
      const session = sessions.getSession(sessionId);
      const omittedVariable = await apiKeyConsent.requestOmittedVariable(session, signal);
      await instances.get(sessionId)?.getPendingRelease();
      const instance = instances.get(sessionId);
      if (instance && (await instance.omittedVariable) !== omittedVariable)
        await instance.release();
      await hooks.synchronizeHistory(session);
      signal.throwIfAborted();
      return getInstance(sessionId).conversation;
    },
    findConversationId: repository.findConversationId,
    readStoredHistory: (session) => readStoredHistory(dependencies, session),
    retainConversation(sessionId, { id }) {
      const previousId = repository.findConversationId(sessionId);
      if (previousId === id) return;
      const session = sessions.getSession(sessionId);
      if (previousId) hooks.reportLostContext(session);
      for (const text of instances.get(sessionId)?.getWarnings() ?? [])
        hooks.addNotice(session, text);
      repository.saveConversationId(sessionId, id);
    },
    resetConversation(sessionId) {
      repository.deleteConversationId(sessionId);
      context.storage.runAfterCommit(() => {
        stopAgent(sessionId);
        getInstance(sessionId);
      });
    },
    stopAgent,
    releaseAgent: async (sessionId) => (await instances.get(sessionId)?.release()) ?? false,
    onUpdates: updated.subscribe,
    setHooks: (newHooks) => void Object.assign(hooks, newHooks),
    setMcpServerProvider: (provider) => void (hooks.getMcpServers = provider),
  };
}
