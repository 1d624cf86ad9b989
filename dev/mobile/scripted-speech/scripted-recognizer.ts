import type { Clock } from '@voice-coding/protocol';
import type {
  CaptureEvent,
  RecognitionHints,
  RecognitionResult,
  RecognizerAvailability,
  SpeechRecognizer,
} from '@voice-coding/voice';

const FRAME_DURATION_MS = 50;
const DEFAULT_PHRASE = { durationMs: 400, minOffsetMs: 100, isUncertain: false };

interface Phrase {
  text: string;
  durationMs: number;
  /** The earliest position in a capture at which the phrase begins. */
  minOffsetMs: number;
  isUncertain: boolean;
  onEnd: () => void;
}

export interface ScriptedMicrophone {
  /**
   * Speaks `text` as soon as the app listens, and resolves when the utterance has ended or was cut
   * off. An empty `text` is noise.
   */
  say: (text: string, durationMs?: number) => Promise<void>;
  /** Like `say`, with a result that the recognizer is uncertain of. */
  sayUnclearly: (text: string) => Promise<void>;
  /** Like `say`, for the rest of a phrase that began while the microphone was muted. */
  continueSpeech: (text: string) => Promise<void>;
  /** Delivers a result to the most recent capture that has already ended. */
  emitLateTranscript: (transcript: string) => void;
  /** Fails the running capture, as an engine error does. */
  failCapture: () => void;
  setAvailability: (availability: RecognizerAvailability) => void;
  /** Mixes in speech at the returned level, in dBFS, unless that is null. A phrase has -20 dBFS. */
  setEcho: (getVolumeDb: () => number | null) => void;
  /** Null while the microphone is muted or closed. */
  getCaptureHints: () => RecognitionHints | null;
}

/** A recognizer that produces the frames and transcripts of phrases given as text. */
export function createScriptedRecognizer(clock: Clock): {
  recognizer: SpeechRecognizer;
  microphone: ScriptedMicrophone;
} {
  const phrases: Phrase[] = [];
  let availability: RecognizerAvailability = { status: 'ready' };
  let reportAvailability: (() => void) | null = null;
  let activeCapture: { hints: RecognitionHints; emit: (event: CaptureEvent) => void } | null = null;
  let getEchoDb = (): number | null => null;
  let emitToEndedCapture: ((event: CaptureEvent) => void) | null = null;

  const startCapture: SpeechRecognizer['startCapture'] = (hints, emit) => {
    const captureStartedAt = clock.getMonotonicTime();
    let frameStartedAt = captureStartedAt;
    let spokenMs = 0;
    let isAudible = false;
    let hasSpeechStarted = false;
    let cancelTimer = clock.setTimeout(emitFrame, FRAME_DURATION_MS);
    activeCapture = { hints, emit };

    function emitFrame(): void {
      cancelTimer = clock.setTimeout(emitFrame, FRAME_DURATION_MS);
      const phrase = isAudible ? phrases[0] : undefined;
      const range = { startedAt: frameStartedAt, endedAt: clock.getMonotonicTime() };
      frameStartedAt = range.endedAt;
      if (phrase) spokenMs += range.endedAt - range.startedAt;
      if (!phrase && spokenMs > 0 && !hasSpeechStarted) {
        // The burst was too short to start an utterance.
        spokenMs = 0;
        phrases.shift()?.onEnd();
      }
      // A phrase begins with the next frame, so that its onset is never earlier than `say`.
      const { durationMs = 0, minOffsetMs = 0 } = phrases[0] ?? {};
      isAudible = spokenMs < durationMs && range.endedAt - captureStartedAt >= minOffsetMs;

      const speechDb = phrase ? -20 : getEchoDb();
      const signal = { volumeDb: speechDb ?? -60, speechProbability: speechDb === null ? 0 : 1 };
      emit({ type: 'frame', frame: { ...range, ...signal } });
      // Earlier words would count as quiet speech from before the microphone opened.
      if (phrase && hasSpeechStarted)
        emit({ type: 'transcript', transcript: getSpokenWords(phrase, spokenMs) });
    }

    function endCapture(isPhraseConsumed: boolean): RecognitionResult {
      cancelTimer();
      activeCapture = null;
      emitToEndedCapture = emit;
      const phrase = isPhraseConsumed ? phrases.shift() : undefined;
      if (phrase) clock.setTimeout(phrase.onEnd, 0);
      return { transcript: phrase?.text ?? '', isUncertain: phrase?.isUncertain ?? false };
    }

    return {
      trackSpeech() {
        hasSpeechStarted = true;
      },
      finish: () => Promise.resolve(endCapture(true)),
      // A speaker who is interrupted in the first syllable starts again.
      abort: () => void endCapture(hasSpeechStarted),
    };
  };

  function queuePhrase(text: string, overrides: Partial<Phrase>): Promise<void> {
    return new Promise((onEnd) => phrases.push({ ...DEFAULT_PHRASE, ...overrides, text, onEnd }));
  }

  return {
    recognizer: {
      open(_language, onAvailability) {
        reportAvailability = () => onAvailability(availability);
        const cancelTimer = clock.setTimeout(reportAvailability, 0);
        return () => {
          cancelTimer();
          reportAvailability = null;
        };
      },
      startCapture,
      listLanguages: () => Promise.resolve(['en-US', 'en-GB']),
    },
    microphone: {
      say: (text, durationMs = DEFAULT_PHRASE.durationMs) => queuePhrase(text, { durationMs }),
      sayUnclearly: (text) => queuePhrase(text, { isUncertain: true }),
      continueSpeech: (text) => queuePhrase(text, { minOffsetMs: 0 }),
      emitLateTranscript: (transcript) => emitToEndedCapture?.({ type: 'transcript', transcript }),
      failCapture: () => activeCapture?.emit({ type: 'failure' }),
      setAvailability(newAvailability) {
        availability = newAvailability;
        reportAvailability?.();
      },
      setEcho: (getVolumeDb) => void (getEchoDb = getVolumeDb),
      getCaptureHints: () => activeCapture?.hints ?? null,
    },
  };
}

function getSpokenWords({ text, durationMs }: Phrase, spokenMs: number): string {
  const words = text.split(' ');
  return words.slice(0, Math.floor((words.length * spokenMs) / durationMs)).join(' ');
}
