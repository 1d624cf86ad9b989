import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { lockPrompt } from '@voice-coding/client';
import { systemClock } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { LOCK_GRACE_PERIOD_MS } from './editor-locks.ts';

const WAIT = { type: 'wait' };
const EDIT = {
  type: 'edit',
  path: 'src/parser.ts',
  oldText: 'seconds = N',
  newText: 'seconds += N',
};

async function startTurn(steps, options) {
  const companion = await startTestCompanion(options);
  const { agent } = companion;
  agent.setScript('first', steps);
  const session = await openSession(companion);
  const { sessionId } = session;
  const { messageId } = await session.sendMessage('first');
  await expect.poll(agent.getPromptTexts).toEqual(['first']);
  const sendCommand = (type, input) => session.request(type, { sessionId, ...input });
  const getHeldTexts = () =>
    session.host.stores.promptQueues
      .getState()
      .get(sessionId)
      .prompts.flatMap(({ isHeld, text }) => (isHeld ? text : []));
  return { companion, agent, session, messageId, sendCommand, getHeldTexts };
}

test.each([
  ['cancelled', 'idle', ({ sendCommand }) => sendCommand('session.cancel')],
  ['failed', 'error', ({ agent }) => agent.releaseGate()],
  ['interrupted', 'error', ({ companion, session }) => companion.restart().then(session.reconnect)],
])(
  'holds the queue behind a turn that is %s until it is resumed',
  async (state, status, endTurn) => {
    const fixture = await startTurn([WAIT, { type: 'fail', message: 'Usage limit reached' }]);
    const { companion, agent, session, sendCommand, getHeldTexts } = fixture;
    for (const text of ['second', 'third']) await session.sendMessage(text);

    await endTurn(fixture);

    await expect.poll(getHeldTexts).toEqual(['second', 'third']);
    expect([session.getTurn().state, session.getSession().status]).toEqual([state, status]);
    await session.runTurn('new');
    await companion.restart().then(session.reconnect);
    expect(getHeldTexts()).toEqual(['second', 'third']);
    expect(await sendCommand('queue.resume')).toEqual({ resumedCount: 2 });
    await session.waitForStatus('finished');
    expect(agent.getPromptTexts()).toEqual(['first', 'new', 'second', 'third']);
  },
);

test('runs a message that is sent between the stop request and the end of the turn', async () => {
  const { agent, session, sendCommand, getHeldTexts } = await startTurn([WAIT]);
  await session.sendMessage('second');

  await Promise.all([sendCommand('session.cancel'), session.sendMessage('instead')]);

  await session.waitForStatus('finished');
  expect(agent.getPromptTexts()).toEqual(['first', 'instead']);
  expect(getHeldTexts()).toEqual(['second']);
});

test('"send now" releases one held message, and queue.clear removes the rest', async () => {
  const { agent, session, sendCommand, getHeldTexts } = await startTurn([WAIT]);
  await session.sendMessage('second');
  const { messageId } = await session.sendMessage('third');
  await sendCommand('session.cancel');
  await expect.poll(getHeldTexts).toHaveLength(2);

  await sendCommand('prompt.sendNow', { messageId });
  await session.waitForStatus('finished');

  expect(await sendCommand('queue.clear')).toEqual({ removedCount: 1 });
  expect(await sendCommand('queue.resume')).toEqual({ resumedCount: 0 });
  expect(agent.getPromptTexts()).toEqual(['first', 'third']);
});

test('a late withdrawal names the running turn, and a cancel with another turnId stops nothing', async () => {
  const { session, messageId, sendCommand } = await startTurn([WAIT]);
  const turnId = session.getTurn().id;

  expect(await sendCommand('prompt.withdraw', { messageId })).toEqual({
    wasQueued: false,
    runningTurnId: turnId,
  });
  expect(await sendCommand('session.cancel', { turnId: 'earlier' })).toEqual({ wasRunning: false });
  expect(await sendCommand('session.cancel', { turnId })).toEqual({ wasRunning: true });
});

