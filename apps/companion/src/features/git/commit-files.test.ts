import { chmodSync, rmSync } from 'node:fs';
import { expect, test } from 'vitest';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';

async function startCommitTest() {
  const { companion, repository, openSession } = await startRepositoryTest();
  const { id: sessionId } = await openSession();
  return {
    repository,
    commitPaths: (paths, message = 'Update') =>
      companion.request('git.commit', { sessionId, paths, message }),
  };
}

test('commits the selected files and keeps what is staged for others', async () => {
  const { repository, commitPaths } = await startCommitTest();
  repository.writeFiles({ '[id].ts': '1\n', 'i.ts': '2\n', 'README.md': 'staged\n' });
  repository.runGit('add', 'README.md');
  repository.runGit('mv', 'src/parser.ts', 'src/duration.ts');
  rmSync(repository.getPath('src/index.ts'));

  const message = '--amend $(echo) "quoted"\n\n#1 stays';
  const { shortHash } = await commitPaths(
    ['[id].ts', 'src/index.ts', 'src/parser.ts', 'src/duration.ts'],
    message,
  );
  expect(repository.runGit('log', '-1', '--format=%h %B')).toBe(`${shortHash} ${message}`);
  expect(repository.runGit('status', '--short')).toBe('M  README.md\n?? i.ts');
});

test('makes the first commit of a branch', async () => {
  const { repository, commitPaths } = await startCommitTest();
  repository.runGit('switch', '--orphan', 'unborn');
  repository.writeFiles({ 'a.txt': '1\n' });
  await commitPaths(['a.txt']);
  expect(repository.runGit('ls-tree', '--name-only', 'HEAD')).toBe('a.txt');
});

test('reports the output of a failing hook and restores the index', async () => {
  const { repository, commitPaths } = await startCommitTest();
  repository.writeFiles({
    'a.txt': '1\n',
    '.git/hooks/pre-commit': '#!/bin/sh\necho lint failed\nexit 1\n',
  });
  chmodSync(repository.getPath('.git/hooks/pre-commit'), 0o755);
  await expect(commitPaths(['a.txt'])).rejects.toMatchObject({
    cause: { userMessage: 'The commit failed.\nlint failed' },
  });
  expect(repository.runGit('status', '--short')).toBe('?? a.txt');
});

test('never commits the content of an ignored file that is shown as deleted', async () => {
  const { repository, commitPaths } = await startCommitTest();
  repository.commitFiles({ '.env': 'PORT=1\n' });
  repository.writeFiles({ '.env': 'TOKEN=private\n', '.gitignore': '.env\n' });
  repository.runGit('rm', '--cached', '.env');
  await commitPaths(['.gitignore']);
  expect(repository.runGit('show', 'HEAD:.env')).toBe('PORT=1');
  expect(repository.runGit('status', '--short')).toBe('D  .env');

  await commitPaths(['.env']);
  expect(repository.runGit('show', '--format=', '--name-status')).toBe('D\t.env');
  expect(repository.readFile('.env')).toBe('TOKEN=private\n');
  expect(repository.runGit('status', '--short')).toBe('');
});

test('commits a file that became a directory, and the reverse', async () => {
  const { repository, commitPaths } = await startCommitTest();
  repository.commitFiles({ a: '1\n', 'z/y': '2\n' });
  for (const path of ['a', 'z']) rmSync(repository.getPath(path), { recursive: true });
  repository.writeFiles({ 'a/b': '3\n', 'a/c': '4\n', z: '5\n', 'README.md': 'staged\n' });
  repository.runGit('add', 'README.md');
  await commitPaths(['a', 'a/b', 'z', 'z/y']);
  expect(repository.runGit('show', '--format=', '--name-status')).toBe(
    'D\ta\nA\ta/b\nA\tz\nD\tz/y',
  );
  expect(repository.runGit('status', '--short', '-uall')).toBe('M  README.md\n?? a/c');
});

test('leaves nothing staged after a hook has formatted and staged files', async () => {
  const { repository, commitPaths } = await startCommitTest();
  repository.writeHook(
    'pre-commit',
    'echo formatted | tee a.txt > generated.txt; git add a.txt generated.txt',
  );
  repository.writeFiles({ 'a.txt': 'unformatted\n', 'README.md': 'staged\n' });
  repository.runGit('add', 'README.md');
  await commitPaths(['a.txt']);
  expect(repository.runGit('show', 'HEAD:a.txt', 'HEAD:generated.txt')).toBe(
    'formatted\nformatted',
  );
  expect(repository.runGit('status', '--short')).toBe('M  README.md');
});

test('refuses a path without changes and a commit during a merge', async () => {
  const { repository, commitPaths } = await startCommitTest();
  repository.runGit('switch', '--create', 'other');
  repository.commitFiles({ 'a.txt': '1\n' });
  repository.runGit('switch', 'main');
  await expect(commitPaths(['.'])).rejects.toMatchObject({ cause: { code: 'conflict' } });
  repository.runGit('merge', '--no-commit', '--no-ff', 'other');
  await expect(commitPaths(['a.txt'])).rejects.toThrow('still merging');
});
