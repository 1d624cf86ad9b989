import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';

/** Leaves room for the sticky file header. */
const TOP_MARGIN_PX = 56;
/** A row's position is an estimate until the rows around it have been measured. */
const CORRECTION_FRAME_COUNT = 8;

/**
 * Scrolls to the result of `getTargetRow` whenever `targetKey` changes. FlashList's
 * `scrollToIndex` corrects synchronously, and with wrapped lines exceeds React's update depth.
 */
export function useScrollTarget<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  targetKey: string | undefined,
  getTargetRow: () => Row | undefined,
  getRowIndex: (row: Row) => number,
): void {
  const readTargetRow = useEffectEvent(getTargetRow);
  const scrollToRow = useEffectEvent((row: Row) => {
    const y = listRef.current?.getLayout(getRowIndex(row))?.y;
    if (y !== undefined)
      listRef.current?.scrollToOffset({ offset: Math.max(0, y - TOP_MARGIN_PX), animated: false });
  });

  useEffect(() => {
    const row = readTargetRow();
    if (row === undefined) return;
    let remainingFrameCount = CORRECTION_FRAME_COUNT;
    let frameId = requestAnimationFrame(function correctPosition() {
      scrollToRow(row);
      if (remainingFrameCount-- > 0) frameId = requestAnimationFrame(correctPosition);
    });
    return () => cancelAnimationFrame(frameId);
  }, [targetKey]);
}
