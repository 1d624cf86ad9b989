import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { PersistedStore } from '../../services/persist-store.ts';

/** `baseVersion` is the version of the file when the first unsaved edit was made. */
const memoryDraft = z.object({ text: z.string(), baseVersion: z.int() });
export type MemoryDraft = z.infer<typeof memoryDraft>;
type MemoryDrafts = Record<string, MemoryDraft | undefined>;

/** Unsaved text outlives its panel, its session and the app's process. */
export const memoryDraftStore = createStore<MemoryDrafts>(() => ({}));

export const persistedMemoryDrafts: PersistedStore<MemoryDrafts> = {
  store: memoryDraftStore,
  storageKey: 'memoryDrafts',
  version: 1,
  schema: z.record(z.string(), memoryDraft),
};

export function setMemoryDraft(draftKey: string, draft: MemoryDraft | undefined): void {
  memoryDraftStore.setState({ [draftKey]: draft });
}