test("after a stop, the companion's note starts nothing and accompanies the next ordinary prompt once", async () => {
  const { companion, agent, session, sendCommand } = await startTurn([
    { ...EDIT, onRejected: [WAIT] },
  ]);
  await session.waitForApproval();
  agent.setScript('', [{ type: 'reply', text: 'Done.' }]);
  appendFileSync(join(companion.projectDirectory, EDIT.path), '// Newer work\n');
  await session.decideApproval(true);

  await sendCommand('session.cancel');
  await session.waitForStatus('idle');
  for (const text of ['/explain', 'next', 'last']) await session.runTurn(text);

  expect(agent.getPromptTexts()).toEqual([
    'first',
    '/explain',
    expect.stringMatching(/^next\nYour edit was not applied/),
    'last',
  ]);
});

test('speech during an approval steers as one message with the decision, and typed messages queue', async () => {
  const { agent, session } = await startTurn([{ ...EDIT, onRejected: [WAIT] }]);
  const { id: pendingApprovalId } = await session.waitForApproval();
  await session.sendMessage('typed');
  await session.sendMessage('no', { spoken: true, pendingApprovalId });
  await session.sendMessage('use a map', { spoken: true, pendingApprovalId, isContinuation: true });
  expect(session.getQueuedTexts()).toEqual(['no', 'use a map', 'typed']);

  await session.decideApproval(false);

  await expect
    .poll(agent.getPrompts)
    .toMatchObject([
      { text: 'first' },
      { text: expect.stringMatching(/^no\nuse a map\n.*parser\.ts.*rejected/), isSteering: true },
    ]);
  agent.releaseGate();
  await session.waitForStatus('finished');
  const userMessages = (await session.listMessages()).filter(({ role }) => role === 'user');
  expect(userMessages.map(({ text }) => text)).toEqual(['first', 'no', 'use a map', 'typed']);
});

test('holds the speech of an approval that expires, also if it arrives late', async () => {
  const { agent, session, sendCommand, getHeldTexts } = await startTurn([
    { ...EDIT, withdrawGate: 'withdraw' },
  ]);
  const { id: pendingApprovalId } = await session.waitForApproval();
  agent.setScript('', [{ type: 'reply', text: 'Done.' }]);
  await session.sendMessage('go ahead', { spoken: true, pendingApprovalId });
  await session.sendMessage('typed');

  agent.releaseGate('withdraw');
  await session.waitForStatus('finished');
  await session.sendMessage('do it', { spoken: true, pendingApprovalId });

  expect(getHeldTexts()).toEqual(['go ahead', 'do it']);
  await sendCommand('queue.resume');
  await session.waitForStatus('finished');
  expect(agent.getPromptTexts()).toEqual([
    'first',
    'typed',
    expect.stringMatching(/^go ahead\ndo it\n.*did not decide/),
  ]);
});

test('a locked message blocks the queue until the grace period after its device has disconnected', async () => {
  const gracePeriodCallbacks = new Set();
  const clock = { ...systemClock };
  const { companion, agent, session } = await startTurn([WAIT], { clock });
  const { sessionId } = session;
  const { messageId } = await session.sendMessage('second');
  await session.sendMessage('third');
  const editor = await companion.pairClient();
  lockPrompt(editor.host.channel, { sessionId, messageId });
  await editor.host.channel.request('session.read', { sessionId });
  agent.releaseGate();
  await session.waitForStatus('finished');
  clock.setTimeout = (callback, delayMs) => {
    if (delayMs === LOCK_GRACE_PERIOD_MS) gracePeriodCallbacks.add(callback);
    return systemClock.setTimeout(callback, delayMs);
  };

  await editor.client.close();
  await expect.poll(() => gracePeriodCallbacks.size).toBe(1);
  expect(session.getQueuedTexts()).toEqual(['second', 'third']);
  for (const callback of gracePeriodCallbacks) callback();

  await expect.poll(agent.getPromptTexts).toEqual(['first', 'second', 'third']);
});
