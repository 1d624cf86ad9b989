import type { SpeechSynthesizer } from '@voice-coding/voice';
import { getAppleVoiceQuality, getAppleVoiceRate } from '../apple-voices.ts';
import { createOfflineSynthesizer } from '../offline-synthesizer.ts';
import { isIosSafari } from './ios-safari.ts';
import { runInNextGesture } from './user-gestures.ts';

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
    runInNextGesture(() => browser.speechSynthesis.speak(new browser.SpeechSynthesisUtterance('')));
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
      // eSpeak NG lists about a hundred variants of each voice, named `VOICE+VARIANT`.
      const voices = speechSynthesis
        .getVoices()
        .filter((voice) => isOfflineVoice(voice) && !voice.name.includes('+'));
      // Safari marks every voice as the default.
      const hasDefaultVoice = voices.some((voice) => !voice.default);
      return voices.map((systemVoice) => ({
        id: systemVoice.voiceURI,
        name: systemVoice.name,
        language: systemVoice.lang.replace('_', '-'),
        rank: hasDefaultVoice && systemVoice.default ? Number.MAX_VALUE : rankVoice(systemVoice),
        systemVoice,
      }));
    },
    speak(text, { systemVoice, language }, rate, settle) {
      utterance = new browser.SpeechSynthesisUtterance(text);
      utterance.voice = systemVoice;
      utterance.lang = language;
      utterance.rate = systemVoice.voiceURI.startsWith('com.apple.')
        ? getAppleVoiceRate(rate)
        : rate;
      utterance.onend = () => settle('completed');
      utterance.onerror = ({ error }) =>
        settle(error === 'interrupted' || error === 'canceled' ? 'stopped' : 'failed');
      browser.speechSynthesis.speak(utterance);
    },
    stop: () => browser.speechSynthesis.cancel(),
  });
}

/** Firefox marks the voices of speech-dispatcher as remote; Chromium marks the same ones as local. */
function isOfflineVoice({ localService, voiceURI }: SpeechSynthesisVoice): boolean {
  return localService || voiceURI.startsWith('urn:moz-tts:speechd:');
}

/** By quality, and then by name. */
function rankVoice({ voiceURI, name }: SpeechSynthesisVoice): number {
  return 2 * getAppleVoiceQuality(voiceURI) + Number(PREFERRED_VOICE_NAME.test(name));
}
