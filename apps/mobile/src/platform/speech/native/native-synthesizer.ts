import type { SpeechSynthesizer } from '@voice-coding/voice';
import type * as Speech from 'expo-speech';
import { getAppleVoiceQuality, getAppleVoiceRate } from '../apple-voices.ts';
import { createOfflineSynthesizer } from '../offline-synthesizer.ts';
import type { PhonePlatform } from './session-runner.ts';

type SpeechModule = Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;

export function createNativeSynthesizer(
  speech: SpeechModule,
  platform: PhonePlatform,
): SpeechSynthesizer {
  return createOfflineSynthesizer({
    loadOfflineVoices: async () =>
      (await speech.getAvailableVoicesAsync())
        .filter(({ identifier }) => platform === 'ios' || identifier.endsWith('-local'))
        .map(({ identifier, name, language }) => ({
          id: identifier,
          name,
          language,
          rank: getAppleVoiceQuality(identifier),
        })),
    speak(text, voice, rate, settle) {
      speech.speak(text, {
        voice: voice.id,
        language: voice.language,
        rate: platform === 'ios' ? getAppleVoiceRate(rate) : rate,
        onDone: () => settle('completed'),
        onStopped: () => settle('stopped'),
        onError: () => settle('failed'),
      });
    },
    stop: () => void speech.stop(),
  });
}
