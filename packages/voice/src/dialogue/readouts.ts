import { READOUT_PHRASES } from '../locales/en/dialogue/readouts.ts';
import {
  addReadout,
  findFirstReadout,
  getNextPart,
  isFinished,
  isSkippable,
  updateReadouts,
  type Readout,
  type ReadoutFilter,
  type ReadoutKind,
  type ReadoutQueue,
} from '../output/readout-queue.ts';
import type { PlaybackResult } from '../output/speech-synthesizer.ts';
import { getFocusedSession, isFocused } from './focus.ts';
import { isAudioSuspended } from './microphone.ts';
import { queueReadout, removeReadouts, setReadoutsPaused } from './readout-actions.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

const UNREPEATED_KINDS: readonly ReadoutKind[] = ['alert', 'feedback', 'progress'];

/** What "repeat that" repeats. */
interface LastReadout extends Pick<Readout, 'id' | 'kind' | 'sessionId' | 'namedSessionId'> {
  /** The sentences so far. A turn's facts count as the end of the reply before them. */
  sentences: readonly string[];
  endedAt: number;
}

export interface ReadoutsState {
  queue: ReadoutQueue;
  nextId: number;
  last: LastReadout | null;
  /** The session that the user heard named last. */
  namedSessionId: string | null;
  hasOfflineVoice: boolean;
}

export const INITIAL_READOUTS: ReadoutsState = {
  queue: [],
  nextId: 0,
  last: null,
  namedSessionId: null,
  hasOfflineVoice: true,
};

function isInScope({ sessionId }: Readout, state: DialogueState): boolean {
  return sessionId === undefined || isFocused(state, sessionId);
}

/** Matches the readouts that "skip", "stop talking" and a pause apply to. */
export function isControllable(state: DialogueState): ReadoutFilter {
  return (readout) => isSkippable(readout) && isInScope(readout, state);
}

/** Ends the pause that the user's command itself has caused. */
export function resumeInterruptedReadouts(state: DialogueState): Action {
  const isMatch = isControllable(state);
  return setReadoutsPaused(
    (readout) => isMatch(readout) && (!readout.isOptional || readout.nextIndex > 0),
    false,
  );
}

export function isPlayable(readout: Readout, state: DialogueState): boolean {
  return !readout.isPaused && readout.nextIndex < readout.parts.length && isInScope(readout, state);
}

/** Every condition under which readouts wait. Null allows all kinds. */
function getAllowedKinds(state: DialogueState): readonly ReadoutKind[] | null {
  const { dictation, followUp, request } = state;
  if (isAudioSuspended(state) || dictation.name === 'unfinished') return ['alert'];
  // Events arrive before the ack, and the confirmation must precede what they cause.
  if (request?.phase.name === 'sending') return ['alert'];
  if (followUp.name !== 'none') return ['alert', 'feedback'];
  if (dictation.name === 'dictating') return ['alert', 'feedback', 'answer'];
  return null;
}

export function findNextReadout(state: DialogueState): Readout | undefined {
  const allowedKinds = getAllowedKinds(state);
  return findFirstReadout(
    state.readouts.queue,
    (readout) => isPlayable(readout, state) && (allowedKinds?.includes(readout.kind) ?? true),
  );
}

export function hasSynthesisFailed(readout: Readout, result: PlaybackResult): boolean {
  return typeof getNextPart(readout) === 'string' && (result === 'failed' || result === 'stopped');
}

/** A failed sentence is tried once more, and then replaced by an earcon. */
function getProgress(readout: Readout, result: PlaybackResult): Partial<Readout> {
  const { parts, nextIndex, isRetrying } = readout;
  if (!hasSynthesisFailed(readout, result)) return { nextIndex: nextIndex + 1, isRetrying: false };
  if (!isRetrying) return { isRetrying: true };
  return {
    parts: parts.map((part, index) => (index === nextIndex ? { soundName: 'failed' } : part)),
    hasFailed: true,
  };
}

function recordPart(readouts: ReadoutsState, readout: Readout, endedAt: number): ReadoutsState {
  const { last } = readouts;
  const { id, kind, sessionId, namedSessionId } = readout;
  const part = getNextPart(readout);
  if (typeof part !== 'string' || UNREPEATED_KINDS.includes(kind)) return readouts;
  const followsReply = kind === 'outcome' && last?.kind === 'reply' && last.sessionId === sessionId;
  const previousSentences = last && (last.id === id || followsReply) ? last.sentences : [];
  const sentences =
    previousSentences.at(-1) === part ? previousSentences : [...previousSentences, part];
  return { ...readouts, last: { id, kind, sessionId, namedSessionId, sentences, endedAt } };
}

