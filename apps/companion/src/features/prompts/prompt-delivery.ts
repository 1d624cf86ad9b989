import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import type { ContentBlock } from '@agentclientprotocol/sdk';
import { CommandError } from '@voice-coding/protocol';
import type { Conversation } from '../../agents/acp/conversation.ts';
import { AgentFailure } from '../../agents/agent-failure.ts';
import { describeError } from '../../logging/logger.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TurnWork } from '../turns/index.ts';
import type { TurnOutcome } from '../turns/turn-outcome.ts';

/**
 * Sends the agent the prompt of one turn and the messages that steer it. Each is sent only once its
 * delivery is on disk: a power loss would otherwise return it to the queue, and it would run again.
 */
export interface PromptDelivery {
  runPrompts: TurnWork;
  hasReachedAgent: () => boolean;
  acceptsSteering: () => boolean;
  steerTurn: (content: ContentBlock[]) => void;
  /** Call when a tool call completes: the agent gives the model its steering with that result. */
  confirmSteering: () => void;
}

interface SteeringInput {
  content: ContentBlock[];
  /** Resolves to whether the agent accepted `content` as steering. */
  isSteered: Promise<boolean>;
}

function describeFailure(error: unknown): string {
  if (error instanceof CommandError && error.userMessage) return error.userMessage;
  return describeError(error).errorCode === 'SQLITE_FULL'
    ? "The agent was stopped because your desktop's disk is full. Free some space, then retry."
    : "The agent could not be run. Retry, and check the companion's log if it happens again.";
}

export function createPromptDelivery(
  { storage, logger }: FeatureContext,
  { sessions, agentPool }: { sessions: SessionService; agentPool: AgentPool },
  sessionId: string,
  firstContent: ContentBlock[],
): PromptDelivery {
  const steeringInputs: SteeringInput[] = [];
  /** Steering that the agent has been sent and may not have given to the model yet. */
  const unconfirmedContents = new Set<ContentBlock[]>();
  /** Set only while a prompt runs, so that no steering overtakes the first one. */
  let promptingConversation: Conversation | undefined;
  let hasReachedAgent = false;
  let acceptsSteering = true;

  async function waitForConversation(
    signal: AbortSignal,
    prepared: Promise<void>,
  ): Promise<Conversation> {
    const [conversation] = await Promise.all([
      agentPool.getPromptConversation(sessionId, signal),
      storage.syncToDisk(),
      prepared,
    ]);
    return conversation;
  }

  const runPrompts: TurnWork = async (signal, prepared) => {
    const cancellation = once(signal, 'abort').then(() => undefined);
    const conversation = await Promise.race([waitForConversation(signal, prepared), cancellation]);
    if (!conversation) return { state: 'cancelled' };
    agentPool.retainConversation(sessionId, conversation);

    const sendPrompt = async (content: ContentBlock[]): Promise<string> => {
      if (signal.aborted) return 'cancelled';
      hasReachedAgent = true;
      promptingConversation = conversation;
      const result = await conversation.sendPrompt(content, signal);
      promptingConversation = undefined;
      sessions.addTokens(sessionId, result);
      return result.stopReason;
    };

    let stopReason = await sendPrompt(firstContent);
    while (steeringInputs.length > 0) {
      // An agent that cancels its turn at a rejection discards the steering that it has not used.
      const discardedContents = new Set(stopReason === 'cancelled' ? unconfirmedContents : []);
      for (const { content, isSteered } of steeringInputs.splice(0)) {
        if ((await isSteered) && !discardedContents.has(content)) continue;
        await storage.syncToDisk();
        stopReason = await sendPrompt(content);
      }
    }
    acceptsSteering = false;
    return stopReason === 'cancelled' ? { state: 'cancelled' } : { state: 'finished', stopReason };
  };

  async function sendSteering(content: ContentBlock[]): Promise<boolean> {
    await storage.syncToDisk();
    // A decision that waited for the same sync goes first: with a permission request open, an
    // agent may defer steering to the end of its turn.
    await setImmediate();
    if (!acceptsSteering || !promptingConversation) return false;
    unconfirmedContents.add(content);
    return promptingConversation.steerTurn(content);
  }

  function handleFailure(error: unknown, signal: AbortSignal): TurnOutcome {
    acceptsSteering = false;
    const failureKind = error instanceof AgentFailure ? error.kind : undefined;
    // Some agents answer a cancelled prompt with an error.
    if (signal.aborted && failureKind === 'requestFailed') return { state: 'cancelled' };
    // The companion aborts an agent when it shuts down or the session is deleted.
    const wasAborted = error instanceof Error && error.name === 'AbortError';
    if (!wasAborted)
      logger.warn('turn failed', { sessionId, failureKind, ...describeError(error) });
    // An agent reads its credentials when it starts.
    if (failureKind === 'signedOut') agentPool.stopAgent(sessionId);
    return { state: 'failed', userMessage: describeFailure(error) };
  }

  return {
    runPrompts(signal, prepared) {
      signal.addEventListener('abort', () => (acceptsSteering = false));
      return runPrompts(signal, prepared).catch((error: unknown) => handleFailure(error, signal));
    },
    hasReachedAgent: () => hasReachedAgent,
    acceptsSteering: () => acceptsSteering,
    steerTurn(content) {
      // Steering that the agent does not take, because its turn has just ended, follows as a prompt.
      const isSteered = sendSteering(content).catch(() => false);
      steeringInputs.push({ content, isSteered });
    },
    confirmSteering: () => unconfirmedContents.clear(),
  };
}
