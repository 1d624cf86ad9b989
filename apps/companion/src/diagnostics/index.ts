import { networkInterfaces } from 'node:os';
import { detectAgent } from '../agents/detect-agent.ts';
import { BUILT_IN_PROFILES } from '../agents/profiles/index.ts';
import { NotRunningError, type ControlClient } from '../control/control-client.ts';
import { resolveLoginEnvironment, type Environment } from '../processes/environment.ts';
import { DEFAULT_PORTS } from '../server/default-ports.ts';
import { listReachableAddresses } from '../transport/network-addresses.ts';
import { checkAgent } from './agents.ts';
import { checkBackups, checkDatabases } from './database.ts';
import type { Finding } from './finding.ts';
import { checkAddresses, checkFreePort } from './network.ts';
import { checkChromium, checkGit, checkNode, checkSleepPrevention } from './programs.ts';
import { checkVoices } from './voices.ts';

async function checkRunningCompanion(control: ControlClient): Promise<Finding[]> {
  const { pid, port, webUrl, addresses } = await control.getStatus();
  const { agents } = await control.request('agent.list', {});
  return [
    { name: 'Companion', status: 'ok', detail: `running (process ${pid})` },
    { name: 'Device port', status: 'ok', detail: `listening on ${port}` },
    { name: 'Web port', status: 'ok', detail: `listening on ${webUrl}` },
    checkAddresses(addresses),
    ...agents.map(checkAgent),
  ];
}

/** Checks what a start with the default options would find. */
async function checkStoppedCompanion(environment: Environment): Promise<Finding[]> {
  const { port, webPort } = DEFAULT_PORTS;
  const agents = await Promise.all(
    BUILT_IN_PROFILES.map((profile) => detectAgent(profile, environment)),
  );
  return [
    { name: 'Companion', status: 'warning', detail: 'not running', remedy: 'Run "npm start".' },
    await checkFreePort('Device port', port, '--port'),
    await checkFreePort('Web port', webPort, '--web-port'),
    checkAddresses(listReachableAddresses(networkInterfaces(), { address: '::', port })),
    ...agents.map(checkAgent),
  ];
}

export async function runDiagnostics(
  control: ControlClient,
  processEnvironment: Environment,
  dataDirectory: string,
): Promise<Finding[]> {
  const environment = await resolveLoginEnvironment(processEnvironment);
  const findings = await Promise.all([
    checkGit(environment),
    checkChromium(environment),
    checkVoices(environment),
    checkSleepPrevention(environment),
    checkRunningCompanion(control).catch((error: unknown) => {
      if (error instanceof NotRunningError) return checkStoppedCompanion(environment);
      throw error;
    }),
  ]);
  return [
    checkNode(),
    ...findings.flat(),
    checkDatabases(dataDirectory),
    checkBackups(dataDirectory),
  ];
}
