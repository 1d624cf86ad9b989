import type { Dispose } from '@voice-coding/protocol';
import { describeError } from '../logging/logger.ts';
import type { FeatureContext } from './feature-context.ts';

const RETRY_DELAY_MS = 5000;

/**
 * Returns a function that runs a transaction and repeats it until it commits. It is for facts
 * that have no command to refuse when the disk is full, such as the end of a turn.
 */
export function createRetryingWriter(
  context: FeatureContext,
): (operation: () => void, onFirstFailure?: () => void) => void {
  const { storage, clock, logger } = context;
  const timers = new Set<Dispose>();
  let isClosed = false;

  // Recovery at the next start records whatever is still unwritten.
  context.onShutdown(() => {
    isClosed = true;
    for (const cancelTimer of timers) cancelTimer();
  });

  return function writeWithRetry(operation, onFirstFailure?) {
    if (isClosed) return;
    try {
      storage.runTransaction(operation);
    } catch (error) {
      logger.error('transaction failed and will be retried', describeError(error));
      const cancelTimer = clock.setTimeout(() => {
        timers.delete(cancelTimer);
        writeWithRetry(operation);
      }, RETRY_DELAY_MS);
      timers.add(cancelTimer);
      onFirstFailure?.();
    }
  };
}
