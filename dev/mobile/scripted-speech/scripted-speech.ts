import type { Clock } from '@voice-coding/protocol';
import type {
  BackgroundSupport,
  RecognizerAvailability,
  SpeechEngines,
  SuspensionCause,
} from '@voice-coding/voice';
import { createScriptedMedia, type ScriptedMedia } from './scripted-media.ts';
import { createScriptedRecognizer, type ScriptedMicrophone } from './scripted-recognizer.ts';
import {
  createScriptedSpeaker,
  type ScriptedSpeaker,
  type SpeakerSettings,
} from './scripted-speaker.ts';

export interface ScriptedSpeechSettings extends Partial<SpeakerSettings> {
  /** Applies only when the page loads. */
  backgroundSupport?: BackgroundSupport;
  availability?: RecognizerAvailability['status'];
  /** For the availability `suspended`. The default is `interruption`. */
  suspensionCause?: SuspensionCause;
}

export interface ScriptedSpeech {
  engines: SpeechEngines;
  microphone: ScriptedMicrophone;
  speaker: ScriptedSpeaker;
  media: ScriptedMedia;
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
export function createScriptedSpeech(
  clock: Clock,
  backgroundSupport: BackgroundSupport = 'desktop',
): ScriptedSpeech {
  const media = createScriptedMedia(backgroundSupport);
  const { recognizer, microphone } = createScriptedRecognizer(clock);
  const { synthesizer, soundPlayer, speaker } = createScriptedSpeaker(clock);
  const wakeLocks = new Set<symbol>();

  return {
    engines: {
      recognizer,
      synthesizer,
      soundPlayer,
      media,
      outputLatencyMs: 20,
      keepScreenAwake() {
        const wakeLock = Symbol();
        wakeLocks.add(wakeLock);
        return () => void wakeLocks.delete(wakeLock);
      },
    },
    microphone,
    speaker,
    media,
    configure({
      availability: status,
      suspensionCause: cause = 'interruption',
      ...speakerSettings
    }) {
      speaker.configure(speakerSettings);
      if (status === 'loading') microphone.setAvailability({ status, progress: 0.4 });
      else if (status === 'suspended') microphone.setAvailability({ status, cause });
      else if (status) microphone.setAvailability({ status });
    },
    isScreenKeptAwake: () => wakeLocks.size > 0,
  };
}
