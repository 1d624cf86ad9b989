import { findFirstReadout } from '../../playback/readout-queue.ts';
import type { CommandContext, CommandHandlers } from './command-handler.ts';

const SPEECH_RATE_STEP = 0.2;

export function createReadoutCommands(context: CommandContext): CommandHandlers {
  const { player, settings } = context;

  function changeRate(step: number, confirmation: string, limitText: string): void {
    const { speechRate } = settings.getState();
    context.setSpeechRate(speechRate + step);
    context.sayFeedback(settings.getState().speechRate === speechRate ? limitText : confirmation);
    player.setPaused(false);
  }

  return {
    repeat() {
      const readout = player.getLastReadout()?.readout;
      const parts = readout?.parts.slice(0, Math.max(1, readout.nextIndex)) ?? [];
      const sentences = parts.filter((part) => typeof part === 'string');
      if (sentences.length > 0) context.sayAnswer(sentences);
      else context.sayFeedback('There is nothing to repeat.');
    },
    skip() {
      const currentReadout = findFirstReadout(player.getQueue(), player.isControllable);
      player.remove((readout) => readout === currentReadout);
      player.setPaused(false);
    },
    stopTalking: () => player.remove(player.isControllable),
    keepReading() {
      if (player.getQueue().some(player.isControllable)) player.setPaused(false);
      else context.sayFeedback('There is nothing more to read.');
    },
    speakFaster: () => changeRate(SPEECH_RATE_STEP, 'Faster.', 'This is the fastest rate.'),
    speakSlower: () => changeRate(-SPEECH_RATE_STEP, 'Slower.', 'This is the slowest rate.'),
  };
}
