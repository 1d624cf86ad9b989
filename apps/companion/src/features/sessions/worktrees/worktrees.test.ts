import { existsSync, readdirSync, renameSync, statSync, symlinkSync, chmodSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startRepositoryTest } from '../../../../../../dev/test-repository/vitest.ts';
import { openWorktreeSession } from '../../../../../../dev/test-repository/worktree-session.ts';

test('copies the ignored files that .worktreeinclude lists, and removes unchanged copies', async () => {
  const { companion, repository } = await startRepositoryTest();
  repository.commitFiles({
    '.gitignore': '.env*\ncerts/\ndist/\n',
    '.worktreeinclude':
      '\uFEFF# Local settings\r\n.env*\r\n!.env.production\r\ncerts/\r\n*.txt\r\n',
  });
  repository.writeFiles({
    '.env': 'PORT=1\n',
    '.env.production': 'TOKEN=1\n',
    'src/.env.local': 'PORT=2\n',
    'certs/dev/key.pem': 'key\n',
    'dist/app.js': 'built\n',
    'untracked.txt': 'draft\n',
    '../shared.env': 'PORT=3\n',
  });
  chmodSync(repository.getPath('.env'), 0o600);
  symlinkSync('../shared.env', repository.getPath('.env.shared'));
  const session = await openWorktreeSession(companion);

  expect(
    ['.env', 'src/.env.local', '.env.shared', 'certs/dev/key.pem'].map(session.readFile),
  ).toEqual(['PORT=1\n', 'PORT=2\n', 'PORT=3\n', 'key\n']);
  expect(statSync(session.getPath('.env')).mode & 0o777).toBe(0o600);
  expect(
    ['.env.production', 'dist', 'untracked.txt'].map(session.getPath).filter(existsSync),
  ).toEqual([]);
  const deleteSession = ({ sessionId }) => companion.request('session.delete', { sessionId });
  expect(await deleteSession(session)).toEqual({ retainedWorktreePath: null });

  const edited = await openWorktreeSession(companion);
  edited.writeFiles({ 'certs/dev/key.pem': 'new\n' });
  expect(await deleteSession(edited)).toEqual({ retainedWorktreePath: edited.workDir });
});

test('names a file that is not listed, or that only an uncommitted rule ignores', async () => {
  const { companion, repository } = await startRepositoryTest();
  repository.writeFiles({
    '.gitignore': '.env\nsecret.json\n',
    '.worktreeinclude': 'secret.json\n',
    '.env': '1',
    'secret.json': '1',
  });
  const session = await openWorktreeSession(companion);
  expect(await session.listNotices()).toEqual([
    expect.stringContaining('lacks secret.json'),
    expect.stringContaining('lacks .env'),
  ]);
  expect(session.runGit('status', '--short', '--ignored')).toBe('');
});

test('keeps the worktree when the post-checkout hook fails, and reports its output', async () => {
  const { companion, repository } = await startRepositoryTest();
  repository.writeHook('post-checkout', 'echo "tool is not installed" >&2; exit 2');
  const session = await openWorktreeSession(companion);
  expect(await session.listNotices()).toEqual([
    'The post-checkout hook failed.\ntool is not installed',
  ]);
  expect(existsSync(session.getPath('README.md'))).toBe(true);
});

