import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';

const deleteSession = (companion, { id }) => companion.request('session.delete', { sessionId: id });

test('reading, renaming and deleting a session reach every device', async () => {
  const companion = await startTestCompanion();
  const session = await openSession(companion);
  const { sessionId } = session;
  const { request } = (await companion.pairClient()).host.channel;
  await session.runTurn('hello');
  expect(session.getSession()).toMatchObject({ unread: true, lastMessageAt: expect.any(Number) });

  await request('session.read', { sessionId });
  await request('session.rename', { sessionId, label: ' Lexer ' });
  await expect
    .poll(session.getSession)
    .toMatchObject({ unread: false, label: 'Lexer', status: 'finished' });
  await request('session.delete', { sessionId });

  await expect.poll(session.getSession).toBeUndefined();
  await expect(session.sendMessage('hello')).rejects.toMatchObject({ code: 'not_found' });
});

test('removing a project removes its sessions and their approvals, and no file', async () => {
  const companion = await startTestCompanion();
  companion.agent.setScript('write', [{ type: 'edit', path: 'README.md', newText: '' }]);
  const session = await openSession(companion);
  await session.sendMessage('write');
  await session.waitForApproval();

  await companion.request('project.remove', { projectId: companion.project.id });

  await expect.poll(session.getSession).toBeUndefined();
  expect(session.host.stores.approvals.getState().size).toBe(0);
  await companion.stop();
  expect(readFileSync(join(companion.projectDirectory, 'README.md'), 'utf8')).not.toBe('');
  expect(companion.readLog()).not.toContain('failed');
});

test('removing a project deletes a long history in batches, and no other history', async () => {
  const companion = await startTestCompanion();
  const { project } = await companion.request('project.add', { path: companion.homeDirectory });
  await companion.createSession('Removed');
  const retainedSession = await companion.createSession('Retained', { projectId: project.id });
  const database = new DatabaseSync(join(companion.dataDirectory, 'companion.sqlite'));
  onTestFinished(() => database.close());
  database.exec(`WITH numbers (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers LIMIT 1000)
    INSERT INTO messages (id, session_id, position, role, text, spoken, created_at, detail, stage)
    SELECT id || n, id, n, 'agent', '', 0, 0, '{}', 'final' FROM sessions, numbers`);
  const selectCounts = database.prepare(
    'SELECT session_id AS sessionId, count(*) AS count FROM messages GROUP BY 1 ORDER BY 2',
  );

  const context = { commandId: 'removal', role: 'control' };
  const input = { projectId: companion.project.id };
  let outcome;
  void companion
    .getCompanion()
    .dispatchCommand('project.remove', input, context)
    .then((result) => (outcome = result));
  const observedCounts = new Set();
  while (!outcome) {
    observedCounts.add(selectCounts.get().count);
    await setImmediate();
  }

  expect(outcome.ok).toBe(true);
  expect(observedCounts.size).toBeGreaterThan(2);
  expect(selectCounts.all()).toEqual([{ sessionId: retainedSession.id, count: 1000 }]);
});

test('sessions in one directory stay isolated, also across a restart', async () => {
  const companion = await startTestCompanion();
  const { agent } = companion;
  const streamText = (text) => ({ type: 'reply', text, chunkLength: 1, chunkDelayMs: 2 });
  agent.setScript('alpha', [
    streamText('aaaaaaaa'),
    { type: 'usage', inputTokens: 1, outputTokens: 2 },
  ]);
  agent.setScript('beta', [
    streamText('bbbbbbbb'),
    { type: 'usage', inputTokens: 3, outputTokens: 4 },
  ]);
  agent.setScript('recall', [{ type: 'recall' }]);
  const first = await openSession(companion);
  const second = await openSession(companion);

  expect(await Promise.all([first.runTurn('alpha'), second.runTurn('beta')])).toEqual([
    'aaaaaaaa',
    'bbbbbbbb',
  ]);
  await first.request('session.read', { sessionId: first.sessionId });
  await companion.restart();
  await Promise.all([first.reconnect(), second.reconnect()]);

  expect(first.getSession()).toMatchObject({ tokensIn: 1, tokensOut: 2, unread: false });
  expect(second.getSession()).toMatchObject({ tokensIn: 3, tokensOut: 4, unread: true });
  expect(await first.runTurn('recall')).toBe('I remember: alpha');
  expect(await second.runTurn('recall')).toBe('I remember: beta');
});

