import { hash } from 'node:crypto';
import { readFileSync, readlinkSync, type Stats } from 'node:fs';
import { join } from 'node:path';
import { MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { readStats } from '../../file-system/project-path.ts';

const PERMISSION_MASK = 0o7777;

/** The state of one path. Files or links with equal versions have equal permissions and bytes. */
export type FileVersion =
  | 'absent'
  /** Ignored, a nested repository, a special file, an unreadable directory, or below one of them. */
  | 'excluded'
  /** A file that is too large or unreadable. */
  | 'unstored'
  | `directory:${number}`
  | `${'file' | 'link'}:${number}:${string}`;

export interface FileState {
  version: FileVersion;
  /** The bytes of a file, or the target of a link. */
  content?: Buffer;
}

export interface FileChange {
  /** Relative to the session's directory, with `/` as the separator. */
  path: string;
  oldVersion: FileVersion;
  newVersion: FileVersion;
}

export const isDirectoryVersion = (version: FileVersion): boolean =>
  version.startsWith('directory:');
export const isRegularFile = (version: FileVersion): boolean => version.startsWith('file:');
export const hasContent = (version: FileVersion): boolean => /^(file|link):/.test(version);
export const isCovered = (version: FileVersion): boolean =>
  version !== 'excluded' && version !== 'unstored';
export const getPermissions = (version: FileVersion): number => Number(version.split(':')[1]);

/** False for a change that involves only directories or an excluded path. */
export function changesFile({ oldVersion, newVersion }: FileChange): boolean {
  const versions = [oldVersion, newVersion];
  return (
    !versions.includes('excluded') && (versions.includes('unstored') || versions.some(hasContent))
  );
}

export function createFileState(kind: 'file' | 'link', mode: number, content: Buffer): FileState {
  const permissions = kind === 'file' ? mode & PERMISSION_MASK : 0;
  return { version: `${kind}:${permissions}:${hash('sha256', content, 'base64url')}`, content };
}

export function getDirectoryVersion({ mode }: Pick<Stats, 'mode'>): FileVersion {
  return `directory:${mode & PERMISSION_MASK}`;
}

/** Does not follow a link in the last segment of `absolutePath`. */
export function readFileState(absolutePath: string): FileState {
  try {
    const stats = readStats(absolutePath);
    if (!stats) return { version: 'absent' };
    if (stats.isDirectory()) return { version: getDirectoryVersion(stats) };
    if (stats.isSymbolicLink())
      return createFileState('link', stats.mode, readlinkSync(absolutePath, 'buffer'));
    if (!stats.isFile()) return { version: 'excluded' };
    if (stats.size > MAX_FILE_CONTENT_BYTES) return { version: 'unstored' };
    return createFileState('file', stats.mode, readFileSync(absolutePath));
  } catch (error) {
    return { version: (error as NodeJS.ErrnoException).code === 'ENOENT' ? 'absent' : 'unstored' };
  }
}

/** The session's directory itself has the empty path. */
export function splitParentPath(path: string): [parentPath: string, name: string] {
  const index = path.lastIndexOf('/');
  return [path.slice(0, Math.max(index, 0)), path.slice(index + 1)];
}

export const joinPath = (parentPath: string, name: string): string =>
  parentPath === '' ? name : `${parentPath}/${name}`;

/** Outermost first: `a` and `a/b` for `a/b/c`. */
export function listAncestors(path: string): string[] {
  return Array.from(path.matchAll(/\//g), ({ index }) => path.slice(0, index));
}

/** Whether an access to `path` would pass through a link or a file. */
export function isObstructed(workDir: string, path: string): boolean {
  return listAncestors(path).some(
    (ancestor) => readStats(join(workDir, ancestor))?.isDirectory() === false,
  );
}

/** Follows no link at all: a path below one is absent. */
export function readProjectFile(workDir: string, path: string): FileState {
  return isObstructed(workDir, path) ? { version: 'absent' } : readFileState(join(workDir, path));
}
