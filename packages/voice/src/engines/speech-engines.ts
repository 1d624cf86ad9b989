import type { Dispose } from '@voice-coding/protocol';
import type { SpeechRecognizer } from '../input/speech-recognizer.ts';
import type { Playback, SpeechSynthesizer } from '../output/speech-synthesizer.ts';

/** `paused` marks that the app stopped listening. */
export type SoundName = 'chime' | 'sent' | 'queued' | 'approved' | 'failed' | 'paused';

export interface SoundPlayer {
  play: (soundName: SoundName) => Playback;
}

/** The audio services of one platform. Creating them acquires and loads nothing. */
export interface SpeechEngines {
  recognizer: SpeechRecognizer;
  synthesizer: SpeechSynthesizer;
  soundPlayer: SoundPlayer;
  /** How long the speaker can still be audible after a playback has reported its end. */
  outputLatencyMs: number;
  /** Prevents the screen from locking until disposed. */
  keepScreenAwake: () => Dispose;
}
