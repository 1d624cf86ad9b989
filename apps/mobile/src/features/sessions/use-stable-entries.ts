import type { Dispose } from '@voice-coding/protocol';
import { useIsFocused } from 'expo-router';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useServices } from '../../services/index.ts';
import { getLayoutKey, type SessionEntry } from './session-entries.ts';

/** Rows stay in place this long after the pointer has moved or the finger has lifted. */
const RELEASE_DELAY_MS = 1000;
/** Also ends a touch whose end is never reported, because its target has unmounted. */
const TOUCH_TIMEOUT_MS = 5000;
/** A touch that starts this soon after rows have moved was aimed at the old layout. */
const REACTION_TIME_MS = 400;

interface StableEntries {
  entries: SessionEntry[];
  /** For the view around the rows. */
  containerProps: ViewProps;
  /** Whether the current touch began just after rows had moved. Its press must be ignored. */
  isTouchStale: () => boolean;
}

/** Defers changes of `liveEntries` while the user points at the list, or another screen covers it. */
export function useStableEntries(liveEntries: SessionEntry[]): StableEntries {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [isPointerActive, setIsPointerActive] = useState(false);
  const [entries, setEntries] = useState(liveEntries);
  const isDeferred = !isFocused || (isPointerActive && entries.length > 0);
  if (!isDeferred && entries !== liveEntries) setEntries(liveEntries);

  const layoutRef = useRef<{ keys?: string; movedAt: number }>({ movedAt: -Infinity });
  useLayoutEffect(() => {
    const keys = entries.map(getLayoutKey).join('\n');
    const previous = layoutRef.current;
    const hasMoved = previous.keys !== undefined && previous.keys !== keys;
    layoutRef.current = { keys, movedAt: hasMoved ? clock.getMonotonicTime() : previous.movedAt };
  }, [entries, clock]);

  const isStaleRef = useRef(false);
  const cancelReleaseRef = useRef<Dispose>(undefined);
  function deferChanges(delayMs: number): void {
    setIsPointerActive(true);
    cancelReleaseRef.current?.();
    cancelReleaseRef.current = clock.setTimeout(() => {
      isStaleRef.current = false;
      setIsPointerActive(false);
    }, delayMs);
  }

  return {
    entries,
    containerProps: {
      onTouchStart() {
        const elapsedMs = clock.getMonotonicTime() - layoutRef.current.movedAt;
        isStaleRef.current = elapsedMs < REACTION_TIME_MS;
        deferChanges(TOUCH_TIMEOUT_MS);
      },
      onTouchMove: () => deferChanges(TOUCH_TIMEOUT_MS),
      onTouchEnd: () => deferChanges(RELEASE_DELAY_MS),
      onTouchCancel: () => deferChanges(RELEASE_DELAY_MS),
      onPointerMove({ nativeEvent }) {
        if (nativeEvent.pointerType === 'mouse') deferChanges(RELEASE_DELAY_MS);
      },
    },
    isTouchStale: useCallback(() => isStaleRef.current, []),
  };
}
