import { AGENT_PHRASES, SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import { describeTurnFacts } from '../readout/turn-facts.ts';
import type { DialogueEvent } from './events.ts';
import { countHeldPrompts, findLatestTurn, type HostedSession } from './hosts.ts';
import { queueSessionReadout } from './live-readouts.ts';
import { removeReadouts } from './readout-actions.ts';
import type { Action } from './state.ts';

function describeStop(target: HostedSession): string[] {
  const turn = findLatestTurn(target);
  return turn?.state === 'cancelled' ? [AGENT_PHRASES.stopped, ...describeTurnFacts(turn)] : [];
}

function describeHeldQueue(target: HostedSession): string[] {
  const count = countHeldPrompts(target);
  return count > 0 ? [SESSION_PHRASES.heldMessages(count), AGENT_PHRASES.heldQueueHint] : [];
}

/** Says, once its session has the focus, that an agent has stopped and how many messages are held. */
export function announceStoppedWork(event: DialogueEvent): Action[] {
  if (event.type === 'turnEnded' && event.turn.state === 'cancelled') {
    const { sessionId } = event.target;
    const request = { kind: 'outcome', key: `stopped:${sessionId}`, sessionId } as const;
    return [
      removeReadouts((readout) => readout.kind === 'reply' && readout.sessionId === sessionId),
      queueSessionReadout(event.target, request, describeStop),
    ];
  }
  if (event.type === 'promptsHeld') {
    const { sessionId } = event.target;
    const request = { kind: 'outcome', key: `held:${sessionId}`, sessionId } as const;
    return [queueSessionReadout(event.target, request, describeHeldQueue)];
  }
  return [];
}
