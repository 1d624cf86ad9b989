import { CommandError } from '@voice-coding/protocol';
import { assertDirectoryExists } from '../../file-system/assert-directory.ts';
import type { ProcessSupervisor } from '../../processes/index.ts';
import type { SessionService } from './index.ts';
import { readWorkingTree, type GitLocation, type WorkingTree } from '../../git/working-tree.ts';

export interface GitDependencies {
  sessions: SessionService;
  processes: Pick<ProcessSupervisor, 'getEnvironment'>;
}

/** Uses the login shell's environment, in which commit hooks find their tools. */
export async function locateSession(
  { sessions, processes }: GitDependencies,
  sessionId: string,
): Promise<GitLocation> {
  const { workDir } = sessions.getSession(sessionId);
  assertDirectoryExists(workDir);
  return { directory: workDir, environment: await processes.getEnvironment() };
}

export async function getWorkingTree(
  dependencies: GitDependencies,
  sessionId: string,
  paths?: string[],
): Promise<WorkingTree> {
  const tree = await readWorkingTree(await locateSession(dependencies, sessionId), paths);
  if (tree) return tree;
  throw new CommandError(
    'not_found',
    `the directory of sessionId ${sessionId} is not in a git repository`,
    dependencies.sessions.getSession(sessionId).hasWorktree
      ? 'The repository of this worktree was moved or deleted. Put it back, or run “git worktree repair” in its new location.'
      : 'This project isn’t a git repository.',
  );
}
