import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toEditorText, toFileText } from './text-format.ts';

test('restores any unedited file exactly', async () => {
  const body = fc.string({
    unit: fc.constantFrom('a', ' ', 'é', '测', '😀', '\n', '\r\n', '\r', '\uFEFF'),
  });
  await fc.assert(
    fc.asyncProperty(body, async (fileText) => {
      expect(await toFileText(toEditorText(fileText), fileText)).toBe(fileText);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('keeps mixed line endings around an edit', async () => {
  expect(await toFileText('a\nnew\nb\nd\n', 'a\r\nb\nc\r\nd\r\n')).toBe('a\r\nnew\r\nb\nd\r\n');
});

test('gives pasted text the line endings of the file', async () => {
  expect(await toFileText('a\r\nb\n', 'a\n')).toBe('a\nb\n');
});
