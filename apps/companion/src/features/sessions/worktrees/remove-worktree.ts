import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { GitError, runGit, splitRecords } from '../../../git/git-runner.ts';
import type { Environment } from '../../../processes/environment.ts';
import { isUnchangedCopy } from './local-files.ts';

/** Ignored entries with these names hold only what a tool can generate again. */
const GENERATED_NAMES = new Set(['node_modules', '.venv', '__pycache__', '.DS_Store']);

/** Detects the files that `git worktree remove` deletes without checking them. */
async function hasUncheckedFiles(
  projectPath: string,
  worktreePath: string,
  environment: Environment,
): Promise<boolean> {
  const listFiles = async (...args: string[]): Promise<string[]> =>
    splitRecords(await runGit(worktreePath, [...args, '-z'], { environment }));
  const rootOutput = await runGit(projectPath, ['rev-parse', '--show-toplevel'], { environment });
  for (const record of await listFiles('status', '--porcelain', '-uall', '--ignored=matching')) {
    const path = record.slice('!! '.length);
    if (!record.startsWith('!! ') || GENERATED_NAMES.has(basename(path))) continue;
    if (!(await isUnchangedCopy(join(worktreePath, path), join(rootOutput.trimEnd(), path))))
      return true;
  }
  // Another tag than `H` marks assume-unchanged or skip-worktree. A sparse checkout omits such files.
  return (await listFiles('ls-files', '-v')).some(
    (record) => !record.startsWith('H ') && existsSync(join(worktreePath, record.slice(2))),
  );
}

/** Keeps a worktree that holds work which no branch has, and its branch always. Resolves to whether it was removed. */
export async function removeWorktree(
  projectPath: string,
  worktreePath: string,
  environment: Environment,
): Promise<boolean> {
  try {
    // Fails for a detached `HEAD`, whose commits would become unreachable.
    await runGit(worktreePath, ['symbolic-ref', 'HEAD'], { environment });
    if (await hasUncheckedFiles(projectPath, worktreePath, environment)) return false;
    // Without `--force`, git refuses if there are modified or untracked files, or submodules.
    const args = ['-c', 'status.showUntrackedFiles=all', 'worktree', 'remove', worktreePath];
    await runGit(projectPath, args, { environment });
  } catch (error) {
    if (!(error instanceof GitError)) throw error;
  }
  return !existsSync(worktreePath);
}
