import { closeSync, fdatasync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import type { Database } from 'better-sqlite3';

/** Resolves once the content that `path` has at the time of the call would survive a power loss. */
export type SyncFile = (path: string) => Promise<void>;

export interface DiskSync {
  syncToDisk: () => Promise<void>;
  closeDatabase: () => Promise<void>;
}

const syncDescriptor = promisify(fdatasync);

/**
 * Syncs the WAL in the thread pool. `synchronous = FULL` would block the event loop at each commit.
 * A call shares the running sync if no row has changed since its start, and otherwise the next one.
 */
export function createDiskSync(database: Database, syncFile?: SyncFile): DiskSync {
  const selectChangeCount = database.prepare<[], number>('SELECT total_changes()').pluck();
  let walDescriptor: number | undefined;
  let runningSync: { changeCount: number | undefined; completion: Promise<void> } | undefined;
  const syncWal: SyncFile =
    syncFile ?? ((path) => syncDescriptor((walDescriptor ??= openSync(path, 'r+'))));

  /** Waits for the running sync, after starting one if there is none. */
  async function joinSync(): Promise<void> {
    // Closing the database syncs it and deletes the WAL.
    if (!database.open || database.memory) return;
    runningSync ??= {
      changeCount: selectChangeCount.get(),
      completion: syncWal(`${database.name}-wal`).finally(() => (runningSync = undefined)),
    };
    await runningSync.completion;
  }

  async function syncToDisk(): Promise<void> {
    // A transaction is synchronous, so it has ended by the next microtask.
    if (database.inTransaction) await Promise.resolve();
    if (database.open && runningSync && runningSync.changeCount !== selectChangeCount.get())
      await runningSync.completion;
    await joinSync();
  }

  return {
    syncToDisk,
    async closeDatabase() {
      database.close();
      if (walDescriptor === undefined) return;
      // A running sync still uses the descriptor, and its callers handle its failure.
      await runningSync?.completion.catch(() => undefined);
      closeSync(walDescriptor);
    },
  };
}
