import {
  existsSync,
  linkSync,
  readdirSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { systemClock } from '@voice-coding/protocol';
import SqliteDatabase from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import {
  createCheckpointSession,
  createCommandStep,
  createEditStep,
} from '../../../../../dev/test-repository/checkpoint-session.ts';
import { createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';
import { readTree } from '../../../../../dev/test-repository/read-tree.ts';
import { startCheckpointTest } from '../../../../../dev/test-repository/vitest.ts';
import { CHECKPOINT_TIMEOUT_MS } from './turn-recorder.ts';

test.each(['plain directory', 'worktree', 'subdirectory', 'ignored subdirectory'])(
  'records and restores the layout: %s',
  async (layout) => {
    const { companion, repository } = await startCheckpointTest();
    const path = {
      'plain directory': join(companion.rootDirectory, 'plain'),
      worktree: companion.projectDirectory,
      subdirectory: repository.getPath('packages/app'),
      'ignored subdirectory': repository.getPath('ignored/app'),
    }[layout];
    createRepositoryDriver(path).writeFiles({ 'old.txt': 'old\n' });
    repository.commitFiles({ '.gitignore': '/ignored\n' });
    const { project } = await companion.request('project.add', { path });
    const record = await companion.createSession('Layout', {
      projectId: project.id,
      useWorktree: layout === 'worktree',
    });
    const session = createCheckpointSession(companion, record);
    const initialTree = readTree(record.workDir);

    await session.runTurn(createCommandStep('rm old.txt; echo new > new.txt; touch ../sibling'));
    expect(await session.listChanges('turn')).toMatchObject([
      { path: 'new.txt' },
      { path: 'old.txt' },
    ]);
    await session.restoreFiles();
    expect(readTree(record.workDir)).toEqual(initialTree);
  },
);

test('restores exact bytes, runs no filter or hook, and writes nothing in the git directory', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  const markerPath = join(companion.rootDirectory, 'marker');
  repository.commitFiles({ '.gitattributes': '* text ident filter=marker\n' });
  repository.writeFiles({ 'mixed.txt': '$Id$\r\nsecond\nthird\r' });
  companion.installProgram('write-marker', `touch ${markerPath}`);
  for (const key of ['filter.marker.clean', 'filter.marker.smudge', 'core.fsmonitor'])
    repository.runGit('config', key, 'write-marker');
  repository.runGit('config', 'core.autocrlf', 'true');
  const readTrees = () => ['.', '.git'].map((path) => readTree(repository.getPath(path)));
  const initialTrees = readTrees();

  const session = await openSession();
  await session.runTurn(createEditStep('mixed.txt', '$Id$\nsecond\nthird\r'));
  await session.restoreFiles();
  expect(readTrees()).toEqual(initialTrees);
  expect(existsSync(markerPath)).toBe(false);
});

test('fixes the ignore rules at the start of the turn', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  repository.commitFiles({ '.gitignore': '.env\ncache/\n', '.env': 'KEY=1\n', 'cache/a': 'a' });
  repository.writeFiles({ 'notes.txt': 'user\n' });
  const initialTree = readTree(companion.projectDirectory);
  const session = await openSession();

  await session.runTurn(
    createEditStep('.gitignore', '*.txt\n'),
    createCommandStep('echo agent > notes.txt; touch new.txt'),
  );
  const changedTree = readTree(companion.projectDirectory);
  await session.restoreFiles();
  expect(readTree(companion.projectDirectory)).toEqual(initialTree);
  await session.restoreFiles({ type: 'redo' });
  expect(readTree(companion.projectDirectory)).toEqual(changedTree);
});

test('omits an untracked .env file that no ignore rule matches', async () => {
  const { repository, openSession } = await startCheckpointTest();
  const paths = ['.env', '.env.example', 'src/.env.production.local'];
  repository.writeFiles(Object.fromEntries(paths.map((path) => [path, 'KEY=1\n'])));
  const session = await openSession();

  await session.runTurn(...paths.map((path) => createEditStep(path, 'KEY=2\n')));
  expect(await session.listChanges('turn')).toMatchObject([{ path: '.env.example' }]);
});

