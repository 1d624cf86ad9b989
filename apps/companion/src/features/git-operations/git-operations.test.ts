import { getCommitDraftKey, setFormDraft } from '@voice-coding/client';
import { expect, test } from 'vitest';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';
import { openWorktreeSession } from '../../../../../dev/test-repository/worktree-session.ts';

/** Starts a commit from a paired client. Its hook waits for the file `.git/release`. */
async function startSlowCommit() {
  const { companion, repository } = await startRepositoryTest();
  const session = await openWorktreeSession(companion, { useWorktree: false });
  const { sessionId } = session;
  const { host } = await companion.pairClient();
  repository.writeFiles({ 'a.txt': '1\n' });
  repository.writeHook(
    'pre-commit',
    `printf '1%%\\r\\033[32mlinting\\033[0m\\n'; until test -e .git/release; do sleep 0.05; done`,
  );
  const input = { sessionId, paths: ['a.txt'], message: 'Add' };
  setFormDraft(host.drafts, getCommitDraftKey(sessionId), {
    message: 'Add',
    operationId: 'commit',
  });
  const errorCode = host.channel
    .request('git.commit', input, { commandId: 'commit' })
    .catch(({ code }) => code);
  const pollOperation = () =>
    expect.poll(() => host.stores.gitOperations.getState().get(sessionId));
  await pollOperation().toMatchObject({ id: 'commit', state: 'running', output: 'linting' });
  return { companion, repository, session, host, input, errorCode, pollOperation };
}

test('reports the outcome of a commit whose connection was lost, and then deletes its draft', async () => {
  const { companion, repository, host, input, errorCode, pollOperation } = await startSlowCommit();
  await expect(companion.request('git.commit', input)).rejects.toThrow('still running');
  host.reconnect();
  expect(await errorCode).toBe('offline');
  repository.writeFiles({ '.git/release': '' });

  await pollOperation().toMatchObject({
    state: 'succeeded',
    text: expect.stringMatching(/^Committed \w+\.$/),
  });
  expect(repository.runGit('log', '-1', '--format=%s')).toBe('Add');
  expect(host.drafts.texts.getState().size).toBe(0);
});

test('cancels a commit that waits, and keeps its files and draft', async () => {
  const { repository, host, input, pollOperation } = await startSlowCommit();
  const key = { sessionId: input.sessionId, operationId: 'commit' };
  await host.channel.request('gitOperation.cancel', key);
  await pollOperation().toMatchObject({ state: 'cancelled' });
  expect(repository.runGit('status', '--short')).toBe('?? a.txt');
  expect(host.drafts.texts.getState().size).toBe(1);
  await host.channel.request('gitOperation.dismiss', key);
  await pollOperation().toBeUndefined();
});

test('records the interruption by a restart, until the next turn', async () => {
  const { companion, repository, session } = await startSlowCommit();
  await companion.restart();
  expect(session.getOperation()).toMatchObject({
    state: 'failed',
    text: expect.stringContaining('interrupted'),
  });
  expect(repository.runGit('status', '--short')).toBe('?? a.txt');
  await session.runTurn({ type: 'echo' });
  expect(session.getOperation()).toBeUndefined();
  expect(await session.listNotices()).toContainEqual(expect.stringContaining('interrupted'));
});
