import { expect, test } from 'vitest';
import { isResultUncertain } from './uncertainty.ts';

const HINTS = { expectedPhrases: ['undo that'], expectsDecision: true, expectsConfirmation: true };

function isUncertain(confidenceByTranscript) {
  const hypotheses = Object.entries(confidenceByTranscript).map(([transcript, confidence]) => ({
    transcript,
    confidence,
  }));
  return isResultUncertain(hypotheses, HINTS);
}

test.each([
  { Approve: 0 },
  { 'Reject.': -1 },
  { Approve: 0.7 },
  { Approve: 0.9, 'A probe': 0.8 },
  { 'Undo that': 0.6, 'And do that': 0.5 },
  { 'Switch to backend': 0.1 },
  { Yes: 0.5, No: 0.4 },
  { Yes: 0, No: 0 },
])('%j is uncertain', (hypotheses) => {
  expect(isUncertain(hypotheses)).toBe(true);
});

test.each([
  { Approve: 0.9 },
  { Approve: 0.9, 'approve.': 0.9, 'A probe': 0.1 },
  { 'Undo that': 0.6 },
  { 'Undo that': 0, 'Undo dat': 0 },
  { 'Fix the parser': 0.8, 'Fix a parser': 0.8 },
  { Yes: 0, Yas: 0 },
  { Yes: 0.5, Yeah: 0.5 },
  {},
])('%j is certain', (hypotheses) => {
  expect(isUncertain(hypotheses)).toBe(false);
});
