import { execFileSync } from 'node:child_process';
import { chmodSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createEditStep } from '../../../../../dev/test-repository/checkpoint-session.ts';
import { addBareRemote, createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';
import { openWorktreeSession } from '../../../../../dev/test-repository/worktree-session.ts';

function addSubmodule({ companion, repository }) {
  const library = createRepositoryDriver(join(companion.rootDirectory, 'library'));
  library.writeFiles({ 'index.js': '1\n' });
  library.runGit('init');
  library.commitFiles({});
  repository.runGit(
    '-c',
    'protocol.file.allow=always',
    'submodule',
    'add',
    library.getPath(''),
    'vendor/library',
  );
  repository.commitFiles({});
}

/** `prepare` may return the project's subdirectory. `verify` runs after the merge. */
const LAYOUTS = {
  'Husky hooks': {
    prepare({ repository }) {
      repository.writeFiles({
        '.husky/_/.gitignore': '*\n',
        '.husky/_/commit-msg': '#!/bin/sh\necho "\nChecked: yes" >> "$1"\n',
      });
      chmodSync(repository.getPath('.husky/_/commit-msg'), 0o755);
      repository.runGit('config', 'core.hooksPath', '.husky/_');
    },
    verify({ repository }) {
      for (const revision of ['HEAD', 'HEAD^2'])
        expect(repository.runGit('log', '-1', '--format=%B', revision)).toContain('Checked: yes');
    },
  },
  'a submodule': {
    prepare: addSubmodule,
    verify({ companion, session }) {
      expect(session.readFile('vendor/library/index.js')).toBe('1\n');
      expect(session.runGit('-C', 'vendor/library', 'remote', 'get-url', 'origin')).toBe(
        join(companion.rootDirectory, 'library'),
      );
    },
  },
  'SSH signing': {
    prepare({ companion, repository }) {
      const keyPath = join(companion.rootDirectory, 'signing-key');
      execFileSync('ssh-keygen', ['-q', '-t', 'ed25519', '-N', '', '-f', keyPath]);
      const config = { 'gpg.format': 'ssh', 'user.signingKey': keyPath, 'commit.gpgSign': 'true' };
      for (const entry of Object.entries(config)) repository.runGit('config', ...entry);
    },
    verify({ repository }) {
      for (const revision of ['HEAD', 'HEAD^2'])
        expect(repository.runGit('cat-file', 'commit', revision)).toContain('BEGIN SSH SIGNATURE');
    },
  },
  'Git LFS': {
    prepare({ repository }) {
      repository.runGit('lfs', 'install', '--local');
      repository.commitFiles({
        '.gitattributes': '*.dat filter=lfs diff=lfs merge=lfs -text\n',
        'old.dat': 'content\n',
      });
    },
    verify({ repository, session }) {
      expect(session.readFile('old.dat')).toBe('content\n');
      expect(repository.runGit('show', 'HEAD:model.dat')).toContain('oid sha256:');
    },
  },
  'a monorepo subdirectory': {
    prepare: () => 'src',
    verify: ({ repository }) =>
      expect(repository.runGit('show', 'HEAD:src/model.dat')).toBe('first'),
  },
};

test.each(Object.entries(LAYOUTS))(
  'creates a worktree, undoes, commits, merges and pushes with %s and uncommitted work',
  async (_title, { prepare, verify }) => {
    const { companion, repository } = await startRepositoryTest();
    const directory = repository.getPath(prepare({ companion, repository }) ?? '');
    const remote = addBareRemote(companion, repository);
    repository.writeFiles({ 'draft.txt': 'before the worktree\n' });
    const session = await openWorktreeSession(companion, { directory });
    const { sessionId } = session;
    expect(await session.listChanges('workingTree')).toEqual([]);
    expect(await session.listNotices()).toEqual([]);

    await session.runTurn(createEditStep('model.dat', 'first\n'));
    await session.runTurn(createEditStep('model.dat', 'second\n'));
    await session.restoreFiles();
    expect(await session.listChanges('workingTree')).toMatchObject([{ path: 'model.dat' }]);
    await companion.request('git.commit', { sessionId, paths: ['model.dat'], message: 'Add' });
    expect(await session.listChanges('workingTree')).toEqual([]);
    expect(await session.listChanges('branch')).toMatchObject([{ path: 'model.dat' }]);

    repository.runGit('commit', '--allow-empty', '--message=Diverge');
    repository.writeFiles({ 'README.md': 'unsaved\n' });
    expect(await session.runAction('merge')).toMatchObject({ text: 'Merged into main.' });
    expect(readFileSync(join(directory, 'model.dat'), 'utf8')).toBe('first\n');
    expect(repository.runGit('status', '--short')).toBe('M README.md\n?? draft.txt');
    verify({ companion, repository, session });

    expect(await session.runAction('push')).toMatchObject({ state: 'succeeded' });
    expect(remote.runGit('rev-parse', 'main')).toBe(repository.runGit('rev-parse', 'main'));
  },
);

test('brings a submodule commit that only the worktree has into the project', async () => {
  const { companion, repository } = await startRepositoryTest();
  addSubmodule({ companion, repository });
  const session = await openWorktreeSession(companion);
  createRepositoryDriver(session.getPath('vendor/library')).commitFiles({ 'index.js': '2\n' });
  expect(await session.listChanges('workingTree')).toMatchObject([{ note: 'submodule' }]);

  expect(await session.runAction('merge')).toMatchObject({ text: 'Merged into main.' });
  expect(repository.readFile('vendor/library/index.js')).toBe('2\n');
  expect(repository.runGit('status', '--short')).toBe('');
});

test('refuses a merge that would leave out uncommitted changes in a submodule', async () => {
  const { companion, repository } = await startRepositoryTest();
  addSubmodule({ companion, repository });
  const session = await openWorktreeSession(companion);
  session.writeFiles({ 'a.txt': '1\n', 'vendor/library/index.js': '2\n' });
  await expect(session.planAction('merge')).rejects.toThrow('left out: vendor/library.');
});

test('merges a Git LFS file whose copy in the project was only touched', async () => {
  const { companion, repository } = await startRepositoryTest();
  LAYOUTS['Git LFS'].prepare({ repository });
  const session = await openWorktreeSession(companion);
  session.writeFiles({ 'old.dat': 'changed\n' });
  repository.writeFiles({ 'old.dat': 'content\n' });
  expect(await session.runAction('merge')).toMatchObject({ state: 'succeeded' });
  expect(repository.readFile('old.dat')).toBe('changed\n');
});

test('merges what a subdirectory session changed at the root of its worktree', async () => {
  const { companion, repository } = await startRepositoryTest();
  const session = await openWorktreeSession(companion, { directory: repository.getPath('src') });
  session.writeFiles({ 'a.txt': '1\n', '../lock.json': '2\n' });
  expect((await session.planAction('merge')).uncommittedPaths).toEqual(['lock.json', 'src/a.txt']);
  await session.runAction('merge');
  expect(repository.readFile('lock.json')).toBe('2\n');
});

test('restores the base when the merge commit cannot be signed', async () => {
  const { companion, repository } = await startRepositoryTest();
  const session = await openWorktreeSession(companion);
  session.commitFiles({ 'a.txt': '1\n' });
  repository.commitFiles({ 'b.txt': '1\n' });
  repository.runGit('config', 'commit.gpgSign', 'true');
  repository.runGit('config', 'gpg.program', 'false');

  expect(await session.runAction('merge')).toMatchObject({
    state: 'failed',
    output: expect.stringContaining('failed to sign'),
  });
  expect(repository.runGit('status')).toBe('On branch main\nnothing to commit, working tree clean');
});
