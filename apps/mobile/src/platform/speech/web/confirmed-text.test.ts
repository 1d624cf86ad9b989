import { expect, test } from 'vitest';
import { getConfirmedText } from './confirmed-text.ts';

test.each([
  [['Fix the type error'], ''],
  [['Fix the tight air in', 'Fix the type error in the user'], 'Fix'],
  [['Run the tests.', 'Run the tests.'], 'Run the'],
  [['Fix it.', 'Fix the type error', 'Fix the type error in the user'], 'Fix the type'],
  [['Thank you.', ''], ''],
])('the transcripts %j confirm %j', (texts, expectedText) => {
  const transcripts = texts.map((text, index) => ({ text, audioEndedAt: index }));
  expect(getConfirmedText(transcripts, Infinity)).toBe(expectedText);
});
