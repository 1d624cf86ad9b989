import type { ActivityFrame, SpeechRecognizer } from './speech-recognizer.ts';
import { getQuantile, MIN_VOLUME_DB } from './activity-classifier.ts';

const HISTORY_DURATION_MS = 10_000;
/** The newest frames may already contain the user, so they do not count as echo. */
const EXCLUDED_DURATION_MS = 500;
const WARM_UP_DURATION_MS = 3000;
/** The gate blocks the "s" of "stop". Without it, the word can be too short for an utterance. */
const UNVOICED_ONSET_MS = 130;
const ECHO_QUANTILE = 0.95;
const SPEECH_PROBABILITY = 0.5;
/** Speech in this share of the history is the readout itself. */
const MIN_ECHO_SPEECH_SHARE = 0.1;

/** How far and for how long the signal must exceed the echo. Without a model, any noise counts. */
const TRIGGERS = {
  withModel: { marginDb: 4, durationMs: 90 },
  volumeOnly: { marginDb: 10, durationMs: 190 },
};

/**
 * `bypassed`: nothing is playing. `armed`: only speech that is louder than the echo passes.
 * `measuring`: nothing passes.
 */
export type GateMode = 'bypassed' | 'armed' | 'measuring';

export interface EchoGate {
  /** Reports what the gate blocks as silence. */
  recognizer: SpeechRecognizer;
  getMode: () => GateMode;
  setMode: (mode: GateMode) => void;
  /** Whether the microphone has been picking up the readout. */
  hasEcho: () => boolean;
}

function getDurationMs(frames: readonly ActivityFrame[]): number {
  return frames.reduce((sum, { startedAt, endedAt }) => sum + endedAt - startedAt, 0);
}

/** Counts the frames at the end of `frames` that make up `durationMs`. */
function countLatestFrames(frames: readonly ActivityFrame[], durationMs: number): number {
  let remainingMs = durationMs;
  const index = frames.findLastIndex(
    ({ startedAt, endedAt }) => (remainingMs -= endedAt - startedAt) < 0,
  );
  return frames.length - 1 - index;
}

function dropExcludedFrames(frames: readonly ActivityFrame[]): ActivityFrame[] {
  return frames.slice(0, frames.length - countLatestFrames(frames, EXCLUDED_DURATION_MS));
}

function getTrigger({ speechProbability }: ActivityFrame): (typeof TRIGGERS)['withModel'] {
  return speechProbability === undefined ? TRIGGERS.volumeOnly : TRIGGERS.withModel;
}

function exceedsEcho(frame: ActivityFrame, history: readonly ActivityFrame[]): boolean {
  if ((frame.speechProbability ?? 1) < SPEECH_PROBABILITY) return false;
  if (getDurationMs(history) < WARM_UP_DURATION_MS) return false;
  const volumesDb = dropExcludedFrames(history).map(({ volumeDb }) => volumeDb);
  return frame.volumeDb > getQuantile(volumesDb, ECHO_QUANTILE) + getTrigger(frame).marginDb;
}

/**
 * Lets `recognizer` capture during a readout. Browsers cancel no echo of the system's voice, so the
 * gate learns that echo's level from the frames of the latest readouts.
 */
export function createEchoGate(recognizer: SpeechRecognizer, isEnabled: () => boolean): EchoGate {
  let mode: GateMode = 'bypassed';
  let history: ActivityFrame[] = [];
  /** A streaming engine has recognized words in a signal that the gate had blocked. */
  let hasBlockedWords = false;

  function hasEcho(): boolean {
    const speechFrames = history.filter(
      ({ speechProbability = 0 }) => speechProbability >= SPEECH_PROBABILITY,
    );
    return hasBlockedWords || speechFrames.length > history.length * MIN_ECHO_SPEECH_SHARE;
  }

  const startCapture: SpeechRecognizer['startCapture'] = (hints, onEvent) => {
    /** Consecutive frames above the echo, which are not yet long enough to pass. */
    let candidateFrames: ActivityFrame[] = [];
    hasBlockedWords &&= mode === 'bypassed';

    function emitFrames(frames: readonly ActivityFrame[], changes: Partial<ActivityFrame>): void {
      for (const frame of frames) onEvent({ type: 'frame', frame: { ...frame, ...changes } });
    }

    function filterFrame(frame: ActivityFrame): void {
      history.push(frame);
      history.splice(0, history.length - countLatestFrames(history, HISTORY_DURATION_MS));
      candidateFrames.push(frame);
      if (mode !== 'armed' || !exceedsEcho(frame, history)) {
        emitFrames(candidateFrames.splice(0), { volumeDb: MIN_VOLUME_DB, speechProbability: 0 });
      } else if (getDurationMs(candidateFrames) >= getTrigger(frame).durationMs) {
        history = dropExcludedFrames(history);
        const [firstFrame = frame, ...laterFrames] = candidateFrames.splice(0);
        const startedAt = firstFrame.startedAt - (hasEcho() ? 0 : UNVOICED_ONSET_MS);
        emitFrames([{ ...firstFrame, startedAt }, ...laterFrames], { speechProbability: 1 });
      }
    }

    return recognizer.startCapture(hints, (event) => {
      if (mode === 'bypassed') candidateFrames = [];
      if (mode !== 'bypassed' && event.type === 'frame') filterFrame(event.frame);
      else if (mode !== 'bypassed' && event.type === 'transcript')
        hasBlockedWords ||= event.transcript !== '';
      else onEvent(event);
    });
  };

  return {
    recognizer: {
      ...recognizer,
      startCapture,
      open(language, onAvailability) {
        // Each change of the audio devices reopens the recognizer.
        history = [];
        return recognizer.open(language, onAvailability, { needsFixedGain: isEnabled() });
      },
    },
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    hasEcho,
  };
}
