import { posix } from 'node:path';
import { setImmediate } from 'node:timers/promises';

/** Their untracked content is generated, whether or not a `.gitignore` says so. */
export const GENERATED_DIRECTORY_NAMES = ['node_modules', '.venv', '__pycache__'];

const GENERATED_PATH = new RegExp(
  `(?:^|/)(?:${GENERATED_DIRECTORY_NAMES.map((name) => RegExp.escape(name)).join('|')})/`,
);

export function omitGeneratedPaths(untrackedPaths: string[]): string[] {
  return untrackedPaths.filter((path) => !GENERATED_PATH.test(path));
}

/** The next directory of `path` after `prefixLength`, with a final `/`, or else its extension. */
function getGroupKey(path: string, prefixLength: number): string {
  const separatorIndex = path.indexOf('/', prefixLength);
  return separatorIndex < 0 ? posix.extname(path) : path.slice(prefixLength, separatorIndex + 1);
}

/**
 * Returns at most `maxCount` of `paths`. Each subdirectory and each extension in a directory gets
 * an equal share, so that build output cannot displace a file beside it.
 */
export async function limitPaths(
  paths: string[],
  maxCount: number,
  prefixLength = 0,
): Promise<string[]> {
  if (paths.length <= maxCount || maxCount === 0) return paths.slice(0, maxCount);
  await setImmediate();
  const groups = [...Map.groupBy(paths, (path) => getGroupKey(path, prefixLength))];
  // Smallest first, so that the larger groups get the unused shares.
  groups.sort(([, first], [, second]) => first.length - second.length);
  const selections: string[][] = [];
  let remainingCount = maxCount;
  for (const [index, [key, groupPaths]] of groups.entries()) {
    const shareCount = Math.ceil(remainingCount / (groups.length - index));
    const selectedPaths = key.endsWith('/')
      ? await limitPaths(groupPaths, shareCount, prefixLength + key.length)
      : groupPaths.slice(0, shareCount);
    remainingCount -= selectedPaths.length;
    selections.push(selectedPaths);
  }
  return selections.flat();
}
