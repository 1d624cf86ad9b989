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
  await expect(commitPaths(['.env', '.gitignore'])).rejects.toThrow('.env was removed from git');
  await commitPaths(['.gitignore']);
  expect(repository.runGit('show', 'HEAD:.env')).toBe('PORT=1');
  expect(repository.runGit('status', '--short')).toBe('D  .env');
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
