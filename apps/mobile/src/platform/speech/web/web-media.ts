import type { MediaButton, MediaPlatform } from '@voice-coding/voice';
import { getInaudibleTrackUri, TRACK_TITLE } from '../inaudible-track.ts';

const BUTTONS = new Map<MediaSessionAction, MediaButton>([
  ['pause', 'toggle'],
  ['play', 'play'],
  ['nexttrack', 'skip'],
]);

const startSession: MediaPlatform['startSession'] = ({ onButton }) => {
  if (!('mediaSession' in navigator)) return () => undefined;
  const { mediaSession } = navigator;
  const audio = new Audio(getInaudibleTrackUri());
  audio.loop = true;
  // Refused before the page's first gesture. Readouts then work without the buttons.
  audio.play().catch(() => undefined);
  mediaSession.metadata = new MediaMetadata({ title: TRACK_TITLE });
  for (const [action, button] of BUTTONS)
    mediaSession.setActionHandler(action, () => onButton(button));

  return () => {
    for (const action of BUTTONS.keys()) mediaSession.setActionHandler(action, null);
    mediaSession.metadata = null;
    // A paused element would keep the media keys from the user's music player.
    audio.removeAttribute('src');
    audio.load();
  };
};

export function createWebMedia(): MediaPlatform {
  return {
    // The browser of a phone or a tablet freezes a hidden page.
    backgroundSupport: matchMedia('(pointer: coarse)').matches ? 'none' : 'desktop',
    getAudioRoute: () => 'unknown',
    onAudioRouteChange: () => () => undefined,
    startSession,
  };
}
