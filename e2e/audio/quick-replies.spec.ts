import { concatenateSamples } from '../../apps/mobile/src/platform/speech/web/audio-format.ts';
import { createSilence, readClip } from '../../dev/speech/clips.ts';
import { expect, openSession } from '../fixtures/index.ts';
import { test, waitUntilListening } from './fixtures.ts';

test('with quick replies, a request is sent in a short pause, and the speech after it follows once and whole', async ({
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

  // The pause is shorter than the silence that ends a turn, so only a quick reply gives two messages.
  await expect
    .poll(companion.agent.getPromptTexts)
    .toEqual([
      expect.stringMatching(/^run the tests?\W*$/i),
      expect.stringMatching(/^explain what this function does\W*$/i),
    ]);
});
