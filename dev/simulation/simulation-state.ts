import { setImmediate } from 'node:timers/promises';
import type { Host } from '@voice-coding/client';
import { createSeededRandom, type SeededRandom } from './seeded-random.ts';
import { createSimulatedAgents, type SimulatedAgents } from './simulated-agent.ts';
import { createSimulatedDesktop, type SimulatedDesktop } from './simulated-desktop.ts';
import { startSimulatedDevice, type SimulatedDevice } from './simulated-device.ts';
import { createSimulatedNetwork, type SimulatedNetwork } from './simulated-network.ts';
import { createSimulatedScreen, type SimulatedScreen } from './simulated-screen.ts';
import { createTurnMonitor, type TurnMonitor } from './turn-monitor.ts';
import { createVirtualClock, type VirtualClock } from './virtual-clock.ts';

/** The stored data from which a run starts. A run changes only its own copy. */
export interface InitialData {
  dataDirectory: string;
  deviceStorages: ReadonlyMap<string, string>[];
  sessionIds: string[];
}

export interface SimulationState {
  clock: VirtualClock;
  random: SeededRandom;
  agents: SimulatedAgents;
  desktop: SimulatedDesktop;
  network: SimulatedNetwork;
  devices: SimulatedDevice[];
  monitor: TurnMonitor;
  sessionIds: string[];
  /** By message id. A power loss can undo a removal that is not acknowledged. */
  removals: Map<string, 'requested' | 'acknowledged'>;
  /** Messages that the user moved ahead of the queue. */
  reorderedIds: Set<string>;
  /** The files for which a user has chosen Approve. */
  approvedFileNames: Set<string>;
  clientWarnings: Set<string>;
}

/** Virtual time does not advance during real I/O, so that a seed always gives the same run. */
async function waitUntilIdle(): Promise<void> {
  for (let idleIterationCount = 0; idleIterationCount < 2;) {
    await setImmediate();
    const resources = process.getActiveResourcesInfo();
    const isBusy = resources.some((type) => /^(FSReq|CloseReq|ProcessWrap)/.test(type));
    idleIterationCount = isBusy ? 0 : idleIterationCount + 1;
  }
}

export async function createSimulationState(
  seed: number,
  { dataDirectory, deviceStorages, sessionIds }: InitialData,
): Promise<SimulationState> {
  const clock = createVirtualClock(waitUntilIdle);
  const random = createSeededRandom(seed);
  const agents = createSimulatedAgents(clock, random);
  const monitor = createTurnMonitor();
  const desktop = createSimulatedDesktop({ dataDirectory, clock, random, agents, monitor });
  const network = createSimulatedNetwork(clock, random, () => desktop.companion);
  const clientWarnings = new Set<string>();
  const logWarning = (message: string): void => void clientWarnings.add(message);
  const clientOptions = { clock, random, openSocket: network.openSocket, logWarning };

  function openScreen(host: Host): SimulatedScreen {
    const screen = createSimulatedScreen(host, monitor);
    sessionIds.filter(() => random.getBoolean(0.7)).forEach(screen.toggleSession);
    return screen;
  }

  desktop.start();
  const devices = await Promise.all(
    deviceStorages.map((items) => startSimulatedDevice(clientOptions, new Map(items), openScreen)),
  );
  const approvedFileNames = new Set<string>();
  return {
    clock,
    random,
    agents,
    desktop,
    network,
    devices,
    monitor,
    sessionIds,
    removals: new Map(),
    reorderedIds: new Set(),
    approvedFileNames,
    clientWarnings,
  };
}
