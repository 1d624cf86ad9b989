import { chmodSync, closeSync, fsyncSync, openSync, renameSync } from 'node:fs';

/** Renames `temporaryPath` to `path` once its content is on disk, with mode 0600. */
export function publishFile(temporaryPath: string, path: string): void {
  chmodSync(temporaryPath, 0o600);
  const descriptor = openSync(temporaryPath, 'r+');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
  renameSync(temporaryPath, path);
}
