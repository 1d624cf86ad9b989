import { expect, test } from 'vitest';
import { classifyTurnEnd } from './turn-end.ts';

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
])('classifies %j as complete', (transcript) => {
  expect(classifyTurnEnd(transcript)).toBe('complete');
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
])('does not classify %s as complete', (_description, transcripts) => {
  expect(transcripts.map(classifyTurnEnd)).not.toContain('complete');
});

test.each([
  'rename the parser and',
  'I want to',
  'add a test for the',
  'and then, um',
  'Add a test for',
  'Fix the bug in',
  'I think we need to',
  'I want you to look at',
  'Okay, can you',
  'Run the tests and then',
  'It fails because',
  'Add a function called',
  'The problem is',
  'Fix it and add',
  'Add to tasks',
  'New session called',
  'Add to tasks, remove the parser and',
  'Use a map instead of',
  'Make sure that it',
  'What if we',
  'Maybe we could just',
  'Okay so basically',
  'Fix the bug where',
  'One more thing',
  'Um',
])('classifies %j as unfinished, with or without a full stop', (transcript) => {
  expect([transcript, `${transcript}.`].map(classifyTurnEnd)).toEqual(['unfinished', 'unfinished']);
});

test.each([
  'fix that',
  'what is this for?',
  'what is this for',
  'yes I do',
  'go on',
  'Turn strict mode on.',
  'I cannot log in.',
  "You don't have to.",
  'Refactor it if you want to.',
  'Open the file I was looking at.',
  'Find where it is called.',
  'Option A.',
  'Rename it to A.',
  'Remove the if.',
  'Commit and push.',
  'Remove.',
  'Yes, we should.',
  'Okay then.',
  'Do that then.',
  'Use a map, for example.',
  'Run the tests after that.',
  'I think so.',
  'Thank you.',
  'Reject,',
  'Stop, um',
  'Tell me what the problem is.',
  '',
])('does not classify %j as unfinished', (transcript) => {
  expect(classifyTurnEnd(transcript)).not.toBe('unfinished');
});
