import { createPlayback, type SoundPlayer } from '@voice-coding/voice';
import { renderSound, SOUND_SAMPLE_RATE } from '../sounds.ts';

export function createWebSoundPlayer(): SoundPlayer {
  let context: AudioContext | undefined;

  return {
    play: (soundName) =>
      createPlayback((settle) => {
        context ??= new AudioContext();
        void context.resume();
        const samples = renderSound(soundName);
        const buffer = new AudioBuffer({ length: samples.length, sampleRate: SOUND_SAMPLE_RATE });
        buffer.copyToChannel(samples, 0);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.onended = () => settle('completed');
        source.connect(context.destination);
        source.start();
        return () => source.stop();
      }),
  };
}
