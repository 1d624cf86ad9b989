import { beginsWithStop, isDeferral, isObjection } from '../intents/match-interruption.ts';
import { LISTENING_PHRASES } from '../locales/en/dialogue/listening.ts';
import { AGENT_PHRASES } from '../locales/en/dialogue/sessions.ts';
import { stopAgent } from './agent-commands.ts';
import { draftText, sendText } from './delivery.ts';
import { removeFromDraft } from './effects.ts';
import type { DialogueEvent, EventOf, IntentEvent } from './events.ts';
import { askConfirmation } from './follow-up.ts';
import { hasRunningTurn } from './hosts.ts';
import { sayFeedback } from './readout-actions.ts';
import { getRequestKind } from './session-summary.ts';
import type { Action } from './state.ts';

/** Returns `message` itself unless it objects to the running turn or only asks for time. */
export function interpretInterruption(message: EventOf<'messageSpoken'>): IntentEvent {
  const { speech, target } = message;
  // An agent with a pending request is already waiting, and an objection is the user's reason.
  if (hasRunningTurn(target) && !getRequestKind(target)) {
    const hasRequest = !isObjection(speech.transcript);
    if (!hasRequest || beginsWithStop(speech.transcript))
      return { ...message, type: 'objectionSpoken', hasRequest };
  }
  return isDeferral(speech.transcript) ? { type: 'deferralSpoken', speech, target } : message;
}

/** An objection has two readings, so it stops the agent only after "yes". "No" makes it a message. */
function confirmStop({ speech, target, text, hasRequest }: EventOf<'objectionSpoken'>): Action[] {
  const { sessionId } = target;
  const message: Action = { type: 'messageSpoken', speech, target, text };
  if (!hasRequest) {
    const onNo = isDeferral(speech.transcript) ? undefined : [message];
    return [
      askConfirmation([AGENT_PHRASES.confirmStop], { sessionId, onYes: [stopAgent(target)], onNo }),
    ];
  }
  // The draft keeps `text` if the question gets no answer.
  const removal = removeFromDraft(target, text);
  return [
    ...draftText(target, text),
    askConfirmation([AGENT_PHRASES.confirmStopAndSend], {
      sessionId,
      // The companion holds only the messages that precede `session.cancel`.
      onYes: [removal, stopAgent(target), sendText(target, text)],
      onNo: [removal, message],
    }),
  ];
}

export function handleInterruptions(event: DialogueEvent): Action[] {
  if (event.type === 'objectionSpoken') return confirmStop(event);
  return event.type === 'deferralSpoken' ? [sayFeedback(LISTENING_PHRASES.deferred)] : [];
}
