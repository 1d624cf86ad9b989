import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '../limits.ts';
import type { Clock, Dispose } from '../runtime.ts';

export interface Heartbeat {
  /** Call for every authentic frame. */
  recordActivity: () => void;
  stop: Dispose;
}

/**
 * Calls `onTimeout` at most `HEARTBEAT_TIMEOUT_MS` after the last activity. The timeout runs from
 * an unanswered ping, so this side's suspended or throttled timers do not count against the peer.
 */
export function startHeartbeat(
  clock: Clock,
  sendPing: () => void,
  onTimeout: () => void,
): Heartbeat {
  let cancelTimeout: Dispose | undefined;
  let cancelInterval = clock.setTimeout(handleInterval, HEARTBEAT_INTERVAL_MS);

  function handleInterval(): void {
    cancelInterval = clock.setTimeout(handleInterval, HEARTBEAT_INTERVAL_MS);
    cancelTimeout ??= clock.setTimeout(onTimeout, HEARTBEAT_TIMEOUT_MS - HEARTBEAT_INTERVAL_MS);
    sendPing();
  }

  return {
    recordActivity() {
      cancelTimeout?.();
      cancelTimeout = undefined;
    },
    stop() {
      cancelTimeout?.();
      cancelInterval();
    },
  };
}
