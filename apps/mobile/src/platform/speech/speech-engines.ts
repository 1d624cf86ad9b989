import { systemClock } from '@voice-coding/protocol';
import type { SpeechEngines } from '@voice-coding/voice';
import { requireOptionalNativeModule } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import { keepScreenAwake } from './keep-screen-awake.ts';
import {
  suspendOnInterruption,
  type AudioInterruptionModule,
} from './native/audio-interruption.ts';
import { createNativeRecognizer } from './native/native-recognizer.ts';
import { createNativeSoundPlayer } from './native/native-sound-player.ts';
import { createNativeSynthesizer } from './native/native-synthesizer.ts';

export function createSpeechEngines(): SpeechEngines {
  const androidApiLevel = Platform.OS === 'android' ? Platform.Version : null;
  const recognizer = createNativeRecognizer(
    ExpoSpeechRecognitionModule,
    androidApiLevel,
    systemClock,
  );
  // Android only: on iOS, the recognizer reports interruptions itself.
  const interruptionModule =
    requireOptionalNativeModule<AudioInterruptionModule>('AudioInterruption');
  return {
    recognizer: {
      ...(interruptionModule ? suspendOnInterruption(recognizer, interruptionModule) : recognizer),
      openSystemSettings: () => Linking.openSettings(),
    },
    synthesizer: createNativeSynthesizer(Speech, Platform.OS === 'android' ? 'android' : 'ios'),
    soundPlayer: createNativeSoundPlayer(createAudioPlayer),
    // Covers the delay of Bluetooth speakers.
    outputLatencyMs: 400,
    keepScreenAwake,
  };
}
