import type { BranchPlan } from '@voice-coding/protocol';
import { formatCount } from '../format.ts';

const formatCommits = (count: number): string => formatCount(count, 'commit');

export const BRANCH_PHRASES = {
  /** A worktree's branch has a generated name, so the session's own branch is not named. */
  question(
    { action, source, target, commitCount }: BranchPlan,
    label: string,
    branch: string,
  ): string {
    switch (action) {
      case 'merge':
        return `Merge ${label} into ${target}?`;
      case 'update':
        return `Update ${label} with ${formatCommits(commitCount)} from ${source}?`;
      case 'push':
        return `Push ${formatCommits(commitCount)} of ${source === branch ? 'this branch' : source} to ${target}?`;
      case 'pullRequest':
        return `Push ${label} and open a pull request into ${target}?`;
    }
  },
  commitsFirst: (names: string): string => `That first commits ${names}.`,
  leavesOut: (count: number): string =>
    `That leaves out ${formatCount(count, 'uncommitted file')}.`,
  unknownStart: 'The connection was lost. If that has started, I will say how it ends.',
  sessionOutcome: (label: string, text: string): string => `${label}: ${text}`,
  conflictOffer: 'Ask the agent to resolve the conflict?',
  conflictSent: 'I have asked the agent to resolve it.',
  unmerged: (count: number, baseBranch: string): string =>
    `${formatCommits(count)} not merged into ${baseBranch}.`,
  unpushed: (count: number): string => `${formatCommits(count)} not pushed.`,
};

export const WORKTREE_PHRASES = {
  confirmSetup: (command: string): string => `Run ${command} in each new worktree of this project?`,
  creating: 'Creating the worktree.',
  created: (label: string): string => `Started the worktree ${label}.`,
  unknownCreation: 'The connection was lost, so I cannot tell whether the worktree was created.',
};
