import type { SpeechSynthesizer } from '@voice-coding/voice';
import type * as Speech from 'expo-speech';
import { createOfflineSynthesizer } from '../offline-synthesizer.ts';

type SpeechModule = Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;

/** Parts of Apple's voice identifiers, by increasing quality. Its novelty voices have none. */
const QUALITY_MARKERS = ['compact', 'enhanced', 'premium'];

export function createNativeSynthesizer(
  speech: SpeechModule,
  platform: 'ios' | 'android',
): SpeechSynthesizer {
  return createOfflineSynthesizer({
    loadOfflineVoices: async () =>
      (await speech.getAvailableVoicesAsync())
        .filter(({ identifier }) => platform === 'ios' || identifier.endsWith('-local'))
        .map(({ identifier, name, language }) => ({
          id: identifier,
          name,
          language,
          rank: QUALITY_MARKERS.findIndex((marker) => identifier.includes(marker)),
        })),
    speak(text, voice, rate, settle) {
      speech.speak(text, {
        voice: voice.id,
        language: voice.language,
        rate,
        onDone: () => settle('completed'),
        onStopped: () => settle('stopped'),
        onError: () => settle('failed'),
      });
    },
    stop: () => void speech.stop(),
  });
}
