// npm run test:simulation -- --seed N --run-count M
import { inspect, parseArgs } from 'node:util';
import { runSimulation } from './simulation.ts';

const REPORT_INTERVAL = 100;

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

const runCount = Number(values['run-count']);
let passedCount = 0;
let promptCount = 0;
let editCount = 0;
let heldCount = 0;
try {
  for await (const summary of runSimulation(Number(values.seed), runCount)) {
    passedCount++;
    promptCount += summary.promptCount;
    editCount += summary.editCount;
    heldCount += summary.heldCount;
    if (passedCount % REPORT_INTERVAL === 0 || passedCount === runCount) {
      console.log(
        `${passedCount} of ${runCount} runs passed: ${promptCount} prompts, ${editCount} edits, ${heldCount} held, last checksum ${summary.checksum}`,
      );
    }
  }
} catch (error) {
  console.error(inspect(error, { depth: 6, maxStringLength: 80 }));
  process.exitCode = 1;
}
