import { expect, test } from 'vitest';
import { matchOptions } from './match-options.ts';

const INDENTATIONS = ['2 spaces', '4 spaces', 'Tabs'];

test.each([
  ['Four.', INDENTATIONS, [1], true],
  ['Two spaces', INDENTATIONS, [0], true],
  ['Option two', INDENTATIONS, [1], true],
  ['C sharp', ['C', 'C++', 'C#'], [2], true],
  ['Nope', ['Yes, add them', 'No, leave them out'], [1], true],
  ['The second one, Postgres.', ['SQLite', 'Postgres'], [1], true],
  ['No, drop it.', ['Keep it', 'Drop it and start again'], [1], true],
  ['Two.', INDENTATIONS, [0], false],
  ['Sequel light', ['SQLite', 'Postgres'], [0], false],
  ['Use the cache', ['Drop the cache', 'Change nothing'], [0], false],
  ['Drop it?', ['Keep it', 'Drop it'], [1], false],
  ['Wait.', ['Merge now', 'Wait for CI'], [1], false],
  ['First', ['Last name', 'First name'], [0], false],
])('matches %j in %j to %j with isCertain %j', (transcript, labels, indexes, isCertain) => {
  expect(matchOptions(transcript, labels)).toEqual({ indexes, isCertain });
});

test.each([
  ['Yes.', ['Keep the existing database', 'Drop it and use a fresh one']],
  ['What?', ['Merge now', 'Wait for CI']],
  ['Stop.', ['Yes', 'No']],
  ['Hold on.', ['Yes', 'No']],
  ['Yes', ['Yes, now', 'Yes, later']],
  ['Spaces', INDENTATIONS],
  ['Option four', INDENTATIONS],
  ['Both', INDENTATIONS],
  ['That one', INDENTATIONS],
  ['Not the first one', INDENTATIONS],
  ['', INDENTATIONS],
])('matches %j to none of %j', (transcript, labels) => {
  expect(matchOptions(transcript, labels)).toBeNull();
});
