import { expect, test } from 'vitest';
import { runDialogueSimulation } from './simulation.ts';
import { addOutcomeCounts, formatTrace } from './trace.ts';

const RUN_COUNT = 150;
const TIMEOUT_MS = 240_000;

test(
  'keeps every invariant, and reaches every counted outcome',
  async () => {
    const outcomeCounts = new Map();
    for (let seed = 1; seed <= RUN_COUNT; seed++) {
      const { trace, failure } = await runDialogueSimulation(seed);
      expect(failure, `npm run test:dialogue -- --seed ${seed} --run-count 1`).toBeNull();
      addOutcomeCounts(outcomeCounts, trace);
    }
    for (const [name, count] of outcomeCounts) expect(count, name).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);

test('repeats a run exactly from its seed', async () => {
  const { trace } = await runDialogueSimulation(1);
  expect(formatTrace((await runDialogueSimulation(1)).trace)).toBe(formatTrace(trace));
});
