import { CommandError } from '@voice-coding/protocol';
import { findBaseBranch, findMergeBase, getBranchRef } from '../../git/branch-status.ts';
import type { DiffSource } from '../../git/diff-source.ts';
import { splitRecords } from '../../git/git-runner.ts';
import type { WorkingTree } from '../../git/working-tree.ts';
import { createWorkingTreeDiff } from './working-tree-diff.ts';

/** Committed and uncommitted changes, compared with the last commit that the base also has. */
export async function createBranchDiff(tree: WorkingTree): Promise<DiffSource> {
  const baseBranch = await findBaseBranch(tree);
  const baseObjectId = baseBranch && (await findMergeBase(tree, getBranchRef(baseBranch), 'HEAD'));
  if (baseObjectId === '') {
    throw new CommandError(
      'not_found',
      `branch ${tree.branch} has no common commit with a base branch`,
      `${tree.branch} has no base branch to compare with.`,
    );
  }
  const args = ['diff-tree', '-r', '--name-only', '--relative', '-z', baseObjectId, 'HEAD'];
  const committedPaths = splitRecords(await tree.git([...args, '--', ...tree.pathspecs]));
  const modifiedPaths = [...new Set([...committedPaths, ...tree.modifiedPaths])];
  return createWorkingTreeDiff({ ...tree, baseObjectId, modifiedPaths });
}
