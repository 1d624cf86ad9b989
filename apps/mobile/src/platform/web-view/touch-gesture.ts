import type { PageInput } from '@voice-coding/protocol';

/** A touch that moves less than this, in CSS pixels, is a tap. */
const MAX_TAP_DISTANCE = 8;

interface Point {
  x: number;
  y: number;
}

/** Turns one finger into mouse input: a drag scrolls and a tap clicks. */
export interface TouchGesture {
  moveTo: (point: Point) => void;
  release: () => void;
}

export function startTouchGesture(
  origin: Point,
  onInput: (input: PageInput) => void,
): TouchGesture {
  let lastPoint = origin;
  return {
    moveTo(point) {
      const deltaX = lastPoint.x - point.x;
      const deltaY = lastPoint.y - point.y;
      if (lastPoint === origin && Math.hypot(deltaX, deltaY) < MAX_TAP_DISTANCE) return;
      lastPoint = point;
      onInput({ kind: 'scroll', ...origin, deltaX, deltaY });
    },
    release() {
      if (lastPoint !== origin) return;
      onInput({ kind: 'pointerDown', ...origin });
      onInput({ kind: 'pointerUp', ...origin });
    },
  };
}
