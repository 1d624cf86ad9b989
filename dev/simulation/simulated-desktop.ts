import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createCompanion, type Companion } from '@voice-coding/companion';
import {
  createUuid,
  type Clock,
  type CommandInput,
  type CommandResult,
  type CommandType,
  type RandomSource,
} from '@voice-coding/protocol';
import type { SimulatedAgents } from './simulated-agent.ts';
import { createSimulatedDisk, type SimulatedDisk } from './simulated-disk.ts';
import type { TurnMonitor } from './turn-monitor.ts';

export const AGENT_ID = 'simulated';

interface DesktopOptions {
  /** The first start runs on a copy of it. */
  dataDirectory: string;
  clock: Clock;
  random: RandomSource;
  agents: SimulatedAgents;
  monitor: TurnMonitor;
}

/** The real companion on real SQLite files, without a listener. */
export interface SimulatedDesktop {
  /** Undefined while it is stopped. */
  companion: Companion | undefined;
  dataDirectory: string;
  loggedErrors: unknown[];
  /** With 0, a sync completes without the clock advancing. */
  syncDurationMs: number;
  start: () => Companion;
  stop: () => Promise<void>;
  /** Keeps the files as they are at this instant, so nothing that a shutdown writes survives. */
  crash: () => Promise<void>;
  /** Like `crash`, but the commits after the last completed sync are lost too. */
  simulatePowerLoss: () => Promise<void>;
  request: <Type extends CommandType>(
    type: Type,
    input: CommandInput<Type>,
  ) => Promise<CommandResult<Type>>;
}

function copyDirectory(directory: string): string {
  const copy = mkdtempSync(join(dirname(directory), 'data-'));
  cpSync(directory, copy, { recursive: true });
  return copy;
}

export function createSimulatedDesktop(options: DesktopOptions): SimulatedDesktop {
  const rootDirectory = dirname(options.dataDirectory);
  const { clock, random, agents, monitor } = options;
  let disk: SimulatedDisk | undefined;

  async function waitForDisk(): Promise<void> {
    if (desktop.syncDurationMs === 0) return;
    await new Promise<void>((resolve) => clock.setTimeout(resolve, desktop.syncDurationMs));
  }

  function startCompanion(): Companion {
    const { dataDirectory } = desktop;
    disk = createSimulatedDisk(dataDirectory, waitForDisk);
    const companion = createCompanion({
      dataDirectory,
      clock,
      random,
      launchAgent: agents.launchAgent,
      syncFile: disk.syncFile,
      // No program is on this PATH, so nothing runs outside the virtual clock.
      environment: { PATH: rootDirectory, HOME: rootDirectory },
      agentProfiles: [{ id: AGENT_ID, name: 'Simulated agent', command: AGENT_ID, args: [] }],
      logger: {
        info: () => undefined,
        warn: () => undefined,
        error: (...entry) => desktop.loggedErrors.push(entry),
      },
    });
    monitor.applySnapshot(companion.eventLog.readSnapshot());
    companion.eventLog.subscribe(monitor.applyEvent);
    return companion;
  }

  const desktop: SimulatedDesktop = {
    companion: undefined,
    dataDirectory: copyDirectory(options.dataDirectory),
    loggedErrors: [],
    syncDurationMs: 0,
    start: () => (desktop.companion ??= startCompanion()),
    async stop() {
      const { companion } = desktop;
      desktop.companion = undefined;
      await companion?.close();
    },
    async crash() {
      const { dataDirectory } = desktop;
      desktop.dataDirectory = copyDirectory(dataDirectory);
      await desktop.stop();
      rmSync(dataDirectory, { recursive: true });
    },
    async simulatePowerLoss() {
      if (!desktop.companion) return;
      await desktop.crash();
      disk?.restoreSyncedState(desktop.dataDirectory);
    },
    async request<Type extends CommandType>(type: Type, input: CommandInput<Type>) {
      const context = { role: 'control', commandId: createUuid(options.random) } as const;
      const outcome = await desktop.start().dispatchCommand(type, input, context);
      if (!outcome.ok) throw new Error(outcome.error.message);
      return outcome.result as CommandResult<Type>;
    },
  };
  return desktop;
}
