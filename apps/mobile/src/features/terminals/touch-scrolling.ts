import type { Terminal } from '@xterm/xterm';

/** A full-screen program has no scrollback: xterm.js turns a wheel step into its arrow key or mouse report. */
function dispatchWheelSteps(
  target: Element,
  { clientX, clientY }: PointerEvent,
  stepCount: number,
): void {
  const step = { deltaY: Math.sign(stepCount), deltaMode: WheelEvent.DOM_DELTA_LINE };
  for (let index = 0; index < Math.abs(stepCount); index++)
    target.dispatchEvent(new WheelEvent('wheel', { ...step, clientX, clientY, bubbles: true }));
}

/** Scrolls by dragging a finger, which xterm.js 6.0 does not do. Call it after `terminal.open`. */
export function enableTouchScrolling(terminal: Terminal): void {
  const screen = terminal.element?.querySelector<HTMLElement>('.xterm-screen');
  if (!screen) return;
  let anchorY = 0;
  screen.style.touchAction = 'pan-x pinch-zoom';
  screen.addEventListener('pointerdown', ({ isPrimary, clientY }) => {
    if (isPrimary) anchorY = clientY;
  });
  screen.addEventListener('pointermove', (event) => {
    if (event.pointerType !== 'touch' || !event.isPrimary) return;
    // Scrolling replaces the row that holds the implicit capture.
    screen.setPointerCapture(event.pointerId);
    const rowHeight = screen.clientHeight / terminal.rows;
    const lineCount = Math.trunc((anchorY - event.clientY) / rowHeight);
    anchorY -= lineCount * rowHeight;
    if (terminal.buffer.active.type === 'normal') terminal.scrollLines(lineCount);
    else dispatchWheelSteps(screen, event, lineCount);
  });
}
