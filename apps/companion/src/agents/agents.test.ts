import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { getScriptedAgentCommand } from '../../../../dev/scripted-agent/controller.ts';
import { openSession } from '../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { createTestWorkspace } from '../../../../dev/test-companion/workspace.ts';

test('adds, announces, runs and removes a custom agent', async () => {
  const companion = await startTestCompanion();
  const { host } = await companion.pairClient();
  const eventTypes = [];
  host.channel.onEvent(({ type }) => eventTypes.push(type));
  const input = { name: 'My Agent', ...getScriptedAgentCommand(companion.agentStateDirectory) };

  await expect(host.channel.request('agent.add', input)).rejects.toMatchObject({
    code: 'forbidden',
  });
  const { agent } = await companion.request('agent.add', input);
  expect(agent).toMatchObject({ id: 'my-agent', isCustom: true, isInstalled: true });
  expect((await host.channel.request('agent.list', {})).agents.map(({ id }) => id)).toEqual([
    'demo',
    'claude',
    'codex',
    'gemini',
    'opencode',
    'my-agent',
  ]);
  expect((await host.channel.request('agent.list', {})).defaultAgentId).toBe('demo');
  expect(eventTypes).toContain('agent.added');
  const session = await openSession(companion, { agentId: agent.id });
  expect(await session.runTurn('hello')).toBe('You said: hello');
  expect((await companion.createSession()).agentId).toBe('my-agent');

  await companion.request('agent.remove', { agentId: 'My Agent' });
  await companion.restart();
  await session.reconnect();
  await expect(session.runTurn('hello again')).rejects.toThrow('no agent called my-agent');
  await expect(companion.request('agent.remove', { agentId: 'claude' })).rejects.toThrow(
    'built-in',
  );
});

test.skipIf(process.platform === 'win32')(
  'finds an agent and its interpreter on the PATH of the login shell',
  async () => {
    const { rootDirectory, agentStateDirectory, removeFiles } = createTestWorkspace();
    onTestFinished(removeFiles);
    const binDirectory = join(rootDirectory, 'login bin');
    const shell = join(rootDirectory, 'shell');
    const [entryPath, ...args] = getScriptedAgentCommand(agentStateDirectory).args;
    const writeScript = (path, ...lines) => writeFileSync(path, lines.join('\n'), { mode: 0o755 });
    mkdirSync(binDirectory);
    symlinkSync(process.execPath, join(binDirectory, 'login-node'));
    writeScript(
      join(binDirectory, 'login-agent'),
      '#!/usr/bin/env login-node',
      `import('${pathToFileURL(entryPath)}');`,
    );
    writeScript(shell, '#!/bin/sh', 'echo Welcome', `export PATH='${binDirectory}'`, 'eval "$4"');
    const companion = await startTestCompanion({
      environment: { PATH: rootDirectory, SHELL: shell },
    });
    await companion.request('agent.add', { name: 'login', command: 'login-agent', args });

    const session = await openSession(companion, { agentId: 'login' });

    expect(await session.runTurn('hello')).toBe('You said: hello');
  },
);

test('names a missing executable and the remedy', async () => {
  const companion = await startTestCompanion({ environment: { PATH: import.meta.dirname } });
  const session = await openSession(companion, { agentId: 'gemini' });

  await session.sendMessage('hello');

  const { statusText } = await session.waitForStatus('error');
  expect(statusText).toMatch(/"gemini" was not found.*npm install -g @google\/gemini-cli/);
  expect((await session.listMessages()).at(-1)).toMatchObject({ role: 'system', text: statusText });
});

test('reports the error output of a command that is not an ACP agent', async () => {
  const args = ['--eval', 'console.log("usage"); console.error("unknown flag"); process.exit(2)'];
  const agentProfiles = [{ id: 'broken', name: 'Broken', command: process.execPath, args }];
  const session = await openSession(await startTestCompanion({ agentProfiles }), {
    agentId: 'broken',
  });

  await expect(session.runTurn('hello')).rejects.toThrow(
    'Broken stopped unexpectedly (exit code 2: unknown flag)',
  );
});

test('refuses another major version of an agent', async () => {
  const { agentStateDirectory, removeFiles } = createTestWorkspace();
  onTestFinished(removeFiles);
  const command = getScriptedAgentCommand(agentStateDirectory);
  const agentProfiles = [{ id: 'pinned', name: 'Pinned', majorVersion: 3, ...command }];
  const session = await openSession(await startTestCompanion({ agentProfiles }), {
    agentId: 'pinned',
  });

  await expect(session.runTurn('hello')).rejects.toThrow('Pinned version 1.0.0 is not supported');
});
