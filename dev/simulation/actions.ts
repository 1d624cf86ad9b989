import { CHUNK_BYTES } from '@voice-coding/protocol';
import { clearQueue, resumeQueue, sendNow, stopAgent, type QueueAction } from './queue-actions.ts';
import { expandToolCall, toggleSession } from './screen-actions.ts';
import type { SimulatedDevice } from './simulated-device.ts';
import type { SimulationState } from './simulation-state.ts';

const MAX_POWER_LOSS_DELAY_MS = 300;

type Action = (state: SimulationState, device: SimulatedDevice) => unknown;

/** Half of the messages to a session that displays an approval are speech during that approval. */
const sendMessage: Action = ({ random, sessionIds, devices, monitor, reorderedIds }, device) => {
  const { stores, outbox } = device.getHost();
  const sessionId = random.pickItem(sessionIds) ?? '';
  const approval = stores.approvals
    .getState()
    .values()
    .find((candidate) => candidate.sessionId === sessionId);
  const pendingApprovalId = random.getBoolean(0.5) ? approval?.id : undefined;
  const label = `device ${devices.indexOf(device)} message ${device.sentMessages.length}`;
  const text = label.padEnd(random.getBoolean(0.05) ? 2 * CHUNK_BYTES : 0, '.');
  const result = outbox.send({ sessionId, text, pendingApprovalId });
  if (!result.ok) return;
  const { id } = result.entry;
  device.sentMessages.push({ id, sessionId, text });
  if (!pendingApprovalId) return;
  monitor.approvalIdsBySpeech.set(id, pendingApprovalId);
  reorderedIds.add(id);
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

export const answerQuestion: Action = ({ random }, device) => {
  const { stores, channel } = device.getHost();
  const id = random.pickItem([...stores.questions.getState().keys()]);
  const answers = { answer: ['Yes'] };
  if (id) void Promise.allSettled([channel.request('question.answer', { id, answers })]);
};

const bindToRandomSession =
  (action: QueueAction): Action =>
  (state) => {
    const sessionId = state.random.pickItem(state.sessionIds);
    if (sessionId && state.desktop.companion) action(state, sessionId);
  };

const crashCompanion: Action = ({ network, desktop }) => {
  for (const link of network.links) link.disconnect();
  return desktop.crash();
};

/** The devices get no close event. */
const simulatePowerLoss: Action = ({ network, desktop }) => {
  for (const link of network.links) link.blackhole();
  return desktop.simulatePowerLoss();
};

/** Aims at the sync of a decision or an answer, which an independent power loss seldom interrupts. */
const respondBeforePowerLoss: Action = async (state, device) => {
  decideApproval(state, device);
  answerQuestion(state, device);
  await state.clock.advance(state.random.getInteger(MAX_POWER_LOSS_DELAY_MS));
  await simulatePowerLoss(state, device);
};

const WEIGHTED_ACTIONS: [weight: number, action: Action][] = [
  [18, sendMessage],
  [3, retryMessage],
  [8, decideApproval],
  [3, answerQuestion],
  [4, toggleSession],
  [3, expandToolCall],
  [2, bindToRandomSession(stopAgent)],
  [2, bindToRandomSession(resumeQueue)],
  [1, bindToRandomSession(clearQueue)],
  [2, bindToRandomSession(sendNow)],
  [2, ({ random, network }) => random.pickItem([...network.links])?.disconnect()],
  [1, ({ random, network }) => random.pickItem([...network.links])?.blackhole()],
  [3, (_state, device) => device.client.reconnect()],
  [2, (_state, device) => device.restart()],
  [1, crashCompanion],
  [1, simulatePowerLoss],
  [2, respondBeforePowerLoss],
  [1, ({ desktop }) => desktop.stop()],
  [18, ({ desktop }) => desktop.start()],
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
