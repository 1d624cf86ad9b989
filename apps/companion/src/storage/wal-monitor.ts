import type { Database } from 'better-sqlite3';

/** A WAL frame holds one page of 4 KiB. */
export const SYNC_INTERVAL_FRAME_COUNT = 256;
const COMMITS_PER_CHECK = 8;

/**
 * Returns a function to call after each commit. It reports when the WAL has grown enough to be
 * synced in the background, because a checkpoint blocks the event loop until the WAL is on disk.
 */
export function createWalMonitor(database: Database, onSyncDue: () => void): () => void {
  const selectWalState = database.prepare<[], { log: number }>('PRAGMA wal_checkpoint(NOOP)');
  let commitCount = 0;
  let previousIntervalIndex = 0;

  return () => {
    if (++commitCount % COMMITS_PER_CHECK !== 0) return;
    const frameCount = selectWalState.get()?.log ?? 0;
    const intervalIndex = Math.trunc(frameCount / SYNC_INTERVAL_FRAME_COUNT);
    if (intervalIndex > previousIntervalIndex) onSyncDue();
    previousIntervalIndex = intervalIndex;
  };
}
