import type { SpeechSynthesizer } from '@voice-coding/voice';
import { createOfflineSynthesizer } from '../offline-synthesizer.ts';
import { isIosSafari } from './ios-safari.ts';

/** The list is empty while the browser queries the system, and stays empty without an engine. */
const VOICE_LIST_TIMEOUT_MS = 8000;
/** macOS lists novelty voices first; these are the standard ones for American and British English. */
const PREFERRED_VOICE_NAME = /^(Samantha|Daniel)\b/;

export function createWebSynthesizer(browser: typeof window): SpeechSynthesizer {
  let voiceListLoad: Promise<unknown> | undefined;
  // Browsers garbage-collect an unreferenced utterance together with its pending `end` event.
  let utterance: SpeechSynthesisUtterance;

  // Safari on iOS speaks only after a `speak` call in a tap.
  if (isIosSafari(browser.navigator)) {
    const unlockSynthesis = (): void =>
      browser.speechSynthesis.speak(new browser.SpeechSynthesisUtterance(''));
    browser.addEventListener('click', unlockSynthesis, { once: true, capture: true });
  }

  return createOfflineSynthesizer({
    async loadOfflineVoices() {
      const { speechSynthesis } = browser;
      if (speechSynthesis.getVoices().length === 0) {
        await (voiceListLoad ??= new Promise((resolve) => {
          speechSynthesis.addEventListener('voiceschanged', () => {
            if (speechSynthesis.getVoices().length > 0) resolve(undefined);
          });
          setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
        }));
      }
      return (
        speechSynthesis
          .getVoices()
          // eSpeak NG lists about a hundred variants of each voice, named `VOICE+VARIANT`.
          .filter(({ localService, name }) => localService && !name.includes('+'))
          .map((systemVoice) => ({
            id: systemVoice.voiceURI,
            name: systemVoice.name,
            language: systemVoice.lang.replace('_', '-'),
            rank: systemVoice.default ? 2 : Number(PREFERRED_VOICE_NAME.test(systemVoice.name)),
            systemVoice,
          }))
      );
    },
    speak(text, { systemVoice, language }, rate, settle) {
      utterance = new browser.SpeechSynthesisUtterance(text);
      utterance.voice = systemVoice;
      utterance.lang = language;
      utterance.rate = rate;
      utterance.onend = () => settle('completed');
      utterance.onerror = ({ error }) =>
        settle(error === 'interrupted' || error === 'canceled' ? 'stopped' : 'failed');
      browser.speechSynthesis.speak(utterance);
    },
    stop: () => browser.speechSynthesis.cancel(),
  });
}
