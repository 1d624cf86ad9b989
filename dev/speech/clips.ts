import { join } from 'node:path';
import { SAMPLE_RATE } from '../../apps/mobile/src/platform/speech/web/audio-format.ts';
import { readWav } from './read-wav.ts';

/** Reads `clips/CLIP_NAME.wav`. */
export function readClip(clipName: string): Float32Array {
  return readWav(join(import.meta.dirname, 'clips', `${clipName}.wav`));
}

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array((durationMs * SAMPLE_RATE) / 1000);
}
