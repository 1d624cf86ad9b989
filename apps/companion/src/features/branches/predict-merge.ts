import { join } from 'node:path';
import { runInTemporaryDirectory } from '../../file-system/temporary-directory.ts';
import { GitError, runGit, splitRecords } from '../../git/git-runner.ts';
import type { WorkingTree } from '../../git/working-tree.ts';
import { OperationError } from '../git-operations/run-step.ts';
import { writePartialIndex } from '../git/commit-files.ts';

/** No ref points to the trial commit, so it needs neither the user's identity nor a signature. */
const TRIAL_IDENTITY_ARGS = ['-c', 'user.name=Trial', '-c', 'user.email=trial@example.invalid'];

interface MergePrediction {
  treeId: string;
  /** Relative to the repository's root. */
  conflictPaths: string[];
}

/** Merges two commits in the object database only, with the repository's merge drivers. */
export async function predictMerge(
  { rootDirectory, environment }: WorkingTree,
  targetRevision: string,
  sourceRevision: string,
): Promise<MergePrediction> {
  const args = ['merge-tree', '--write-tree', '--name-only', '--no-messages', '-z'];
  try {
    const [treeId = '', ...conflictPaths] = splitRecords(
      await runGit(rootDirectory, [...args, targetRevision, sourceRevision], {
        environment,
        successExitCodes: [0, 1],
      }),
    );
    return { treeId, conflictPaths };
  } catch (error) {
    if (!(error instanceof GitError && error.output.startsWith('usage:'))) throw error;
    throw new OperationError('Merging needs git 2.38 or later. Update git on your desktop.');
  }
}

/** Resolves with a commit of `paths` on top of HEAD, without changing the branch or the index. */
export function createTrialCommit(tree: WorkingTree, paths: string[]): Promise<string> {
  return runInTemporaryDirectory(async (temporaryDirectory) => {
    const indexPath = join(temporaryDirectory, 'index');
    await writePartialIndex(tree, paths, indexPath);
    const treeId = (await tree.git(['write-tree'], { indexPath })).trim();
    const args = ['commit-tree', '--no-gpg-sign', '-m', 'Trial', '-p', tree.baseObjectId, treeId];
    return (await tree.git([...TRIAL_IDENTITY_ARGS, ...args])).trim();
  });
}
