import type { KeyValueStorage } from '@voice-coding/client';
import type { Clock, Dispose } from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const RETRY_DELAY_MS = 5000;

/** A failed write rejects, but its value stays readable and is written again until that succeeds. */
export interface RetryingStorage extends KeyValueStorage {
  /** True while the end of the app's process would lose data. */
  hasFailedWrites: StoreApi<boolean>;
}

export function createRetryingStorage(storage: KeyValueStorage, clock: Clock): RetryingStorage {
  /** The latest value of each key, until it is stored. `null` is a removal. */
  const unsavedValues = new Map<string, string | null>();
  const retryTimers = new Map<string, Dispose>();
  const hasFailedWrites = createStore(() => false);

  function scheduleRetry(key: string, value: string | null): void {
    retryTimers.get(key)?.();
    const retryWrite = (): void => void Promise.allSettled([writeValue(key, value)]);
    retryTimers.set(key, clock.setTimeout(retryWrite, RETRY_DELAY_MS));
  }

  async function writeValue(key: string, value: string | null): Promise<void> {
    retryTimers.get(key)?.();
    unsavedValues.set(key, value);
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
      if (unsavedValues.get(key) !== value) return;
      unsavedValues.delete(key);
      retryTimers.get(key)?.();
      retryTimers.delete(key);
    } catch (error) {
      if (unsavedValues.get(key) === value) scheduleRetry(key, value);
      throw error;
    } finally {
      hasFailedWrites.setState(retryTimers.size > 0);
    }
  }

  return {
    hasFailedWrites,
    getItem(key) {
      const value = unsavedValues.get(key);
      return value === undefined ? storage.getItem(key) : Promise.resolve(value);
    },
    setItem: writeValue,
    removeItem: (key) => writeValue(key, null),
  };
}
