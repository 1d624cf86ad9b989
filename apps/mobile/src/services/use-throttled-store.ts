import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const pendingListeners = new Set<() => void>();

function notifyListeners(): void {
  const listeners = [...pendingListeners];
  pendingListeners.clear();
  for (const listener of listeners) listener();
}

function scheduleNotification(listener: () => void): void {
  if (pendingListeners.size === 0) requestAnimationFrame(notifyListeners);
  pendingListeners.add(listener);
}

/**
 * Like `useStore`, but renders once per animation frame. `useStore` renders after each socket
 * message, which delays the next message and so the readout of a reply.
 */
export function useThrottledStore<State, Slice>(
  store: StoreApi<State>,
  selectSlice: (state: State) => Slice,
): Slice {
  const subscribe = useCallback(
    (listener: () => void) => store.subscribe(() => scheduleNotification(listener)),
    [store],
  );
  return useSyncExternalStore(subscribe, () => selectSlice(store.getState()));
}
