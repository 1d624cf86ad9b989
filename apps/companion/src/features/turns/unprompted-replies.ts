import type { Dispose, Turn } from '@voice-coding/protocol';
import type { AgentUpdate } from '../../agents/acp/update-decoder.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { TurnService } from './index.ts';
import { NORMAL_OUTCOME, type TurnOutcome } from './turn-outcome.ts';

/** The pause that ends the output, by its last part: text, or a tool call with this status. */
const IDLE_TIMEOUTS_MS = { text: 2000, completed: 30_000, failed: 30_000, running: 600_000 };

export interface UnpromptedReplies {
  /** Ends the session's running turn if no prompt started it. */
  endReply: (sessionId: string) => void;
}

interface ReplyDependencies {
  agentPool: AgentPool;
  messages: MessageService;
  turns: TurnService;
}

const isAgentText = (update: AgentUpdate): boolean =>
  update.type === 'text' && update.role === 'agent';
const startsOutput = (update: AgentUpdate): boolean =>
  isAgentText(update) || (update.type === 'toolCall' && update.startsMessage);

/**
 * Records what an agent says outside a prompt, as when its background command has ended, as a turn.
 * ACP does not mark the end of such output, so a pause ends it.
 */
export function trackUnpromptedReplies(
  context: FeatureContext,
  { agentPool, messages, turns }: ReplyDependencies,
): UnpromptedReplies {
  const { clock, eventLog } = context;
  const writeWithRetry = createRetryingWriter(context);
  const timers = new Map<string, Dispose>();
  const outcomeResolvers = new Map<string, (outcome: TurnOutcome) => void>();
  /** Of the latest turn in the agent's context. With it, a chunk of a prompted turn needs no query. */
  const turnStates = new Map<string, Turn['state']>();

  function cancelTimer(sessionId: string): void {
    timers.get(sessionId)?.();
    timers.delete(sessionId);
  }

  function endReply(sessionId: string): void {
    const resolveOutcome = outcomeResolvers.get(sessionId);
    if (!resolveOutcome) return;
    cancelTimer(sessionId);
    outcomeResolvers.delete(sessionId);
    resolveOutcome(NORMAL_OUTCOME);
  }

  function startReply(sessionId: string): void {
    turns.startTurn(sessionId, (signal) => {
      signal.addEventListener('abort', () => {
        // ACP can cancel only a prompt.
        agentPool.stopAgent(sessionId);
        endReply(sessionId);
      });
      return new Promise((resolve) => outcomeResolvers.set(sessionId, resolve));
    });
  }

  function handleIdleTimeout(sessionId: string): void {
    timers.delete(sessionId);
    endReply(sessionId);
    writeWithRetry(() => {
      if (!turns.findRunningTurn(sessionId)) messages.closeOpenMessages(sessionId, 'completed');
    });
  }

  messages.onAgentOutput((sessionId, updates) => {
    const turnState = turnStates.get(sessionId);
    if (!outcomeResolvers.has(sessionId)) {
      if (turnState === 'running' || !updates.some(startsOutput)) return;
      // An agent's greeting, and the last output of a cancelled or failed turn, are no turns.
      if (turnState === 'finished') startReply(sessionId);
    }
    const last = updates.findLast((update) => isAgentText(update) || update.type === 'toolCall');
    if (!last) return;
    const timeoutMs = IDLE_TIMEOUTS_MS[last.type === 'toolCall' ? last.toolCall.status : 'text'];
    cancelTimer(sessionId);
    timers.set(
      sessionId,
      clock.setTimeout(() => handleIdleTimeout(sessionId), timeoutMs),
    );
  });
  eventLog.subscribe((event) => {
    if (event.type === 'turn.start' || event.type === 'turn.end') {
      turnStates.set(event.sessionId, event.turn.state);
    } else if (event.type === 'session.cleared' || event.type === 'session.removed') {
      turnStates.delete(event.sessionId);
      endReply(event.sessionId);
    }
  });
  context.onShutdown(() => [...timers.keys()].forEach(cancelTimer));

  return { endReply };
}
