import { chmodSync, renameSync, rmSync, symlinkSync, truncateSync } from 'node:fs';
import { MAX_DISPLAYED_LINE_LENGTH, MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { createSourceText } from '../../../../../dev/test-repository/index.ts';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';
import { MAX_UNTRACKED_BYTES } from './diff-selection.ts';

async function startDiffTest(subdirectory = '') {
  const { companion, repository, openSession } = await startRepositoryTest();
  const key = {
    sessionId: (await openSession(repository.getPath(subdirectory))).id,
    scope: 'workingTree',
  };
  return {
    companion,
    key,
    repository,
    listChanges: async () => (await companion.request('git.changes', key)).files,
    readDiff: (path, options = {}) =>
      companion.request('git.diff', { ...key, path, oldPath: null, pageIndex: 0, ...options }),
  };
}

test('lists new, deleted, renamed, binary and oversized files', async () => {
  const { repository, listChanges, readDiff } = await startDiffTest();
  repository.commitFiles({ 'before.ts': createSourceText(20) });
  renameSync(repository.getPath('before.ts'), repository.getPath('moved.ts'));
  rmSync(repository.getPath('src/index.ts'));
  repository.writeFiles({
    'empty.txt': '',
    'huge.log': 'x\n'.repeat(MAX_FILE_CONTENT_BYTES / 2 + 1),
    'logo.png': Buffer.from([0x89, 0, 1]),
    'moved.ts': createSourceText(21),
  });

  expect(await listChanges()).toMatchObject([
    { path: 'empty.txt', status: 'added', contentKind: 'text', linesAdded: 0 },
    { path: 'huge.log', contentKind: 'oversized', byteCount: MAX_FILE_CONTENT_BYTES + 2 },
    { path: 'logo.png', status: 'added', contentKind: 'binary', byteCount: 3 },
    { path: 'moved.ts', oldPath: 'before.ts', status: 'renamed', linesAdded: 1, linesRemoved: 0 },
    { path: 'src/index.ts', status: 'deleted', linesRemoved: 1 },
  ]);
  const { lines } = await readDiff('moved.ts', { oldPath: 'before.ts' });
  expect(lines.filter((line) => /^[+-]/.test(line))).toEqual([
    "+export const item21 = createItem('value', 21);",
  ]);
  expect(await readDiff('huge.log')).toEqual({ lines: [], pageCount: 0 });
});

test('lists oversized tracked and untracked files without reading them', async () => {
  const { repository, listChanges, readDiff } = await startDiffTest('src');
  repository.commitFiles({ 'src/[a].db': 'small\n', 'src/a.db': 'small\n' });
  repository.writeFiles({ 'src/a.db': 'edited\n', 'src/staged.mp4': 'x', 'src/video.mp4': '' });
  repository.runGit('add', 'src/staged.mp4');
  // Sparse files, which git would take minutes to hash.
  const byteCount = 50e9;
  for (const name of ['[a].db', 'staged.mp4', 'video.mp4'])
    truncateSync(repository.getPath(`src/${name}`), byteCount);

  expect(await listChanges()).toMatchObject([
    { path: '[a].db', status: 'modified', contentKind: 'oversized', byteCount },
    { path: 'a.db', status: 'modified', contentKind: 'text', linesAdded: 1 },
    { path: 'staged.mp4', status: 'added', contentKind: 'oversized', byteCount },
    { path: 'video.mp4', status: 'added', contentKind: 'oversized', byteCount },
  ]);
  for (const path of ['[a].db', 'video.mp4']) expect((await readDiff(path)).lines).toEqual([]);
});

test('compares the smallest untracked files when their total is past the limit', async () => {
  const { repository, listChanges } = await startDiffTest();
  const comparedCount = Math.floor(MAX_UNTRACKED_BYTES / MAX_FILE_CONTENT_BYTES);
  for (let index = 0; index < comparedCount + 2; index++) {
    repository.writeFiles({ [`photo-${index}.raw`]: '' });
    truncateSync(repository.getPath(`photo-${index}.raw`), MAX_FILE_CONTENT_BYTES);
  }
  repository.writeFiles({ 'todo.txt': 'text\n' });

  const files = await listChanges();
  expect(files.filter(({ contentKind }) => contentKind === 'oversized')).toHaveLength(2);
  expect(files.at(-1)).toMatchObject({ path: 'todo.txt', linesAdded: 1 });
});

test('omits the untracked files of an unignored node_modules from the list and the finder', async () => {
  const { companion, key, repository } = await startDiffTest();
  repository.commitFiles({ '.gitignore': '', 'node_modules/vendored/index.js': 'old\n' });
  repository.writeFiles({
    'node_modules/leftpad/index.js': 'generated\n',
    'node_modules/vendored/index.js': 'patched\n',
    'web/node_modules/leftpad/index.js': 'generated\n',
    'web/page.ts': 'new\n',
  });

  expect(await companion.request('git.changes', key)).toMatchObject({
    files: [{ path: 'node_modules/vendored/index.js' }, { path: 'web/page.ts' }],
    omittedFileCount: 2,
  });
  const { paths } = await companion.request('file.find', { ...key, query: 'leftpad' });
  expect(paths).toEqual([]);
});

test.each(['[id].ts', '--help', ':(top)x', '项目 "démo".ts', 'tab\there'])(
  'treats the file name %j literally in a subdirectory',
  async (path) => {
    const { repository, listChanges, readDiff } = await startDiffTest('src');
    repository.writeFiles({
      [`src/${path}`]: 'diff --git a b\r\n-- text\r\n',
      'src/i.ts': 'other\n',
    });
    expect((await listChanges()).map((file) => file.path)).toContain(path);
    expect((await readDiff(path)).lines).toEqual([
      '@@ -0,0 +1,2 @@',
      '+diff --git a b',
      '+-- text',
    ]);
  },
);

test('reads nothing outside the project', async () => {
  const { repository, readDiff } = await startDiffTest('src');
  repository.writeFiles({ 'secret.txt': 'password\n' });
  symlinkSync('../secret.txt', repository.getPath('src/link'));
  expect((await readDiff('link')).lines).toContain('+../secret.txt');
  symlinkSync('..', repository.getPath('src/parent'));
  expect((await readDiff('parent/secret.txt')).lines).toEqual([]);
  for (const path of ['../secret.txt', repository.getPath('secret.txt')]) {
    await expect(readDiff(path)).rejects.toMatchObject({ cause: { code: 'invalid_input' } });
  }
});

test('pages a large diff without losing a line, and truncates a long line', async () => {
  const { repository, readDiff } = await startDiffTest();
  const text = createSourceText(3000);
  repository.writeFiles({ 'large.ts': text, 'bundle.json': 'x'.repeat(600_000) });

  const { pageCount, lines } = await readDiff('large.ts');
  expect(pageCount).toBeGreaterThan(2);
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) {
    lines.push(...(await readDiff('large.ts', { pageIndex })).lines);
  }
  expect(
    lines
      .slice(1)
      .map((line) => `${line.slice(1)}\n`)
      .join(''),
  ).toBe(text);
  expect((await readDiff('bundle.json')).lines[1]).toHaveLength(MAX_DISPLAYED_LINE_LENGTH + 2);
});

