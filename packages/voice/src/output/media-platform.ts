import type { Dispose } from '@voice-coding/protocol';

/**
 * What a platform allows while the app is in the background. A `phone` runs only during a media session
 * that began in the foreground. A `desktop` browser keeps running. A phone's browser has `none`.
 */
export type BackgroundSupport = 'phone' | 'desktop' | 'none';

/** Browsers do not report the route. */
export type AudioRoute = 'headset' | 'loudspeaker' | 'unknown';

/** The system considers a session to be playing throughout, so it reports play/pause as `toggle`. */
export type MediaButton = 'toggle' | 'play' | 'skip';

export interface MediaSessionListener {
  onButton: (button: MediaButton) => void;
  /** A call or another app has taken the audio, or has returned it. */
  onInterruption: (isInterrupted: boolean) => void;
}

export interface MediaPlatform {
  backgroundSupport: BackgroundSupport;
  getAudioRoute: () => AudioRoute;
  onAudioRouteChange: (listener: () => void) => Dispose;
  /** Loops inaudible audio, which keeps the app and its timers running and routes the media buttons to it. */
  startSession: (listener: MediaSessionListener) => Dispose;
}
