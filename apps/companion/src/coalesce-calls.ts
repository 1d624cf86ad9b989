import { setImmediate } from 'node:timers/promises';
import { createTaskQueue } from '@voice-coding/protocol';

/**
 * Returns a function that settles with a run of `operation` which starts after the call. Runs do
 * not overlap: the calls during a run, or in one event-loop iteration, share the next run.
 */
export function coalesceCalls<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  const { enqueueTask } = createTaskQueue();
  let nextRun: Promise<Result> | undefined;

  async function startRun(): Promise<Result> {
    await setImmediate();
    nextRun = undefined;
    return operation();
  }

  return () => (nextRun ??= enqueueTask(startRun));
}