test('explains a mode change, an index-only deletion, a nested repository and UTF-16', async () => {
  const { repository, listChanges } = await startDiffTest();
  repository.commitFiles({ 'run.sh': 'echo\n', 'local.json': '{}\n' });
  chmodSync(repository.getPath('run.sh'), 0o755);
  repository.runGit('rm', '--cached', 'local.json');
  repository.runGit('init', 'nested');
  repository.writeFiles({ 'windows.txt': Buffer.from('\uFEFFtext\n', 'utf16le') });

  expect(await listChanges()).toMatchObject([
    { path: 'local.json', status: 'deleted', note: 'untracked' },
    { path: 'nested', status: 'added', note: 'nestedRepository' },
    { path: 'run.sh', status: 'modified', note: 'executable' },
    { path: 'windows.txt', note: 'utf16' },
  ]);
});

test('names a change of line endings and an unknown encoding in the hunk heading', async () => {
  const { repository, readDiff } = await startDiffTest();
  repository.commitFiles({ 'a.txt': 'one\n', 'b.txt': 'one\r\n', 'c.txt': 'José\n' });
  repository.writeFiles({
    'a.txt': 'one\r\n',
    'b.txt': 'two\r\n',
    'c.txt': Buffer.from('Müller\n', 'latin1'),
  });

  expect((await readDiff('a.txt')).lines).toEqual([
    '@@ -1 +1 @@ Line endings changed from LF to CRLF',
    '-one',
    '+one',
  ]);
  expect((await readDiff('b.txt')).lines).toEqual(['@@ -1 +1 @@', '-one', '+two']);
  expect((await readDiff('c.txt')).lines).toEqual([
    '@@ -1 +1 @@ Not UTF-8, shown as Windows-1252',
    '-José',
    '+Müller',
  ]);
});

test.each([false, true])(
  'separates a file from the directory that replaced it (staged: %s)',
  async (isStaged) => {
    const { repository, listChanges, readDiff } = await startDiffTest();
    repository.commitFiles({ '[a]': 'old file\n', 'z/y': 'old child\n' });
    for (const path of ['[a]', 'z']) rmSync(repository.getPath(path), { recursive: true });
    repository.writeFiles({ '[a]/b': '1\n', '[a]/c/d': '2\n', z: '3\n' });
    if (isStaged) repository.runGit('add', '--all');

    const changes = [];
    for (const { path } of await listChanges())
      changes.push([path, ...(await readDiff(path)).lines.slice(1)]);
    expect(changes).toEqual([
      ['[a]', '-old file'],
      ['[a]/b', '+1'],
      ['[a]/c/d', '+2'],
      ['z', '+3'],
      ['z/y', '-old child'],
    ]);
  },
);
