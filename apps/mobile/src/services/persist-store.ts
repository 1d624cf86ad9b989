import type { ClientOptions } from '@voice-coding/client';
import { createTaskQueue } from '@voice-coding/protocol';
import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';

export interface PersistedStore<State> {
  store: StoreApi<State>;
  storageKey: string;
  version: number;
  schema: z.ZodType<State>;
}

/** Applies to `stored` only the fields that differ between `previous` and `current`. */
function mergeChanges<State extends object>(stored: State, previous: State, current: State): State {
  const previousFields = new Map(Object.entries(previous));
  const currentFields = new Map(Object.entries(current));
  return Object.fromEntries([
    ...Object.entries(stored).filter(([key]) => currentFields.has(key) || !previousFields.has(key)),
    ...[...currentFields].filter(([key, value]) => value !== previousFields.get(key)),
  ]) as State;
}

/**
 * Loads the stored state into `store`, then writes each changed field, since all windows of a
 * browser share one storage. Unreadable data leaves the defaults.
 */
export async function persistStore<State extends object>(
  { store, storageKey, version, schema }: PersistedStore<State>,
  { storage, logWarning }: Pick<ClientOptions, 'storage' | 'logWarning'>,
): Promise<void> {
  const documentSchema = z.object({ version: z.literal(version), state: schema });
  const { enqueueTask } = createTaskQueue();

  async function readState(): Promise<State | undefined> {
    try {
      const json = await storage.getItem(storageKey);
      return json === null ? undefined : documentSchema.parse(JSON.parse(json)).state;
    } catch (error) {
      logWarning(`Reading storageKey "${storageKey}" failed: ${String(error)}`);
      return undefined;
    }
  }

  async function writeChanges(previous: State, current: State): Promise<void> {
    const state = mergeChanges((await readState()) ?? previous, previous, current);
    await storage.setItem(storageKey, JSON.stringify({ version, state }));
  }

  store.setState((await readState()) ?? store.getState(), true);
  store.subscribe((current, previous) => {
    enqueueTask(() => writeChanges(previous, current)).catch((error: unknown) => {
      logWarning(`Writing storageKey "${storageKey}" failed: ${String(error)}`);
    });
  });
}
