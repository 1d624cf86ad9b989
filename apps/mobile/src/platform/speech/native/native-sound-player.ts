import { createPlayback, type SoundName, type SoundPlayer } from '@voice-coding/voice';
import type { AudioPlayer, AudioPlayerOptions } from 'expo-audio';
import { renderSound, SOUND_SAMPLE_RATE } from '../sounds.ts';

export function createNativeSoundPlayer(
  createAudioPlayer: (uri: string, options: AudioPlayerOptions) => AudioPlayer,
): SoundPlayer {
  const players: Partial<Record<SoundName, AudioPlayer>> = {};

  return {
    play: (soundName) =>
      createPlayback((settle) => {
        // Deactivating the iOS audio session after the sound would cut off the next readout.
        const player = (players[soundName] ??= createAudioPlayer(
          encodeWavDataUri(renderSound(soundName)),
          { keepAudioSessionActive: true },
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
  const encode16 = (value: number): string =>
    String.fromCharCode(value & 0xff, (value >> 8) & 0xff);
  const encode32 = (value: number): string => encode16(value) + encode16(value >> 16);
  const encodeChunk = (id: string, body: string): string => id + encode32(body.length) + body;
  const format = [
    encode16(1), // PCM
    encode16(1), // channels
    encode32(SOUND_SAMPLE_RATE),
    encode32(SOUND_SAMPLE_RATE * 2), // bytes per second
    encode16(2), // bytes per sample
    encode16(16), // bits per sample
  ].join('');
  const data = Array.from(samples, (sample) => encode16(sample * 0x7fff)).join('');
  const wav = encodeChunk('RIFF', `WAVE${encodeChunk('fmt ', format)}${encodeChunk('data', data)}`);
  return `data:audio/wav;base64,${btoa(wav)}`;
}
