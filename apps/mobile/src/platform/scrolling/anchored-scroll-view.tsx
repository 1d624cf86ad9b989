import { useImperativeHandle, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, type NativeScrollEvent } from 'react-native';
import {
  RESUME_DISTANCE,
  REVEAL_FRACTION,
  ROUNDING_TOLERANCE,
  type AnchoredScrollViewProps,
  type Viewport,
} from './anchored-scroll-types.ts';

interface ScrollState extends Pick<Viewport, 'height' | 'direction' | 'isFollowing'> {
  offset: number;
  contentHeight: number;
  /** `contentHeight` at the latest scroll event. */
  scrolledContentHeight: number;
  /** The content offset that `reveal` has measured, until the view has a size. */
  targetOffset: number | null;
}

/** A scroll view that follows its end, and otherwise keeps the visible rows still when others change. */
export function AnchoredScrollView({
  ref,
  startsAtEnd,
  canFollow,
  onViewportChange,
  children,
}: AnchoredScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const stateRef = useRef<ScrollState>({
    height: 0,
    direction: null,
    isFollowing: startsAtEnd,
    offset: 0,
    contentHeight: 0,
    scrolledContentHeight: 0,
    targetOffset: null,
  });

  function reportViewport(): void {
    const { height, direction, isFollowing, offset, contentHeight } = stateRef.current;
    if (height === 0 || contentHeight === 0) return;
    const distanceToEnd = Math.max(0, contentHeight - height - offset);
    onViewportChange({ height, direction, isFollowing, distanceToStart: offset, distanceToEnd });
  }

  function applyLayout(change: Partial<ScrollState>): void {
    const state = Object.assign(stateRef.current, change);
    const { height, contentHeight, targetOffset } = state;
    if (height === 0 || contentHeight === 0) return;
    const endOffset = Math.max(0, contentHeight - height);
    state.isFollowing =
      canFollow && (state.isFollowing || endOffset - state.offset <= ROUNDING_TOLERANCE);
    if (state.isFollowing || targetOffset !== null) {
      const offset = targetOffset === null ? endOffset : targetOffset - height * REVEAL_FRACTION;
      state.offset = Math.min(Math.max(offset, 0), endOffset);
      state.targetOffset = null;
      scrollViewRef.current?.scrollTo({ y: state.offset, animated: false });
    }
    reportViewport();
  }

  function trackScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    const state = stateRef.current;
    const distanceToEnd = contentSize.height - state.height - contentOffset.y;
    // With a changed content height, the scroll view has corrected its own offset.
    const distance =
      contentSize.height === state.scrolledContentHeight ? contentOffset.y - state.offset : 0;
    state.offset = contentOffset.y;
    state.scrolledContentHeight = contentSize.height;
    if (distance !== 0) state.direction = distance < 0 ? 'up' : 'down';
    // A scroll without a drag, as by a screen reader. A shorter one corrects for an unmounted row.
    if (distance < 0 && distanceToEnd > state.height / 2) state.isFollowing = false;
    if (distance > 0 && distanceToEnd <= RESUME_DISTANCE) state.isFollowing = canFollow;
    reportViewport();
  }

  function stopFollowing(): void {
    stateRef.current.isFollowing = false;
  }

  function resumeAtEnd({ contentOffset, contentSize }: NativeScrollEvent): void {
    const state = stateRef.current;
    const distanceToEnd = contentSize.height - state.height - contentOffset.y;
    if (distanceToEnd <= ROUNDING_TOLERANCE) state.isFollowing = canFollow;
    reportViewport();
  }

  useImperativeHandle(ref, () => ({
    followEnd: () => applyLayout({ isFollowing: true }),
    stopFollowing,
    // `contentHeight` may precede the new rows, so it must not resume following.
    reportViewport: () => (stateRef.current.isFollowing ? applyLayout({}) : reportViewport()),
    reveal(target, heightFraction) {
      const content = scrollViewRef.current?.getInnerViewRef();
      if (!content) return;
      target.measureLayout(content, (_x, y, _width, height) =>
        applyLayout({ isFollowing: false, targetOffset: y + height * heightFraction }),
      );
    },
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      onLayout={({ nativeEvent }) => applyLayout({ height: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => applyLayout({ contentHeight })}
      onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
      // A streamed chunk would otherwise pull the content from under the finger.
      onScrollBeginDrag={stopFollowing}
      onScrollEndDrag={({ nativeEvent }) => resumeAtEnd(nativeEvent)}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
    >
      {children}
    </ScrollView>
  );
}
