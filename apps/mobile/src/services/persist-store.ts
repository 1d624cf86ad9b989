import type { ClientOptions } from '@voice-coding/client';
import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';

export interface PersistedStore<State> {
  store: StoreApi<State>;
  storageKey: string;
  version: number;
  schema: z.ZodType<State>;
}

/** Loads the stored state into `store`, then writes each change. Unreadable data leaves the defaults. */
export async function persistStore<State>(
  { store, storageKey, version, schema }: PersistedStore<State>,
  { storage, logWarning }: Pick<ClientOptions, 'storage' | 'logWarning'>,
): Promise<void> {
  const documentSchema = z.object({ version: z.literal(version), state: schema });
  try {
    const json = await storage.getItem(storageKey);
    if (json !== null) store.setState(documentSchema.parse(JSON.parse(json)).state, true);
  } catch (error) {
    logWarning(`Reading storageKey "${storageKey}" failed: ${String(error)}`);
  }
  store.subscribe((state) => {
    storage.setItem(storageKey, JSON.stringify({ version, state })).catch((error: unknown) => {
      logWarning(`Writing storageKey "${storageKey}" failed: ${String(error)}`);
    });
  });
}
