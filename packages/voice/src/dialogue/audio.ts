import type { Utterance } from '../input/listener-types.ts';
import { getNextPart, type Readout } from '../output/readout-queue.ts';
import type { PlaybackResult } from '../output/speech-synthesizer.ts';
import type { DictationState } from './dictation.ts';
import type { SessionKey } from './hosts.ts';
import { isAudioSuspended } from './microphone.ts';
import { findNextReadout, hasSynthesisFailed, isPlayable } from './readouts.ts';
import type { DialogueState, Reducer, Transition } from './state.ts';

const MAX_MUTED_DURATION_MS = 20_000;
const LISTENING_INTERVAL_MS = 1500;

/** Why no readout may start: the app has asked something, or has interrupted a readout to listen. */
type ListeningInterval = 'answer' | 'break';

/** The user has spoken over a readout, which paused it. */
export interface Overlap {
  pausedAt: number;
  hasEcho: boolean;
}

/** The state of the dialogue when the user began to speak. */
interface SpeechOrigin {
  session: SessionKey | null;
  approvalId: string | null;
  interval: ListeningInterval | null;
  dictationName: DictationState['name'];
}

export interface Speech extends Utterance {
  origin: SpeechOrigin;
}

/** "Not SQLite" is transcribed as "SQLite" if its first word falls in the muted period. */
export function isUnreliableTranscript({ isUncertain = false, isStartClipped }: Speech): boolean {
  return isUncertain || isStartClipped;
}

/**
 * `draining` covers the output latency after a playback. `listening` is the first
 * `LISTENING_INTERVAL_MS` with an open microphone: a shorter gap gives the user no time to speak,
 * so it does not reset `mutedSince`.
 */
interface Gap {
  name: 'draining' | 'listening';
  mutedSince: number;
  endsAt: number;
  interval: ListeningInterval | null;
}

/** The app and the user never speak at once. */
type AudioOwner =
  | { name: 'nobody' }
  | { name: 'app'; mutedSince: number; readout: Readout }
  | Gap
  /** `gap` continues if the sound turns out to be noise. */
  | { name: 'user'; origin: SpeechOrigin; gap: Gap | null; overlap?: Overlap };

export interface AudioState {
  owner: AudioOwner;
  /** When the app's audio last ceased to be audible. */
  drainedAt: number;
}

export const INITIAL_AUDIO: AudioState = { owner: { name: 'nobody' }, drainedAt: -Infinity };

/** While true, the microphone is muted or gated. */
export function isAudible({ owner }: AudioState): boolean {
  return owner.name === 'app' || owner.name === 'draining';
}

export function getLastAudibleTime({ audio, now }: DialogueState): number {
  return isAudible(audio) ? now : audio.drainedAt;
}

export function getAudioDeadline({ audio: { owner } }: DialogueState): number {
  return 'endsAt' in owner ? owner.endsAt : Infinity;
}

function getOrigin({ audio: { owner }, focus, request, dictation }: DialogueState): SpeechOrigin {
  if (owner.name === 'user') return owner.origin;
  return {
    session: focus.session,
    approvalId: request?.kind === 'approval' ? request.id : null,
    interval: owner.name === 'listening' ? owner.interval : null,
    dictationName: dictation.name,
  };
}

function startDraining(
  { now, environment }: DialogueState,
  mutedSince: number,
  interval: ListeningInterval | null = null,
): Gap {
  const isBreakDue = now - mutedSince >= MAX_MUTED_DURATION_MS;
  const endsAt = now + environment.outputLatencyMs;
  return {
    name: 'draining',
    mutedSince,
    endsAt,
    interval: interval ?? (isBreakDue ? 'break' : null),
  };
}

function getIntervalAfter(
  readout: Readout,
  result: PlaybackResult,
  state: DialogueState,
): ListeningInterval | null {
  // A call would fail every following sentence too, and only an open microphone detects one.
  if (hasSynthesisFailed(readout, result)) return 'break';
  if (!readout.expectsAnswer || readout.nextIndex < readout.parts.length - 1) return null;
  const isFollowed = state.readouts.queue.some(
    (item) => item.id !== readout.id && isPlayable(item, state),
  );
  return isFollowed ? 'answer' : null;
}

