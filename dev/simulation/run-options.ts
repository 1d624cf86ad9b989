import { parseArgs } from 'node:util';

/** Reads `--seed` and `--run-count`. Exits the process if one is invalid. */
export function parseRunOptions(): { firstSeed: number; runCount: number } {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      'run-count': { type: 'string', default: '1000' },
    },
  });
  if (!/^\d{1,15}$/.test(values.seed) || !/^[1-9]\d*$/.test(values['run-count'])) {
    console.error('--seed must be an integer from 0, and --run-count an integer from 1.');
    process.exit(2);
  }
  return { firstSeed: Number(values.seed), runCount: Number(values['run-count']) };
}
