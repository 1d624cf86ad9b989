import { mkdirSync, readFileSync, statSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import { expect, onTestFinished, test } from 'vitest';
import { createTestClient, waitForStatus } from '../../../../dev/network/test-client.ts';
import { getScriptedAgentCommand } from '../../../../dev/scripted-agent/controller.ts';
import { runCli } from '../../../../dev/test-companion/companion-process.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { formatPairing } from './pair.ts';

async function readJson(companion, ...args) {
  const { stdout, stderr } = await runCli(companion, '--json', ...args);
  expect(stderr).toBe('');
  return JSON.parse(stdout);
}

async function pairWith(port, credential) {
  const client = await createTestClient();
  onTestFinished(client.close);
  const { host } = await client.pair({ host: '127.0.0.1', port }, credential);
  return host.record.getState();
}

test('pair prints a PIN that pairs a device', async () => {
  const companion = await startTestCompanion();
  const result = await readJson(companion, 'pair');
  expect(Object.keys(result)).toEqual(['pin', 'expiresAt', 'addresses']);
  expect(await pairWith(companion.port, { pin: result.pin })).toMatchObject({ role: 'device' });
});

test('the pairing text has labelled addresses and the QR code of the deep link', async () => {
  const addresses = [{ kind: 'lan', label: 'Wi-Fi', host: 'desk.example', port: 7423 }];
  const text = stripVTControlCharacters(
    await formatPairing({ pin: '012345', expiresAt: 0, addresses, lockedUntil: null }),
  );
  expect(text).toContain('Wi-Fi  desk.example:7423');
  expect(text).toContain(
    renderUnicodeCompact('voicecoding://pair?host=desk.example%3A7423&pin=012345', { border: 2 }),
  );
});

test('open prints a link whose token grants the desktop role', async () => {
  const url = new URL((await readJson(await startTestCompanion(), 'open')).url);
  const token = url.hash.replace('#token=', '');
  expect(await pairWith(Number(url.port), { token })).toMatchObject({ role: 'desktop' });
});

test('open passes the token to Chromium in a private file, not in an argument', async () => {
  const companion = await startTestCompanion();
  companion.installProgram('chromium', 'echo "$@" > "$HOME/arguments"');
  const readArguments = () => readFileSync(join(companion.homeDirectory, 'arguments'), 'utf8');

  await runCli(
    { ...companion, environment: { ...companion.environment, DISPLAY: 'stub' } },
    'open',
  );

  await expect.poll(readArguments).toContain('--app=file:');
  expect(readArguments()).not.toContain('token');
  const redirectUrl = new URL(/--app=(\S+)/.exec(readArguments())[1]);
  expect(statSync(redirectUrl).mode & 0o777).toBe(0o600);
  expect(readFileSync(redirectUrl, 'utf8')).toContain(`${companion.webUrl}/#token=`);
});

test('project adds a relative path, and removes by path or by name', async () => {
  const companion = await startTestCompanion();
  const path = join(companion.homeDirectory, 'my work', 'duration-parser');
  mkdirSync(path, { recursive: true });

  expect(await readJson(companion, 'project', 'add', 'my work/duration-parser/')).toMatchObject({
    project: { path },
  });
  await readJson(companion, 'project', 'remove', '~/duration-parser');
  expect(await readJson(companion, 'project', 'list')).toMatchObject({ projects: [{ path }] });
  await readJson(companion, 'project', 'remove', 'duration-parser');
  expect((await runCli(companion, 'project', 'list')).stdout).toContain('No projects');
});

test('device lists names as plain text, and revoke closes the open socket', async () => {
  const companion = await startTestCompanion();
  const { host } = await companion.pairClient({ deviceName: 'Phone' });
  await companion.pairClient({ deviceName: 'Phone' });
  await companion.pairClient({ deviceName: 'Tablet\u001B[2J' });

  const { stdout } = await runCli(companion, 'device', 'list');
  expect(stdout).toContain('Phone 2');
  expect(stdout).not.toContain('\u001B');
  await readJson(companion, 'device', 'revoke', 'phone');
  await waitForStatus(host, 'revoked');
  expect(await readJson(companion, 'status')).toMatchObject({
    port: companion.port,
    deviceCount: 2,
  });
});

test('agent add registers an ACP command with a relative script path, which then receives prompts', async () => {
  const companion = await startTestCompanion();
  const { command, args } = getScriptedAgentCommand(companion.agentStateDirectory);
  symlinkSync(args[0], join(companion.homeDirectory, 'agent.ts'));
  const { agent } = await readJson(
    companion,
    'agent',
    'add',
    'My agent',
    '--',
    command,
    '--no-warnings',
    ...args.with(0, 'agent.ts'),
  );

  const session = await companion.createSession('Custom', { agentId: agent.id });
  await companion.request('user.message', { sessionId: session.id, text: 'hello' });
  await expect.poll(companion.agent.getPromptTexts).toEqual(['hello']);

  await readJson(companion, 'agent', 'remove', 'My agent');
  expect((await runCli(companion, 'agent', 'list')).stdout).not.toContain('My agent');
});

test('diagnose gives a remedy for each problem and fails on an error', async () => {
  const companion = await startTestCompanion();
  for (const name of ['git', 'spd-say', 'say', 'systemd-inhibit', 'caffeinate'])
    companion.installProgram(name, 'exit 1');

  const { exitCode, stdout } = await runCli(companion, 'diagnose', '--json');

  const findings = Object.fromEntries(
    JSON.parse(stdout).findings.map((finding) => [finding.name, finding]),
  );
  const remedy = expect.any(String);
  expect(findings).toMatchObject({
    Node: { status: 'ok' },
    git: { status: 'error', remedy },
    Chromium: { status: 'ok' },
    'Speech voices': { status: 'warning', remedy },
    'Keep awake': { status: 'warning', remedy },
    'Device port': { detail: `listening on ${companion.port}` },
    Addresses: { status: 'warning', remedy },
    'Demo agent': { status: 'ok' },
    Database: { status: 'ok' },
    Backup: { status: 'ok', detail: 'none yet' },
  });
  expect(exitCode).toBe(1);
});

test.each([
  [['status'], 'No companion is running'],
  [['start', '--port', '70000'], 'Expected an integer from 0 to 65535'],
  [['start', '--public-origin', 'http://desk.example'], 'Expected an https:// address'],
])('%j fails and names the cause', async (args, message) => {
  const companion = await startTestCompanion();
  await companion.stop();
  expect(await runCli(companion, ...args)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
