import { existsSync, lstatSync } from 'node:fs';
import { join } from 'node:path';
import { COMMIT_TIMEOUT_MS, CommandError } from '@voice-coding/protocol';
import { GitError, runGit, splitRecords } from '../../git/git-runner.ts';
import type { WorkingTree } from '../../git/working-tree.ts';

const MAX_OUTPUT_LENGTH = 2000;

function assertCanCommit(tree: WorkingTree, paths: string[]): void {
  if (tree.operation) {
    throw new CommandError(
      'conflict',
      `git.commit rejected: the repository is ${tree.operation}`,
      `The repository is still ${tree.operation}. Finish or abort that first, or ask the agent to.`,
    );
  }
  const changedPaths = new Set([...tree.modifiedPaths, ...tree.untrackedPaths]);
  const unchangedPath = paths.find((path) => !changedPaths.has(path));
  if (unchangedPath !== undefined) {
    throw new CommandError(
      'conflict',
      `git.commit rejected: path ${unchangedPath} has no changes`,
      `${unchangedPath} has no changes any more. Check the selection and try again.`,
    );
  }
}

function isFileOnDisk(path: string): boolean {
  return existsSync(path) && !lstatSync(path).isDirectory();
}

/** After `git rm --cached`, an ignored file is shown as deleted, but `commit --only` would commit its content. */
async function assertNoIndexOnlyDeletion(tree: WorkingTree, paths: string[]): Promise<void> {
  const args = ['diff-index', '--cached', '--diff-filter=D', '--name-only', '--relative', '-z'];
  const deletedPaths = new Set(
    splitRecords(await tree.git([...args, tree.baseObjectId])),
  ).difference(new Set(tree.untrackedPaths));
  const path = paths.find(
    (candidate) => deletedPaths.has(candidate) && isFileOnDisk(join(tree.directory, candidate)),
  );
  if (path === undefined) return;
  throw new CommandError(
    'conflict',
    `git.commit rejected: path ${path} is deleted in the index and exists on disk`,
    `${path} was removed from git but is still on disk. Deselect it, and commit its removal in a terminal or ask the agent to.`,
  );
}

/**
 * Commits `paths` with the repository's hooks, and resolves with the abbreviated hash. What is
 * staged for other paths stays staged, and a failure leaves the index as it was.
 */
export async function commitFiles(
  tree: WorkingTree,
  { paths, message }: { paths: string[]; message: string },
): Promise<string> {
  async function runOnPaths(args: string[], targetPaths: string[]): Promise<void> {
    // Without a pathspec, git would act on every file.
    if (targetPaths.length === 0) return;
    await runGit(tree.directory, [...args, '--pathspec-from-file=-', '--pathspec-file-nul'], {
      environment: tree.environment,
      // Hooks would inherit `GIT_LITERAL_PATHSPECS`, which breaks their own patterns.
      input: targetPaths.map((path) => `:(literal)${path}\0`).join(''),
      timeoutMs: COMMIT_TIMEOUT_MS,
    });
  }

  assertCanCommit(tree, paths);
  await assertNoIndexOnlyDeletion(tree, paths);
  const untrackedPaths = [...new Set(paths).intersection(new Set(tree.untrackedPaths))];
  try {
    await runOnPaths(['add', '--intent-to-add'], untrackedPaths);
    try {
      await runOnPaths(['commit', '--quiet', '--only', `--message=${message}`], paths);
    } catch (error) {
      await runOnPaths(['reset', '--quiet'], untrackedPaths);
      throw error;
    }
  } catch (error) {
    if (!(error instanceof GitError)) throw error;
    const output = error.output.slice(-MAX_OUTPUT_LENGTH);
    throw new CommandError('unavailable', error.message, `The commit failed.\n${output}`.trim());
  }
  return (await tree.git(['rev-parse', '--short', 'HEAD'])).trim();
}
