import { systemClock } from '@voice-coding/protocol';
import type { SpeechEngines } from '@voice-coding/voice';
import { requireOptionalNativeModule } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import {
  suspendOnInterruption,
  type AudioInterruptionModule,
} from './native/audio-interruption.ts';
import {
  createIosAudioSession,
  manageAudioSession,
  type AudioSession,
} from './native/audio-session.ts';
import { keepScreenAwake } from './native/keep-screen-awake.ts';
import { createNativeMedia } from './native/native-media.ts';
import { createNativeRecognizer } from './native/native-recognizer.ts';
import { createNativeSoundPlayer } from './native/native-sound-player.ts';
import { createNativeSynthesizer } from './native/native-synthesizer.ts';

export function createSpeechEngines(): SpeechEngines {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const androidApiLevel = Platform.OS === 'android' ? Platform.Version : null;
  const recognizer = createNativeRecognizer(
    ExpoSpeechRecognitionModule,
    androidApiLevel,
    systemClock,
  );
  // Android only: on iOS, the recognition library reports interruptions and controls the session.
  const interruptionModule =
    requireOptionalNativeModule<AudioInterruptionModule>('AudioInterruption');
  const audioFocus = requireOptionalNativeModule<AudioSession>('AudioFocus');
  const engines: SpeechEngines = {
    recognizer: {
      ...(interruptionModule ? suspendOnInterruption(recognizer, interruptionModule) : recognizer),
      openSystemSettings: () => Linking.openSettings(),
    },
    synthesizer: createNativeSynthesizer(Speech, platform),
    soundPlayer: createNativeSoundPlayer(createAudioPlayer, platform),
    media: createNativeMedia(platform, systemClock),
    // Covers the delay of Bluetooth speakers.
    outputLatencyMs: 400,
    keepScreenAwake,
  };
  const audioSession = audioFocus ?? createIosAudioSession(ExpoSpeechRecognitionModule);
  return manageAudioSession(engines, audioSession, systemClock);
}
