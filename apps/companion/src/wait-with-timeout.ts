import type { Clock } from '@voice-coding/protocol';

/** Resolves with `undefined` after `timeoutMs`, while `operation` continues. */
export function waitWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  operation: Promise<Result>,
): Promise<Result | undefined> {
  const timeout = Promise.withResolvers<undefined>();
  const cancelTimer = clock.setTimeout(() => timeout.resolve(undefined), timeoutMs);
  return Promise.race([operation, timeout.promise]).finally(cancelTimer);
}
