import type { Dispose } from '@voice-coding/protocol';

/**
 * Keeps one resource in step with a value that is derived from the state. The returned function
 * calls `subscribe` when its key changes, after it has disposed the previous resource. A null key
 * has none.
 */
export function createKeyedSubscription<Key>(
  subscribe: (key: Key) => Dispose | undefined,
): (key: Key | null) => void {
  let currentKey: Key | null = null;
  let dispose: Dispose | undefined;
  return (key) => {
    if (key === currentKey) return;
    currentKey = key;
    dispose?.();
    dispose = key === null ? undefined : subscribe(key);
  };
}
