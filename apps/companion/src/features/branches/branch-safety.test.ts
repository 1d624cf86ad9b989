import { generateKeyPairSync } from 'node:crypto';
import { MAX_UNTRACKED_FILES } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { addBareRemote } from '../../../../../dev/test-repository/index.ts';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';
import { openWorktreeSession } from '../../../../../dev/test-repository/worktree-session.ts';

test.each([
  ['an ignored directory with a file', 'data/orders.db', 'data'],
  ['an ignored file with a directory', 'data', 'data/orders.db'],
])('refuses a merge that replaces %s', async (_title, ignoredPath, addedPath) => {
  const { companion, repository } = await startRepositoryTest();
  const session = await openWorktreeSession(companion);
  repository.writeFiles({ '.gitignore': 'data\n', [ignoredPath]: 'only copy\n' });
  session.writeFiles({ [addedPath]: 'new\n' });

  expect((await session.runAction('merge')).text).toContain(`on main: ${ignoredPath}.`);
  expect(repository.readFile(ignoredPath)).toBe('only copy\n');
});

test('merges a tracked file that became a directory, and the reverse', async () => {
  const { companion, repository } = await startRepositoryTest();
  repository.commitFiles({ first: '1\n', 'second/a.txt': '1\n' });
  const session = await openWorktreeSession(companion);
  session.runGit('rm', '-r', 'first', 'second');
  session.commitFiles({ 'first/a.txt': '2\n', second: '2\n' });

  expect(await session.runAction('merge')).toMatchObject({ state: 'succeeded' });
  expect(repository.readFile('second')).toBe('2\n');
});

test('names an upstream of another name, and pushes no pull request to its base', async () => {
  const { companion, repository } = await startRepositoryTest();
  const remote = addBareRemote(companion, repository);
  const remoteHead = remote.runGit('rev-parse', 'main');
  repository.runGit('config', 'push.default', 'upstream');
  repository.runGit('switch', '--create', 'feature', '--track', 'origin/main');
  repository.commitFiles({ 'a.txt': '1\n' });
  companion.installProgram('gh', 'echo https://example.com/shop/pull/7');
  const session = await openWorktreeSession(companion, { useWorktree: false });

  await session.runAction('pullRequest');
  expect(remote.runGit('rev-parse', 'main')).toBe(remoteHead);
  expect(remote.runGit('show', 'feature:a.txt')).toBe('1');
  expect(await session.planAction('push')).toMatchObject({ target: 'origin/main' });
  expect(await session.runAction('push')).toMatchObject({ text: 'Pushed feature to origin/main.' });
});

test('refuses to commit an untracked environment file, but not its template', async () => {
  const { companion } = await startRepositoryTest();
  const session = await openWorktreeSession(companion);
  session.writeFiles({ '.env.example': 'KEY=\n', 'src/.env': 'KEY=secret\n' });
  await expect(session.planAction('merge')).rejects.toThrow('src/.env may hold secrets');

  session.writeFiles({ 'src/.gitignore': '.env\n' });
  expect((await session.planAction('merge')).uncommittedPaths.toSorted()).toEqual([
    '.env.example',
    'src/.gitignore',
  ]);
});

test('refuses to commit a template that was renamed to an environment file', async () => {
  const { companion } = await startRepositoryTest();
  const session = await openWorktreeSession(companion);
  const template = 'HOST=localhost\nPORT=5432\nUSER=shop\nDATABASE=orders\n';
  session.commitFiles({ '.env.example': template });
  session.runGit('mv', '.env.example', '.env');
  session.writeFiles({ '.env': `${template}KEY=1\n` });

  await expect(session.planAction('merge')).rejects.toThrow('.env may hold secrets');
});

