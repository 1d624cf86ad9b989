import { chmodSync, existsSync, mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import {
  createCommandStep,
  createEditStep,
} from '../../../../../../dev/test-repository/checkpoint-session.ts';
import { readTree } from '../../../../../../dev/test-repository/read-tree.ts';
import { startCheckpointTest } from '../../../../../../dev/test-repository/vitest.ts';

const REDO = { type: 'redo' };

function expectRefusal(promise, userMessage) {
  return expect(promise).rejects.toThrow(userMessage);
}

describe('undo', () => {
  test('plans without a change, restores after a restart, and tells the chat and the agent', async () => {
    const { companion, openSession } = await startCheckpointTest();
    const session = await openSession();
    const { sessionId } = session;
    const initialTree = readTree(companion.projectDirectory);
    await session.runTurn(
      createEditStep('new/a.ts', 'export {};\n'),
      createCommandStep('rm README.md'),
    );
    const changedTree = readTree(companion.projectDirectory);
    await companion.restart();

    const plan = await session.planRestore();
    const expectedResult = {
      restoredPaths: ['README.md'],
      deletedPaths: ['new/a.ts'],
      keptFiles: [],
    };
    expect(plan).toMatchObject({
      ...expectedResult,
      unexplainedPaths: ['README.md'],
      irreversibleActions: [],
    });
    expect(readTree(companion.projectDirectory)).toEqual(changedTree);
    expect(await session.executePlan(plan)).toEqual(expectedResult);
    expect(readTree(companion.projectDirectory)).toEqual(initialTree);
    expect(await session.listChanges('session')).toEqual([]);
    await expectRefusal(session.executePlan(plan), 'out of date');
    const { messages } = await companion.request('message.list', { sessionId, limit: 1 });
    expect(messages[0].text).toBe('Undone: restored README.md; deleted new/a.ts.');

    await session.runTurn({ type: 'reply', text: 'Understood.' });
    expect(JSON.stringify(companion.agent.getPrompts().at(-1))).toMatch(
      /The user undid.*README\.md/,
    );
    await session.restoreFiles(REDO);
    expect(readTree(companion.projectDirectory)).toEqual(changedTree);
  });

  test('repeats through the turns that changed files, and redo returns through them', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const session = await openSession();
    await expectRefusal(session.planRestore(REDO), 'There is nothing to redo.');
    for (const text of ['1', '2']) {
      await session.runTurn(createEditStep('a.txt', text));
      await session.runTurn(createCommandStep('touch temporary; rm temporary'));
    }
    await session.restoreFiles();
    expect(repository.readFile('a.txt')).toBe('1');
    expect((await session.restoreFiles()).deletedPaths).toEqual(['a.txt']);
    await expectRefusal(session.planRestore(), 'There is nothing to undo.');
    for (const text of ['1', '2']) {
      await session.restoreFiles(REDO);
      expect(repository.readFile('a.txt')).toBe(text);
    }
    await session.restoreFiles();
    expect(repository.readFile('a.txt')).toBe('1');
  });

  test('with a turnId, also reverts all later turns', async () => {
    const { companion, repository, openSession } = await startCheckpointTest();
    const session = await openSession();
    await session.runTurn(createEditStep('a.txt', '1'));
    const { id: turnId } = await session.runTurn(createEditStep('a.txt', '2'));
    await session.runTurn(createEditStep('a.txt', '3'), createEditStep('b.txt', '3'));

    const plan = await session.planRestore({ type: 'undo', turnId });
    expect(plan).toMatchObject({ restoredPaths: ['a.txt'], deletedPaths: ['b.txt'], turnCount: 2 });
    await session.executePlan(plan);
    expect(repository.readFile('a.txt')).toBe('1');
    const { turns } = await companion.request('checkpoint.list', { sessionId: session.sessionId });
    expect(turns.map(({ restoreId }) => restoreId)).toEqual([null, plan.id, plan.id]);
  });

  test('keeps what the user or another session changed later, also after the plan', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const [session, otherSession] = [await openSession(), await openSession()];
    await session.runTurn(...['a', 'b', 'c', 'd'].map((path) => createEditStep(path, 'agent')));
    repository.writeFiles({ a: 'user' });
    await otherSession.runTurn(createEditStep('b', 'other'));
    const plan = await session.planRestore();
    repository.writeFiles({ c: 'later' });

    expect(await session.executePlan(plan)).toEqual({
      restoredPaths: [],
      deletedPaths: ['d'],
      keptFiles: [
        { path: 'a', reason: 'changedSince' },
        { path: 'b', reason: 'otherSession' },
        { path: 'c', reason: 'changedSince' },
      ],
    });
    expect(['a', 'b', 'c'].map(repository.readFile)).toEqual(['user', 'other', 'later']);
  });

  test('does not fall back to an earlier turn when every file is kept', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const session = await openSession();
    await session.runTurn(createEditStep('a.txt', 'agent'));
    await session.runTurn(createEditStep('src/b.txt', 'agent'));
    repository.writeFiles({ 'src/b.txt': 'user' });
    await expectRefusal(
      session.planRestore(),
      'Couldn’t undo that. There are newer changes to b.txt.',
    );
  });

  test('reports the changes that the user made during the turn as unexplained', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const session = await openSession();
    const endTurn = await session.startTurn(
      [
        createEditStep('both.txt', 'agent'),
        createEditStep('agent.txt', 'agent'),
        createEditStep('agent.txt', 'agent, agent'),
        createCommandStep('sleep 0.05'),
      ],
      [createCommandStep('sleep 0.05'), createEditStep('earlier.txt', 'user, agent')],
    );
    repository.writeFiles({ 'both.txt': 'agent, user', 'earlier.txt': 'user', 'user.txt': 'user' });
    await endTurn();
    expect((await session.planRestore()).unexplainedPaths).toEqual([
      'both.txt',
      'earlier.txt',
      'user.txt',
    ]);
  });

  test('keeps the files of a concurrent turn, and those that either turn can have changed', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const [session, otherSession] = [await openSession(), await openSession()];
    const endTurn = await session.startTurn(
      [createEditStep('both.txt', 'first')],
      [createEditStep('both.txt', 'first, other, second'), createCommandStep('touch own.txt')],
    );
    const endOtherTurn = await otherSession.startTurn([
      createEditStep('both.txt', 'first, other'),
      createCommandStep('touch other.txt'),
    ]);
    await session.listChanges('turn');
    repository.writeFiles({ 'unknown.txt': 'unknown' });
    await session.listChanges('turn');
    await endTurn();

    expect(await session.restoreFiles()).toEqual({
      restoredPaths: [],
      deletedPaths: ['own.txt'],
      keptFiles: ['both.txt', 'unknown.txt'].map((path) => ({ path, reason: 'otherSession' })),
    });
    expect((await endOtherTurn()).changes).toMatchObject({ fileCount: 3, deletedPaths: [] });
  });

  test('keeps the edits of a concurrent turn in a parent directory', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const [parent, child] = [await openSession(), await openSession(repository.getPath('src'))];
    const endTurn = await child.startTurn(
      [createEditStep('both.txt', 'child'), createCommandStep('touch child.txt')],
      [createEditStep('both.txt', 'child, parent, child')],
    );
    await parent.runTurn(
      createEditStep('src/both.txt', 'child, parent'),
      createEditStep('src/parent.txt', 'parent'),
    );
    await endTurn();

    expect(await child.restoreFiles()).toEqual({
      restoredPaths: [],
      deletedPaths: ['child.txt'],
      keptFiles: ['both.txt', 'parent.txt'].map((path) => ({ path, reason: 'otherSession' })),
    });
  });

  test('keeps what a concurrent command in a child directory can have changed', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const [parent, child] = [await openSession(), await openSession(repository.getPath('src'))];
    const endChildTurn = await child.startTurn([], [createCommandStep('touch child.txt')]);
    const endParentTurn = await parent.startTurn([
      createEditStep('src/parent.txt', 'parent'),
      createCommandStep('touch parent.txt'),
    ]);
    await endChildTurn();
    await endParentTurn();

    expect(await parent.restoreFiles()).toEqual({
      restoredPaths: [],
      deletedPaths: ['parent.txt', 'src/parent.txt'],
      keptFiles: [{ path: 'src/child.txt', reason: 'otherSession' }],
    });
  });

  test('names a commit and a push, and leaves them', async () => {
    const { companion, repository, openSession } = await startCheckpointTest();
    const remoteDirectory = join(companion.rootDirectory, 'remote.git');
    repository.runGit('init', '--bare', remoteDirectory);
    const session = await openSession();
    await session.runTurn(createEditStep('README.md', 'changed\n'));
    await session.runTurn(
      createCommandStep(
        `git add -A && git -c user.name=T -c user.email=t@example.com commit -m 'git stash' && git push ${remoteDirectory} HEAD`,
      ),
    );
    const plan = await session.planRestore();
    expect(plan.irreversibleActions).toEqual(['a commit', 'a push']);
    await session.executePlan(plan);
    expect(repository.runGit('status', '--short')).toBe('M README.md');
  });

  test('names a push that precedes a failed command, but not a push that failed', async () => {
    const { companion, repository, openSession } = await startCheckpointTest();
    const remoteDirectory = join(companion.rootDirectory, 'remote.git');
    repository.runGit('init', '--bare', remoteDirectory);
    const session = await openSession();
    await session.runTurn(createCommandStep('touch a.txt && git push missing HEAD'));
    expect((await session.planRestore()).irreversibleActions).toEqual([]);
    await session.runTurn(
      createCommandStep(`touch b.txt && git push ${remoteDirectory} HEAD && false`),
    );
    expect((await session.planRestore()).irreversibleActions).toEqual(['a possible push']);
  });

  test('names the staged changes, which it leaves', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const session = await openSession();
    await session.runTurn(createCommandStep('git rm --quiet README.md'));
    const plan = await session.planRestore();
    expect(plan.irreversibleActions).toEqual(['what was staged in git']);
    await session.executePlan(plan);
    expect(repository.runGit('status', '--short')).toBe('D  README.md\n?? README.md');
  });

  test('reverts a turn that created a branch, but not one that switched to another commit', async () => {
    const { repository, openSession } = await startCheckpointTest();
    repository.runGit('branch', 'older');
    repository.commitFiles({ 'b.txt': 'committed' });
    const session = await openSession();
    await session.runTurn(createCommandStep('git switch -c fix'), createEditStep('a.txt', 'agent'));
    expect((await session.restoreFiles()).deletedPaths).toEqual(['a.txt']);
    expect(repository.runGit('branch', '--show-current')).toBe('fix');

    await session.runTurn(createCommandStep('git switch older'));
    await expectRefusal(session.planRestore(), 'branch has changed');
  });

  test('is refused during a turn and after a branch switch', async () => {
    const { repository, openSession } = await startCheckpointTest();
    const session = await openSession();
    await session.runTurn(createEditStep('a.txt', 'agent'));
    const stalePlan = await session.planRestore();
    const endTurn = await session.startTurn();
    await expectRefusal(session.planRestore(), 'still working');
    await expectRefusal(session.executePlan(stalePlan), 'still working');
    await endTurn();
    await expectRefusal(session.executePlan(stalePlan), 'out of date');

    const plan = await session.planRestore();
    repository.runGit('switch', '--create', 'other');
    await expectRefusal(session.planRestore(), 'branch has changed');
    await expectRefusal(session.executePlan(plan), 'branch has changed');
    repository.runGit('switch', '-');
    expect((await session.restoreFiles()).deletedPaths).toEqual(['a.txt']);
  });

  test('does not follow a link that replaces a directory after the plan', async () => {
    const { companion, repository, openSession } = await startCheckpointTest();
    const session = await openSession();
    await session.runTurn(createCommandStep('rm src/parser.ts; touch src/new.ts'));
    const plan = await session.planRestore();
    repository.writeFiles({ '../outside/new.ts': '' });
    rmSync(repository.getPath('src'), { recursive: true });
    symlinkSync('../outside', repository.getPath('src'));

    await expectRefusal(session.executePlan(plan), 'newer changes to new.ts and parser.ts');
    expect([...readTree(join(companion.homeDirectory, 'outside')).keys()]).toEqual(['new.ts']);
  });
});

