import { lstat } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { mapInBatches } from '../../file-system/map-in-batches.ts';
import type { WorkingTree } from '../../git/working-tree.ts';

export const MAX_UNTRACKED_BYTES = 64 * 1024 * 1024;

/** git hashes every file that it compares, also one that it then reports as too large. */
export interface DiffSelection {
  comparedUntrackedPaths: string[];
  oversizedUntrackedPaths: string[];
  oversizedTrackedPaths: string[];
}

function readSizes(
  directory: string,
  paths: string[],
): Promise<{ path: string; byteCount: number }[]> {
  return mapInBatches(paths, async (path) => {
    const stats = await lstat(join(directory, path)).catch(() => null);
    return { path, byteCount: stats?.size ?? 0 };
  });
}

/** Past `MAX_UNTRACKED_BYTES` in total, the largest of `untrackedPaths` count as oversized. */
export async function selectDiffPaths(
  { directory, modifiedPaths }: WorkingTree,
  untrackedPaths: string[],
): Promise<DiffSelection> {
  const trackedFiles = await readSizes(directory, modifiedPaths);
  const untrackedFiles = await readSizes(directory, untrackedPaths);
  untrackedFiles.sort((first, second) => first.byteCount - second.byteCount);
  let totalByteCount = 0;
  const { compared = [], oversized = [] } = Object.groupBy(untrackedFiles, ({ byteCount }) => {
    totalByteCount += byteCount;
    const isOversized = byteCount > MAX_FILE_CONTENT_BYTES || totalByteCount > MAX_UNTRACKED_BYTES;
    return isOversized ? 'oversized' : 'compared';
  });
  return {
    // git inserts index entries in linear time only if they are sorted.
    comparedUntrackedPaths: compared.map(({ path }) => path).sort(),
    oversizedUntrackedPaths: oversized.map(({ path }) => path),
    oversizedTrackedPaths: trackedFiles
      .filter(({ byteCount }) => byteCount > MAX_FILE_CONTENT_BYTES)
      .map(({ path }) => path),
  };
}
