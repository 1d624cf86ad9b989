const MAX_RESULT_COUNT = 50;

function isSubsequence(term: string, text: string): boolean {
  let offset = 0;
  for (const character of term) {
    offset = text.indexOf(character, offset) + 1;
    if (offset === 0) return false;
  }
  return true;
}

/** Lower is better, and `Infinity` is no match. */
function getMatchCost(term: string, path: string): number {
  if (!isSubsequence(term, path)) return Infinity;
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  if (fileName === term) return 0;
  if (fileName.startsWith(term)) return 1;
  if (fileName.includes(term)) return 2;
  if (path.includes(term)) return 3;
  return isSubsequence(term, fileName) ? 4 : 5;
}

function normalizeText(text: string): string {
  return text.normalize().toLowerCase();
}

/** Returns the best of the `paths` that contain the characters of each word of `query` in order. */
export function rankPaths(paths: string[], query: string): string[] {
  const terms: string[] = normalizeText(query).replaceAll('\\', '/').match(/\S+/g) ?? [];
  return paths
    .flatMap((path) => {
      const normalizedPath = normalizeText(path);
      const cost = terms.reduce((sum, term) => sum + getMatchCost(term, normalizedPath), 0);
      return cost === Infinity ? [] : { path, cost };
    })
    .sort((first, second) => first.cost - second.cost || first.path.length - second.path.length)
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => match.path);
}
