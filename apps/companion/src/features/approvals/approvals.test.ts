import { appendFileSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

const EDIT = {
  type: 'edit',
  path: 'src/parser.ts',
  oldText: 'seconds = N',
  newText: 'seconds += N',
};

async function requestEdit(fields = {}) {
  const companion = await startTestCompanion();
  const path = join(companion.projectDirectory, EDIT.path);
  const readParser = () => readFileSync(path, 'utf8');
  companion.agent.setScript('fix it', [{ ...EDIT, ...fields }]);
  const session = await openSession(companion);
  await session.sendMessage('fix it');
  const { id } = await session.waitForApproval();
  const getApproval = async () => (await session.request('approval.get', { id })).approval;
  return { companion, session, id, path, readParser, getApproval };
}

test('the first decision wins across devices and records its device', async () => {
  const { companion, session, id, readParser, getApproval } = await requestEdit();
  const { host: otherHost } = await companion.pairClient();
  expect([...otherHost.stores.approvals.getState().keys()]).toEqual([id]);

  await session.decideApproval(true);

  await expect(
    otherHost.channel.request('approval.decide', { id, approved: false }),
  ).rejects.toMatchObject({
    code: 'conflict',
    userMessage: 'This request was already approved.',
  });
  await session.waitForStatus('finished');
  expect(readParser()).toContain(EDIT.newText);
  expect(otherHost.stores.approvals.getState().size).toBe(0);
  expect((await getApproval()).decidedByDeviceId).toBe(session.host.record.getState().deviceId);
});

test.each([
  [
    'the agent is killed',
    'agentExited',
    ({ companion }) => process.kill(companion.agent.getProcessIds('agent')[0], 'SIGKILL'),
  ],
  [
    'the companion restarts',
    'companionRestarted',
    ({ companion, session }) => companion.restart().then(session.reconnect),
  ],
  [
    'the agent withdraws it',
    'withdrawn',
    ({ companion }) => companion.agent.releaseGate('withdraw'),
  ],
  [
    'the turn is cancelled',
    'stopped',
    ({ session: { request, sessionId } }) => request('session.cancel', { sessionId }),
  ],
])(
  '%s, so the approval expires and a late decision changes no file',
  async (_title, expiryReason, interrupt) => {
    const fixture = await requestEdit({ withdrawGate: 'withdraw' });
    const { session, id, readParser, getApproval } = fixture;

    await interrupt(fixture);

    await expect.poll(getApproval).toMatchObject({ state: 'expired', expiryReason });
    expect(session.host.stores.approvals.getState().size).toBe(0);
    expect(session.getSession().status).not.toBe('awaitingApproval');
    await expect(session.request('approval.decide', { id, approved: true })).rejects.toMatchObject({
      code: 'conflict',
    });
    await expect.poll(() => session.getSession().status).not.toBe('running');
    expect(await session.runTurn('hello')).toBe('You said: hello');
    expect(readParser()).toContain(EDIT.oldText);
    expect((await session.listMessages()).find((message) => message.id === id).detail.state).toBe(
      'expired',
    );
  },
);

test('expires an approval whose file has changed, and tells the agent why', async () => {
  const { companion, session, path, readParser, getApproval } = await requestEdit();
  appendFileSync(path, '// Newer work\n');
  const expectedText = readParser();

  await session.decideApproval(true);

  await session.waitForStatus('finished');
  expect(await getApproval()).toMatchObject({ state: 'expired', expiryReason: 'fileChanged' });
  expect(readParser()).toBe(expectedText);
  expect(companion.agent.getPromptTexts()).toEqual([
    'fix it',
    expect.stringContaining(`${path} changed`),
  ]);
  expect((await session.listMessages()).filter(({ role }) => role === 'user')).toHaveLength(1);
});

test('flags sensitive paths, also behind symbolic links', async () => {
  const companion = await startTestCompanion();
  const outsideDirectory = join(companion.rootDirectory, 'outside');
  mkdirSync(outsideDirectory);
  symlinkSync(outsideDirectory, join(companion.projectDirectory, 'linked'));
  symlinkSync(
    join(outsideDirectory, 'missing.txt'),
    join(companion.projectDirectory, 'dangling.txt'),
  );
  const session = await openSession(companion);

  for (const [path, warning] of [
    ['..notes/a.txt', null],
    ['../a.txt', 'outsideProject'],
    ['linked/new/a.txt', 'outsideProject'],
    ['dangling.txt', 'outsideProject'],
    ['.git/config', 'gitDirectory'],
    ['.claude/settings.json', 'agentSettings'],
  ]) {
    companion.agent.setScript('write', [{ type: 'edit', path, newText: 'text' }]);
    await session.sendMessage('write');
    expect((await session.decideApproval(false)).files, path).toMatchObject([{ warning }]);
    await session.waitForStatus('finished');
  }
});
