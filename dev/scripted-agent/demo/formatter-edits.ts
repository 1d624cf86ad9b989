import type { EditOptions } from '../steps/edit.ts';
import { PARSER_PATH } from './dialogue.ts';

export const FORMATTER_EDITS: EditOptions[] = [
  {
    path: PARSER_PATH,
    oldText: 'const SECONDS_PER_UNIT',
    newText: 'export const SECONDS_PER_UNIT',
  },
  {
    path: 'src/formatter.ts',
    newText: `import { SECONDS_PER_UNIT } from './parser.ts';

/** Converts seconds to a duration such as \`1h30m\`. */
export function formatDuration(seconds: number): string {
  const units = Object.entries(SECONDS_PER_UNIT).sort(([, a], [, b]) => b - a);
  let text = '';
  for (const [unit, unitSeconds] of units) {
    if (seconds >= unitSeconds) text += Math.floor(seconds / unitSeconds) + unit;
    seconds %= unitSeconds;
  }
  return text || '0s';
}
`,
  },
  {
    path: 'src/formatter.spec.ts',
    newText: `import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDuration, parseDuration } from './index.ts';

test('formats the largest unit first', () => {
  assert.equal(formatDuration(5400), '1h30m');
});

test('formats zero as 0s', () => {
  assert.equal(formatDuration(0), '0s');
});

test('parses what it formats', () => {
  assert.equal(parseDuration(formatDuration(3725)), 3725);
});
`,
  },
  {
    path: 'src/index.ts',
    oldText: 'export { parseDuration }',
    newText: "export { formatDuration } from './formatter.ts';\nexport { parseDuration }",
  },
  {
    path: 'package.json',
    oldText: '--test src/parser.spec.ts',
    newText: '--test src/formatter.spec.ts src/parser.spec.ts',
  },
];

export const CLI_EDITS: EditOptions[] = [
  {
    path: 'src/cli.ts',
    newText: `import { formatDuration, parseDuration } from './index.ts';

console.log(formatDuration(parseDuration(process.argv.slice(2).join(''))));
`,
  },
  {
    path: 'package.json',
    oldText: '"scripts": {\n',
    newText: '"scripts": {\n    "start": "node src/cli.ts",\n',
  },
  {
    path: 'README.md',
    oldText: 'to seconds.',
    newText: 'to seconds and back. `npm start 90m` prints `1h30m`.',
  },
  {
    path: 'CHANGELOG.md',
    newText: '# Changelog\n\n- Add `formatDuration` and a command line.\n',
  },
];
