import type { MessageHistory } from '@voice-coding/client';
import { useEffect, useState } from 'react';
import type { Viewport } from '../../platform/scrolling/anchored-scroll-types.ts';
import type { Row } from './group-messages.ts';

/** Rows mount this many at a time. */
const BATCH_ROW_COUNT = 12;

interface MountedRows {
  isFollowing: boolean;
  /** The rows from this index to the end are mounted. */
  getStartIndex: (rows: readonly Row[]) => number;
  /** Ends following, so that a longer `rows` unmounts none of those that are mounted now. */
  keepMountedRows: (rows: readonly Row[]) => void;
  /** Mounts rows and loads pages until a screenful is ready on each side of `viewport`. */
  fillViewport: (viewport: Viewport, rows: readonly Row[]) => void;
}

/**
 * Rows are laid out by their real heights, so only the history's window bounds their number. While the
 * list follows its end, just the last few are mounted.
 */
export function useMountedRows(history: MessageHistory): MountedRows {
  const [tailLength, setTailLength] = useState(BATCH_ROW_COUNT);
  /** Of the first mounted row; `null` while following. */
  const [firstPosition, setFirstPosition] = useState(() =>
    history.store.getState().focusPosition === null ? null : 0,
  );
  const isFollowing = firstPosition === null;
  useEffect(() => (isFollowing ? undefined : history.keepOldest()), [history, isFollowing]);

  function getStartIndex(rows: readonly Row[]): number {
    const tailIndex = Math.max(0, rows.length - tailLength);
    if (firstPosition === null) return tailIndex;
    return Math.min(tailIndex, rows.findLastIndex(({ position }) => position < firstPosition) + 1);
  }

  function mountFrom(rows: readonly Row[], index: number): void {
    // The first row's position falls when an older page extends its group.
    setFirstPosition(index === 0 ? 0 : (rows[index]?.position ?? 0));
  }

  /** In a full window, a page displaces the opposite end. That end must be far, and behind the user. */
  function loadPage({ direction }: Viewport, isNearStart: boolean, isNearEnd: boolean): void {
    if (history.store.getState().error) return;
    const hasCapacity = !history.isFull();
    if (isNearStart && (hasCapacity || (direction === 'up' && !isNearEnd)))
      void history.loadOlder();
    if (isNearEnd && (hasCapacity || (direction === 'down' && !isNearStart)))
      void history.loadNewer();
  }

  function fillViewport(viewport: Viewport, rows: readonly Row[]): void {
    const isNearStart = viewport.distanceToStart < viewport.height;
    const startIndex = getStartIndex(rows);
    const nextIndex = isNearStart ? Math.max(0, startIndex - BATCH_ROW_COUNT) : startIndex;
    if (viewport.isFollowing) {
      setFirstPosition(null);
      if (isFollowing && nextIndex < startIndex) setTailLength(tailLength + BATCH_ROW_COUNT);
    } else if (isFollowing || isNearStart) {
      mountFrom(rows, nextIndex);
    }
    loadPage(viewport, isNearStart && startIndex === 0, viewport.distanceToEnd < viewport.height);
  }

  return {
    isFollowing,
    getStartIndex,
    keepMountedRows: (rows) => mountFrom(rows, getStartIndex(rows)),
    fillViewport,
  };
}
