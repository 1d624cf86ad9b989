import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { Clock } from '@voice-coding/protocol';
import type { CheckpointStore } from './checkpoint-store.ts';
import { findStaleEntries, hasSameData, type Listing, type StaleEntry } from './directory-walk.ts';
import type { ExclusionRules } from './exclusion-rules.ts';
import {
  getDirectoryVersion,
  isDirectory,
  joinPath,
  readFileState,
  splitPath,
  type FileChange,
  type FileState,
  type FileVersion,
} from './file-version.ts';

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

/** The stored state of a directory. Calls of `scan` must not overlap. */
export interface DirectoryIndex {
  /** Updates the index. `onChange` runs in the transaction that stores the change, while both contents exist. */
  scan: (rules: ExclusionRules, onChange: (change: ObservedChange) => void) => Promise<void>;
  /** As of the latest scan. */
  getVersion: (path: string) => FileVersion;
  isInMemory: () => boolean;
  releaseMemory: () => void;
}

export function createDirectoryIndex(
  workDir: string,
  { store, clock, signal }: { store: CheckpointStore; clock: Clock; signal: AbortSignal },
): DirectoryIndex {
  const listings = new Map<string, Listing>();

  function getListing(directoryPath: string): Listing {
    let listing = listings.get(directoryPath);
    if (!listing) {
      const entries = store.entries.listEntries(workDir, directoryPath);
      listing = { entries: new Map(entries.map((entry) => [entry.name, entry])) };
      listings.set(directoryPath, listing);
    }
    return listing;
  }

  function getVersion(path: string): FileVersion {
    const [parentPath, name] = splitPath(path);
    const version = getListing(parentPath).entries.get(name)?.version;
    if (version) return version;
    return parentPath !== '' && getVersion(parentPath) === 'excluded' ? 'excluded' : 'absent';
  }

  function readState(path: string, { stats, isExcluded }: StaleEntry): FileState {
    if (isExcluded) return { version: 'excluded' };
    if (!stats) return { version: 'absent' };
    if (stats.isDirectory()) return { version: getDirectoryVersion(stats) };
    const state = readFileState(join(workDir, path));
    // A directory that has replaced the file since the walk has unknown children.
    return isDirectory(state.version) ? { version: 'excluded' } : state;
  }

  function* updateEntries(
    rules: ExclusionRules,
    onChange: (change: ObservedChange) => void,
  ): Generator<undefined> {
    const settledBefore = clock.now() - TIMESTAMP_RESOLUTION_MS;

    /** Returns the number of bytes that it read. */
    function updateEntry(staleEntry: StaleEntry): number {
      const { parentPath, name, oldVersion, stats } = staleEntry;
      const path = joinPath(parentPath, name);
      const { entries } = getListing(parentPath);
      const oldEntry = entries.get(name);
      const state = readState(path, staleEntry);
      const { version } = state;
      store.contents.saveContent(state);
      const isRewritten = oldEntry && stats && !hasSameData(oldEntry, stats);
      if (version !== oldVersion || (version === 'unstored' && isRewritten))
        onChange({ path, oldVersion, newVersion: version, ctimeMs: stats?.ctimeMs });
      if (stats) {
        const { mtimeMs, size, ino } = stats;
        const isSettled =
          stats.ctimeMs < settledBefore && !['unstored', 'absent'].includes(version);
        const ctimeMs = isSettled ? stats.ctimeMs : null;
        const entry = { name, version, ctimeMs, mtimeMs, size, ino };
        store.entries.saveEntry(workDir, parentPath, entry);
        entries.set(name, entry);
      } else {
        store.entries.deleteEntry(workDir, parentPath, name);
        entries.delete(name);
      }
      return state.content?.length ?? 0;
    }

    const staleEntries = (yield* findStaleEntries({ workDir, rules, getListing })).reverse();
    while (staleEntries.length > 0) {
      store.runTransaction(() => {
        store.entries.addWorkDir(workDir);
        for (let byteCount = 0; byteCount < BYTES_PER_STEP;) {
          const staleEntry = staleEntries.pop();
          if (!staleEntry) break;
          byteCount += ENTRY_COST_BYTES + updateEntry(staleEntry);
        }
      });
      if (staleEntries.length > 0) yield;
    }
  }

  return {
    getVersion,
    isInMemory: () => listings.size > 0,
    releaseMemory: () => listings.clear(),
    async scan(rules, onChange) {
      try {
        const steps = updateEntries(rules, onChange);
        while (!steps.next().done) await setImmediate(undefined, { signal });
      } catch (error) {
        // The listings can be ahead of the database.
        listings.clear();
        throw error;
      }
    },
  };
}
