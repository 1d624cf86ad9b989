import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { MAX_MESSAGE_PAGE_LENGTH, omitToolOutput, type Message } from '@voice-coding/protocol';
import type { SimulatedDevice } from './simulated-device.ts';
import type { SimulationState } from './simulation-state.ts';

function checkDelivery(
  { agents, devices, monitor, removals, reorderedIds }: SimulationState,
  sessionId: string,
  history: Message[],
): void {
  const promptTexts = agents.prompts
    .filter((prompt) => prompt.sessionId === sessionId)
    .map(({ text }) => text);
  const userMessages = history.filter(({ role }) => role === 'user');
  assert(new Set(promptTexts).size === promptTexts.length, 'a prompt reached the agent twice');

  let sentCount = 0;
  for (const device of devices) {
    const sentMessages = device.sentMessages.filter((message) => message.sessionId === sessionId);
    for (const { id, text } of sentMessages) {
      const message = userMessages.find((candidate) => candidate.id === id);
      if (removals.has(id) && !message && !promptTexts.includes(text)) continue;
      assert(removals.get(id) !== 'acknowledged', `removed message ${id} was delivered`);
      sentCount++;
      assert(message?.text === text, `message ${id} is lost from the history`);
      const isInterrupted = message.detail.kind === 'prompt' && message.detail.isInterrupted;
      assert(
        isInterrupted || monitor.stoppedIds.has(id) || promptTexts.includes(text),
        `message ${id} never reached the agent`,
      );
    }
    const indexes = sentMessages
      .filter(({ id }) => !reorderedIds.has(id) && !monitor.delayedIds.has(id))
      .map(({ text }) => promptTexts.indexOf(text))
      .filter((index) => index >= 0);
    const sortedIndexes = indexes.toSorted((first, second) => first - second);
    assert.deepEqual(indexes, sortedIndexes, 'prompts reached the agent out of order');
  }
  assert.equal(userMessages.length, sentCount, 'the history has a message that nobody sent');
}

async function checkEdits(
  { agents, desktop, approvedFileNames }: SimulationState,
  messages: Message[],
): Promise<void> {
  const recordedFileNames = new Set<string>();
  for (const { detail } of messages) {
    if (detail.kind !== 'approval') continue;
    const { approval } = await desktop.request('approval.get', { id: detail.approvalId });
    if (approval.state === 'approved') recordedFileNames.add(approval.filePath);
  }
  for (const fileName of agents.editedFileNames) {
    const isApproved = approvedFileNames.has(fileName) && recordedFileNames.has(fileName);
    assert(isApproved, `${fileName} was edited without its approval`);
  }
}

function checkAnswers({ agents }: SimulationState, messages: Message[]): void {
  for (const question of agents.answeredQuestions) {
    const isRecorded = messages.some(({ text }) => text.startsWith(`${question}\nAnswer:`));
    assert(isRecorded, `the agent received an answer to "${question}" that the history lacks`);
  }
}

function assertConverged(storeName: string, actual: unknown, expected: unknown): void {
  if (isDeepStrictEqual(actual, expected)) return;
  throw new Error(`a device's ${storeName} did not converge`, { cause: { actual, expected } });
}

function checkConvergence({ desktop, devices }: SimulationState): void {
  const snapshot = desktop.start().eventLog.readSnapshot();
  for (const device of devices) {
    const { stores } = device.getHost();
    for (const name of ['projects', 'sessions', 'approvals', 'devices'] as const) {
      assertConverged(name, [...stores[name].getState().values()], snapshot[name]);
    }
    assertConverged(
      'turns',
      stores.turns.getState(),
      new Map(snapshot.turns.map((turn) => [turn.sessionId, turn])),
    );
    const queues = [...stores.promptQueues.getState().values()];
    assertConverged(
      'promptQueues',
      queues.flatMap(({ prompts }) => prompts),
      [],
    );
  }
}

/** Checks the open sessions and tool calls, and what the next app process shows before it connects. */
async function checkScreen(
  device: SimulatedDevice,
  histories: Map<string, Message[]>,
): Promise<void> {
  const { isSessionOpen, toolOutputs } = device.getScreen();
  const openIds = [...histories.keys()].filter(isSessionOpen);

  function checkHistory(storeName: string, sessionId: string): void {
    const { messages, hasOlder } = device
      .getHost()
      .stores.messages.getHistory(sessionId)
      .store.getState();
    const history = histories.get(sessionId)?.map(omitToolOutput);
    assertConverged(storeName, messages, hasOlder ? history?.slice(-messages.length) : history);
  }

  for (const sessionId of openIds) checkHistory('messages', sessionId);
  for (const { id, detail } of [...histories.values()].flat()) {
    if (detail.kind === 'toolCall' && toolOutputs.has(id))
      assertConverged('tool output', toolOutputs.get(id), { output: detail.output });
  }

  openIds.forEach(device.getScreen().toggleSession);
  await device.restart();
  const screen = device.getScreen();
  for (const sessionId of openIds) {
    if (!screen.isSessionOpen(sessionId)) screen.toggleSession(sessionId);
    checkHistory('message cache', sessionId);
  }
}

/** Call once the faults have stopped and all work has finished. */
export async function checkInvariants(state: SimulationState): Promise<void> {
  assert.equal(state.monitor.violations.length, 0, state.monitor.violations[0]);
  const histories = new Map<string, Message[]>();
  for (const sessionId of state.sessionIds) {
    const input = { sessionId, limit: MAX_MESSAGE_PAGE_LENGTH };
    const { messages } = await state.desktop.request('message.list', input);
    histories.set(sessionId, messages);
    checkDelivery(state, sessionId, messages);
  }
  const messages = [...histories.values()].flat();
  await checkEdits(state, messages);
  checkAnswers(state, messages);
  checkConvergence(state);
  for (const device of state.devices) await checkScreen(device, histories);

  const expectedWarnings = new Set(['integrity error', 'sequence gap', 'heartbeat timeout']);
  assert.deepEqual([...state.clientWarnings.difference(expectedWarnings)], []);
  assert.deepEqual(state.desktop.loggedErrors, []);
}
