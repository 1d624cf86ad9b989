import type { SessionControls } from '@voice-coding/protocol';
import { useStore } from 'zustand';
import { useSessionScope } from '../../services/index.ts';

/** Undefined until the session's agent has started once. */
export function useControls(): SessionControls | undefined {
  const { host, sessionId } = useSessionScope();
  return useStore(host.stores.controls, (controls) => controls.get(sessionId));
}
