import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createIncrementalParser } from './markdown-blocks.ts';

const parseBlocks = (markdown) => createIncrementalParser()(markdown);
const parseSpans = (markdown) => parseBlocks(markdown)[0].spans;
const getText = (spans) => spans.map(({ text }) => text).join('');
const getTargets = (markdown) => parseSpans(markdown).flatMap(({ target }) => target ?? []);

test.each([
  '<Button> in <Suspense/>, return Promise<string>, keep <!-- note --> and check a < b',
  '<script>alert(1)</script>',
  'Edit __init__.py and snake_case_name',
  String.raw`Open C:\_work\app\.env now`,
  '[label]: https://example.com',
])('keeps %s literal', (text) => {
  expect(getText(parseSpans(text))).toBe(text);
});

test('applies nested marks', () => {
  expect(parseSpans('**bold *and `code`*** plain')).toMatchObject([
    { text: 'bold ', marks: ['strong'] },
    { text: 'and ', marks: ['strong', 'em'] },
    { text: 'code', marks: ['strong', 'em', 'code'] },
    { text: ' plain', marks: [] },
  ]);
});

test.each([
  ['[docs](https://example.com/a)', { kind: 'url', url: 'https://example.com/a' }],
  ['See http://example.com/a.ts.', { kind: 'url', url: 'http://example.com/a.ts' }],
  ['![chart](https://example.com/a.png)', { kind: 'url', url: 'https://example.com/a.png' }],
  ['Open `parser.spec.ts`', { kind: 'file', path: 'parser.spec.ts' }],
  ['It fails (src/parser.ts:12).', { kind: 'file', path: 'src/parser.ts', lineNumber: 12 }],
  ['[it](/app/démo.ts#L3)', { kind: 'file', path: '/app/démo.ts', lineNumber: 3 }],
])('links %s', (markdown, expectedTarget) => {
  expect(getTargets(markdown)).toEqual([expectedTarget]);
});

test.each([
  '[a](javascript:alert(1))',
  '[a](tel:123) [b](mailto:a@example.com) [c](myapp://pair/a.ts) [d](//example.com/a.ts)',
  '![a](data:image/png;base64,AAAA)',
  'Node.js and/or `console.log` at 1/2.5 speed',
])('links nothing in %s', (markdown) => {
  expect(getTargets(markdown)).toEqual([]);
});

test('parses lists, code and tables', () => {
  const markdown =
    '1. one\n   - nested\n1. two\n\n```ts title=a\n  a;\n```\n\n| A | B |\n|-|-|\n| 1 | 2 |';
  const [firstItem, secondItem, code, table] = parseBlocks(markdown);
  expect(firstItem).toMatchObject({
    ordinal: 1,
    blocks: [{}, { kind: 'listItem', ordinal: null }],
  });
  expect(secondItem).toMatchObject({ ordinal: 2 });
  expect(code).toEqual({ kind: 'code', language: 'ts', text: '  a;' });
  expect(table.rows.map((row) => row.map(getText).join())).toEqual(['A,B', '1,2']);
});

test.each([
  ['list', (depth) => `${'  '.repeat(depth)}- level${depth}`],
  ['quote', (depth) => `${'>'.repeat(depth + 1)} level${depth}`],
])('keeps all text in and after a deeply nested %s', (_kind, createLine) => {
  const lines = Array.from({ length: 120 }, (_, depth) => createLine(depth));
  const blocks = parseBlocks(`${lines.join('\n')}\n\nThe end.`);
  expect(JSON.stringify(blocks).match(/level\d+/g)).toHaveLength(120);
  expect(getText(blocks.at(-1).spans)).toBe('The end.');
});

test.each(['A paragraph.\n\n', '- an item\n'])(
  'reuses the earlier blocks of a long %j',
  (block) => {
    const parse = createIncrementalParser();
    const previousBlocks = new Set(parse(block.repeat(1000)));
    const newBlocks = parse(block.repeat(1001)).filter((value) => !previousBlocks.has(value));
    expect(newBlocks).toHaveLength(3);
  },
);

test('parses a streamed code block at linear cost, and whole once it is complete', () => {
  const markdown = '```\n'.padEnd(50_000, 'const value = 1;\n');
  const parse = createIncrementalParser();
  const codeBlocks = new Set();
  for (let length = 4; length < markdown.length; length += 4) {
    codeBlocks.add(parse(markdown.slice(0, length), true)[0]);
  }
  const parsedLength = [...codeBlocks].reduce((sum, { text }) => sum + text.length, 0);
  expect(parsedLength).toBeLessThan(200 * markdown.length);
  expect([...codeBlocks].at(-1).text.length).toBeGreaterThan(0.99 * markdown.length);
  expect(parse(markdown)).toEqual(parseBlocks(markdown));
});

test('gives the same blocks for any chunking of the stream', async () => {
  const line = fc.constantFrom(
    ...['', '', 'text **bold**', '# Title', '#tag', '---', '===', '> quote', '    indented'],
    ...['- item', '  - nested', '1. first', '2. second', '```', '```ts', '| a | b |', '|-|-|'],
  );
  const markdown = fc
    .tuple(fc.array(line, { maxLength: 25, size: 'max' }), fc.constantFrom('\n', '\r\n'))
    .map(([lines, lineEnding]) => lines.join(lineEnding));
  const property = fc.property(markdown, fc.integer({ min: 1, max: 9 }), (text, chunkLength) => {
    const parse = createIncrementalParser();
    for (let length = 0; length < text.length; length += chunkLength) parse(text.slice(0, length));
    expect(parse(text)).toEqual(parseBlocks(text));
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
