import { lstatSync, readlinkSync, realpathSync, type Stats } from 'node:fs';
import { basename, dirname, isAbsolute, join, relative, resolve, sep } from 'node:path';

/** The limit of Linux, above which it reports a loop. */
const MAX_LINK_COUNT = 40;

export interface ProjectFile {
  /** Absolute, with symbolic links resolved. */
  realPath: string;
  /** `realPath` relative to the project, with `/` as the separator. */
  relativePath: string;
  /** `undefined` if the file does not exist. */
  stats: Stats | undefined;
}

/** Does not follow a link in the last segment. Returns `undefined` for a missing path. */
export function readStats(path: string): Stats | undefined {
  try {
    return lstatSync(path, { throwIfNoEntry: false });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOTDIR') return undefined;
    throw error;
  }
}

/** Unlike `realpath`, accepts a missing file and a link to one. Returns `null` for a loop of links. */
function resolveLinks(path: string, linkCount = 0): string | null {
  if (linkCount > MAX_LINK_COUNT) return null;
  try {
    return realpathSync.native(path);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ENOENT' && code !== 'ENOTDIR') return null;
  }
  const parentPath = dirname(path) === path ? null : resolveLinks(dirname(path), linkCount);
  if (parentPath === null) return null;
  const realPath = join(parentPath, basename(path));
  if (!readStats(realPath)?.isSymbolicLink()) return realPath;
  return resolveLinks(resolve(parentPath, readlinkSync(realPath)), linkCount + 1);
}

/** Returns `null` unless `path`, with its symbolic links resolved, is inside `projectDirectory`. */
export function findProjectFile(projectDirectory: string, path: string): ProjectFile | null {
  const realDirectory = resolveLinks(projectDirectory);
  const realPath = resolveLinks(resolve(projectDirectory, path));
  if (realDirectory === null || realPath === null) return null;
  const relativePath = relative(realDirectory, realPath);
  const segments = relativePath.split(sep);
  if (segments[0] === '..' || isAbsolute(relativePath)) return null;
  return { realPath, relativePath: segments.join('/'), stats: readStats(realPath) };
}
