import { join } from 'node:path';
import { CommandError } from '@voice-coding/protocol';
import { readStats } from '../../file-system/project-path.ts';
import { runInTemporaryDirectory } from '../../file-system/temporary-directory.ts';
import { resolveRef } from '../../git/branch-status.ts';
import { runGit, splitRecords } from '../../git/git-runner.ts';
import { listStagedPaths, type WorkingTree } from '../../git/working-tree.ts';
import type { OperationControl } from '../git-operations/index.ts';

const PATHSPEC_INPUT_ARGS = ['--pathspec-from-file=-', '--pathspec-file-nul'];
export const COMMIT_TEXTS = { progressText: 'Committing…', failureText: 'The commit failed.' };

export function assertNoUnfinishedOperation(
  { operation }: WorkingTree,
  subject = 'The repository',
): void {
  if (!operation) return;
  throw new CommandError(
    'conflict',
    `the repository is ${operation}`,
    `${subject} is still ${operation}. Finish or abort that first, or ask the agent to.`,
  );
}

export function assertCanCommit(tree: WorkingTree, paths: string[]): void {
  assertNoUnfinishedOperation(tree);
  const changedPaths = new Set([...tree.modifiedPaths, ...tree.untrackedPaths]);
  const unchangedPath = paths.find((path) => !changedPaths.has(path));
  if (unchangedPath !== undefined) {
    throw new CommandError(
      'conflict',
      `git.commit rejected: path ${unchangedPath} has no changes`,
      `${unchangedPath} has no changes any more. Check the selection and try again.`,
    );
  }
}

/** Hooks would inherit `GIT_LITERAL_PATHSPECS`, which breaks their own patterns. */
function formatPathspecs(paths: string[], magic = 'literal'): string {
  return paths.map((path) => `:(${magic})${path}\0`).join('');
}

async function runOnPaths(tree: WorkingTree, args: string[], input: string): Promise<void> {
  // Without a pathspec, git would act on every file.
  if (input === '') return;
  const { directory, environment } = tree;
  await runGit(directory, [...args, ...PATHSPEC_INPUT_ARGS], { environment, input });
}

/** The deleted files whose path still exists: after `git rm --cached`, or as a directory. */
function listOccupiedDeletions(tree: WorkingTree, paths: string[]): string[] {
  return paths.filter(
    (path) => tree.deletedPaths.has(path) && readStats(join(tree.directory, path)),
  );
}

/** Writes an index with HEAD and the current state of `paths`, for use as `GIT_INDEX_FILE`. */
export async function writePartialIndex(
  tree: WorkingTree,
  paths: string[],
  indexPath: string,
): Promise<void> {
  const environment = { ...tree.environment, GIT_INDEX_FILE: indexPath };
  const { deleted = [], present = [] } = Object.groupBy(paths, (path) =>
    tree.deletedPaths.has(path) ? 'deleted' : 'present',
  );
  const updateIndex = (args: string[], targetPaths: string[]): Promise<string> =>
    runGit(tree.directory, ['update-index', ...args, '-z', '--stdin'], {
      environment,
      input: targetPaths.map((path) => `${path}\0`).join(''),
    });
  await runGit(tree.directory, ['read-tree', tree.baseObjectId], { environment });
  await updateIndex(['--force-remove'], deleted);
  await updateIndex(['--add', '--remove', '--replace'], present);
}

async function runCommit(
  tree: WorkingTree,
  { paths, message }: { paths: string[]; message: string },
  { runStep }: OperationControl,
): Promise<void> {
  const args = ['commit', '--quiet', `--message=${message}`];
  // `--only` locks and updates the index, but would commit whatever is at such a path on disk.
  if (listOccupiedDeletions(tree, paths).length > 0) {
    return runInTemporaryDirectory(async (temporaryDirectory) => {
      const indexPath = join(temporaryDirectory, 'index');
      await writePartialIndex(tree, paths, indexPath);
      const environment = { ...tree.environment, GIT_INDEX_FILE: indexPath };
      await runStep({ ...tree, environment }, { ...COMMIT_TEXTS, args });
    });
  }
  const newPathspecs = formatPathspecs([
    ...new Set(paths).intersection(new Set(tree.untrackedPaths)),
  ]);
  await runOnPaths(tree, ['add', '--intent-to-add'], newPathspecs);
  try {
    args.push('--only', ...PATHSPEC_INPUT_ARGS);
    await runStep(tree, { ...COMMIT_TEXTS, args, input: formatPathspecs(paths) });
  } catch (error) {
    await runOnPaths(tree, ['reset', '--quiet'], newPathspecs);
    throw error;
  }
}

/** A hook that formats and stages files changes only the commit's temporary index, not the real one. */
async function unstageOutdatedPaths(
  tree: WorkingTree,
  stagedPaths: Set<string>,
  selectedPaths: Set<string>,
): Promise<void> {
  if (stagedPaths.size === 0) return;
  const diffArgs = ['diff-tree', '-r', '--name-only', '-z', tree.baseObjectId, 'HEAD', '--'];
  const committedPaths = new Set(splitRecords(await tree.git(diffArgs))).union(selectedPaths);
  const paths = [...stagedPaths.intersection(committedPaths)];
  await runOnPaths(tree, ['reset', '--quiet'], formatPathspecs(paths, 'top,literal'));
}

/**
 * Commits `paths` with the repository's hooks, and resolves with the abbreviated hash. What is
 * staged for other paths stays staged, and a failure leaves the index as it was.
 */
export async function commitFiles(
  tree: WorkingTree,
  commit: { paths: string[]; message: string },
  control: OperationControl,
): Promise<string> {
  const selectedPaths = new Set(commit.paths.map((path) => tree.prefix + path));
  const otherStagedPaths = new Set(await listStagedPaths(tree)).difference(selectedPaths);
  try {
    await runCommit(tree, commit, control);
  } catch (error) {
    // A cancellation during the `post-commit` hook comes after the commit.
    const head = control.signal.aborted ? await resolveRef(tree, 'HEAD') : '';
    if (head === '' || head === tree.baseObjectId) throw error;
  }
  const [shortHash, stagedPaths] = await Promise.all([
    tree.git(['rev-parse', '--short', 'HEAD']),
    listStagedPaths(tree, 'HEAD'),
  ]);
  await unstageOutdatedPaths(
    tree,
    new Set(stagedPaths).difference(otherStagedPaths),
    selectedPaths,
  );
  return shortHash.trim();
}
