import { readdir } from 'node:fs/promises';
import { systemClock } from '@voice-coding/protocol';
import SqliteDatabase from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { findProcess } from '../../processes/process-table.ts';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** The companion's clock runs in real time, and `skipTime` runs the timers that fall due. */
async function openSessionWithClock() {
  const timers = new Set();
  let offsetMs = 0;
  const clock = {
    now: () => Date.now() + offsetMs,
    getMonotonicTime: () => performance.now() + offsetMs,
    setTimeout(callback, delayMs) {
      const cancelTimer = () => timers.delete(timer) && (cancelSystemTimer(), true);
      const timer = { dueAt: clock.now() + delayMs, run: () => cancelTimer() && callback() };
      const cancelSystemTimer = systemClock.setTimeout(timer.run, delayMs);
      timers.add(timer);
      return cancelTimer;
    },
  };
  const companion = await startTestCompanion({ clock });
  const session = await openSession(companion);
  function skipTime(durationMs) {
    offsetMs += durationMs;
    for (const timer of [...timers]) if (timer.dueAt <= clock.now()) timer.run();
    // The heartbeat timeout is among them.
    return session.reconnect();
  }
  const { readSnapshot } = companion.getCompanion().eventLog;
  return { agent: companion.agent, session, skipTime, readSnapshot };
}

const waitForExit = (pid) => expect.poll(() => findProcess(pid, process.env)).toBeUndefined();

async function startHungTurn() {
  const fixture = await openSessionWithClock();
  fixture.agent.setScript('think', [{ type: 'reply', text: 'Thinking.' }, { type: 'hang' }]);
  await fixture.session.sendMessage('think');
  await expect.poll(fixture.session.listMessages).toHaveLength(2);
  return fixture;
}

test('a crash affects only its own session, and the message can be sent again', async () => {
  const companion = await startTestCompanion();
  const { agent } = companion;
  agent.setScript('alpha', [{ type: 'crash', exitCode: 1 }]);
  agent.setScript('beta', [{ type: 'wait' }, { type: 'echo' }]);
  const crashingSession = await openSession(companion);
  const other = await openSession(companion);
  await other.sendMessage('beta');

  const { messageId } = await crashingSession.sendMessage('alpha');
  await crashingSession.waitForStatus('error');
  agent.releaseGate();

  expect((await other.waitForStatus('finished')).statusText).toBe('You said: beta');
  expect(await crashingSession.listMessages()).toMatchObject([
    { text: 'alpha', detail: { isInterrupted: true } },
    { role: 'system', text: expect.stringContaining('exit code 1') },
  ]);
  agent.setScript('alpha', [{ type: 'echo' }]);
  await crashingSession.request('prompt.retry', {
    sessionId: crashingSession.sessionId,
    messageId,
  });
  expect((await crashingSession.waitForStatus('finished')).statusText).toBe('You said: alpha');
  expect(
    (await crashingSession.listMessages()).filter(({ role }) => role === 'user'),
  ).toMatchObject([{ id: messageId, detail: { isInterrupted: false } }]);
});

test('survives an agent that closes its input while the companion writes to it', async () => {
  const source = `
    const { readSync, closeSync } = require('node:fs');
    for (const id of [0, 1]) {
      readSync(0, Buffer.alloc(65536));
      console.log(JSON.stringify({ jsonrpc: '2.0', id, result: { protocolVersion: 1, sessionId: 's' } }));
    }
    readSync(0, Buffer.alloc(1));
    closeSync(0);
    process.exitCode = 1;`;
  const agentProfiles = [
    { id: 'closing', name: 'Closing', command: process.execPath, args: ['--eval', source] },
  ];
  const session = await openSession(await startTestCompanion({ agentProfiles }), {
    agentId: 'closing',
  });

  await expect(session.runTurn('"'.repeat(250_000))).rejects.toThrow('exit code 1');
});

