import { CommandError, createUuid } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { GitOperationService } from '../git-operations/index.ts';
import { OperationError } from '../git-operations/run-step.ts';
import type { MessageService } from '../messages/index.ts';
import type { ProjectService } from '../projects/index.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TerminalService } from '../terminals/index.ts';
import { suggestSetupCommand } from './suggest-command.ts';

interface SetupDependencies {
  projects: ProjectService;
  sessions: SessionService;
  messages: MessageService;
  terminals: TerminalService;
  gitOperations: GitOperationService;
}

/** Runs the command that the user has confirmed for a project in each of its new worktrees. */
export function registerWorktreeSetup(
  { storage, commands, random }: FeatureContext,
  { projects, sessions, messages, terminals, gitOperations }: SetupDependencies,
): void {
  storage.applyMigrations('worktree-setup', import.meta.dirname);
  const selectCommand = storage.database
    .prepare<[string], string>('SELECT command FROM setup_commands WHERE project_id = ?')
    .pluck();
  const saveCommand = storage.database.prepare<[string, string]>(
    'REPLACE INTO setup_commands VALUES (?, ?)',
  );

  function startSetup(sessionId: string, command: string): void {
    const text = 'Setting up the worktree…';
    const fields = { id: createUuid(random), sessionId, kind: 'setup', text } as const;
    void gitOperations.startOperation(fields, async ({ signal, setTerminalId }) => {
      const terminal = await terminals.runCommand(sessionId, 'Set-up', command);
      setTerminalId(terminal.id);
      if (signal.aborted) terminal.terminate();
      signal.addEventListener('abort', terminal.terminate);
      const exitCode = await terminal.exited;
      signal.throwIfAborted();
      if (exitCode === 0) return { text: 'The worktree is set up.' };
      throw new OperationError(
        `The set-up failed with exit code ${exitCode}. The worktree is kept, and its terminal has the output.`,
      );
    });
  }

  sessions.onWorktreeCreated(({ id, projectId }, { setupCommand, warnings }) => {
    storage.runTransaction(() => {
      for (const warning of warnings) messages.addNotice(id, 'error', warning);
      if (setupCommand !== undefined) saveCommand.run(projectId, setupCommand);
    });
    const command = selectCommand.get(projectId);
    if (command) startSetup(id, command);
  });

  commands.registerRequest('worktree.getSetup', ({ projectId }) => {
    const { path } = projects.getProject(projectId);
    const command = selectCommand.get(projectId);
    return { command: command ?? suggestSetupCommand(path), isConfirmed: command !== undefined };
  });

  commands.registerEffect('worktree.runSetup', ({ sessionId }) => {
    const { projectId, hasWorktree } = sessions.getSession(sessionId);
    const command = selectCommand.get(projectId);
    if (!hasWorktree || !command) {
      throw new CommandError(
        'not_found',
        `sessionId ${sessionId} has no worktree, or projectId ${projectId} has no set-up command`,
        'This session has no set-up command.',
      );
    }
    startSetup(sessionId, command);
    return {};
  });
}
