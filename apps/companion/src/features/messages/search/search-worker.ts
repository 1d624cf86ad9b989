import { once } from 'node:events';
import { getCompileCacheDir } from 'node:module';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { createTaskQueue, type Dispose } from '@voice-coding/protocol';
import type { FeatureContext } from '../../feature-context.ts';
import type { SearchPage, SearchRequest } from './search-query.ts';

export const IDLE_TIMEOUT_MS = 60_000;

/**
 * Returns a function that searches in a worker thread, one query at a time. The thread starts with
 * the first query, and ends when it has been idle or has failed.
 */
export function createSearchWorker({
  storage,
  clock,
  onShutdown,
}: FeatureContext): (request: SearchRequest) => Promise<SearchPage> {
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

  async function runQuery(request: SearchRequest): Promise<SearchPage> {
    cancelIdleTimer?.();
    worker ??= new Worker(join(import.meta.dirname, 'search-worker-main.ts'), {
      workerData: storage.database.name,
      // A worker does not inherit the cache, without which it would load Node's type stripper.
      env: { NODE_COMPILE_CACHE: getCompileCacheDir() ?? '' },
    }).once('error', () => (worker = undefined));
    worker.postMessage(request);
    const [page] = (await once(worker, 'message')) as [SearchPage];
    cancelIdleTimer = clock.setTimeout(() => void enqueueTask(stopWorker), IDLE_TIMEOUT_MS);
    return page;
  }

  onShutdown(() => enqueueTask(stopWorker));
  return (request) => enqueueTask(() => runQuery(request));
}
