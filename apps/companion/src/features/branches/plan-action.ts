import { hash } from 'node:crypto';
import {
  CommandError,
  MAX_UNTRACKED_FILES,
  type BranchAction,
  type BranchPlan,
  type Session,
} from '@voice-coding/protocol';
import {
  countCommits,
  findBaseBranch,
  getBranchRef,
  listRemotes,
  resolveRef,
} from '../../git/branch-status.ts';
import { formatPaths } from '../../git/format-paths.ts';
import { omitGeneratedPaths } from '../../git/path-selection.ts';
import { isSecretPath, selectSecretFiles } from '../../git/secret-files.ts';
import { listModifiedSubmodules } from '../../git/submodules.ts';
import type { WorkingTree } from '../../git/working-tree.ts';
import { findExecutable } from '../../processes/environment.ts';
import { assertNoUnfinishedOperation } from '../git/commit-files.ts';
import { createWorkingTreeDiff } from '../git/working-tree-diff.ts';
import { findPushTarget, formatDestination, type PushTarget } from './push-branch.ts';

const MAX_LISTED_PATH_COUNT = 20;

export interface PlannedAction extends BranchPlan {
  tree: WorkingTree;
  /** What is committed first. */
  commitPaths: string[];
  /** Set for `push` and `pullRequest`. */
  pushTarget?: PushTarget;
}

type Transfer = Pick<PlannedAction, 'source' | 'target' | 'commitCount' | 'pushTarget'>;

function refuseAction({ branch }: WorkingTree, reason: string, userText: string): never {
  throw new CommandError('conflict', `branch ${branch} ${reason}`, userText);
}

export async function listActions(tree: WorkingTree): Promise<BranchAction[]> {
  if (tree.headKind !== 'branch') return [];
  const [baseBranch, remotes, ghPath] = await Promise.all([
    findBaseBranch(tree),
    listRemotes(tree),
    findExecutable('gh', tree.environment),
  ]);
  const actions: BranchAction[] = baseBranch === '' ? [] : ['merge', 'update'];
  if (remotes.length > 0) actions.push('push');
  if (remotes.length > 0 && baseBranch !== '' && ghPath) actions.push('pullRequest');
  return actions;
}

/** Once the base has all of the branch's commits, it is the base that remains to be pushed. */
async function planPush(tree: WorkingTree, baseBranch: string): Promise<Transfer> {
  const isMerged =
    baseBranch !== '' && (await countCommits(tree, 'HEAD', getBranchRef(baseBranch))) === 0;
  const source = isMerged ? baseBranch : tree.branch;
  const pushTarget = await findPushTarget(tree, source);
  const { commitCount, isNewBranch } = pushTarget;
  const target = formatDestination(pushTarget);
  if (commitCount === 0 && !isNewBranch)
    refuseAction(
      tree,
      'has no unpushed commit',
      `There is nothing to push: ${target} has every commit of ${source}.`,
    );
  return { source, target, commitCount, pushTarget };
}

async function planTransfer(
  tree: WorkingTree,
  action: BranchAction,
  hasChanges: boolean,
): Promise<Transfer> {
  const { branch } = tree;
  const baseBranch = await findBaseBranch(tree);
  if (action === 'push') return planPush(tree, baseBranch);
  if (baseBranch === '')
    refuseAction(
      tree,
      'has no base',
      `This session works directly on ${branch}, which has no base branch.`,
    );

  const [source, target] = action === 'update' ? [baseBranch, branch] : [branch, baseBranch];
  const commitCount = await countCommits(tree, getBranchRef(source), getBranchRef(target));
  if (commitCount === 0 && action === 'update')
    refuseAction(
      tree,
      'has every commit of its base',
      `This branch is up to date with ${baseBranch}.`,
    );
  if (commitCount === 0 && !hasChanges)
    refuseAction(
      tree,
      'has no unmerged commit',
      `There is nothing to merge: ${baseBranch} has all of this session’s work.`,
    );
  if (action !== 'pullRequest') return { source, target, commitCount };

  if (!(await findExecutable('gh', tree.environment)))
    refuseAction(
      tree,
      'needs gh, which is not on PATH',
      'A pull request needs the GitHub CLI, gh. Install it on your desktop.',
    );
  return { source, target, commitCount, pushTarget: await findPushTarget(tree, source, target) };
}

/** The user has not selected `addedPaths`, and a spoken plan names only the first few. */
async function assertNoSecretFile(tree: WorkingTree, addedPaths: string[]): Promise<void> {
  const paths = await selectSecretFiles(tree.directory, addedPaths);
  if (paths.length === 0) return;
  refuseAction(
    tree,
    `has ${paths.length} new files with credentials`,
    `${formatPaths(paths)} may hold secrets and would be committed. Ask the agent to add that to .gitignore, or commit it yourself in Diff.`,
  );
}

/** A commit in `tree` cannot include these changes, so the base would lack them. */
async function assertNoModifiedSubmodule(tree: WorkingTree): Promise<void> {
  const paths = await listModifiedSubmodules(tree);
  if (paths.length === 0) return;
  refuseAction(
    tree,
    `has ${paths.length} modified submodules`,
    `These submodules have uncommitted changes, which would be left out: ${formatPaths(paths)}. Ask the agent to commit or discard them.`,
  );
}

function assertAllFilesListed(tree: WorkingTree): void {
  const { length } = omitGeneratedPaths(tree.untrackedPaths);
  if (length <= MAX_UNTRACKED_FILES) return;
  refuseAction(
    tree,
    `has ${length} untracked files, over MAX_UNTRACKED_FILES ${MAX_UNTRACKED_FILES}`,
    'There are too many new files to commit. List generated files in .gitignore.',
  );
}

/** Throws a `CommandError` that tells the user why there is nothing to confirm. */
export async function planAction(
  tree: WorkingTree,
  action: BranchAction,
  { label, hasWorktree }: Session,
): Promise<PlannedAction> {
  assertNoUnfinishedOperation(tree);
  if (tree.headKind === 'unborn')
    refuseAction(tree, 'has no commit', 'This repository has no commit yet.');
  if (tree.headKind === 'detached')
    refuseAction(
      tree,
      'is a detached HEAD',
      'This session isn’t on a branch. Ask the agent to create one.',
    );
  if (hasWorktree && (action === 'merge' || action === 'pullRequest'))
    await assertNoModifiedSubmodule(tree);

  const changes = await createWorkingTreeDiff(tree).listChanges();
  const files = changes.files.filter(({ note }) => note !== 'nestedRepository');
  const transfer = await planTransfer(tree, action, files.length > 0);
  const committedFiles = action === 'push' ? [] : files;
  const commitPaths = committedFiles.flatMap(({ path, oldPath }) =>
    oldPath ? [oldPath, path] : path,
  );
  if (action !== 'push') assertAllFilesListed(tree);
  // `mv .env.example .env` is listed as a rename. A file whose old name was secret too is not new.
  const addedPaths = committedFiles
    .filter(({ status, oldPath }) => (oldPath ? !isSecretPath(oldPath) : status === 'added'))
    .map(({ path }) => path);
  await assertNoSecretFile(tree, addedPaths);
  const sourceCommitId = await resolveRef(tree, getBranchRef(transfer.source));
  return {
    ...transfer,
    action,
    tree,
    commitPaths,
    commitMessage: label,
    uncommittedFileCount: files.length,
    uncommittedPaths: files.slice(0, MAX_LISTED_PATH_COUNT).map(({ path }) => path),
    revision: hash(
      'sha256',
      JSON.stringify([action, transfer, sourceCommitId, committedFiles]),
      'base64url',
    ),
  };
}
