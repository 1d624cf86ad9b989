import { expect, onTestFinished, test } from 'vitest';
import { startTcpProxy } from '../../../../dev/network/tcp-proxy.ts';
import { createMemoryStorage, waitForStatus } from '../../../../dev/network/test-client.ts';
import { pairProxiedDevice } from '../../../../dev/test-companion/proxied-device.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { openSocketIoSocket } from '../connection/socket-io-socket.ts';
import { setFormDraft } from '../outbox/drafts.ts';

const getAddress = ({ port }) => ({ host: '127.0.0.1', port });
const listHostKeys = ({ storedItems }) =>
  [...storedItems.keys()].filter((key) => key.startsWith('host.'));

test('connects to an edited address without a PIN, and remembers it', async () => {
  const companion = await startTestCompanion();
  const session = await companion.createSession();
  const device = await pairProxiedDevice(companion);
  await device.goOffline();
  await companion.restart();

  device.host.setAddress(getAddress(companion));
  await waitForStatus(device.host, 'connected');
  await device.relaunch();
  await waitForStatus(device.host, 'connected');
  expect(device.client.hosts.getState().size).toBe(1);
  expect([...device.host.stores.sessions.getState().keys()]).toEqual([session.id]);
});

test('transmits nothing to a companion with other keys, and keeps keys and outbox', async () => {
  const [companion, otherCompanion] = [await startTestCompanion(), await startTestCompanion()];
  const { id: sessionId } = await companion.createSession();
  const device = await pairProxiedDevice(companion);
  device.host.setAddress(getAddress(otherCompanion));
  device.host.outbox.send({ sessionId, text: 'queued' });
  await waitForStatus(device.host, 'refused');
  expect(device.host.outbox.entries.getState()).toMatchObject([{ state: 'queued' }]);

  await device.relaunch();
  device.host.setAddress(getAddress(companion));
  await expect.poll(companion.agent.getPromptTexts).toEqual(['queued']);
});

test('tries the reported addresses in parallel, past a refusing and a silent one', async () => {
  const [companion, otherCompanion] = [await startTestCompanion(), await startTestCompanion()];
  const silentProxy = await startTcpProxy(otherCompanion.port);
  onTestFinished(silentProxy.close);
  silentProxy.blackhole();
  const reported = ['silent.test', 'tailscale.test', '127.0.0.1'].map((host) => ({
    host,
    port: 7000,
  }));
  companion.getCompanion().transport.setAddressSource(() => reported);
  // Every name is routed to a loopback server of this test.
  const routes = { 'lan.test': otherCompanion, 'silent.test': silentProxy };
  const openSocket = ({ host }) => openSocketIoSocket(getAddress(routes[host] ?? companion));
  const { host } = await pairProxiedDevice(companion, { openSocket });
  expect(host.record.getState().reportedAddresses).toEqual(reported.slice(0, 2));

  const states = [];
  host.connection.subscribe((state) => states.push(state));
  host.setAddress({ host: 'lan.test', port: 7000 });
  await waitForStatus(host, 'connected');
  expect(states).toEqual([{ status: 'connecting' }, { status: 'connected', address: reported[1] }]);
});

test('routes each message to its own host, also while another host is offline', async () => {
  const [first, second] = [await startTestCompanion(), await startTestCompanion()];
  const device = await pairProxiedDevice(first);
  await device.client.pair(getAddress(second), { pin: await second.createPin() });
  await device.relaunch();
  await device.goOffline();
  const [firstHost, secondHost] = device.client.hosts.getState().values();
  firstHost.outbox.send({ sessionId: (await first.createSession()).id, text: 'alpha' });
  secondHost.outbox.send({ sessionId: (await second.createSession()).id, text: 'beta' });

  await expect.poll(second.agent.getPromptTexts).toEqual(['beta']);
  await device.goOnline();
  await expect.poll(first.agent.getPromptTexts).toEqual(['alpha']);
});

test('ends an open socket at device.revoke, and deletes the key', async () => {
  const companion = await startTestCompanion();
  const device = await pairProxiedDevice(companion);
  await companion.request('device.revoke', { deviceId: device.host.record.getState().deviceId });

  await waitForStatus(device.host, 'revoked');
  expect(device.host.stores.projects.getState().size).toBe(0);
  await expect.poll(device.proxy.getUpstreamCount).toBe(0);
  expect(listHostKeys(device)).toEqual([]);
});

test('detects a revocation that happened while it was offline', async () => {
  const companion = await startTestCompanion();
  const device = await pairProxiedDevice(companion);
  await device.goOffline();
  await companion.request('device.revoke', { deviceId: device.host.record.getState().deviceId });
  await companion.restart();

  device.proxy.restore();
  device.client.reconnect();
  await waitForStatus(device.host, 'revoked');
  await expect.poll(() => listHostKeys(device)).toEqual([]);
});

test('unpairs on both sides, and deletes all that is stored for the host', async () => {
  const companion = await startTestCompanion();
  const device = await pairProxiedDevice(companion);
  const { id, drafts, attachments, outbox } = device.host;
  const image = { kind: 'drawing', mimeType: 'image/png', data: '', pageUrl: '' };
  drafts.setDraft('s1', 'draft');
  setFormDraft(drafts, { name: 'memory' }, { text: 'draft' });
  attachments.addAttachment('s1', image);
  outbox.send({ sessionId: 's1', text: 'refused', attachments: [image] });

  await device.client.unpair(id);
  expect(device.client.hosts.getState().size).toBe(0);
  expect(listHostKeys(device)).toEqual([]);
  expect(await companion.request('device.list', {})).toEqual({ devices: [] });
});

test("keeps another window's pairing, messages and drafts in the storage that they share", async () => {
  const companion = await startTestCompanion();
  const oldWindow = await pairProxiedDevice(companion);
  const storage = createMemoryStorage(oldWindow.storedItems);
  const newWindow = await companion.pairClient({ storage, secretStorage: storage });
  newWindow.host.outbox.send({ sessionId: 's1', text: 'first message' });
  newWindow.host.drafts.setDraft((await companion.createSession()).id, 'first draft');
  await newWindow.client.close();

  await companion.request('device.revoke', { deviceId: oldWindow.host.record.getState().deviceId });
  await waitForStatus(oldWindow.host, 'revoked');
  oldWindow.host.outbox.send({ sessionId: 's2', text: 'second message' });
  oldWindow.host.drafts.setDraft((await companion.createSession()).id, 'second draft');
  await oldWindow.relaunch();

  await waitForStatus(oldWindow.host, 'connected');
  expect([...oldWindow.host.drafts.texts.getState().values()]).toEqual([
    'first draft',
    'second draft',
  ]);
  expect(oldWindow.host.outbox.entries.getState()).toMatchObject([
    { text: 'first message', failure: { code: 'interrupted' } },
    { text: 'second message', failure: { code: 'interrupted' } },
  ]);
});
