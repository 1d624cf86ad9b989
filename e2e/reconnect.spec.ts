import { createSessionDriver } from '../dev/test-companion/session-driver.ts';
import { expect } from './fixtures/index.ts';
import { test as proxiedTest } from './fixtures/proxied-test.ts';
import { readStoredText } from './fixtures/stored-text.ts';
import { getVoiceIndicator } from './fixtures/voice-indicator.ts';

const test = proxiedTest.extend({
  banner: ({ page }, use) => use(page.getByRole('alert').getByText('Reconnecting…')),
});

test.beforeEach(async ({ page, session }) => {
  await expect(page.getByText('No messages yet'), `${session.label} is loaded`).toBeVisible();
});

test('acceptance 11: messages queued offline are delivered in order after the reconnect', async ({
  chat,
  companion,
  tcpProxy,
  banner,
}) => {
  const texts = ['one', 'two', 'three'];
  tcpProxy.disconnect();
  await expect(banner).toBeVisible();
  for (const text of texts) await chat.sendMessage(text);
  await expect(chat.getBubbles('You').getByText('Waiting for connection')).toHaveCount(3);
  expect(companion.agent.getPromptTexts()).toEqual([]);

  tcpProxy.restore();
  await expect(banner).toBeHidden();
  await expect(chat.getBubbles('Agent')).toHaveCount(3);
  expect(await chat.getBubbleTexts('You')).toEqual(texts);
  expect(companion.agent.getPromptTexts()).toEqual(texts);
});

test('the chat says "Working…" only while it is connected', async ({
  page,
  chat,
  companion,
  tcpProxy,
}) => {
  companion.agent.setScript('', [{ type: 'wait' }]);
  const indicator = page.getByRole('log', { name: 'Messages' }).getByText('Working…');
  await chat.sendMessage('work');
  await expect(indicator).toBeVisible();

  tcpProxy.disconnect();
  await expect(indicator).toBeHidden();
  tcpProxy.restore();
  await expect(indicator).toBeVisible();
});

test('the refusal of a 21st message disappears once the outbox has room', async ({
  page,
  chat,
  tcpProxy,
  banner,
}) => {
  tcpProxy.disconnect();
  await expect(banner).toBeVisible();
  for (let index = 0; index <= 20; index++) {
    await chat.input.fill(`message ${index}`);
    await chat.input.press('Enter');
  }
  const refusal = page.getByText('20 messages are already waiting');
  await expect(refusal).toBeVisible();

  tcpProxy.restore();
  await expect(refusal).toBeHidden({ timeout: 45_000 });
  await expect(chat.input).toHaveValue('message 20');
});

test('a reply that continues offline appears once, in order', async ({
  page,
  session,
  chat,
  speech,
  companion,
  tcpProxy,
  banner,
}) => {
  const texts = Array.from({ length: 10 }, (_, index) => `part ${index + 1}`);
  const replies = texts.map((text) => ({ type: 'reply', text }));
  companion.agent.setScript('', replies.toSpliced(3, 0, { type: 'wait' }));
  const { host } = await companion.pairClient();
  await chat.sendMessage('count');
  await expect(chat.getBubbles('Agent')).toHaveCount(3);

  tcpProxy.disconnect();
  await expect(banner).toBeVisible();
  companion.agent.releaseGate();
  await expect.poll(() => host.stores.sessions.getState().get(session.id).status).toBe('finished');
  tcpProxy.restore();

  await expect.poll(() => chat.getBubbleTexts('Agent')).toEqual(texts);
  await expect(page.getByText('Finished', { exact: true })).toBeVisible();
  const spokenParts = (await speech.getSpokenTexts()).filter((text) => text.startsWith('part'));
  expect(spokenParts).toContain('part 1');
  expect(spokenParts).toEqual([...new Set(spokenParts)]);
});

