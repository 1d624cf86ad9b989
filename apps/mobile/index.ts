// Fast Refresh needs the Metro runtime first, and crypto modules need `getRandomValues` at import.
import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createPlatformServices } from './src/platform/platform-services.ts';
import { registerServiceWorker } from './src/platform/service-worker.ts';
import { createSpeechEngines } from './src/platform/speech/speech-engines';
import { createRootComponent } from './src/root-component.tsx';

registerRootComponent(
  createRootComponent({ ...createPlatformServices(), speech: createSpeechEngines() }),
);
registerServiceWorker();
