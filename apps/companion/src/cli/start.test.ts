import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { getScriptedAgentCommand } from '../../../../dev/scripted-agent/controller.ts';
import { runCli, spawnCompanion } from '../../../../dev/test-companion/companion-process.ts';
import { createCompanionDriver } from '../../../../dev/test-companion/driver.ts';
import { createTestWorkspace } from '../../../../dev/test-companion/workspace.ts';
import { ensureWebBuild } from '../web/web-build.ts';
import { PRODUCTION_WEB_PROJECT } from '../web/web-project.ts';

const START_ARGS = [
  'start',
  '--host=127.0.0.1',
  '--port=0',
  '--web-port=0',
  '--no-window',
  '--json',
];

beforeAll(async () => void (await ensureWebBuild(PRODUCTION_WEB_PROJECT)), 20 * 60_000);

function createWorkspace() {
  const workspace = createTestWorkspace();
  onTestFinished(workspace.removeFiles);
  return workspace;
}

async function startProcess(workspace) {
  const companionProcess = spawnCompanion(workspace);
  onTestFinished(() => companionProcess.stop());
  return {
    ...companionProcess,
    ...(await companionProcess.ready),
    ...createCompanionDriver(workspace),
  };
}

function isRunning(pid) {
  return /^\s*[^Z\s]/.test(spawnSync('ps', ['-o', 'stat=', '-p', pid]).stdout);
}

test('serves the production app, and a second start reports the running instance', async () => {
  const workspace = createWorkspace();
  const { port, webUrl } = await startProcess(workspace);
  expect(await (await fetch(webUrl)).text()).toContain('id="root"');

  const { exitCode, stdout } = await runCli(workspace, ...START_ARGS);
  expect([exitCode, JSON.parse(stdout)]).toEqual([0, { port, webUrl }]);
});

test('a port in use is reported with the option that changes it', async () => {
  const { port } = await startProcess(createWorkspace());
  for (const option of ['--port', '--web-port']) {
    expect(await runCli(createWorkspace(), ...START_ARGS, `${option}=${port}`)).toMatchObject({
      exitCode: 1,
      stderr: `error: Port ${port} is already in use. Choose another with ${option}.\n`,
    });
  }
});

test('after SIGKILL, simultaneous starts result in one instance', async () => {
  const workspace = createWorkspace();
  await (await startProcess(workspace)).stop('SIGKILL');
  const processes = await Promise.all([workspace, workspace, workspace].map(startProcess));
  expect(new Set(processes.map(({ port }) => port)).size).toBe(1);
});

test('accepts a dataDirectory that is too long for a socket path', async () => {
  const workspace = createWorkspace();
  const dataDirectory = join(workspace.dataDirectory, 'long name '.repeat(12), '数据');
  const { getStatus } = await startProcess({ ...workspace, dataDirectory });
  expect(await getStatus()).toMatchObject({ dataDirectory });
});

test('SIGINT ends the agent and a child that ignores SIGTERM', async () => {
  const workspace = createWorkspace();
  const { agent, agentStateDirectory } = workspace;
  const { request, createSession, stop, child } = await startProcess(workspace);
  agent.setScript('', [{ type: 'spawnChild' }, { type: 'wait' }]);
  await request('agent.add', { name: 'scripted', ...getScriptedAgentCommand(agentStateDirectory) });
  const session = await createSession('Work', { agentId: 'scripted' });
  await request('user.message', { sessionId: session.id, text: 'go' });
  const listRunningPids = () => ['agent', 'child'].flatMap(agent.getProcessIds).filter(isRunning);
  await expect.poll(listRunningPids).toHaveLength(2);

  await stop('SIGINT');

  expect(child.exitCode).toBe(0);
  expect(listRunningPids()).toEqual([]);
});
