import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { createCompanionDriver } from '../../../../dev/test-companion/driver.ts';
import { createSessionDriver, openSession } from '../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { createTestWorkspace } from '../../../../dev/test-companion/workspace.ts';
import { readProcessTable } from './process-table.ts';

const ENTRY_PATH = join(import.meta.dirname, '../../../../dev/test-companion/headless-main.ts');

async function filterRunning(pids) {
  const table = await readProcessTable(process.env);
  return pids.filter((pid) => table.some((entry) => entry.pid === pid));
}

const listAgentPids = (agent) => [...agent.getProcessIds('agent'), ...agent.getProcessIds('child')];

async function startKillableCompanion() {
  const workspace = createTestWorkspace();
  const driver = createCompanionDriver(workspace);
  let child;
  async function startProcess() {
    const args = [workspace.dataDirectory, workspace.agentStateDirectory];
    child = fork(ENTRY_PATH, args, { env: workspace.environment, execArgv: [] });
    await once(child, 'message');
  }
  async function killProcess() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
    await driver.closeClients();
  }
  onTestFinished(async () => {
    await killProcess();
    await expect.poll(() => filterRunning(listAgentPids(workspace.agent))).toEqual([]);
    await workspace.removeFiles();
  });
  await startProcess();
  return {
    ...workspace,
    ...driver,
    killProcess,
    async killWatchdog() {
      const table = await readProcessTable(process.env);
      const watchdog = table.find((entry) => entry.parentPid === child.pid && !entry.treeTag);
      process.kill(watchdog.pid, 'SIGKILL');
    },
    async restartAndOpen({ sessionId }) {
      await startProcess();
      return createSessionDriver((await driver.pairClient()).host, sessionId);
    },
  };
}

async function startHungAgentWithChild(companion) {
  companion.agent.setScript('build', [{ type: 'spawnChild' }, { type: 'hang' }]);
  const session = await openSession(companion);
  await session.sendMessage('build');
  await expect.poll(() => listAgentPids(companion.agent)).toHaveLength(2);
  return { session, pids: listAgentPids(companion.agent) };
}

test('reconnects keep one agent, and deleting the session ends its process tree', async () => {
  const companion = await startTestCompanion();
  const { session, pids } = await startHungAgentWithChild(companion);
  const { sessionId } = session;

  for (let index = 0; index < 5; index++) {
    await session.reconnect();
    await session.request('session.open', { sessionId });
  }
  await session.request('session.delete', { sessionId });

  await expect.poll(() => filterRunning(pids)).toEqual([]);
  expect(companion.agent.getProcessIds('agent')).toHaveLength(1);
});

test('leaves no process after a shutdown', async () => {
  const companion = await startTestCompanion();
  const { pids } = await startHungAgentWithChild(companion);

  await companion.stop();

  expect(await filterRunning(pids)).toEqual([]);
});

test('ends the orphans of a crashed agent', async () => {
  const companion = await startTestCompanion();
  companion.agent.setScript('build', [{ type: 'spawnChild' }, { type: 'crash' }]);
  const session = await openSession(companion);

  await session.sendMessage('build');
  await session.waitForStatus('error');

  expect(listAgentPids(companion.agent)).toHaveLength(2);
  await expect.poll(() => filterRunning(listAgentPids(companion.agent))).toEqual([]);
});

test('leaves no process after kill -9, without a restart', async () => {
  const companion = await startKillableCompanion();
  const { pids } = await startHungAgentWithChild(companion);

  await companion.killProcess();

  await expect.poll(() => filterRunning(pids)).toEqual([]);
});

test('survivors of kill -9 end before their replacement starts, and a reused pid gets no signal', async () => {
  const companion = await startKillableCompanion();
  const { session, pids } = await startHungAgentWithChild(companion);
  await companion.killWatchdog();
  await companion.killProcess();
  expect(await filterRunning(pids)).toEqual(pids);
  const unrelated = spawn(process.execPath, ['--eval', 'process.stdin.resume()']);
  onTestFinished(() => void unrelated.kill());
  const database = new SqliteDatabase(join(companion.dataDirectory, 'companion.sqlite'));
  database.prepare('UPDATE process_trees SET root_pid = ?, root_start_time = 1').run(unrelated.pid);
  database.close();

  const restarted = await companion.restartAndOpen(session);
  await restarted.runTurn('hello');

  expect(await filterRunning([...pids, unrelated.pid])).toEqual([unrelated.pid]);
});

test('after kill -9 the history is complete, the turn is interrupted and the context resumes', async () => {
  const companion = await startKillableCompanion();
  const { agent } = companion;
  agent.setScript('explain', [
    { type: 'reply', text: 'The parser reads', chunkLength: 4 },
    { type: 'wait' },
  ]);
  agent.setScript('create', [{ type: 'edit', path: 'new.txt', newText: 'new' }]);
  agent.setScript('recall', [{ type: 'recall' }]);
  const streaming = await openSession(companion);
  const waiting = await openSession(companion);
  await streaming.sendMessage('explain');
  await streaming.sendMessage('recall');
  await waiting.sendMessage('create');
  const { id } = await waiting.waitForApproval();
  await expect
    .poll(async () => (await streaming.listMessages()).at(-1).text)
    .toBe('The parser reads');

  await companion.killProcess();
  const restarted = await companion.restartAndOpen(streaming);

  await restarted.waitForStatus('error');
  await restarted.request('queue.resume', { sessionId: streaming.sessionId });
  await expect.poll(async () => (await restarted.listMessages()).at(-1).text).toMatch(/explain$/);
  await restarted.waitForStatus('finished');
  expect(await restarted.listMessages()).toMatchObject([
    { text: 'explain', detail: { isInterrupted: true } },
    { text: 'The parser reads', detail: { isComplete: true } },
    { text: expect.stringContaining('interrupted'), role: 'system' },
    { text: 'recall' },
    { text: 'I remember: explain' },
  ]);
  expect(agent.getPromptTexts().toSorted()).toEqual(['create', 'explain', 'recall']);
  expect((await restarted.request('approval.get', { id })).approval).toMatchObject({
    state: 'expired',
    expiryReason: 'companionRestarted',
  });
  expect(restarted.host.stores.sessions.getState().get(waiting.sessionId).status).toBe('error');
  expect(existsSync(join(companion.projectDirectory, 'new.txt'))).toBe(false);
});
