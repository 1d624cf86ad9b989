import { mkdirSync } from 'node:fs';
import type { Clock, RandomSource } from '@voice-coding/protocol';
import { createProcessLauncher, type AgentLauncher } from './agents/agent-launcher.ts';
import type { AgentProfile } from './agents/agent-profile.ts';
import { registerAgents } from './agents/index.ts';
import { createEventLog, type EventLog } from './event-log/event-log.ts';
import { registerAgentPool } from './features/agent-pool/index.ts';
import { registerApprovals } from './features/approvals/index.ts';
import { registerBranches } from './features/branches/index.ts';
import { registerBrowser, type BrowserService } from './features/browser/index.ts';
import { registerCheckpoints } from './features/checkpoints/index.ts';
import { registerControls } from './features/controls/index.ts';
import { registerDesktop } from './features/desktop/index.ts';
import type { FeatureContext } from './features/feature-context.ts';
import { registerFiles } from './features/files/index.ts';
import { registerGitOperations } from './features/git-operations/index.ts';
import { registerGit } from './features/git/index.ts';
import { registerGrants } from './features/grants/index.ts';
import { registerHandoff } from './features/handoff/index.ts';
import { registerMcp } from './features/mcp/index.ts';
import { registerMemory } from './features/memory/index.ts';
import { registerMessages } from './features/messages/index.ts';
import { registerPairing } from './features/pairing/index.ts';
import { registerProjects } from './features/projects/index.ts';
import { registerPrompts } from './features/prompts/index.ts';
import { registerQuestions } from './features/questions/index.ts';
import { registerSessions } from './features/sessions/index.ts';
import { registerTasks } from './features/tasks/index.ts';
import { registerTerminals } from './features/terminals/index.ts';
import { registerTurns } from './features/turns/index.ts';
import { registerWorktreeSetup } from './features/worktree-setup/index.ts';
import type { Logger } from './logging/logger.ts';
import type { SleepInhibitor } from './power/sleep-inhibitor.ts';
import type { Environment } from './processes/environment.ts';
import { registerProcesses } from './processes/index.ts';
import { completeRestore, readRestoreState } from './storage/backups/restore-state.ts';
import { getDataPaths } from './storage/data-paths.ts';
import { assertDatabasesUsable, findDamage, isCorruptionError } from './storage/database-damage.ts';
import type { SyncFile } from './storage/disk-sync.ts';
import { openStorage } from './storage/storage.ts';
import { createCommandDispatcher, type CommandDispatcher } from './transport/command-dispatcher.ts';
import { createCommandJournal } from './transport/command-journal.ts';
import { createTransport, type Transport } from './transport/transport.ts';

export interface CompanionOptions {
  dataDirectory: string;
  clock: Clock;
  random: RandomSource;
  logger: Logger;
  /** The only source of variables, such as `PATH` and `HOME`, for the programs that are spawned. */
  environment: Environment;
  /** Agents to offer before the built-in ones. */
  agentProfiles?: AgentProfile[];
  /** Defaults to spawning the profile's command. */
  launchAgent?: AgentLauncher;
  /** Without it, the computer sleeps as usual. */
  inhibitSleep?: SleepInhibitor;
  /** Defaults to `fdatasync`. */
  syncFile?: SyncFile;
}

/** Every feature, without a listener: an entry point attaches those. */
export interface Companion {
  dispatchCommand: CommandDispatcher['dispatchCommand'];
  eventLog: EventLog;
  transport: Transport;
  browser: BrowserService;
  clock: Clock;
  close: () => Promise<void>;
}

function registerFeatures(options: CompanionOptions, resources: AsyncDisposableStack): Companion {
  const { dataDirectory, clock, random, logger } = options;
  const storage = openStorage(getDataPaths(dataDirectory).database, logger, options.syncFile);
  resources.defer(storage.close);
  const eventLog = createEventLog(storage);
  const commands = createCommandDispatcher(createCommandJournal(storage), logger);
  const context: FeatureContext = {
    storage,
    restoreState: readRestoreState(storage.database, clock),
    eventLog,
    commands,
    clock,
    random,
    logger,
    dataDirectory,
    environment: options.environment,
    onShutdown: (callback) => resources.defer(callback),
  };

  const transport = createTransport(context, registerPairing(context), commands.dispatchCommand);
  const processes = registerProcesses(context);
  const agents = registerAgents(context, processes, options.agentProfiles);
  const launchAgent = options.launchAgent ?? createProcessLauncher(processes);
  const projects = registerProjects(context);
  const sessions = registerSessions(context, { projects, agents, processes });
  const agentPool = registerAgentPool(context, { projects, sessions, agents, launchAgent });
  const messages = registerMessages(context, { sessions, agentPool });
  const controls = registerControls(context, { sessions, agents, agentPool, messages });
  const turns = registerTurns(context, { sessions, agentPool, messages });
  const prompts = registerPrompts(context, { sessions, agentPool, messages, controls, turns });
  const checkpoints = registerCheckpoints(context, {
    sessions,
    processes,
    agentPool,
    messages,
    turns,
    prompts,
  });
  const grants = registerGrants(context, {
    agents,
    processes,
    sessions,
    controls,
    turns,
    checkpoints,
  });
  const approvals = registerApprovals(context, {
    agents,
    sessions,
    agentPool,
    messages,
    prompts,
    turns,
    grants,
  });
  registerQuestions(context, { sessions, agentPool, messages });
  registerHandoff(context, { agents, sessions, agentPool, messages, turns });
  const mcp = registerMcp(context, agentPool);
  registerTasks(context, { projects, sessions, mcp });
  registerMemory(context, { projects, sessions, agents });
  registerFiles(context, { sessions, processes });
  const terminals = registerTerminals(context, { sessions, agents, processes });
  const gitOperations = registerGitOperations(context, { sessions, messages, turns });
  registerGit(context, { sessions, processes, checkpoints, gitOperations });
  registerBranches(context, { sessions, processes, turns, gitOperations });
  registerWorktreeSetup(context, { projects, sessions, messages, terminals, gitOperations });
  const browser = registerBrowser(context, { sessions, processes, approvals, mcp });
  registerDesktop(context, options.inhibitSleep);
  // Disposed first, so that no command reaches a feature that has shut down.
  resources.defer(transport.close);
  completeRestore(storage.database, context.restoreState);

  return {
    dispatchCommand: commands.dispatchCommand,
    eventLog,
    transport,
    browser,
    clock,
    close: () => resources.disposeAsync(),
  };
}

/** Throws `DatabaseDamageError` rather than start on a damaged or lost database. */
export function createCompanion(options: CompanionOptions): Companion {
  const { dataDirectory } = options;
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  assertDatabasesUsable(dataDirectory);
  const resources = new AsyncDisposableStack();
  try {
    return registerFeatures(options, resources);
  } catch (error) {
    const damage = isCorruptionError(error) ? findDamage(dataDirectory) : undefined;
    // A failure of the clean-up must not replace `error`.
    resources.disposeAsync().catch(() => undefined);
    throw damage ?? error;
  }
}