/** Stops a part that may no longer play, and starts the next one if the audio is free. */
function schedulePlayback(owner: AudioOwner, state: DialogueState): Transition<AudioOwner> {
  if (owner.name === 'app') {
    const readout = state.readouts.queue.find(({ id }) => id === owner.readout.id);
    const isSuspended = isAudioSuspended(state) && readout?.kind !== 'alert';
    const isUnchanged = readout && getNextPart(readout) === getNextPart(owner.readout);
    if (isUnchanged && !readout.isPaused && !isSuspended) return [owner];
    const [nextOwner, ...actions] = schedulePlayback(startDraining(state, owner.mutedSince), state);
    return [nextOwner, { effect: 'stopPlayback' }, ...actions];
  }
  const readout = findNextReadout(state);
  const part = readout && getNextPart(readout);
  const isReserved = 'interval' in owner && owner.interval !== null && readout?.kind !== 'alert';
  if (!readout || part === undefined || owner.name === 'user' || isReserved) return [owner];

  const { language, voiceId, speechRate: rate } = state.environment.settings;
  const mutedSince = owner.name === 'nobody' ? state.now : owner.mutedSince;
  const sessionId = typeof part === 'string' ? readout.namedSessionId : undefined;
  return [
    { name: 'app', mutedSince, readout },
    { effect: 'play', part, options: { language, voiceId, rate } },
    ...(sessionId ? [{ type: 'sessionNamed', sessionId } as const] : []),
  ];
}

function releaseAudio(owner: AudioOwner, isNoise: boolean): AudioOwner {
  if (owner.name !== 'user') return owner;
  return isNoise && owner.gap ? owner.gap : { name: 'nobody' };
}

const reduceOwner: Reducer<AudioOwner> = (owner, event, state) => {
  switch (event.type) {
    case 'queueSettled':
      return schedulePlayback(owner, state);
    case 'playbackEnded': {
      if (owner.name !== 'app') return [owner];
      const { readout, mutedSince } = owner;
      return [
        startDraining(state, mutedSince, getIntervalAfter(readout, event.result, state)),
        { type: 'partEnded', readoutId: readout.id, result: event.result },
      ];
    }
    case 'deadlineReached':
      if (!('endsAt' in owner) || state.now < owner.endsAt) return [owner];
      return owner.name === 'draining'
        ? [{ ...owner, name: 'listening', endsAt: state.now + LISTENING_INTERVAL_MS }]
        : [{ name: 'nobody' }];
    case 'foregroundChanged': {
      // The earcon for the end of listening precedes a sentence that continues in the background.
      const endsListening = !event.isForeground && state.microphone.name === 'listening';
      return endsListening && owner.name === 'app' && owner.readout.kind !== 'alert'
        ? [startDraining(state, owner.mutedSince), { effect: 'stopPlayback' }]
        : [owner];
    }
    case 'speechOverlapped': {
      if (owner.name !== 'app') return [owner];
      const origin = { ...getOrigin(state), interval: 'break' } as const;
      const gap = startDraining(state, owner.mutedSince);
      const overlap = { pausedAt: state.now, hasEcho: event.hasEcho };
      return [{ name: 'user', origin, gap, overlap }, { effect: 'stopPlayback' }];
    }
    case 'onset':
    case 'speechStart':
      if (event.type === 'onset' && !event.isActive) return [releaseAudio(owner, true)];
      if (owner.name !== 'nobody' && owner.name !== 'listening') return [owner];
      return [{ name: 'user', origin: getOrigin(state), gap: 'endsAt' in owner ? owner : null }];
    case 'utterance': {
      const speech = { ...event.utterance, origin: getOrigin(state) };
      const overlap = owner.name === 'user' && owner.overlap;
      return [
        releaseAudio(owner, false),
        overlap
          ? { type: 'overlappingSpeechRecognized', speech, overlap }
          : { type: 'speechRecognized', speech },
      ];
    }
    case 'discarded': {
      const { reason, transcript } = event;
      const origin = getOrigin(state);
      return reason === 'interrupted' && transcript !== ''
        ? [releaseAudio(owner, false), { type: 'speechInterrupted', transcript, origin }]
        : [releaseAudio(owner, true)];
    }
    default:
      return [owner];
  }
};

export const reduceAudio: Reducer<AudioState> = (audio, event, state) => {
  const [owner, ...actions] = reduceOwner(audio.owner, event, state);
  if (owner === audio.owner) return [audio, ...actions];
  const hasDrained = isAudible(audio) && (owner.name === 'listening' || owner.name === 'user');
  return [{ owner, drainedAt: hasDrained ? state.now : audio.drainedAt }, ...actions];
};
