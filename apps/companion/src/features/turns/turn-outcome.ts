import type { Turn } from '@voice-coding/protocol';
import type { MessageService } from '../messages/index.ts';

const MAX_SUMMARY_LENGTH = 1000;

const INTERRUPTION_TEXT =
  'This turn was interrupted because the desktop app stopped. Retry, or send a new message.';

/** Keyed by ACP's `stopReason`. */
const STOP_NOTICES = new Map([
  ['max_tokens', 'The agent reached its output limit. Ask it to continue.'],
  ['max_turn_requests', 'The agent reached its limit of steps for one turn. Ask it to continue.'],
  ['refusal', 'The agent declined to continue with this request.'],
]);

/** Of the tool calls that still run when the turn ends, by the turn's state. */
const TOOL_CALL_OUTCOMES = {
  finished: 'completed',
  cancelled: 'stopped',
  failed: 'failed',
  interrupted: 'failed',
} as const;

export type TurnOutcome =
  | { state: 'finished'; stopReason: string }
  | { state: 'cancelled' | 'interrupted' }
  | { state: 'failed'; userMessage: string };

export const NORMAL_OUTCOME: TurnOutcome = { state: 'finished', stopReason: 'end_turn' };

export const toSummary = (text: string): string => text.slice(0, MAX_SUMMARY_LENGTH).toWellFormed();

/** Writes the end of a turn to the history, and returns the texts for its record. */
export function recordOutcome(
  messages: MessageService,
  { sessionId, firstPosition }: Turn,
  outcome: TurnOutcome,
): Pick<Turn, 'summary' | 'notice'> {
  messages.closeOpenMessages(sessionId, TOOL_CALL_OUTCOMES[outcome.state]);
  switch (outcome.state) {
    case 'cancelled':
      messages.addNotice(sessionId, 'info', 'The agent stopped.');
      return { summary: null, notice: null };
    case 'failed':
    case 'interrupted': {
      const summary = outcome.state === 'failed' ? outcome.userMessage : INTERRUPTION_TEXT;
      messages.addNotice(sessionId, 'error', summary);
      return { summary, notice: null };
    }
    case 'finished': {
      const notice = STOP_NOTICES.get(outcome.stopReason) ?? null;
      if (notice) messages.addNotice(sessionId, 'info', notice);
      const text = notice ?? messages.findFinalReply(sessionId, firstPosition)?.text;
      return { summary: text === undefined ? null : toSummary(text), notice };
    }
  }
}
