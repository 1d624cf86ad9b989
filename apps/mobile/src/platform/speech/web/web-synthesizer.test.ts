import { expect, test } from 'vitest';
import { createWebSynthesizer } from './web-synthesizer.ts';

const SAFARI_VOICES = [
  { name: 'Bad News', voiceURI: 'com.apple.speech.synthesis.voice.BadNews', lang: 'en-US' },
  { name: 'Samantha', voiceURI: 'com.apple.voice.compact.en-US.Samantha', lang: 'en-US' },
  { name: 'Grandpa', voiceURI: 'com.apple.eloquence.de-DE.Grandpa', lang: 'de-DE' },
  { name: 'Anna', voiceURI: 'com.apple.voice.compact.de-DE.Anna', lang: 'de-DE' },
].map((voice) => ({ ...voice, localService: true, default: true }));

function getUtterance(voices, options = {}) {
  const { promise, resolve } = Promise.withResolvers();
  const synthesizer = createWebSynthesizer({
    navigator: {},
    SpeechSynthesisUtterance: Object,
    speechSynthesis: { getVoices: () => voices, speak: resolve },
  });
  synthesizer.speak('Done.', { language: 'en-US', voiceId: null, rate: 2, ...options });
  return promise;
}

test.each([
  ['en-US', 'Samantha'],
  ['de-DE', 'Anna'],
])('selects no novelty voice for %s where every voice is the default', async (language, name) => {
  expect((await getUtterance(SAFARI_VOICES, { language })).voice.name).toBe(name);
});

test('converts the rate for a voice of Safari', async () => {
  expect((await getUtterance(SAFARI_VOICES)).rate).toBeCloseTo(4 / 3);
});

test('selects the only default voice, at the unchanged rate', async () => {
  const voices = ['Samantha', 'Alex'].map((name) => ({
    name,
    voiceURI: name,
    lang: 'en-US',
    localService: true,
    default: name === 'Alex',
  }));
  const { voice, rate } = await getUtterance(voices);
  expect([voice.name, rate]).toEqual(['Alex', 2]);
});

test('accepts a speech-dispatcher voice that Firefox marks as remote', async () => {
  const voiceURI = 'urn:moz-tts:speechd:English%20(America)?en-US';
  const voice = { name: 'English (America)', voiceURI, lang: 'en-US', localService: false };
  expect((await getUtterance([voice])).voice).toBe(voice);
});
