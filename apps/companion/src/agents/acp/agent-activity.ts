import { createEmitter, type Clock, type Dispose } from '@voice-coding/protocol';

/** The `reason` of the signal of a request that the agent no longer waits for. */
export type WithdrawalReason = 'withdrawn' | 'stopped' | 'agentExited';

const REQUEST_CANCELLED_CODE = -32800;
/** Timeouts are minutes long, and restarting them for every message would slow a burst. */
const ACTIVITY_RESOLUTION_MS = 100;

/** Tracks when an agent was last active, and which of its requests wait for the user. */
export interface AgentActivity {
  recordActivity: () => void;
  trackRequest: <Result>(
    sdkSignal: AbortSignal,
    handleRequest: (signal: AbortSignal) => Promise<Result>,
  ) => Promise<Result>;
  withdrawRequests: () => void;
  /** For a stopped turn. Aborts the open requests, and every new one until the result is disposed. */
  refuseRequests: () => Dispose;
  /** Calls `listener` once, after `timeoutMs` without activity, an open request or `isBusy`. */
  onInactive: (timeoutMs: number, isBusy: () => boolean, listener: () => void) => Dispose;
}

/** The SDK aborts a request's signal when the agent cancels it and when the connection closes. */
function toWithdrawalReason(sdkReason: unknown): WithdrawalReason {
  return (sdkReason as { code?: unknown }).code === REQUEST_CANCELLED_CODE
    ? 'withdrawn'
    : 'agentExited';
}

export function createAgentActivity(clock: Clock): AgentActivity {
  const openRequests = new Set<(reason: WithdrawalReason) => void>();
  const activity = createEmitter();
  let lastEmittedAt = -Infinity;
  let isRefusing = false;

  function recordActivity(): void {
    const time = clock.getMonotonicTime();
    if (time - lastEmittedAt < ACTIVITY_RESOLUTION_MS) return;
    lastEmittedAt = time;
    activity.emit();
  }

  function abortRequests(reason: WithdrawalReason): void {
    for (const abortRequest of openRequests) abortRequest(reason);
  }

  return {
    recordActivity,
    withdrawRequests: () => abortRequests('withdrawn'),
    async trackRequest(sdkSignal, handleRequest) {
      const controller = new AbortController();
      const abortRequest = (reason: WithdrawalReason): void => controller.abort(reason);
      sdkSignal.addEventListener('abort', () => abortRequest(toWithdrawalReason(sdkSignal.reason)));
      if (isRefusing) abortRequest('stopped');
      if (sdkSignal.aborted) abortRequest('withdrawn');
      openRequests.add(abortRequest);
      try {
        return await handleRequest(controller.signal);
      } finally {
        openRequests.delete(abortRequest);
        recordActivity();
      }
    },
    refuseRequests() {
      isRefusing = true;
      abortRequests('stopped');
      return () => void (isRefusing = false);
    },
    onInactive(timeoutMs, isBusy, listener) {
      let cancelTimer = clock.setTimeout(handleTimeout, timeoutMs);
      const unsubscribe = activity.subscribe(restartTimer);
      function restartTimer(): void {
        cancelTimer();
        cancelTimer = clock.setTimeout(handleTimeout, timeoutMs);
      }
      function handleTimeout(): void {
        if (openRequests.size > 0 || isBusy()) {
          restartTimer();
          return;
        }
        unsubscribe();
        listener();
      }
      return () => {
        unsubscribe();
        cancelTimer();
      };
    },
  };
}
