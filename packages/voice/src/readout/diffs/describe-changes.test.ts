import { expect, test } from 'vitest';
import { describeHunk } from './describe-changes.ts';

const KINDS = { ' ': 'context', '+': 'added', '-': 'removed' };

function createHunk(heading, lines) {
  let newLineNumber = 0;
  return {
    heading,
    lines: lines.map((line) => ({
      kind: KINDS[line[0]],
      text: line.slice(1),
      newLineNumber: line[0] === '-' ? newLineNumber : ++newLineNumber,
    })),
  };
}

test.each([
  [
    'export function parseHeader(text) {',
    ['-  const timeout = 30;', '+  const timeout = 60;'],
    ['In parseHeader, timeout 30 becomes 60.'],
  ],
  [
    'class Parser {',
    [
      '   async read(size: number): Promise<void> {',
      '     if (size) {',
      '-      total = size;',
      '+      total += size;',
    ],
    ['In read, total equals becomes plus equals.'],
  ],
  [
    '',
    [' def load(path):', '-    if count < 1.5:', '+    if count <= 1.5:'],
    ['In load, count less than becomes less than or equal.'],
  ],
  [
    'func (s *Server) Start() error {',
    ['-\trun(ctx)', '+\trun(ctx, opts)'],
    ['In Start, adds opts after ctx.'],
  ],
  [
    'const save = async (user) => {',
    ['-  if (!user) return;', '+  if (user) return;'],
    ['In save, removes not after if.'],
  ],
  [
    'function earlier() {',
    [' }', '-const LIMIT = 1;', '+const LIMIT = 2;'],
    ['At line 2, LIMIT 1 becomes 2.'],
  ],
  [
    '',
    ["-log('a')", '-b()', '+log("a")', '+  b()'],
    ['At line 1, punctuation changes.', 'Then, spacing changes.'],
  ],
  ['', [' a', "+import { z } from 'zod';"], ['At line 2, adds 1 line: import z from zod.']],
  ['', ['-a', '-b', '-c', '-d', '-e'], ['At line 1, removes 5 lines, starting with: a; b; c; d.']],
  ['', [`+${'x'.repeat(600_000)}`], ['At line 1, adds 1 line: a long value.']],
  [
    '',
    ["+import '../task-number.ts';"],
    ['At line 1, adds 1 line: import dot dot slash task dash number dot ts.'],
  ],
  [
    '',
    ['-rmSync("./build");', '+rmSync("../build");'],
    ['At line 1, rmSync dot slash becomes dot dot slash.'],
  ],
  ['', ['-read("env")', '+read("~/.env")'], ['At line 1, adds tilde slash dot after read.']],
  ['', ['-"a": "~1.2.0"', '+"a": "^1.2.0"'], ['At line 1, a tilde becomes caret.']],
  [
    '',
    ['-return save;', '+return save();'],
    ['At line 1, adds open parenthesis close parenthesis after save.'],
  ],
  [
    '',
    ['+// Skip src/*.ts here.'],
    ['At line 1, adds 1 line: comment Skip src slash star dot ts here.'],
  ],
  ['', ['+'], ['Only blank lines change.']],
])('describes hunk %#', (heading, lines, expected) => {
  expect(describeHunk(createHunk(heading, lines))).toEqual(expected);
});
