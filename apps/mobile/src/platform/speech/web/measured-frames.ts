import type { AudioFrame } from './audio-format.ts';

/** Sneezes and cries cross the speech threshold, but rarely stay this high for this long. */
const CLEAR_SPEECH_PROBABILITY = 0.98;
const CLEAR_SPEECH_FRAME_COUNT = 8;

export interface MeasuredFrame extends AudioFrame {
  volumeDb: number;
  speechProbability: number;
}

export function containsClearSpeech(frames: MeasuredFrame[]): boolean {
  const clearFrames = frames.filter((frame) => frame.speechProbability > CLEAR_SPEECH_PROBABILITY);
  return clearFrames.length >= CLEAR_SPEECH_FRAME_COUNT;
}

/** The likeliest gap between words: the center of the three quietest consecutive frames. */
export function findQuietestTime(
  frames: MeasuredFrame[],
  earliest: number,
  latest: number,
): number {
  let quietest = { time: latest, volumeDb: Infinity };
  frames.forEach(({ endedAt: time }, index) => {
    if (time < earliest || time > latest) return;
    const volumeDb = Math.max(...frames.slice(index - 1, index + 2).map((frame) => frame.volumeDb));
    if (volumeDb < quietest.volumeDb) quietest = { time, volumeDb };
  });
  return quietest.time;
}
