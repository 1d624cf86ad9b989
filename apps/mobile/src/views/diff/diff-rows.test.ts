import { expect, test } from 'vitest';
import { getDiffRows } from './diff-rows.ts';
import { parseHunks } from './parse-unified-diff.ts';

const sections = [
  { path: 'a.ts', hunks: parseHunks(['@@ -1,4 +1,4 @@', ' a', '-b', '-c', '+B', ' d', '+e']) },
];
const getLineRows = (layout) => getDiffRows(sections, layout).rows.slice(2);

test('the unified layout keeps the order of the diff', () => {
  expect(getLineRows('unified').map((row) => row.line.text)).toEqual([
    'a',
    'b',
    'c',
    'B',
    'd',
    'e',
  ]);
});

test('the side-by-side layout pairs each removed line with its replacement', () => {
  expect(
    getLineRows('sideBySide').map(
      ({ oldLine, newLine }) => `${oldLine?.text ?? ''}|${newLine?.text ?? ''}`,
    ),
  ).toEqual(['a|a', 'b|B', 'c|', 'd|d', '|e']);
});
