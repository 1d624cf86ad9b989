import { applyPatch, parsePatch } from 'diff';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEditDiff } from './edit-diff.ts';

const createLines = (prefix, lineCount) =>
  Array.from({ length: lineCount }, (_, index) => `${prefix} ${index + 1};\n`).join('');
const FILE_TEXT = createLines('line', 40);
const createDiff = (fileText, changes, fields = {}) =>
  createEditDiff({
    oldPath: fileText === null ? null : 'a.txt',
    newPath: 'a.txt',
    fileText: fileText ?? '',
    changes,
    replacesAll: false,
    ...fields,
  });

test.each([
  ['LF', FILE_TEXT],
  ['CRLF and a BOM', `\uFEFF${FILE_TEXT.replaceAll('\n', '\r\n')}`],
])('gives a fragment the line numbers and context of a file with %s', (_title, fileText) => {
  const { diff } = createDiff(fileText, [{ oldText: '20;\nline 21', newText: '$&;\nline 21' }]);

  expect(diff).toBe(
    '--- a/a.txt\n+++ b/a.txt\n@@ -17,7 +17,7 @@ line 16;\n line 17;\n line 18;\n line 19;\n-line 20;\n+line $&;\n line 21;\n line 22;\n line 23;\n',
  );
});

test('applies equal hunks in file order, and a replacement to every occurrence', () => {
  const fileText = `same\n${FILE_TEXT}same\n`;
  const change = { oldText: 'same\n', newText: 'same\nadded\n' };
  const expectedText = fileText.replaceAll(change.oldText, change.newText);

  expect(applyPatch(fileText, createDiff(fileText, [change, change]).diff)).toBe(expectedText);
  expect(applyPatch(fileText, createDiff(fileText, [change], { replacesAll: true }).diff)).toBe(
    expectedText,
  );
});

test('shows what is lost when an agent reports an overwrite as a new file', () => {
  expect(createDiff(FILE_TEXT, [{ oldText: '', newText: 'new\n' }])).toMatchObject({
    linesAdded: 1,
    linesRemoved: 40,
  });
});

test('shows a fragment that is not in the file as it was reported', () => {
  expect(createDiff(FILE_TEXT, [{ oldText: 'old\n', newText: 'new\n' }]).diff).toContain(
    '-old\n+new\n',
  );
});

test('writes a parsable header for a new file with any name', () => {
  const { diff } = createDiff(null, [{ oldText: '', newText: 'new\n' }], {
    newPath: '项目 "a".txt',
  });

  expect(parsePatch(diff)).toMatchObject([
    { oldFileName: '/dev/null', newFileName: 'b/项目 "a".txt' },
  ]);
});

test('shows the rewrite of a large file as one replacement', () => {
  const [oldText, newText] = [createLines('old', 20_000), createLines('new', 20_000)];

  expect(applyPatch(oldText, createDiff(oldText, [{ oldText, newText }]).diff)).toBe(newText);
});

test('the diff turns the file into the text that the agent will write', async () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b\n', '\n', '-- c\n', '\\'), minLength: 1 });
  await fc.assert(
    fc.property(text, text, text, text, (prefix, oldText, newText, suffix) => {
      const fileText = prefix + oldText + suffix;
      const { diff } = createDiff(fileText, [{ oldText, newText }]);
      expect(diff ? applyPatch(fileText, diff) : fileText).toBe(
        fileText.replace(oldText, () => newText),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
