import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ChangedFile, Dispose, SessionStats } from '@voice-coding/protocol';
import type { BranchStatus } from '../../git/branch-status.ts';
import { describeError } from '../../logging/logger.ts';
import type { FeatureContext } from '../feature-context.ts';
import { watchDirectory } from '../../file-system/watch-directory.ts';
import { createBranchMonitor } from './branch-monitor.ts';
import { createDirectoryTreeWatcher, type DirectoryTreeWatcher } from './directory-tree-watcher.ts';
import { createThrottledTask } from './throttled-task.ts';
import { createWorkingTreeDiff } from './working-tree-diff.ts';
import { readWorkingTree, type WorkingTree } from '../../git/working-tree.ts';

/** Entries of a git directory, or their lock files, that change with HEAD, the index or an operation. */
const GIT_STATE_ENTRY = /HEAD|^index|^rebase-|^tables\.list/;

const NO_BRANCH_STATUS: BranchStatus = {
  baseBranch: '',
  unmergedCommitCount: 0,
  unpushedCommitCount: 0,
};

export type GitStats = Pick<SessionStats, 'branch' | 'linesAdded' | 'linesRemoved'> & BranchStatus;

export interface WorkingTreeMonitor {
  /** `undefined` until the first refresh has finished. */
  getStats: () => GitStats | undefined;
  /** Refreshes if the watchers can have missed a change. */
  refreshUnwatched: () => void;
  close: () => Promise<void>;
}

function getGitStats(
  tree: WorkingTree | null,
  files: ChangedFile[],
  branchStatus: BranchStatus,
): GitStats {
  return {
    ...branchStatus,
    branch: tree?.operation ? `${tree.branch} (${tree.operation})` : (tree?.branch ?? ''),
    linesAdded: files.reduce((sum, file) => sum + file.linesAdded, 0),
    linesRemoved: files.reduce((sum, file) => sum + file.linesRemoved, 0),
  };
}

/** Calls `onChange` at the start, and then whenever the branch or any changed file differs. */
export function monitorWorkingTree(
  { clock, logger }: Pick<FeatureContext, 'clock' | 'logger'>,
  directory: string,
  getEnvironment: () => Promise<NodeJS.ProcessEnv>,
  onChange: (stats: GitStats) => void,
): WorkingTreeMonitor {
  const refreshTask = createThrottledTask(clock, () =>
    refreshWorkingTree().catch((error: unknown) =>
      logger.warn('git refresh failed', describeError(error)),
    ),
  );
  const branchMonitor = createBranchMonitor(refreshTask.schedule);
  let treeWatcher: DirectoryTreeWatcher | undefined;
  let gitWatchers: (Dispose | null)[] = [];
  let latest: { stats: GitStats; fingerprint: string } | undefined;

  function watchEntries(parentDirectory: string, pattern: RegExp): Dispose | null {
    return watchDirectory(parentDirectory, (name) => {
      if (pattern.test(name)) refreshTask.schedule();
    });
  }

  function replaceGitWatchers(watchers: (Dispose | null)[]): void {
    for (const dispose of gitWatchers) dispose?.();
    gitWatchers = watchers;
  }

  async function updateWatchers(tree: WorkingTree | null): Promise<void> {
    // `git init` creates the directory before it makes it a repository.
    const gitDirectory = tree?.gitDirectory ?? join(directory, '.git');
    replaceGitWatchers([
      watchEntries(directory, /^\.git$/),
      watchEntries(gitDirectory, GIT_STATE_ENTRY),
      watchEntries(join(gitDirectory, 'reftable'), GIT_STATE_ENTRY),
    ]);
    if (tree) {
      treeWatcher ??= createDirectoryTreeWatcher(directory, refreshTask.schedule);
      await treeWatcher.setIgnoredPaths(tree.ignoredPaths);
    } else {
      treeWatcher?.close();
      treeWatcher = undefined;
    }
  }

  async function refreshWorkingTree(): Promise<void> {
    const tree = await readWorkingTree({ directory, environment: await getEnvironment() });
    const files = tree ? (await createWorkingTreeDiff(tree).listChanges()).files : [];
    if (!tree) branchMonitor.reset();
    // A directory that was moved has not stopped being a repository, so its stats stay.
    const isMissing = !existsSync(directory);
    const stats = isMissing
      ? latest?.stats
      : getGitStats(
          tree,
          files,
          tree ? await branchMonitor.getBranchStatus(tree) : NO_BRANCH_STATUS,
        );
    const fingerprint = hash('sha1', JSON.stringify([stats, files, tree?.baseObjectId, isMissing]));
    if (stats && fingerprint !== latest?.fingerprint) {
      onChange(stats);
      latest = { stats, fingerprint };
    }
    await updateWatchers(tree);
  }

  refreshTask.schedule();
  return {
    getStats: () => latest?.stats,
    refreshUnwatched() {
      if (!gitWatchers[0] || treeWatcher?.isComplete() === false) refreshTask.schedule();
    },
    async close() {
      await refreshTask.close();
      replaceGitWatchers([]);
      branchMonitor.reset();
      treeWatcher?.close();
    },
  };
}
