import type { Locator, Page } from '@playwright/test';
import { readClip } from '../../dev/speech/clips.ts';
import { expect, test as baseTest } from '../fixtures/index.ts';
import { recordSpeakCalls } from './readout-log.ts';
import { startVirtualAudio, type VirtualAudio } from './virtual-audio.ts';

/** The app listens for 1.5 s between two readouts, so only a longer period shows that none follows. */
const MIN_LISTENING_DURATION_MS = 1600;
const LISTENING_TIMEOUT_MS = 90_000;

interface AudioFixtures {
  /** Plays a clip of `dev/speech/clips` into the microphone, once the app has nothing to say. */
  sayClip: (clipName: string) => Promise<void>;
  /** Says the word, and "yes" if the app asks: its certainty varies with the microphone's gain. */
  sayDecision: (word: 'approve' | 'reject') => Promise<void>;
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
async function waitUntilReadoutsEnd(page: Page): Promise<void> {
  do {
    await waitUntilListening(page);
    await page.waitForTimeout(MIN_LISTENING_DURATION_MS);
  } while (!(await getListeningLabel(page).isVisible()));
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
  sayClip: ({ page, audio }, use) =>
    use(async (clipName) => {
      await waitUntilReadoutsEnd(page);
      await audio.microphone.playSamples(readClip(clipName));
    }),
  sayDecision: ({ sayClip, getSpokenTexts }, use) =>
    use(async (word) => {
      const previousCount = getSpokenTexts().length;
      const getResponse = (): string => getSpokenTexts().slice(previousCount).join(' ');
      await sayClip(word);
      await expect.poll(getResponse).toMatch(/Approved\.|Rejected\.|Did you say/);
      if (getResponse().includes(`Did you say ${word}?`)) await sayClip('yes');
    }),
  getSpokenTexts: [
    async ({ page }, use) => {
      const calls = await recordSpeakCalls(page);
      await use(() => calls.map(({ text }) => text));
    },
    { auto: true },
  ],
});
