import { MAX_FOUND_PATH_COUNT } from '@voice-coding/protocol';

/** A path that is prepared for any number of queries. */
export interface IndexedPath {
  path: string;
  normalizedPath: string;
  /** The offset of the last component in `normalizedPath`. */
  nameOffset: number;
}

export interface RankingOptions {
  includesDirectories?: boolean;
  limit?: number;
}

function isSubsequence(term: string, text: string, startOffset: number): boolean {
  let offset = startOffset;
  for (let index = 0; index < term.length; index++) {
    offset = text.indexOf(term.charAt(index), offset) + 1;
    if (offset === 0) return false;
  }
  return true;
}

/** Lower is better, and `Infinity` is no match. */
function getMatchCost(term: string, { normalizedPath: path, nameOffset }: IndexedPath): number {
  if (!isSubsequence(term, path, 0)) return Infinity;
  if (path.startsWith(term, nameOffset)) return path.length - nameOffset === term.length ? 0 : 1;
  if (path.includes(term, nameOffset)) return 2;
  if (path.includes(term)) return 3;
  return isSubsequence(term, path, nameOffset) ? 4 : 5;
}

function normalizePathText(text: string): string {
  return text.normalize().toLowerCase();
}

/** Returns `filePaths` and their directories, whose paths end in `/`. */
export function indexPaths(filePaths: string[]): IndexedPath[] {
  const directories = new Set<string>();
  for (const path of filePaths) {
    let directory = path.slice(0, path.lastIndexOf('/') + 1);
    while (directory !== '' && !directories.has(directory)) {
      directories.add(directory);
      directory = directory.slice(0, directory.lastIndexOf('/', directory.length - 2) + 1);
    }
  }
  return [...filePaths, ...directories].map((path) => {
    const normalizedPath = normalizePathText(path);
    const nameOffset = normalizedPath.lastIndexOf('/', normalizedPath.length - 2) + 1;
    return { path, normalizedPath, nameOffset };
  });
}

/** Returns the best of the paths that contain the characters of each word of `query` in order. */
export function rankPaths(
  index: IndexedPath[],
  query: string,
  { includesDirectories = false, limit = MAX_FOUND_PATH_COUNT }: RankingOptions,
): string[] {
  const terms: string[] = normalizePathText(query).replaceAll('\\', '/').match(/\S+/g) ?? [];
  // Sorted, best first. A short query matches most paths, which are too many to sort.
  const matches: { path: string; cost: number }[] = [];
  for (const entry of index) {
    const { path } = entry;
    if (!includesDirectories && path.endsWith('/')) continue;
    let cost = 0;
    for (const term of terms) cost += getMatchCost(term, entry);
    if (cost === Infinity) continue;
    const rank =
      matches.findLastIndex(
        (match) => (match.cost - cost || match.path.length - path.length) <= 0,
      ) + 1;
    if (rank === limit) continue;
    matches.splice(rank, 0, { path, cost });
    if (matches.length > limit) matches.pop();
  }
  return matches.map((match) => match.path);
}
