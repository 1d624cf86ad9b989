import { expect, test } from 'vitest';
import { isCompleteRequest } from './complete-request.ts';

test.each([
  'Run the tests.',
  'run the tests',
  'Okay, now please undo the last change and try again.',
  'Could you rename parser.spec.ts to reader.spec.ts?',
  "Let's check if the build passes",
  'Why does it fail?',
  'When did the build break?',
  'Is the cache still needed',
  'The build is broken. Find the cause.',
  'The build is broken, find the cause.',
])('accepts %j', (transcript) => {
  expect(isCompleteRequest(transcript)).toBe(true);
});

test.each([
  ['no words', ['', '…']],
  ['a decision', ['Approve.', 'Reject the whole change.']],
  ['a command', ['Stop the agent.', 'Read the diff.', 'Add to tasks update the manual.']],
  ['a command without its argument', ['Add to tasks.', 'Add to memory']],
  ['a statement', ['The build is broken.', 'Run the tests. I changed the parser.']],
  ['a subordinate clause', ['When the build ends.', 'What I need now', 'If it fails, run it']],
  ['too few words', ['Rename it.', 'Can you please add?', 'Why does it?']],
  ['a final function word', ['Add a test for.', 'Run the tests and', 'Run it and tell me']],
  ['a final modifier', ['Undo the last.', 'Add a function called']],
  ['a hesitation', ['Run the tests, um.', 'Delete the file, no wait']],
  ['part of a name', ['Open the parser dot']],
  ['an unfinished clause', ['Run it and update.', 'Use the cache to find', 'Check if the build.']],
  ['open punctuation', ['Run the tests,', 'Run the tests...', 'Run the tests -']],
])('refuses %s', (_description, transcripts) => {
  expect(transcripts.filter(isCompleteRequest)).toEqual([]);
});
