import { createChatDriver } from './fixtures/chat-driver.ts';
import { expect, openSession, pairPage } from './fixtures/index.ts';
import { test } from './fixtures/public-origin.ts';

test.use({ ignoreHTTPSErrors: true });

test('behind a TLS proxy, the app pairs by PIN and contacts only that origin', async ({
  page,
  companion,
  publicOrigin,
}) => {
  const origins = new Set();
  const recordOrigin = (request) => origins.add(new URL(request.url()).origin);
  page.on('request', recordOrigin).on('websocket', recordOrigin);

  await pairPage(page, companion, publicOrigin);
  await openSession(page, companion, await companion.createSession());
  const chat = createChatDriver(page);
  await chat.sendMessage('hello');

  await expect(chat.getBubbles('Agent')).toContainText('You said: hello');
  expect([...origins]).toEqual([publicOrigin, publicOrigin.replace('https:', 'wss:')]);
});

test('behind a TLS proxy, a desktop token does not pair', async ({
  page,
  companion,
  publicOrigin,
}) => {
  const { token } = await companion.request('pairing.createToken', {});
  await page.goto(`${publicOrigin}/#token=${token}`);
  await expect(page.getByRole('textbox', { name: 'PIN' })).toBeVisible();
  expect(await companion.request('device.list', {})).toEqual({ devices: [] });
});
