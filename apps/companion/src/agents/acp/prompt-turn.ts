import type { ContentBlock } from '@agentclientprotocol/sdk';
import type { Clock } from '@voice-coding/protocol';
import * as z from 'zod';
import { AgentFailure } from '../agent-failure.ts';
import type { AgentProfile } from '../agent-profile.ts';
import type { AgentActivity } from './agent-activity.ts';
import type { AgentConnection } from './agent-connection.ts';
import type { UpdateDecoder } from './update-decoder.ts';

/** A turn with no output, no running tool and no open request for this long is hung. */
const SILENCE_TIMEOUT_MS = 10 * 60_000;
/** A running tool, such as a build, may be silent for longer. */
const TOOL_SILENCE_TIMEOUT_MS = 60 * 60_000;
const CANCEL_TIMEOUT_MS = 10_000;

const tokenCount = z.int().nonnegative();
const promptResponseSchema = z.object({
  stopReason: z.string(),
  usage: z.object({ totalTokens: tokenCount, outputTokens: tokenCount }).nullish().catch(null),
});

export interface PromptResult {
  stopReason: string;
  tokensIn: number;
  tokensOut: number;
}

export interface TurnContext {
  profile: AgentProfile;
  clock: Clock;
  connection: AgentConnection;
  conversationId: string;
  activity: AgentActivity;
  decoder: UpdateDecoder;
}

/** Runs one ACP prompt turn. Aborting `signal` cancels it. A hung agent is shut down. */
export async function runPromptTurn(
  { profile, clock, connection, conversationId, activity, decoder }: TurnContext,
  prompt: ContentBlock[],
  signal: AbortSignal,
): Promise<PromptResult> {
  if (
    prompt.some(({ type }) => type === 'image') &&
    !connection.capabilities.promptCapabilities?.image
  ) {
    throw new AgentFailure(profile, { kind: 'imageUnsupported' });
  }
  const response = connection.request('session/prompt', { sessionId: conversationId, prompt });

  using cleanup = new DisposableStack();
  const closeUnresponsive = (): void =>
    connection.close(new AgentFailure(profile, { kind: 'unresponsive' }));
  function cancelTurn(): void {
    connection.cancelPrompt(conversationId);
    // Some agents would still apply an edit that is approved after the cancellation.
    cleanup.defer(activity.refuseRequests());
    cleanup.defer(clock.setTimeout(closeUnresponsive, CANCEL_TIMEOUT_MS));
  }
  signal.addEventListener('abort', cancelTurn);
  cleanup.defer(() => signal.removeEventListener('abort', cancelTurn));
  activity.recordActivity();
  cleanup.defer(
    activity.onInactive(SILENCE_TIMEOUT_MS, decoder.hasRunningToolCall, closeUnresponsive),
  );
  cleanup.defer(activity.onInactive(TOOL_SILENCE_TIMEOUT_MS, () => false, closeUnresponsive));
  cleanup.defer(activity.withdrawRequests);
  cleanup.defer(decoder.releaseToolCalls);

  const { stopReason, usage } = promptResponseSchema.parse(await response);
  const tokensOut = usage?.outputTokens ?? 0;
  // `inputTokens` omits cached input, which `totalTokens` includes.
  return { stopReason, tokensIn: Math.max(0, (usage?.totalTokens ?? 0) - tokensOut), tokensOut };
}
