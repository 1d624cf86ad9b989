const MAX_NAMED_PATH_COUNT = 3;

/** Names the first few of `paths` and counts the others, for a text that may be spoken. */
export function formatPaths(paths: string[]): string {
  const names = paths.slice(0, MAX_NAMED_PATH_COUNT).join(', ');
  const otherCount = paths.length - MAX_NAMED_PATH_COUNT;
  return otherCount > 0 ? `${names} and ${otherCount} more` : names;
}
