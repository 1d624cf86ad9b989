import { openSocketIoSocket, type ClientOptions } from '@voice-coding/client';
import { systemClock, systemRandomSource } from '@voice-coding/protocol';
import type { SpeechEngines } from '@voice-coding/voice';
import { getDeviceName } from './device-name';
import { createLifecycle, type Lifecycle } from './lifecycle.ts';
import { createNotifier } from './notifications/notifier';
import type { Notifier } from './notifications/notifier-types.ts';
import { secretStorage, storage } from './storage';

/** What an entry passes to `createRootComponent`. */
export interface PlatformServices extends ClientOptions {
  lifecycle: Lifecycle;
  notifier: Notifier;
  speech: SpeechEngines;
}

/** The entry adds `speech`, so that an entry with other engines does not bundle the real ones. */
export function createPlatformServices(): Omit<PlatformServices, 'speech'> {
  return {
    storage,
    secretStorage,
    deviceName: getDeviceName(),
    clock: systemClock,
    random: systemRandomSource,
    openSocket: openSocketIoSocket,
    logWarning: (message) => console.warn(message),
    lifecycle: createLifecycle(),
    notifier: createNotifier(),
  };
}
