import { existsSync } from 'node:fs';
import { join, posix } from 'node:path';
import { readStats } from '../../file-system/project-path.ts';
import { countCommits, getBranchRef, resolveRef } from '../../git/branch-status.ts';
import { formatPaths } from '../../git/format-paths.ts';
import { runGit, splitRecords } from '../../git/git-runner.ts';
import { listStagedPaths, readWorkingTree, type WorkingTree } from '../../git/working-tree.ts';
import type { OperationControl } from '../git-operations/index.ts';
import { OperationError, type OperationStep } from '../git-operations/run-step.ts';

/** These override configuration that would stash the user's work or stop before the commit. */
const MERGE_ARGS = ['merge', '--no-edit', '--no-stat', '--no-autostash', '--no-squash', '--commit'];

/** The whole working tree in which `branch` is checked out, if there is one. */
export async function findCheckout(tree: WorkingTree, branch: string): Promise<WorkingTree | null> {
  const format = '--format=%(worktreepath)';
  const directory = (await tree.git(['for-each-ref', format, getBranchRef(branch)])).trim();
  return existsSync(directory)
    ? readWorkingTree({ directory, environment: tree.environment })
    : null;
}

/** Whether git's configuration forbids a merge commit on `branch`. */
export async function isFastForwardOnly(tree: WorkingTree, branch: string): Promise<boolean> {
  const readSetting = (name: string): Promise<string> =>
    runGit(tree.directory, ['config', '--default=', name], tree);
  // The last of the branch's own options overrides `merge.ff`.
  const option = (await readSetting(`branch.${branch}.mergeOptions`))
    .split(/\s+/)
    .findLast((argument) => ['--ff', '--no-ff', '--ff-only'].includes(argument));
  return option ? option === '--ff-only' : (await readSetting('merge.ff')).trim() === 'only';
}

async function listChangedPaths(
  checkout: WorkingTree,
  treeId: string,
  ...options: string[]
): Promise<Set<string>> {
  const args = ['diff-tree', '-r', '--name-only', '-z', ...options, checkout.baseObjectId, treeId];
  return new Set(splitRecords(await checkout.git(args)));
}

function listAncestorPaths(path: string): string[] {
  const parentPath = posix.dirname(path);
  return parentPath === '.' ? [] : [parentPath, ...listAncestorPaths(parentPath)];
}

/** The untracked files that `addedPaths` would replace. Git deletes ignored ones without asking. */
async function listOccupiedPaths(checkout: WorkingTree, addedPaths: string[]): Promise<string[]> {
  const isDirectory = (path: string): boolean | undefined =>
    readStats(join(checkout.directory, path))?.isDirectory();
  const filePaths = addedPaths.filter((path) => isDirectory(path) === false);
  const typeChangePaths = [
    ...addedPaths.filter(isDirectory),
    ...[...new Set(addedPaths.flatMap(listAncestorPaths))].filter(
      (path) => isDirectory(path) === false,
    ),
  ];
  if (typeChangePaths.length === 0) return filePaths;
  const output = await checkout.git(['ls-files', '--others', '-z', '--', ...typeChangePaths]);
  return [...filePaths, ...splitRecords(output)];
}

/** Refuses a merge with the result `treeId` that involves work which no commit has. */
export async function assertNoWorkAtRisk(
  checkout: WorkingTree,
  treeId: string,
  isFastForward: boolean,
): Promise<void> {
  const { directory, branch } = checkout;
  // `checkout.modifiedPaths` was read without filters, so it can have a file that was only touched.
  const diffArgs = [
    'diff',
    '--name-only',
    '--no-renames',
    '--ignore-submodules',
    '-z',
    'HEAD',
    '--',
  ];
  const modifiedPaths = splitRecords(await runGit(directory, diffArgs, checkout));
  const changedPaths = await listChangedPaths(checkout, treeId);
  const addedPaths = await listChangedPaths(checkout, treeId, '--diff-filter=A');
  const occupiedPaths = await listOccupiedPaths(checkout, [...addedPaths]);
  const paths = [
    ...new Set([...modifiedPaths.filter((path) => changedPaths.has(path)), ...occupiedPaths]),
  ];
  if (paths.length > 0) {
    throw new OperationError(
      `Nothing was merged, because it would overwrite uncommitted work on ${branch}: ${formatPaths(paths)}. Commit or move that first.`,
    );
  }
  const stagedPaths = isFastForward ? [] : await listStagedPaths(checkout);
  if (stagedPaths.length > 0) {
    throw new OperationError(
      `Nothing was merged, because ${branch} has staged changes: ${formatPaths(stagedPaths)}. Commit or unstage them first.`,
    );
  }
}

/** Runs `git merge` with hooks and signing. If it stops halfway, the checkout is restored. */
export async function mergeInCheckout(
  checkout: WorkingTree,
  { source, treeId, texts }: { source: string; treeId: string; texts: Omit<OperationStep, 'args'> },
  { runStep }: OperationControl,
): Promise<void> {
  const sourceRef = getBranchRef(source);
  const hadStagedPaths = (await listStagedPaths(checkout)).length > 0;
  try {
    const args = [
      ...MERGE_ARGS,
      `--message=Merge branch '${source}' into ${checkout.branch}`,
      sourceRef,
    ];
    await runStep(checkout, { ...texts, args });
  } catch (error) {
    // A cancellation during the `post-merge` hook comes after the merge.
    if ((await countCommits(checkout, sourceRef, 'HEAD')) === 0) return;
    const stagedPaths = new Set(await listStagedPaths(checkout, 'HEAD'));
    if (hadStagedPaths || (stagedPaths.size === 0 && !(await resolveRef(checkout, 'MERGE_HEAD'))))
      throw error;
    // The reset would discard a file that the user has staged meanwhile.
    if (!stagedPaths.isSubsetOf(await listChangedPaths(checkout, treeId))) {
      throw new OperationError(
        `The merge stopped halfway while other files were being staged on ${checkout.branch}. Finish or abort it in a terminal.`,
      );
    }
    // Unlike `merge --abort`, this also works if git was terminated before it wrote `MERGE_HEAD`.
    await runGit(checkout.directory, ['reset', '--quiet', '--merge'], checkout);
    throw error;
  }
}
