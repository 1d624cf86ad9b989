import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { COMMANDS } from '../locales/en/command-table.ts';
import { endsWithRetraction, matchCommand } from './match-command.ts';

test.each(COMMANDS)('matches $phrase', ({ phrase }) => {
  expect(matchCommand(phrase)?.phrase).toBe(phrase);
});

test.each([
  [' What needs me? ', 'what needs me', ''],
  ['Red, the dif.', 'read the diff', ''],
  ['What’s changed?', 'what changed', ''],
  ['Stop, stop, stop!', 'stop', ''],
  ['Resumelessening,', 'resume listening', ''],
  ['Speaks lower.', 'speak slower', ''],
  ['Showed if.', 'show diff', ''],
  ['Scratched that.', 'scratch that', ''],
  ['Retrice ending.', 'retry sending', ''],
  ['Switched to back-end,', 'switch to NAME', 'back-end'],
  ['Switch two back end.', 'switch to NAME', 'back end'],
  ['New session called, API v2.', 'new session called NAME', 'API v2'],
  [
    'Add to tasks: Fix the parser. Then test it.',
    'add to tasks TEXT',
    'Fix the parser. Then test it',
  ],
  ['Add to memory .env is never committed', 'add to memory TEXT', '.env is never committed'],
])('matches %j', (transcript, phrase, argument) => {
  expect(matchCommand(transcript)).toEqual({ phrase, argument });
});

test.each([
  'Stop the server',
  "Don't stop",
  'What changed in version two?',
  'Show diff stats',
  'Switch to.',
  'Add to tasks ...',
  'git status',
  'Stopping',
  'Stopped.',
  'Step.',
  'Last task.',
  'Next fail.',
  'Added to memory usage',
  '',
])('leaves %j to the agent', (transcript) => expect(matchCommand(transcript)).toBeNull());

test.each([
  ['Delete the tests, no, scratch that.', true],
  ['Scratch that idea and start again', false],
  ['Scratch that.', false],
])('detects a retraction at the end of %j: %j', (transcript, expected) => {
  expect(endsWithRetraction(transcript)).toBe(expected);
});

test('the manual lists the same commands as the table', () => {
  const manual = readFileSync(new URL('../../../../docs/voice.md', import.meta.url), 'utf8');
  const rows = [...manual.matchAll(/^\| "(.+?)" +\| (.+?) +\|$/gm)].map((row) => row.slice(1));
  expect(rows).toEqual(COMMANDS.map(({ phrase, description }) => [phrase, description]));
});
