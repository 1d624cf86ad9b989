import { closeSync, fdatasync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import type { Database } from 'better-sqlite3';
import { coalesceCalls } from '../coalesce-calls.ts';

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
 * `synchronous = FULL` would block the event loop at every commit.
 */
export function createDiskSync(
  database: Database,
  syncFile: SyncFile = syncFileToDisk,
): () => Promise<void> {
  return coalesceCalls(async () => {
    // Closing the database syncs it and deletes the WAL.
    if (database.open && !database.memory) await syncFile(`${database.name}-wal`);
  });
}
