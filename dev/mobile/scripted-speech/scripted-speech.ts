import type { Clock } from '@voice-coding/protocol';
import type { RecognizerAvailability, SpeechEngines } from '@voice-coding/voice';
import { createScriptedRecognizer, type ScriptedMicrophone } from './scripted-recognizer.ts';
import {
  createScriptedSpeaker,
  type ScriptedSpeaker,
  type SpeakerSettings,
} from './scripted-speaker.ts';

export interface ScriptedSpeechSettings extends Partial<SpeakerSettings> {
  availability?: RecognizerAvailability['status'];
}

export interface ScriptedSpeech {
  engines: SpeechEngines;
  microphone: ScriptedMicrophone;
  speaker: ScriptedSpeaker;
  configure: (settings: ScriptedSpeechSettings) => void;
  isScreenKeptAwake: () => boolean;
}

declare global {
  /** Set by the scripted entry, for browser tests. */
  var scriptedSpeech: ScriptedSpeech;
  /** Set by a browser test before the page loads. */
  var initialScriptedSpeechSettings: ScriptedSpeechSettings | undefined;
}

/** Speech engines that need no audio device, with the controls that a test drives them by. */
export function createScriptedSpeech(clock: Clock): ScriptedSpeech {
  const { recognizer, microphone } = createScriptedRecognizer(clock);
  const { synthesizer, soundPlayer, speaker } = createScriptedSpeaker(clock);
  const wakeLocks = new Set<symbol>();

  return {
    engines: {
      recognizer,
      synthesizer,
      soundPlayer,
      outputLatencyMs: 20,
      keepScreenAwake() {
        const wakeLock = Symbol();
        wakeLocks.add(wakeLock);
        return () => void wakeLocks.delete(wakeLock);
      },
    },
    microphone,
    speaker,
    configure({ availability: status, ...speakerSettings }) {
      speaker.configure(speakerSettings);
      if (!status) return;
      microphone.setAvailability(status === 'loading' ? { status, progress: 0.4 } : { status });
    },
    isScreenKeptAwake: () => wakeLocks.size > 0,
  };
}
