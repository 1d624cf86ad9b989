import { lstat } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_FILE_CONTENT_BYTES, type ChangedFile } from '@voice-coding/protocol';

/** The changes of one `DiffScope`. */
export interface DiffSource {
  listChanges: () => Promise<{ files: ChangedFile[]; omittedFileCount: number }>;
  readPatch: () => Promise<string>;
}

export const DIFF_CONFIG_ARGS = [
  // git reports a file above this threshold as binary, without reading it.
  ...['-c', `core.bigFileThreshold=${MAX_FILE_CONTENT_BYTES}`],
  ...['-c', 'diff.suppressBlankEmpty=false'],
];
/** Detecting renames of edited files is quadratic, so `-l` limits the candidates. */
export const DIFF_ARGS = ['--no-ext-diff', '--no-textconv', '--no-color', '-U3', '-M', '-l200'];

export interface NumstatEntry {
  oldPath: string;
  newPath: string;
  isBinary: boolean;
  linesAdded: number;
  linesRemoved: number;
}

export const NO_LINE_CHANGES = { isBinary: false, linesAdded: 0, linesRemoved: 0 };

/** Parses `--numstat -z`, whose entries have one path, or an empty field and two paths. */
export function parseNumstat(output: string): NumstatEntry[] {
  const matches = output.matchAll(/([\d-]+)\t([\d-]+)\t(?:\0([^\0]+)\0)?([^\0]+)\0/gy);
  return Array.from(matches, ([, added, removed, oldPath, newPath = '']) => ({
    oldPath: oldPath ?? newPath,
    newPath,
    isBinary: added === '-',
    linesAdded: Number(added) || 0,
    linesRemoved: Number(removed) || 0,
  }));
}

export async function describeChangedFile(
  directory: string,
  baseRevision: string,
  { oldPath, newPath, isBinary, linesAdded, linesRemoved }: NumstatEntry,
  status: ChangedFile['status'] = oldPath === newPath ? 'modified' : 'renamed',
): Promise<ChangedFile> {
  // The file can disappear after git has listed it.
  const stats =
    status === 'deleted' ? null : await lstat(join(directory, newPath)).catch(() => null);
  const byteCount = stats?.size ?? 0;
  const isOversized = byteCount > MAX_FILE_CONTENT_BYTES;
  return {
    path: newPath,
    oldPath: status === 'renamed' ? oldPath : null,
    status,
    contentKind: isOversized ? 'oversized' : isBinary ? 'binary' : 'text',
    linesAdded,
    linesRemoved,
    byteCount,
    revision: `${baseRevision}:${stats?.ctimeMs ?? 0}:${byteCount}`,
  };
}
