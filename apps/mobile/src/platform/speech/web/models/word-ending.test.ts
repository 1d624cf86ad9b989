import { expect, test } from 'vitest';
import { createSilence, readClip } from '../../../../../../../dev/speech/clips.ts';
import { concatenateSamples, SAMPLE_RATE } from '../audio-format.ts';
import { classifyWordEnding } from './word-ending.ts';

const readPaddedClip = (clipName) => concatenateSamples([readClip(clipName), createSilence(200)]);

test.each([
  ['approve', 'voicedFricative'],
  ['a-proof', 'voicelessFricative'],
  ['a-probe', 'other'],
  ['a-prune', 'other'],
])('classifies the ending of %s as %s', (clipName, expectedEnding) => {
  expect(classifyWordEnding(readPaddedClip(clipName))).toBe(expectedEnding);
});

test.each([0, 2, 4, 6, 8])(
  'measures a short, quiet "f" at a window offset of %d ms',
  (offsetMs) => {
    const samples = concatenateSamples([createSilence(offsetMs), readPaddedClip('a-proof-fast')]);
    expect(classifyWordEnding(samples)).toBe('voicelessFricative');
  },
);

test('measures a voiceless fricative despite low-frequency rumble', () => {
  const samples = readPaddedClip('a-proof').map(
    (sample, index) => sample + 0.02 * Math.sin((2 * Math.PI * 25 * index) / SAMPLE_RATE),
  );
  expect(classifyWordEnding(samples)).toBe('voicelessFricative');
});

test('reports an ending that broadband noise could hide', () => {
  const samples = readPaddedClip('a-proof').map(
    (sample, index) => sample + 0.02 * Math.sin(index ** 2),
  );
  expect(classifyWordEnding(samples)).toBe('masked');
});
