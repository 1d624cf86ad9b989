import { systemClock } from '@voice-coding/protocol';
import type { SpeechEngines } from '@voice-coding/voice';
import { createMicrophone } from './web/microphone.ts';
import { startModelWorkers } from './web/model-workers.ts';
import { createWakeLock } from './web/wake-lock.ts';
import { createWebMedia } from './web/web-media.ts';
import { createWebRecognizer } from './web/web-recognizer.ts';
import { createWebSoundPlayer } from './web/web-sound-player.ts';
import { createWebSynthesizer } from './web/web-synthesizer.ts';

export function createSpeechEngines(): SpeechEngines {
  return {
    recognizer: createWebRecognizer({
      openMicrophone: createMicrophone().openMicrophone,
      loadModels: startModelWorkers,
      clock: systemClock,
    }),
    synthesizer: createWebSynthesizer(window),
    soundPlayer: createWebSoundPlayer(),
    media: createWebMedia(),
    outputLatencyMs: 400,
    keepScreenAwake: createWakeLock(),
  };
}
