import { expect, test } from 'vitest';
import { createVirtualClock } from '../../../../../dev/simulation/virtual-clock.ts';
import { createThrottledTask } from './throttled-task.ts';

test('combines requests, pauses in proportion to a slow run, and never runs unrequested', async () => {
  const clock = createVirtualClock();
  const initialTime = clock.now();
  const startTimes = [];
  const { schedule } = createThrottledTask(clock, () => {
    startTimes.push(clock.now() - initialTime);
    return new Promise((resolve) => clock.setTimeout(resolve, 1000));
  });

  schedule();
  schedule();
  await clock.advance(500);
  schedule();
  schedule();
  await clock.advance(60_000);
  expect(startTimes).toEqual([50, 3050]);
});
