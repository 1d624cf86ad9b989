import type { Dispose } from '@voice-coding/protocol';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { isMouseEvent } from '../../design-system/index.ts';
import { useServices } from '../../services/index.ts';
import type { ListContainerProps } from './list-container.tsx';
import { createRowTracker, type RowTracker } from './row-tracker.ts';

/** Rows keep their positions this long after the pointer has moved or the finger has lifted. */
const RELEASE_DELAY_MS = 1000;
/** Also ends a touch whose end is never reported, because its target has unmounted. */
const TOUCH_TIMEOUT_MS = 5000;

interface StableList<Item> extends Pick<RowTracker, 'getRowProps' | 'isPressStale'> {
  items: Item[];
  /** For the `ListContainer` around the rows. */
  containerProps: ListContainerProps;
}

/** Defers changes of `latestItems` while the user points at the list, or another screen covers it. */
export function useStableList<Item>(latestItems: Item[]): StableList<Item> {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [rowTracker] = useState(() => createRowTracker(clock));
  const [isPointerActive, setIsPointerActive] = useState(false);
  const [items, setItems] = useState(latestItems);
  const isDeferred = !isFocused || (isPointerActive && items.length > 0);
  if (!isDeferred && items !== latestItems) setItems(latestItems);

  const cancelReleaseRef = useRef<Dispose>(undefined);
  function deferChanges(delayMs: number): void {
    setIsPointerActive(true);
    cancelReleaseRef.current?.();
    cancelReleaseRef.current = clock.setTimeout(() => {
      rowTracker.resetPress();
      setIsPointerActive(false);
    }, delayMs);
  }

  return {
    items,
    containerProps: {
      items,
      onBeforeChange: rowTracker.recordPositions,
      onTouchStart: () => deferChanges(TOUCH_TIMEOUT_MS),
      onTouchMove: () => deferChanges(TOUCH_TIMEOUT_MS),
      onTouchEnd: () => deferChanges(RELEASE_DELAY_MS),
      onTouchCancel: () => deferChanges(RELEASE_DELAY_MS),
      onPointerDown(event) {
        if (isMouseEvent(event)) deferChanges(RELEASE_DELAY_MS);
      },
      onPointerMove(event) {
        if (!isMouseEvent(event)) return;
        // A moving mouse is aimed at the current layout; only a resting one is not.
        rowTracker.clearPositions();
        deferChanges(RELEASE_DELAY_MS);
      },
    },
    getRowProps: rowTracker.getRowProps,
    isPressStale: rowTracker.isPressStale,
  };
}
