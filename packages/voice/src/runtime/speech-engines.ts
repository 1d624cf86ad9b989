import type { Dispose } from '@voice-coding/protocol';
import type { SpeechRecognizer } from '../input/speech-recognizer.ts';
import type { MediaPlatform } from '../output/media-platform.ts';
import type { OutputEngines } from '../output/supervise-output.ts';

/** The audio services of one platform. Creating them acquires and loads nothing. */
export interface SpeechEngines extends OutputEngines {
  recognizer: SpeechRecognizer;
  media: MediaPlatform;
  /** How long the speaker can still be audible after a playback has reported its end. */
  outputLatencyMs: number;
  /** Prevents the screen from locking until disposed. */
  keepScreenAwake: () => Dispose;
}
