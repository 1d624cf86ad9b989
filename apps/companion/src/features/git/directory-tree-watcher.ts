import { lstat, readdir } from 'node:fs/promises';
import { join, posix } from 'node:path';
import type { Dispose } from '@voice-coding/protocol';
import { watchDirectory } from '../../file-system/watch-directory.ts';

/** Half of the smallest default inotify limit, which all of the user's programs share. */
const MAX_WATCHER_COUNT = 4096;
const ALWAYS_IGNORED_NAMES = new Set(['.git', 'node_modules']);

export interface DirectoryTreeWatcher {
  /** Also starts to watch the directories that were created since the previous call. */
  setIgnoredPaths: (ignoredPaths: Set<string>) => Promise<void>;
  /** False if some directory has no watcher, so that changes can be missed. */
  isComplete: () => boolean;
  close: () => void;
}

/**
 * Reports changes below `rootDirectory`, except in ignored paths. macOS and Windows watch a tree
 * natively. Linux needs a watcher per directory, and Node's `recursive` option would spend one on
 * every file there.
 */
export function createDirectoryTreeWatcher(
  rootDirectory: string,
  onChange: () => void,
  recursive = process.platform === 'darwin' || process.platform === 'win32',
): DirectoryTreeWatcher {
  const watchers = new Map<string, Dispose>();
  /** Entries that were created, deleted or moved, and so may need a watcher added or removed. */
  let stalePaths = new Set(['.']);
  let ignoredPaths = new Set<string>();
  let isComplete = true;
  let isClosed = false;

  function isIgnored(path: string): boolean {
    if (path === '.') return false;
    if (ignoredPaths.has(path) || ALWAYS_IGNORED_NAMES.has(posix.basename(path))) return true;
    return isIgnored(posix.dirname(path));
  }

  function addWatcher(directory: string): boolean {
    if (isClosed || watchers.has(directory)) return false;
    const handleEvent = (name: string, eventType: string): void => {
      const path = posix.join(directory, name);
      if (isIgnored(path)) return;
      if (!recursive && eventType === 'rename') stalePaths.add(path);
      onChange();
    };
    const dispose =
      watchers.size < MAX_WATCHER_COUNT &&
      watchDirectory(join(rootDirectory, directory), handleEvent, { recursive });
    if (dispose) watchers.set(directory, dispose);
    else isComplete = false;
    return Boolean(dispose);
  }

  async function watchTree(directory: string): Promise<void> {
    if (isIgnored(directory) || !addWatcher(directory)) return;
    // The directory can have changed before its watcher existed.
    onChange();
    if (recursive) return;
    const entries = await readdir(join(rootDirectory, directory), { withFileTypes: true }).catch(
      () => [],
    );
    // A submodule has ignore rules of its own, and its files are not counted.
    if (directory !== '.' && entries.some((entry) => entry.name === '.git')) return;
    for (const entry of entries) {
      if (entry.isDirectory()) await watchTree(posix.join(directory, entry.name));
    }
  }

  function unwatchTree(directory: string): void {
    if (!watchers.has(directory)) return;
    for (const [path, dispose] of watchers) {
      if (directory !== '.' && !`${path}/`.startsWith(`${directory}/`)) continue;
      dispose();
      watchers.delete(path);
    }
  }

  return {
    async setIgnoredPaths(newIgnoredPaths) {
      const toggledPaths = ignoredPaths.symmetricDifference(newIgnoredPaths);
      const paths = recursive ? stalePaths : stalePaths.union(toggledPaths);
      ignoredPaths = newIgnoredPaths;
      stalePaths = new Set();
      paths.forEach(unwatchTree);
      for (const path of paths) {
        const stats = await lstat(join(rootDirectory, path)).catch(() => null);
        if (stats?.isDirectory()) await watchTree(path);
      }
    },
    isComplete: () => isComplete,
    close() {
      isClosed = true;
      unwatchTree('.');
    },
  };
}