test('20 queued messages survive a relaunch, and the 21st is refused', async ({
  page,
  chat,
  companion,
  tcpProxy,
  banner,
}) => {
  test.slow();
  const texts = Array.from({ length: 20 }, (_, index) => `message ${index + 1}`);
  tcpProxy.disconnect();
  await companion.stop();
  await expect(banner).toBeVisible();
  for (const text of [...texts, 'message 21']) await chat.sendMessage(text);
  await expect(page.getByText('20 messages are already waiting')).toBeVisible();
  await expect(chat.input).toHaveValue('message 21');
  await expect.poll(() => readStoredText(page)).toMatch(/text\W+message 20/);
  await expect.poll(() => readStoredText(page)).toContain('message 21');

  // The companion serves the page again, while the proxy still keeps the socket from it.
  await companion.start();
  await page.reload();
  await expect(chat.getBubbles('You')).toContainText(texts);
  await expect(page.getByText('message 20', { exact: true })).toBeInViewport();
  await expect(chat.input).toHaveValue('message 21');

  tcpProxy.restore();
  await expect(chat.getBubbles('Agent').getByText('You said: message 20')).toBeInViewport();
  expect(companion.agent.getPromptTexts()).toEqual(texts);
});

test('Retry after a lost ack delivers the message once', async ({
  page,
  chat,
  companion,
  tcpProxy,
}) => {
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('No messages yet')).toBeVisible();
  tcpProxy.blackhole('toClient');
  await chat.sendMessage('run the tests');
  await expect.poll(companion.agent.getPromptTexts).toEqual(['run the tests']);

  await page.clock.fastForward(10_000);
  await expect(chat.getBubbles('You')).toContainText('Not delivered');
  await chat.getBubbles('You').getByRole('button', { name: 'Retry' }).click();
  tcpProxy.restore();
  await page.clock.fastForward(30_000);

  await expect(chat.getBubbles('Agent')).toHaveText(['You said: run the tests']);
  await expect(chat.getBubbles('You')).toHaveText(['run the tests']);
  expect(companion.agent.getPromptTexts()).toEqual(['run the tests']);
});

function setVisibility(page, value) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

/** No timer fires afterwards, so neither a heartbeat nor a backoff delay can replace a socket. */
async function pauseClock(page) {
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
}

for (const { title, dispatchEvents } of [
  {
    title: 'a wake',
    async dispatchEvents(page) {
      await setVisibility(page, 'hidden');
      await setVisibility(page, 'visible');
    },
  },
  {
    title: 'a network change',
    dispatchEvents: (page) => page.evaluate(() => window.dispatchEvent(new Event('online'))),
  },
]) {
  test(`${title} replaces a half-open socket at once`, async ({
    page,
    chat,
    companion,
    tcpProxy,
  }) => {
    await pauseClock(page);
    tcpProxy.blackhole();
    tcpProxy.restore();
    await chat.sendMessage('run the tests');
    await expect(chat.getBubbles('You')).toContainText('Sending');
    expect(companion.agent.getPromptTexts()).toEqual([]);

    await dispatchEvents(page);

    await expect.poll(companion.agent.getPromptTexts).toEqual(['run the tests']);
    await expect.poll(tcpProxy.getUpstreamCount).toBe(1);
  });
}

test('voice listens only in the foreground, and again after a wake', async ({
  page,
  speech,
  companion,
}) => {
  await expect.poll(speech.getCaptureHints).not.toBeNull();
  await setVisibility(page, 'hidden');
  await expect.poll(speech.getCaptureHints).toBeNull();
  await expect(getVoiceIndicator(page)).toContainText('Idle');

  await setVisibility(page, 'visible');
  await speech.say('run the tests');
  await expect.poll(companion.agent.getPromptTexts).toEqual(['run the tests']);
  await expect.poll(speech.getSpokenTexts).toContain('You said: run the tests');
});

