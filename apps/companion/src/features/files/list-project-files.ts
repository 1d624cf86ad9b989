import { readdir } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { splitRecords } from '../git/git-runner.ts';
import { readWorkingTree, type GitLocation } from '../git/working-tree.ts';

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

/** Paths relative to `location.directory`, without the files that git ignores. */
export async function listProjectFiles(location: GitLocation): Promise<string[]> {
  const tree = await readWorkingTree(location);
  if (!tree) return scanDirectory(location.directory);
  const listPaths = async (filter: string): Promise<Set<string>> =>
    new Set(splitRecords(await tree.git(['ls-files', '-z', filter])));
  const trackedPaths = (await listPaths('--cached')).difference(await listPaths('--deleted'));
  return [...trackedPaths, ...tree.untrackedPaths];
}
