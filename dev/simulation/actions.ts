import { CHUNK_BYTES } from '@voice-coding/protocol';
import type { SimulatedDevice } from './simulated-device.ts';
import type { SimulationState } from './simulation-state.ts';

type Action = (state: SimulationState, device: SimulatedDevice) => unknown;

const sendMessage: Action = ({ random, sessionIds, devices }, device) => {
  const sessionId = random.pickItem(sessionIds) ?? '';
  const label = `device ${devices.indexOf(device)} message ${device.sentMessages.length}`;
  const text = label.padEnd(random.getBoolean(0.05) ? 2 * CHUNK_BYTES : 0, '.');
  const result = device.getHost().outbox.send({ sessionId, text });
  if (result.ok) device.sentMessages.push({ id: result.entry.id, sessionId, text });
};

const retryMessage: Action = ({ random }, device) => {
  const { outbox } = device.getHost();
  const entry = random.pickItem(outbox.entries.getState());
  if (entry) outbox.retry(entry.id);
};

/** The device may be offline, or may display an approval that is no longer pending. */
export const decideApproval: Action = ({ random, approvedFileNames }, device) => {
  const { stores, channel } = device.getHost();
  const approval = random.pickItem([...stores.approvals.getState().values()]);
  if (!approval) return;
  const approved = random.getBoolean(0.5);
  if (approved) approvedFileNames.add(approval.filePath);
  void Promise.allSettled([channel.request('approval.decide', { id: approval.id, approved })]);
};

const crashCompanion: Action = ({ network, desktop }) => {
  for (const link of network.links) link.cut();
  return desktop.crash();
};

/** The devices get no close event. */
const cutPower: Action = ({ network, desktop }) => {
  for (const link of network.links) link.blackhole();
  return desktop.cutPower();
};

const WEIGHTED_ACTIONS: [weight: number, action: Action][] = [
  [12, sendMessage],
  [3, retryMessage],
  [8, decideApproval],
  [2, ({ random, network }) => random.pickItem([...network.links])?.cut()],
  [1, ({ random, network }) => random.pickItem([...network.links])?.blackhole()],
  [3, (_state, device) => device.client.reconnect()],
  [2, (_state, device) => device.restart()],
  [1, crashCompanion],
  [1, cutPower],
  [1, ({ desktop }) => desktop.stop()],
  [12, ({ desktop }) => desktop.start()],
];
const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) => Array<Action>(weight).fill(action));

/** Most actions overlap with frames in flight; some wait for a timeout or a backoff delay. */
const MAX_PAUSES_MS = [1, 100, 100, 500, 500, 2000, 2000, 15_000];

export async function runRandomAction(state: SimulationState): Promise<void> {
  const { random, devices, clock } = state;
  const device = random.pickItem(devices);
  if (device) await random.pickItem(ACTIONS)?.(state, device);
  await clock.advance(random.getInteger(random.pickItem(MAX_PAUSES_MS) ?? 0));
}
