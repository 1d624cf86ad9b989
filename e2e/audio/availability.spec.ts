import { chromium } from '@playwright/test';
import { expect, openSession, pairPage } from '../fixtures/index.ts';
import { test } from './fixtures.ts';

test('shows progress while the models load, and recovers from a failed download', async ({
  pairedPage: page,
  companion,
  sayClip,
}) => {
  const { promise: failure, resolve: failDownload } = Promise.withResolvers();
  await page.route('**/silero.onnx', (route) => failure.then(() => route.abort()), { times: 1 });
  await openSession(page, companion, await companion.createSession());
  await expect(page.getByRole('progressbar', { name: /speech/i })).toBeVisible();

  failDownload();
  await sayClip('run-the-tests');
  await expect
    .poll(companion.agent.getPromptTexts)
    .toEqual([expect.stringMatching(/^run the test/i)]);
});

test('reports a microphone that the browser denies', async ({ companion, audio }) => {
  const args = audio.launchOptions.args.filter((arg) => arg !== '--use-fake-ui-for-media-stream');
  await using browser = await chromium.launch({
    ...audio.launchOptions,
    args: [...args, '--deny-permission-prompts'],
  });
  const page = await browser.newPage();
  await pairPage(page, companion);
  await openSession(page, companion, await companion.createSession());
  await expect(page.getByRole('alert').filter({ hasText: /microphone/i })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Voice', exact: true })).toContainText('Idle');
});
