import { CommandError, type Session } from '@voice-coding/protocol';
import type { Conversation } from '../../agents/acp/conversation.ts';
import type { AgentUpdate } from '../../agents/acp/update-decoder.ts';
import type { AgentLauncher, AgentProcess } from '../../agents/agent-launcher.ts';
import type { AgentService } from '../../agents/index.ts';
import { describeError } from '../../logging/logger.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { AgentHooks } from './agent-hooks.ts';
import type { ConversationRepository } from './conversation-repository.ts';

const IDLE_TIMEOUT_MS = 30 * 60_000;

/** One agent process, from its launch to the end of its process tree. */
export interface AgentInstance {
  conversation: Promise<Conversation>;
  /** Aborts when the instance stops for any reason. */
  stopSignal: AbortSignal;
  /** Requests in progress reject with `reason`. */
  stop: (reason?: unknown) => void;
  terminated: Promise<void>;
}

export interface InstanceDependencies {
  context: FeatureContext;
  agents: AgentService;
  launchAgent: AgentLauncher;
  repository: ConversationRepository;
  hooks: AgentHooks;
  publishUpdates: (session: Session, updates: AgentUpdate[]) => void;
}

interface StartOptions {
  session: Session;
  /** The session's previous instance, which must end first so that nothing runs twice. */
  predecessor: AgentInstance | undefined;
  importsHistory: boolean;
}

export function startAgentInstance(
  { context, agents, launchAgent, repository, hooks, publishUpdates }: InstanceDependencies,
  { session, predecessor, importsHistory }: StartOptions,
): AgentInstance {
  const { storage, clock, random, logger } = context;
  const { id: sessionId, workDir } = session;
  const controller = new AbortController();
  const { signal } = controller;
  const stopped = Promise.withResolvers<undefined>();
  let launch: Promise<AgentProcess> | undefined;

  function stop(reason?: unknown): void {
    controller.abort(reason);
    stopped.resolve(undefined);
  }

  function applyUpdates(updates: AgentUpdate[]): void {
    if (updates.length === 0 || signal.aborted) return;
    try {
      storage.runTransaction(() => publishUpdates(session, updates));
    } catch (error) {
      // The agent must not keep working while its output cannot be stored.
      logger.error('agent output was not stored', { sessionId, ...describeError(error) });
      stop(error);
    }
  }

  function superviseConversation(conversation: Conversation): void {
    const cancelIdleTimer = conversation.onIdle(IDLE_TIMEOUT_MS, () => {
      if (conversation.isResumable || !repository.findConversationId(sessionId)) stop();
    });
    void stopped.promise.then(cancelIdleTimer);
    if (conversation.closeSignal.aborted) stop();
    conversation.closeSignal.addEventListener('abort', () => stop());
  }

  async function startConversation(precondition: Promise<void> | undefined): Promise<Conversation> {
    await precondition;
    signal.throwIfAborted();
    const profile = agents.getProfile(session.agentId);
    const conversationId = repository.findConversationId(sessionId);
    const agentProcess = await (launch = launchAgent({ profile, sessionId, workDir }));
    const { openConversation } = await import('../../agents/acp/conversation.ts');
    const { conversation, history } = await openConversation({
      profile,
      agentProcess,
      workDir,
      clock,
      random,
      signal,
      previous: conversationId ? { conversationId, replaysHistory: importsHistory } : undefined,
      getMcpServers: () => hooks.getMcpServers(session),
      handlers: {
        applyUpdates,
        requestPermission: (...args) => hooks.requestPermission(session, ...args),
        askQuestion: (...args) => hooks.askQuestion(session, ...args),
      },
    });
    superviseConversation(conversation);
    if (importsHistory) {
      if (conversation.id !== conversationId) {
        const userMessage = `${profile.name} could not open that conversation.`;
        throw new CommandError(
          'not_found',
          `agentId ${profile.id} refused the conversationId`,
          userMessage,
        );
      }
      storage.runTransaction(() => hooks.importHistory(session, history));
    }
    await hooks.prepareConversation(session, conversation);
    return conversation;
  }

  const conversation = startConversation(predecessor?.terminated);
  conversation.catch((error: unknown) => {
    if (!signal.aborted) logger.warn('agent did not start', { sessionId, ...describeError(error) });
    stop(error);
  });
  const terminated = stopped.promise.then(async () => {
    const agentProcess = await launch?.catch(() => undefined);
    await agentProcess?.terminate();
  });
  return { conversation, stopSignal: signal, stop, terminated };
}
