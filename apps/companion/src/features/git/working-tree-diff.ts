import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_UNTRACKED_FILES, sortChangedFiles, type ChangedFile } from '@voice-coding/protocol';
import { readStats } from '../../file-system/project-path.ts';
import { selectDiffPaths, type DiffSelection } from './diff-selection.ts';
import {
  describeChangedFile,
  describeModeChange,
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

/** An entry of `--raw -z`: two modes, then a rename with two paths, or a status letter with one. */
const RAW_ENTRY = /:(\d+) (\d+) [^\0]* (?:R\d+\0[^\0]+|([A-Z]))\0([^\0]+)\0/gy;
const SUBMODULE_MODE = '160000';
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
  // A pathspec also matches what is below it, where a file has become a directory or the reverse.
  const filePatterns = paths
    .filter((path) => path !== '.')
    .map((path) => path.replaceAll(/[\\*?[]/g, '\\$&'));
  return [
    ...['--no-literal-pathspecs', ...DIFF_CONFIG_ARGS, 'diff-index', ...formatArgs],
    ...['--relative', '--ignore-submodules=dirty', tree.baseObjectId, '--'],
    ...paths.map((path) => `:(literal)${path}`),
    ...filePatterns.map((pattern) => `:(glob,exclude)${pattern}/*/**`),
    ...filePatterns.map((pattern) => `:(glob,exclude)${pattern}/?*`),
    ...excludedPaths.map((path) => `:(literal,exclude)${path}`),
  ];
}

async function runDiff(
  tree: WorkingTree,
  { comparedUntrackedPaths, oversizedTrackedPaths }: DiffSelection,
  formatArgs: string[],
  encoding?: 'latin1',
): Promise<string> {
  if (tree.modifiedPaths.length + comparedUntrackedPaths.length === 0) return '';
  const args = getDiffArgs(
    tree,
    [...DIFF_ARGS, ...formatArgs],
    tree.pathspecs,
    oversizedTrackedPaths,
  );
  if (comparedUntrackedPaths.length === 0) return tree.git(args, { encoding });
  return runInTemporaryDirectory(async (temporaryDirectory) => {
    const indexPath = join(temporaryDirectory, 'index');
    await writeExtendedIndex(tree, comparedUntrackedPaths, indexPath);
    return tree.git(args, { indexPath, encoding });
  });
}

function parseStatuses(
  tree: WorkingTree,
  rawOutput: string,
): Map<string, Partial<Pick<ChangedFile, 'status' | 'note'>>> {
  function getNote(oldMode: string, newMode: string, path: string): ChangedFile['note'] {
    if ([oldMode, newMode].includes(SUBMODULE_MODE)) return 'submodule';
    if (Number(newMode) === 0)
      return readStats(join(tree.directory, path))?.isFile() ? 'untracked' : undefined;
    return Number(oldMode) === 0
      ? undefined
      : describeModeChange(parseInt(oldMode, 8), parseInt(newMode, 8));
  }
  return new Map(
    rawOutput
      .matchAll(RAW_ENTRY)
      .map(([, oldMode = '', newMode = '', letter = '', path = '']) => [
        path,
        { status: STATUS_BY_LETTER[letter], note: getNote(oldMode, newMode, path) },
      ]),
  );
}

const getBaseRevision = (tree: WorkingTree): string => tree.baseObjectId.slice(0, 12);

async function listComparedFiles(
  tree: WorkingTree,
  selection: DiffSelection,
): Promise<ChangedFile[]> {
  const output = await runDiff(tree, selection, ['--raw', '--numstat', '-z']);
  const statusByPath = parseStatuses(tree, output);
  return mapInBatches(parseNumstat(output.replace(RAW_ENTRY, '')), (entry) =>
    describeChangedFile(
      tree.directory,
      getBaseRevision(tree),
      entry,
      statusByPath.get(entry.newPath) ?? {},
    ),
  );
}

/** Reads no content, so a renamed file is listed as deleted and added. */
async function listOversizedFiles(
  tree: WorkingTree,
  { oversizedTrackedPaths, oversizedUntrackedPaths }: DiffSelection,
): Promise<ChangedFile[]> {
  const args = getDiffArgs(tree, ['--raw', '-z'], oversizedTrackedPaths);
  const statusByPath = parseStatuses(
    tree,
    oversizedTrackedPaths.length > 0 ? await tree.git(args) : '',
  );
  for (const path of oversizedUntrackedPaths) statusByPath.set(path, { status: 'added' });
  return mapInBatches([...statusByPath], async ([path, status]) => {
    const entry = { ...NO_LINE_CHANGES, oldPath: path, newPath: path };
    const file = await describeChangedFile(tree.directory, getBaseRevision(tree), entry, status);
    return { ...file, contentKind: 'oversized' };
  });
}

function describeNestedRepository(path: string): ChangedFile {
  const content = { contentKind: 'text', linesAdded: 0, linesRemoved: 0, byteCount: 0 } as const;
  return {
    ...content,
    path,
    oldPath: null,
    status: 'added',
    note: 'nestedRepository',
    revision: '',
  };
}

/** Staged, unstaged and untracked changes, compared with `tree.baseObjectId`. */
export function createWorkingTreeDiff(tree: WorkingTree): DiffSource {
  // After `git rm --cached`, a file is both deleted and untracked. A commit would delete it.
  const newPaths = tree.untrackedPaths.filter((path) => !tree.deletedPaths.has(path));
  return {
    async listChanges() {
      const untrackedPaths = await limitPaths(omitGeneratedPaths(newPaths), MAX_UNTRACKED_FILES);
      const selection = await selectDiffPaths(tree, untrackedPaths);
      const fileLists = await Promise.all([
        listComparedFiles(tree, selection),
        listOversizedFiles(tree, selection),
      ]);
      fileLists.push(omitGeneratedPaths(tree.nestedRepositoryPaths).map(describeNestedRepository));
      return {
        files: await correctFilteredFiles(tree, sortChangedFiles(fileLists.flat())),
        omittedFileCount: newPaths.length - untrackedPaths.length,
      };
    },
    async readPatch() {
      const selection = await selectDiffPaths(
        tree,
        newPaths.filter((path) => tree.pathspecs.includes(path)),
      );
      return Buffer.from(await runDiff(tree, selection, ['--patch'], 'latin1'), 'latin1');
    },
  };
}
