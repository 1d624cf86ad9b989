import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';

/** Scrolling down to within this distance of the end resumes following. */
const RESUME_DISTANCE = 48;
const ROUNDING_TOLERANCE = 2;

interface AutoScroll {
  isFollowing: boolean;
  followEnd: () => void;
  listProps: Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange' | 'onLayout'>;
}

/**
 * Keeps a growing list at its end until the user scrolls up. FlashList's own autoscroll skips
 * size changes within 100 ms of a commit, which are most of those in a streamed reply.
 */
export function useAutoScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  { startsAtEnd, isEnabled }: { startsAtEnd: boolean; isEnabled: boolean },
): AutoScroll {
  const [isAtEnd, setIsAtEnd] = useState(startsAtEnd);
  const previousScroll = useRef({ offset: 0, contentHeight: 0 });
  const endOffset = useRef(0);
  const isFollowing = isAtEnd && isEnabled;

  const followEnd = useCallback(() => {
    setIsAtEnd(true);
    // Unlike `scrollToEnd`, this takes effect at once. The scroll view clamps the offset.
    listRef.current?.scrollToOffset({ offset: endOffset.current, animated: false });
  }, [listRef]);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { offset, contentHeight } = previousScroll.current;
    previousScroll.current = { offset: contentOffset.y, contentHeight: contentSize.height };
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (contentOffset.y >= offset) {
      if (endDistance <= RESUME_DISTANCE) setIsAtEnd(isEnabled);
    } else if (endDistance > ROUNDING_TOLERANCE && contentSize.height === contentHeight) {
      // With a changed content height, the list has corrected its own offset.
      setIsAtEnd(false);
    }
  }

  function handleResize(): void {
    if (isFollowing) followEnd();
  }

  return {
    isFollowing,
    followEnd,
    listProps: {
      onScroll: (event) => trackScroll(event.nativeEvent),
      onContentSizeChange(_width, height) {
        endOffset.current = height;
        handleResize();
      },
      onLayout: handleResize,
    },
  };
}
