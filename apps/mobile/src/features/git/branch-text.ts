import type { BranchAction, BranchPlan, Session } from '@voice-coding/protocol';

export const ACTION_LABELS: Record<BranchAction, string> = {
  merge: 'Merge',
  update: 'Update from base',
  push: 'Push',
  pullRequest: 'Open a pull request',
};

function formatCommitCount(count: number): string {
  return `${count} ${count === 1 ? 'commit' : 'commits'}`;
}

/** Empty if all commits are merged and pushed. */
export function describePendingCommits({
  unmergedCommitCount = 0,
  unpushedCommitCount = 0,
}: Session): string {
  return [
    unmergedCommitCount > 0 && `${unmergedCommitCount} unmerged`,
    unpushedCommitCount > 0 && `${unpushedCommitCount} unpushed`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeAction(action: BranchAction, session: Session): string {
  const { baseBranch = '', unmergedCommitCount = 0, unpushedCommitCount = 0 } = session;
  switch (action) {
    case 'merge':
      return unmergedCommitCount === 0
        ? `Commits your changes and merges them into ${baseBranch}`
        : `${formatCommitCount(unmergedCommitCount)} not in ${baseBranch}`;
    case 'update':
      return `Merges ${baseBranch} into this branch`;
    case 'push':
      return unpushedCommitCount === 0
        ? 'Sends commits to the remote'
        : `${formatCommitCount(unpushedCommitCount)} not pushed`;
    case 'pullRequest':
      return `Pushes this branch and proposes it for ${baseBranch}`;
  }
}

export function formatBranchPlan({ action, source, target, commitCount }: BranchPlan): string {
  const subject = commitCount > 0 ? `${formatCommitCount(commitCount)} of ${source}` : source;
  switch (action) {
    case 'merge':
    case 'update':
      return `Merges ${subject} into ${target}. If they conflict, nothing changes.`;
    case 'push':
      return `Pushes ${subject} to ${target}. It is never forced.`;
    case 'pullRequest':
      return `Pushes ${subject} and opens a pull request into ${target}.`;
  }
}
