import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { Clock } from '@voice-coding/protocol';
import {
  getDirectoryVersion,
  isDirectoryVersion,
  joinPath,
  readFileState,
  splitParentPath,
  type FileChange,
  type FileState,
  type FileVersion,
} from '../file-version.ts';
import type { CheckpointStore } from '../store/checkpoint-store.ts';
import type { Entry } from '../store/entry-repository.ts';
import {
  findStaleEntries,
  hasDirectoryMode,
  hasSameData,
  type StaleEntry,
  type WalkSummary,
} from './directory-walk.ts';
import type { ExclusionRules } from './exclusion-rules.ts';
import { prefetchDirectories } from './prefetch-directories.ts';

/** That of FAT. A file that changed more recently can change again and keep its timestamps. */
const TIMESTAMP_RESOLUTION_MS = 2000;
/** Bounds how long one transaction blocks the event loop. */
const BYTES_PER_STEP = 1024 * 1024;
/** The work for one entry apart from its content, as a number of bytes. */
const ENTRY_COST_BYTES = 8192;

export interface ObservedChange extends FileChange {
  /** `undefined` for a deleted path. */
  ctimeMs: number | undefined;
}

type ChangeListener = (change: ObservedChange) => void;

/** The stored state of a directory. Calls of `scan` must not overlap. */
export interface DirectoryIndex {
  /**
   * Updates the index. It starts to read while `rules` is pending. `onChange` runs in the
   * transaction that stores the change, while both contents exist.
   */
  scan: (rules: Promise<ExclusionRules>, onChange: ChangeListener) => Promise<void>;
  /** As of the latest scan. */
  getVersion: (path: string) => FileVersion;
  isInMemory: () => boolean;
  releaseMemory: () => void;
}

export function createDirectoryIndex(
  workDir: string,
  { store, clock, signal }: { store: CheckpointStore; clock: Clock; signal: AbortSignal },
): DirectoryIndex {
  /** A cache of the database: by directory path, and then by name. */
  const listings = new Map<string, Map<string, Entry>>();
  let previousWalk: WalkSummary | undefined;

  function getEntries(directoryPath: string): Map<string, Entry> {
    let entries = listings.get(directoryPath);
    if (!entries) {
      const rows = store.entries.listEntries(workDir, directoryPath);
      entries = new Map(rows.map((entry) => [entry.name, entry]));
      listings.set(directoryPath, entries);
    }
    return entries;
  }

  function getVersion(path: string): FileVersion {
    const [parentPath, name] = splitParentPath(path);
    const version = getEntries(parentPath).get(name)?.version;
    if (version) return version;
    return parentPath !== '' && getVersion(parentPath) === 'excluded' ? 'excluded' : 'absent';
  }

  function readState(path: string, { stats, isExcluded }: StaleEntry): FileState {
    if (isExcluded) return { version: 'excluded' };
    if (!stats) return { version: 'absent' };
    if (hasDirectoryMode(stats)) return { version: getDirectoryVersion(stats) };
    const state = readFileState(join(workDir, path));
    // A directory that has replaced the file since the walk has unknown children.
    return isDirectoryVersion(state.version) ? { version: 'excluded' } : state;
  }

  /** Returns the number of bytes that it read. */
  function updateEntry(
    staleEntry: StaleEntry,
    scanStartedAt: number,
    onChange: ChangeListener,
  ): number {
    const { parentPath, name, oldVersion, stats } = staleEntry;
    const path = joinPath(parentPath, name);
    const entries = getEntries(parentPath);
    const oldEntry = entries.get(name);
    const state = readState(path, staleEntry);
    const { version } = state;
    store.contents.saveContent(state);
    const isRewritten = oldEntry && stats && !hasSameData(oldEntry, stats);
    if (version !== oldVersion || (version === 'unstored' && isRewritten))
      onChange({ path, oldVersion, newVersion: version, ctimeMs: stats?.ctimeMs });
    if (stats) {
      const { mtimeMs, size, ino } = stats;
      const isRead = version !== 'unstored' && version !== 'absent';
      const isSettled = isRead && stats.ctimeMs < scanStartedAt - TIMESTAMP_RESOLUTION_MS;
      const entry = {
        name,
        version,
        ctimeMs: isSettled ? stats.ctimeMs : null,
        mtimeMs,
        size,
        ino,
      };
      store.entries.saveEntry(workDir, parentPath, entry);
      entries.set(name, entry);
    } else {
      store.entries.deleteEntry(workDir, parentPath, name);
      entries.delete(name);
    }
    return state.content?.length ?? 0;
  }

  const updateIndex: DirectoryIndex['scan'] = async (pendingRules, onChange) => {
    const startedAt = clock.now();
    const knownPaths = [...(previousWalk?.fingerprints.keys() ?? [])];
    const [rules, prefetched] = await Promise.all([
      pendingRules,
      prefetchDirectories(workDir, knownPaths, previousWalk?.entryCount ?? 0),
    ]);
    const walk = findStaleEntries({ workDir, rules, getEntries, previousWalk, prefetched });
    let step = walk.next();
    for (; !step.done; step = walk.next()) await setImmediate(undefined, { signal });
    const { staleEntries, ...summary } = step.value;

    staleEntries.reverse();
    while (staleEntries.length > 0) {
      store.runTransaction(() => {
        store.entries.addWorkDir(workDir);
        for (let byteCount = 0; byteCount < BYTES_PER_STEP;) {
          const staleEntry = staleEntries.pop();
          if (!staleEntry) break;
          byteCount += ENTRY_COST_BYTES + updateEntry(staleEntry, startedAt, onChange);
        }
      });
      if (staleEntries.length > 0) await setImmediate(undefined, { signal });
    }
    previousWalk = summary;
  };

  return {
    getVersion,
    isInMemory: () => listings.size > 0,
    releaseMemory: () => listings.clear(),
    scan: (rules, onChange) =>
      updateIndex(rules, onChange).catch((error: unknown) => {
        // The listings can be ahead of the database, and the entries can reflect either set of rules.
        listings.clear();
        previousWalk = undefined;
        throw error;
      }),
  };
}
