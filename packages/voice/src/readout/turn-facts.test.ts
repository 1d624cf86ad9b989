import { expect, test } from 'vitest';
import { describeTurnFacts } from './turn-facts.ts';

test.each([
  [null, ''],
  [{ fileCount: 0, deletedPaths: [], deletedFileCount: 0 }, ''],
  [{ fileCount: 1, deletedPaths: [], deletedFileCount: 0 }, '1 file changed.'],
  [
    { fileCount: 9, deletedPaths: ['src/a.ts', '.env'], deletedFileCount: 5 },
    '9 files changed. Deleted a.ts, dot env and 3 more.',
  ],
])('describes the changes %j', (changes, expected) => {
  expect(describeTurnFacts({ changes, failedCommands: [] }).join(' ')).toBe(expected);
});

test.each([
  [
    ['npm test', 'CI=1 npm test -- src/a.spec.ts', 'npm run lint:fix'],
    'npm test failed. npm run lint:fix failed.',
  ],
  [['(cd app && uv run tools/check.py --all 2>&1 | tail)'], 'uv run check.py failed.'],
  [
    ['python3 -c "\nimport a; a.run()\n"', "node <<'END'\nrun();\nEND"],
    'python3 failed. node failed.',
  ],
  [['git commit -m "a && b" && git push'], 'git commit or git push failed.'],
  [['cd missing'], 'A command failed.'],
])('names the failed commands %j', (failedCommands, expected) => {
  expect(describeTurnFacts({ changes: null, failedCommands }).join(' ')).toBe(expected);
});
