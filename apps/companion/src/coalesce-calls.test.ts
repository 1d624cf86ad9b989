import { expect, test } from 'vitest';
import { coalesceCalls } from './coalesce-calls.ts';

test('calls share a run that starts after them, also when the previous run fails', async () => {
  const runs = [];
  const requestRun = coalesceCalls(() => {
    runs.push(Promise.withResolvers());
    return runs.at(-1).promise;
  });

  const earlyCalls = Promise.allSettled([requestRun(), Promise.resolve().then(requestRun)]);
  await expect.poll(() => runs).toHaveLength(1);
  const lateCalls = Promise.all([requestRun(), requestRun()]);
  runs[0].reject(new Error('first run fails'));
  expect(await earlyCalls).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);

  await expect.poll(() => runs).toHaveLength(2);
  runs[1].resolve('second');
  expect(await lateCalls).toEqual(['second', 'second']);
  expect(runs).toHaveLength(2);
});
