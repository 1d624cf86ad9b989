import type { Clock, Dispose } from '@voice-coding/protocol';
import type { MediaSessionListener } from '@voice-coding/voice';
import {
  createAudioPlayer,
  createAudioPlaylist,
  type AudioPlayer,
  type AudioPlaylist,
} from 'expo-audio';
import { getInaudibleTrackUri, TRACK_TITLE } from '../inaudible-track.ts';
import type { PhonePlatform } from './session-runner.ts';

/** A player also stops for a moment at the end of each loop and at a change of track. */
const SETTLE_DELAY_MS = 150;
const STATUS_INTERVAL_MS = 5000;

interface LockScreenPlayers {
  /** Takes the audio back after the system has paused the players. */
  resume: () => void;
  stop: Dispose;
}

function isPaused(player: AudioPlayer | AudioPlaylist): boolean {
  return player.isLoaded && !player.playing && !player.isBuffering;
}

/**
 * expo-audio has no button event. A button pauses only `playlist`, which owns the lock screen
 * controls, whereas a call or another app pauses `keepAlivePlayer` too. iOS suspends an app that
 * plays nothing, so neither stays paused after a button.
 */
export function startLockScreenPlayers(
  platform: PhonePlatform,
  clock: Clock,
  { onButton, onInterruption }: MediaSessionListener,
): LockScreenPlayers {
  const uri = getInaudibleTrackUri();
  const updateInterval = STATUS_INTERVAL_MS;
  const keepAlivePlayer = createAudioPlayer(uri, {
    updateInterval,
    keepAudioSessionActive: platform === 'ios',
  });
  const playlist = createAudioPlaylist({ sources: [uri, uri], loop: 'single', updateInterval });
  /** `play` takes effect later, and until then the playlist counts as paused. */
  let hasPlaylistStarted = false;
  let shouldResume = false;
  let cancelInspection: Dispose | undefined;

  function play(): void {
    hasPlaylistStarted = playlist.playing;
    keepAlivePlayer.play();
    playlist.play();
    // During a call, neither starts nor reports anything.
    scheduleInspection();
  }

  function inspectPlayers(): void {
    if (shouldResume) {
      shouldResume = false;
      play();
      return;
    }
    onInterruption(isPaused(keepAlivePlayer));
    if (hasPlaylistStarted && keepAlivePlayer.playing && isPaused(playlist)) {
      play();
      onButton('toggle');
    }
  }

  function scheduleInspection(): void {
    cancelInspection?.();
    cancelInspection = clock.setTimeout(inspectPlayers, SETTLE_DELAY_MS);
  }

  const subscriptions = [
    keepAlivePlayer.addListener('playbackStatusUpdate', scheduleInspection),
    playlist.addListener('playlistStatusUpdate', ({ playing }) => {
      hasPlaylistStarted ||= playing;
      scheduleInspection();
    }),
    playlist.addListener('trackChanged', ({ currentIndex }) => {
      if (currentIndex === 0) return;
      playlist.skipTo(0);
      onButton('skip');
    }),
  ];
  keepAlivePlayer.loop = true;
  // On Android, this starts the foreground service.
  playlist.setActiveForLockScreen(
    true,
    { title: TRACK_TITLE },
    { showNextTrack: true, isLiveStream: true },
  );
  play();

  return {
    resume() {
      shouldResume = true;
      scheduleInspection();
    },
    stop() {
      cancelInspection?.();
      for (const subscription of subscriptions) subscription.remove();
      keepAlivePlayer.pause();
      playlist.pause();
      keepAlivePlayer.remove();
      playlist.destroy();
      keepAlivePlayer.release();
      playlist.release();
    },
  };
}
