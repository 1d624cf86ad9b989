// A companion process with the demo agent and without a web build, for tests that kill it.
import { join } from 'node:path';
import { createStaticApp, startServer } from '@voice-coding/companion';
import { createDemoAgentProfile } from '../scripted-agent/profile.ts';
import { LOOPBACK_HOST } from './driver.ts';

const [dataDirectory = '', agentStateDirectory = ''] = process.argv.slice(2);
await startServer({
  dataDirectory,
  environment: process.env,
  agentProfiles: [createDemoAgentProfile(agentStateDirectory)],
  deviceListener: { host: LOOPBACK_HOST, port: 0 },
  webListener: { port: 0, app: createStaticApp(Promise.resolve(join(dataDirectory, 'web'))) },
});
process.send?.('ready');
