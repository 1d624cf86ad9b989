import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HEARTBEAT_TIMEOUT_MS } from '@voice-coding/protocol';
import { answerQuestion, decideApproval, runRandomAction } from './actions.ts';
import { createInitialData } from './initial-data.ts';
import { checkInvariants } from './invariants.ts';
import { resumeQueue } from './queue-actions.ts';
import {
  createSimulationState,
  type InitialData,
  type SimulationState,
} from './simulation-state.ts';

const ACTION_COUNT = 40;
const FAULT_RATES = [0, 0.005, 0.02, 0.05];
const SYNC_DURATIONS_MS = [0, 5, 50, 500];
const RECOVERY_STEP_MS = 5000;
const MAX_RECOVERY_MS = 600_000;

export interface RunSummary {
  seed: number;
  promptCount: number;
  editCount: number;
  heldCount: number;
  /** The next random value. It differs if two executions of one seed have diverged. */
  checksum: number;
}

function isQuiescent({ desktop, devices }: SimulationState): boolean {
  const { sessions, turns, promptQueues } = desktop.start().eventLog.readSnapshot();
  return (
    promptQueues.length === 0 &&
    turns.every(({ state }) => state !== 'running') &&
    sessions.every(({ status }) => status !== 'running' && status !== 'awaitingApproval') &&
    devices.every(({ getHost }) => {
      const { connection, outbox } = getHost();
      return connection.getState().status === 'connected' && outbox.entries.getState().length === 0;
    })
  );
}

/** Ends the faults. The user then only answers requests and resumes held queues: no Retry, no wake. */
async function waitForRecovery(state: SimulationState): Promise<void> {
  const { clock, network, desktop, devices, monitor, sessionIds } = state;
  const deadline = clock.now() + MAX_RECOVERY_MS;
  network.faultRate = 0;
  desktop.start();
  // A half-open socket looks connected until its heartbeat times out.
  for (let quiescentMs = 0; quiescentMs <= HEARTBEAT_TIMEOUT_MS;) {
    const statuses = devices.map(({ getHost }) => getHost().connection.getState().status).join();
    assert(
      clock.now() < deadline,
      `no recovery within ${MAX_RECOVERY_MS} ms; devices: ${statuses}`,
    );
    for (const device of devices) {
      decideApproval(state, device);
      answerQuestion(state, device);
    }
    for (const sessionId of sessionIds) {
      const prompts = monitor.getQueue(sessionId);
      if (prompts.length > 0 && prompts.every(({ isHeld }) => isHeld))
        resumeQueue(state, sessionId);
    }
    await clock.advance(RECOVERY_STEP_MS);
    quiescentMs = isQuiescent(state) ? quiescentMs + RECOVERY_STEP_MS : 0;
  }
}

async function runSeed(seed: number, initialData: InitialData): Promise<RunSummary> {
  const state = await createSimulationState(seed, initialData);
  const { random, agents, desktop, network } = state;
  try {
    network.faultRate = random.pickItem(FAULT_RATES) ?? 0;
    desktop.syncDurationMs = random.pickItem(SYNC_DURATIONS_MS) ?? 0;
    for (let index = 0; index < ACTION_COUNT; index++) await runRandomAction(state);
    await waitForRecovery(state);
    await checkInvariants(state);
  } catch (error) {
    throw new Error(`seed ${seed} failed: ${String(error)}`, { cause: error });
  } finally {
    await desktop.stop();
    rmSync(desktop.dataDirectory, { recursive: true });
  }
  return {
    seed,
    promptCount: agents.prompts.length,
    editCount: agents.editedFileNames.length,
    heldCount: state.monitor.delayedIds.size,
    checksum: random.getInteger(2 ** 32),
  };
}

/** Runs `runCount` consecutive seeds. Throws at the first violated invariant. */
export async function* runSimulation(
  firstSeed: number,
  runCount: number,
): AsyncGenerator<RunSummary> {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'simulation-'));
  try {
    const initialData = await createInitialData(rootDirectory);
    for (let index = 0; index < runCount; index++)
      yield await runSeed(firstSeed + index, initialData);
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
}
