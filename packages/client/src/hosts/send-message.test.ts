import { MAX_MESSAGE_TEXT_BYTES } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { createMemoryStorage, createTestClient } from '../../../../dev/network/test-client.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { sendMessage } from './send-message.ts';

const image = {
  kind: 'drawing',
  mimeType: 'image/png',
  data: 'iVBORw0KGgo=',
  pageUrl: 'http://localhost/',
};

test('pending attachments survive a restart and reach the agent with exactly one message', async ({
  onTestFinished,
}) => {
  const companion = await startTestCompanion();
  const { id: sessionId } = await companion.createSession();
  const { id: otherSessionId } = await companion.createSession('Other');
  const storages = { storage: createMemoryStorage(), secretStorage: createMemoryStorage() };
  const firstLaunch = await companion.pairClient(storages);
  firstLaunch.host.attachments.addAttachment(sessionId, image);
  firstLaunch.host.attachments.addAttachment(sessionId, { ...image, data: 'AAAA' });
  await firstLaunch.client.close();

  const client = await createTestClient(storages);
  onTestFinished(client.close);
  const host = client.hosts.getState().get(firstLaunch.host.id);
  const oversizedText = 'x'.repeat(MAX_MESSAGE_TEXT_BYTES + 1);
  expect(sendMessage(host, { sessionId, text: oversizedText }).ok).toBe(false);
  sendMessage(host, { sessionId: otherSessionId, text: 'other session' });
  for (const text of ['/clear', ' /Clear\n', 'first', 'second'])
    sendMessage(host, { sessionId, text });

  await expect.poll(companion.agent.getPrompts).toHaveLength(3);
  const promptsWithImage = companion.agent.getPrompts().filter(({ images }) => images.length > 0);
  expect(promptsWithImage).toMatchObject([
    { text: expect.stringContaining('first'), images: [{ data: image.data }, { data: 'AAAA' }] },
  ]);
  expect(host.attachments.lists.getState().size).toBe(0);
});

/** Returns a function that ends the preparation by adding `image`. */
function startPreparation(host, sessionId) {
  const { promise, resolve } = Promise.withResolvers();
  const preparation = promise.then(() => host.attachments.addAttachment(sessionId, image));
  void host.attachments.trackPreparation(sessionId, preparation);
  return async () => {
    resolve();
    await expect.poll(() => host.attachments.preparations.getState().size).toBe(0);
  };
}

test('messages wait in order for an attachment that is being prepared, also across a reconnect', async () => {
  const companion = await startTestCompanion();
  const { id: sessionId } = await companion.createSession();
  const { id: otherSessionId } = await companion.createSession('Other');
  const { host } = await companion.pairClient();
  const finishPreparation = startPreparation(host, sessionId);

  const { entry } = sendMessage(host, { sessionId, text: 'discarded' });
  for (const text of ['first', 'second']) sendMessage(host, { sessionId, text });
  host.outbox.discard(entry.id);
  host.reconnect();
  sendMessage(host, { sessionId: otherSessionId, text: 'other session' });
  await expect.poll(companion.agent.getPrompts).toMatchObject([{ text: 'other session' }]);

  await finishPreparation();
  await expect
    .poll(companion.agent.getPrompts)
    .toMatchObject([
      { text: 'other session' },
      { text: expect.stringContaining('first'), images: [{ data: image.data }] },
      { text: 'second', images: [] },
    ]);
  expect(host.attachments.lists.getState().size).toBe(0);
});

test('an attachment that joins a waiting message survives a restart', async ({
  onTestFinished,
}) => {
  const companion = await startTestCompanion();
  const { id: sessionId } = await companion.createSession();
  const storages = { storage: createMemoryStorage(), secretStorage: createMemoryStorage() };
  const firstLaunch = await companion.pairClient(storages);
  const finishPreparation = startPreparation(firstLaunch.host, sessionId);
  firstLaunch.host.connection.setState({ status: 'reconnecting' });
  sendMessage(firstLaunch.host, { sessionId, text: 'first' });
  await finishPreparation();
  expect(firstLaunch.host.outbox.entries.getState()).toMatchObject([{ state: 'queued' }]);
  await firstLaunch.client.close();

  onTestFinished((await createTestClient(storages)).close);
  await expect.poll(companion.agent.getPrompts).toMatchObject([{ images: [{ data: image.data }] }]);
});