test.each([
  [{ type: 'signedOut' }, 'Demo agent is signed out. Sign in on your desktop', 2],
  [
    { type: 'fail', message: '429 {"error":{"message":"Quota exceeded"}}' },
    'reported an error: Quota exceeded.',
    1,
  ],
])('gives the cause of the failure %o and recovers', async (step, expectedText, processCount) => {
  const companion = await startTestCompanion();
  companion.agent.setScript('first', [step]);
  const session = await openSession(companion);

  await expect(session.runTurn('first')).rejects.toThrow(expectedText);

  expect(await session.runTurn('second')).toBe('You said: second');
  expect(companion.agent.getProcessIds('agent')).toHaveLength(processCount);
});

test('shuts down an agent that is silent for 10 minutes', async () => {
  const { session, skipTime } = await startHungTurn();

  await skipTime(9 * MINUTE_MS);
  expect(session.getSession().status).toBe('running');
  await skipTime(MINUTE_MS);

  expect((await session.waitForStatus('error')).statusText).toContain('stopped responding');
  expect(await session.runTurn('hello')).toBe('You said: hello');
});

test('shuts down an agent whose running tool is silent for an hour', async () => {
  const { agent, session, skipTime } = await openSessionWithClock();
  agent.setScript('build', [{ type: 'command', command: 'touch started && sleep 600' }]);
  await session.sendMessage('build');
  await session.decideApproval(true);
  await expect.poll(() => readdir(session.getSession().workDir)).toContain('started');

  await skipTime(58 * MINUTE_MS);
  expect(session.getSession().status).toBe('running');
  await skipTime(2 * MINUTE_MS);

  expect((await session.waitForStatus('error')).statusText).toContain('stopped responding');
});

test('shuts down an agent that ignores a cancel', async () => {
  const { session, skipTime } = await startHungTurn();

  await session.request('session.cancel', { sessionId: session.sessionId });
  await skipTime(10_000);

  expect((await session.waitForStatus('error')).statusText).toContain('stopped responding');
});

test.each([
  [
    { type: 'edit', path: 'a.txt', newText: 'a\n' },
    { filePath: 'a.txt', diff: expect.stringContaining('+a\n') },
  ],
  [
    { type: 'command', command: 'git --version' },
    { command: 'git --version', workDir: expect.stringMatching(/parser$/) },
  ],
])('an approval for %o can be decided an hour later', async (step, expectedFields) => {
  const { agent, session, skipTime } = await openSessionWithClock();
  agent.setScript('work', [step]);

  for (const approved of [false, true]) {
    await session.sendMessage('work');
    await session.waitForStatus('awaitingApproval');
    await skipTime(60 * MINUTE_MS);
    expect(await session.decideApproval(approved)).toMatchObject(expectedFields);
    await session.waitForStatus('finished');
  }

  expect(agent.getOutcomes()).toMatchObject([{ decision: 'rejected' }, { decision: 'approved' }]);
});

test('stops an idle agent and resumes its context with the next message', async () => {
  const { agent, session, skipTime } = await openSessionWithClock();
  agent.setScript('recall', [{ type: 'recall' }]);
  await session.runTurn('label 4821');

  await skipTime(31 * MINUTE_MS);
  await waitForExit(agent.getProcessIds('agent')[0]);

  expect(await session.runTurn('recall')).toBe('I remember: label 4821');
  expect(agent.getProcessIds('agent')).toHaveLength(2);
  expect(await session.listMessages()).toHaveLength(4);
});

test('keeps an idle agent for its background process, and says when that is stopped', async () => {
  const { agent, session, skipTime } = await openSessionWithClock();
  agent.setScript('build', [{ type: 'spawnChild' }]);
  await session.runTurn('build');
  const { lastMessageAt } = session.getSession();
  const readLastMessage = async () => (await session.listMessages()).at(-1);

  await skipTime(35 * MINUTE_MS);
  await expect
    .poll(async () => {
      await skipTime(4 * HOUR_MS);
      return (await readLastMessage()).text;
    })
    .toContain('running in the background');

  expect((await readLastMessage()).createdAt - lastMessageAt).toBeGreaterThan(12 * HOUR_MS);
  await waitForExit(agent.getProcessIds('child')[0]);
});

