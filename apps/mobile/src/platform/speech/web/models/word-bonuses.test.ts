import { expect, test } from 'vitest';
import { createBonusFunction } from './word-bonuses.ts';

const getBonus = createBonusFunction({
  vocabulary: ['normalizePeak', 'silero.ts'],
  expectedPhrases: ['voice help'],
  isShortUtterance: false,
});

test.each([
  ['the mutex', 'the mutant'],
  ['the normalize peak', 'the normalize peek'],
  ['the silero dot ts', 'the silero dot tea'],
  ['voice help', 'voice held'],
  ['add one', 'at one'],
])('prefers %j to %j', (favoredText, otherText) => {
  expect(getBonus(favoredText, true)).toBeGreaterThan(getBonus(otherText, true));
});

test('gives a prefix of a term a share of the bonus until the word ends', () => {
  expect(getBonus('the kuber', false)).toBe(getBonus('the kubernetes', true) / 2);
  expect(getBonus('the kuber', true)).toBe(0);
  expect(getBonus('the kuber x', false)).toBe(0);
});

test('gives no bonus for a repetition', () => {
  const text = 'mutex normalize peak';
  expect(getBonus(`${text} ${text}`, true)).toBe(getBonus(text, true));
});
