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

test("refuses a session's messages until each preparation of an attachment has ended", async () => {
  const companion = await startTestCompanion();
  const { id: sessionId } = await companion.createSession();
  const { id: otherSessionId } = await companion.createSession('Other');
  const { host } = await companion.pairClient();
  const [first, second] = [Promise.withResolvers(), Promise.withResolvers()];
  const [firstResult, secondResult] = [first, second].map(({ promise }) =>
    host.attachments.trackPreparation(sessionId, promise),
  );
  const message = { sessionId, text: 'explain this' };

  first.reject(new Error('decoding failed'));
  await expect(firstResult).rejects.toThrow('decoding failed');
  expect(sendMessage(host, message)).toEqual({ ok: false, reason: 'attachmentNotReady' });
  expect(sendMessage(host, { ...message, sessionId: otherSessionId }).ok).toBe(true);

  second.resolve(host.attachments.addAttachment(sessionId, image));
  await secondResult;
  expect(sendMessage(host, message)).toMatchObject({ entry: { attachments: [image] } });
});
