import { setImmediate } from 'node:timers/promises';
import type { Clock } from '@voice-coding/protocol';

const START_TIME = Date.UTC(2027, 0, 1);

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Its time passes only in `advance`. */
export interface VirtualClock extends Clock {
  /** Runs the due timers in order. The promises and immediates of each finish before the next. */
  advance: (durationMs: number) => Promise<void>;
}

/** The first iteration runs promise continuations, the second the immediates that they set. */
async function waitForImmediates(): Promise<void> {
  await setImmediate();
  await setImmediate();
}

export function createVirtualClock(waitUntilIdle = waitForImmediates): VirtualClock {
  /** Sorted by `dueAt`, then by creation. */
  const timers: Timer[] = [];
  let now = START_TIME;

  return {
    now: () => now,
    getMonotonicTime: () => now,
    setTimeout(callback, delayMs) {
      const timer = { dueAt: now + delayMs, callback };
      timers.splice(timers.findLastIndex(({ dueAt }) => dueAt <= timer.dueAt) + 1, 0, timer);
      return () => {
        if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
      };
    },
    async advance(durationMs) {
      const endTime = now + durationMs;
      await waitUntilIdle();
      for (let timer = timers[0]; timer && timer.dueAt <= endTime; timer = timers[0]) {
        timers.shift();
        now = Math.max(now, timer.dueAt);
        timer.callback();
        await waitUntilIdle();
      }
      now = endTime;
    },
  };
}
