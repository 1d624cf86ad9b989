import {
  MAX_BACKLOG_LENGTH,
  MAX_COMMAND_BYTES,
  MAX_REPLAY_BUFFER_LENGTH,
} from '@voice-coding/protocol';
import { expect, test, vi } from 'vitest';
import { createMemoryLink } from '../../../../dev/network/memory-link.ts';
import { waitForStatus } from '../../../../dev/network/test-client.ts';
import { pairProxiedDevice } from '../../../../dev/test-companion/proxied-device.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { openSocketIoSocket } from './socket-io-socket.ts';

/** The ack shows that the companion has read the subscription. */
function subscribeToReplies(channel) {
  channel.subscribeToSession('s1');
  return channel.request('device.list', {});
}

async function setUpConnection() {
  const companion = await startTestCompanion();
  const openSocket = vi.fn(openSocketIoSocket);
  const device = await pairProxiedDevice(companion, { openSocket });
  const { channel, connection } = device.host;
  const { publish } = companion.getCompanion().eventLog;
  const onSnapshot = vi.fn();
  const replies = [];
  await subscribeToReplies(channel);
  channel.onSnapshot(onSnapshot);
  channel.onEvent(({ type, text }, { isReplay }) => {
    if (type === 'agent.message' && text) replies.push({ text, isReplay });
  });

  function publishReply(text) {
    const location = { sessionId: 's1', messageId: 'm1', position: 0, offset: 0 };
    publish({ type: 'agent.message', ...location, createdAt: 0, text, isComplete: true });
  }

  /** Replaces the companion by a peer that runs `handleHello`. */
  function mockHost(handleHello) {
    openSocket.mockImplementation(() => {
      const { clientSocket, companionSocket } = createMemoryLink(device.clock);
      companionSocket.setMessageHandler((_name, _message, respond) =>
        handleHello({ respond, close: companionSocket.close }),
      );
      return clientSocket;
    });
  }

  return {
    ...device,
    companion,
    openSocket,
    mockHost,
    onSnapshot,
    replies,
    publish,
    publishReply,
    getState: connection.getState,
  };
}

test('resumes with each missed message once and in order', async () => {
  const { companion, host, replies, onSnapshot, goOffline, goOnline } = await setUpConnection();
  const texts = Array.from({ length: 10 }, (_, index) => `part ${index + 1}`);
  const steps = texts.map((text) => ({ type: 'reply', text, chunkLength: text.length }));
  companion.agent.setScript('start', steps.toSpliced(3, 0, { type: 'wait' }));
  const { id: sessionId } = await companion.createSession();
  host.channel.subscribeToSession(sessionId);
  host.outbox.send({ sessionId, text: 'start' });
  await expect.poll(() => replies).toHaveLength(3);

  await goOffline();
  companion.agent.releaseGate();
  await expect
    .poll(() => companion.getCompanion().eventLog.readSnapshot().sessions[0].status)
    .toBe('finished');
  await goOnline();

  expect(replies).toEqual(texts.map((text, index) => ({ text, isReplay: index >= 3 })));
  expect(host.stores.sessions.getState().get(sessionId).status).toBe('finished');
  expect(onSnapshot).not.toHaveBeenCalled();
});

test('takes a snapshot when the missed events have left the replay buffer', async () => {
  const { companion, host, publishReply, onSnapshot, goOffline, goOnline } =
    await setUpConnection();
  await goOffline();
  await companion.request('project.remove', { projectId: companion.project.id });
  publishReply('a'.repeat(MAX_REPLAY_BUFFER_LENGTH));
  await goOnline();

  expect(onSnapshot).toHaveBeenCalledOnce();
  expect(host.stores.projects.getState().size).toBe(0);
});

test('retries after 1, 2, 4, 8, 16 and then 30 s, and restarts the backoff at a wake', async () => {
  const { client, clock, mockHost, goOffline } = await setUpConnection();
  const startTime = clock.now();
  const attemptSeconds = [];
  mockHost(({ close }) => {
    attemptSeconds.push((clock.now() - startTime) / 1000);
    close();
  });
  await goOffline();
  await clock.advance(100_000);
  client.reconnect();
  await clock.advance(3000);

  expect(attemptSeconds).toEqual([1, 3, 7, 15, 31, 61, 91, 100, 101, 103]);
});

