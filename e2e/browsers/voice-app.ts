import { setTimeout } from 'node:timers/promises';
import { readClip } from '../../dev/speech/clips.ts';
import type { TestCompanion } from '../../dev/test-companion/index.ts';
import type { VirtualAudio } from '../audio/virtual-audio.ts';
import { expect } from '../fixtures/index.ts';
import type { BrowserPage } from './browser-page.ts';

/** Speech that begins as the microphone opens decides no approval. */
const LEADING_SILENCE_MS = 1500;

/** Records the sentences that were spoken to their end, the wake locks and any interruption. */
export const RECORDING_SCRIPT = `{
  const record = (window.record = { spokenTexts: [], wakeLocks: [], wasInterrupted: false });
  const { speak } = SpeechSynthesis.prototype;
  SpeechSynthesis.prototype.speak = function (utterance) {
    utterance.addEventListener('end', () => record.spokenTexts.push(utterance.text));
    speak.call(this, utterance);
  };
  const { request } = WakeLock.prototype;
  WakeLock.prototype.request = async function (type) {
    const sentinel = await request.call(this, type);
    record.wakeLocks.push(sentinel);
    return sentinel;
  };
  new MutationObserver(() => {
    record.wasInterrupted ||= /Audio was interrupted/.test(document.body?.textContent);
  }).observe(document, { subtree: true, childList: true, characterData: true });
}`;

export interface VoiceApp {
  /** Pairs by PIN, and loads the URL of a new session. */
  openSession: () => Promise<void>;
  reloadPage: () => Promise<void>;
  waitForText: (pattern: RegExp) => Promise<void>;
  getSpokenText: () => Promise<string>;
  /** Plays a clip of `dev/speech/clips` into the microphone, once the app listens. */
  sayClip: (clipName: string) => Promise<void>;
}

/** `page` must run `RECORDING_SCRIPT`. */
export function createVoiceApp(
  page: BrowserPage,
  audio: VirtualAudio,
  companion: TestCompanion,
): VoiceApp {
  // Unlike `expect.poll`, `toPass` tolerates an evaluation that a navigation aborts.
  const waitForValue = (expression: string, pattern: RegExp): Promise<void> =>
    expect(async () => {
      expect(String(await page.evaluateExpression(expression)), expression).toMatch(pattern);
    }).toPass();
  const waitForText = (pattern: RegExp): Promise<void> =>
    waitForValue('document.body.innerText', pattern);

  return {
    async openSession() {
      await page.openUrl(`${companion.webUrl}/pair?pin=${await companion.createPin()}`);
      await waitForText(/Desktop address/i);
      await page.clickElement('[aria-label="Pair"]');
      await waitForText(/^Projects$/im);
      const { hostId } = companion.getCompanion().transport;
      const session = await companion.createSession();
      await page.openUrl(`${companion.webUrl}/hosts/${hostId}/sessions/${session.id}`);
      await waitForValue('location.pathname', new RegExp(session.id));
      await waitForValue('speechSynthesis.getVoices().length > 0', /true/);
    },
    async reloadPage() {
      await page.startReload();
      await waitForValue('performance.getEntriesByType("navigation")[0].type', /reload/);
    },
    waitForText,
    getSpokenText: async () =>
      String(await page.evaluateExpression('record.spokenTexts.join(" ")')),
    async sayClip(clipName) {
      await waitForText(/^Listening$/im);
      await setTimeout(LEADING_SILENCE_MS);
      await audio.microphone.playSamples(readClip(clipName));
    },
  };
}
