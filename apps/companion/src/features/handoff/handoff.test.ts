import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { findProcess } from '../../processes/process-table.ts';

const PHONE_TURN = ['phone', 'You said: phone'];
const DESK_TURN = ['Continued at the desk.', 'desk', 'Done at the desk.'];
const RECALL_TURN = ['recall', 'I remember: phone; desk'];

async function startSession() {
  const companion = await startTestCompanion();
  const { agent } = companion;
  agent.setScript('recall', [{ type: 'recall' }]);
  const session = await openSession(companion);
  await session.runTurn('phone');
  return {
    companion,
    agent,
    session,
    sendCommand: (type) => session.request(type, { sessionId: session.sessionId }),
    getHandoff: () => session.host.stores.handoffs.getState().get(session.sessionId),
    listTexts: async () => (await session.listMessages()).map(({ text }) => text),
    async listRunningAgents() {
      const entries = await Promise.all(
        agent.getProcessIds('agent').map((pid) => findProcess(pid, process.env)),
      );
      return entries.filter(Boolean);
    },
  };
}

test('releases the agent, follows the desk without starting it, and ends with the next prompt', async () => {
  const { companion, agent, session, sendCommand, getHandoff, listTexts, listRunningAgents } =
    await startSession();

  const { handoff, hasStoppedProcesses } = await sendCommand('handoff.start');

  const [{ conversationId, workDir }] = agent.getPrompts();
  expect(handoff.resumeCommand).toBe(`cd ${workDir} && demo-agent --resume ${conversationId}`);
  expect(hasStoppedProcesses).toBe(false);
  expect(await listRunningAgents()).toEqual([]);

  agent.addDeskTurn('desk', 'Done at the desk.');
  await companion.restart().then(session.reconnect);
  await sendCommand('session.open');
  await expect.poll(listTexts).toEqual([...PHONE_TURN, ...DESK_TURN]);
  await expect.poll(listRunningAgents).toEqual([]);
  expect(getHandoff()).toEqual(handoff);
  expect(session.getSession().statusText).toBe('Done at the desk.');

  await session.runTurn('recall');
  expect(await listTexts()).toEqual([...PHONE_TURN, ...DESK_TURN, ...RECALL_TURN]);
  expect(getHandoff()).toBeUndefined();
});

test("handoff.end imports the desk's turns once", async () => {
  const { companion, agent, session, sendCommand, getHandoff, listTexts } = await startSession();
  await sendCommand('handoff.start');
  agent.addDeskTurn('desk', 'Done at the desk.');

  await sendCommand('handoff.end');

  expect(getHandoff()).toBeUndefined();
  expect(await listTexts()).toEqual([...PHONE_TURN, ...DESK_TURN]);
  await companion.restart().then(session.reconnect);
  await session.runTurn('recall');
  expect(await listTexts()).toEqual([...PHONE_TURN, ...DESK_TURN, ...RECALL_TURN]);
});

test('restarts a running agent that the desk has overtaken, and puts those turns before the prompt', async () => {
  const { agent, session, listTexts } = await startSession();
  let shownMessages = [];
  session.host.stores.messages.followLatest(
    session.sessionId,
    ({ messages }) => (shownMessages = messages),
  );
  await expect.poll(() => shownMessages).toHaveLength(2);
  agent.addDeskTurn('desk', 'Done at the desk.');

  await session.runTurn('recall');

  const expectedTexts = [...PHONE_TURN, ...DESK_TURN, ...RECALL_TURN];
  expect(await listTexts()).toEqual(expectedTexts);
  expect(shownMessages.map(({ text }) => text)).toEqual(expectedTexts);
  expect(session.getTurn().firstPosition).toBe(expectedTexts.indexOf('recall'));
  // The first agent, the reader and the second agent.
  expect(agent.getProcessIds('agent')).toHaveLength(3);
});

test('matches only the messages since /clear', async () => {
  const { agent, session, sendCommand, listTexts } = await startSession();
  await session.runTurn('desk');
  await session.sendMessage('/clear');
  await session.runTurn('phone');
  agent.addDeskTurn('desk', 'Done at the desk.');

  await sendCommand('session.open');

  await expect
    .poll(async () => (await listTexts()).slice(5))
    .toEqual([...PHONE_TURN, ...DESK_TURN]);
});

test('refuses a handoff during a turn and without a conversation', async () => {
  const { agent, session, sendCommand } = await startSession();
  agent.setScript('work', [{ type: 'wait' }]);
  await session.sendMessage('work');
  await expect(sendCommand('handoff.start')).rejects.toThrow('running turn');

  agent.releaseGate();
  await session.waitForStatus('finished');
  await sendCommand('handoff.start');
  await session.sendMessage('/clear');

  expect(session.host.stores.handoffs.getState().size).toBe(0);
  await expect(sendCommand('handoff.start')).rejects.toThrow('no conversationId');
});

test('says that the handoff has ended a background process', async () => {
  const { agent, session, sendCommand, listTexts } = await startSession();
  agent.setScript('serve', [{ type: 'spawnChild' }]);
  await session.runTurn('serve');

  expect(await sendCommand('handoff.start')).toMatchObject({ hasStoppedProcesses: true });
  expect((await listTexts()).at(-1)).toContain('running in the background');
});

test('runs a message that arrives while the handoff releases the agent', async () => {
  const { agent, session, sendCommand, getHandoff, listTexts } = await startSession();
  agent.setScript('serve', [{ type: 'spawnChild' }]);
  await session.runTurn('serve');
  const ack = sendCommand('handoff.start');
  await expect.poll(getHandoff).toBeDefined();

  await Promise.all([session.runTurn('recall'), ack]);

  expect((await listTexts()).at(-1)).toBe('I remember: phone; serve');
});

test.each([
  [{ message: 'Locked', data: { reason: 'thread_active_writer' } }, 'still open in Demo agent'],
  [{ message: 'Database is busy' }, 'could not continue this conversation: Database is busy'],
])('keeps the conversation when its resume fails with %o', async (loadError, expectedText) => {
  const { agent, session, sendCommand } = await startSession();
  await sendCommand('handoff.start');
  agent.setLoadError(loadError);

  await expect(session.runTurn('recall')).rejects.toThrow(expectedText);

  agent.setLoadError(null);
  expect(await session.runTurn('recall')).toBe('I remember: phone');
});
