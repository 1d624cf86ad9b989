// npm run test:dialogue -- --seed N --run-count M
import { parseRunOptions } from '../simulation/run-options.ts';
import { runDialogueSimulation } from './simulation.ts';
import { addOutcomeCounts, formatTrace } from './trace.ts';

const REPORT_INTERVAL = 1000;

const { firstSeed, runCount } = parseRunOptions();
const outcomeCounts = new Map<string, number>();
for (let runNumber = 1; runNumber <= runCount; runNumber++) {
  const seed = firstSeed + runNumber - 1;
  const { trace, failure } = await runDialogueSimulation(seed);
  if (failure) {
    console.error(`${formatTrace(trace)}\n\nSeed ${seed} failed: ${failure.stack}`);
    process.exitCode = 1;
    break;
  }
  addOutcomeCounts(outcomeCounts, trace);
  if (runNumber % REPORT_INTERVAL === 0 || runNumber === runCount) {
    const summary = [...outcomeCounts].map(([name, count]) => `${count} ${name}`).join(', ');
    console.log(`${runNumber} of ${runCount} runs passed: ${summary}`);
  }
}
