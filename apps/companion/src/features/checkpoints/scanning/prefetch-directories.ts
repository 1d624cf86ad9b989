import { once } from 'node:events';
import { getCompileCacheDir } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { PackedDirectory } from './read-directory.ts';

/** Reading this many entries takes about as long as starting a thread. */
export const MIN_ENTRIES_PER_WORKER = 12_000;
const MAX_WORKER_COUNT = 4;

/** By path relative to the session's directory. */
export type PrefetchedDirectories = Map<string, PackedDirectory | null | undefined>;

/** Reads `paths`, which had `entryCount` entries, in parallel. Reads none if that would be slower. */
export async function prefetchDirectories(
  workDir: string,
  paths: string[],
  entryCount: number,
): Promise<PrefetchedDirectories> {
  const directories: PrefetchedDirectories = new Map();
  const workerCount = Math.min(
    Math.floor(entryCount / MIN_ENTRIES_PER_WORKER),
    availableParallelism(),
    MAX_WORKER_COUNT,
  );

  async function runWorker(workerIndex: number): Promise<void> {
    const workerPaths = paths.filter((_, index) => index % workerCount === workerIndex);
    const worker = new Worker(join(import.meta.dirname, 'prefetch-worker-main.ts'), {
      workerData: workerPaths.map((path) => `${workDir}/${path}`),
      // A worker does not inherit the cache, without which it would load Node's type stripper.
      env: { NODE_COMPILE_CACHE: getCompileCacheDir() ?? '' },
    });
    const [results] = (await once(worker, 'message')) as [(PackedDirectory | null)[]];
    for (const [index, path] of workerPaths.entries()) directories.set(path, results[index]);
  }

  if (workerCount > 1)
    await Promise.all(Array.from({ length: workerCount }, (_, index) => runWorker(index)));
  return directories;
}
