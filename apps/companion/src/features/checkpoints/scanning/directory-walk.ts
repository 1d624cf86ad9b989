import { constants, statSync } from 'node:fs';
import { CommandError, MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { hasContent, joinPath, type FileVersion } from '../file-version.ts';
import type { Entry } from '../store/entry-repository.ts';
import type { ExclusionRules } from './exclusion-rules.ts';
import type { PrefetchedDirectories } from './prefetch-directories.ts';
import { readDirectory, unpackDirectory, type EntryStats } from './read-directory.ts';

const GIB = 1024 ** 3;
const DEFAULT_LIMITS = { entryCount: 250_000, byteCount: 2 * GIB };
/** About 4 ms of `lstat` calls. */
const ENTRIES_PER_STEP = 1024;

/** An indexed entry that may differ from the disk. */
export interface StaleEntry {
  parentPath: string;
  name: string;
  oldVersion: FileVersion;
  /** Without it, the entry leaves the index. */
  stats: EntryStats | undefined;
  isExcluded: boolean;
}

/** What a walk leaves for the next one. */
export interface WalkSummary {
  /** For each directory, the fingerprint of the rules that its entries were matched against. */
  fingerprints: Map<string, string>;
  entryCount: number;
}

interface WalkOptions {
  workDir: string;
  rules: ExclusionRules;
  /** The indexed entries of a directory, by name. */
  getEntries: (directoryPath: string) => Map<string, Entry>;
  previousWalk?: WalkSummary;
  prefetched?: PrefetchedDirectories;
  limits?: typeof DEFAULT_LIMITS;
}

/** Compares the fields that a write changes, unlike a new permission or hard link. */
export function hasSameData(entry: Entry, { mtimeMs, size, ino }: EntryStats): boolean {
  return entry.mtimeMs === mtimeMs && entry.size === size && entry.ino === ino;
}

export const hasDirectoryMode = ({ mode }: EntryStats): boolean =>
  (mode & constants.S_IFMT) === constants.S_IFDIR;

/**
 * Compares a directory tree with its index by `lstat` alone, and yields between steps. Synchronous
 * calls take a fraction of the time of those in the thread pool. `staleEntries` is ordered so that
 * the index is consistent after each prefix of it has been stored.
 */
export function* findStaleEntries({
  workDir,
  rules,
  getEntries,
  previousWalk,
  prefetched,
  limits = DEFAULT_LIMITS,
}: WalkOptions): Generator<undefined, WalkSummary & { staleEntries: StaleEntry[] }> {
  const staleEntries: StaleEntry[] = [];
  const fingerprints = new Map<string, string>();
  let entryCount = 0;
  let byteCount = 0;

  function checkLimits(): void {
    if (entryCount <= limits.entryCount && byteCount <= limits.byteCount) return;
    throw new CommandError(
      'limit_exceeded',
      `entryCount ${entryCount} or byteCount ${byteCount} exceeds ${JSON.stringify(limits)}`,
      `The project has more than ${limits.entryCount.toLocaleString('en')} files or ${limits.byteCount / GIB} GB. List generated files in its .gitignore.`,
    );
  }

  function readChildren(path: string): EntryStats[] | null {
    const directory = prefetched?.get(path) ?? readDirectory(`${workDir}/${path}`);
    return directory && unpackDirectory(directory);
  }

  function removeChildren(parentPath: string, isExcluded: boolean): void {
    for (const entry of getEntries(parentPath).values()) removeEntry(parentPath, entry, isExcluded);
  }

  function removeEntry(parentPath: string, { name, version }: Entry, isExcluded: boolean): void {
    if (!hasContent(version)) removeChildren(joinPath(parentPath, name), isExcluded);
    staleEntries.push({ parentPath, name, oldVersion: version, stats: undefined, isExcluded });
  }

  /** `unlistedVersion` is the old version of the entries that the index lacks. */
  function* walkDirectory(
    parentPath: string,
    diskEntries: EntryStats[],
    unlistedVersion: 'absent' | 'excluded',
  ): Generator<undefined> {
    const entries = getEntries(parentPath);
    const fingerprint = rules.getFingerprint(parentPath);
    const hasSameRules = previousWalk?.fingerprints.get(parentPath) === fingerprint;
    fingerprints.set(parentPath, fingerprint);
    let foundCount = 0;

    for (const stats of diskEntries) {
      if (++entryCount % ENTRIES_PER_STEP === 0) yield;
      const { name } = stats;
      const path = joinPath(parentPath, name);
      const entry = entries.get(name);
      if (entry) foundCount++;
      const oldVersion = entry?.version ?? unlistedVersion;
      const wasExcluded = oldVersion === 'excluded';
      const isUnchanged = entry?.ctimeMs === stats.ctimeMs && hasSameData(entry, stats);
      const isDirectory = hasDirectoryMode(stats);
      const isIgnored =
        isUnchanged && hasSameRules ? wasExcluded : rules.isExcluded(path, isDirectory);
      const children = isDirectory && !isIgnored ? readChildren(path) : null;
      const isExcluded = isDirectory ? !children : isIgnored;
      if (!isExcluded && stats.size <= MAX_FILE_CONTENT_BYTES) byteCount += stats.size;
      checkLimits();

      // A directory stays `excluded` until its children are stored, so none of them counts as new.
      if (children && wasExcluded) yield* walkDirectory(path, children, 'excluded');
      if (!isUnchanged || isExcluded !== wasExcluded) {
        if (!children && entry && !hasContent(oldVersion)) removeChildren(path, isDirectory);
        staleEntries.push({ parentPath, name, oldVersion, stats, isExcluded });
      }
      if (children && !wasExcluded) yield* walkDirectory(path, children, 'absent');
    }

    if (foundCount === entries.size) return;
    const existingNames = new Set(diskEntries.map(({ name }) => name));
    for (const entry of entries.values())
      if (!existingNames.has(entry.name)) removeEntry(parentPath, entry, false);
  }

  // An unmounted volume must not count as the deletion of every file.
  const rootEntries = statSync(workDir).isDirectory() && readChildren('');
  if (!rootEntries) throw new Error(`workDir ${workDir} is not a readable directory`);
  yield* walkDirectory('', rootEntries, 'absent');
  return { staleEntries, fingerprints, entryCount };
}
