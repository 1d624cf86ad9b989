import type { Clock } from '@voice-coding/protocol';
import type { ComponentRef, RefCallback } from 'react';
import type { View, ViewProps } from 'react-native';
import { isMouseEvent } from '../../design-system/index.ts';
import { measureView } from '../../platform/measure-view';

/** A touch that starts this soon after its row has moved was aimed at the old layout. */
const REACTION_TIME_MS = 400;
const ROUNDING_TOLERANCE = 1;

type RowView = ComponentRef<typeof View>;

export interface RowTracker {
  /** For a `View` around the row with the identifier `rowId`. */
  getRowProps: (rowId: string) => ViewProps & { ref: RefCallback<RowView> };
  /** Whether the current touch or click began just after its row had moved or appeared. It must be ignored. */
  isPressStale: () => boolean;
  recordPositions: () => void;
  clearPositions: () => void;
  resetPress: () => void;
}

export function createRowTracker(clock: Clock): RowTracker {
  const rows = new Map<string, RowView>();
  let layouts: { recordedAt: number; tops: Map<string, number> }[] = [];
  let isPressStale = false;

  function listRecentLayouts(): typeof layouts {
    const minTime = clock.getMonotonicTime() - REACTION_TIME_MS;
    return layouts.filter(({ recordedAt }) => recordedAt > minTime);
  }

  function hasMoved(rowId: string, top: number): boolean {
    return listRecentLayouts().some(
      ({ tops }) => Math.abs((tops.get(rowId) ?? Infinity) - top) > ROUNDING_TOLERANCE,
    );
  }

  function checkPress(rowId: string): void {
    const row = rows.get(rowId);
    if (row) measureView(row, ({ y }) => (isPressStale = hasMoved(rowId, y)));
  }

  return {
    getRowProps: (rowId) => ({
      collapsable: false,
      ref(row) {
        if (row) rows.set(rowId, row);
        else rows.delete(rowId);
      },
      onTouchStart: () => checkPress(rowId),
      onPointerDown(event) {
        if (isMouseEvent(event)) checkPress(rowId);
      },
    }),
    isPressStale: () => isPressStale,
    recordPositions() {
      const tops = new Map<string, number>();
      for (const [rowId, row] of rows)
        measureView(row, ({ y, height }) => height > 0 && tops.set(rowId, y));
      // No touch is aimed at an empty or hidden list.
      if (tops.size > 0)
        layouts = [...listRecentLayouts(), { recordedAt: clock.getMonotonicTime(), tops }];
    },
    clearPositions() {
      layouts = [];
    },
    resetPress() {
      isPressStale = false;
    },
  };
}
