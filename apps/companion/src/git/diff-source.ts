import { createReadStream } from 'node:fs';
import { lstat } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_FILE_CONTENT_BYTES, type ChangedFile } from '@voice-coding/protocol';
import { findUtf16Encoding } from '../file-system/text-encoding.ts';

/** The changes of one `DiffScope`. */
export interface DiffSource {
  listChanges: () => Promise<{ files: ChangedFile[]; omittedFileCount: number }>;
  readPatch: () => Promise<Buffer>;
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

/** Git records only the owner's execute bit. */
export function describeModeChange(oldMode: number, newMode: number): ChangedFile['note'] {
  if (((oldMode ^ newMode) & 0o100) === 0) return undefined;
  return newMode & 0o100 ? 'executable' : 'notExecutable';
}

async function isUtf16File(path: string): Promise<boolean> {
  const prefix = await buffer(createReadStream(path, { end: 3 })).catch(() => Buffer.alloc(0));
  return findUtf16Encoding(prefix) !== undefined;
}

export async function describeChangedFile(
  directory: string,
  baseRevision: string,
  { oldPath, newPath, isBinary, linesAdded, linesRemoved }: NumstatEntry,
  {
    status = oldPath === newPath ? 'modified' : 'renamed',
    note,
  }: Partial<Pick<ChangedFile, 'status' | 'note'>>,
): Promise<ChangedFile> {
  // The file can disappear after git has listed it.
  const path = join(directory, newPath);
  const stats = status === 'deleted' ? null : await lstat(path).catch(() => null);
  const byteCount = stats?.size ?? 0;
  const isUtf16 = isBinary && stats?.isFile() && (await isUtf16File(path));
  const isOversized = byteCount > MAX_FILE_CONTENT_BYTES;
  return {
    path: newPath,
    oldPath: status === 'renamed' ? oldPath : null,
    status,
    contentKind: isOversized ? 'oversized' : isBinary ? 'binary' : 'text',
    note: isUtf16 ? 'utf16' : note,
    linesAdded,
    linesRemoved,
    byteCount,
    revision: `${baseRevision}:${stats?.ctimeMs ?? 0}:${byteCount}`,
  };
}
