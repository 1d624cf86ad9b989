import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { tryLockFile } from '../storage/file-lock.ts';
import { hashSources } from './source-hash.ts';
import { REPOSITORY_DIRECTORY, type WebProject } from './web-project.ts';

const HASH_FILE_NAME = 'source-hash.txt';
const LOCK_RETRY_DELAY_MS = 2000;

/** Returns the directory of the project's web build, after building it if its sources have changed. */
export async function ensureWebBuild(project: WebProject): Promise<string> {
  const buildDirectory = join(REPOSITORY_DIRECTORY, project.directory, 'dist', 'web');
  const sourceHash = await hashSources(REPOSITORY_DIRECTORY, project.sourcePaths);
  const builtHash = await readFile(join(buildDirectory, HASH_FILE_NAME), 'utf8').catch(() => null);
  if (builtHash === sourceHash) return buildDirectory;

  const releaseLock = tryLockFile(`${buildDirectory}.lock`);
  if (!releaseLock) {
    await delay(LOCK_RETRY_DELAY_MS);
    return ensureWebBuild(project);
  }
  try {
    // The previous build stays in place until the new one is complete.
    const stagingDirectory = `${buildDirectory}-staging`;
    const { exportWebApp } = await import('./web-export.ts');
    await exportWebApp(project, stagingDirectory);
    await writeFile(join(stagingDirectory, HASH_FILE_NAME), sourceHash);
    await rm(buildDirectory, { recursive: true, force: true });
    await rename(stagingDirectory, buildDirectory);
    return buildDirectory;
  } finally {
    releaseLock();
  }
}
