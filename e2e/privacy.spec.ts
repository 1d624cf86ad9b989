import { createChatDriver } from './fixtures/chat-driver.ts';
import { expect, openSession, test } from './fixtures/index.ts';

test.use({ appVariant: 'production' });

test('the socket holds no message text, file path or PIN, and the page contacts only the companion', async ({
  page,
  context,
  companion,
}) => {
  // These are the frames before WebSocket masking, which would hide plain text from a search.
  const frames = [];
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => {
    requestedUrls.push(socket.url());
    socket.on('framesent', ({ payload }) => frames.push(payload.toString()));
    socket.on('framereceived', ({ payload }) => frames.push(payload.toString()));
  });
  const imageUrl = `http://127.0.0.1:${companion.port}/tracker.png`;
  companion.agent.setScript('', [
    { type: 'edit', path: 'src/confidential-module.ts', newText: 'const confidentialValue = 1;\n' },
    { type: 'reply', text: `Confidential reply ![chart](${imageUrl}) <img src="${imageUrl}">` },
  ]);

  const pin = await companion.createPin();
  await page.goto('/pair');
  await page.getByRole('textbox', { name: 'PIN' }).fill(pin);
  await page.getByRole('button', { name: 'Pair', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
  await openSession(page, companion, await companion.createSession('Confidential session'));
  const chat = createChatDriver(page);
  await chat.sendMessage('confidential request');
  await expect(chat.approvalSheet).toContainText('confidentialValue');
  await chat.decideApproval('Approve');
  await expect(chat.getBubbles('Agent')).toContainText('Confidential reply Image: chart <img');

  const recording = frames.join('\n');
  const decodedFields = recording
    .match(/[\w+/]{16,}/g)
    .map((field) => Buffer.from(field, 'base64'));
  for (const type of ['pair.confirm', 'hello', 'resume']) expect(recording).toContain(type);
  for (const text of [recording, decodedFields.join('\n')]) {
    expect(text).not.toMatch(/confidential/i);
    expect(text).not.toContain(companion.project.name);
    expect(text).not.toMatch(new RegExp(`\\b${pin}\\b`));
  }
  const hosts = requestedUrls
    .filter((url) => /^(http|ws)/.test(url))
    .map((url) => new URL(url).host);
  expect(new Set(hosts)).toEqual(new Set([new URL(companion.webUrl).host]));
});
