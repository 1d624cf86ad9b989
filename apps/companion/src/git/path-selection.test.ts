import { expect, test } from 'vitest';
import { limitPaths, omitGeneratedPaths } from './path-selection.ts';

const USER_PATHS = ['notes.txt', 'web/src/main/java/app/New.java', 'web/z.md'];

test.each([
  ['a sibling directory', (index) => `build/${index}.o`],
  ['many packages', (index) => `web/deps/package-${index}/index.js`],
  ['the same directory', (index) => `frame-${index}.png`],
])('limitPaths keeps new files beside output in %s', async (_title, createPath) => {
  const outputPaths = Array.from({ length: 1000 }, (_, index) => createPath(index));
  const paths = await limitPaths([...outputPaths, ...USER_PATHS], 20);
  expect(new Set(paths).size).toBe(20);
  expect(paths).toEqual(expect.arrayContaining(USER_PATHS));
});

test('omitGeneratedPaths matches whole directory names only', () => {
  const userPaths = ['node_modules.md', 'my_node_modules/a.js', 'avenv/a.py', 'docs/.venv'];
  const generatedPaths = ['node_modules/a.js', 'api/.venv/a.py', 'a/__pycache__/a.pyc'];
  expect(omitGeneratedPaths([...generatedPaths, ...userPaths])).toEqual(userPaths);
});
