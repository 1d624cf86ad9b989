import { describe, expect, test } from 'vitest';
import { measureVolumeDb, SAMPLE_RATE } from './audio-format.ts';
import { createFrameResampler } from './frame-resampler.ts';

const getToneSample = (frequencyHz, seconds) => Math.sin(2 * Math.PI * frequencyHz * seconds);

/** Resamples one second of a tone that starts at time 0, and omits the frame with its onset. */
function resampleTone(inputRate, frequencyHz, chunkLength = 441) {
  const tone = Float32Array.from({ length: inputRate }, (_, index) =>
    getToneSample(frequencyHz, index / inputRate),
  );
  const frames = [];
  const addChunk = createFrameResampler(inputRate, (frame) => frames.push(frame));
  for (let index = 0; index < tone.length; index += chunkLength) {
    const samples = tone.subarray(index, index + chunkLength);
    addChunk({ samples, endedAt: (1000 * (index + samples.length)) / inputRate });
  }
  return frames.slice(1);
}

describe.each([8000, 16_000, 44_100, 48_000])('at %i Hz', (inputRate) => {
  test.each([1, 441, 5000])('dates each frame in chunks of %i samples', (chunkLength) => {
    const endTimes = resampleTone(inputRate, 440, chunkLength).map(({ endedAt }) => endedAt);
    expect(endTimes.map(Math.round)).toEqual(
      Array.from({ length: 30 }, (_, index) => 64 + 32 * index),
    );
  });

  test.each([130, 2500])('keeps the amplitude and phase of a %i Hz tone', (frequencyHz) => {
    const errors = resampleTone(inputRate, frequencyHz).map(({ samples }, frameIndex) =>
      samples.map((sample, index) => {
        const seconds = ((frameIndex + 1) * samples.length + index) / SAMPLE_RATE;
        return sample - getToneSample(frequencyHz, seconds);
      }),
    );
    expect(Math.max(...errors.map(measureVolumeDb))).toBeLessThan(-45);
  });
});

test.each([44_100, 48_000])('does not alias a 9 kHz tone at %i Hz', (inputRate) => {
  const volumes = resampleTone(inputRate, 9000).map(({ samples }) => measureVolumeDb(samples));
  expect(Math.max(...volumes)).toBeLessThan(-55);
});
