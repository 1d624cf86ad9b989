import { existsSync } from 'node:fs';
import { mkdir, realpath } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { CommandError } from '@voice-coding/protocol';
import type { Environment } from '../../processes/environment.ts';
import { GitError, runGit, splitRecords } from '../../git/git-runner.ts';

const MAX_SLUG_LENGTH = 40;
/** Ignored entries with these names hold only what a tool can generate again. */
const GENERATED_NAMES = new Set(['node_modules', '.venv', '__pycache__', '.DS_Store']);

interface WorktreeRequest {
  projectPath: string;
  dataDirectory: string;
  sessionId: string;
  label: string;
}

/** Checks out `HEAD` on a new branch. `workDir` is the project's directory inside the worktree. */
export async function createWorktree(
  { projectPath, dataDirectory, sessionId, label }: WorktreeRequest,
  environment: Environment,
): Promise<{ worktreePath: string; workDir: string }> {
  const words =
    label
      .slice(0, MAX_SLUG_LENGTH)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const name = [...words, sessionId.slice(0, 6)].join('-');
  const worktreePath = join(await realpath(dataDirectory), 'worktrees', name);
  try {
    await runGit(projectPath, ['worktree', 'add', '-b', name, worktreePath, 'HEAD'], {
      environment,
    });
  } catch (error) {
    if (!(error instanceof GitError)) throw error;
    throw new CommandError(
      'unavailable',
      error.message,
      `A worktree needs a git repository with at least one commit. Git reported: ${error.output}`,
    );
  }
  const prefix = await runGit(projectPath, ['rev-parse', '--show-prefix'], { environment });
  const workDir = resolve(worktreePath, prefix.trimEnd());
  await mkdir(workDir, { recursive: true });
  return { worktreePath, workDir };
}

/** Detects the files that `git worktree remove` deletes without checking them. */
async function hasUncheckedFiles(worktreePath: string, environment: Environment): Promise<boolean> {
  const listFiles = async (...args: string[]): Promise<string[]> =>
    splitRecords(await runGit(worktreePath, [...args, '-z'], { environment }));
  const statusRecords = await listFiles('status', '--porcelain', '-uall', '--ignored=matching');
  const indexRecords = await listFiles('ls-files', '-v');
  return (
    statusRecords.some(
      (record) => record.startsWith('!! ') && !GENERATED_NAMES.has(basename(record.slice(3))),
    ) ||
    // Another tag than `H` marks assume-unchanged or skip-worktree. A sparse checkout omits such files.
    indexRecords.some(
      (record) => !record.startsWith('H ') && existsSync(join(worktreePath, record.slice(2))),
    )
  );
}

/** Keeps a worktree that holds work which no branch has, and its branch always. Resolves to whether it is gone. */
export async function removeWorktree(
  projectPath: string,
  worktreePath: string,
  environment: Environment,
): Promise<boolean> {
  try {
    // Fails for a detached `HEAD`, whose commits would become unreachable.
    await runGit(worktreePath, ['symbolic-ref', 'HEAD'], { environment });
    if (await hasUncheckedFiles(worktreePath, environment)) return false;
    // Without `--force`, git refuses if there are modified or untracked files.
    const args = ['-c', 'status.showUntrackedFiles=all', 'worktree', 'remove', worktreePath];
    await runGit(projectPath, args, { environment });
  } catch (error) {
    if (!(error instanceof GitError)) throw error;
  }
  return !existsSync(worktreePath);
}
