import type { Locator, Page } from '@playwright/test';
import { readClip } from '../../dev/speech/clips.ts';
import { expect, test as baseTest } from '../fixtures/index.ts';
import { recordSpeakCalls, type SpeakCall } from './readout-log.ts';
import { startVirtualAudio, type VirtualAudio } from './virtual-audio.ts';

/** The app listens for 1.5 s between two readouts, so only a longer period shows that none follows. */
const MIN_LISTENING_DURATION_MS = 1600;
const LISTENING_TIMEOUT_MS = 90_000;
const MIN_AUDIBLE_DURATION_MS = 200;
/** How the app asks whether it has recognized a decision, a command or an answer correctly. */
const CONFIRMATION_QUESTION = /^(Did you (say|mean)|Switch to) .*\?$/;

interface AudioFixtures {
  /** Plays a clip of `dev/speech/clips` into the microphone, once the app has nothing to say. */
  sayClip: (clipName: string) => Promise<void>;
  /**
   * Says a decision, a command or an answer, and "yes" if the app asks: its certainty varies with
   * the microphone's gain and the alignment of the frames. The app's response must match `pattern`.
   */
  sayCommand: (clipName: string, pattern: RegExp) => Promise<void>;
  /** Waits until the speaker has played the start of the latest sentence. */
  waitUntilAudible: () => Promise<void>;
  speakCalls: SpeakCall[];
  getSpokenTexts: () => string[];
}

function getListeningLabel(page: Page): Locator {
  const indicator = page.getByRole('group', { name: 'Voice', exact: true }).last();
  return indicator.getByText('Listening', { exact: true });
}

export async function waitUntilListening(page: Page): Promise<void> {
  await expect(getListeningLabel(page)).toBeVisible({ timeout: LISTENING_TIMEOUT_MS });
}

/** A readout mutes the microphone, so it would cut off the start of a clip. */
async function waitUntilReadoutsEnd(page: Page, speakCalls: SpeakCall[]): Promise<void> {
  let callCount;
  do {
    await waitUntilListening(page);
    callCount = speakCalls.length;
    // The page's own timer fires after the app's, however busy the page is.
    await page.evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
      MIN_LISTENING_DURATION_MS,
    );
  } while (!(await getListeningLabel(page).isVisible()) || speakCalls.length > callCount);
}

/** The production web build on a virtual microphone and speaker. */
export const test = baseTest.extend<AudioFixtures, { audio: VirtualAudio }>({
  appVariant: 'production',
  audio: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      await using audio = await startVirtualAudio();
      await use(audio);
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ audio }, use) => use(audio.launchOptions), { scope: 'worker' }],
  speakCalls: [async ({ page }, use) => use(await recordSpeakCalls(page)), { auto: true }],
  getSpokenTexts: ({ speakCalls }, use) => use(() => speakCalls.map(({ text }) => text)),
  sayClip: ({ page, audio, speakCalls }, use) =>
    use(async (clipName) => {
      await waitUntilReadoutsEnd(page, speakCalls);
      await audio.microphone.playSamples(readClip(clipName));
    }),
  sayCommand: ({ page, audio, speakCalls, getSpokenTexts }, use) =>
    use(async function sayCommand(clipName, pattern) {
      await waitUntilReadoutsEnd(page, speakCalls);
      const previousCount = speakCalls.length;
      const getResponse = (): string[] => getSpokenTexts().slice(previousCount);
      await audio.microphone.playSamples(readClip(clipName));
      await expect.poll(getResponse, `the app responds to ${clipName}`).not.toEqual([]);
      const [firstText = ''] = getResponse();
      // An uncertain "yes" repeats the question, which may be the one of an undo.
      const isRepeated =
        firstText.endsWith('?') && getSpokenTexts().indexOf(firstText) < previousCount;
      if (isRepeated || CONFIRMATION_QUESTION.test(firstText)) await sayCommand('yes', pattern);
      else await expect.poll(() => getResponse().join(' ')).toMatch(pattern);
    }),
  async waitUntilAudible({ audio, speakCalls }, use) {
    using monitor = audio.speaker.startMonitor();
    await use(() =>
      expect
        .poll(() => (monitor.lastSoundAt ?? 0) - (speakCalls.at(-1)?.calledAt ?? Infinity))
        .toBeGreaterThan(MIN_AUDIBLE_DURATION_MS),
    );
  },
});
