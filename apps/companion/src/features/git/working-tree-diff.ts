import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_UNTRACKED_FILES, type ChangedFile } from '@voice-coding/protocol';
import {
  describeChangedFile,
  DIFF_ARGS,
  parseNumstat,
  DIFF_CONFIG_ARGS,
  type DiffSource,
} from './diff-source.ts';
import { correctFilteredFiles } from './filtered-files.ts';
import { runInTemporaryDirectory } from './temporary-directory.ts';
import { getEmptyObjectId, type WorkingTree } from './working-tree.ts';

/** An entry of `--raw -z`: a rename with two paths, or a status letter with one. */
const RAW_ENTRY = /:[^\0]* (?:R\d+\0[^\0]+\0[^\0]+|([A-Z])\0([^\0]+))\0/gy;
const STATUS_BY_LETTER: Partial<Record<string, ChangedFile['status']>> = {
  A: 'added',
  D: 'deleted',
};

/** git compares only the files that an index lists, so a private copy also lists the untracked ones. */
async function writeExtendedIndex(tree: WorkingTree, indexPath: string): Promise<void> {
  const sourcePath = join(tree.gitDirectory, 'index');
  // git rereads the files that are as new as the index, so the copy must keep its timestamp.
  if (existsSync(sourcePath)) {
    await cp(sourcePath, indexPath, { preserveTimestamps: true, dereference: true });
  }
  const objectId = getEmptyObjectId(tree.objectFormat, 'blob');
  const input = tree.untrackedPaths
    .slice(0, MAX_UNTRACKED_FILES)
    .map((path) => `100644 ${objectId}\t${tree.prefix}${path}\0`)
    .join('');
  const configArgs = ['-c', 'core.splitIndex=false', '-c', 'core.ignoreStat=false'];
  await tree.git([...configArgs, 'update-index', '-z', '--index-info'], { input, indexPath });
}

async function runDiff(tree: WorkingTree, formatArgs: string[]): Promise<string> {
  if (tree.modifiedPaths.length + tree.untrackedPaths.length === 0) return '';
  const args = [
    ...[...DIFF_CONFIG_ARGS, 'diff-index', ...DIFF_ARGS, ...formatArgs],
    ...['--relative', '--ignore-submodules=dirty', tree.baseObjectId, '--', ...tree.pathspecs],
  ];
  if (tree.untrackedPaths.length === 0) return tree.git(args);
  return runInTemporaryDirectory(async (temporaryDirectory) => {
    const indexPath = join(temporaryDirectory, 'index');
    await writeExtendedIndex(tree, indexPath);
    return tree.git(args, { indexPath });
  });
}

/** Staged, unstaged and untracked changes, compared with HEAD. */
export function createWorkingTreeDiff(tree: WorkingTree): DiffSource {
  return {
    async listChanges() {
      const output = await runDiff(tree, ['--raw', '--numstat', '-z']);
      const statusByPath = new Map(
        output.matchAll(RAW_ENTRY).map(([, letter = '', path]) => [path, STATUS_BY_LETTER[letter]]),
      );
      const baseRevision = tree.baseObjectId.slice(0, 12);
      const files = await Promise.all(
        parseNumstat(output.replace(RAW_ENTRY, '')).map((entry) =>
          describeChangedFile(tree.directory, baseRevision, entry, statusByPath.get(entry.newPath)),
        ),
      );
      const omittedFileCount = Math.max(0, tree.untrackedPaths.length - MAX_UNTRACKED_FILES);
      return { files: await correctFilteredFiles(tree, files), omittedFileCount };
    },
    readPatch: () => runDiff(tree, ['--patch']),
  };
}
