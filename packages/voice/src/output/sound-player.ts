import type { Playback } from './speech-synthesizer.ts';

/** `paused` marks that the app stopped listening. */
export type SoundName = 'chime' | 'sent' | 'queued' | 'approved' | 'failed' | 'paused';

export interface SoundPlayer {
  play: (soundName: SoundName) => Playback;
}