test.each([
  [
    'a filter fails',
    'smudge filter broken failed',
    (repository) => {
      repository.commitFiles({ '.gitattributes': '*.md filter=broken\n' });
      const config = { smudge: 'false', clean: 'cat', required: 'true' };
      for (const [name, value] of Object.entries(config))
        repository.runGit('config', `filter.broken.${name}`, value);
    },
  ],
  [
    'a submodule lacks its commit',
    'couldn’t be created',
    (repository) => {
      repository.runGit('clone', '.', 'library');
      repository.commitFiles({ '.gitmodules': '' });
      repository.runGit('update-index', '--cacheinfo', `160000,${'1'.repeat(40)},library`);
      repository.runGit('commit', '--message=Move the submodule');
    },
  ],
])('leaves nothing behind when %s', async (_title, cause, breakCheckout) => {
  const { companion, repository } = await startRepositoryTest();
  breakCheckout(repository);
  const config = repository.readFile('.git/config');

  await expect(openWorktreeSession(companion)).rejects.toThrow(cause);
  expect(repository.runGit('branch')).toBe('* main');
  expect(repository.runGit('worktree', 'list')).not.toContain('\n');
  expect(repository.readFile('.git/config')).toBe(config);
  expect(readdirSync(join(companion.dataDirectory, 'worktrees'))).toEqual([]);
});

test('runs a set-up command only after it is confirmed, and then in every worktree', async () => {
  const { companion, repository } = await startRepositoryTest();
  repository.commitFiles({ 'package-lock.json': '{}\n' });
  const first = await openWorktreeSession(companion);
  const { projectId } = first.getSession();
  expect(await companion.request('worktree.getSetup', { projectId })).toEqual({
    command: 'npm ci',
    isConfirmed: false,
  });
  expect(first.getOperation()).toBeUndefined();

  await openWorktreeSession(companion, { setupCommand: 'echo done > installed.txt' });
  await companion.restart();
  const third = await openWorktreeSession(companion);
  expect(await third.waitForOutcome()).toMatchObject({
    kind: 'setup',
    state: 'succeeded',
    terminalId: expect.any(String),
  });
  expect(third.readFile('installed.txt')).toBe('done\n');
});

test('keeps the worktree after a failed set-up, which can run again', async () => {
  const { companion } = await startRepositoryTest();
  const session = await openWorktreeSession(companion, { setupCommand: 'test -e ready || exit 3' });
  expect((await session.waitForOutcome()).text).toContain('failed with exit code 3');
  session.writeFiles({ ready: '' });
  await companion.request('worktree.runSetup', { sessionId: session.sessionId });
  expect(await session.waitForOutcome()).toMatchObject({ state: 'succeeded' });
});

test('delivers the first prompt after the set-up, whose files are no part of the turn', async () => {
  const { companion } = await startRepositoryTest();
  const setupCommand = 'until test -e ../release; do sleep 0.05; done; echo done > installed.txt';
  const session = await openWorktreeSession(companion, { setupCommand });
  const turn = session.runTurn({ type: 'command', command: 'cp installed.txt seen.txt' });
  await expect.poll(session.getSession).toMatchObject({ status: 'running' });
  session.writeFiles({ '../release': '' });
  await turn;
  expect(await session.listChanges('turn')).toMatchObject([{ path: 'seen.txt', linesAdded: 1 }]);
});

test('names a moved project directory as the cause', async () => {
  const { companion } = await startRepositoryTest();
  const worktree = await openWorktreeSession(companion);
  const session = await openWorktreeSession(companion, { useWorktree: false });
  const { id: sessionId, projectId } = session.getSession();
  renameSync(companion.projectDirectory, `${companion.projectDirectory}-moved`);

  for (const [type, input] of [
    ['git.changes', { sessionId, scope: 'workingTree' }],
    ['git.changes', { sessionId, scope: 'session' }],
    ['git.changes', { sessionId: worktree.sessionId, scope: 'workingTree' }],
    ['git.commit', { sessionId, paths: ['README.md'], message: 'Update' }],
    ['file.read', { sessionId, path: 'README.md', pageIndex: 0 }],
    ['file.find', { sessionId, query: '' }],
    ['memory.read', { projectId, sessionId }],
    ['memory.save', { projectId, sessionId, text: 'text', baseVersion: 1 }],
    ['checkpoint.plan', { sessionId, target: { type: 'undo' } }],
    ['session.create', { projectId, label: 'Second' }],
  ])
    await expect(companion.request(type, input), type).rejects.toThrow('was moved or deleted');
});
