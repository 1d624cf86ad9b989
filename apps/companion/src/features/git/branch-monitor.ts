import { join } from 'node:path';
import type { Dispose } from '@voice-coding/protocol';
import { watchDirectory } from '../../file-system/watch-directory.ts';
import {
  findBaseBranch,
  getBranchRef,
  listRemotes,
  readBranchStatus,
  type BranchStatus,
} from '../../git/branch-status.ts';
import type { WorkingTree } from '../../git/working-tree.ts';

const SHARED_STATE_ENTRY = /^(packed-refs|config|tables\.list)$/;
const ANY_ENTRY = /^/;

interface BranchMonitor {
  /** Calls must not overlap. */
  getBranchStatus: (tree: WorkingTree) => Promise<BranchStatus>;
  /** Closes the watchers until the next `getBranchStatus`. */
  reset: () => void;
}

/** Where the refs that a `BranchStatus` depends on are stored, with the entries that matter. */
function listRefDirectories(
  { commonDirectory, branch }: WorkingTree,
  baseBranch: string,
  remotes: string[],
): [path: string, pattern: RegExp][] {
  const branches = [branch, baseBranch || branch];
  const refs = [
    ...branches.map(getBranchRef),
    ...remotes.flatMap((remote) => branches.map((name) => `refs/remotes/${remote}/${name}`)),
  ];
  // A ref's directory may not exist yet, so its ancestors are watched too.
  const paths = new Set(
    refs.flatMap((ref) => Array.from(ref.matchAll(/\//g), ({ index }) => ref.slice(0, index))),
  );
  return [
    [commonDirectory, SHARED_STATE_ENTRY],
    [join(commonDirectory, 'reftable'), SHARED_STATE_ENTRY],
    ...paths.values().map((path): [string, RegExp] => [join(commonDirectory, path), ANY_ENTRY]),
  ];
}

/** Calls `onChange` when the latest result of `getBranchStatus` may have become stale. */
export function createBranchMonitor(onChange: () => void): BranchMonitor {
  let refWatchers: (Dispose | null)[] = [];
  /** Counting commits after every saved file would be wasted, so the result is kept until a ref changes. */
  let branchCache: { head: string; status: BranchStatus } | undefined;
  let hasRefChanged = false;

  function replaceRefWatchers(directories: [path: string, pattern: RegExp][]): void {
    const previousWatchers = refWatchers;
    refWatchers = directories.map(([path, pattern]) =>
      watchDirectory(path, (name) => {
        if (!pattern.test(name)) return;
        hasRefChanged = true;
        onChange();
      }),
    );
    for (const dispose of previousWatchers) dispose?.();
  }

  async function getBranchStatus(tree: WorkingTree): Promise<BranchStatus> {
    const head = `${tree.branch} ${tree.baseObjectId}`;
    if (branchCache?.head === head && !hasRefChanged) return branchCache.status;
    hasRefChanged = false;
    branchCache = undefined;
    // The watchers start first, so that no change of a ref is missed.
    const [baseBranch, remotes] = await Promise.all([findBaseBranch(tree), listRemotes(tree)]);
    replaceRefWatchers(listRefDirectories(tree, baseBranch, remotes));
    branchCache = { head, status: await readBranchStatus(tree, baseBranch, remotes) };
    return branchCache.status;
  }

  return {
    getBranchStatus,
    reset() {
      branchCache = undefined;
      replaceRefWatchers([]);
    },
  };
}