test('finds a half-open socket by its heartbeat, and recovers', async () => {
  const { host, clock, proxy, getState, goOnline } = await setUpConnection();
  proxy.blackhole();
  const request = host.channel.request('device.list', {}).catch((error) => error.code);
  await clock.advance(25_000);
  expect(await request).toBe('timeout');
  expect(getState().status).toBe('reconnecting');

  await goOnline();
  await expect.poll(proxy.getUpstreamCount).toBe(1);
});

test('replaces the socket at a wake without a delay, and the companion releases the old one', async () => {
  const { client, host, proxy, getState } = await setUpConnection();
  proxy.blackhole();
  proxy.restore();
  client.reconnect();
  expect(getState()).toEqual({ status: 'connecting' });

  await waitForStatus(host, 'connected');
  await expect.poll(proxy.getUpstreamCount).toBe(1);
});

test('drops an unknown and a malformed event, and keeps the connection', async () => {
  const { publish, publishReply, replies, warnings, getState } = await setUpConnection();
  publishReply('first');
  publish({ type: 'future.event' });
  publishReply(42);
  publishReply('second');

  await expect.poll(() => replies).toMatchObject([{ text: 'first' }, { text: 'second' }]);
  expect(warnings).toHaveLength(2);
  expect(getState().status).toBe('connected');
});

test.each([
  [3, 'app'],
  [1, 'companion'],
])(
  'pauses for 5 minutes at a companion with protocol version %i, and names the %s as outdated',
  async (v, outdatedSide) => {
    const { host, clock, openSocket, mockHost, getState } = await setUpConnection();
    const handleHello = vi.fn(({ respond }) => respond({ error: 'version_mismatch', v }));
    mockHost(handleHello);
    host.reconnect();
    await clock.advance(299_999);
    expect(getState()).toEqual({ status: 'incompatible', outdatedSide });
    expect(handleHello).toHaveBeenCalledOnce();

    openSocket.mockReset();
    await clock.advance(1);
    await expect.poll(getState).toMatchObject({ status: 'connected' });
  },
);

test.each([
  { grants: undefined, outdatedSide: 'companion' },
  { grants: [{ scope: { kind: 'future' } }], outdatedSide: 'app' },
])(
  'names the $outdatedSide as outdated at a snapshot with grants $grants',
  async ({ grants, outdatedSide }) => {
    const companion = await startTestCompanion();
    const device = await pairProxiedDevice(companion);
    const { eventLog } = companion.getCompanion();
    const snapshot = { ...eventLog.readSnapshot(), grants };
    vi.spyOn(eventLog, 'readSnapshot').mockReturnValue(snapshot);
    await device.relaunch();

    await expect
      .poll(device.host.connection.getState)
      .toEqual({ status: 'incompatible', outdatedSide });
    await expect.poll(device.proxy.getUpstreamCount).toBe(0);
  },
);

test('refuses an oversized command, and any command while offline', async () => {
  const { host, goOffline } = await setUpConnection();
  const decideApproval = (id) => host.channel.request('approval.decide', { id, approved: true });
  await expect(decideApproval('a'.repeat(MAX_COMMAND_BYTES))).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
  await goOffline();
  await expect(decideApproval('a1')).rejects.toMatchObject({ code: 'offline' });
});

test('disconnects a slow device while another keeps receiving', async () => {
  const { companion, proxy, publishReply } = await setUpConnection();
  const { host: fastHost } = await companion.pairClient();
  await subscribeToReplies(fastHost.channel);
  const text = 'a'.repeat(MAX_BACKLOG_LENGTH / 8);
  proxy.blackhole('toCompanion');
  for (let index = 0; index < 10; index++) {
    publishReply(text);
    await fastHost.channel.request('device.list', {});
  }

  await expect.poll(proxy.getUpstreamCount).toBe(0);
  expect(companion.readLog().match(/slow device disconnected/g)).toHaveLength(1);
});
