import { mkdirSync, rmSync, statfsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { getDataPaths } from '../data-paths.ts';
import { DatabaseDamageError, getDatabaseState } from '../database-damage.ts';
import { tryLockFile } from '../file-lock.ts';
import { getBackup, getBackupPath, listBackups, type Backup } from './backup-files.ts';
import { publishFile } from './publish-file.ts';
import { markAsBackup } from './restore-state.ts';

const MAX_BACKUP_COUNT = 3;
/** A backup leaves this much of the disk to the running companion. */
const RESERVED_DISK_BYTES = 256 * 1024 * 1024;

function assertIntact(path: string, maxCheckBytes?: number): void {
  const state = getDatabaseState(path, maxCheckBytes);
  if (state !== 'intact') throw new DatabaseDamageError(path, state);
}

function assertFreeSpace(directory: string, byteCount: number): void {
  const { bavail, bsize } = statfsSync(directory);
  if (bavail * bsize < byteCount + RESERVED_DISK_BYTES)
    throw new Error(`The disk of ${directory} has too little free space for a backup.`);
}

/** Copies one committed state of `sourcePath` without blocking its writer. */
function copyDatabase(sourcePath: string, copyPath: string): void {
  const source = new SqliteDatabase(sourcePath, { readonly: true });
  try {
    source.prepare('VACUUM INTO ?').run(copyPath);
  } finally {
    source.close();
  }
}

/**
 * Writes and verifies the backup `name`, and only then deletes the oldest ones. It blocks for
 * seconds on a large database, so the companion calls it in a child process.
 */
export function createBackup(dataDirectory: string, name: string): Backup {
  const { database, backupDirectory, backupFailure } = getDataPaths(dataDirectory);
  // Before `backupDirectory` is created, which would mark an unused `dataDirectory` as used.
  assertIntact(database, 0);
  const releaseLock = tryLockFile(join(backupDirectory, 'backup.lock'));
  if (!releaseLock) throw new Error('Another backup is in progress.');
  const temporaryDirectory = join(backupDirectory, 'incomplete');
  const copyPath = join(temporaryDirectory, 'backup.sqlite');
  const removeTemporaryFiles = (): void =>
    rmSync(temporaryDirectory, { recursive: true, force: true });
  try {
    removeTemporaryFiles();
    assertFreeSpace(backupDirectory, statSync(database).size);
    assertIntact(database);
    mkdirSync(temporaryDirectory, { mode: 0o700 });
    copyDatabase(database, copyPath);
    markAsBackup(copyPath);
    assertIntact(copyPath);
    publishFile(copyPath, getBackupPath(dataDirectory, name));
    rmSync(backupFailure, { force: true });
    const otherBackups = listBackups(dataDirectory).filter((backup) => backup.name !== name);
    for (const { path } of otherBackups.slice(MAX_BACKUP_COUNT - 1)) rmSync(path);
    return getBackup(dataDirectory, name);
  } catch (error) {
    writeFileSync(backupFailure, (error as Error).message);
    throw error;
  } finally {
    removeTemporaryFiles();
    releaseLock();
  }
}
