import { join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { expect, test } from 'vitest';
import {
  createCommandStep,
  createEditStep,
} from '../../../../../dev/test-repository/checkpoint-session.ts';
import { startCheckpointTest } from '../../../../../dev/test-repository/vitest.ts';

async function readDiffLines(companion, { sessionId }, scope, path, oldPath = null) {
  return (await companion.request('git.diff', { sessionId, scope, path, oldPath, pageIndex: 0 }))
    .lines;
}

test('the session scope has only what the session changed, also after a commit and a restart', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  const [session, otherSession] = [await openSession(), await openSession()];
  repository.writeFiles({ 'src/index.ts': 'typed at the desk\nfirst\n' });

  await session.runTurn(createEditStep('src/index.ts', 'second', 'first'));
  await session.runTurn(
    createEditStep('src/index.ts', 'third', 'second'),
    createEditStep('../outside.md', 'outside\n'),
  );
  await otherSession.runTurn(createEditStep('notes.md', 'approved\n'));
  repository.commitFiles({});
  await companion.restart();

  expect(await session.listChanges('session')).toMatchObject([
    { path: 'src/index.ts', status: 'modified' },
  ]);
  expect(await otherSession.listChanges('session')).toMatchObject([
    { path: 'notes.md', status: 'added', linesAdded: 1 },
  ]);
  expect(await readDiffLines(companion, session, 'session', 'src/index.ts')).toEqual([
    '@@ -1,2 +1,2 @@',
    ' typed at the desk',
    '-first',
    '+third',
  ]);
  expect(await readDiffLines(companion, session, 'turn', 'src/index.ts')).toContain('-second');
});

test('the turn scope has shell changes of every kind, also while the turn runs', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  const session = await openSession();
  repository.writeFiles({ 'key.txt': 'key\n' });
  const endTurn = await session.startTurn([
    createCommandStep('rm README.md; mv src/parser.ts src/renamed.ts; chmod 600 key.txt'),
    createCommandStep(
      "printf '\\0' > data.bin; ln -s key.txt link; head -c 10485761 /dev/zero > large",
    ),
  ]);
  const expectedFiles = [
    { path: 'README.md', status: 'deleted', linesRemoved: 3 },
    { path: 'data.bin', status: 'added', contentKind: 'binary' },
    { path: 'key.txt', status: 'modified', linesAdded: 0 },
    { path: 'large', status: 'added', contentKind: 'oversized' },
    { path: 'link', status: 'added', linesAdded: 1 },
    { path: 'src/renamed.ts', status: 'renamed', oldPath: 'src/parser.ts' },
  ];
  expect(await session.listChanges('turn')).toMatchObject(expectedFiles);
  expect(await readDiffLines(companion, session, 'turn', 'link')).toContain('+key.txt');
  expect((await endTurn()).changes).toEqual({
    fileCount: 6,
    deletedPaths: ['README.md'],
    deletedFileCount: 1,
  });

  expect((await session.runTurn({ type: 'reply', text: 'No change.' })).changes.fileCount).toBe(0);
  expect(await session.listChanges('turn')).toEqual([]);
  expect(await session.listChanges('session')).toMatchObject(expectedFiles);
});

test('omits the edits that another session makes to the same file, between turns or during one', async () => {
  const { repository, openSession } = await startCheckpointTest();
  const [session, otherSession] = [await openSession(), await openSession()];
  const path = 'list.txt';
  repository.writeFiles({ [path]: 'one\ntwo\nthree\nfour\nfive\nsix\nseven\n' });

  const endTurn = await session.startTurn(
    [createEditStep(path, '1', 'one')],
    [createEditStep(path, '5', 'five')],
  );
  await otherSession.runTurn(
    createEditStep(path, '3\n3.1\n3.2', 'three'),
    createCommandStep('rm README.md'),
  );
  await endTurn();
  await otherSession.runTurn(createEditStep(path, '7', 'seven'));

  for (const scope of ['session', 'turn'])
    expect(await session.listChanges(scope)).toMatchObject([
      { path, linesAdded: 2, linesRemoved: 2 },
    ]);
  expect(await otherSession.listChanges('session')).toMatchObject([
    { path: 'README.md', status: 'deleted' },
    { path, linesAdded: 4, linesRemoved: 2 },
  ]);
});

test('migrates the baselines table of the main database', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  const session = await openSession();
  await companion.stop();
  repository.writeFiles({
    'created.txt': 'new\n',
    'edited.txt': 'after\n',
    'filled.txt': 'text\n',
  });
  const databasePath = join(companion.dataDirectory, 'companion.sqlite');
  const database = new SqliteDatabase(databasePath);
  const texts = {
    'created.txt': null,
    'deleted.txt': 'old\n',
    'edited.txt': 'before\n',
    'filled.txt': '',
  };
  const insert = database.prepare('INSERT INTO baselines VALUES (?, ?, ?)');
  for (const [path, text] of Object.entries(texts))
    insert.run(session.sessionId, path, text === null ? null : Buffer.from(text));

  await companion.start();
  await session.runTurn(createEditStep('edited.txt', 'later\n'));
  await companion.restart();

  expect(await session.listChanges('session')).toMatchObject([
    { path: 'created.txt', status: 'added' },
    { path: 'deleted.txt', status: 'deleted' },
    { path: 'edited.txt', status: 'modified' },
    { path: 'filled.txt', status: 'modified' },
  ]);
  expect(await readDiffLines(companion, session, 'session', 'edited.txt')).toEqual([
    '@@ -1 +1 @@',
    '-before',
    '+later',
  ]);
  expect(database.prepare('SELECT 1 FROM baselines').all()).toEqual([]);
  database.close();
});
