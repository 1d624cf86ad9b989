import { setTimeout } from 'node:timers/promises';
import { createChatDriver } from './fixtures/chat-driver.ts';
import { expect, openSession, pairPage } from './fixtures/index.ts';
import { test } from './fixtures/public-origin.ts';
import { readStoredText } from './fixtures/stored-text.ts';

test.use({
  appVariant: 'production',
  // `ignoreHTTPSErrors` does not extend to service workers, and the proxy's certificate is self-signed.
  launchOptions: ({ launchOptions }, use) =>
    use({ ...launchOptions, args: [...launchOptions.args, '--ignore-certificate-errors'] }),
});

test('the web app has a valid manifest whose icons load at their declared sizes', async ({
  page,
  publicOrigin,
}) => {
  await page.goto(publicOrigin);
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);

  expect(errors).toEqual([]);
  expect(display).toBe('standalone');
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const actualSizes = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(actualSizes).toBe(sizes);
  }
});

test('the service worker installs when the scripts load slower than its page timeout', async ({
  page,
  publicOrigin,
}) => {
  let delayedRequestCount = 0;
  await page.context().route('**/_expo/static/js/**', async (route) => {
    if (route.request().serviceWorker()) {
      delayedRequestCount++;
      await setTimeout(3500);
    }
    await route.continue();
  });
  await page.goto(publicOrigin);

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  expect(delayedRequestCount).toBeGreaterThan(0);
});

test('the web app starts without its companion and delivers the queued message later', async ({
  page,
  companion,
  publicOrigin,
}) => {
  await pairPage(page, companion, publicOrigin);
  const session = await companion.createSession();
  await openSession(page, companion, session);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await companion.stop();
  const chat = createChatDriver(page);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await chat.sendMessage('one');
  await expect(chat.getBubbles('You')).toContainText('one');
  await expect.poll(() => readStoredText(page)).toMatch(/text\W+one\b/);

  await page.goto(publicOrigin);
  await page.getByRole('button', { name: companion.project.name }).click();
  await page.getByRole('button', { name: `${session.label}, Last known: Idle` }).click();
  await expect(chat.getBubbles('You')).toContainText('one');

  await companion.start();
  await expect.poll(companion.agent.getPromptTexts, { timeout: 45_000 }).toEqual(['one']);
});
