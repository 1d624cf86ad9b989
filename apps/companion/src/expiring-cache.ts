import type { Clock, Dispose } from '@voice-coding/protocol';

const DEFAULT_MAX_ENTRY_COUNT = 4;

export interface ExpiringCache<Value> {
  get: (key: string) => Value | undefined;
  set: (key: string, value: Value) => void;
  clear: () => void;
}

/** Holds a few large values, and releases each one `lifetimeMs` after it was set. */
export function createExpiringCache<Value>(
  clock: Clock,
  lifetimeMs: number,
  maxEntryCount = DEFAULT_MAX_ENTRY_COUNT,
): ExpiringCache<Value> {
  const entries = new Map<string, { value: Value; cancelTimer: Dispose }>();

  function deleteEntry(key: string): void {
    entries.get(key)?.cancelTimer();
    entries.delete(key);
  }

  return {
    get: (key) => entries.get(key)?.value,
    set(key, value) {
      deleteEntry(key);
      entries.set(key, {
        value,
        cancelTimer: clock.setTimeout(() => deleteEntry(key), lifetimeMs),
      });
      [...entries.keys()].slice(0, -maxEntryCount).forEach(deleteEntry);
    },
    clear: () => entries.keys().forEach(deleteEntry),
  };
}
