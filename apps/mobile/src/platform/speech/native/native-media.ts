import type { Clock, Dispose } from '@voice-coding/protocol';
import type { MediaPlatform } from '@voice-coding/voice';
import { requireNativeModule } from 'expo';
import { setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { createBackgroundTaskRunner } from './background-task.ts';
import { startLockScreenPlayers } from './lock-screen-players.ts';
import type { PhonePlatform } from './session-runner.ts';

/** The interface of `AudioRouteModule` in `modules/background-audio`. */
interface AudioRouteModule {
  hasHeadset: () => boolean;
  addListener: (eventName: 'change', listener: () => void) => { remove: () => void };
}

export function createNativeMedia(platform: PhonePlatform, clock: Clock): MediaPlatform {
  const routeModule = requireNativeModule<AudioRouteModule>('AudioRoute');
  const startBackgroundTask = platform === 'android' ? createBackgroundTaskRunner() : undefined;
  // Set once, before any capture: on iOS it replaces the audio session's category.
  setAudioModeAsync({
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  }).catch((error: unknown) => console.error('setAudioModeAsync failed', error));

  /** Android reports no event when the user selects another output, so leaving the app counts too. */
  function onAudioRouteChange(listener: () => void): Dispose {
    const subscriptions = [
      routeModule.addListener('change', listener),
      AppState.addEventListener('change', listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  return {
    backgroundSupport: 'phone',
    getAudioRoute: () => (routeModule.hasHeadset() ? 'headset' : 'loudspeaker'),
    onAudioRouteChange,
    startSession(listener) {
      const stopBackgroundTask = startBackgroundTask?.();
      const players = startLockScreenPlayers(platform, clock, listener);
      let hadHeadset = routeModule.hasHeadset();
      // Both systems pause all players when a headset disconnects, and iOS would then suspend the app.
      const subscriptions = [
        routeModule.addListener('change', () => {
          if (hadHeadset && !routeModule.hasHeadset()) players.resume();
          hadHeadset = routeModule.hasHeadset();
        }),
        AppState.addEventListener('change', players.resume),
      ];
      return () => {
        for (const subscription of subscriptions) subscription.remove();
        players.stop();
        stopBackgroundTask?.();
      };
    },
  };
}
