import { mkdirSync, mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { hashSources } from './source-hash.ts';

test.each([
  ['src/a.ts', 'two', true],
  ['src/b.ts', '', true],
  ['src/a.ts', 'one', false],
  ['src/a.test.ts', 'two', false],
  ['dist/web/index.html', 'two', false],
])('writing %s with %j changes the hash: %s', async (path, content, isChanged) => {
  using root = mkdtempDisposableSync(join(tmpdir(), 'source-hash-'));
  function hashAfterWrite(sourcePath, text) {
    const filePath = join(root.path, 'app', sourcePath);
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
    return hashSources(root.path, ['app']);
  }
  expect((await hashAfterWrite('src/a.ts', 'one')) !== (await hashAfterWrite(path, content))).toBe(
    isChanged,
  );
});
