import type { RecognitionHints, RecognizerAvailability, TimeRange } from './speech-recognizer.ts';

export type Sensitivity = 'low' | 'medium' | 'high';

export interface ListenerSettings extends RecognitionHints {
  /** BCP 47 tag. */
  language: string;
  sensitivity: Sensitivity;
  /** Whether an utterance with `transcript` is delivered after a short silence already. */
  canEndEarly?: (transcript: string) => boolean;
}

/** `endedAt` is the end of the speech, not of the silence after it. */
export interface Utterance extends TimeRange {
  transcript: string;
  /** The speech may have begun before the microphone opened, so `transcript` may lack its start. */
  isStartClipped: boolean;
  /** The recognizer rates another transcript almost as likely, so `transcript` must not act unconfirmed. */
  isUncertain?: boolean;
  /** The rest of an utterance that was delivered early. `startedAt` is that utterance's onset. */
  isRemainder?: boolean;
}

/** Each `speechStart` is followed by exactly one `utterance` or `discarded`, in order. */
export type ListenerEvent =
  | { type: 'availability'; availability: RecognizerAvailability }
  /** In [0, 1], up to about 30 times per second. */
  | { type: 'level'; level: number }
  /** The signal crossed the threshold; inactive if it fell back before a `speechStart`. */
  | { type: 'onset'; isActive: boolean }
  /** `startedAt` is the onset of the speech, at least 200 ms before this event. */
  | { type: 'speechStart'; startedAt: number }
  | { type: 'partial'; transcript: string }
  | { type: 'utterance'; utterance: Utterance }
  /**
   * `noise`: too short, no words or a lone filler. `interrupted`: cut off by `stop`, muting or the
   * engine; `transcript` then holds the words so far.
   */
  | { type: 'discarded'; reason: 'noise' | 'interrupted'; transcript: string };

export interface EventDelivery {
  /**
   * Another event follows synchronously, such as the onset of speech that began while the previous
   * utterance was being recognized.
   */
  hasNext: boolean;
}

/** Turns microphone audio into utterances, and restarts a recognizer that fails or hangs. */
export interface UtteranceListener {
  /** Opens the recognizer. Calling it again re-creates it: after a wake, a tap or a download. */
  start: () => void;
  /** Releases the microphone. */
  stop: () => void;
  /** Audio from a muted period never becomes part of an utterance. */
  setMuted: (isMuted: boolean) => void;
  /** Hints that change during an utterance apply from the next one. */
  updateSettings: (settings: Partial<ListenerSettings>) => void;
}
