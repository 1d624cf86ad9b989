import { expect, test } from 'vitest';
import { createVirtualClock } from '../../../../../../dev/simulation/virtual-clock.ts';
import {
  createFakeRecognitionModule,
  SYSTEM_BEHAVIORS,
} from '../../../../../../dev/speech/fake-recognition-module.ts';
import { createNativeRecognizer } from './native-recognizer.ts';

const IOS = SYSTEM_BEHAVIORS['iOS 18'];
const ANDROID = SYSTEM_BEHAVIORS['Android without volume events'];
const NO_HINTS = { vocabulary: [], expectsDecision: false };

async function openRecognizer(behavior, deviceState = {}, language = 'en-US') {
  const clock = createVirtualClock();
  const { recognitionModule, device } = createFakeRecognitionModule(behavior, clock);
  Object.assign(device, deviceState);
  const recognizer = createNativeRecognizer(recognitionModule, behavior.androidApiLevel, clock);
  const statuses = [];
  const events = [];
  recognizer.open(language, ({ status }) => statuses.push(status));
  await clock.advance(0);
  const startCapture = (hints = NO_HINTS) =>
    recognizer.startCapture(hints, (event) => events.push(event));
  return { clock, device, statuses, events, startCapture };
}

test.each([
  ['Android 12', { ...ANDROID, androidApiLevel: 32 }, {}, 'en-US', 'unsupported'],
  [
    'a device without an on-device recognizer',
    ANDROID,
    { supportsOnDevice: false },
    'en-US',
    'unsupported',
  ],
  ['an iOS language without an on-device model', IOS, {}, 'de-DE', 'unsupported'],
  ['an unknown language', ANDROID, {}, 'cy-GB', 'unsupported'],
  ['a language that is not installed', ANDROID, {}, 'de-DE', 'needsModelDownload'],
])('fails closed for %s', async (_name, behavior, deviceState, language, expectedStatus) => {
  const { statuses } = await openRecognizer(behavior, deviceState, language);
  expect(statuses).toEqual([expectedStatus]);
});

test.each([
  ['iOS has no model for the system language only', IOS, { supportsOnDevice: false }],
  ['the Android service cannot list its languages', ANDROID, { installedLocales: null }],
])('is ready when %s', async (_name, behavior, deviceState) => {
  expect((await openRecognizer(behavior, deviceState)).statuses).toEqual(['ready']);
});

test('reports a temporarily unavailable iOS recognizer as a failure, which is retried', async () => {
  const { clock, device, statuses, events, startCapture } = await openRecognizer(IOS);
  startCapture();
  await clock.advance(100);
  device.failSession('service-not-allowed', 'Recognizer is unavailable');
  expect(events).toEqual([{ type: 'failure' }]);
  expect(statuses).toEqual(['ready']);
});

test('aborts a session that a duplicate end event orphaned, so that the next one runs', async () => {
  const { clock, device, events, startCapture } = await openRecognizer(IOS);
  startCapture();
  device.emitDuplicateEnd();
  await clock.advance(250);
  expect(events.splice(0)).toEqual([{ type: 'failure' }]);
  expect(device.isCapturing).toBe(false);

  const capture = startCapture();
  await clock.advance(1000);
  await clock.advance(device.speak('run the tests'));
  expect((await capture.finish()).transcript).toBe('run the tests');
});

test('reports the error of the iOS patch as unsupported, without a retry', async () => {
  const { clock, device, statuses, startCapture } = await openRecognizer(IOS, {
    startError: 'language-not-supported',
  });
  startCapture();
  await clock.advance(60_000);
  expect(statuses).toEqual(['ready', 'unsupported']);
  expect(device.startCalls).toHaveLength(1);
});

test('requires on-device recognition and puts the decision words first among 100 hints', async () => {
  const { device, startCapture } = await openRecognizer(IOS);
  const vocabulary = Array.from({ length: 500 }, (_, index) => `symbol${index}`);
  startCapture({ vocabulary, expectsDecision: true });
  expect(device.startCalls).toMatchObject([
    {
      requiresOnDeviceRecognition: true,
      contextualStrings: ['approve', 'reject', ...vocabulary.slice(0, 98)],
    },
  ]);
});

test('replaces a session that timed out or stayed silent, and keeps the transcript', async () => {
  const { clock, device, events, startCapture } = await openRecognizer(ANDROID);
  const capture = startCapture();
  await clock.advance(device.speak('open the'));
  device.failSession('no-speech');
  await clock.advance(31_000);
  await clock.advance(device.speak('parser'));
  expect(device.startCalls).toHaveLength(3);
  expect((await capture.finish()).transcript).toBe('open the parser');
  expect(events).not.toContainEqual({ type: 'failure' });
});
