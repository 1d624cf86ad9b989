import { CommandError } from '@voice-coding/protocol';
import {
  countCommits,
  getBranchRef,
  listRemotes,
  readConfig,
  resolveRef,
} from '../../git/branch-status.ts';
import type { WorkingTree } from '../../git/working-tree.ts';
import type { OperationControl, OperationOutcome } from '../git-operations/index.ts';
import { OperationError } from '../git-operations/run-step.ts';

/** The line of `push --porcelain` for a ref that is not a fast-forward. */
const REJECTED_REF = /^!\t.*\t\[rejected\]/m;

export interface PushTarget {
  branch: string;
  remote: string;
  remoteBranch: string;
  hasUpstream: boolean;
  /** Both as of the last fetch. */
  isNewBranch: boolean;
  commitCount: number;
}

/** The remote, with its branch if that has another name than the local one. */
export function formatDestination({ branch, remote, remoteBranch }: PushTarget): string {
  return remoteBranch === branch ? remote : `${remote}/${remoteBranch}`;
}

/**
 * Selects the remote as `git push` does, with `origin` or the only remote as the default. An
 * upstream named `excludedBranch` is not followed.
 */
export async function findPushTarget(
  tree: WorkingTree,
  branch: string,
  excludedBranch?: string,
): Promise<PushTarget> {
  const keys = [`branch.${branch}.pushRemote`, 'remote.pushDefault', `branch.${branch}.remote`];
  const [remotes, upstreamRef, pushMode, ...configuredRemotes] = await Promise.all([
    listRemotes(tree),
    readConfig(tree, `branch.${branch}.merge`),
    readConfig(tree, 'push.default'),
    ...keys.map((key) => readConfig(tree, key)),
  ]);
  const candidates = [...configuredRemotes, 'origin', ...(remotes.length === 1 ? remotes : [])];
  const remote = candidates.find((name) => remotes.includes(name));
  if (remote === undefined) {
    throw new CommandError(
      'not_found',
      `branch ${branch} has no push remote among ${remotes.length} remotes`,
      remotes.length === 0
        ? 'This repository has no remote to push to.'
        : 'This repository has several remotes, and none is the default. Set remote.pushDefault in git.',
    );
  }
  const hasUpstream = upstreamRef !== '';
  const upstreamBranch = upstreamRef.replace(getBranchRef(''), '');
  const followsUpstream =
    hasUpstream &&
    pushMode === 'upstream' &&
    remote === configuredRemotes.at(-1) &&
    upstreamBranch !== excludedBranch;
  const remoteBranch = followsUpstream ? upstreamBranch : branch;
  const remoteCommitId = await resolveRef(tree, `refs/remotes/${remote}/${remoteBranch}`);
  const commitCount = await countCommits(
    tree,
    getBranchRef(branch),
    remoteCommitId || `--remotes=${remote}`,
  );
  return {
    branch,
    remote,
    remoteBranch,
    hasUpstream,
    isNewBranch: remoteCommitId === '',
    commitCount,
  };
}

/** The explicit refspec has no `+`, so no configuration can force the push or add branches to it. */
export async function pushBranch(
  tree: WorkingTree,
  pushTarget: PushTarget,
  { runStep }: OperationControl,
): Promise<OperationOutcome> {
  const { branch, remote, remoteBranch, hasUpstream } = pushTarget;
  const destination = formatDestination(pushTarget);
  const refspec = `${getBranchRef(branch)}:${getBranchRef(remoteBranch)}`;
  const options = ['--porcelain', '--progress', ...(hasUpstream ? [] : ['--set-upstream'])];
  try {
    await runStep(tree, {
      args: ['push', '--no-follow-tags', ...options, '--', remote, refspec],
      progressText: `Pushing to ${destination}…`,
      failureText: `The push to ${destination} failed.`,
    });
  } catch (error) {
    if (!(error instanceof OperationError && REJECTED_REF.test(error.output))) throw error;
    throw new OperationError(
      `Nothing was pushed, because ${destination} has commits that ${branch} lacks. Pull them first, or ask the agent to.`,
    );
  }
  return { text: `Pushed ${branch} to ${destination}.` };
}

export async function createPullRequest(
  tree: WorkingTree,
  pushTarget: PushTarget,
  baseBranch: string,
  control: OperationControl,
): Promise<OperationOutcome> {
  const { text: pushText } = await pushBranch(tree, pushTarget, control);
  // Without `--head`, gh finds the pushed branch also in a fork.
  const output = await control.runStep(tree, {
    program: 'gh',
    args: ['pr', 'create', '--fill', `--base=${baseBranch}`],
    progressText: 'Opening the pull request…',
    failureText: `${pushText} The pull request couldn’t be opened.`,
  });
  const url = output.match(/^https?:\/\/\S+$/gm)?.at(-1);
  return { text: `Opened a pull request into ${baseBranch}.`, url };
}