test('refuses to commit new credentials, recognized by name or by content', async () => {
  const { companion } = await startRepositoryTest();
  const session = await openWorktreeSession(companion);
  const { privateKey, publicKey } = generateKeyPairSync('ed25519', {
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  session.commitFiles({ 'test/fixture.pem': privateKey });
  const harmlessFiles = {
    'test/fixture.pem': `${privateKey}\n`,
    'certs/public.pem': publicKey,
    'id_ed25519.pub': 'ssh-ed25519 AAAA\n',
    '.npmrc': '//registry.example/:_authToken=${NPM_TOKEN}\n',
    'src/secrets.ts': "export const HEADER = '-----BEGIN PRIVATE KEY-----';\n",
  };
  const secretFiles = {
    'deploy/id_ed25519': 'key\n',
    'Release.P12': 'key\n',
    '.aws/credentials': 'key\n',
    'certs/server.pem': privateKey.replaceAll('\n', '\r\n'),
    'shop-1234.json': JSON.stringify({ private_key: privateKey }),
    'web/.npmrc': `//registry.example/:_authToken=npm_${'a'.repeat(36)}\n`,
  };
  session.writeFiles(harmlessFiles);

  for (const [path, content] of Object.entries(secretFiles)) {
    session.writeFiles({ [path]: content });
    await expect(session.planAction('merge')).rejects.toThrow(`${path} may hold secrets`);
    session.runGit('add', path);
    await expect(session.planAction('merge')).rejects.toThrow(`${path} may hold secrets`);
    session.runGit('rm', '--force', path);
  }
  expect((await session.planAction('merge')).uncommittedPaths.toSorted()).toEqual(
    Object.keys(harmlessFiles).toSorted(),
  );
});

test.each([
  ['merge', 'merge.ff', 'only'],
  ['update', 'merge.ff', 'only'],
  ['merge', 'branch.main.mergeOptions', '--log --ff-only'],
])('%s asks for a rebase and commits nothing if %s is %s', async (action, setting, value) => {
  const { companion, repository } = await startRepositoryTest();
  repository.runGit('config', setting, value);
  const session = await openWorktreeSession(companion);
  repository.commitFiles({ 'base.txt': '1\n' });
  session.writeFiles({ 'session.txt': '1\n' });

  expect((await session.runAction(action)).text).toBe(
    'Nothing was merged, because main has new commits and your git settings allow only fast-forwards. Ask the agent to rebase this branch onto main.',
  );
  expect(session.runGit('status', '--porcelain')).toBe('?? session.txt');

  session.runGit('rebase', 'main');
  expect(await session.runAction('merge')).toMatchObject({ state: 'succeeded' });
});

test('refuses to commit while another agent works in the same directory', async () => {
  const { companion, repository } = await startRepositoryTest();
  repository.runGit('switch', '--create', 'feature');
  const session = await openWorktreeSession(companion, { useWorktree: false });
  const other = await openWorktreeSession(companion, { label: 'Other', useWorktree: false });
  await other.startTurn();
  other.writeFiles({ 'unfinished.txt': '1\n' });

  await expect(session.planAction('merge')).rejects.toThrow('The agent of Other is still working');
});

test('pushes no tag, also with push.followTags', async () => {
  const { companion, repository } = await startRepositoryTest();
  const remote = addBareRemote(companion, repository);
  repository.runGit('config', 'push.followTags', 'true');
  repository.commitFiles({ 'a.txt': 'a\n' });
  repository.runGit('tag', '--annotate', '--message=Release', 'v1');
  const session = await openWorktreeSession(companion, { useWorktree: false });

  await session.runAction('push');

  expect(remote.runGit('rev-parse', 'main')).toBe(repository.runGit('rev-parse', 'main'));
  expect(remote.runGit('tag')).toBe('');
});

test('refuses to commit more untracked files than Diff lists', async () => {
  const { companion } = await startRepositoryTest();
  const session = await openWorktreeSession(companion);
  const paths = Array.from({ length: MAX_UNTRACKED_FILES + 1 }, (_, index) => `out/${index}`);
  session.writeFiles(Object.fromEntries(paths.map((path) => [path, ''])));

  await expect(session.planAction('merge')).rejects.toThrow('too many new files');
});
