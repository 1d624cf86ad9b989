import {
  CommandError,
  createUuid,
  MAX_TERMINALS_PER_SESSION,
  type Terminal,
  type TerminalKey,
} from '@voice-coding/protocol';
import type { AgentService } from '../../agents/index.ts';
import type { ProcessSupervisor, ProcessTree } from '../../processes/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { SessionService } from '../sessions/index.ts';
import { createOutputSubscriptions } from './output-subscriptions.ts';
import { getShellCommand } from './shell-command.ts';
import { registerTerminalStreams, type TerminalStreams } from './terminal-streams.ts';

interface TerminalDependencies {
  sessions: Pick<SessionService, 'getSession'>;
  agents: Pick<AgentService, 'getCliCommand'>;
  processes: Pick<ProcessSupervisor, 'createProcessTree'>;
}

interface OpenTerminal extends TerminalStreams {
  terminal: Terminal;
  tree: ProcessTree;
}

export interface TerminalService {
  /** Runs `commandLine` in a new terminal, which keeps the output after `exited` has its exit code. */
  runCommand: (
    sessionId: string,
    label: string,
    commandLine: string,
  ) => Promise<{ id: string; exited: Promise<number>; terminate: () => void }>;
}

/** Without either, the user's interactive shell. */
interface TerminalProgram {
  agentId?: string;
  commandLine?: string;
}

/** Terminals are held in memory, because a PTY does not outlive the companion. */
export function registerTerminals(
  context: FeatureContext,
  { sessions, agents, processes }: TerminalDependencies,
): TerminalService {
  const { eventLog, commands, clock, random, logger, onShutdown } = context;
  const openTerminals = new Map<string, OpenTerminal>();

  function getTerminal({ sessionId, terminalId }: TerminalKey): OpenTerminal {
    const openTerminal = openTerminals.get(terminalId);
    if (openTerminal?.terminal.sessionId === sessionId) return openTerminal;
    throw new CommandError('not_found', `sessionId ${sessionId} has no terminalId ${terminalId}`);
  }

  function listTerminals(sessionId: string): OpenTerminal[] {
    return [...openTerminals.values()].filter(({ terminal }) => terminal.sessionId === sessionId);
  }

  function updateTerminal(openTerminal: OpenTerminal, fields: Partial<Terminal> = {}): void {
    const terminal = (openTerminal.terminal = { ...openTerminal.terminal, ...fields });
    eventLog.publish({ type: 'terminal.update', sessionId: terminal.sessionId, terminal });
  }

  function closeTerminal({ terminal, tree, terminalProcess, subscriptions }: OpenTerminal): void {
    openTerminals.delete(terminal.id);
    subscriptions.unsubscribeAll();
    terminalProcess.disposeScreen();
    void tree.terminate();
    eventLog.publish({
      type: 'terminal.removed',
      sessionId: terminal.sessionId,
      terminalId: terminal.id,
    });
  }

  async function startTerminal(
    terminal: Terminal,
    tree: ProcessTree,
    { agentId, commandLine }: TerminalProgram,
  ): Promise<OpenTerminal> {
    const { environment } = tree;
    const command = agentId
      ? await agents.getCliCommand(agentId)
      : getShellCommand(environment, commandLine);
    const { spawnTerminalProcess } = await import('./terminal-process.ts');

    // No `await` follows, so a concurrent launch or deletion cannot invalidate these checks.
    const cwd = sessions.getSession(terminal.sessionId).workDir;
    if (listTerminals(terminal.sessionId).length >= MAX_TERMINALS_PER_SESSION) {
      throw new CommandError(
        'limit_exceeded',
        `terminal.launch rejected: sessionId ${terminal.sessionId} has ${MAX_TERMINALS_PER_SESSION} terminals`,
        `A session can have ${MAX_TERMINALS_PER_SESSION} terminals. Close one first.`,
      );
    }
    const terminalProcess = spawnTerminalProcess({ ...command, cwd, environment }, logger);
    tree.attachRoot(terminalProcess.pid);
    const subscriptions = createOutputSubscriptions(terminal, terminalProcess, clock);
    const openTerminal = { terminal, tree, terminalProcess, subscriptions };
    openTerminals.set(terminal.id, openTerminal);
    updateTerminal(openTerminal);

    void terminalProcess.exited.then((exitCode) => {
      if (openTerminals.has(terminal.id))
        updateTerminal(openTerminal, { state: 'exited', exitCode });
      return tree.terminate();
    });
    return openTerminal;
  }

  async function launchTerminal(
    sessionId: string,
    label: string,
    program: TerminalProgram,
  ): Promise<OpenTerminal> {
    const terminal: Terminal = {
      id: createUuid(random),
      sessionId,
      label,
      state: 'running',
      exitCode: null,
    };
    const tree = await processes.createProcessTree(sessionId);
    try {
      return await startTerminal(terminal, tree, program);
    } catch (error) {
      void tree.terminate();
      throw error;
    }
  }

  eventLog.registerSnapshot('terminals', () =>
    [...openTerminals.values()].map(({ terminal }) => terminal),
  );
  eventLog.subscribe((event) => {
    if (event.type === 'session.removed') listTerminals(event.sessionId).forEach(closeTerminal);
    if (event.type === 'session.cleared') {
      for (const { terminalProcess } of listTerminals(event.sessionId))
        terminalProcess.eraseInputLine();
    }
  });

  onShutdown(() => openTerminals.forEach(closeTerminal));

  commands.registerEffect('terminal.launch', async ({ sessionId, label, agentId }) => ({
    terminal: (await launchTerminal(sessionId, label, { agentId })).terminal,
  }));

  commands.registerRequest('terminal.rename', ({ label, ...key }) => {
    updateTerminal(getTerminal(key), { label });
    return {};
  });

  commands.registerRequest('terminal.close', (key) => {
    closeTerminal(getTerminal(key));
    return {};
  });

  registerTerminalStreams(context, getTerminal);

  return {
    async runCommand(sessionId, label, commandLine) {
      const { terminal, terminalProcess, tree } = await launchTerminal(sessionId, label, {
        commandLine,
      });
      return {
        id: terminal.id,
        exited: terminalProcess.exited,
        terminate: () => void tree.terminate(),
      };
    },
  };
}
