import { afterEach, expect, test, vi } from 'vitest';
import { createReplayBuffer } from '../../apps/companion/src/event-log/replay-buffer.ts';
import { createCommandJournal } from '../../apps/companion/src/transport/command-journal.ts';
import { runSimulation } from './simulation.ts';

vi.mock('../../apps/companion/src/event-log/replay-buffer.ts', { spy: true });
vi.mock('../../apps/companion/src/transport/command-journal.ts', { spy: true });
afterEach(() => vi.resetAllMocks());

const RUN_COUNT = 25;
const collectRuns = (seed, runCount) => Array.fromAsync(runSimulation(seed, runCount));

test('keeps every invariant under faults, and repeats a run exactly from its seed', async () => {
  const runs = await collectRuns(1, RUN_COUNT);
  expect(runs.some(({ promptCount, editCount }) => promptCount > 0 && editCount > 0)).toBe(true);
  expect(await collectRuns(RUN_COUNT - 2, 3)).toEqual(runs.slice(-3));
});

test('fails when commands are not deduplicated', async () => {
  const runAlways = (_command, operation) => operation();
  createCommandJournal.mockReturnValue({ runTransaction: runAlways, runEffect: runAlways });
  await expect(collectRuns(1, RUN_COUNT)).rejects.toThrow('a prompt reached the agent twice');
});

test('fails when resume skips the missed events', async () => {
  createReplayBuffer.mockReturnValue({
    append: () => undefined,
    getLastSeq: () => 0,
    readAfter: () => [],
  });
  await expect(collectRuns(1, RUN_COUNT)).rejects.toThrow(/did not converge|no recovery/);
});
