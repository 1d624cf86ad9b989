import type { Dispose } from '@voice-coding/protocol';
import { addGestureListener, runInNextGesture } from './user-gestures.ts';

/** Returns `SpeechEngines.keepScreenAwake`. */
export function createWakeLock(): () => Dispose {
  // Safari grants a lock outside a gesture only after it has granted one inside a gesture.
  runInNextGesture(() => {
    const releaseLock = acquireLock();
    releaseLock();
  });
  return acquireLock;
}

/** A refused request, as before the first gesture or on low battery, is repeated at each gesture. */
function acquireLock(): Dispose {
  const controller = new AbortController();
  const { signal } = controller;
  let isRefused = false;

  async function requestLock(): Promise<void> {
    isRefused = false;
    try {
      const sentinel = await navigator.wakeLock.request('screen');
      if (signal.aborted) await sentinel.release();
      else signal.addEventListener('abort', () => void sentinel.release());
    } catch {
      isRefused = true;
    }
  }

  void requestLock();
  addGestureListener(() => {
    if (isRefused) void requestLock();
  }, signal);
  return () => controller.abort();
}
