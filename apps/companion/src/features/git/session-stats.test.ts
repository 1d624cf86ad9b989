import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';

function pollSession(companion, { id }) {
  return expect.poll(() =>
    companion
      .getCompanion()
      .eventLog.readSnapshot()
      .sessions.find((session) => session.id === id),
  );
}

test('follows edits, untracked files, commits and checkouts in every session of a directory', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  const session = await openSession();
  await pollSession(companion, session).toMatchObject({ branch: 'main', linesAdded: 0 });

  repository.writeFiles({ 'src/index.ts': 'one\ntwo\n', 'docs/api/新しい file.md': 'a\nb\nc' });
  await pollSession(companion, session).toMatchObject({ linesAdded: 5, linesRemoved: 1 });
  const secondSession = await openSession();
  await pollSession(companion, secondSession).toMatchObject({ linesAdded: 5, linesRemoved: 1 });

  repository.commitFiles({});
  await pollSession(companion, session).toMatchObject({ linesAdded: 0, linesRemoved: 0 });
  repository.runGit('reset', '--soft', 'HEAD~');
  await pollSession(companion, session).toMatchObject({ linesAdded: 5, linesRemoved: 1 });
  repository.runGit('switch', '--create', 'feature/units');
  await pollSession(companion, secondSession).toMatchObject({ branch: 'feature/units' });
});

test('follows a directory that is moved, deleted and created again', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  repository.writeFiles({ 'old/nested/a.txt': '1\n' });
  const session = await openSession();
  await pollSession(companion, session).toMatchObject({ linesAdded: 1 });

  renameSync(repository.getPath('old'), repository.getPath('new'));
  for (const lineCount of [2, 3, 4, 5]) {
    if (lineCount === 4) rmSync(repository.getPath('new'), { recursive: true });
    repository.writeFiles({ 'new/nested/a.txt': 'line\n'.repeat(lineCount) });
    await pollSession(companion, session).toMatchObject({ linesAdded: lineCount });
  }
});

test('follows a directory from no repository to an unborn branch and back', async () => {
  const { companion, openSession } = await startRepositoryTest();
  const directory = join(companion.rootDirectory, 'plain');
  const repository = createRepositoryDriver(directory);
  repository.writeFiles({ 'a.txt': '1\n2\n' });
  const session = await openSession(directory);
  await expect(
    companion.request('git.changes', { sessionId: session.id, scope: 'workingTree' }),
  ).rejects.toMatchObject({ cause: { code: 'not_found' } });

  repository.runGit('init', '--initial-branch=trunk', '--object-format=sha256');
  await pollSession(companion, session).toMatchObject({ branch: 'trunk', linesAdded: 2 });
  rmSync(repository.getPath('.git'), { recursive: true });
  await pollSession(companion, session).toMatchObject({ branch: '', linesAdded: 0 });
});

test('names a detached HEAD and an unfinished merge', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  repository.runGit('switch', '--detach');
  repository.commitFiles({ 'src/index.ts': 'theirs\n' });
  const commitId = repository.runGit('rev-parse', 'HEAD');
  const session = await openSession();
  await pollSession(companion, session).toMatchObject({ branch: commitId.slice(0, 7) });

  repository.runGit('switch', 'main');
  repository.commitFiles({ 'src/index.ts': 'ours\n' });
  expect(() => repository.runGit('merge', commitId)).toThrow();
  await pollSession(companion, session).toMatchObject({ branch: 'main (merging)', linesAdded: 4 });
});

test('counts only the files of a linked worktree or a subdirectory', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  const worktreeDirectory = join(companion.rootDirectory, 'worktree');
  repository.runGit('worktree', 'add', '-b', 'experiment', worktreeDirectory);
  const worktreeSession = await openSession(worktreeDirectory);
  const subdirectorySession = await openSession(repository.getPath('src'));

  repository.writeFiles({ 'outside.txt': '1\n', 'src/inside.txt': '1\n2\n' });
  createRepositoryDriver(worktreeDirectory).writeFiles({ 'a.txt': '1\n2\n3\n4\n' });
  await pollSession(companion, subdirectorySession).toMatchObject({
    branch: 'main',
    linesAdded: 2,
  });
  await pollSession(companion, worktreeSession).toMatchObject({
    branch: 'experiment',
    linesAdded: 4,
  });
});

test('treats a directory that its parent repository ignores as no repository', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  repository.commitFiles({ '.gitignore': 'scratch\n' });
  repository.writeFiles({ 'scratch/project/a.txt': '1\n' });
  const session = await openSession(repository.getPath('scratch/project'));
  await expect(
    companion.request('git.changes', { sessionId: session.id, scope: 'workingTree' }),
  ).rejects.toMatchObject({ cause: { code: 'not_found' } });
});
