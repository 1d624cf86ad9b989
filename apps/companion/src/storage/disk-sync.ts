import { closeSync, fdatasync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import type { Database } from 'better-sqlite3';
import { coalesceCalls } from '../coalesce-calls.ts';

/** Resolves once the content that `path` has at the time of the call would survive a power loss. */
export type SyncFile = (path: string) => Promise<void>;

export interface DiskSync {
  syncToDisk: () => Promise<void>;
  closeDatabase: () => Promise<void>;
}

const syncDescriptor = promisify(fdatasync);

/** The sync then starts before the command's events are sealed and sent, and runs meanwhile. */
function waitForMicrotasks(): Promise<void> {
  return new Promise((resolve) => process.nextTick(resolve));
}

/** Syncs the WAL in the thread pool. `synchronous = FULL` would block the event loop at each commit. */
export function createDiskSync(database: Database, syncFile?: SyncFile): DiskSync {
  let walDescriptor: number | undefined;
  const syncWal: SyncFile =
    syncFile ?? ((path) => syncDescriptor((walDescriptor ??= openSync(path, 'r+'))));
  const syncToDisk = coalesceCalls(async () => {
    // Closing the database syncs it and deletes the WAL.
    if (database.open && !database.memory) await syncWal(`${database.name}-wal`);
  }, waitForMicrotasks);

  return {
    syncToDisk,
    async closeDatabase() {
      database.close();
      if (walDescriptor === undefined) return;
      // Waits for a running sync, which still uses the descriptor.
      await syncToDisk();
      closeSync(walDescriptor);
    },
  };
}
