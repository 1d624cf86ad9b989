import { createTwoFilesPatch } from 'diff';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseHunks, parseUnifiedDiff } from './parse-unified-diff.ts';

const sourceLines = fc.array(fc.constantFrom('', 'a', 'b', '-- a', '++ b', '@@ -1 +1 @@', '\\'), {
  maxLength: 40,
  size: 'max',
});
const joinLines = (lines) => lines.map((line) => `${line}\n`).join('');

test('numbers every line as in its file, wherever a page ends', async () => {
  await fc.assert(
    fc.property(sourceLines, sourceLines, fc.nat(40), (oldLines, newLines, pageLength) => {
      const diff = createTwoFilesPatch(
        'a/x',
        'b/x',
        joinLines(oldLines),
        joinLines(newLines),
        undefined,
        undefined,
        { context: 1 },
      );
      const [{ hunks, linesAdded, linesRemoved }] = parseUnifiedDiff(diff);
      expect(linesAdded - linesRemoved).toBe(newLines.length - oldLines.length);
      for (const { kind, text, oldLineNumber, newLineNumber } of hunks.flatMap(
        (hunk) => hunk.lines,
      )) {
        if (kind !== 'added') expect(oldLines[oldLineNumber - 1]).toBe(text);
        if (kind !== 'removed') expect(newLines[newLineNumber - 1]).toBe(text);
      }

      const diffLines = diff.split('\n').slice(3);
      const firstPage = parseHunks(diffLines.slice(0, pageLength));
      expect(parseHunks(diffLines.slice(pageLength), firstPage)).toEqual(hunks);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('reads the status, paths and headings of several files', () => {
  const diff = [
    createTwoFilesPatch('/dev/null', 'b/项目 notes.md', '', 'new'),
    createTwoFilesPatch('a/old.md', '/dev/null', 'old\n', ''),
    '--- a/a/before.ts\n+++ b/a/after.ts\n@@ -7 +7 @@ function parseHeader() {\n-30\r\n+60\r\n',
  ].join('');
  expect(parseUnifiedDiff(diff)).toMatchObject([
    { path: '项目 notes.md', status: 'added', linesAdded: 1 },
    { path: 'old.md', status: 'deleted', linesRemoved: 1 },
    {
      path: 'a/after.ts',
      oldPath: 'a/before.ts',
      status: 'renamed',
      hunks: [{ heading: 'function parseHeader() {', lines: [{ text: '30' }, { text: '60' }] }],
    },
  ]);
});
