import type { Clock, Dispose } from '@voice-coding/protocol';

/** One save or checkout causes many file events, which this delay combines. */
const MIN_DELAY_MS = 50;
const MAX_DELAY_MS = 5000;
/** Under continuous requests, the task runs for a third of the time. */
const DELAY_TO_DURATION_RATIO = 2;

export interface ThrottledTask {
  /** Ensures that a run starts after this call. Runs never overlap. */
  schedule: () => void;
  /** Resolves when the current run has ended. */
  close: () => Promise<void>;
}

/** `task` must not reject. */
export function createThrottledTask(clock: Clock, task: () => Promise<void>): ThrottledTask {
  let cancelTimer: Dispose | undefined;
  let currentRun: Promise<void> | undefined;
  let earliestStartTime = 0;
  let isRequested = false;
  let isClosed = false;

  async function runTask(): Promise<void> {
    const startTime = clock.getMonotonicTime();
    isRequested = false;
    await task();
    earliestStartTime =
      clock.getMonotonicTime() + (clock.getMonotonicTime() - startTime) * DELAY_TO_DURATION_RATIO;
    cancelTimer = undefined;
    startTimer();
  }

  function startTimer(): void {
    if (!isRequested || isClosed || cancelTimer) return;
    const delayMs = Math.min(
      Math.max(earliestStartTime - clock.getMonotonicTime(), MIN_DELAY_MS),
      MAX_DELAY_MS,
    );
    cancelTimer = clock.setTimeout(() => void (currentRun = runTask()), delayMs);
  }

  return {
    schedule() {
      isRequested = true;
      startTimer();
    },
    async close() {
      isClosed = true;
      cancelTimer?.();
      await currentRun;
    },
  };
}
