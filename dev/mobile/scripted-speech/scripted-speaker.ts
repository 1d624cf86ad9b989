import type { Clock } from '@voice-coding/protocol';
import {
  createPlayback,
  type Playback,
  type PlaybackResult,
  type SoundName,
  type SoundPlayer,
  type SpeechSynthesizer,
  type SynthesisOptions,
  type SynthesisVoice,
} from '@voice-coding/voice';

const SOUND_DURATION_MS = 20;

export interface SpeakerSettings {
  /** The playback duration of every sentence. */
  sentenceDurationMs: number;
  sentenceResult: 'completed' | 'failed';
  voices: SynthesisVoice[];
}

export interface ScriptedSpeaker {
  configure: (settings: Partial<SpeakerSettings>) => void;
  /** Every sentence whose playback has started, oldest first. */
  sentences: ({ text: string } & SynthesisOptions)[];
  sounds: SoundName[];
}

/** A synthesizer and a sound player that record their calls and make no sound. */
export function createScriptedSpeaker(clock: Clock): {
  synthesizer: SpeechSynthesizer;
  soundPlayer: SoundPlayer;
  speaker: ScriptedSpeaker;
} {
  const settings: SpeakerSettings = {
    sentenceDurationMs: 50,
    sentenceResult: 'completed',
    voices: [
      { id: 'scripted-us', name: 'Scripted voice (US)', language: 'en-US' },
      { id: 'scripted-gb', name: 'Scripted voice (UK)', language: 'en-GB' },
    ],
  };
  const speaker: ScriptedSpeaker = {
    configure: (changes) => void Object.assign(settings, changes),
    sentences: [],
    sounds: [],
  };

  function startPlayback(result: PlaybackResult, durationMs: number): Playback {
    return createPlayback((settle) => clock.setTimeout(() => settle(result), durationMs));
  }

  return {
    speaker,
    synthesizer: {
      speak(text, options) {
        if (settings.voices.length === 0) return startPlayback('noOfflineVoice', 0);
        speaker.sentences.push({ text, ...options });
        return startPlayback(settings.sentenceResult, settings.sentenceDurationMs);
      },
      listVoices: () => Promise.resolve(settings.voices),
    },
    soundPlayer: {
      play(soundName) {
        speaker.sounds.push(soundName);
        return startPlayback('completed', SOUND_DURATION_MS);
      },
    },
  };
}
