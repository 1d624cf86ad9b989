// A companion process with the demo agent and without a web build, for tests that kill it and
// for benchmarks.
import { join } from 'node:path';
import { createStaticApp, handleProcessEvents, startServer } from '@voice-coding/companion';
import { createDemoAgentProfile } from '../scripted-agent/profile.ts';
import { LOOPBACK_HOST } from './driver.ts';

const [dataDirectory = '', agentStateDirectory = '', port = 0] = process.argv.slice(2);
const server = await startServer({
  dataDirectory,
  environment: process.env,
  agentProfiles: [createDemoAgentProfile(agentStateDirectory)],
  deviceListener: { host: LOOPBACK_HOST, port: Number(port) },
  webListener: { port: 0, app: createStaticApp(Promise.resolve(join(dataDirectory, 'web'))) },
});
handleProcessEvents(server);
process.send?.(server.getStatus());
