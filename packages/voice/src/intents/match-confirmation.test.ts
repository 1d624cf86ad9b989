import { expect, test } from 'vitest';
import { matchConfirmation } from './match-confirmation.ts';

test.each([
  [
    'yes',
    [
      'Yes, clear it',
      'Clear it.',
      'Um, yeah, go ahead and clear the session.',
      'Okay.',
      'Yes please',
      'Sure, do it.',
      'Yes, please do.',
    ],
  ],
  [
    'no',
    [
      'No.',
      'Okay, no.',
      "No, don't clear it.",
      "Don't.",
      'No, keep it.',
      'Cancel',
      'Wait, no!',
      'Absolutely not.',
      "Please don't",
    ],
  ],
  [
    null,
    [
      '',
      'Yeah, no.',
      'No, clear it.',
      'Clear it?',
      'Yes, clear the cache.',
      'Yes, undo it.',
      'Parser',
      'Okay, so',
      'Okay, let me confirm.',
      'Not sure',
      "I don't know",
      'Approve',
      'Thanks',
    ],
  ],
])('returns %j for its wordings', (expected, transcripts) => {
  const question = 'Clear Parser? The agent forgets the conversation. Yes or no?';
  for (const transcript of transcripts) {
    expect.soft(matchConfirmation(transcript, question), transcript).toBe(expected);
  }
});

test.each([
  ['Yes, Postgres.', 'Did you mean Postgres?', 'yes'],
  ['Undo it.', 'This restores a.ts. Undo the last turn?', 'yes'],
  ['Yes, cancel it.', 'Cancel dictation?', 'yes'],
  ['Cancel.', 'Cancel dictation?', null],
])('reads %j after %j as %j', (transcript, question, expected) => {
  expect(matchConfirmation(transcript, question)).toBe(expected);
});
