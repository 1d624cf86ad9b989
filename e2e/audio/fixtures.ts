import type { Page } from '@playwright/test';
import { readClip } from '../../dev/speech/clips.ts';
import { expect, test as baseTest } from '../fixtures/index.ts';
import { recordSpeakCalls } from './readout-log.ts';
import { startVirtualAudio, type VirtualAudio } from './virtual-audio.ts';

/** Speech that begins as the microphone opens decides no approval. */
const LEADING_SILENCE_MS = 200;

interface AudioFixtures {
  /** Plays a clip of `dev/speech/clips` into the microphone, once the app listens. */
  sayClip: (clipName: string) => Promise<void>;
  getSpokenTexts: () => string[];
}

export async function waitUntilListening(page: Page): Promise<void> {
  const indicator = page.getByRole('group', { name: 'Voice', exact: true }).last();
  await expect(indicator.getByText('Listening', { exact: true })).toBeVisible({ timeout: 90_000 });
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
      await waitUntilListening(page);
      await page.waitForTimeout(LEADING_SILENCE_MS);
      await audio.microphone.playSamples(readClip(clipName));
    }),
  getSpokenTexts: [
    async ({ page }, use) => {
      const calls = await recordSpeakCalls(page);
      await use(() => calls.map(({ text }) => text));
    },
    { auto: true },
  ],
});
