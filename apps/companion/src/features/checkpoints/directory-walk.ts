import { readdirSync, type Stats } from 'node:fs';
import { CommandError, MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { readStats } from '../files/project-path.ts';
import type { Entry } from './entry-repository.ts';
import type { ExclusionRules } from './exclusion-rules.ts';
import { hasContent, joinPath, type FileVersion } from './file-version.ts';

export interface DirectoryLimits {
  entryCount: number;
  byteCount: number;
}

const GIB = 1024 ** 3;
const DEFAULT_LIMITS: DirectoryLimits = { entryCount: 250_000, byteCount: 2 * GIB };
/** About 4 ms of `lstat` calls. */
const ENTRIES_PER_STEP = 1024;

/** The indexed entries of one directory. */
export interface Listing {
  entries: Map<string, Entry>;
  /** Of the rules that the entries were last matched against. */
  rulesFingerprint?: string;
}

/** An indexed entry that may differ from the disk. */
export interface StaleEntry {
  parentPath: string;
  name: string;
  oldVersion: FileVersion;
  /** Without it, the entry leaves the index. */
  stats: Stats | undefined;
  isExcluded: boolean;
}

interface WalkOptions {
  workDir: string;
  rules: ExclusionRules;
  getListing: (directoryPath: string) => Listing;
  limits?: DirectoryLimits;
}

/** Compares the fields that a write changes, unlike a new permission or hard link. */
export function hasSameData(entry: Entry, { mtimeMs, size, ino }: Stats): boolean {
  return entry.mtimeMs === mtimeMs && entry.size === size && entry.ino === ino;
}

/** Returns `undefined` unless the directory can be both listed and searched. */
function findNames(directory: string): string[] | undefined {
  try {
    return readdirSync(`${directory}/.`);
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (['ENOENT', 'ENOTDIR'].includes(code)) return [];
    if (['EACCES', 'EPERM'].includes(code)) return undefined;
    throw error;
  }
}

/**
 * Compares a directory tree with its index by `lstat` alone, and yields between steps. Synchronous
 * calls take a fraction of the time of those in the thread pool. The result is ordered so that the
 * index is consistent after each prefix of it has been stored.
 */
export function* findStaleEntries({
  workDir,
  rules,
  getListing,
  limits = DEFAULT_LIMITS,
}: WalkOptions): Generator<undefined, StaleEntry[]> {
  const staleEntries: StaleEntry[] = [];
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

  function removeChildren(parentPath: string, isExcluded: boolean): void {
    for (const entry of getListing(parentPath).entries.values())
      removeEntry(parentPath, entry, isExcluded);
  }

  function removeEntry(parentPath: string, { name, version }: Entry, isExcluded: boolean): void {
    if (!hasContent(version)) removeChildren(joinPath(parentPath, name), isExcluded);
    staleEntries.push({ parentPath, name, oldVersion: version, stats: undefined, isExcluded });
  }

  /** `unlistedVersion` is the old version of the entries that the index lacks. */
  function* walkDirectory(
    parentPath: string,
    names: string[],
    unlistedVersion: 'absent' | 'excluded',
  ): Generator<undefined> {
    const listing = getListing(parentPath);
    const fingerprint = rules.getFingerprint(parentPath);
    const hasSameRules = listing.rulesFingerprint === fingerprint;
    listing.rulesFingerprint = fingerprint;
    const foundNames: string[] = [];

    for (const name of names) {
      if (++entryCount % ENTRIES_PER_STEP === 0) yield;
      const path = joinPath(parentPath, name);
      const stats = readStats(`${workDir}/${path}`);
      if (!stats) continue;
      const entry = listing.entries.get(name);
      if (entry) foundNames.push(name);
      const oldVersion = entry?.version ?? unlistedVersion;
      const wasExcluded = oldVersion === 'excluded';
      const isUnchanged = entry?.ctimeMs === stats.ctimeMs && hasSameData(entry, stats);
      const isDirectory = stats.isDirectory();
      const isIgnored =
        isUnchanged && hasSameRules ? wasExcluded : rules.isExcluded(path, isDirectory);
      const childNames = isDirectory && !isIgnored ? findNames(`${workDir}/${path}`) : undefined;
      const isExcluded = isDirectory ? !childNames : isIgnored;
      if (!isExcluded && stats.size <= MAX_FILE_CONTENT_BYTES) byteCount += stats.size;
      checkLimits();

      // A directory stays `excluded` until its children are stored, so none of them counts as new.
      if (childNames && wasExcluded) yield* walkDirectory(path, childNames, 'excluded');
      if (!isUnchanged || isExcluded !== wasExcluded) {
        if (!childNames && entry && !hasContent(oldVersion))
          removeChildren(path, isDirectory && isExcluded);
        staleEntries.push({ parentPath, name, oldVersion, stats, isExcluded });
      }
      if (childNames && !wasExcluded) yield* walkDirectory(path, childNames, 'absent');
    }

    if (foundNames.length === listing.entries.size) return;
    const existingNames = new Set(foundNames);
    for (const entry of listing.entries.values())
      if (!existingNames.has(entry.name)) removeEntry(parentPath, entry, false);
  }

  yield* walkDirectory('', readdirSync(workDir), 'absent');
  return staleEntries;
}
