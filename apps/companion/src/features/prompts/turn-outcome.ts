import type { MessageService } from '../messages/index.ts';
import type { SessionActivity } from '../sessions/session-state.ts';
import type { TurnOutcome } from './turn.ts';

const MAX_STATUS_TEXT_LENGTH = 1000;

/** Keyed by ACP's `stopReason`. */
const STOP_NOTICES = new Map([
  ['max_tokens', 'The agent reached its output limit. Ask it to continue.'],
  ['max_turn_requests', 'The agent reached its limit of steps for one turn. Ask it to continue.'],
  ['refusal', 'The agent declined to continue with this request.'],
]);

/** Writes the end of a turn to the history, and returns its effect on the session's status. */
export function recordOutcome(
  messages: MessageService,
  sessionId: string,
  outcome: TurnOutcome,
): SessionActivity {
  messages.closeOpenMessages(sessionId, outcome.type === 'finished' ? 'completed' : 'failed');
  switch (outcome.type) {
    case 'cancelled':
      messages.addNotice(sessionId, 'info', 'The agent stopped.');
      return { type: 'turnCancelled' };
    case 'failed':
      messages.addNotice(sessionId, 'error', outcome.userMessage);
      return { type: 'failed', statusText: outcome.userMessage };
    case 'finished': {
      const notice = STOP_NOTICES.get(outcome.stopReason);
      if (notice) messages.addNotice(sessionId, 'info', notice);
      const summary = notice ?? messages.findFinalReply(sessionId)?.text;
      return {
        type: 'turnFinished',
        statusText: summary?.slice(0, MAX_STATUS_TEXT_LENGTH).toWellFormed() ?? null,
      };
    }
  }
}
