import {
  RESUME_DISTANCE,
  REVEAL_FRACTION,
  ROUNDING_TOLERANCE,
  type Viewport,
} from './anchored-scroll-types.ts';

interface AnchoringOptions {
  startsAtEnd: boolean;
  canFollow: () => boolean;
  onViewportChange: (viewport: Viewport) => void;
}

export interface ScrollAnchoring {
  /** Corrects the scroll offset for the changes since the previous call, and reports the viewport. */
  synchronize: () => void;
  setFollowing: (isFollowing: boolean) => void;
  reveal: (target: Element, heightFraction: number) => void;
  dispose: () => void;
}

/**
 * Anchors `scroller`, whose only child holds a header, the rows and a footer. CSS scroll anchoring
 * is missing in Safari, and is suspended at offset 0, where older rows arrive.
 */
export function anchorScrolling(scroller: HTMLElement, options: AnchoringOptions): ScrollAnchoring {
  const content = scroller.firstElementChild as HTMLElement;
  let isFollowing = options.startsAtEnd;
  let direction: Viewport['direction'] = null;
  let isHidden = false;
  let previous = { offset: 0, endOffset: 0 };
  /** All visible rows, since a change can remove some of them. `top` is relative to `content`. */
  let anchors: { row: Element; top: number }[] = [];
  let pendingTarget: { element: Element; heightFraction: number } | null = null;

  const getTop = (element: Element): number =>
    element.getBoundingClientRect().top - content.getBoundingClientRect().top;

  function listVisibleRows(offset: number): HTMLElement[] {
    const rows = [...content.children].slice(1, -1) as HTMLElement[];
    const bottom = offset + scroller.clientHeight;
    return rows.filter(
      (row) => row.offsetTop + row.offsetHeight > offset && row.offsetTop < bottom,
    );
  }

  function getTargetOffset(userOffset: number, endOffset: number): number {
    if (pendingTarget) {
      const { element, heightFraction } = pendingTarget;
      const y = getTop(element) + element.clientHeight * heightFraction;
      return y - scroller.clientHeight * REVEAL_FRACTION;
    }
    if (isFollowing) return endOffset;
    const anchor = anchors.find(({ row }) => row.isConnected);
    return anchor ? userOffset + getTop(anchor.row) - anchor.top : userOffset;
  }

  function synchronize(): void {
    const { clientHeight: height, scrollHeight } = scroller;
    const wasHidden = isHidden;
    isHidden = height === 0;
    if (isHidden) return;
    const endOffset = scrollHeight - height;
    // Safari reports offsets beyond both ends while it bounces.
    const readOffset = (): number => Math.min(Math.max(scroller.scrollTop, 0), endOffset);
    const isAtEnd = (offset: number): boolean => endOffset - offset <= ROUNDING_TOLERANCE;

    // The browser itself lowers the offset when the content shrinks, and may reset a hidden view's.
    const wasClamped = readOffset() < previous.offset && isAtEnd(readOffset());
    const userOffset = wasClamped || wasHidden ? previous.offset : readOffset();
    if (userOffset !== previous.offset) {
      direction = userOffset < previous.offset ? 'up' : 'down';
      const isNearEnd = previous.endOffset - userOffset <= RESUME_DISTANCE;
      isFollowing = direction === 'down' && isNearEnd && endOffset - userOffset < height;
    }
    isFollowing &&= options.canFollow();

    const targetOffset = getTargetOffset(userOffset, endOffset);
    pendingTarget = null;
    // Any assignment ends a fling in Safari.
    if (Math.abs(targetOffset - readOffset()) >= 0.5) scroller.scrollTop = targetOffset;

    const offset = readOffset();
    if (isAtEnd(offset)) isFollowing = options.canFollow();
    previous = { offset, endOffset };
    anchors = listVisibleRows(offset).map((row) => ({ row, top: getTop(row) }));
    const distances = { distanceToStart: offset, distanceToEnd: endOffset - offset };
    options.onViewportChange({ height, direction, isFollowing, ...distances });
  }

  scroller.style.overflowAnchor = 'none';
  scroller.addEventListener('scroll', synchronize, { passive: true });
  const resizeObserver = new ResizeObserver(synchronize);
  resizeObserver.observe(scroller);
  resizeObserver.observe(content);
  // Rows can be added at one end and removed at the other with no change of size. And content that
  // shrinks and grows within one frame lowers the offset, which would count as a scroll by the user.
  const mutationObserver = new MutationObserver(synchronize);
  mutationObserver.observe(content, { childList: true, subtree: true });

  return {
    synchronize,
    setFollowing(value) {
      isFollowing = value;
      // Discards a scroll whose event is still pending, which would reverse `value`.
      previous.offset = scroller.scrollTop;
    },
    reveal(element, heightFraction) {
      isFollowing = false;
      pendingTarget = { element, heightFraction };
      synchronize();
    },
    dispose() {
      scroller.removeEventListener('scroll', synchronize);
      resizeObserver.disconnect();
      mutationObserver.disconnect();
    },
  };
}
