import { randomUUID } from 'node:crypto';
import {
  chmodSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmdirSync,
  rmSync,
  symlinkSync,
  unlinkSync,
  writeFileSync,
} from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { KeptFile } from '@voice-coding/protocol';
import {
  getPermissions,
  isDirectoryVersion,
  isObstructed,
  isRegularFile,
  readFileState,
  type FileChange,
  type FileVersion,
} from '../file-version.ts';

const OWNER_PERMISSIONS = 0o700;
/** The file system commits concurrent syncs together. */
const CONCURRENT_WRITE_COUNT = 16;

type StepHandler = (step: FileChange) => void | Promise<void>;

class VersionMismatchError extends Error {}

/** Whether a restore created the file, which a crash can leave behind. */
export const isTemporaryName = (name: string): boolean => /^\.restore-[\da-f-]{36}$/.test(name);
const createTemporaryName = (): string => `.restore-${randomUUID()}`;

function removeDirectory(directory: string): void {
  for (const name of readdirSync(directory).filter(isTemporaryName))
    unlinkSync(join(directory, name));
  rmdirSync(directory);
}

async function syncFile(path: string): Promise<void> {
  await using file = await open(path, 'r+');
  await file.datasync();
}

/** Whether the step must remove the path before it can create the new version, if there is one. */
function needsRemoval({ oldVersion, newVersion }: FileChange): boolean {
  if (oldVersion === 'absent') return false;
  return (
    newVersion === 'absent' || isDirectoryVersion(oldVersion) !== isDirectoryVersion(newVersion)
  );
}

/**
 * Applies each step whose path still has its `oldVersion`. A file is replaced atomically, no link
 * is followed and no directory is removed with content. Returns why the other steps were skipped.
 */
export async function applySteps(
  workDir: string,
  steps: FileChange[],
  findContent: (version: FileVersion) => Buffer | undefined,
): Promise<Map<string, KeptFile['reason']>> {
  const failures = new Map<string, KeptFile['reason']>();

  /** The change that depends on this check must follow it synchronously. */
  function verifyPath(path: string, expectedVersion: FileVersion): string {
    const absolutePath = join(workDir, path);
    if (isObstructed(workDir, path) || readFileState(absolutePath).version !== expectedVersion)
      throw new VersionMismatchError(`path ${path} does not have version ${expectedVersion}`);
    return absolutePath;
  }

  function removePath({ path, oldVersion }: FileChange): void {
    (isDirectoryVersion(oldVersion) ? removeDirectory : unlinkSync)(verifyPath(path, oldVersion));
  }

  async function writePath(step: FileChange): Promise<void> {
    const { path, newVersion } = step;
    const expectedVersion = needsRemoval(step) ? 'absent' : step.oldVersion;
    const absolutePath = verifyPath(path, expectedVersion);
    const permissions = getPermissions(newVersion);
    if (isDirectoryVersion(newVersion)) {
      mkdirSync(absolutePath, { recursive: true });
      chmodSync(absolutePath, permissions | OWNER_PERMISSIONS);
      return;
    }
    const content = findContent(newVersion);
    if (!content) throw new Error(`version ${newVersion} has no stored content`);
    mkdirSync(dirname(absolutePath), { recursive: true });
    const temporaryPath = join(dirname(absolutePath), createTemporaryName());
    try {
      if (isRegularFile(newVersion)) {
        writeFileSync(temporaryPath, content, { flag: 'wx', mode: 0o600 });
        await syncFile(temporaryPath);
        chmodSync(temporaryPath, permissions);
      } else {
        symlinkSync(content, temporaryPath);
      }
      renameSync(temporaryPath, verifyPath(path, expectedVersion));
    } finally {
      rmSync(temporaryPath, { force: true });
    }
  }

  /** A directory can be made read-only only after its files are written. */
  function restrictDirectory({ path, newVersion }: FileChange): void {
    const permissions = getPermissions(newVersion);
    chmodSync(verifyPath(path, `directory:${permissions | OWNER_PERMISSIONS}`), permissions);
  }

  async function tryStep(step: FileChange, applyStep: StepHandler): Promise<void> {
    try {
      if (!failures.has(step.path)) await applyStep(step);
    } catch (error) {
      const isChanged =
        error instanceof VersionMismatchError ||
        (error as NodeJS.ErrnoException).code === 'ENOTEMPTY';
      failures.set(step.path, isChanged ? 'changedSince' : 'writeFailed');
    }
  }

  /** Steps start in order, and only the write of a file continues asynchronously. */
  async function runPhase(
    phaseSteps: FileChange[],
    applyStep: StepHandler,
    batchLength = 1,
  ): Promise<void> {
    for (let index = 0; index < phaseSteps.length; index += batchLength) {
      const batch = phaseSteps.slice(index, index + batchLength);
      await Promise.all(batch.map((step) => tryStep(step, applyStep)));
      await setImmediate();
    }
  }

  const parentsFirst = steps.toSorted((first, second) => first.path.length - second.path.length);
  const childrenFirst = parentsFirst.toReversed();
  const writeSteps = parentsFirst.filter(({ newVersion }) => newVersion !== 'absent');
  const directorySteps = childrenFirst.filter(({ newVersion }) => isDirectoryVersion(newVersion));
  await runPhase(childrenFirst.filter(needsRemoval), removePath);
  await runPhase(writeSteps, writePath, CONCURRENT_WRITE_COUNT);
  await runPhase(directorySteps, restrictDirectory);
  return failures;
}
