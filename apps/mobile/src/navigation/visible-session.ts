import { createStore } from 'zustand/vanilla';

export interface SessionKey {
  hostId: string;
  sessionId: string;
}

/** The session whose screen has the focus. A switch between sessions does not pass through null. */
export const visibleSessionStore = createStore<SessionKey | null>(() => null);
