import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_UNTRACKED_FILES, sortChangedFiles, type ChangedFile } from '@voice-coding/protocol';
import { selectDiffPaths, type DiffSelection } from './diff-selection.ts';
import {
  describeChangedFile,
  DIFF_ARGS,
  NO_LINE_CHANGES,
  parseNumstat,
  DIFF_CONFIG_ARGS,
  type DiffSource,
} from '../../git/diff-source.ts';
import { correctFilteredFiles } from './filtered-files.ts';
import { mapInBatches } from '../../file-system/map-in-batches.ts';
import { limitPaths, omitGeneratedPaths } from '../../git/path-selection.ts';
import { runInTemporaryDirectory } from '../../file-system/temporary-directory.ts';
import { getEmptyObjectId, type WorkingTree } from '../../git/working-tree.ts';

/** An entry of `--raw -z`: a rename with two paths, or a status letter with one. */
const RAW_ENTRY = /:[^\0]* (?:R\d+\0[^\0]+\0[^\0]+|([A-Z])\0([^\0]+))\0/gy;
const STATUS_BY_LETTER: Partial<Record<string, ChangedFile['status']>> = {
  A: 'added',
  D: 'deleted',
};

/** git compares only the files that an index lists, so a private copy also lists the untracked ones. */
async function writeExtendedIndex(
  tree: WorkingTree,
  untrackedPaths: string[],
  indexPath: string,
): Promise<void> {
  const sourcePath = join(tree.gitDirectory, 'index');
  // git rereads the files that are as new as the index, so the copy must keep its timestamp.
  if (existsSync(sourcePath)) {
    await cp(sourcePath, indexPath, { preserveTimestamps: true, dereference: true });
  }
  const objectId = getEmptyObjectId(tree.objectFormat, 'blob');
  const input = untrackedPaths
    .map((path) => `100644 ${objectId}\t${tree.prefix}${path}\0`)
    .join('');
  const configArgs = ['-c', 'core.splitIndex=false', '-c', 'core.ignoreStat=false'];
  await tree.git([...configArgs, 'update-index', '-z', '--index-info'], { input, indexPath });
}

function getDiffArgs(
  tree: WorkingTree,
  formatArgs: string[],
  paths: string[],
  excludedPaths: string[] = [],
): string[] {
  return [
    ...['--no-literal-pathspecs', ...DIFF_CONFIG_ARGS, 'diff-index', ...formatArgs],
    ...['--relative', '--ignore-submodules=dirty', tree.baseObjectId, '--'],
    ...paths.map((path) => `:(literal)${path}`),
    ...excludedPaths.map((path) => `:(literal,exclude)${path}`),
  ];
}

async function runDiff(
  tree: WorkingTree,
  { comparedUntrackedPaths, oversizedTrackedPaths }: DiffSelection,
  formatArgs: string[],
): Promise<string> {
  if (tree.modifiedPaths.length + comparedUntrackedPaths.length === 0) return '';
  const args = getDiffArgs(
    tree,
    [...DIFF_ARGS, ...formatArgs],
    tree.pathspecs,
    oversizedTrackedPaths,
  );
  if (comparedUntrackedPaths.length === 0) return tree.git(args);
  return runInTemporaryDirectory(async (temporaryDirectory) => {
    const indexPath = join(temporaryDirectory, 'index');
    await writeExtendedIndex(tree, comparedUntrackedPaths, indexPath);
    return tree.git(args, { indexPath });
  });
}

function parseStatuses(rawOutput: string): Map<string, ChangedFile['status'] | undefined> {
  return new Map(
    rawOutput
      .matchAll(RAW_ENTRY)
      .map(([, letter = '', path = '']) => [path, STATUS_BY_LETTER[letter]]),
  );
}

const getBaseRevision = (tree: WorkingTree): string => tree.baseObjectId.slice(0, 12);

async function listComparedFiles(
  tree: WorkingTree,
  selection: DiffSelection,
): Promise<ChangedFile[]> {
  const output = await runDiff(tree, selection, ['--raw', '--numstat', '-z']);
  const statusByPath = parseStatuses(output);
  return mapInBatches(parseNumstat(output.replace(RAW_ENTRY, '')), (entry) =>
    describeChangedFile(
      tree.directory,
      getBaseRevision(tree),
      entry,
      statusByPath.get(entry.newPath),
    ),
  );
}

/** Reads no content, so a renamed file is listed as deleted and added. */
async function listOversizedFiles(
  tree: WorkingTree,
  { oversizedTrackedPaths, oversizedUntrackedPaths }: DiffSelection,
): Promise<ChangedFile[]> {
  const args = getDiffArgs(tree, ['--raw', '-z'], oversizedTrackedPaths);
  const statusByPath = parseStatuses(oversizedTrackedPaths.length > 0 ? await tree.git(args) : '');
  for (const path of oversizedUntrackedPaths) statusByPath.set(path, 'added');
  return mapInBatches([...statusByPath], async ([path, status]) => {
    const entry = { ...NO_LINE_CHANGES, oldPath: path, newPath: path };
    const file = await describeChangedFile(tree.directory, getBaseRevision(tree), entry, status);
    return { ...file, contentKind: 'oversized' };
  });
}

/** Staged, unstaged and untracked changes, compared with HEAD. */
export function createWorkingTreeDiff(tree: WorkingTree): DiffSource {
  return {
    async listChanges() {
      const untrackedPaths = await limitPaths(
        omitGeneratedPaths(tree.untrackedPaths),
        MAX_UNTRACKED_FILES,
      );
      const selection = await selectDiffPaths(tree, untrackedPaths);
      const fileLists = await Promise.all([
        listComparedFiles(tree, selection),
        listOversizedFiles(tree, selection),
      ]);
      return {
        files: await correctFilteredFiles(tree, sortChangedFiles(fileLists.flat())),
        omittedFileCount: tree.untrackedPaths.length - untrackedPaths.length,
      };
    },
    readPatch: async () =>
      runDiff(tree, await selectDiffPaths(tree, tree.untrackedPaths), ['--patch']),
  };
}
