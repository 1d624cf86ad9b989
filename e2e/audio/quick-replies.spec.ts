import { concatenateSamples } from '../../apps/mobile/src/platform/speech/web/audio-format.ts';
import { createSilence, readClip } from '../../dev/speech/clips.ts';
import { expect, openSession } from '../fixtures/index.ts';
import { test, waitUntilListening } from './fixtures.ts';

/**
 * Holds the detection worker's frames while the recognition worker has a call. The endpointer counts
 * silence in frames, so a transcript is ready within a pause however slow the machine is.
 */
function pauseDetectionDuringRecognition() {
  const pendingCallIds = new Set();
  const deferredCalls = [];
  window.Worker = class extends Worker {
    constructor(url, options) {
      super(url, options);
      this.url = String(url);
      this.addEventListener('message', ({ data }) => {
        if (!pendingCallIds.delete(data.id) || pendingCallIds.size > 0) return;
        for (const sendCall of deferredCalls.splice(0)) sendCall();
      });
    }

    postMessage(message, transferables) {
      const sendCall = () => super.postMessage(message, transferables);
      if (this.url.includes('recognition-worker')) pendingCallIds.add(message.id);
      if (this.url.includes('detection-worker') && pendingCallIds.size > 0) {
        deferredCalls.push(sendCall);
      } else {
        sendCall();
      }
    }
  };
}

test('with quick replies, a request is sent in a short pause, and the speech after it follows once and whole', async ({
  page,
  companion,
  session,
  audio,
}) => {
  companion.agent.setScript('', []);
  await page.addInitScript(pauseDetectionDuringRecognition);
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
