import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { splitRecords } from './git-runner.ts';
import { omitGeneratedPaths } from './path-selection.ts';
import type { WorkingTree } from './working-tree.ts';

/** Bounds the cost of a project such as a home directory. */
const MAX_SCANNED_ENTRY_COUNT = 50_000;
const SKIPPED_DIRECTORY = /^(\.|node_modules$)/;

/** Breadth first, without following symbolic links. */
async function scanDirectory(rootDirectory: string): Promise<string[]> {
  const filePaths: string[] = [];
  const directories = [''];
  for (const directory of directories) {
    if (filePaths.length + directories.length > MAX_SCANNED_ENTRY_COUNT) break;
    const entries = await readdir(join(rootDirectory, directory), { withFileTypes: true }).catch(
      () => [],
    );
    for (const entry of entries) {
      const path = posix.join(directory, entry.name);
      if (entry.isFile()) filePaths.push(path);
      else if (entry.isDirectory() && !SKIPPED_DIRECTORY.test(entry.name)) directories.push(path);
    }
  }
  return filePaths;
}

/** Paths relative to `directory`. With its working `tree`, omits the files that git ignores. */
export async function listProjectFiles(
  directory: string,
  tree: WorkingTree | null,
): Promise<string[]> {
  if (!tree) return scanDirectory(directory);
  const trackedPaths = new Set(splitRecords(await tree.git(['ls-files', '-z'])));
  for (const path of tree.modifiedPaths) {
    if (!existsSync(join(directory, path))) trackedPaths.delete(path);
  }
  return [...trackedPaths, ...omitGeneratedPaths(tree.untrackedPaths)];
}
