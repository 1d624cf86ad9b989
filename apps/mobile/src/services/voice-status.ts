import type { VoiceStatus } from '@voice-coding/voice';
import { useStore } from 'zustand';
import { useServices } from './services.ts';

export function useVoiceStatus<Value>(select: (status: VoiceStatus) => Value): Value {
  return useStore(useServices().voice.status, select);
}

/** Whether the dialogue presents the approval or question `requestId` in its sheet. */
export function useIsRequestShown(requestId: string): boolean {
  return useVoiceStatus(({ request }) => request?.id === requestId && !request.isDismissed);
}
