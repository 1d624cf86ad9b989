import { expect, test } from 'vitest';
import { createActivityClassifier } from './activity-classifier.ts';

function classifyLast(signals, sensitivity = 'medium') {
  const { classifyFrame } = createActivityClassifier();
  return signals
    .map((signal, index) => ({ startedAt: index * 100, endedAt: index * 100 + 100, ...signal }))
    .map((frame) => classifyFrame(frame, { sensitivity, offsetMs: Infinity, ...frame }))
    .at(-1);
}

const createVolumes = (volumeDb, frameCount = 2, hasWords = false) =>
  Array(frameCount).fill({ volumeDb, hasWords });

test('sets the volume threshold relative to the noise floor', () => {
  expect(classifyLast([...createVolumes(-55, 5), ...createVolumes(-40)])).toBe('above');
  expect(classifyLast([...createVolumes(-42, 5), ...createVolumes(-40)])).toBe('below');
});

test('follows noise that rises slowly, but not continuous speech', () => {
  const risingNoise = Array.from({ length: 300 }, (_, index) => ({ volumeDb: -55 + index / 10 }));
  expect(classifyLast(risingNoise)).toBe('below');
  const syllable = [...createVolumes(-38, 1, true), ...createVolumes(-25, 4, true)];
  expect(classifyLast([...createVolumes(-55, 5), ...Array(80).fill(syllable).flat()])).toBe(
    'above',
  );
});

test('follows noise that rises at once, and is not held down by one quiet frame', () => {
  expect(classifyLast([...createVolumes(-55, 100), ...createVolumes(-25, 15, true)])).toBe('below');
  expect(classifyLast([...createVolumes(-55, 1), ...createVolumes(-25, 3)])).toBe('below');
});

test('keeps an isolated peak in the hysteresis band', () => {
  expect(classifyLast([...createVolumes(-55, 5), ...createVolumes(-10, 1)])).toBe('near');
});

test('does not take digital silence at the start of a capture as the noise floor', () => {
  const capture = [-60, -60, -30, -30, -30].map((volumeDb, index) => ({
    volumeDb,
    offsetMs: index * 100,
  }));
  expect(classifyLast(capture)).toBe('below');
  expect(classifyLast([...capture, ...capture])).toBe('below');
  expect(classifyLast([...capture, ...createVolumes(-15)])).toBe('above');
});

test.each([
  ['low', 'below'],
  ['medium', 'near'],
  ['high', 'above'],
])('sensitivity %s classifies a weak signal as %s', (sensitivity, activity) => {
  expect(classifyLast([...createVolumes(-55), ...createVolumes(-47)], sensitivity)).toBe(activity);
  expect(classifyLast([{ volumeDb: -40, speechProbability: 0.32 }], sensitivity)).toBe(activity);
});

test('does not count silence as speech while the probability decays', () => {
  const signals = [-15, -70].map((volumeDb) => ({ volumeDb, speechProbability: 0.9 }));
  expect(classifyLast(signals)).toBe('near');
});
