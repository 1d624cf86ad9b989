import type { Clock } from '@voice-coding/protocol';
import type { ReadoutPart } from './readout-queue.ts';
import type { Playback, PlaybackResult, SynthesisOptions } from './speech-synthesizer.ts';
import { superviseOutput, type OutputEngines } from './supervise-output.ts';

/** Plays one sentence or earcon at a time. */
export interface Player {
  play: (part: ReadoutPart, options: SynthesisOptions) => void;
  stop: () => void;
}

/** `onEnd` is not called for a part that `stop` has ended. */
export function createPlayer(
  engines: OutputEngines,
  clock: Clock,
  onEnd: (result: PlaybackResult) => void,
): Player {
  const { synthesizer, soundPlayer } = superviseOutput(engines, clock);
  let currentPlayback: Playback | null = null;

  return {
    play(part, options) {
      const playback =
        typeof part === 'string'
          ? synthesizer.speak(part, options)
          : soundPlayer.play(part.soundName);
      currentPlayback = playback;
      void playback.result.then((result) => {
        if (currentPlayback === playback) onEnd(result);
      });
    },
    stop() {
      currentPlayback?.stop();
      currentPlayback = null;
    },
  };
}
