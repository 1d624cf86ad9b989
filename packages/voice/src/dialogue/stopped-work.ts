import { AGENT_PHRASES, SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import { hasKey } from '../output/readout-queue.ts';
import { describeTurnFacts } from '../readout/turn-facts.ts';
import type { DialogueEvent } from './events.ts';
import { countHeldPrompts } from './hosts.ts';
import { queueReadout, removeReadouts } from './readout-actions.ts';
import type { Action, DialogueState } from './state.ts';

/**
 * Says, once its session has the focus, that an agent has stopped and how many messages are held. Both follow
 * the companion's records, and each sentence is withdrawn when it ceases to be true.
 */
export function announceStoppedWork(event: DialogueEvent, state: DialogueState): Action[] {
  switch (event.type) {
    case 'turnStarted':
      return [removeReadouts(hasKey(`stopped:${event.turn.sessionId}`))];
    case 'turnEnded': {
      const { turn } = event;
      const { sessionId } = turn;
      if (turn.state !== 'cancelled') return [];
      const removal = removeReadouts(
        (readout) => readout.kind === 'reply' && readout.sessionId === sessionId,
      );
      const parts = [AGENT_PHRASES.stopped, ...describeTurnFacts(turn)];
      return [
        removal,
        queueReadout({ kind: 'outcome', key: `stopped:${sessionId}`, sessionId, parts }),
      ];
    }
    case 'heldCountChanged': {
      const { target, heldCountChange } = event;
      const { sessionId } = target;
      const key = `held:${sessionId}`;
      const heldCount = countHeldPrompts(target);
      const isDue = heldCountChange > 0 || state.readouts.queue.some(hasKey(key));
      const parts = [SESSION_PHRASES.heldMessages(heldCount), AGENT_PHRASES.heldQueueHint];
      return heldCount > 0 && isDue
        ? [queueReadout({ kind: 'outcome', key, sessionId, parts })]
        : [removeReadouts(hasKey(key))];
    }
    default:
      return [];
  }
}