test('tasks open offline from the cache, and then synchronize', async ({
  page,
  companion,
  tcpProxy,
}) => {
  const projectId = companion.project.id;
  const createTask = (description) => companion.request('task.create', { projectId, description });
  await createTask('Cached');
  await page.goto(
    `/hosts/${companion.getCompanion().transport.hostId}/projects/${projectId}/tasks`,
  );
  await expect(page.getByRole('group', { name: 'Cached' })).toBeVisible();
  await expect.poll(() => readStoredText(page)).toContain('Cached');

  tcpProxy.disconnect();
  await createTask('Missed');
  await page.reload();
  await expect(page.getByRole('group', { name: 'Cached' })).toBeVisible();
  await expect(page.getByText('Waiting for your desktop…')).toBeVisible();

  tcpProxy.restore();
  await expect(page.getByRole('group', { name: 'Missed' })).toBeVisible();
  await expect(page.getByText('Waiting for your desktop…')).toBeHidden();
});

test('a failed write on the device is shown, and repeated until it succeeds', async ({
  page,
  chat,
  tcpProxy,
  banner,
}) => {
  const storageBanner = page.getByRole('alert').getByText('This device can’t save');
  tcpProxy.disconnect();
  await expect(banner).toBeVisible();
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('the quota is exceeded', 'QuotaExceededError');
    };
  });
  await chat.sendMessage('queued');
  await chat.input.fill('draft');
  await expect(storageBanner).toBeVisible();

  await originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  await expect(storageBanner).toBeHidden();
  await page.reload();
  await expect(chat.getBubbles('You')).toContainText(['queued']);
  await expect(chat.input).toHaveValue('draft');
});

test('announces a pairing and an agent that were added while the app was closed', async ({
  page,
  companion,
}) => {
  const url = page.url();
  await companion.pairClient({ deviceName: 'Tablet' });
  await expect(page.getByText('“Tablet” was paired')).toBeVisible();
  await page.goto('about:blank');
  await companion.pairClient({ deviceName: 'Laptop' });
  await companion.request('agent.add', { name: 'Local', command: 'local-agent', args: [] });

  await page.goto(url);
  await expect(page.getByText(/“Laptop” was paired.+“Local” was added/)).toBeVisible();
});

test('cached messages open offline, are not read aloud, and are replaced by the latest page', async ({
  page,
  session,
  chat,
  speech,
  companion,
  tcpProxy,
  banner,
}) => {
  companion.agent.setScript('read', [
    { type: 'read', path: 'src/parser.ts' },
    { type: 'reply', text: 'The parser is fine.' },
  ]);
  companion.agent.setScript('recite', [{ type: 'history', messageCount: 200 }]);
  await chat.sendMessage('read');
  await expect(page.getByText('Finished', { exact: true })).toBeVisible();
  await expect.poll(() => readStoredText(page)).toContain('toolCall');

  tcpProxy.disconnect();
  await page.reload();
  await expect(banner).toBeVisible();
  await expect(chat.getBubbles('Agent')).toHaveText(['The parser is fine.']);
  await chat.getBubbles('Tool').getByRole('button', { expanded: false }).click();
  await expect(chat.getBubbles('Tool')).toContainText('loads when your desktop is reachable');
  tcpProxy.restore();
  await expect(chat.getBubbles('Tool')).toContainText('SECONDS_PER_UNIT');
  expect(await speech.getSpokenTexts()).not.toContain('The parser is fine.');

  tcpProxy.disconnect();
  await page.reload();
  await expect(chat.getBubbles('Agent')).toHaveText(['The parser is fine.']);
  await createSessionDriver((await companion.pairClient()).host, session.id).runTurn('recite');
  tcpProxy.restore();
  await expect(chat.getBubbles('Agent').getByText('part 200')).toBeInViewport();
});

test('a start whose connection attempt has no answer shows a banner until it connects', async ({
  page,
  tcpProxy,
}) => {
  const connectingBanner = page.getByRole('status').getByText('Connecting…', { exact: true });
  tcpProxy.blackhole();
  await page.reload();
  await expect(connectingBanner).toBeVisible();

  tcpProxy.disconnect();
  tcpProxy.restore();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await expect(connectingBanner).toBeHidden();
});
