import { createPlayback, type SoundName, type SoundPlayer } from '@voice-coding/voice';
import type { AudioPlayer, AudioPlayerOptions } from 'expo-audio';
import { renderSound, SOUND_SAMPLE_RATE } from '../sounds.ts';
import { encodeWavDataUri } from '../wav.ts';
import type { PhonePlatform } from './session-runner.ts';

export function createNativeSoundPlayer(
  createAudioPlayer: (uri: string, options: AudioPlayerOptions) => AudioPlayer,
  platform: PhonePlatform,
): SoundPlayer {
  const players: Partial<Record<SoundName, AudioPlayer>> = {};

  return {
    play: (soundName) =>
      createPlayback((settle) => {
        // Deactivating the iOS audio session after the sound would cut off the next readout.
        // On Android, the option would keep the audio focus for as long as the player exists.
        const player = (players[soundName] ??= createAudioPlayer(
          encodeWavDataUri(renderSound(soundName), SOUND_SAMPLE_RATE),
          { keepAudioSessionActive: platform === 'ios' },
        ));
        const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
          if (!didJustFinish) return;
          resetPlayer();
          settle('completed');
        });

        function resetPlayer(): void {
          subscription.remove();
          player.pause();
          void player.seekTo(0);
        }

        player.play();
        return resetPlayer;
      }),
  };
}
