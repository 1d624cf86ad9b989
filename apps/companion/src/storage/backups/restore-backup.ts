import { copyFileSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { getDataPaths } from '../data-paths.ts';
import { DatabaseDamageError, findDamage, getDatabaseState } from '../database-damage.ts';
import { tryLockFile } from '../file-lock.ts';
import { listBackups, type Backup } from './backup-files.ts';
import { publishFile } from './publish-file.ts';
import { markAsBackup } from './restore-state.ts';

export type RestoreSource =
  /** The newest intact backup, and only if the database is damaged. */
  { type: 'automatic' } | { type: 'backup'; name: string } | { type: 'empty' };

export interface BackupRestoreResult {
  /** What the main database now is. Checkpoints refer to its turns, so they start empty in each case. */
  database: 'restored' | 'empty' | 'unchanged';
  backup: Backup | null;
  /** Holds the files that were replaced. */
  replacedDirectory: string;
}

function getNamedBackup(dataDirectory: string, name: string): Backup {
  const backup = listBackups(dataDirectory).find((candidate) =>
    [candidate.name, candidate.path, basename(candidate.path)].includes(name),
  );
  if (!backup) throw new Error(`No backup matches "${name}". "backup list" shows them all.`);
  const state = getDatabaseState(backup.path);
  if (state !== 'intact') throw new DatabaseDamageError(backup.path, state);
  return backup;
}

function getNewestIntactBackup(dataDirectory: string): Backup {
  const backup = listBackups(dataDirectory).find(({ path }) => getDatabaseState(path) === 'intact');
  if (backup) return backup;
  throw new Error('There is no intact backup. "backup restore --empty" starts without one.');
}

/** Returns the new directory of the files. */
function moveDatabases(dataDirectory: string, databasePaths: string[]): string {
  const directory = join(
    getDataPaths(dataDirectory).replacedDirectory,
    new Date().toISOString().replaceAll(':', '-'),
  );
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  // A database moves before its WAL: after a crash in between, it would open in an earlier state.
  for (const path of databasePaths.flatMap((path) => [path, `${path}-wal`, `${path}-shm`])) {
    if (existsSync(path)) renameSync(path, join(directory, basename(path)));
  }
  return directory;
}

function replaceDatabases(dataDirectory: string, backup: Backup | null): BackupRestoreResult {
  const { database, checkpointDatabase } = getDataPaths(dataDirectory);
  const temporaryPath = `${database}.tmp`;
  rmSync(temporaryPath, { force: true });
  if (backup) copyFileSync(backup.path, temporaryPath);
  markAsBackup(temporaryPath);
  const replacedDirectory = moveDatabases(dataDirectory, [database, checkpointDatabase]);
  publishFile(temporaryPath, database);
  return { database: backup ? 'restored' : 'empty', backup, replacedDirectory };
}

function applySource(dataDirectory: string, source: RestoreSource): BackupRestoreResult {
  if (source.type === 'empty') return replaceDatabases(dataDirectory, null);
  if (source.type === 'backup')
    return replaceDatabases(dataDirectory, getNamedBackup(dataDirectory, source.name));
  const damage = findDamage(dataDirectory);
  if (!damage) {
    throw new Error('The database is intact. To go back anyway, name a backup from "backup list".');
  }
  if (damage.path === getDataPaths(dataDirectory).database)
    return replaceDatabases(dataDirectory, getNewestIntactBackup(dataDirectory));
  const replacedDirectory = moveDatabases(dataDirectory, [damage.path]);
  return { database: 'unchanged', backup: null, replacedDirectory };
}

/** Deletes no data, and changes nothing unless `source` is usable and the companion is stopped. */
export function restoreBackup(dataDirectory: string, source: RestoreSource): BackupRestoreResult {
  const { instanceLock, backupFailure } = getDataPaths(dataDirectory);
  if (!existsSync(dataDirectory)) throw new Error(`${dataDirectory} does not exist.`);
  const releaseLock = tryLockFile(instanceLock);
  if (!releaseLock) throw new Error('The companion is running. Stop it first.');
  try {
    const result = applySource(dataDirectory, source);
    rmSync(backupFailure, { force: true });
    return result;
  } finally {
    releaseLock();
  }
}