test('names the changed paths that it does not cover', async () => {
  const { repository, openSession } = await startCheckpointTest();
  repository.commitFiles({ '.gitignore': '.env*\n*.log\n', '.env.local': 'KEY=1\n' });
  repository.runGit('init', 'nested');
  repository.writeFiles({ large: Buffer.alloc(10 * 1024 * 1024 + 1) });
  const session = await openSession();

  await session.runTurn(
    ...['a.txt', '.env', 'nested/a.txt', '../outside.txt'].map((path) =>
      createEditStep(path, 'agent'),
    ),
    createCommandStep(
      'rm .env.local; echo >> large; touch test.log; mkdir node_modules; touch node_modules/a',
    ),
  );
  const uncoveredPaths = [
    '.env',
    '.env.local',
    repository.getPath('../outside.txt'),
    'large',
    'nested/a.txt',
  ];
  expect(await session.restoreFiles()).toEqual({
    restoredPaths: [],
    deletedPaths: ['a.txt'],
    keptFiles: uncoveredPaths.map((path) => ({ path, reason: 'notCovered' })),
  });
});

test('an edit grant is offered only for a file that the checkpoint can restore', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  repository.commitFiles({ 'tracked.log': '' });
  repository.commitFiles({ '.gitignore': '*.log\nbuild/\n', 'old.log': '', '../outside': '' });
  repository.runGit('init', 'nested');
  repository.writeFiles({ large: 'a'.repeat(10 * 1024 * 1024 + 1) });
  linkSync(repository.getPath('../outside'), repository.getPath('hard-link'));
  symlinkSync('old.log', repository.getPath('link'));
  const offeredPaths = [];
  companion.getCompanion().eventLog.subscribe(({ approval }) => {
    if (approval?.grantOffers.edits.scope) offeredPaths.push(approval.filePath);
  });
  const restorablePaths = ['README.md', 'new/directory/a.ts', 'tracked.log'];
  const otherPaths = [
    'old.log',
    'new.log',
    'build/a.ts',
    'nested/a.ts',
    'large',
    'hard-link',
    'link',
  ];

  const session = await openSession();
  await session.runTurn(
    // What counts is the size and the rules at the turn's start.
    createCommandStep('echo small > large; rm .gitignore'),
    ...[...restorablePaths, ...otherPaths].map((path) => createEditStep(path, 'agent')),
  );
  expect(offeredPaths).toEqual(restorablePaths);
});

test('omits the data directory of a project that contains it', async () => {
  const { companion, openSession } = await startCheckpointTest();
  const session = await openSession(companion.rootDirectory);
  await session.runTurn(createEditStep('a.txt', 'agent'));
  const paths = (await session.listChanges('turn')).map(({ path }) => path);
  expect(paths.filter((path) => !path.startsWith('agent/'))).toEqual(['a.txt']);
});

test('finishes the checkpoint of a turn that a restart interrupted', async () => {
  const { companion, openSession } = await startCheckpointTest();
  const session = await openSession();
  await session.startTurn([createCommandStep('rm README.md')]);
  await companion.restart();
  expect((await session.restoreFiles()).restoredPaths).toEqual(['README.md']);
});

test('runs the turn after a failed checkpoint, and does not undo an earlier turn instead', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  const session = await openSession();
  const { id: turnId } = await session.runTurn(createEditStep('a.txt', 'first'));
  const indexPath = repository.getPath('.git/index');
  renameSync(indexPath, `${indexPath}.valid`);
  writeFileSync(indexPath, 'corrupt');

  const cause = 'The project’s files couldn’t be read.';
  expect(await session.runTurn(createEditStep('b.txt', 'second'))).toMatchObject({
    state: 'finished',
    changes: null,
    checkpointFailure: `This turn can’t be undone, so allowed edits ask again. ${cause}`,
  });
  renameSync(`${indexPath}.valid`, indexPath);
  await expect(session.planRestore()).rejects.toThrow(
    `That turn can’t be undone, because it has no checkpoint. ${cause}`,
  );
  await expect(session.listChanges('turn')).rejects.toThrow(cause);
  const { turns } = await companion.request('checkpoint.list', { sessionId: session.sessionId });
  expect(turns.map(({ failure }) => failure)).toEqual([null, cause]);
  expect(await session.planRestore({ type: 'undo', turnId })).toMatchObject({
    deletedPaths: ['a.txt'],
    irreversibleActions: ['a turn that has no checkpoint'],
  });
});

