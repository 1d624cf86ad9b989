import type { ReadoutFilter, ReadoutPart, ReadoutRequest } from '../output/readout-queue.ts';
import type { DialogueEvent } from './events.ts';
import type { SessionKey } from './hosts.ts';

export function queueReadout(request: ReadoutRequest): DialogueEvent {
  return { type: 'readoutQueued', request };
}

/** Also stops a matching readout that is playing. */
export function removeReadouts(isMatch: ReadoutFilter): DialogueEvent {
  return { type: 'readoutsRemoved', isMatch };
}

export function setReadoutsPaused(isMatch: ReadoutFilter, isPaused: boolean): DialogueEvent {
  return { type: 'readoutsUpdated', isMatch, changes: { isPaused } };
}

export function sayFeedback(...parts: ReadoutPart[]): DialogueEvent {
  return queueReadout({ kind: 'feedback', parts });
}

export function sayError(...sentences: string[]): DialogueEvent {
  return sayFeedback({ soundName: 'failed' }, ...sentences);
}

/** Its key replaces the answer to an earlier command. */
export function createAnswerRequest({ sessionId }: SessionKey): Omit<ReadoutRequest, 'parts'> {
  return { kind: 'answer', key: 'answer', sessionId };
}

export function sayAnswer(
  session: SessionKey,
  parts: readonly string[],
  namedSessionId?: string,
): DialogueEvent {
  return queueReadout({ ...createAnswerRequest(session), namedSessionId, parts });
}
