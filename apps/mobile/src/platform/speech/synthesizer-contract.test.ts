import { describe, expect, test, vi } from 'vitest';
import { createNativeSynthesizer } from './native/native-synthesizer.ts';
import { createWebSynthesizer } from './web/web-synthesizer.ts';

const OPTIONS = { language: 'en-US', voiceId: null, rate: 0.8 };
const VOICES = [
  { id: 'en-us-network', language: 'en-US', isLocal: false },
  { id: 'fr-fr-network', language: 'fr-FR', isLocal: false },
  { id: 'de-de-local', language: 'de-DE', isLocal: true },
  { id: 'en-gb-local', language: 'en-GB', isLocal: true },
  { id: 'en-us-local', language: 'en-US', isLocal: true },
];

function createWebPlatform(engine) {
  const voices = VOICES.map(({ id, language, isLocal }) => ({
    voiceURI: id,
    name: id,
    lang: language,
    localService: isLocal,
  }));
  return createWebSynthesizer({
    navigator: {},
    SpeechSynthesisUtterance: function (text) {
      this.text = text;
    },
    speechSynthesis: {
      getVoices: () => voices,
      cancel: engine.stop,
      speak({ text, voice, rate, onend, onerror }) {
        const fail = () => onerror({ error: 'synthesis-failed' });
        engine.speak({ text, voiceId: voice.voiceURI, rate, complete: onend, fail });
      },
    },
  });
}

function createNativePlatform(platform, engine) {
  // iOS lists installed voices only.
  const voices = VOICES.filter(({ isLocal }) => isLocal || platform === 'android');
  const speech = {
    getAvailableVoicesAsync: async () =>
      voices.map(({ id, language }) => ({ identifier: id, name: id, language })),
    stop: engine.stop,
    speak: (text, { voice, rate, onDone, onError }) =>
      engine.speak({ text, voiceId: voice, rate, complete: onDone, fail: onError }),
  };
  return createNativeSynthesizer(speech, platform);
}

describe.each([
  ['web', createWebPlatform],
  ['iOS', (engine) => createNativePlatform('ios', engine)],
  ['Android', (engine) => createNativePlatform('android', engine)],
])('%s', (_name, createSynthesizer) => {
  function speak(text, options = {}) {
    const { promise: engineCall, resolve } = Promise.withResolvers();
    const engine = { speak: vi.fn(resolve), stop: vi.fn() };
    const synthesizer = createSynthesizer(engine);
    return {
      synthesizer,
      engine,
      engineCall,
      playback: synthesizer.speak(text, { ...OPTIONS, ...options }),
    };
  }

  test('lists the offline voices of the language, its region first', async () => {
    const voices = await createSynthesizer({}).listVoices('en-US');
    expect(voices.map(({ id }) => id)).toEqual(['en-us-local', 'en-gb-local']);
  });

  test('speaks tags audibly, with the chosen voice and rate', async () => {
    const { engineCall, playback } = speak('Wrap <Button>.', { voiceId: 'en-gb-local' });
    const call = await engineCall;
    expect(call).toMatchObject({ text: 'Wrap Button tag.', voiceId: 'en-gb-local', rate: 0.8 });
    call.complete();
    expect(await playback.result).toBe('completed');
  });

  test('never uses a network voice', async () => {
    const { engineCall } = speak('Done.', { voiceId: 'en-us-network' });
    expect((await engineCall).voiceId).toBe('en-us-local');

    const { engine, playback } = speak('Fini.', { language: 'fr-FR' });
    expect(await playback.result).toBe('noOfflineVoice');
    expect(engine.speak).not.toHaveBeenCalled();
  });

  test('reports an engine error', async () => {
    const { engineCall, playback } = speak('Done.');
    (await engineCall).fail();
    expect(await playback.result).toBe('failed');
  });

  test('stays silent when stopped while the voices load', async () => {
    const { synthesizer, engine, playback } = speak('Done.');
    playback.stop();
    await synthesizer.listVoices('en-US');
    expect(await playback.result).toBe('stopped');
    expect(engine.stop).toHaveBeenCalledOnce();
    expect(engine.speak).not.toHaveBeenCalled();
  });
});

test.each([
  ['ios', 4 / 3],
  ['android', 2],
])('%s speaks twice as fast at the engine rate %d', async (platform, expectedRate) => {
  const { promise: engineCall, resolve: speak } = Promise.withResolvers();
  createNativePlatform(platform, { speak }).speak('Done.', { ...OPTIONS, rate: 2 });
  expect((await engineCall).rate).toBeCloseTo(expectedRate);
});
