import type { Dispose } from '@voice-coding/protocol';

/**
 * `interruption`: a call or an alarm has the audio, so the app must not speak either. `failure`: an
 * engine error or a route change, which leaves the speaker usable.
 */
export type SuspensionCause = 'interruption' | 'failure';

export type RecognizerAvailability =
  /** `progress` is in [0, 1], or null where the engine cannot measure it. */
  | { status: 'loading'; progress: number | null }
  | { status: 'ready' }
  /** The browser starts audio only after a tap or a key press. */
  | { status: 'needsGesture' }
  | { status: 'permissionDenied' }
  /** Recognition would leave the device, or does not exist for the language. */
  | { status: 'unsupported' }
  /** `downloadOfflineModel` can install the language. */
  | { status: 'needsModelDownload' }
  | { status: 'noMicrophone' }
  /** Listening resumes by itself. Reported again when `cause` changes. */
  | { status: 'suspended'; cause: SuspensionCause };

export interface RecognitionHints {
  /** File, branch and symbol names that bias the recognizer. */
  vocabulary: readonly string[];
  /** True while "approve" and "reject" are likely utterances. */
  expectsDecision: boolean;
  /** True while "yes" and "no" are likely utterances. */
  expectsConfirmation?: boolean;
  /** Likely whole utterances, such as commands. */
  expectedPhrases?: readonly string[];
  /** Trades some accuracy on long speech for an earlier transcript. */
  prefersSpeed?: boolean;
}

/** One measurement of the microphone signal. Times are `Clock.getMonotonicTime()` values. */
export interface ActivityFrame {
  startedAt: number;
  endedAt: number;
  /** In dBFS. */
  volumeDb: number;
  /** In [0, 1], from engines that have a voice activity model. */
  speechProbability?: number;
}

export type CaptureEvent =
  | { type: 'frame'; frame: ActivityFrame }
  /**
   * All text recognized in this capture so far. `isFinalResultPending`: the engine will complete it
   * by itself, and `finish` would lose the rest.
   */
  | { type: 'transcript'; transcript: string; isFinalResultPending?: boolean }
  /** The engine ended the capture. */
  | { type: SuspensionCause };

export interface TimeRange {
  startedAt: number;
  endedAt: number;
}

export interface RecognitionResult {
  transcript: string;
  /** The engine rates another transcript almost as likely. */
  isUncertain: boolean;
}

/** The recognition of one utterance. It emits no event once it has ended. */
export interface Capture {
  /** The engine emits each word soon after it is spoken, so its words tell speech from noise. */
  isStreaming?: boolean;
  /** Receives the speech so far, so that a batch engine can recognize before the utterance ends. */
  trackSpeech?: (speech: TimeRange, isPaused: boolean) => void;
  /** Whether a batch engine has emitted the transcript of all speech before the current pause. */
  isTranscriptCurrent?: () => boolean;
  /** Resolves with the transcript of `speech`. */
  finish: (speech: TimeRange) => Promise<RecognitionResult>;
  abort: () => void;
}

export interface MicrophoneOptions {
  /** Turns automatic gain control off. It would raise a readout's echo to the level of the user. */
  needsFixedGain: boolean;
}

/** An on-device speech-to-text engine. The app listens through `createUtteranceListener`. */
export interface SpeechRecognizer {
  /** Acquires permission, models and microphone; reports changes asynchronously until disposed. */
  open: (
    language: string,
    onAvailability: (availability: RecognizerAvailability) => void,
    options?: MicrophoneOptions,
  ) => Dispose;
  /** Valid while `ready`, for one capture at a time. Events are asynchronous. */
  startCapture: (hints: RecognitionHints, onEvent: (event: CaptureEvent) => void) => Capture;
  /** BCP 47 tags that the device recognizes offline. */
  listLanguages: () => Promise<string[]>;
  /** Absent in browsers, where a page cannot open the site settings. */
  openSystemSettings?: () => Promise<void>;
  /** Present where the availability can be `needsModelDownload`. */
  downloadOfflineModel?: (language: string) => Promise<void>;
}
