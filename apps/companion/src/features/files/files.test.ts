import { execFileSync } from 'node:child_process';
import { rmSync, symlinkSync } from 'node:fs';
import { MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';

async function startFileTest() {
  const { companion, repository, openSession } = await startRepositoryTest();
  const { id: sessionId } = await openSession();
  return {
    repository,
    readFile: (path) => companion.request('file.read', { sessionId, path, pageIndex: 0 }),
    findFiles: async (query, options) =>
      (await companion.request('file.find', { sessionId, query, ...options })).paths,
  };
}

test('reads a file by relative path, absolute path or a link inside the project', async () => {
  const { repository, readFile } = await startFileTest();
  repository.writeFiles({ '..notes.txt': '\uFEFFone\r\n\r\n二' });
  symlinkSync('../..notes.txt', repository.getPath('src/link'));
  for (const path of ['..notes.txt', repository.getPath('..notes.txt'), 'src/link']) {
    expect(await readFile(path)).toMatchObject({ contentKind: 'text', lines: ['one', '', '二'] });
  }
});

test('refuses every path outside the project, whether or not it exists', async () => {
  const { repository, readFile } = await startFileTest();
  repository.writeFiles({ '../secret.txt': 'secret', '../duration-parser-copy/a.txt': 'secret' });
  symlinkSync('../secret.txt', repository.getPath('file-link'));
  symlinkSync('..', repository.getPath('directory-link'));
  symlinkSync('../missing.txt', repository.getPath('dangling-link'));
  symlinkSync('loop', repository.getPath('loop'));
  for (const path of [
    '../secret.txt',
    '../missing.txt',
    '../duration-parser-copy/a.txt',
    repository.getPath('../secret.txt'),
    'file-link',
    'directory-link/secret.txt',
    'dangling-link',
    'loop',
  ]) {
    await expect(readFile(path), path).rejects.toMatchObject({ cause: { code: 'forbidden' } });
  }
});

test('refuses what is not a regular file', async () => {
  const { repository, readFile } = await startFileTest();
  execFileSync('mkfifo', [repository.getPath('pipe')]);
  for (const path of ['missing.ts', 'src', 'README.md/child', 'pipe']) {
    await expect(readFile(path), path).rejects.toMatchObject({ cause: { code: 'not_found' } });
  }
});

test('summarizes binary and oversized files', async () => {
  const { repository, readFile } = await startFileTest();
  const byteCount = MAX_FILE_CONTENT_BYTES + 1;
  repository.writeFiles({ 'a.bin': Buffer.from([1, 0]), 'a.log': 'x'.repeat(byteCount) });
  expect(await readFile('a.bin')).toMatchObject({ contentKind: 'binary', byteCount: 2, lines: [] });
  expect(await readFile('a.log')).toMatchObject({ contentKind: 'oversized', byteCount, lines: [] });
});

test('finds untracked files, but no ignored or deleted ones, best match first', async () => {
  const { repository, findFiles } = await startFileTest();
  repository.writeFiles({ '.gitignore': 'dist\n', 'dist/parser.js': '', 'parser/notes.md': '' });
  rmSync(repository.getPath('src/index.ts'));
  expect(await findFiles('Parser')).toEqual([
    'src/parser.ts',
    'src/parser.spec.ts',
    'parser/notes.md',
  ]);
  expect(await findFiles(' spec src ')).toEqual(['src/parser.spec.ts']);
  expect(await findFiles('rdme')).toEqual(['README.md']);
  expect(await findFiles('index')).toEqual([]);
});

test('finds files outside a repository', async () => {
  const { repository, findFiles } = await startFileTest();
  rmSync(repository.getPath('.git'), { recursive: true });
  repository.writeFiles({ 'node_modules/library/index.ts': '' });
  expect(await findFiles('index')).toEqual(['src/index.ts']);
});

test('finds directories only on request, and returns at most limit paths', async () => {
  const { findFiles } = await startFileTest();
  expect(await findFiles('src')).not.toContain('src/');
  expect(await findFiles('src', { includesDirectories: true, limit: 2 })).toEqual([
    'src/',
    'src/index.ts',
  ]);
});

test.each([
  ['utf-8', Buffer.from('José €\rMüller\r')],
  ['utf-16le', Buffer.from('\uFEFFJosé €\r\nMüller', 'utf16le')],
  ['utf-16be', Buffer.from('\uFEFFJosé €\nMüller\n', 'utf16le').swap16()],
  ['windows-1252', Buffer.from('José \x80\nMüller\n', 'latin1')],
])('reads text in %s, and names the encoding', async (encoding, bytes) => {
  const { repository, readFile } = await startFileTest();
  repository.writeFiles({ 'a.txt': bytes });
  expect(await readFile('a.txt')).toMatchObject({ encoding, lines: ['José €', 'Müller'] });
});
