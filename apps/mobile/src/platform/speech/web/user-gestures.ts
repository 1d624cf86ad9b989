/** Calls `listener` inside each tap and key press, until `signal` aborts. */
export function addGestureListener(listener: () => void, signal: AbortSignal): void {
  for (const eventName of ['click', 'keydown']) {
    addEventListener(eventName, listener, { signal, capture: true });
  }
}

/** Calls `listener` inside the next tap or key press, where Safari unlocks a feature for the page. */
export function runInNextGesture(listener: () => void): void {
  const controller = new AbortController();
  addGestureListener(() => {
    // Escape and modifier keys do not activate a page.
    if (!navigator.userActivation.isActive) return;
    controller.abort();
    listener();
  }, controller.signal);
}
