import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { createEmitter } from '@voice-coding/protocol';
import { expect, test, vi } from 'vitest';
import { waitForStatus } from '../../../../dev/network/test-client.ts';
import { pairProxiedDevice } from '../../../../dev/test-companion/proxied-device.ts';
import { openSession } from '../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { createHostStores } from './host-stores.ts';

/** Several pages of sessions and of tasks. */
const ITEM_COUNT = 400;
const POLL_OPTIONS = { timeout: 20_000 };

const listItems = (store) => [...store.getState().values()];
const countUnloaded = (store) => store.unloadedProjectIds.getState().size;

async function runSql(companion, sql) {
  await companion.stop();
  const database = new DatabaseSync(join(companion.dataDirectory, 'companion.sqlite'));
  database.exec(sql);
  database.close();
  await companion.start();
}

/** Adds sessions and tasks that are more recent than all others, `session-1` and `task-1` least so. */
function seedItems(companion) {
  const { id, path } = companion.project;
  const numbers = `WITH numbers (n) AS (SELECT 1 UNION SELECT n + 1 FROM numbers WHERE n < ${ITEM_COUNT})`;
  const now = Date.now() + 3_600_000;
  return runSql(
    companion,
    `${numbers} INSERT INTO sessions (id, project_id, agent_id, label, work_dir, updated_at)
       SELECT 'session-' || n, '${id}', 'demo', 'Session ' || n, '${path}', ${now} + n FROM numbers;
     ${numbers} INSERT INTO tasks (id, project_id, description, state, updated_at)
       SELECT 'task-' || n, '${id}', hex(zeroblob(100)), 'open', ${now} + n FROM numbers;`,
  );
}

async function expectConvergence(companion, { stores }) {
  await waitForLoad(stores);
  const snapshot = companion.getCompanion().eventLog.readSnapshot();
  expect(listItems(stores.sessions)).toEqual(snapshot.sessions);
  expect(listItems(stores.tasks)).toEqual(snapshot.tasks);
}

async function waitForLoad({ sessions, tasks }) {
  await expect.poll(() => countUnloaded(sessions) + countUnloaded(tasks), POLL_OPTIONS).toBe(0);
}

test('loads what the snapshot omits once, and again only after a missed change', async () => {
  const companion = await startTestCompanion();
  await seedItems(companion);
  const device = await pairProxiedDevice(companion);
  await expectConvergence(companion, device.host);

  await device.relaunch();
  const request = vi.spyOn(device.host.channel, 'request');
  const snapshot = await new Promise(device.host.channel.onSnapshot);
  expect(snapshot.sessions.length + snapshot.tasks.length).toBeLessThan(ITEM_COUNT / 2);
  await waitForStatus(device.host, 'connected');
  await expectConvergence(companion, device.host);
  expect(request).not.toHaveBeenCalled();

  await device.goOffline();
  await runSql(
    companion,
    `UPDATE sessions SET label = 'Renamed' WHERE id = 'session-1';
     DELETE FROM tasks WHERE id = 'task-1';`,
  );
  await device.goOnline();
  await expectConvergence(companion, device.host);
});

test('keeps the draft of a session that has not loaded, and prunes that of a deleted one', async () => {
  const companion = await startTestCompanion();
  const device = await pairProxiedDevice(companion);
  const { drafts, stores } = device.host;
  await device.goOffline();
  drafts.setDraft('session-1', 'kept');
  drafts.setDraft('deleted', 'pruned');
  await seedItems(companion);
  await device.goOnline();
  await waitForLoad(stores);

  expect(listItems(drafts.texts)).toEqual(['kept']);
});

test('has an unread session in the snapshot, and loads the turn and controls of an omitted one', async () => {
  const companion = await startTestCompanion();
  const { sessionId, runTurn, getTurn, getControls } = await openSession(companion);
  companion.agent.setScript('first', [{ type: 'echo' }]);
  await runTurn('first');
  const [turn, { modes }] = [getTurn(), getControls()];
  await seedItems(companion);
  const device = await pairProxiedDevice(companion);
  expect(listItems(device.host.stores.turns)).toEqual([turn]);

  await companion.request('session.read', { sessionId });
  await device.relaunch();
  await waitForStatus(device.host, 'connected');
  const { stores } = device.host;
  expect(listItems(stores.turns)).toEqual([]);
  stores.openSession(sessionId);
  await expect.poll(() => listItems(stores.turns), POLL_OPTIONS).toEqual([turn]);
  expect(stores.controls.getState().get(sessionId).modes).toEqual(modes);
});

test('applies the events that overtake a page or a loaded session', async () => {
  const events = createEmitter();
  const response = Promise.withResolvers();
  const stores = createHostStores({
    request: () => response.promise,
    onEvent: events.subscribe,
    onSnapshot: vi.fn(),
    onConnected: vi.fn(),
  });
  const createSession = (id) => ({ id, projectId: 'project', unread: false });
  stores.sessions.unloadedProjectIds.setState(new Set(['project']), true);
  stores.sessions.openProject('project');
  stores.openSession('removed');

  events.emit({ type: 'session.removed', sessionId: 'removed' });
  events.emit({ type: 'session.status', sessionId: 'changed', unread: true });
  events.emit({ type: 'session.update', sessionId: 'added', session: createSession('added') });
  response.resolve({
    sessions: ['removed', 'changed'].map(createSession),
    session: createSession('removed'),
  });
  await waitForLoad(stores);

  expect(listItems(stores.sessions)).toMatchObject([
    { id: 'changed', unread: true },
    { id: 'added' },
  ]);
});
