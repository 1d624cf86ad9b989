import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';

const scope = 'session';

async function runEdit(companion, { id: sessionId }, edit, approved = true) {
  const { eventLog } = companion.getCompanion();
  const turnEnd = Promise.withResolvers();
  const unsubscribe = eventLog.subscribe((event) => {
    if (event.type === 'approval.request')
      void companion.request('approval.decide', { id: event.approval.id, approved });
    if (event.type === 'session.status' && event.status === 'finished') turnEnd.resolve();
  });
  companion.agent.setScript('edit', [{ type: 'edit', ...edit }]);
  await companion.request('user.message', { sessionId, text: 'edit' });
  await turnEnd.promise;
  unsubscribe();
}

function pollChanges(companion, { id: sessionId }) {
  return expect.poll(
    async () => (await companion.request('git.changes', { sessionId, scope })).files,
  );
}

test('shows only what the session edited, also after a commit and a restart', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  const [session, otherSession] = [await openSession(), await openSession()];
  repository.writeFiles({ 'src/index.ts': 'typed at the desk\nfirst\n' });

  await runEdit(companion, session, { path: 'src/index.ts', oldText: 'first', newText: 'second' });
  await runEdit(companion, session, { path: 'src/index.ts', oldText: 'second', newText: 'third' });
  await runEdit(companion, session, { path: 'notes.md', newText: 'rejected\n' }, false);
  await runEdit(companion, session, { path: '../outside.md', newText: 'outside\n' });
  await runEdit(companion, otherSession, { path: 'notes.md', newText: 'approved\n' });
  repository.commitFiles({});
  await companion.restart();

  await pollChanges(companion, session).toMatchObject([
    { path: 'src/index.ts', status: 'modified' },
  ]);
  await pollChanges(companion, otherSession).toMatchObject([
    { path: 'notes.md', status: 'added', linesAdded: 1 },
  ]);
  const { lines } = await companion.request('git.diff', {
    sessionId: session.id,
    scope,
    path: 'src/index.ts',
    oldPath: null,
    pageIndex: 0,
  });
  expect(lines).toEqual(['@@ -1,2 +1,2 @@', ' typed at the desk', '-first', '+third']);
});

test('omits the edits of another session to the same file', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  const [session, otherSession] = [await openSession(), await openSession()];
  const path = 'list.txt';
  repository.writeFiles({ [path]: 'one\ntwo\nthree\nfour\nfive\n' });

  await runEdit(companion, session, { path, oldText: 'one', newText: '1' });
  await runEdit(companion, otherSession, { path, oldText: 'three', newText: '3\n3.1\n3.2' });
  await runEdit(companion, session, { path, oldText: 'five', newText: '5' });

  await pollChanges(companion, otherSession).toMatchObject([{ linesAdded: 3, linesRemoved: 1 }]);
  await pollChanges(companion, session).toMatchObject([{ linesAdded: 2, linesRemoved: 2 }]);
});

test('shows edits that needed no approval', async () => {
  const { companion, openSession } = await startRepositoryTest();
  const session = await openSession();
  await companion.request('controls.setMode', { sessionId: session.id, modeId: 'acceptEdits' });
  await runEdit(companion, session, { path: 'src/parser.ts', oldText: '3600', newText: '60 * 60' });
  await pollChanges(companion, session).toMatchObject([
    { path: 'src/parser.ts', linesAdded: 1, linesRemoved: 1 },
  ]);
});

test('works outside a repository', async () => {
  const { companion, openSession } = await startRepositoryTest();
  const directory = join(companion.rootDirectory, 'plain');
  createRepositoryDriver(directory).writeFiles({ 'a.txt': 'old\n' });
  const session = await openSession(directory);
  await runEdit(companion, session, { path: 'a.txt', newText: 'new\nnewer\n' });
  await pollChanges(companion, session).toMatchObject([
    { path: 'a.txt', linesAdded: 2, linesRemoved: 1 },
  ]);
});
