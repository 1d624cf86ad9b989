import { existsSync } from 'node:fs';
import { mkdir, realpath } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { CommandError } from '@voice-coding/protocol';
import { getBaseConfigKey } from '../../../git/branch-status.ts';
import { GitError, runGit } from '../../../git/git-runner.ts';
import { cloneSubmodules, isCheckedOut } from '../../../git/submodules.ts';
import { readWorkingTree, type WorkingTree } from '../../../git/working-tree.ts';
import type { Environment } from '../../../processes/environment.ts';
import { copyLocalFiles } from './local-files.ts';

const MAX_SLUG_LENGTH = 40;
const MAX_OUTPUT_LENGTH = 1000;
/** Includes the download of Git LFS files. */
const CHECKOUT_TIMEOUT_MS = 600_000;

interface WorktreeRequest {
  projectPath: string;
  dataDirectory: string;
  sessionId: string;
  label: string;
}

interface CreatedWorktree {
  worktreePath: string;
  /** The project's directory inside the worktree. */
  workDir: string;
  /** For the user: how the worktree differs from the project's directory. */
  warnings: string[];
}

function getBranchName({ label, sessionId }: WorktreeRequest): string {
  const words = label
    .slice(0, MAX_SLUG_LENGTH)
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu);
  return [...(words ?? []), sessionId.slice(0, 6)].join('-');
}

/** Resolves with a warning if only the `post-checkout` hook failed, after which git keeps the files. */
async function checkOutWorktree(
  project: WorkingTree,
  worktreePath: string,
  branch: string,
): Promise<string[]> {
  const options = { environment: project.environment, timeoutMs: CHECKOUT_TIMEOUT_MS };
  try {
    await runGit(project.directory, ['worktree', 'add', '--quiet', worktreePath, branch], options);
    return [];
  } catch (error) {
    if (!(error instanceof GitError) || !isCheckedOut(worktreePath)) throw error;
    return [`The post-checkout hook failed.\n${error.output.slice(-MAX_OUTPUT_LENGTH)}`.trim()];
  }
}

/** Checks out `HEAD` on a new branch. A failure leaves neither a directory nor a branch. */
export async function createWorktree(
  request: WorktreeRequest,
  environment: Environment,
): Promise<CreatedWorktree> {
  const { projectPath, dataDirectory } = request;
  const project = await readWorkingTree({ directory: projectPath, environment });
  if (!project || project.headKind === 'unborn') {
    throw new CommandError(
      'unavailable',
      `projectPath ${projectPath} is not in a git repository with a commit`,
      'A worktree needs a git repository with at least one commit.',
    );
  }
  const runInProject = (...args: string[]): Promise<string> =>
    runGit(projectPath, args, { environment });
  const branch = getBranchName(request);
  const worktreePath = join(await realpath(dataDirectory), 'worktrees', branch);
  const workDir = resolve(worktreePath, project.prefix);
  let hasBranch = false;
  try {
    await runInProject('branch', '--no-track', branch, project.baseObjectId);
    hasBranch = true;
    if (project.headKind === 'branch')
      await runInProject('config', getBaseConfigKey(branch), project.branch);
    const warnings = await checkOutWorktree(project, worktreePath, branch);
    await cloneSubmodules({ directory: worktreePath, environment }, project.rootDirectory);
    await mkdir(workDir, { recursive: true });
    warnings.push(...(await copyLocalFiles(project, worktreePath)));
    return { worktreePath, workDir, warnings };
  } catch (error) {
    if (hasBranch) {
      if (existsSync(worktreePath))
        await runInProject('worktree', 'remove', '--force', worktreePath);
      await runInProject('branch', '--delete', '--force', branch);
    }
    const cause = error instanceof GitError ? error.output : String(error);
    throw new CommandError(
      'unavailable',
      `creating worktreePath ${worktreePath} failed: ${String(error)}`,
      `The worktree couldn’t be created.\n${cause.slice(-MAX_OUTPUT_LENGTH)}`,
    );
  }
}
