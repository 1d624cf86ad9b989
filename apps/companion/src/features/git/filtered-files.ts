import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ChangedFile } from '@voice-coding/protocol';
import type { WorkingTree } from '../../git/working-tree.ts';

const FILTER_ATTRIBUTE = /([^\0]+)\0filter\0([^\0]*)\0/gy;
const LFS_POINTER = /^version \S+\noid sha256:(\w{64})\nsize (\d+)\n/;
/** The line with which `cat-file --batch` starts its answer to each input line. */
const BATCH_HEADER = /^(?:\w+ blob \d+|.* missing)\n/m;

async function readFilterNames(
  { git }: WorkingTree,
  files: ChangedFile[],
): Promise<Map<string, string>> {
  if (files.length === 0 || git.disabledFilterNames.size === 0) return new Map();
  const input = files.map(({ path }) => `${path}\0`).join('');
  const output = await git(['check-attr', '-z', '--stdin', 'filter'], { input });
  return new Map(
    output
      .matchAll(FILTER_ATTRIBUTE)
      .map(([, path = '', name = '']) => [path, name] as const)
      .filter(([, name]) => git.disabledFilterNames.has(name)),
  );
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Returns the `files` that have the size and hash which their committed Git LFS pointer states. */
async function findUnchangedLfsFiles(
  tree: WorkingTree,
  files: ChangedFile[],
): Promise<Set<ChangedFile>> {
  const unchangedFiles = new Set<ChangedFile>();
  if (files.length === 0) return unchangedFiles;
  const input = files.map(({ path }) => `${tree.baseObjectId}:./${path}\n`).join('');
  const pointers = (await tree.git(['cat-file', '--batch'], { input }))
    .split(BATCH_HEADER)
    .slice(1);
  for (const [index, file] of files.entries()) {
    const [, expectedHash, expectedSize] = LFS_POINTER.exec(pointers[index] ?? '') ?? [];
    if (Number(expectedSize) !== file.byteCount) continue;
    // The file can disappear after git has listed it.
    const actualHash = await hashFile(join(tree.directory, file.path)).catch(() => null);
    if (actualHash === expectedHash) unchangedFiles.add(file);
  }
  return unchangedFiles;
}

/**
 * Without its clean filter, git compares a file with the filter's earlier output, so it reports a
 * change after a mere touch, and counts lines that mean nothing. This removes those counts, and
 * the Git LFS files that are unchanged.
 */
export async function correctFilteredFiles(
  tree: WorkingTree,
  files: ChangedFile[],
): Promise<ChangedFile[]> {
  const modifiedFiles = files.filter(({ status }) => status === 'modified');
  const filterNameByPath = await readFilterNames(tree, modifiedFiles);
  const lfsFiles = modifiedFiles.filter(({ path }) => filterNameByPath.get(path) === 'lfs');
  const unchangedFiles = await findUnchangedLfsFiles(tree, lfsFiles);
  return files
    .filter((file) => !unchangedFiles.has(file))
    .map((file) =>
      filterNameByPath.has(file.path) ? { ...file, linesAdded: 0, linesRemoved: 0 } : file,
    );
}
