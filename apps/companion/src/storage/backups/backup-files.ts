import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { getDataPaths } from '../data-paths.ts';

export interface Backup {
  /** The local date, such as `2027-01-31`. */
  name: string;
  path: string;
  createdAt: number;
  byteCount: number;
}

export function getBackupName(time: number): string {
  const offsetMs = new Date(time).getTimezoneOffset() * 60_000;
  return new Date(time - offsetMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getBackupPath(dataDirectory: string, name: string): string {
  return join(getDataPaths(dataDirectory).backupDirectory, `${name}.sqlite`);
}

export function getBackup(dataDirectory: string, name: string): Backup {
  const path = getBackupPath(dataDirectory, name);
  const { mtime, size } = statSync(path);
  return { name, path, createdAt: mtime.getTime(), byteCount: size };
}

/** Newest first. */
export function listBackups(dataDirectory: string): Backup[] {
  const { backupDirectory } = getDataPaths(dataDirectory);
  return (existsSync(backupDirectory) ? readdirSync(backupDirectory) : [])
    .flatMap((fileName) => /^(\d{4}-\d\d-\d\d)\.sqlite$/.exec(fileName)?.[1] ?? [])
    .sort()
    .reverse()
    .map((name) => getBackup(dataDirectory, name));
}

/** The cause, if the latest attempt at a backup failed. */
export function readBackupFailure(dataDirectory: string): string | null {
  const { backupFailure } = getDataPaths(dataDirectory);
  return existsSync(backupFailure) ? readFileSync(backupFailure, 'utf8') : null;
}
