// The app with scripted speech engines, for browser tests that need no audio.
import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { createPlatformServices } from '@voice-coding/mobile/src/platform/platform-services.ts';
import { createRootComponent } from '@voice-coding/mobile/src/root-component.tsx';
import { registerRootComponent } from 'expo';
import { createScriptedSpeech } from './scripted-speech/scripted-speech.ts';

const platform = createPlatformServices();
const settings = globalThis.initialScriptedSpeechSettings ?? {};
globalThis.scriptedSpeech = createScriptedSpeech(platform.clock, settings.backgroundSupport);
scriptedSpeech.configure(settings);

registerRootComponent(createRootComponent({ ...platform, speech: scriptedSpeech.engines }));
