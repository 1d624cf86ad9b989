import type { Clock } from '@voice-coding/protocol';
import { createPlayback } from './playback.ts';
import type { SoundPlayer } from './sound-player.ts';
import type { Playback, SpeechSynthesizer } from './speech-synthesizer.ts';

const SOUND_TIMEOUT_MS = 3000;
const SYNTHESIS_START_TIMEOUT_MS = 5000;
/** About twice the duration of prose at rate 1. */
const TIMEOUT_PER_CHARACTER_MS = 130;
/** Digits, capitals and symbols can each be spoken as a word. */
const TIMEOUT_PER_SYMBOL_MS = 500;

export interface OutputEngines {
  synthesizer: SpeechSynthesizer;
  soundPlayer: SoundPlayer;
}

/** Stops a playback that throws or never reports its end, and settles it as `failed`. */
export function superviseOutput(engines: OutputEngines, clock: Clock): OutputEngines {
  function supervisePlayback(startPlayback: () => Playback, timeoutMs: number): Playback {
    try {
      const playback = startPlayback();
      return createPlayback((settle) => {
        const cancelTimeout = clock.setTimeout(() => {
          settle('failed');
          playback.stop();
        }, timeoutMs);
        void playback.result.then(settle).finally(cancelTimeout);
        return playback.stop;
      });
    } catch {
      return { result: Promise.resolve('failed'), stop: () => undefined };
    }
  }

  return {
    synthesizer: {
      ...engines.synthesizer,
      speak: (text, options) =>
        supervisePlayback(
          () => engines.synthesizer.speak(text, options),
          getSynthesisTimeoutMs(text, options.rate),
        ),
    },
    soundPlayer: {
      play: (soundName) =>
        supervisePlayback(() => engines.soundPlayer.play(soundName), SOUND_TIMEOUT_MS),
    },
  };
}

function getSynthesisTimeoutMs(text: string, rate: number): number {
  const symbolCount = text.replace(/[a-z\s]/g, '').length;
  const durationMs = text.length * TIMEOUT_PER_CHARACTER_MS + symbolCount * TIMEOUT_PER_SYMBOL_MS;
  return SYNTHESIS_START_TIMEOUT_MS + durationMs / rate;
}
