import type { Host } from '@voice-coding/client';
import type { Dispose } from '@voice-coding/protocol';
import * as z from 'zod';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { PersistedStore } from '../services/persist-store.ts';
import {
  DEFAULT_LAYOUT,
  revealTab,
  sessionLayoutSchema,
  type SessionLayout,
  type Tab,
} from './session-layout.ts';

type LayoutsBySessionId = Record<string, SessionLayout>;

/** Stored per device, because a phone and a desktop window need different layouts. */
const layoutStore = createStore<LayoutsBySessionId>(() => ({}));

export const persistedLayouts: PersistedStore<LayoutsBySessionId> = {
  store: layoutStore,
  storageKey: 'layouts',
  version: 1,
  schema: z.record(z.string(), sessionLayoutSchema),
};

export function useSessionLayout(sessionId: string): SessionLayout {
  return useStore(layoutStore, (layouts) => layouts[sessionId] ?? DEFAULT_LAYOUT);
}

export function updateLayout(
  sessionId: string,
  transform: (state: SessionLayout) => SessionLayout,
): void {
  layoutStore.setState((layouts) => ({
    [sessionId]: transform(layouts[sessionId] ?? DEFAULT_LAYOUT),
  }));
}

export function selectTab(sessionId: string, tab: Tab): void {
  updateLayout(sessionId, (state) => revealTab(state, tab));
}

export function pruneLayoutsOnRemoval(host: Host): Dispose {
  return host.channel.onEvent((event) => {
    if (event.type !== 'session.removed') return;
    const { [event.sessionId]: removedLayout, ...remainingLayouts } = layoutStore.getState();
    if (removedLayout) layoutStore.setState(remainingLayouts, true);
  });
}
