import { setFormDraft, type FormKey, type Host } from '@voice-coding/client';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { PersistedStore } from '../../services/persist-store.ts';

/** `baseVersion` is the version of the file when the first unsaved edit was made. */
const memoryDraft = z.object({ text: z.string(), baseVersion: z.int() });
export type MemoryDraft = z.infer<typeof memoryDraft>;

/** `fileKey` is `<agentId>:<workDir>`. The draft outlives its session, since others share the file. */
export function getMemoryFormKey(fileKey: string): FormKey {
  return { name: `memory/${fileKey}` };
}

/** Format version 1 stores the drafts of all hosts in this document, by `<hostId>:<fileKey>`. */
export const version1MemoryDrafts: PersistedStore<Record<string, MemoryDraft>> = {
  store: createStore(() => ({})),
  storageKey: 'memoryDrafts',
  version: 1,
  schema: z.record(z.string(), memoryDraft),
};

/** Moves the host's entries of `version1MemoryDrafts` to its drafts. */
export function migrateMemoryDrafts({ id, drafts }: Host): undefined {
  const { store } = version1MemoryDrafts;
  const prefix = `${id}:`;
  for (const [key, draft] of Object.entries(store.getState())) {
    if (!key.startsWith(prefix)) continue;
    setFormDraft(drafts, getMemoryFormKey(key.slice(prefix.length)), draft);
    store.setState(({ [key]: migratedDraft, ...otherDrafts }) => otherDrafts, true);
  }
}
