import type { TimeRange } from './speech-recognizer.ts';
import type { Activity } from './activity-classifier.ts';

const SPEECH_START_MS = 200;
const SPEECH_END_SILENCE_MS = 900;
const MIN_UTTERANCE_MS = 300;
/** A streaming engine measures the volume this rarely, so a word can be that much longer. */
const STREAMING_FRAME_MS = 100;
const NEW_WORD_TIMEOUT_MS = 10_000;
/** A streaming engine reports speech within this time, so a signal that outlasts it is noise. */
const STREAMING_RESULT_TIMEOUT_MS = 2000;
/** Silence after which recognition of the speech so far begins. */
const PAUSE_MS = 190;
/** With `prefersSpeed`, speech that takes long to recognize uses this one. */
const LONG_SPEECH_PAUSE_MS = 90;
const MIN_LONG_SPEECH_MS = 2000;
/** The limits of the hysteresis band before and after speech, since noise can stay in it. */
const MAX_LEADING_HYSTERESIS_MS = 130;
const MAX_TRAILING_HYSTERESIS_MS = 300;
/** With older frames than this, the detector is behind and the unseen audio may hold speech. */
const MAX_FRAME_DELAY_MS = 150;
/** Upper estimate of the time from the onset of a word to its first transcript. */
const TRANSCRIPT_DELAY_MS = 1000;

export type EndpointerInput =
  | ({ type: 'frame'; activity: Activity } & TimeRange)
  | { type: 'words'; time: number }
  | { type: 'resultStatus'; isResultPending: boolean }
  | { type: 'deadline'; time: number };

export interface SpeechPhase {
  name: 'speech';
  /** Includes the hysteresis band at both ends. */
  speech: TimeRange;
  silenceStartedAt: number;
  lastWordAt: number;
  isPaused: boolean;
}

interface WaitingPhase {
  name: 'waiting';
  /** The current run of frames that are not `below`. */
  onset: { startedAt: number; lastAboveAt: number | null } | null;
  /** Words that the recognizer heard although the signal stayed below the threshold. */
  subthresholdSpeechRange: TimeRange | null;
}

export interface EndedPhase {
  name: 'ended';
  reason: 'silence' | 'newWordTimeout' | 'tooShort' | 'belowThreshold';
  speech: TimeRange;
}

/** The endpointing of one capture, from its start to the end of its utterance. */
export interface EndpointerState {
  captureStartedAt: number;
  prefersSpeed: boolean;
  /** As `Capture.isStreaming`. */
  isStreaming: boolean;
  /** A streaming engine's first words or final result are pending, so silence ends nothing yet. */
  isResultPending: boolean;
  /** Null while the engine has sent no frame: transcript changes then count as speech. */
  lastFrameAt: number | null;
  /** For a streaming engine: the latest frames that are not `below`, joined across pauses. */
  signal: TimeRange | null;
  phase: WaitingPhase | SpeechPhase | EndedPhase;
}

type Phase = EndpointerState['phase'];
type FrameInput = Extract<EndpointerInput, { type: 'frame' }>;

const INITIAL_PHASE: Phase = { name: 'waiting', onset: null, subthresholdSpeechRange: null };

export function createEndpointerState(
  captureStartedAt: number,
  options: { prefersSpeed?: boolean; isStreaming?: boolean } = {},
): EndpointerState {
  const { prefersSpeed = false, isStreaming = false } = options;
  return {
    captureStartedAt,
    prefersSpeed,
    isStreaming,
    isResultPending: isStreaming,
    lastFrameAt: null,
    signal: null,
    phase: INITIAL_PHASE,
  };
}

/** Waits for speech again in the same capture. */
export function restartEndpointer(state: EndpointerState): EndpointerState {
  return { ...state, phase: INITIAL_PHASE };
}

export function advanceEndpointer(state: EndpointerState, input: EndpointerInput): EndpointerState {
  switch (input.type) {
    case 'frame': {
      const phase = applyFrame(state, input);
      const signal = state.isStreaming ? extendSignal(state.signal, input) : null;
      const nextState = { ...state, lastFrameAt: input.endedAt, signal, phase };
      return { ...nextState, phase: applyDeadline(nextState, input.endedAt) };
    }
    case 'words':
      return { ...state, phase: applyWords(state, input.time) };
    case 'resultStatus':
      return { ...state, isResultPending: state.isStreaming && input.isResultPending };
    case 'deadline': {
      const frameDelayMs = input.time - (state.lastFrameAt ?? input.time);
      // One frame of a streaming engine is long enough to hold the onset of the next word.
      if (frameDelayMs > (state.isStreaming ? 0 : MAX_FRAME_DELAY_MS)) return state;
      return { ...state, phase: applyDeadline(state, input.time) };
    }
  }
}

/** The time at which the phase ends unless more speech arrives. */
export function getDeadline(state: EndpointerState): number | null {
  const { phase, isStreaming, isResultPending, signal, lastFrameAt } = state;
  if (phase.name === 'speech') {
    const wordDeadline =
      phase.lastWordAt + (isStreaming ? STREAMING_RESULT_TIMEOUT_MS : NEW_WORD_TIMEOUT_MS);
    const isSignalActive = signal?.endedAt === lastFrameAt;
    if (isResultPending || isSignalActive) return wordDeadline;
    return Math.min(phase.silenceStartedAt + SPEECH_END_SILENCE_MS, wordDeadline);
  }
  if (phase.name === 'ended' || !phase.subthresholdSpeechRange) return null;
  return phase.subthresholdSpeechRange.endedAt + SPEECH_END_SILENCE_MS;
}

