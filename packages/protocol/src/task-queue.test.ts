import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTaskQueue } from './task-queue.ts';

test('starts a task when the previous one has settled, also by rejecting', async () => {
  const { enqueueTask, waitForTasks } = createTaskQueue();
  const calls = [];
  const firstResult = enqueueTask(async () => {
    calls.push(await setImmediate('first'));
    throw new Error('task failed');
  });
  const secondResult = enqueueTask(async () => calls.push('second'));

  await waitForTasks();

  expect(calls).toEqual(['first', 'second']);
  await expect(firstResult).rejects.toThrow('task failed');
  expect(await secondResult).toBe(2);
});
