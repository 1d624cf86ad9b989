// npm run test:simulation -- --seed N --run-count M
import { inspect } from 'node:util';
import { parseRunOptions } from './run-options.ts';
import { runSimulation } from './simulation.ts';

const REPORT_INTERVAL = 100;

const { firstSeed, runCount } = parseRunOptions();
let passedCount = 0;
let promptCount = 0;
let editCount = 0;
let heldCount = 0;
try {
  for await (const summary of runSimulation(firstSeed, runCount)) {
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
