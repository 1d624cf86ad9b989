import { verbalizeNames } from './spoken-code.ts';

/** Paths that agree in this many trailing components are given in full. */
const MAX_SUFFIX_COMPONENT_COUNT = 4;

export function getFileName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

export function verbalizeWithParent(path: string): string {
  return verbalizeNames(path.split(/[/\\]/).slice(-2).join('/'));
}

function listSuffixes(path: string): string[] {
  const components = path.split(/[/\\]/).slice(-MAX_SUFFIX_COMPONENT_COUNT);
  return components.map((_, index) => components.slice(-1 - index).join('/'));
}

/**
 * Returns a function that speaks one of `paths` by its file name, with as many directories as
 * distinguish it from the others.
 */
export function createPathVerbalizer(paths: readonly string[]): (path: string) => string {
  const suffixCounts = new Map<string, number>();
  for (const suffix of [...new Set(paths)].flatMap(listSuffixes))
    suffixCounts.set(suffix, (suffixCounts.get(suffix) ?? 0) + 1);
  return (path) =>
    verbalizeNames(listSuffixes(path).find((suffix) => suffixCounts.get(suffix) === 1) ?? path);
}
