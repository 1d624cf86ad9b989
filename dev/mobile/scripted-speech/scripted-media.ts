import { createEmitter } from '@voice-coding/protocol';
import type {
  AudioRoute,
  BackgroundSupport,
  MediaButton,
  MediaPlatform,
  MediaSessionListener,
} from '@voice-coding/voice';

export interface ScriptedMedia extends MediaPlatform {
  hasSession: () => boolean;
  /** Like a real button, it reaches the app only during a session. */
  pressButton: (button: MediaButton) => void;
  setInterrupted: (isInterrupted: boolean) => void;
  setAudioRoute: (route: AudioRoute) => void;
}

export function createScriptedMedia(backgroundSupport: BackgroundSupport): ScriptedMedia {
  const routeChanges = createEmitter();
  let audioRoute: AudioRoute = backgroundSupport === 'phone' ? 'headset' : 'unknown';
  let listener: MediaSessionListener | null = null;
  return {
    backgroundSupport,
    getAudioRoute: () => audioRoute,
    onAudioRouteChange: routeChanges.subscribe,
    startSession(sessionListener) {
      listener = sessionListener;
      return () => (listener = null);
    },
    hasSession: () => listener !== null,
    pressButton: (button) => listener?.onButton(button),
    setInterrupted: (isInterrupted) => listener?.onInterruption(isInterrupted),
    setAudioRoute(route) {
      audioRoute = route;
      routeChanges.emit();
    },
  };
}
