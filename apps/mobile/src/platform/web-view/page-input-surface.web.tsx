import {
  useRef,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import { startTouchGesture, type TouchGesture } from './touch-gesture.ts';
import type { PageInputSurfaceProps } from './web-view-types.ts';

const MODIFIER_KEYS = ['Control', 'Alt', 'Meta', 'Shift'] as const;
const NAMED_KEY = /^(?:Arrow\w+|Backspace|Delete|End|Enter|Escape|Home|Page(?:Up|Down)|Tab)$/;

export function PageInputSurface({
  pageScale,
  onInput,
  children,
}: PageInputSurfaceProps): ReactNode {
  const gestureRef = useRef<TouchGesture>(null);
  const previousKeyRef = useRef('');

  function getPoint({ clientX, clientY, currentTarget }: MouseEvent): { x: number; y: number } {
    const { left, top } = currentTarget.getBoundingClientRect();
    return { x: (clientX - left) * pageScale, y: (clientY - top) * pageScale };
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    if (event.pointerType === 'touch')
      gestureRef.current = startTouchGesture(getPoint(event), onInput);
    else onInput({ kind: 'pointerDown', ...getPoint(event) });
  }

  function handlePointerMove(event: PointerEvent): void {
    if (event.pointerType === 'touch') gestureRef.current?.moveTo(getPoint(event));
    else onInput({ kind: 'pointerMove', ...getPoint(event) });
  }

  function handlePointerUp(event: PointerEvent): void {
    if (event.pointerType === 'touch') gestureRef.current?.release();
    else if (event.button === 0) onInput({ kind: 'pointerUp', ...getPoint(event) });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const { key } = event;
    if (key.length > 1 && !NAMED_KEY.test(key)) return;
    const isShortcut = (event.ctrlKey || event.metaKey) && !event.getModifierState('AltGraph');
    // Escape and then Tab leaves the page, so that it is no keyboard trap.
    const movesFocus = key === 'Tab' && previousKeyRef.current === 'Escape';
    previousKeyRef.current = key;
    if (movesFocus || (isShortcut && key === 'v')) return;

    event.preventDefault();
    event.stopPropagation();
    const modifiers = MODIFIER_KEYS.filter((modifier) => event.getModifierState(modifier));
    if (key.length === 1 && !isShortcut) onInput({ kind: 'text', text: key });
    else onInput({ kind: 'key', key: [...modifiers, key].join('+') });
  }

  return (
    <div
      role="application"
      aria-label="Web page"
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onWheel={(event) =>
        onInput({ kind: 'scroll', ...getPoint(event), deltaX: event.deltaX, deltaY: event.deltaY })
      }
      onKeyDown={handleKeyDown}
      onPaste={({ clipboardData }) =>
        onInput({ kind: 'text', text: clipboardData.getData('text') })
      }
    >
      {children}
    </div>
  );
}
