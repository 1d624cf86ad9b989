import { dirname, sep } from 'node:path';
import type { Project } from '@voice-coding/protocol';

function getParentSuffix(path: string, depth: number): string {
  return dirname(path).split(sep).slice(-depth).join(sep) || sep;
}

/** The fewest trailing directories of the parent of `path` that no parent of `otherPaths` ends in. */
function findQualifier(path: string, otherPaths: string[]): string {
  const maxDepth = path.split(sep).length;
  const isShared = (depth: number): boolean =>
    otherPaths.some((other) => getParentSuffix(other, depth) === getParentSuffix(path, depth));
  let depth = 1;
  while (depth < maxDepth && isShared(depth)) depth++;
  return getParentSuffix(path, depth);
}

/** Adds its parent directory to each name that several projects share: `api (work)`. */
export function qualifyNames(projects: Project[]): Project[] {
  const projectsByName = Map.groupBy(projects, ({ name }) => name.toLowerCase());
  return projects.map((project) => {
    const otherPaths = (projectsByName.get(project.name.toLowerCase()) ?? [])
      .map(({ path }) => path)
      .filter((path) => path !== project.path);
    if (otherPaths.length === 0) return project;
    return { ...project, name: `${project.name} (${findQualifier(project.path, otherPaths)})` };
  });
}
