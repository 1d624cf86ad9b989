import { createInterface } from 'node:readline';
import {
  createStaticApp,
  ensureWebBuild,
  handleProcessEvents,
  PRODUCTION_WEB_PROJECT,
} from '@voice-coding/companion';
import { startScriptedCompanion } from './index.ts';
import { createSampleScript } from './sample-script.ts';

const buildDirectory = ensureWebBuild(PRODUCTION_WEB_PROJECT);
const companion = await startScriptedCompanion(
  createSampleScript(),
  createStaticApp(buildDirectory),
);
handleProcessEvents({ logger: console, close: companion.close });

async function printPin(): Promise<void> {
  console.log(
    `Open ${companion.webUrl} and enter the PIN ${await companion.createPin()}. Press Enter for a new PIN.`,
  );
}

await buildDirectory;
await printPin();
createInterface({ input: process.stdin }).on('line', () => void printPin());
