export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

export type PlaybackResult = 'completed' | 'stopped' | 'failed' | 'noOfflineVoice';

export interface Playback {
  /** Never rejects. */
  result: Promise<PlaybackResult>;
  stop: () => void;
}

export interface SynthesisVoice {
  id: string;
  name: string;
  /** BCP 47 tag. */
  language: string;
}

export interface SynthesisOptions {
  /** BCP 47 tag. */
  language: string;
  /** Null, or an id that the device no longer has, selects a voice for `language`. */
  voiceId: string | null;
  /** From `MIN_SPEECH_RATE` to `MAX_SPEECH_RATE`; 1 is the voice's normal rate. */
  rate: number;
}

/** An offline text-to-speech engine. */
export interface SpeechSynthesizer {
  /** Speaks one sentence, angle-bracket tags included. One playback runs at a time. */
  speak: (text: string, options: SynthesisOptions) => Playback;
  /** The offline voices for `language` in any region, the default first. */
  listVoices: (language: string) => Promise<SynthesisVoice[]>;
}