/** Whether the signal has crossed the threshold, but not yet for `SPEECH_START_MS`. */
export function hasOnset(phase: Phase): boolean {
  return phase.name === 'waiting' && phase.onset !== null && phase.onset.lastAboveAt !== null;
}

export function isTooShort(speech: TimeRange, toleranceMs = 0): boolean {
  return speech.endedAt - speech.startedAt + toleranceMs < MIN_UTTERANCE_MS;
}

function extendSignal(signal: TimeRange | null, frame: FrameInput): TimeRange | null {
  if (frame.activity === 'below') return signal;
  const isContinued = signal && frame.startedAt - signal.endedAt < SPEECH_END_SILENCE_MS;
  return { startedAt: (isContinued ? signal : frame).startedAt, endedAt: frame.endedAt };
}

function applyFrame({ phase, prefersSpeed }: EndpointerState, frame: FrameInput): Phase {
  const { activity, endedAt } = frame;
  if (phase.name === 'ended') return phase;

  if (phase.name === 'speech') {
    const speech = { ...phase.speech, endedAt };
    if (activity === 'above') {
      return { ...phase, speech, silenceStartedAt: endedAt, isPaused: false };
    }
    if (phase.isPaused) return phase;
    const silenceMs = endedAt - phase.silenceStartedAt;
    if (activity === 'near' && silenceMs <= MAX_TRAILING_HYSTERESIS_MS) return { ...phase, speech };
    const isLong = endedAt - speech.startedAt >= MIN_LONG_SPEECH_MS;
    const pauseMs = prefersSpeed && isLong ? LONG_SPEECH_PAUSE_MS : PAUSE_MS;
    return silenceMs < pauseMs ? phase : { ...phase, isPaused: true };
  }

  if (activity === 'below') return { ...phase, onset: null };
  const startedAt = phase.onset?.startedAt ?? frame.startedAt;
  const lastAboveAt = activity === 'above' ? endedAt : (phase.onset?.lastAboveAt ?? null);
  if (lastAboveAt === null) {
    const earliestStart = endedAt - MAX_LEADING_HYSTERESIS_MS;
    return { ...phase, onset: { startedAt: Math.max(startedAt, earliestStart), lastAboveAt } };
  }
  if (endedAt - startedAt < SPEECH_START_MS) return { ...phase, onset: { startedAt, lastAboveAt } };
  // The transcript contains the subthreshold speech, so the utterance begins with it.
  const firstWordAt = Math.min(startedAt, phase.subthresholdSpeechRange?.startedAt ?? Infinity);
  return createSpeechPhase({ startedAt: firstWordAt, endedAt }, lastAboveAt);
}

function applyWords(state: EndpointerState, time: number): Phase {
  const { phase, signal, lastFrameAt, captureStartedAt } = state;
  if (phase.name === 'ended') return phase;
  const knownSpeech = phase.name === 'speech' ? phase.speech : phase.subthresholdSpeechRange;

  // The words show that the signal before them was speech, even in the hysteresis band.
  if (signal && time - signal.endedAt < STREAMING_RESULT_TIMEOUT_MS) {
    const earliestStart = signal.endedAt - STREAMING_RESULT_TIMEOUT_MS;
    const signalStartedAt = Math.max(signal.startedAt, earliestStart);
    const startedAt = Math.min(signalStartedAt, knownSpeech?.startedAt ?? Infinity);
    return { ...createSpeechPhase({ ...signal, startedAt }, signal.endedAt), lastWordAt: time };
  }

  const startedAt =
    knownSpeech?.startedAt ?? Math.max(captureStartedAt, time - TRANSCRIPT_DELAY_MS);
  const words = { startedAt, endedAt: time };
  if (lastFrameAt === null) return createSpeechPhase(words, time);
  return phase.name === 'speech'
    ? { ...phase, lastWordAt: time }
    : { ...phase, subthresholdSpeechRange: words };
}

function applyDeadline(state: EndpointerState, time: number): Phase {
  const { phase } = state;
  if (phase.name === 'ended' || time < (getDeadline(state) ?? Infinity)) return phase;
  if (phase.name === 'waiting') {
    if (!phase.subthresholdSpeechRange || phase.onset) return phase;
    return { name: 'ended', reason: 'belowThreshold', speech: phase.subthresholdSpeechRange };
  }
  const { speech, silenceStartedAt } = phase;
  const toleranceMs = state.isStreaming ? STREAMING_FRAME_MS : 0;
  if (isTooShort(speech, toleranceMs)) return { name: 'ended', reason: 'tooShort', speech };
  const isSilent = time - silenceStartedAt >= SPEECH_END_SILENCE_MS;
  return { name: 'ended', reason: isSilent ? 'silence' : 'newWordTimeout', speech };
}

function createSpeechPhase(speech: TimeRange, silenceStartedAt: number): SpeechPhase {
  return { name: 'speech', speech, silenceStartedAt, lastWordAt: speech.endedAt, isPaused: false };
}
