import type { Session } from '@voice-coding/protocol';
import type { Conversation } from '../../agents/acp/conversation.ts';
import { loadAcpSdk } from '../../agents/acp/load-sdk.ts';
import type { AgentUpdate } from '../../agents/acp/update-decoder.ts';
import type { AgentLauncher, AgentProcess } from '../../agents/agent-launcher.ts';
import type { AgentProfile } from '../../agents/agent-profile.ts';
import type { AgentService } from '../../agents/index.ts';
import { describeError } from '../../logging/logger.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { AgentHooks } from './agent-hooks.ts';
import type { ApiKeyConsent } from './api-key-consent.ts';
import type { ConversationRepository } from './conversation-repository.ts';
import { startIdleTimer, type IdleTimer } from './idle-timer.ts';

const BACKGROUND_STOP_TEXT =
  'The agent was shut down, and with it what it had left running in the background.';

/** One agent process, from its launch to the end of its process tree. */
export interface AgentInstance {
  conversation: Promise<Conversation>;
  /** See `LaunchRequest`. Never rejects. */
  omittedVariable: Promise<string | undefined>;
  /** Empty until `conversation` has resolved. */
  getWarnings: () => string[];
  /** Aborts when the instance stops for any reason. */
  stopSignal: AbortSignal;
  /** Requests in progress reject with `reason`. */
  stop: (reason?: unknown) => void;
  /** Stops the instance and waits for its end. Resolves to whether that ended a background process. */
  release: () => Promise<boolean>;
  getPendingRelease: () => Promise<boolean> | undefined;
  restartIdleTimer: () => void;
  terminated: Promise<void>;
}

export interface InstanceDependencies {
  context: FeatureContext;
  agents: AgentService;
  launchAgent: AgentLauncher;
  repository: ConversationRepository;
  apiKeyConsent: ApiKeyConsent;
  hooks: AgentHooks;
  publishUpdates: (session: Session, updates: AgentUpdate[]) => void;
}

interface StartOptions {
  session: Session;
  /** The session's previous instance, which must end first so that nothing runs twice. */
  predecessor: AgentInstance | undefined;
}

export function startAgentInstance(
  {
    context,
    agents,
    launchAgent,
    repository,
    apiKeyConsent,
    hooks,
    publishUpdates,
  }: InstanceDependencies,
  { session, predecessor }: StartOptions,
): AgentInstance {
  const { storage, clock, random, logger } = context;
  const { id: sessionId, workDir } = session;
  const controller = new AbortController();
  const { signal } = controller;
  const stopped = Promise.withResolvers<undefined>();
  const omittedVariable = apiKeyConsent.findOmittedVariable(session);
  let launch: Promise<AgentProcess> | undefined;
  let pendingRelease: Promise<boolean> | undefined;
  let idleTimer: IdleTimer | undefined;
  let warnings: string[] = [];

  function stop(reason?: unknown): void {
    controller.abort(reason);
    idleTimer?.cancel();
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

  function stopIdleAgent(hasBackgroundProcess: boolean): void {
    if (hasBackgroundProcess && !signal.aborted) hooks.addNotice(session, BACKGROUND_STOP_TEXT);
    stop();
  }

  function superviseConversation(
    profile: AgentProfile,
    agentProcess: AgentProcess,
    conversation: Conversation,
  ): void {
    idleTimer = startIdleTimer(
      clock,
      profile,
      agentProcess,
      conversation,
      (hasBackgroundProcess) => {
        if (conversation.isResumable || !repository.findConversationId(sessionId))
          stopIdleAgent(hasBackgroundProcess);
      },
    );
    if (conversation.closeSignal.aborted) stop();
    conversation.closeSignal.addEventListener('abort', () => stop());
  }

  async function startConversation(precondition: Promise<void> | undefined): Promise<Conversation> {
    await precondition;
    const profile = agents.getProfile(session.agentId);
    const launchRequest = { profile, sessionId, workDir, omittedVariable: await omittedVariable };
    signal.throwIfAborted();
    const conversationId = repository.findConversationId(sessionId);
    const agentProcess = await (launch = launchAgent(launchRequest));
    warnings = agentProcess.warnings ?? [];
    await loadAcpSdk();
    const { openConversation } = await import('../../agents/acp/conversation.ts');
    const { conversation, history } = await openConversation({
      profile,
      agentProcess,
      workDir,
      clock,
      random,
      signal,
      previousId: conversationId,
      getMcpServers: () => hooks.getMcpServers(session),
      handlers: {
        applyUpdates,
        requestPermission: (...args) => hooks.requestPermission(session, ...args),
        askQuestion: (...args) => hooks.askQuestion(session, ...args),
      },
    });
    superviseConversation(profile, agentProcess, conversation);
    if (conversation.id === conversationId)
      storage.runTransaction(() => hooks.handleResume(session, history));
    await hooks.prepareConversation(session, conversation);
    await idleTimer?.initialScan;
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

  async function releaseAgent(): Promise<boolean> {
    const hasBackgroundProcess = (await idleTimer?.hasBackgroundProcess()) ?? false;
    stopIdleAgent(hasBackgroundProcess);
    await terminated;
    return hasBackgroundProcess;
  }

  return {
    conversation,
    omittedVariable: omittedVariable.catch(() => undefined),
    getWarnings: () => warnings,
    stopSignal: signal,
    stop,
    release: () => (pendingRelease ??= releaseAgent()),
    getPendingRelease: () => pendingRelease,
    restartIdleTimer: () => idleTimer?.restart(),
    terminated,
  };
}
