import { countCommits, getBranchRef } from '../../git/branch-status.ts';
import { formatPaths } from '../../git/format-paths.ts';
import { advanceSubmodules } from '../../git/submodules.ts';
import type { WorkingTree } from '../../git/working-tree.ts';
import type { OperationControl, OperationOutcome } from '../git-operations/index.ts';
import { OperationError } from '../git-operations/run-step.ts';
import { assertNoUnfinishedOperation, commitFiles } from '../git/commit-files.ts';
import {
  assertNoWorkAtRisk,
  findCheckout,
  isFastForwardOnly,
  mergeInCheckout,
} from './checkout-merge.ts';
import type { PlannedAction } from './plan-action.ts';
import { createTrialCommit, predictMerge } from './predict-merge.ts';

const MAX_PROMPT_PATH_COUNT = 20;

interface CheckedMerge {
  treeId: string;
  checkout: WorkingTree | null;
}

function describeConflict(plan: PlannedAction, conflictPaths: string[]): OperationOutcome {
  const { action, source, target, commitPaths } = plan;
  const baseBranch = action === 'update' ? source : target;
  const paths = conflictPaths.slice(0, MAX_PROMPT_PATH_COUNT).join(', ');
  const firstStep = commitPaths.length > 0 ? 'Commit your changes. Then merge' : 'Merge';
  return {
    state: 'conflicted',
    text: `This branch conflicts with ${baseBranch} in ${formatPaths(conflictPaths)}. Nothing was merged.`,
    agentPrompt: `${firstStep} the local branch ${baseBranch} into this branch, resolve the conflicts (${paths}) so that both sides' changes keep working, and commit the merge. Do not change ${baseBranch}, and do not push.`,
  };
}

/**
 * Merges `source` into `target`, after committing `commitPaths`. Conflicts and refusals are found
 * before either directory changes. `assertNoAgentIn` throws if an agent works in that directory.
 */
export async function mergeBranches(
  plan: PlannedAction,
  control: OperationControl,
  assertNoAgentIn: (directory: string) => void,
): Promise<OperationOutcome> {
  const { action, tree, source, target, commitPaths, commitMessage } = plan;
  const isUpdate = action === 'update';

  /** `ownRevision` is the revision of the session's branch. */
  async function checkMerge(
    ownRevision: string,
    isTrial: boolean,
  ): Promise<CheckedMerge | OperationOutcome> {
    const sourceRevision = isUpdate ? getBranchRef(source) : ownRevision;
    const targetRevision = isUpdate ? ownRevision : getBranchRef(target);
    const isFastForward = (await countCommits(tree, targetRevision, sourceRevision)) === 0;
    if (!isFastForward && (await isFastForwardOnly(tree, target))) {
      const baseBranch = isUpdate ? source : target;
      throw new OperationError(
        `Nothing was merged, because ${baseBranch} has new commits and your git settings allow only fast-forwards. Ask the agent to rebase this branch onto ${baseBranch}.`,
      );
    }
    const { treeId, conflictPaths } = await predictMerge(tree, targetRevision, sourceRevision);
    if (conflictPaths.length > 0) return describeConflict(plan, conflictPaths);
    const checkout = await findCheckout(tree, target);
    if (checkout) {
      assertNoUnfinishedOperation(checkout, target);
      assertNoAgentIn(checkout.directory);
      // The uncommitted work in the session's own directory is about to be committed.
      if (!(isUpdate && isTrial)) await assertNoWorkAtRisk(checkout, treeId, isFastForward);
    } else if (!isFastForward) {
      throw new OperationError(
        `Nothing was merged, because ${target} has new commits and isn’t checked out. Update from base, then merge again.`,
      );
    }
    return { treeId, checkout };
  }

  if (commitPaths.length > 0) {
    const trial = await checkMerge(await createTrialCommit(tree, commitPaths), true);
    if ('text' in trial) return trial;
    await commitFiles(tree, { paths: commitPaths, message: commitMessage }, control);
  }
  const merge = await checkMerge(getBranchRef(tree.branch), false);
  if ('text' in merge) return merge;

  const { treeId, checkout } = merge;
  const text = isUpdate ? `Updated from ${source}.` : `Merged into ${target}.`;
  const texts = isUpdate
    ? { progressText: `Updating from ${source}…`, failureText: `The update from ${source} failed.` }
    : { progressText: `Merging into ${target}…`, failureText: `The merge into ${target} failed.` };
  if (!checkout) {
    // Unlike `update-ref`, this refuses a branch that is being rebased or bisected.
    const refspec = `${getBranchRef(source)}:${getBranchRef(target)}`;
    await control.runStep(tree, {
      ...texts,
      args: ['fetch', '--no-tags', '--no-recurse-submodules', '.', refspec],
    });
    return { text };
  }
  await mergeInCheckout(checkout, { source, treeId, texts }, control);
  const sourceRoot = isUpdate ? (await findCheckout(tree, source))?.directory : tree.rootDirectory;
  const stalePaths = await advanceSubmodules(checkout, checkout.baseObjectId, sourceRoot);
  if (stalePaths.length === 0) return { text };
  return {
    text: `${text} These submodules still need an update there: ${formatPaths(stalePaths)}.`,
  };
}
