import { encodeWavDataUri } from './wav.ts';

const SAMPLE_RATE = 8000;
/** Chromium gives the media keys only to a track of more than 5 s. */
const DURATION_SECONDS = 6;
/** 20 Hz at -60 dBFS: inaudible, but Chromium counts it as sound and does not throttle the page's timers. */
const FREQUENCY_HZ = 20;
const AMPLITUDE = 0.001;

/** The lock screen and the system's media controls show this. */
export const TRACK_TITLE = 'Voice Coding';

let trackUri: string | undefined;

/** The track that a media session loops. */
export function getInaudibleTrackUri(): string {
  return (trackUri ??= encodeWavDataUri(
    Float32Array.from(
      { length: SAMPLE_RATE * DURATION_SECONDS },
      (_, index) => AMPLITUDE * Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE),
    ),
    SAMPLE_RATE,
  ));
}
