import type { Dispose } from '@voice-coding/protocol';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { trackUserPresence } from './user-presence';

export interface Lifecycle {
  /** False while the app is in the background, the device is locked or the page is hidden. */
  isForeground: StoreApi<boolean>;
  /** Called when the device joins a network. */
  onNetworkChange: (listener: () => void) => Dispose;
  /** Runs `callback` once: now if the user is at the device, else when they return. */
  runWhenUserIsPresent: (callback: () => void) => Dispose;
}

export function createLifecycle(): Lifecycle {
  // iOS reports `inactive` under a permission prompt or Control Center, where the app still runs.
  const isForeground = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setState(state !== 'background'));
  return {
    isForeground,
    onNetworkChange(listener) {
      // Android repeats the state for every capability change, such as signal strength.
      let previousNetwork: string | undefined;
      const subscription = addNetworkStateListener(({ isConnected, type }) => {
        const network = isConnected ? type : undefined;
        if (isConnected && network !== previousNetwork) listener();
        previousNetwork = network;
      });
      return () => subscription.remove();
    },
    runWhenUserIsPresent: trackUserPresence(),
  };
}