/** Removes and reports the finished readouts. With readouts off, each one finishes at once. */
function setQueue(
  readouts: ReadoutsState,
  queue: ReadoutQueue,
  { environment }: DialogueState,
): Transition<ReadoutsState> {
  const hasEnded: ReadoutFilter = environment.settings.readouts ? isFinished : () => true;
  return [
    { ...readouts, queue: queue.filter((readout) => !hasEnded(readout)) },
    ...queue
      .filter(hasEnded)
      .map((readout): Action => ({ type: 'readoutEnded', readout, wasHeard: !readout.hasFailed })),
  ];
}

function endPart(
  readouts: ReadoutsState,
  readout: Readout,
  result: PlaybackResult,
  state: DialogueState,
): Transition<ReadoutsState> {
  const part = getNextPart(readout);
  const progress = getProgress(readout, result);
  const queue = updateReadouts(readouts.queue, (item) => item === readout, progress);
  if (typeof part !== 'string') return setQueue(readouts, queue, state);
  const session = getFocusedSession(state)?.session;
  const namesFocus =
    session && readout.namedSessionId === session.id && part.includes(session.label);
  const next = {
    ...recordPart(readouts, readout, state.now),
    namedSessionId: namesFocus && result === 'completed' ? session.id : readouts.namedSessionId,
    hasOfflineVoice: result !== 'noOfflineVoice',
  };
  return setQueue(next, queue, state);
}

/** Pauses the skippable readouts. Any other one that is playing ends unheard. */
function stopSpeaking(readouts: ReadoutsState, state: DialogueState): Transition<ReadoutsState> {
  const { owner } = state.audio;
  const queue = updateReadouts(readouts.queue, isControllable(state), { isPaused: true });
  if (owner.name !== 'app') return [{ ...readouts, queue }];
  const { readout } = owner;
  const next = recordPart({ ...readouts, queue }, readout, state.now);
  if (isSkippable(readout)) return [next];
  return [
    { ...next, queue: queue.filter(({ id }) => id !== readout.id) },
    { type: 'readoutEnded', readout, wasHeard: false },
  ];
}

export const reduceReadouts: Reducer<ReadoutsState> = (readouts, event, state) => {
  const { queue, nextId } = readouts;
  switch (event.type) {
    case 'readoutQueued': {
      const next = { ...readouts, nextId: nextId + 1 };
      return setQueue(next, addReadout(queue, nextId, event.request), state);
    }
    case 'readoutsUpdated':
      return setQueue(readouts, updateReadouts(queue, event.isMatch, event.changes), state);
    case 'readoutsRemoved':
      return [{ ...readouts, queue: queue.filter((readout) => !event.isMatch(readout)) }];
    case 'environmentChanged':
      return setQueue(readouts, queue, state);
    case 'partEnded': {
      const readout = queue.find(({ id }) => id === event.readoutId);
      return readout ? endPart(readouts, readout, event.result, state) : [readouts];
    }
    case 'sessionNamed':
      // The focused session counts as named only once a sentence with its label has completed.
      return isFocused(state, event.sessionId)
        ? [readouts]
        : [{ ...readouts, namedSessionId: event.sessionId }];
    case 'sessionSwitched':
      // Without a change of focus, only the completed confirmation names the session.
      return [
        event.wasFocused ? readouts : { ...readouts, namedSessionId: event.target.sessionId },
      ];
    case 'focusChanged':
      return [readouts, removeReadouts(({ kind }) => kind === 'answer')];
    case 'sessionRemoved':
      return [readouts, removeReadouts(({ sessionId }) => sessionId === event.sessionId)];
    case 'voicesChecked':
      return [{ ...readouts, hasOfflineVoice: event.hasOfflineVoice }];
    case 'stopSpeakingPressed':
    case 'stopAgentPressed':
      return stopSpeaking(readouts, state);
    case 'speechOverlapped': {
      const { owner } = state.audio;
      return [owner.name === 'app' ? recordPart(readouts, owner.readout, state.now) : readouts];
    }
    case 'keepReadingPressed':
      return [readouts, setReadoutsPaused(isControllable(state), false)];
    case 'voiceSelected':
      return [
        readouts,
        queueReadout({ kind: 'answer', key: 'sample', parts: [READOUT_PHRASES.sample] }),
      ];
    default:
      return [readouts];
  }
};
