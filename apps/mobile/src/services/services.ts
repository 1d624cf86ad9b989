import type { QueryClient } from '@tanstack/react-query';
import type { Client } from '@voice-coding/client';
import type { Dialogue, DialogueSettings } from '@voice-coding/voice';
import { createContext, use } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/platform-services.ts';
import type { RetryingStorage } from './retrying-storage.ts';

export interface VoiceService extends Dialogue {
  /** The stored settings, with the defaults that depend on the device's role. */
  settings: StoreApi<DialogueSettings>;
}

export interface Services extends PlatformServices {
  storage: RetryingStorage;
  client: Client;
  queryClient: QueryClient;
  voice: VoiceService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
