import { MAX_TASK_TEXT_LENGTH } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { waitForStatus } from '../../../../dev/network/test-client.ts';
import { createVirtualClock } from '../../../../dev/simulation/virtual-clock.ts';
import { pairProxiedDevice } from '../../../../dev/test-companion/proxied-device.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { createFakeHost } from '../../../../dev/voice/fake-host.ts';
import {
  attachOfflineCache,
  MAX_CACHED_JSON_LENGTH,
  STATUS_WRITE_DELAY_MS,
  WRITE_DELAY_MS,
} from './offline-cache.ts';

async function pairDeviceWithTask() {
  const companion = await startTestCompanion();
  const device = await pairProxiedDevice(companion);
  const input = { projectId: companion.project.id, description: 'Rotate the keys' };
  const { task } = await device.host.channel.request('task.create', input);
  return { companion, device, task };
}

async function attachToFakeHost() {
  const host = createFakeHost('host');
  const clock = createVirtualClock();
  const writes = [];
  const documents = { read: () => undefined, write: (_key, value) => writes.push(value) };
  await attachOfflineCache({ documents, clock }, host.id, host.stores);
  return { host, clock, writes };
}

test('restores tasks offline, and reports them as unloaded until a snapshot confirms them', async () => {
  const { device, task } = await pairDeviceWithTask();
  await device.goOffline();
  await device.relaunch();
  const { tasks } = device.host.stores;
  expect([...tasks.getState().values()]).toEqual([task]);
  expect([...tasks.unloadedProjectIds.getState()]).toEqual([task.projectId]);

  await waitForStatus(device.host, 'reconnecting');
  await device.goOnline();
  expect(tasks.unloadedProjectIds.getState().size).toBe(0);
});

test.each(['unpairing', 'revocation'])(
  '%s erases the cache, despite a pending write',
  async (cause) => {
    const { companion, device, task } = await pairDeviceWithTask();
    const { client, host, clock, storedItems } = device;
    const readStoredText = () => [...storedItems.values()].join();
    await clock.advance(WRITE_DELAY_MS);
    await expect.poll(readStoredText).toContain(task.description);
    await host.channel.request('task.edit', { id: task.id, state: 'resolved' });

    if (cause === 'unpairing') {
      await client.unpair(host.id);
    } else {
      await companion.request('device.revoke', { deviceId: host.record.getState().deviceId });
      await waitForStatus(host, 'revoked');
    }
    await clock.advance(STATUS_WRITE_DELAY_MS);
    await client.close();
    expect(readStoredText()).not.toContain(task.projectId);
  },
);

test('combines the status changes of a session in one write', async () => {
  const { host, clock, writes } = await attachToFakeHost();
  for (let tokensIn = 0; tokensIn <= 20; tokensIn++) {
    host.updateSession('backend', { tokensIn });
    await clock.advance(WRITE_DELAY_MS);
  }
  await clock.advance(STATUS_WRITE_DELAY_MS);

  expect(writes.map(({ sessions }) => sessions[0].tokensIn)).toEqual([0, 20]);
});

test('keeps the most recently updated project when the tasks exceed the limit', async () => {
  const { host, clock, writes } = await attachToFakeHost();
  const addTask = (id, projectId, updatedAt) =>
    host.emit({
      type: 'task.update',
      task: { id, projectId, updatedAt, description: 'x'.repeat(MAX_TASK_TEXT_LENGTH) },
    });
  addTask('first', 'recent', 0);
  addTask('second', 'recent', 2);
  for (let index = 0; index < 300; index++) addTask(`task-${index}`, 'old', 1);
  await clock.advance(WRITE_DELAY_MS);

  const [{ tasks }] = writes;
  expect(tasks.slice(-2)).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  expect(JSON.stringify(tasks.slice(1)).length).toBeLessThan(MAX_CACHED_JSON_LENGTH);
});
