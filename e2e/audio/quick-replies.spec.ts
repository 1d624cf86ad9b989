import { concatenateSamples } from '../../apps/mobile/src/platform/speech/web/audio-format.ts';
import { createSilence, readClip } from '../../dev/speech/clips.ts';
import { expect, openSession } from '../fixtures/index.ts';
import { test, waitUntilListening } from './fixtures.ts';

test('with quick replies, speech after a short pause reaches the agent once and whole', async ({
  page,
  companion,
  session,
  audio,
}) => {
  companion.agent.setScript('', []);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Quick replies' }).check();
  await openSession(page, companion, session);
  await waitUntilListening(page);

  await audio.microphone.playSamples(
    concatenateSamples(
      ['run-the-tests', 'explain-what-this-function-does'].flatMap((clipName) => [
        createSilence(450),
        readClip(clipName),
      ]),
    ),
  );

  // A slow machine has no transcript within the pause, and sends one message.
  await expect
    .poll(() => companion.agent.getPromptTexts().join(' '))
    .toMatch(/^run the tests?\W+explain what this function does\W*$/i);
});
