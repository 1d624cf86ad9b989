import { createUtteranceListener } from '@voice-coding/voice';
import { describe, expect, test } from 'vitest';
import { createVirtualClock } from '../../../../../dev/simulation/virtual-clock.ts';
import { readClip } from '../../../../../dev/speech/clips.ts';
import { createFakeMicrophone } from '../../../../../dev/speech/fake-microphone.ts';
import {
  createFakeRecognitionModule,
  SYSTEM_BEHAVIORS,
} from '../../../../../dev/speech/fake-recognition-module.ts';
import { loadNodeSpeechModels } from '../../../../../dev/speech/node-speech-models.ts';
import { createNativeRecognizer } from './native/native-recognizer.ts';
import { SAMPLE_RATE } from './web/audio-format.ts';
import { createWebRecognizer } from './web/web-recognizer.ts';

const models = await loadNodeSpeechModels();

function createWebPlatform(clock) {
  const microphone = createFakeMicrophone(clock);
  const loadModels = () => Promise.resolve(models);
  return {
    recognizer: createWebRecognizer({ ...microphone, loadModels, clock }),
    speak(text) {
      const samples = readClip(text.replaceAll(' ', '-').replace("'", ''));
      microphone.playSamples(samples);
      return (1000 * samples.length) / SAMPLE_RATE;
    },
    denyPermission: () => microphone.setStatus('permissionDenied'),
    setCallActive: (isActive) => microphone.setStatus(isActive ? 'interruption' : 'ready'),
    isMicrophoneOpen: microphone.isOpen,
  };
}

function createNativePlatform(behavior, clock) {
  const { recognitionModule, device } = createFakeRecognitionModule(behavior, clock);
  return {
    recognizer: createNativeRecognizer(recognitionModule, behavior.androidApiLevel, clock),
    speak: device.speak,
    denyPermission: () => (device.isPermitted = false),
    setCallActive(isActive) {
      const errorCode = behavior.androidApiLevel ? 'audio-capture' : 'interrupted';
      device.startError = isActive ? errorCode : null;
      if (isActive) device.failSession(errorCode);
    },
    isMicrophoneOpen: device.isCapturing,
  };
}

const PLATFORMS = [
  ['web', createWebPlatform],
  ...Object.entries(SYSTEM_BEHAVIORS).map(([name, behavior]) => [
    name,
    (clock) => createNativePlatform(behavior, clock),
  ]),
];

describe.each(PLATFORMS)('%s', (platformName, createPlatform) => {
  async function startListening(settings = {}) {
    const clock = createVirtualClock();
    const platform = createPlatform(clock);
    const events = [];
    const listener = createUtteranceListener({
      recognizer: platform.recognizer,
      clock,
      settings: {
        language: 'en-US',
        sensitivity: 'medium',
        vocabulary: [],
        expectsDecision: false,
        ...settings,
      },
      onEvent: (event) => events.push(event),
    });
    listener.start();
    await clock.advance(400);
    return {
      ...platform,
      clock,
      listener,
      events,
      say: (text, silenceMs = 1400) => clock.advance(platform.speak(text) + silenceMs),
      getStatus: () => events.findLast(({ availability }) => availability).availability.status,
      getTranscripts: () =>
        events.flatMap(
          ({ utterance }) => utterance?.transcript.toLowerCase().replace(/[.,]/g, '') ?? [],
        ),
    };
  }

  test('gives one utterance per sentence, with partial transcripts before its end', async () => {
    const { say, events, getTranscripts } = await startListening();
    await say('run the tests');
    await say('explain what this function does', 0);
    expect(events.findLast(({ type }) => type === 'partial').transcript).toMatch(/^explain what/i);
    expect(getTranscripts()).toEqual(['run the tests']);
  });

  test('joins long speech across its pauses', async () => {
    const { say, clock, getTranscripts } = await startListening();
    const sentences = [
      'explain what this function does',
      'undo the last change and try again',
      'run the tests and tell me what failed',
    ];
    for (const sentence of sentences) await say(sentence, 400);
    await clock.advance(1000);
    expect(getTranscripts()).toEqual([sentences.join(' ')]);
  });

  test('delivers a request early where it can measure silence, and then the rest', async () => {
    const { say, getTranscripts } = await startListening({
      prefersSpeed: true,
      canEndEarly: () => true,
    });
    const sentences = ['undo the last change and try again', 'explain what this function does'];
    const hasFrames = SYSTEM_BEHAVIORS[platformName]?.volumeMeter !== null;
    await say(sentences[0], 480);
    expect(getTranscripts()).toEqual(hasFrames ? [sentences[0]] : []);
    await say(sentences[1]);
    expect(getTranscripts()).toEqual(hasFrames ? sentences : [sentences.join(' ')]);
  });

  test('recognizes the decision words, and keeps a negation', async () => {
    const { say, getTranscripts } = await startListening({ expectsDecision: true });
    const phrases = ['approve', "don't approve", 'reject'];
    for (const phrase of phrases) await say(phrase);
    expect(getTranscripts()).toEqual(phrases);
  });

  test('hears nothing of what is spoken while muted', async () => {
    const { say, listener, clock, getTranscripts } = await startListening();
    listener.setMuted(true);
    await say('approve', 0);
    listener.setMuted(false);
    await clock.advance(100);
    await say('run the tests');
    expect(getTranscripts()).toEqual(['run the tests']);
  });

  test('marks an utterance that began while muted', async () => {
    const { say, speak, listener, clock, events } = await startListening({ expectsDecision: true });
    await clock.advance(1000);
    await say('approve');
    listener.setMuted(true);
    speak('run the tests');
    await clock.advance(150);
    listener.setMuted(false);
    await clock.advance(2500);
    expect(events.flatMap(({ utterance }) => utterance?.isStartClipped ?? [])).toEqual([
      false,
      true,
    ]);
  });

  test('suspends during a call and resumes by itself', async () => {
    const { say, clock, setCallActive, getStatus, getTranscripts } = await startListening();
    setCallActive(true);
    await clock.advance(10_000);
    expect(getStatus()).toBe('suspended');
    setCallActive(false);
    await clock.advance(6000);
    await say('run the tests');
    expect(getTranscripts()).toEqual(['run the tests']);
  });

  test('reports a denied permission', async () => {
    const { listener, clock, denyPermission, getStatus } = await startListening();
    denyPermission();
    listener.start();
    await clock.advance(100);
    expect(getStatus()).toBe('permissionDenied');
  });

  test('releases the microphone, also when stopped while it opens', async () => {
    const { listener, clock, isMicrophoneOpen } = await startListening();
    expect(isMicrophoneOpen()).toBe(true);
    listener.start();
    await clock.advance(50);
    listener.stop();
    await clock.advance(500);
    expect(isMicrophoneOpen()).toBe(false);
  });
});
