import { once } from 'node:events';
import { getCompileCacheDir } from 'node:module';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { createTaskQueue, type Dispose, type MessageSearchResult } from '@voice-coding/protocol';
import type { FeatureContext } from '../../feature-context.ts';

export const IDLE_TIMEOUT_MS = 60_000;

/**
 * Returns a function that searches in a worker thread, one query at a time. The thread starts with
 * the first query, and ends when it has been idle or has failed.
 */
export function createSearchWorker({
  storage,
  clock,
  onShutdown,
}: FeatureContext): (foldedTerms: string[]) => Promise<MessageSearchResult[]> {
  let worker: Worker | undefined;
  let cancelIdleTimer: Dispose | undefined;
  const { enqueueTask } = createTaskQueue();

  async function stopWorker(): Promise<void> {
    cancelIdleTimer?.();
    if (!worker) return;
    worker.postMessage(null);
    await once(worker, 'exit');
    worker = undefined;
  }

  async function runQuery(terms: string[]): Promise<MessageSearchResult[]> {
    cancelIdleTimer?.();
    worker ??= new Worker(join(import.meta.dirname, 'search-worker-main.ts'), {
      workerData: storage.database.name,
      // A worker does not inherit the cache, without which it would load Node's type stripper.
      env: { NODE_COMPILE_CACHE: getCompileCacheDir() ?? '' },
    }).once('error', () => (worker = undefined));
    worker.postMessage(terms);
    const [results] = (await once(worker, 'message')) as [MessageSearchResult[]];
    cancelIdleTimer = clock.setTimeout(() => void enqueueTask(stopWorker), IDLE_TIMEOUT_MS);
    return results;
  }

  onShutdown(() => enqueueTask(stopWorker));
  return (terms) => enqueueTask(() => runQuery(terms));
}