test('reports the use of the context window until the session is cleared', async () => {
  const companion = await startTestCompanion();
  const updates = [{ sessionUpdate: 'usage_update', used: 84_100, size: 200_000 }];
  companion.agent.setScript('work', [{ type: 'updates', updates }]);
  const session = await openSession(companion);

  await session.runTurn('work');
  await companion.restart().then(session.reconnect);
  expect(session.getSession().contextPercent).toBe(42);

  await session.sendMessage('/clear');
  expect(session.getSession().contextPercent).toBeNull();
});

test.each([
  [new Date(2027, 0, 10, 15), /usage limit\. It resets at 3:00\sPM on Sunday\.$/],
  [new Date(2027, 0, 17, 9, 30), /usage limit\. It resets at 9:30\sAM on January 17\.$/],
  [undefined, /usage limit: Quota exceeded\.$/],
])('gives the reset time %s of a usage limit', async (resetDate, expectedText) => {
  const offsetMs = new Date(2027, 0, 10, 12).getTime() - Date.now();
  const companion = await startTestCompanion({
    clock: { ...systemClock, now: () => Date.now() + offsetMs },
  });
  companion.agent.setScript('work', [{ type: 'usageLimit', resetsAt: resetDate?.toISOString() }]);

  await expect((await openSession(companion)).runTurn('work')).rejects.toThrow(expectedText);
});

test("continues a conversation from the agent's CLI, with its history", async () => {
  const companion = await startTestCompanion();
  const { agent, project } = companion;
  agent.setScript('recall', [{ type: 'recall' }]);
  const conversationId = agent.addConversation(project.path, 'label 4821', 'Noted.');
  const listConversations = async () =>
    (
      await companion.request('session.listConversations', {
        projectId: project.id,
        agentId: 'demo',
      })
    ).conversations;
  expect(await listConversations()).toMatchObject([{ id: conversationId }]);

  const session = await openSession(companion, { conversationId });
  await session.runTurn('recall');

  const texts = (await session.listMessages()).map(({ text }) => text);
  expect(texts).toEqual(['label 4821', 'Noted.', 'recall', 'I remember: label 4821']);
  expect(await listConversations()).toEqual([]);
  await expect(companion.createSession('Twin', { conversationId })).rejects.toThrow('already');
  await expect(companion.createSession('Gone', { conversationId: 'gone' })).rejects.toThrow(
    'could not open',
  );
  await expect.poll(() => session.host.stores.sessions.getState().size).toBe(1);
});

test('a full disk refuses a message, stops a running turn and corrupts nothing', async () => {
  const pragma = vi.spyOn(SqliteDatabase.prototype, 'pragma');
  const companion = await startTestCompanion();
  const [database] = pragma.mock.contexts;
  pragma.mockRestore();
  companion.agent.setScript('write', [{ type: 'reply', text: 'x'.repeat(200_000) }]);
  const session = await openSession(companion);
  await session.runTurn('before');
  database.pragma('max_page_count = 1');

  await expect(session.sendMessage('y'.repeat(200_000))).rejects.toMatchObject({
    code: 'storage_full',
  });
  await expect(session.runTurn('write')).rejects.toThrow('disk is full');

  database.pragma('max_page_count = 100000');
  expect(await session.runTurn('after')).toBe('You said: after');
  expect(companion.agent.getPromptTexts()).toEqual(['before', 'write', 'after']);
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
});

test('reports a stopped turn while no write succeeds, and records it later', async () => {
  const pragma = vi.spyOn(SqliteDatabase.prototype, 'pragma');
  const { agent, session, skipTime, readSnapshot } = await openSessionWithClock();
  const [database] = pragma.mock.contexts;
  pragma.mockRestore();
  agent.setScript('write', [{ type: 'wait' }, { type: 'reply', text: 'Done.' }]);
  await session.sendMessage('write');
  await expect.poll(agent.getPromptTexts).toEqual(['write']);
  database.pragma('query_only = ON');
  agent.releaseGate();

  expect((await session.waitForStatus('error')).statusText).toContain('Free some space');
  expect(readSnapshot().sessions).toMatchObject([{ status: 'error' }]);

  database.pragma('query_only = OFF');
  await skipTime(5000);
  expect((await session.listMessages())[0].detail.isInterrupted).toBe(true);
  expect(await session.runTurn('after')).toBe('You said: after');
});
