import type { WorkingTree } from './working-tree.ts';

const DEFAULT_BRANCH_NAMES = ['main', 'master'];

export interface BranchStatus {
  /** Empty if the branch has none. */
  baseBranch: string;
  unmergedCommitCount: number;
  /** Commits that no remote is known to have. 0 without a remote. */
  unpushedCommitCount: number;
}

/** The GitHub CLI reads the same key as the base of a pull request. */
export const getBaseConfigKey = (branch: string): string => `branch.${branch}.gh-merge-base`;

export const getBranchRef = (branch: string): string => `refs/heads/${branch}`;

/** Resolves with an empty string if git finds no such value, which it reports with exit code 1. */
async function readValue({ git }: WorkingTree, args: string[]): Promise<string> {
  return (await git(args, { successExitCodes: [0, 1] })).trim();
}

export function readConfig(tree: WorkingTree, key: string): Promise<string> {
  return readValue(tree, ['config', '--get', key]);
}

export function resolveRef(tree: WorkingTree, ref: string): Promise<string> {
  return readValue(tree, ['rev-parse', '--quiet', '--verify', ref]);
}

/** Empty for unrelated histories. */
export function findMergeBase(tree: WorkingTree, first: string, second: string): Promise<string> {
  return readValue(tree, ['merge-base', first, second]);
}

export async function listRemotes({ git }: WorkingTree): Promise<string[]> {
  return (await git(['remote'])).match(/.+/g) ?? [];
}

/** `excluded` is a revision, or an option of `rev-list` that selects refs. */
export async function countCommits(
  { git }: WorkingTree,
  revision: string,
  excluded: string,
): Promise<number> {
  return Number(await git(['rev-list', '--count', revision, '--not', excluded, '--']));
}

/** The local branch that the current one was created from, or else the default branch. */
export async function findBaseBranch(tree: WorkingTree): Promise<string> {
  if (tree.headKind !== 'branch') return '';
  const [configuredName, remoteHead] = await Promise.all([
    readConfig(tree, getBaseConfigKey(tree.branch)),
    readValue(tree, ['symbolic-ref', '--quiet', 'refs/remotes/origin/HEAD']),
  ]);
  const defaultName = remoteHead.replace('refs/remotes/origin/', '');
  for (const name of [configuredName, defaultName, ...DEFAULT_BRANCH_NAMES]) {
    if (name === tree.branch) return '';
    if (name !== '' && (await resolveRef(tree, getBranchRef(name)))) return name;
  }
  return '';
}

export async function readBranchStatus(
  tree: WorkingTree,
  baseBranch: string,
  remotes: string[],
): Promise<BranchStatus> {
  const canPush = tree.headKind === 'branch' && remotes.length > 0;
  const [unmergedCommitCount, unpushedCommitCount] = await Promise.all([
    baseBranch === '' ? 0 : countCommits(tree, tree.baseObjectId, getBranchRef(baseBranch)),
    canPush ? countCommits(tree, tree.baseObjectId, '--remotes') : 0,
  ]);
  return { baseBranch, unmergedCommitCount, unpushedCommitCount };
}
