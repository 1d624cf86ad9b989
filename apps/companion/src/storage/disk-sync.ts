import { closeSync, fdatasync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import type { Database } from 'better-sqlite3';

/** Resolves once the content that `path` has at the time of the call would survive a power loss. */
export type SyncFile = (path: string) => Promise<void>;

const syncDescriptor = promisify(fdatasync);

// Closing a descriptor releases the process's POSIX locks on its file. SQLite holds none on the WAL.
async function syncFileToDisk(path: string): Promise<void> {
  const descriptor = openSync(path, 'r+');
  try {
    await syncDescriptor(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/**
 * Returns a function that syncs the WAL of `database` in the thread pool, since
 * `synchronous = FULL` would block the event loop at every commit. A running sync may not cover
 * the latest commit, so the calls that arrive meanwhile share the next one.
 */
export function createDiskSync(
  database: Database,
  syncFile: SyncFile = syncFileToDisk,
): () => Promise<void> {
  let previousSync: Promise<unknown> = Promise.resolve();
  let nextSync: Promise<void> | undefined;

  async function startSync(): Promise<void> {
    nextSync = undefined;
    // Closing the database syncs it and deletes the WAL.
    if (database.open && !database.memory) await syncFile(`${database.name}-wal`);
  }

  return () => {
    nextSync ??= previousSync.then(startSync, startSync);
    previousSync = nextSync;
    return nextSync;
  };
}
