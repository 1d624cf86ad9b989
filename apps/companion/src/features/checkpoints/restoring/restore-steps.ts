import type { KeptFile } from '@voice-coding/protocol';
import {
  isCovered,
  isDirectoryVersion,
  listAncestors,
  type FileChange,
  type FileVersion,
} from '../file-version.ts';
import type { RecordedChange } from '../store/checkpoint-repository.ts';

/** A step gives a path `newVersion`, provided that it still has `oldVersion`. */
export interface RestoreSteps {
  steps: RecordedChange[];
  keptFiles: KeptFile[];
}

export interface DirectoryView {
  getVersion: (path: string) => FileVersion;
  listChildren: (directoryPath: string) => string[];
  isFromOtherSession: (path: string, version: FileVersion) => boolean;
}

/** Users are told about files. Directories are created and removed for them. */
function isDirectoryChange({ oldVersion, newVersion }: FileChange): boolean {
  return [oldVersion, newVersion].every(
    (version) => version === 'absent' || isDirectoryVersion(version),
  );
}

/** Follows the changes of one path, newest first, from its current version back to its first. */
function reversePath(
  path: string,
  changes: RecordedChange[],
  view: DirectoryView,
): RecordedChange | KeptFile['reason'] {
  if (
    !changes.every(({ oldVersion, newVersion }) => isCovered(oldVersion) && isCovered(newVersion))
  )
    return 'notCovered';
  const currentVersion = view.getVersion(path);
  const latestVersion = changes[0]?.newVersion ?? currentVersion;
  const firstVersion = changes.at(-1)?.oldVersion ?? currentVersion;
  // Replacing a directory by a file, or the reverse, takes two calls, which a crash can separate.
  const isHalfReplaced =
    currentVersion === 'absent' &&
    isDirectoryVersion(latestVersion) !== isDirectoryVersion(firstVersion);
  let version = isHalfReplaced ? latestVersion : currentVersion;
  let origin: RecordedChange['origin'] = 'reported';
  for (const change of currentVersion === firstVersion ? [] : changes) {
    if (change.oldVersion === version) continue;
    if (change.origin === 'shared') return 'otherSession';
    if (change.newVersion !== version)
      return view.isFromOtherSession(path, version) ? 'otherSession' : 'changedSince';
    if (change.origin === 'unexplained') origin = 'unexplained';
    version = change.oldVersion;
  }
  return { path, oldVersion: currentVersion, newVersion: firstVersion, origin };
}

/** Returns the steps that a kept parent or child makes impossible. */
function findBlockedSteps(steps: RecordedChange[], view: DirectoryView): Set<RecordedChange> {
  const targets = new Map(steps.map(({ path, newVersion }) => [path, newVersion]));
  const canContainFiles = (path: string): boolean => {
    const version = targets.get(path) ?? view.getVersion(path);
    return version === 'absent' || isDirectoryVersion(version);
  };
  const keepsChildren = (path: string): boolean =>
    isDirectoryVersion(view.getVersion(path)) &&
    view
      .listChildren(path)
      .some((child) => targets.get(child) !== 'absent' || keepsChildren(child));
  return new Set(
    steps.filter(
      ({ path, newVersion }) =>
        (newVersion !== 'absent' && !listAncestors(path).every(canContainFiles)) ||
        (!isDirectoryVersion(newVersion) && keepsChildren(path)),
    ),
  );
}

/** Plans the reversal of `changes`, which are ordered newest first. A path is reverted whole or kept. */
export function planReversal(changes: RecordedChange[], view: DirectoryView): RestoreSteps {
  const steps: RecordedChange[] = [];
  const keptFiles: KeptFile[] = [];
  for (const [path, pathChanges] of Map.groupBy(changes, (change) => change.path)) {
    const result = reversePath(path, pathChanges, view);
    if (typeof result !== 'string') {
      if (result.oldVersion !== result.newVersion) steps.push(result);
    } else if (!pathChanges.every(isDirectoryChange)) {
      keptFiles.push({ path, reason: result });
    }
  }
  const blockedSteps = findBlockedSteps(steps, view);
  for (const step of blockedSteps)
    if (!isDirectoryChange(step)) keptFiles.push({ path: step.path, reason: 'changedSince' });
  return { steps: steps.filter((step) => !blockedSteps.has(step)), keptFiles };
}
