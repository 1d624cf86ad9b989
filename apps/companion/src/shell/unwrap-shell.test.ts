import { expect, test } from 'vitest';
import { unwrapShell } from './unwrap-shell.ts';

test.each([
  ['/bin/bash -lc pytest', 'pytest'],
  ["/usr/bin/sh -c 'cd a && echo $v'", 'cd a && echo $v'],
  [`/bin/zsh -lc "npm test | grep 'a b'"`, "npm test | grep 'a b'"],
])('unwraps %j', (commandLine, expected) => {
  expect(unwrapShell(commandLine)).toBe(expected);
});

test.each([
  './bash -c a',
  '/bin/bash -c a; b',
  '/bin/bash -c a b',
  '/bin/bash -c a > b',
  '/bin/bash -c a &',
  '/bin/bash -c "a $v"',
])('keeps %j, which does more than its script', (commandLine) => {
  expect(unwrapShell(commandLine)).toBe(commandLine);
});
