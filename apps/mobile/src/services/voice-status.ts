import type { VoiceStatus } from '@voice-coding/voice';
import { useStore } from 'zustand';
import { useServices } from './services.ts';

export function useVoiceStatus<Value>(select: (status: VoiceStatus) => Value): Value {
  return useStore(useServices().voice.status, select);
}
