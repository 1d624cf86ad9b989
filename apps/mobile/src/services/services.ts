import type { QueryClient } from '@tanstack/react-query';
import type { Client, ClientOptions } from '@voice-coding/client';
import type { SpeechEngines } from '@voice-coding/voice';
import { createContext, use } from 'react';
import type { VoiceService } from '../features/voice/voice-service.ts';
import type { Lifecycle } from '../platform/lifecycle.ts';
import type { Notifier } from '../platform/notifications/notifier-types.ts';
import type { RetryingStorage } from './retrying-storage.ts';

/** What an entry passes to `createRootComponent`. */
export interface PlatformServices extends ClientOptions {
  lifecycle: Lifecycle;
  notifier: Notifier;
  speech: SpeechEngines;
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
