import { createPlayback, type SoundPlayer } from '@voice-coding/voice';
import { renderSound, SOUND_SAMPLE_RATE } from '../sounds.ts';
import { isIosSafari } from './ios-safari.ts';
import { runInNextGesture } from './user-gestures.ts';

export function createWebSoundPlayer(): SoundPlayer {
  let sharedContext: AudioContext | undefined;

  function resumeContext(): AudioContext {
    sharedContext ??= new AudioContext();
    void sharedContext.resume();
    return sharedContext;
  }

  // While the microphone is off, Safari on iOS starts a context only in a tap.
  if (isIosSafari(navigator)) runInNextGesture(resumeContext);

  return {
    play: (soundName) =>
      createPlayback((settle) => {
        const context = resumeContext();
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
