import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { addBareRemote } from '../../../../../dev/test-repository/index.ts';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';
import { openWorktreeSession } from '../../../../../dev/test-repository/worktree-session.ts';

async function startBranchTest() {
  const { companion, repository } = await startRepositoryTest();
  return { companion, repository, session: await openWorktreeSession(companion) };
}

function readState(driver) {
  const commands = ['rev-parse HEAD', 'status', 'diff', 'diff --cached', 'stash list'];
  return commands.map((command) => driver.runGit(...command.split(' ')));
}

test('compares the branch with its base, and counts unmerged and unpushed commits', async () => {
  const { companion, repository, session } = await startBranchTest();
  addBareRemote(companion, repository);
  session.commitFiles({ 'committed.txt': '1\n' });
  session.writeFiles({ 'committed.txt': '1\n2\n', 'new.txt': '1\n' });
  repository.commitFiles({ 'base.txt': '1\n' });

  expect(await session.listChanges('branch')).toMatchObject([
    { path: 'committed.txt', status: 'added', linesAdded: 2 },
    { path: 'new.txt', status: 'added' },
  ]);
  await expect
    .poll(session.getSession)
    .toMatchObject({ baseBranch: 'main', unmergedCommitCount: 1, unpushedCommitCount: 1 });
  repository.runGit('merge', '--no-edit', session.getSession().branch);
  await expect.poll(session.getSession).toMatchObject({ unmergedCommitCount: 0 });
  repository.runGit('push');
  await expect.poll(session.getSession).toMatchObject({ unpushedCommitCount: 0 });
});

test('uses the branch that the worktree was created from as its base', async () => {
  const { companion, repository } = await startRepositoryTest();
  repository.runGit('switch', '--create', 'release/2');
  const session = await openWorktreeSession(companion);
  repository.runGit('switch', 'main');
  session.commitFiles({ 'fix.txt': '1\n' });

  expect(await session.runAction('merge')).toMatchObject({ text: 'Merged into release/2.' });
  expect(repository.runGit('show', 'release/2:fix.txt')).toBe('1');
  expect(existsSync(repository.getPath('fix.txt'))).toBe(false);
});

test('commits and merges concurrent sessions, and keeps unrelated uncommitted work', async () => {
  const { companion, repository, session } = await startBranchTest();
  const other = await openWorktreeSession(companion, { label: 'Other' });
  session.writeFiles({ 'a.txt': 'a\n' });
  other.writeFiles({ 'b.txt': 'b\n' });
  repository.writeFiles({ 'README.md': 'unsaved\n', 'notes.txt': 'mine\n' });

  const outcomes = await Promise.all([session.runAction('merge'), other.runAction('merge')]);
  expect(outcomes).toMatchObject([{ state: 'succeeded' }, { state: 'succeeded' }]);
  expect(repository.runGit('status', '--short')).toBe('M README.md\n?? notes.txt');
  expect(repository.runGit('log', '--format=%s', '--', 'b.txt')).toBe('Other');
  expect(repository.readFile('a.txt')).toBe('a\n');
  expect(await session.listNotices()).toEqual(['Merged into main.']);
  await expect(session.planAction('merge')).rejects.toThrow('nothing to merge');
});

test.each([
  ['merge', 'writeFiles'],
  ['merge', 'commitFiles'],
  ['update', 'writeFiles'],
])('a conflict in %s after %s changes neither directory', async (action, change) => {
  const { repository, session } = await startBranchTest();
  session[change]({ 'README.md': 'ours\n' });
  repository.commitFiles({ 'README.md': 'theirs\n' });
  const states = [repository, session].map(readState);

  expect(await session.runAction(action)).toMatchObject({
    state: 'conflicted',
    text: 'This branch conflicts with main in README.md. Nothing was merged.',
    agentPrompt: expect.stringContaining('README.md'),
  });
  expect([repository, session].map(readState)).toEqual(states);
});

test.each([
  ['a modified file', (repository) => repository.writeFiles({ 'README.md': 'mine\n' })],
  ['an untracked file', (repository) => repository.writeFiles({ 'local.json': 'mine\n' })],
  [
    'an ignored file',
    (repository) => repository.writeFiles({ '.gitignore': 'local.json\n', 'local.json': 'mine\n' }),
  ],
  [
    'a staged file',
    (repository) => {
      repository.commitFiles({ 'a.txt': '1\n' });
      repository.writeFiles({ 'a.txt': 'mine\n' });
      repository.runGit('add', 'a.txt');
    },
  ],
])('refuses to merge over %s', async (_title, changeBase) => {
  const { repository, session } = await startBranchTest();
  repository.runGit('config', 'merge.autoStash', 'true');
  session.writeFiles({ 'README.md': 'new\n', 'local.json': 'new\n' });
  changeBase(repository);
  const states = [repository, session].map(readState);

  expect(await session.runAction('merge')).toMatchObject({
    state: 'failed',
    text: expect.stringContaining('Nothing was merged'),
  });
  expect([repository, session].map(readState)).toEqual(states);
});

