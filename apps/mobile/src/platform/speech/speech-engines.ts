import { systemClock } from '@voice-coding/protocol';
import type { SpeechEngines } from '@voice-coding/voice';
import { createAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import { keepScreenAwake } from './keep-screen-awake.ts';
import { createNativeRecognizer } from './native/native-recognizer.ts';
import { createNativeSoundPlayer } from './native/native-sound-player.ts';
import { createNativeSynthesizer } from './native/native-synthesizer.ts';

export function createSpeechEngines(): SpeechEngines {
  const androidApiLevel = Platform.OS === 'android' ? Platform.Version : null;
  return {
    recognizer: {
      ...createNativeRecognizer(ExpoSpeechRecognitionModule, androidApiLevel, systemClock),
      openSystemSettings: () => Linking.openSettings(),
    },
    synthesizer: createNativeSynthesizer(Speech, Platform.OS === 'android' ? 'android' : 'ios'),
    soundPlayer: createNativeSoundPlayer(createAudioPlayer),
    // Covers the delay of Bluetooth speakers.
    outputLatencyMs: 400,
    keepScreenAwake,
  };
}
