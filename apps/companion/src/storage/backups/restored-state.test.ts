import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { waitForStatus } from '../../../../../dev/network/test-client.ts';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { getDataPaths } from '../data-paths.ts';
import { createBackup } from './create-backup.ts';
import { restoreBackup } from './restore-backup.ts';

const BACKUP_NAME = '2027-01-01';

function restoreNamedBackup({ dataDirectory }) {
  restoreBackup(dataDirectory, { type: 'backup', name: BACKUP_NAME });
}

async function restartFromBackup(companion) {
  await companion.stop();
  restoreNamedBackup(companion);
  await companion.start();
}

test.each([
  ['a restore', restoreNamedBackup],
  ['an empty restore', ({ dataDirectory }) => restoreBackup(dataDirectory, { type: 'empty' })],
  [
    'a manual copy of a backup',
    ({ dataDirectory }, { path }) => copyFileSync(path, getDataPaths(dataDirectory).database),
  ],
])('%s keeps the revocations and pairings since the backup', async (_title, replaceDatabase) => {
  const companion = await startTestCompanion();
  const { host: revokedHost } = await companion.pairClient({ deviceName: 'Lost phone' });
  const backup = createBackup(companion.dataDirectory, BACKUP_NAME);
  await companion.request('device.revoke', { deviceId: revokedHost.record.getState().deviceId });
  const { host } = await companion.pairClient({ deviceName: 'New phone' });
  await companion.stop();
  await waitForStatus(host, 'reconnecting');

  replaceDatabase(companion, backup);
  await companion.start();

  host.reconnect();
  await waitForStatus(host, 'connected');
  expect((await companion.request('device.list', {})).devices).toMatchObject([
    { name: 'New phone' },
  ]);
});

test.each([
  ['missing', (path) => rmSync(path)],
  ['truncated', (path) => writeFileSync(path, '[{"id":')],
])('a restore with a %s device list admits no device', async (_title, damageFile) => {
  const companion = await startTestCompanion();
  await companion.pairClient();
  createBackup(companion.dataDirectory, BACKUP_NAME);
  damageFile(getDataPaths(companion.dataDirectory).deviceList);

  await restartFromBackup(companion);

  expect(await companion.request('device.list', {})).toEqual({ devices: [] });
});

test('a start keeps a revocation that the database has lost', async () => {
  const companion = await startTestCompanion();
  const { host } = await companion.pairClient({ deviceName: 'Lost phone' });
  await companion.pairClient({ deviceName: 'Tablet' });
  const { database } = getDataPaths(companion.dataDirectory);
  await companion.stop();
  copyFileSync(database, `${database}.old`);
  await companion.start();
  await companion.request('device.revoke', { deviceId: host.record.getState().deviceId });
  await companion.stop();

  copyFileSync(`${database}.old`, database);
  await companion.start();

  const { devices } = await companion.request('device.list', {});
  expect(devices).toMatchObject([{ name: 'Tablet' }]);
});

test('a restore ends grants and modes that do not ask, and a later restart does not', async () => {
  const companion = await startTestCompanion();
  const session = await openSession(companion);
  const { sessionId, host, request } = session;
  async function grantEdits() {
    await request('grant.request', { sessionId });
    await session.decideApproval(true);
  }
  await grantEdits();
  await request('controls.setMode', { sessionId, modeId: 'acceptEdits' });
  createBackup(companion.dataDirectory, BACKUP_NAME);
  await companion.createSession('After the backup');

  await restartFromBackup(companion);
  await session.reconnect();

  expect([...host.stores.sessions.getState().keys()]).toEqual([sessionId]);
  expect(host.stores.grants.getState().size).toBe(0);
  expect(session.getControls().asksBeforeActing).toBe(true);
  await session.runTurn('go');
  expect(companion.agent.getPrompts()).toMatchObject([{ modeId: 'default' }]);

  await grantEdits();
  await companion.restart();
  expect(await companion.request('grant.revoke', { sessionId })).toEqual({ revokedCount: 1 });
});

test('the prompts of a backup stay readable, and can be neither resumed nor retried', async () => {
  const companion = await startTestCompanion();
  companion.agent.setScript('first', [{ type: 'wait' }]);
  const session = await openSession(companion);
  const { sessionId, request } = session;
  const { messageId } = await session.sendMessage('first');
  await session.sendMessage('deploy it');
  await expect.poll(companion.agent.getPromptTexts).toEqual(['first']);
  createBackup(companion.dataDirectory, BACKUP_NAME);

  await restartFromBackup(companion);
  await session.reconnect();

  expect(await request('queue.resume', { sessionId })).toEqual({ resumedCount: 0 });
  await expect(request('prompt.retry', { sessionId, messageId })).rejects.toMatchObject({
    code: 'conflict',
  });
  expect(await session.listMessages()).toMatchObject([
    { text: 'first', detail: { isInterrupted: false } },
    { role: 'system', text: expect.stringContaining('interrupted') },
    { role: 'system', text: expect.stringContaining('deploy it') },
  ]);
});

test('an unacknowledged message from before a restore is held, and a later one runs', async () => {
  const companion = await startTestCompanion();
  const session = await openSession(companion);
  const { sessionId, host } = session;
  async function sendWhileStopped(text, changeData) {
    await companion.stop();
    await waitForStatus(host, 'reconnecting');
    host.outbox.send({ sessionId, text });
    changeData?.(companion);
    await companion.start();
    await session.reconnect();
  }
  createBackup(companion.dataDirectory, BACKUP_NAME);

  await sendWhileStopped('before', restoreNamedBackup);
  await expect.poll(session.getQueuedTexts).toEqual(['before']);
  await sendWhileStopped('after');

  await expect.poll(companion.agent.getPromptTexts).toEqual(['after']);
  expect(session.getQueuedTexts()).toEqual(['before']);
});

test('an open history and its cache go back to the backup, and then follow new turns', async () => {
  const companion = await startTestCompanion();
  companion.agent.setScript('', [{ type: 'reply', text: 'Done.' }]);
  const session = await openSession(companion);
  const { sessionId, host } = session;
  const { openHistory, getHistory, cache } = host.stores.messages;
  const getTextLists = () =>
    [getHistory(sessionId).store.getState().messages, cache.getState().get(sessionId)].map(
      (messages) => messages.map(({ text }) => text).join(' '),
    );
  openHistory(sessionId);
  await session.runTurn('kept');
  createBackup(companion.dataDirectory, BACKUP_NAME);
  await session.runTurn('lost');

  await restartFromBackup(companion);
  await session.reconnect();

  await expect.poll(getTextLists).toEqual(['kept Done.', 'kept Done.']);
  await session.runTurn('new');
  const expectedText = "kept Done. Recovered from the agent's own history. lost Done. new Done.";
  await expect.poll(getTextLists).toEqual([expectedText, expectedText]);
});