describe('discard', () => {
  const createTarget = (scope, path, oldPath = null) => ({ type: 'discard', scope, path, oldPath });

  test.each([
    ['turn', 'first\r\n'],
    ['session', 'user\r\n'],
    ['workingTree', 'committed é\r\n'],
  ])('gives one file the content of the scope %s, reversibly', async (scope, expectedText) => {
    const { companion, repository, openSession } = await startCheckpointTest();
    repository.commitFiles({
      '.gitattributes': '*.txt eol=crlf\n',
      'src/a.txt': 'committed é\r\n',
    });
    repository.writeFiles({ 'src/a.txt': 'user\r\n' });
    chmodSync(repository.getPath('src/a.txt'), 0o600);
    const session = await openSession(repository.getPath('src'));
    await session.runTurn(createEditStep('a.txt', 'first\r\n'));
    await session.runTurn(createEditStep('a.txt', 'second\r\n'), createEditStep('b.txt', 'kept'));
    const changedTree = readTree(companion.projectDirectory);

    await session.restoreFiles(createTarget(scope, 'a.txt'));
    const expectedEntry = `file 600 ${Buffer.from(expectedText).toString('latin1')}`;
    expect(readTree(companion.projectDirectory)).toEqual(
      new Map(changedTree).set('src/a.txt', expectedEntry),
    );
    const { discards } = await companion.request('checkpoint.list', {
      sessionId: session.sessionId,
    });
    expect(discards).toMatchObject([{ path: 'a.txt' }]);
    await session.restoreFiles({ type: 'redo', restoreId: discards[0].restoreId });
    expect(readTree(companion.projectDirectory)).toEqual(changedTree);
  });

  test('reverts a rename, a link and an untracked file of the working tree, reversibly', async () => {
    const { companion, repository, openSession } = await startCheckpointTest();
    symlinkSync('README.md', repository.getPath('link'));
    repository.commitFiles({});
    const committedTree = readTree(companion.projectDirectory);
    repository.runGit('mv', 'README.md', 'NOTES.md');
    rmSync(repository.getPath('link'));
    repository.writeFiles({ 'untracked.bin': Buffer.from([0, 255]) });
    const changedTree = readTree(companion.projectDirectory);
    const session = await openSession();
    const pathPairs = [['NOTES.md', 'README.md'], ['link'], ['untracked.bin']];

    for (const paths of pathPairs)
      await session.restoreFiles(createTarget('workingTree', ...paths));
    expect(readTree(companion.projectDirectory)).toEqual(committedTree);
    await companion.restart();
    for (let count = pathPairs.length; count > 0; count--) await session.restoreFiles(REDO);
    expect(readTree(companion.projectDirectory)).toEqual(changedTree);
  });

  test('refuses a path that is no changed file of the scope, or that it could not bring back', async () => {
    const { repository, openSession } = await startCheckpointTest();
    repository.commitFiles({
      '.gitignore': '.env\n',
      '.env': 'KEY=1\n',
      '../outside/a': 'outside',
    });
    repository.writeFiles({ large: Buffer.alloc(10 * 1024 * 1024 + 1) });
    symlinkSync('../outside', repository.getPath('link'));
    mkdirSync(repository.getPath('empty'));
    const session = await openSession();
    for (const path of [
      '.env',
      './.env',
      '.env/',
      '.git/config',
      './.git/config',
      'link/a',
      'large',
      'src',
      'empty',
      '.',
      'README.md',
    ]) {
      for (const scope of ['workingTree', 'session'])
        await expectRefusal(session.planRestore(createTarget(scope, path)), 'discard');
      expect(existsSync(repository.getPath(path.replace(/\/$/, '')))).toBe(true);
    }
  });
});
