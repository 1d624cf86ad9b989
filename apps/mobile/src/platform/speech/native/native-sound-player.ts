import { createPlayback, type SoundName, type SoundPlayer } from '@voice-coding/voice';
import type { AudioPlayer, AudioPlayerOptions } from 'expo-audio';
import { renderSound, SOUND_SAMPLE_RATE } from '../sounds.ts';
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
          encodeWavDataUri(renderSound(soundName)),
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

/** Encodes `samples` as 16-bit mono PCM. */
function encodeWavDataUri(samples: Float32Array): string {
  const encodeUint16 = (value: number): string =>
    String.fromCharCode(value & 0xff, (value >> 8) & 0xff);
  const encodeUint32 = (value: number): string => encodeUint16(value) + encodeUint16(value >> 16);
  const encodeChunk = (id: string, body: string): string => id + encodeUint32(body.length) + body;
  const format = [
    encodeUint16(1), // PCM
    encodeUint16(1), // channels
    encodeUint32(SOUND_SAMPLE_RATE),
    encodeUint32(SOUND_SAMPLE_RATE * 2), // bytes per second
    encodeUint16(2), // bytes per sample
    encodeUint16(16), // bits per sample
  ].join('');
  const data = Array.from(samples, (sample) => encodeUint16(sample * 0x7fff)).join('');
  const wav = encodeChunk('RIFF', `WAVE${encodeChunk('fmt ', format)}${encodeChunk('data', data)}`);
  return `data:audio/wav;base64,${btoa(wav)}`;
}
