import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { COMMANDS } from '../locales/en/command-table.ts';
import { endsWithRetraction, matchCommand } from './match-command.ts';

test.each(COMMANDS)('matches $phrase', ({ id, phrase }) => {
  expect(matchCommand(phrase)).toMatchObject({ id, isCertain: true });
});

test.each([
  [' What needs me? ', 'listAttention', ''],
  ['Red, the dif.', 'readDiff', ''],
  ['What’s changed?', 'listChanges', ''],
  ['Stop, stop, stop!', 'stop', ''],
  ['Oh god, stop!', 'stop', ''],
  ["Wait, stop, don't do that.", 'stop', ''],
  ['Claude, stop.', 'stop', ''],
  ['Switch to Codex.', 'switchSession', 'Codex'],
  ['Stop Claude.', 'stopAgent', ''],
  ["What's Codex doing?", 'status', ''],
  ["That's wrong, undo it.", 'undo', ''],
  ["Sorry, I wasn't talking to you.", 'scratch', ''],
  ['Let me look at the diff.', 'showDiff', ''],
  ['Resumelessening,', 'resumeListening', ''],
  ['Speaks lower.', 'speakSlower', ''],
  ['Showed if.', 'showDiff', ''],
  ['New session called, API v2.', 'createSession', 'API v2'],
  ['Add to tasks: Fix the parser. Then test it.', 'addTask', 'Fix the parser. Then test it'],
  ['Add to memory .env is never committed', 'addMemory', '.env is never committed'],
  ['Add to memory never call exit().', 'addMemory', 'never call exit()'],
  ['Add to memory errors never say please', 'addMemory', 'errors never say please'],
])('matches %j', (transcript, id, argument) => {
  expect(matchCommand(transcript)).toEqual({ id, argument, isCertain: true });
});

test.each([
  ['Scratched that.', 'scratch', ''],
  ['Retrice ending.', 'retry', ''],
  ['Clear the cue.', 'clearQueue', ''],
  ['Stop dictation.', 'cancelDictation', ''],
  ['Switched to back-end,', 'switchSession', 'back-end'],
  ['Switch two back end.', 'switchSession', 'back end'],
  ['Add two tasks, fix the login.', 'addTask', 'fix the login'],
  ['Add a task, a project and a user.', 'addTask', 'a project and a user'],
  ['Add a task to update the docs.', 'addTask', 'update the docs'],
  ['Create a session called admin in the fixture.', 'createSession', 'admin in the fixture'],
])('matches %j as uncertain', (transcript, id, argument) => {
  expect(matchCommand(transcript)).toEqual({ id, argument, isCertain: false });
});

test.each([
  'Stop the server',
  "Don't stop",
  'What changed in version two?',
  'Show diff stats',
  'Look at the diff.',
  "That's wrong, redo that.",
  'Switch to.',
  'Add to tasks ...',
  'git status',
  'Get status.',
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
  ['Add a button that says scratch that.', false],
  ['No, wait, scratch that.', false],
  ['delete the tests no scratch that', true],
  ['Rename it. Actually, never mind.', true],
])('detects a retraction at the end of %j: %j', (transcript, expected) => {
  expect(endsWithRetraction(transcript)).toBe(expected);
});

test('the manual lists the same commands as the table', () => {
  const manual = readFileSync(new URL('../../../../docs/voice.md', import.meta.url), 'utf8');
  const rows = [...manual.matchAll(/^\| "(.+?)" +\| (.+?) +\|$/gm)].map((row) => row.slice(1));
  expect(rows).toEqual(COMMANDS.map(({ phrase, description }) => [phrase, description]));
});
