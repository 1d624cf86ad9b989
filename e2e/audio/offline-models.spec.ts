import { FAKE_MICROPHONE_ARGS, getChromiumLaunchOptions } from '../fixtures/chromium.ts';
import { expect, openSession, pairPage } from '../fixtures/index.ts';
import { test } from '../fixtures/public-origin.ts';
import { waitUntilListening } from './fixtures.ts';

const { executablePath, args } = await getChromiumLaunchOptions();

test.use({
  appVariant: 'production',
  launchOptions: {
    executablePath,
    args: [...args, ...FAKE_MICROPHONE_ARGS, '--ignore-certificate-errors'],
  },
});

test('loads the cached speech models while the companion is unreachable', async ({
  page,
  companion,
  publicOrigin,
}) => {
  await pairPage(page, companion, publicOrigin);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await openSession(page, companion, await companion.createSession());
  await waitUntilListening(page);

  await companion.stop();
  await page.reload();
  await waitUntilListening(page);
  // Each thread of the recognizer is a worker with the same URL.
  await expect.poll(() => new Set(page.workers().map((worker) => worker.url())).size).toBe(2);
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
});
