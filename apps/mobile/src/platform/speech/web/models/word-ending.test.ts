import { expect, test } from 'vitest';
import { createSilence, readClip } from '../../../../../../../dev/speech/clips.ts';
import { concatenateSamples } from '../audio-format.ts';
import { classifyWordEnding } from './word-ending.ts';

test.each([
  ['approve', 'voicedFricative'],
  ['a-proof', 'voicelessFricative'],
  ['a-probe', 'other'],
  ['a-prune', 'other'],
])('classifies the ending of %s as %s', (clipName, expectedEnding) => {
  const samples = concatenateSamples([readClip(clipName), createSilence(200)]);
  expect(classifyWordEnding(samples)).toBe(expectedEnding);
});
