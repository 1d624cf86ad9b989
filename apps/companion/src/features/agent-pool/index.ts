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
import { registerConversationList } from './conversation-list.ts';
import { createConversationRepository } from './conversation-repository.ts';

/** Keeps at most one agent process per session. */
export interface AgentPool {
  /** Starts the session's agent unless it is running. */
  getConversation: (sessionId: string) => Promise<Conversation>;
  /** Call before a prompt: makes `conversation` the one that the session resumes from now on. */
  retainConversation: (sessionId: string, conversation: Conversation) => void;
  /** Gives the session an agent with an empty context once the current transaction commits. */
  resetConversation: (sessionId: string) => void;
  stopAgent: (sessionId: string) => void;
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
  const dependencies = {
    context,
    agents,
    launchAgent,
    repository,
    hooks,
    publishUpdates: updated.emit,
  };
  let isClosed = false;

  function getInstance(sessionId: string, importsHistory = false): AgentInstance {
    const predecessor = instances.get(sessionId);
    if (predecessor && !predecessor.stopSignal.aborted) return predecessor;
    const session = sessions.getSession(sessionId);
    const instance = startAgentInstance(dependencies, { session, predecessor, importsHistory });
    if (isClosed) instance.stop();
    instances.set(sessionId, instance);
    void instance.terminated.then(() => {
      if (instances.get(sessionId) === instance) instances.delete(sessionId);
    });
    return instance;
  }

  const stopAgent = (sessionId: string): void => instances.get(sessionId)?.stop();

  registerConversationList(dependencies, projects);
  // A failure of this early start is reported when the first prompt repeats it.
  sessions.onOpened((session) => void getInstance(session.id));
  sessions.setConversationImporter((sessionId, conversationId) => {
    if (repository.listConversationIds().includes(conversationId)) {
      const message = `conversationId ${conversationId} belongs to another session`;
      throw new CommandError('conflict', message, 'That conversation already has a session.');
    }
    repository.saveConversationId(sessionId, conversationId);
    return getInstance(sessionId, true).conversation;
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
    retainConversation(sessionId, { id }) {
      const previousId = repository.findConversationId(sessionId);
      if (previousId === id) return;
      if (previousId) hooks.reportLostContext(sessions.getSession(sessionId));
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
    onUpdates: updated.subscribe,
    setHooks: (newHooks) => void Object.assign(hooks, newHooks),
    setMcpServerProvider: (provider) => void (hooks.getMcpServers = provider),
  };
}
