import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCodeSpans } from './code-spans.ts';
import { findChangedRanges } from './find-changed-ranges.ts';
import { tokenizeLine } from './tokenize-line.ts';

function getAddedSpans(text, oldText, path = 'src/a.ts') {
  return getCodeSpans(tokenizeLine(path, text), findChangedRanges('added', text, oldText));
}

test('highlights the syntax and the changed words', () => {
  expect(getAddedSpans('const timeout = 60; // s', 'const timeout = 30; // s')).toEqual([
    { text: 'const', kind: 'keyword', isChanged: false },
    { text: ' timeout = ', kind: 'plain', isChanged: false },
    { text: '60', kind: 'plain', isChanged: true },
    { text: '; ', kind: 'plain', isChanged: false },
    { text: '// s', kind: 'comment', isChanged: false },
  ]);
});

test('marks no words when the lines are unrelated', () => {
  expect(
    findChangedRanges('removed', '    return total;', '    throw new Error(message);'),
  ).toEqual([]);
});

test('never changes the text of a line', async () => {
  const line = fc.string({
    unit: fc.constantFrom(...'a 1"\'`<>/*#$({é😀\t', 'if', '&amp;', '&lt;', '<b>', '</b>'),
  });
  const path = fc.constantFrom(
    'a.tsx',
    'a.html',
    'a.md',
    'a.py',
    'a.sh',
    'Dockerfile',
    'a.unknown',
  );
  await fc.assert(
    fc.property(line, line, path, (text, oldText, filePath) => {
      expect(
        getAddedSpans(text, oldText, filePath)
          .map((span) => span.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
