import { hash } from 'node:crypto';
import { readFileSync, readlinkSync, realpathSync, statSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { MAX_FILE_CONTENT_BYTES, type TextEncoding } from '@voice-coding/protocol';
import { decodeText } from '../../file-system/text-encoding.ts';

export interface FileSnapshot {
  path: string;
  /** The target of a write to `path`, with links resolved. */
  realPath: string;
  /** What a deletion of `path` removes: a symbolic link itself, not its target. */
  entryPath: string;
  exists: boolean;
  /** Null unless the path is a readable file within the size limit. */
  text: string | null;
  encoding?: TextEncoding;
  /** Changes whenever the content does. */
  fingerprint: string;
}

function findLinkTarget(path: string): string | undefined {
  try {
    return resolve(dirname(path), readlinkSync(path));
  } catch {
    return undefined;
  }
}

/** Resolves symbolic links also in a path whose last components do not exist yet. */
function resolveRealPath(path: string): string {
  try {
    return realpathSync.native(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT' || dirname(path) === path) return path;
    const location = resolveEntryPath(path);
    const linkTarget = findLinkTarget(location);
    return linkTarget ? resolveRealPath(linkTarget) : location;
  }
}

function resolveEntryPath(path: string): string {
  return join(resolveRealPath(dirname(path)), basename(path));
}

/** Synchronous, so that no command runs between the check of a file and the decision that depends on it. */
export function readFileSnapshot(path: string): FileSnapshot {
  const location = { path, realPath: resolveRealPath(path), entryPath: resolveEntryPath(path) };
  try {
    const stats = statSync(path);
    if (!stats.isFile() || stats.size > MAX_FILE_CONTENT_BYTES) {
      return {
        ...location,
        exists: true,
        text: null,
        fingerprint: `${stats.size}@${stats.mtimeMs}`,
      };
    }
    const content = readFileSync(path);
    return {
      ...location,
      exists: true,
      ...decodeText(content),
      fingerprint: hash('sha256', content),
    };
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    return { ...location, exists: code !== 'ENOENT', text: null, fingerprint: code };
  }
}

export function hasFileChanged(snapshot: FileSnapshot): boolean {
  const { realPath, fingerprint } = readFileSnapshot(snapshot.path);
  return realPath !== snapshot.realPath || fingerprint !== snapshot.fingerprint;
}