const getBlockingGitScript = (lockPath) =>
  `while [ -e ${lockPath} ]; do sleep 0.05; done; PATH=\${PATH#*programs:} exec git "$@"`;

test('runs the turn when its checkpoint times out, and records the next turn', async () => {
  const timeouts = [];
  const setTimeout = (callback, delayMs) => {
    if (delayMs !== CHECKPOINT_TIMEOUT_MS) return systemClock.setTimeout(callback, delayMs);
    timeouts.push(callback);
    return () => undefined;
  };
  const { companion, repository, openSession } = await startCheckpointTest({
    clock: { ...systemClock, setTimeout },
  });
  const lockPath = join(companion.rootDirectory, 'lock');
  companion.installProgram('git', getBlockingGitScript(lockPath));
  const session = await openSession();
  await session.runTurn();
  // A scan runs git only after the repository has changed.
  repository.commitFiles({ 'a.txt': 'first' });
  writeFileSync(lockPath, '');
  onTestFinished(() => rmSync(lockPath, { force: true }));
  timeouts.length = 0;

  const turn = session.runTurn({ type: 'reply', text: 'Done.' });
  await expect.poll(() => timeouts).toHaveLength(1);
  timeouts[0]();
  expect((await turn).checkpointFailure).toContain('Saving the project’s files took too long.');
  rmSync(lockPath);
  await session.runTurn(createEditStep('b.txt', 'second'));
  expect((await session.planRestore()).deletedPaths).toEqual(['b.txt']);
});

test('completes the reply while the scan after the turn is running', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  const lockPath = join(companion.rootDirectory, 'lock');
  companion.installProgram('git', getBlockingGitScript(lockPath));
  const session = await openSession();
  const events = [];
  companion.getCompanion().eventLog.subscribe((event) => events.push(event));

  const turn = session.runTurn({ type: 'reply', text: 'Done.' }, { type: 'wait' });
  await expect.poll(() => events.some(({ type }) => type === 'agent.message')).toBe(true);
  repository.commitFiles({ 'a.txt': 'first' });
  writeFileSync(lockPath, '');
  onTestFinished(() => rmSync(lockPath, { force: true }));
  companion.agent.releaseGate();

  await expect.poll(() => events.some(({ isComplete }) => isComplete)).toBe(true);
  expect(events.map(({ type }) => type)).not.toContain('turn.end');
  rmSync(lockPath);
  expect(await turn).toMatchObject({ state: 'finished', summary: 'Done.' });
});

test('deletes the contents of a session with it, and those of a directory with its last session', async () => {
  const { companion, openSession } = await startCheckpointTest();
  const [session, otherSession] = [await openSession(), await openSession()];
  await session.runTurn(createEditStep('a.txt', 'first'));
  await session.runTurn(createEditStep('a.txt', 'second'));
  const database = new SqliteDatabase(join(companion.dataDirectory, 'checkpoints.sqlite'));
  onTestFinished(() => void database.close());
  const listContents = () =>
    database.prepare('SELECT content FROM contents').pluck().all().map(String);
  expect(listContents()).toContain('first');

  await companion.request('session.delete', { sessionId: session.sessionId });
  expect(listContents()).not.toContain('first');
  expect(listContents()).toContain('second');
  await companion.request('session.delete', { sessionId: otherSession.sessionId });
  await expect.poll(listContents).toEqual([]);
  expect(readdirSync(companion.projectDirectory)).toContain('a.txt');
});
