import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { systemClock } from '@voice-coding/protocol';
import { requireNativeModule } from 'expo';
import { AppRegistry, AppState, Platform } from 'react-native';
import { createNativeMedia } from '../../apps/mobile/src/platform/speech/native/native-media.ts';
import { createScriptedSpeech } from '../../dev/mobile/scripted-speech/scripted-speech.ts';
import {
  createSession,
  enterText,
  launchAndPair,
  pressControl,
  startCompanionProcess,
} from './app-driver.js';
import { players } from './fake-audio.ts';

jest.mock('expo-audio', () => jest.requireActual('./fake-audio.ts'));

const DECISION_PROMPT = 'Approve or reject this?';
const appStateListeners = new Set();
let companion;

beforeEach(async () => {
  players.clear();
  companion = await startCompanionProcess();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => companion.stop());

function setAppState(state) {
  for (const listener of [...appStateListeners]) listener(state);
}

function setHeadset(hasHeadset) {
  requireNativeModule('AudioRoute').hasHeadset.mockReturnValue(hasHeadset);
  requireNativeModule('AudioRoute').emit('change');
}

const findPlaylist = () => [...players].find((player) => player.isActiveForLockScreen);
const listPlayingStates = () => [...players].map(({ playing }) => playing);

test('runs in the background from a turn’s start to its end, and requests no push token', async () => {
  const { scheduleNotificationAsync } = requireNativeModule('ExpoNotificationScheduler');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const { engines, speaker, microphone } = createScriptedSpeech(systemClock);
  const getSpokenTexts = () => speaker.sentences.map(({ text }) => text);
  await launchAndPair(companion, {
    ...engines,
    media: createNativeMedia(Platform.OS, systemClock),
  });
  await pressControl('button', /^duration-parser/);
  await createSession();

  expect(await screen.findByText(/uses more battery and pauses your music/)).toBeOnTheScreen();
  await pressControl('button', 'Turn on');
  expect(screen.queryByText('Keep running in the background?')).toBeNull();
  expect(
    requireNativeModule('ExpoNotificationPermissionsModule').requestPermissionsAsync,
  ).toHaveBeenCalled();
  expect(players.size).toBe(0);

  await enterText('Message', 'think first');
  await pressControl('button', 'Send');
  await waitFor(() => expect(listPlayingStates()).toEqual([true, true]));
  const taskCount = Platform.OS === 'android' ? 1 : 0;
  expect(requireNativeModule('BackgroundTask').start).toHaveBeenCalledTimes(taskCount);
  const onTaskEnd = jest.fn();
  for (const [, getTask] of registerHeadlessTask.mock.calls) void getTask()().then(onTaskEnd);

  setAppState('background');
  await companion.sendMessage('releaseGate');
  await waitFor(() => expect(getSpokenTexts()).toContain('Open the app to answer.'));
  expect(microphone.getCaptureHints()).toBeNull();
  expect(onTaskEnd).not.toHaveBeenCalled();
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [[identifier, content]] = scheduleNotificationAsync.mock.calls;
  expect(content).toMatchObject({ title: 'Parser', body: 'Waiting for your approval' });

  speaker.sentences.length = 0;
  setAppState('active');
  requireNativeModule('ExpoNotificationsEmitter').emit('onDidReceiveNotificationResponse', {
    notification: { request: { identifier, content } },
  });
  await waitFor(() =>
    expect(
      requireNativeModule('ExpoNotificationPresenter').dismissNotificationAsync,
    ).toHaveBeenCalledTimes(1),
  );
  await waitFor(() => expect(getSpokenTexts()).toContain(DECISION_PROMPT));
  await microphone.say('approve');
  await waitFor(() => expect(getSpokenTexts()).toContain('The parser is fixed.'));

  setAppState('background');
  await waitFor(() => expect(players.size).toBe(0));
  await waitFor(() => expect(onTaskEnd).toHaveBeenCalledTimes(taskCount));
  expect(
    requireNativeModule('ExpoPushTokenManager').getDevicePushTokenAsync,
  ).not.toHaveBeenCalled();
});

test('tells a button from a call and from a disconnected headset', async () => {
  const listener = { onButton: jest.fn(), onInterruption: jest.fn() };
  const media = createNativeMedia(Platform.OS, systemClock);
  const stopSession = media.startSession(listener);
  await waitFor(() => expect(listener.onInterruption).toHaveBeenLastCalledWith(false));

  findPlaylist().pause();
  await waitFor(() => expect(listener.onButton.mock.calls).toEqual([['toggle']]));
  expect(listPlayingStates()).toEqual([true, true]);
  findPlaylist().skipTo(1);
  await waitFor(() => expect(listener.onButton.mock.calls).toEqual([['toggle'], ['skip']]));

  for (const player of players) player.pause();
  await waitFor(() => expect(listener.onInterruption).toHaveBeenLastCalledWith(true));
  expect(listPlayingStates()).toEqual([false, false]);
  for (const player of players) player.play();
  await waitFor(() => expect(listener.onInterruption).toHaveBeenLastCalledWith(false));

  for (const player of players) player.pause();
  setHeadset(false);
  await waitFor(() => expect(listPlayingStates()).toEqual([true, true]));
  expect(media.getAudioRoute()).toBe('loudspeaker');
  expect(listener.onButton).toHaveBeenCalledTimes(2);

  stopSession();
  expect(players.size).toBe(0);
});