test('works in a directory with an unusual name that is opened through a symbolic link', async () => {
  const companion = await startTestCompanion();
  const directory = join(companion.homeDirectory, '项目 démo', 'app (v2)');
  mkdirSync(directory, { recursive: true });
  symlinkSync(directory, join(companion.homeDirectory, 'link'));
  companion.agent.setScript('write', [{ type: 'edit', path: 'é.txt', newText: 'text' }]);

  const { project } = await companion.request('project.add', { path: '~/link' });
  for (const path of [directory, ` "${directory}/" `]) {
    expect(await companion.request('project.add', { path })).toEqual({ project });
  }
  const session = await openSession(companion, { projectId: project.id });
  await session.sendMessage('write');
  const approval = await session.decideApproval(true);
  await session.waitForStatus('finished');

  expect(project.name).toBe('app (v2)');
  expect(approval).toMatchObject({
    title: 'Create é.txt',
    files: [{ isNew: true, warning: null }],
  });
  expect(readFileSync(join(directory, 'é.txt'), 'utf8')).toBe('text');
});

test('gives a session its own worktree and removes it when it is clean', async () => {
  const companion = await startTestCompanion();
  const { project } = await companion.request('project.add', {
    path: join(companion.projectDirectory, 'src'),
  });

  const session = await companion.createSession('--Fix: the ../parser', {
    projectId: project.id,
    useWorktree: true,
  });

  expect(session).toMatchObject({
    hasWorktree: true,
    workDir: expect.stringMatching(/fix-the-parser-\w+.src$/),
  });
  expect(existsSync(join(session.workDir, 'parser.ts'))).toBe(true);
  createRepositoryDriver(session.workDir).commitFiles({
    '.gitignore': 'node_modules\n',
    'node_modules/library/index.js': 'installed',
  });
  expect(await deleteSession(companion, session)).toEqual({ retainedWorktreePath: null });
  expect(existsSync(session.workDir)).toBe(false);
});

test.each([
  ['a modified file', (cwd) => writeFileSync(join(cwd, 'README.md'), 'work')],
  [
    'an untracked file that git status hides',
    (cwd) => {
      execFileSync('git', ['config', 'status.showUntrackedFiles', 'no'], { cwd });
      writeFileSync(join(cwd, 'new.txt'), 'work');
    },
  ],
  [
    'an ignored file',
    (cwd) => createRepositoryDriver(cwd).commitFiles({ '.gitignore': '.env\n', '.env': 'work' }),
  ],
  ...['--assume-unchanged', '--skip-worktree'].map((flag) => [
    `a modified file that is marked ${flag}`,
    (cwd) => {
      execFileSync('git', ['update-index', flag, 'README.md'], { cwd });
      writeFileSync(join(cwd, 'README.md'), 'work');
    },
  ]),
  ['a detached HEAD', (cwd) => execFileSync('git', ['checkout', '--quiet', '--detach'], { cwd })],
])('keeps the worktree of a deleted session with %s', async (_title, changeWorktree) => {
  const companion = await startTestCompanion();
  const session = await companion.createSession('Parser', { useWorktree: true });
  changeWorktree(session.workDir);

  expect(await deleteSession(companion, session)).toEqual({
    retainedWorktreePath: session.workDir,
  });
  expect(existsSync(join(session.workDir, 'README.md'))).toBe(true);
});

test('refuses a worktree outside a git repository', async () => {
  const companion = await startTestCompanion();
  const { project } = await companion.request('project.add', { path: companion.homeDirectory });

  await expect(
    companion.createSession('Parser', { projectId: project.id, useWorktree: true }),
  ).rejects.toThrow('needs a git repository');
});
