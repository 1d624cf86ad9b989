import {
  Platform,
  type GestureResponderEvent,
  type PointerEvent,
  type ViewProps,
} from 'react-native';

/** A little longer than the double-tap timeouts of iOS and Android, and shorter than a reaction to a new screen. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

interface Tap {
  pageX?: number;
  pageY?: number;
  /** In a browser, the number of consecutive clicks. */
  detail?: number;
}

// One state serves all controls, because the first tap often puts another one under the finger.
let previousTap = { x: 0, y: 0, time: -Infinity };
let isMouse = Platform.OS === 'web';

export function isMouseEvent({ nativeEvent }: PointerEvent): boolean {
  return nativeEvent.pointerType === 'mouse';
}

export function recordPointerType(event: PointerEvent): void {
  isMouse = Platform.OS === 'web' && isMouseEvent(event);
}

/** Records the press `event`, and returns whether it continues a double tap or a double click. */
export function registerTap(event: GestureResponderEvent | PointerEvent): { isRepeat: boolean } {
  // react-native-web passes a key's DOM event, which has no `nativeEvent`.
  if (event.type === 'keyup') return { isRepeat: false };
  const { pageX: x = 0, pageY: y = 0, detail = 0 } = event.nativeEvent as Tap;
  // A press by a keyboard or a screen reader has no position.
  if (x === 0 && y === 0) return { isRepeat: false };
  // The operating system counts clicks, by the user's own double-click speed.
  if (isMouse) return { isRepeat: detail > 1 };
  const isRepeat =
    event.timeStamp - previousTap.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_DISTANCE;
  if (!isRepeat) previousTap = { x, y, time: event.timeStamp };
  return { isRepeat };
}

/** For a surface that handles its own touches, whose first tap can put a control under the finger. */
export const TAP_RECORDING_PROPS: ViewProps = {
  onPointerDown: recordPointerType,
  onStartShouldSetResponderCapture(event) {
    registerTap(event);
    return false;
  },
};
