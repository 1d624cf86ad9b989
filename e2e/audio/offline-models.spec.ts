import { FAKE_MICROPHONE_ARGS } from '../fixtures/chromium.ts';
import { expect, openSession, pairPage } from '../fixtures/index.ts';
import { test } from '../fixtures/public-origin.ts';
import { waitUntilListening } from './fixtures.ts';

const BROWSER_ARGS = [...FAKE_MICROPHONE_ARGS, '--ignore-certificate-errors'];

test.use({
  appVariant: 'production',
  launchOptions: ({ launchOptions }, use) =>
    use({ ...launchOptions, args: [...launchOptions.args, ...BROWSER_ARGS] }),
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
  expect(page.workers()).toHaveLength(2);
});
