import type { ContentBlock } from '@agentclientprotocol/sdk';
import { CommandError } from '@voice-coding/protocol';
import type { Conversation } from '../../agents/acp/conversation.ts';
import { AgentFailure } from '../../agents/agent-failure.ts';
import { describeError, type Logger } from '../../logging/logger.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { SessionService } from '../sessions/index.ts';

export type TurnOutcome =
  | { type: 'finished'; stopReason: string }
  | { type: 'cancelled' }
  | { type: 'failed'; userMessage: string };

/** The agent's work on one prompt and on those that steer it. */
export interface Turn {
  /** Never rejects. */
  outcome: Promise<TurnOutcome>;
  acceptsSteering: () => boolean;
  steer: (content: ContentBlock[]) => void;
  cancel: () => void;
}

interface TurnDependencies {
  sessions: SessionService;
  agentPool: AgentPool;
  logger: Logger;
}

function describeFailure(error: unknown): string {
  if (error instanceof CommandError && error.userMessage) return error.userMessage;
  return describeError(error).errorCode === 'SQLITE_FULL'
    ? "The agent was stopped because your desktop's disk is full. Free some space, then retry."
    : "The agent could not be run. Retry, and check the companion's log if it happens again.";
}

export function startTurn(
  { sessions, agentPool, logger }: TurnDependencies,
  sessionId: string,
  firstContent: ContentBlock[],
): Turn {
  const controller = new AbortController();
  const cancellation = Promise.withResolvers<undefined>();
  const inputs = [{ content: firstContent, isSteered: Promise.resolve(false) }];
  let conversation: Conversation | undefined;

  async function runPrompts(): Promise<TurnOutcome> {
    conversation = await Promise.race([agentPool.getConversation(sessionId), cancellation.promise]);
    if (!conversation) return { type: 'cancelled' };
    agentPool.retainConversation(sessionId, conversation);
    let stopReason = '';
    // Steering that the agent did not take, because its turn had just ended, follows as a prompt.
    for (const { content, isSteered } of inputs) {
      if (await isSteered) continue;
      if (controller.signal.aborted) return { type: 'cancelled' };
      const result = await conversation.sendPrompt(content, controller.signal);
      sessions.addTokens(sessionId, result);
      stopReason = result.stopReason;
    }
    return stopReason === 'cancelled' || controller.signal.aborted
      ? { type: 'cancelled' }
      : { type: 'finished', stopReason };
  }

  function handleFailure(error: unknown): TurnOutcome {
    const failureKind = error instanceof AgentFailure ? error.kind : undefined;
    // Some agents answer a cancelled prompt with an error.
    if (controller.signal.aborted && failureKind === 'requestFailed') return { type: 'cancelled' };
    // The companion aborts an agent when it shuts down or the session is deleted.
    const wasAborted = error instanceof Error && error.name === 'AbortError';
    if (!wasAborted)
      logger.warn('turn failed', { sessionId, failureKind, ...describeError(error) });
    // An agent reads its credentials when it starts.
    if (failureKind === 'signedOut') agentPool.stopAgent(sessionId);
    return { type: 'failed', userMessage: describeFailure(error) };
  }

  return {
    outcome: runPrompts().catch(handleFailure),
    acceptsSteering: () => !controller.signal.aborted,
    steer(content) {
      const isSteered =
        conversation?.steerTurn(content).catch(() => false) ?? Promise.resolve(false);
      inputs.push({ content, isSteered });
    },
    cancel() {
      controller.abort();
      cancellation.resolve(undefined);
    },
  };
}