test.each(['rejects', 'is cancelled'])(
  'restores the base when a merge hook %s',
  async (hookBehavior) => {
    const { companion, repository, session } = await startBranchTest();
    session.commitFiles({ 'a.txt': '1\n' });
    repository.commitFiles({ 'b.txt': '1\n' });
    repository.writeFiles({ 'README.md': 'unsaved\n' });
    repository.writeHook(
      'pre-merge-commit',
      `echo checking; ${hookBehavior === 'rejects' ? 'exit 1' : 'sleep 600'}`,
    );
    const state = readState(repository);

    const operationId = await session.startAction('merge');
    if (hookBehavior === 'is cancelled') {
      await expect.poll(session.getOperation).toMatchObject({ output: 'checking' });
      await companion.request('gitOperation.cancel', { sessionId: session.sessionId, operationId });
    }
    expect(await session.waitForOutcome()).toMatchObject({
      state: hookBehavior === 'rejects' ? 'failed' : 'cancelled',
    });
    expect(readState(repository)).toEqual(state);
    expect(existsSync(repository.getPath('.git/index.lock'))).toBe(false);
  },
);

test('updates the branch from its base', async () => {
  const { repository, session } = await startBranchTest();
  await expect(session.planAction('update')).rejects.toThrow('up to date with main');
  session.commitFiles({ 'a.txt': '1\n' });
  repository.commitFiles({ 'b.txt': '2\n' });
  expect(await session.runAction('update')).toMatchObject({ text: 'Updated from main.' });
  expect(session.readFile('b.txt')).toBe('2\n');
  expect(existsSync(repository.getPath('a.txt'))).toBe(false);
});

test('refuses a stale plan, and a merge while an agent works in either directory', async () => {
  const { companion, session } = await startBranchTest();
  session.writeFiles({ 'a.txt': '1\n' });
  const { revision } = await session.planAction('merge');
  session.writeFiles({ 'unseen.txt': '1\n' });
  await expect(
    companion.request('branch.start', { sessionId: session.sessionId, action: 'merge', revision }),
  ).rejects.toThrow('changed in the meantime');

  const endTurn = await session.startTurn();
  await expect(session.planAction('merge')).rejects.toThrow('still working');
  await endTurn();
  await (await openWorktreeSession(companion, { label: 'Desk', useWorktree: false })).startTurn();
  expect((await session.runAction('merge')).text).toContain('The agent of Desk is still working');
});

test('pushes the branch, and its base once it is merged', async () => {
  const { companion, repository, session } = await startBranchTest();
  await expect(session.planAction('push')).rejects.toThrow('no remote');
  const remote = addBareRemote(companion, repository);
  session.commitFiles({ 'a.txt': '1\n' });
  const branch = session.runGit('branch', '--show-current');

  expect(await session.runAction('push')).toMatchObject({ text: `Pushed ${branch} to origin.` });
  expect(session.runGit('rev-parse', '--abbrev-ref', '@{upstream}')).toBe(`origin/${branch}`);
  await expect(session.planAction('push')).rejects.toThrow('nothing to push');
  await session.runAction('merge');
  expect(await session.runAction('push')).toMatchObject({ text: 'Pushed main to origin.' });
  expect(remote.runGit('show', 'main:a.txt')).toBe('1');
});

test('never forces a push, also with a forcing refspec in the configuration', async () => {
  const { companion, repository } = await startRepositoryTest();
  const remote = addBareRemote(companion, repository);
  const remoteHead = remote.runGit('rev-parse', 'main');
  repository.runGit('config', 'remote.origin.push', '+refs/heads/*:refs/heads/*');
  repository.runGit('commit', '--amend', '--message=Rewritten');
  const session = await openWorktreeSession(companion, { useWorktree: false });

  expect((await session.runAction('push')).text).toContain('origin has commits that main lacks');
  expect(remote.runGit('rev-parse', 'main')).toBe(remoteHead);
});

test('opens a pull request with gh, and reports the push if that fails', async () => {
  const { companion, repository, session } = await startBranchTest();
  const remote = addBareRemote(companion, repository);
  const url = 'https://example.com/shop/pull/7';
  session.writeFiles({ 'a.txt': '1\n' });
  companion.installProgram('gh', 'echo "not logged in" >&2; exit 4');
  expect(await session.runAction('pullRequest')).toMatchObject({
    state: 'failed',
    text: expect.stringMatching(/^Pushed .* The pull request couldn’t be opened/),
    output: 'not logged in',
  });

  companion.installProgram('gh', `echo "$@" > "$HOME/gh-arguments"; echo ${url}`);
  expect(await session.runAction('pullRequest')).toMatchObject({ state: 'succeeded', url });
  expect(readFileSync(join(companion.homeDirectory, 'gh-arguments'), 'utf8')).toBe(
    'pr create --fill --base=main\n',
  );
  expect(remote.runGit('show', `${session.runGit('branch', '--show-current')}:a.txt`)).toBe('1');
  expect(session.runGit('status', '--short')).toBe('');
});
