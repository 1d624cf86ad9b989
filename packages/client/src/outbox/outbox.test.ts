import {
  ACK_TIMEOUT_MS,
  MAX_ATTACHMENT_BYTES,
  MAX_MESSAGE_TEXT_BYTES,
  MAX_OUTBOX_LENGTH,
} from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { createMemoryLink } from '../../../../dev/network/memory-link.ts';
import { waitForStatus } from '../../../../dev/network/test-client.ts';
import { pairProxiedDevice } from '../../../../dev/test-companion/proxied-device.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { openSocketIoSocket } from '../connection/socket-io-socket.ts';

function createImage(byteCount) {
  const bytes = Buffer.alloc(byteCount, '89504e470d0a1a0a', 'hex');
  return {
    kind: 'drawing',
    mimeType: 'image/png',
    data: bytes.toString('base64'),
    pageUrl: 'http://localhost/',
  };
}

async function setUpOutbox(clientOptions) {
  const companion = await startTestCompanion();
  const session = await companion.createSession();
  const device = await pairProxiedDevice(companion, clientOptions);
  return {
    companion,
    session,
    device,
    send: (text, fields) => device.host.outbox.send({ sessionId: session.id, text, ...fields }),
    getEntries: () => device.host.outbox.entries.getState(),
    getImageKeys: () => [...device.storedItems.keys()].filter((key) => key.includes('.image.')),
  };
}

test('keeps 20 messages, drafts and sessions across an offline relaunch, then delivers in order', async () => {
  const { companion, session, device, send, getEntries } = await setUpOutbox();
  const texts = Array.from({ length: MAX_OUTBOX_LENGTH }, (_, index) => `message ${index}`);
  await companion.stop();
  for (const text of texts) send(text);
  expect(send('one too many')).toEqual({ ok: false, reason: 'outboxFull' });
  device.host.drafts.setDraft(session.id, 'one too many');

  await device.relaunch();
  await waitForStatus(device.host, 'reconnecting');
  const { stores, drafts } = device.host;
  expect(getEntries()).toMatchObject(texts.map((text) => ({ text, state: 'queued' })));
  expect(drafts.texts.getState().get(session.id)).toBe('one too many');
  expect(stores.projects.getState().get(session.projectId)).toEqual(companion.project);
  expect(stores.sessions.getState().get(session.id).label).toBe(session.label);

  await companion.start();
  await device.goOnline();
  await expect.poll(companion.agent.getPromptTexts).toEqual(texts);
  expect(getEntries()).toEqual([]);
});

test('creates one session for two requests with the same commandId', async () => {
  const { session, device } = await setUpOutbox();
  const input = { projectId: session.projectId, label: 'Second' };
  const createSession = () =>
    device.host.channel.request('session.create', input, { commandId: 'form' });

  const [first, second] = await Promise.all([createSession(), createSession()]);
  expect(second).toEqual(first);
  expect(device.host.stores.sessions.getState().size).toBe(2);
});

test('marks a message without an ack at 10 s, and Retry does not repeat it', async () => {
  const { companion, device, send, getEntries } = await setUpOutbox();
  device.proxy.blackhole('toClient');
  const { entry } = send('run the tests');
  await expect.poll(companion.agent.getPromptTexts).toEqual(['run the tests']);
  await device.clock.advance(ACK_TIMEOUT_MS - 1);
  expect(getEntries()).toMatchObject([{ state: 'sending' }]);
  await device.clock.advance(1);
  expect(getEntries()).toMatchObject([{ state: 'notDelivered', failure: { code: 'timeout' } }]);

  device.host.outbox.retry(entry.id);
  expect(getEntries()).toMatchObject([{ id: entry.id, state: 'sending' }]);
  await device.goOffline();
  send('next');
  await device.goOnline();
  await expect.poll(getEntries).toEqual([]);
  await expect.poll(companion.agent.getPromptTexts).toEqual(['run the tests', 'next']);
});

test('keeps a message for a deleted session, which does not block the next one', async () => {
  const { companion, send, getEntries } = await setUpOutbox();
  send('refused', { sessionId: 'deleted' });
  send('next');

  await expect
    .poll(getEntries)
    .toMatchObject([{ text: 'refused', failure: { code: 'not_found' } }]);
  await expect.poll(companion.agent.getPromptTexts).toEqual(['next']);
  send('last');
  expect(getEntries()).toMatchObject([{ text: 'refused' }, { text: 'last' }]);
});

test('releases the draft and image of a session that was deleted while the app was closed', async () => {
  const { session, device } = await setUpOutbox();
  device.host.drafts.setDraft(session.id, 'kept');
  device.host.drafts.setDraft('deleted', 'released');
  device.host.attachments.addAttachment('deleted', createImage(100));

  await device.relaunch();
  await waitForStatus(device.host, 'connected');
  expect([...device.host.drafts.texts.getState().values()]).toEqual(['kept']);
  expect(device.host.attachments.lists.getState().size).toBe(0);
});

