import { chromium } from '@playwright/test';
import { expect, openSession, pairPage } from '../fixtures/index.ts';
import { getVoiceIndicator } from '../fixtures/voice-indicator.ts';
import { test } from './fixtures.ts';

test('shows progress while the models load, and recovers from a failed download', async ({
  pairedPage: page,
  companion,
  sayClip,
}) => {
  const { promise: failure, resolve: failDownload } = Promise.withResolvers();
  await page.route('**/chunks/silero-*', (route) => failure.then(() => route.abort()), {
    times: 1,
  });
  await openSession(page, companion, await companion.createSession());
  await expect(page.getByRole('progressbar', { name: /speech/i })).toBeVisible();

  failDownload();
  await sayClip('run-the-tests');
  await expect
    .poll(companion.agent.getPromptTexts)
    .toEqual([expect.stringMatching(/^run the test/i)]);
});

test('starts the whole conversation with one tap where the browser demands a gesture', async ({
  pairedPage: page,
  companion,
  sayClip,
  getSpokenTexts,
}) => {
  // Chromium demands no gesture from a page that captures audio, so it imitates Safari on iOS.
  await page.addInitScript(() => {
    delete window.MediaStreamTrackProcessor;
    navigator.standalone = false;
  });
  const session = await companion.createSession();
  await openSession(page, companion, session);
  await expect(getVoiceIndicator(page)).toContainText('Tap to start');
  await companion.request('user.message', { sessionId: session.id, text: 'Hello' });
  await expect(page.getByRole('article', { name: 'Agent' })).toBeVisible();
  expect(getSpokenTexts()).toEqual([]);

  await page.getByRole('button', { name: 'Start listening' }).click();
  await expect.poll(getSpokenTexts).toContain('You said: Hello');
  await sayClip('run-the-tests');
  await expect
    .poll(companion.agent.getPromptTexts)
    .toEqual(['Hello', expect.stringMatching(/^run the test/i)]);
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
  await expect(getVoiceIndicator(page)).toContainText('Idle');
});
