import { openSocketIoSocket } from '@voice-coding/client';
import { systemClock, systemRandomSource } from '@voice-coding/protocol';
import type { PlatformServices } from '../services/services.ts';
import { getDeviceName } from './device-name';
import { createLifecycle } from './lifecycle.ts';
import { createNotifier } from './notifications/notifier';
import { secretStorage, storage } from './storage';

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