test('delivers a queued image of the maximum size with one message, and refuses larger input', async () => {
  const { companion, device, send, getEntries, getImageKeys } = await setUpOutbox();
  await device.goOffline();
  expect(send('large', { attachments: [createImage(MAX_ATTACHMENT_BYTES + 1)] }).reason).toBe(
    'attachmentsTooLarge',
  );
  expect(send('é'.repeat(MAX_MESSAGE_TEXT_BYTES / 2 + 1)).reason).toBe('textTooLarge');
  send('look', { attachments: [createImage(MAX_ATTACHMENT_BYTES)] });
  send('next');
  await device.relaunch();
  await waitForStatus(device.host, 'reconnecting');
  expect(getImageKeys()).toHaveLength(1);

  await device.goOnline();
  await expect
    .poll(() => companion.agent.getPrompts().map(({ images }) => images.length))
    .toEqual([1, 0]);
  expect(getEntries()).toEqual([]);
  expect(getImageKeys()).toEqual([]);
  expect(device.warnings).toEqual([]);
});

test('waits for Retry when the image of a queued message is missing from storage', async () => {
  const { device, send, getEntries, getImageKeys } = await setUpOutbox();
  await device.goOffline();
  send('look', { attachments: [createImage(100)] });
  await expect.poll(getImageKeys).toHaveLength(1);
  device.storedItems.delete(getImageKeys()[0]);

  await device.relaunch();
  expect(getEntries()).toMatchObject([
    { text: 'look', state: 'notDelivered', failure: { code: 'interrupted' } },
  ]);
});

test('restarts the ack timeout while the chunks of an image are acknowledged', async () => {
  let openSocket = openSocketIoSocket;
  const { companion, device, send, getEntries } = await setUpOutbox({
    openSocket: (address) => openSocket(address),
  });
  openSocket = () => {
    const link = createMemoryLink(device.clock, (json) => [{ json, delayMs: 2000 }]);
    companion.getCompanion().transport.acceptSocket(link.companionSocket, { allowsToken: false });
    return link.clientSocket;
  };
  device.host.reconnect();
  send('look', { attachments: [createImage(2_000_000)] });

  await device.clock.advance(3 * ACK_TIMEOUT_MS);
  expect(getEntries()).toMatchObject([{ state: 'sending' }]);
  // The ack waits for a real disk sync, which the virtual clock does not control.
  await expect.poll(() => device.clock.advance(1000).then(() => getEntries().length)).toBe(0);
});

test("a message overtakes another session's image, but not that of its own session", async () => {
  const { companion, device, send } = await setUpOutbox();
  const otherSession = await companion.createSession('Other');
  const deliveredTexts = [];
  device.host.outbox.onDelivered(({ text }) => deliveredTexts.push(text));
  send('look', { attachments: [createImage(2_000_000)] });
  send('same session');
  send('other session', { sessionId: otherSession.id });
  await expect.poll(() => deliveredTexts).toEqual(['other session', 'look', 'same session']);
});

test('a withdrawal finds a message that waits behind an image', async () => {
  const { companion, session, device, send } = await setUpOutbox();
  companion.agent.setScript('look', [{ type: 'wait' }]);
  send('look', { attachments: [createImage(2_000_000)] });
  const key = { sessionId: session.id, messageId: send('misheard').entry.id };
  expect(await device.host.channel.request('prompt.withdraw', key)).toMatchObject({
    wasQueued: true,
  });
});

test('a stop overtakes an image, and applies to its message but not to a later one', async () => {
  const { companion, session, device, send } = await setUpOutbox();
  const { channel } = device.host;
  const turnStates = [];
  channel.onEvent(({ type, turn }) => type === 'turn.end' && turnStates.push(turn.state));
  companion.agent.setScript('look', [{ type: 'wait' }]);
  send('look', { attachments: [createImage(2_000_000)] });
  const stopResult = channel.request('session.cancel', { sessionId: session.id });
  send('later');
  expect(await stopResult).toEqual({ wasRunning: false });
  await expect.poll(() => turnStates).toEqual(['cancelled', 'finished']);
});

test.each([
  ['a lost socket', () => undefined],
  ['a relaunch', (device) => device.relaunch()],
])('a message that a stop overtook is resent after %s only by retry', async (_title, interrupt) => {
  const { companion, session, device, send, getEntries } = await setUpOutbox();
  device.proxy.blackhole('toServer');
  const { entry } = send('look', { attachments: [createImage(2_000_000)] });
  device.host.channel.request('session.cancel', { sessionId: session.id }).catch(() => undefined);
  await expect.poll(() => [...device.storedItems.values()].join()).toContain('session.cancel');

  device.proxy.disconnect();
  device.proxy.restore();
  await interrupt(device);
  await expect.poll(getEntries).toMatchObject([{ state: 'notDelivered' }]);
  device.host.reconnect();
  await waitForStatus(device.host, 'connected');
  send('later');
  await expect.poll(companion.agent.getPromptTexts).toEqual(['later']);

  device.host.outbox.retry(entry.id);
  await expect.poll(companion.agent.getPromptTexts).toHaveLength(2);
});
