import { existsSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { subscribeToTerminal } from '@voice-coding/client';
import { MAX_SCROLLBACK_LINES, MAX_TERMINALS_PER_SESSION } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { readProcessTable } from '../../processes/process-table.ts';

function watchTerminal({ channel }, key, acknowledgesOutput = true) {
  const outputs = [];
  const subscription = subscribeToTerminal(channel, key, (output) => {
    outputs.push(output);
    if (acknowledgesOutput) subscription.acknowledge(output.data?.length ?? 0);
  });
  return { outputs, subscription, getText: () => outputs.map(({ data = '' }) => data).join('') };
}

async function launchTerminal(createSession = (companion) => companion.createSession()) {
  const companion = await startTestCompanion();
  const { host } = await companion.pairClient();
  const sessionId = (await createSession(companion)).id;
  const { terminal } = await host.channel.request('terminal.launch', { sessionId, label: 'Shell' });
  const key = { sessionId, terminalId: terminal.id };
  const sendInput = (data) => host.channel.request('terminal.input', { ...key, data });
  const getExitCode = () => host.stores.terminals.getState().get(terminal.id).exitCode;
  return { companion, host, sessionId, key, sendInput, getExitCode };
}

test('a terminal starts in a project directory that is reached through a symbolic link', async () => {
  const { host, key, sendInput } = await launchTerminal(async (companion) => {
    const directory = join(companion.rootDirectory, '项目 démo/app (v2)');
    mkdirSync(directory, { recursive: true });
    const path = join(companion.rootDirectory, 'link');
    symlinkSync(directory, path);
    const { project } = await companion.request('project.add', { path });
    return companion.createSession('Linked', { projectId: project.id });
  });
  const { getText } = watchTerminal(host, key);
  await sendInput('pwd\r');
  await expect.poll(getText).toContain('/项目 démo/app (v2)');
});

test('a second device gets the screen, the label and the exit code', async () => {
  const { companion, host, key, sendInput, getExitCode } = await launchTerminal();
  await host.channel.request('terminal.rename', { ...key, label: 'Build' });
  await host.channel.request('terminal.resize', {
    ...key,
    size: { columnCount: 101, rowCount: 33 },
  });
  await sendInput('stty size; exit 3\r');
  await expect.poll(getExitCode).toBe(3);

  const { host: secondHost } = await companion.pairClient();
  expect([...secondHost.stores.terminals.getState().values()]).toMatchObject([
    { label: 'Build', state: 'exited', exitCode: 3 },
  ]);
  await expect.poll(watchTerminal(secondHost, key).getText).toContain('33 101');
});

test('answers a cursor position query while no device is subscribed', async () => {
  const { companion, sendInput, getExitCode } = await launchTerminal();
  await sendInput(String.raw`stty raw; printf '\033[2;3H\033[6n'; head -c 6 > reply; exit` + '\r');
  await expect.poll(getExitCode).toBe(0);
  expect(readFileSync(join(companion.projectDirectory, 'reply'), 'utf8')).toBe('\x1b[2;3R');
});

test("the screen includes a program's hidden cursor and mouse encoding", async () => {
  const { host, key, sendInput, getExitCode } = await launchTerminal();
  await sendInput(String.raw`printf '\033[?25l\033[?1002;1006h'; exit` + '\r');
  await expect.poll(getExitCode).toBe(0);
  await expect.poll(watchTerminal(host, key).getText).toContain('\x1b[?1002h\x1b[?25l\x1b[?1006h');
});

test('a subscriber gets recent lines, and at most the scrollback limit on request', async () => {
  const { host, key, sendInput, getExitCode } = await launchTerminal();
  await sendInput('seq 200000; sleep 1; exit\r');
  await expect.poll(getExitCode).toBe(0);

  const { outputs, subscription, getText } = watchTerminal(host, key);
  await expect.poll(getText).toContain('200000');
  expect(outputs).toMatchObject([{ kind: 'screen', hasOlderLines: true }]);
  expect(getText()).not.toContain('199000');

  subscription.loadOlderLines();
  await expect.poll(getText).toContain(String(200_000 - MAX_SCROLLBACK_LINES));
  expect(getText()).not.toContain(String(200_000 - MAX_SCROLLBACK_LINES - 100));
});

test('a flood sends a stalled subscriber a bounded amount, and then the current screen', async () => {
  const { companion, host, key, sendInput, getExitCode } = await launchTerminal();
  const stalledClient = watchTerminal((await companion.pairClient()).host, key, false);
  const responsiveClient = watchTerminal(host, key);
  await expect.poll(() => stalledClient.outputs).not.toEqual([]);
  // A flood can be skipped whole, so this output, which fits the window, stays unacknowledged.
  await sendInput('seq 5000\r');
  await expect.poll(stalledClient.getText).toContain('4999');
  await sendInput('seq 60000; echo end$((1+1))\r');
  await expect.poll(() => responsiveClient.getText().slice(-100)).toContain('end2');
  await sendInput('exit\r');
  await expect.poll(getExitCode).toBe(0);

  expect(stalledClient.getText().length).toBeLessThan(140_000);
  stalledClient.subscription.acknowledge(stalledClient.getText().length);
  await expect
    .poll(() => stalledClient.outputs.at(-1))
    .toMatchObject({ kind: 'screen', data: expect.stringContaining('end2') });
});

test('a subscriber with nothing to acknowledge gets the end of a sudden flood', async () => {
  const { host, key, sendInput } = await launchTerminal();
  const { getText } = watchTerminal(host, key);
  await sendInput("head -c 5000000 /dev/zero | tr '\\0' x; echo end$((1+1))\r");
  await expect.poll(getText).toContain('end2');
});

test('a screen that is read during output continues with exactly the output after it', async () => {
  const { host, key, sendInput } = await launchTerminal();
  const { outputs, subscription, getText } = watchTerminal(host, key);
  await sendInput('i=0; while [ $i -lt 300 ]; do /bin/echo "line$i;"; i=$((i+1)); done\r');
  await expect
    .poll(() => {
      subscription.loadOlderLines();
      return getText();
    })
    .toContain('line299;');

  let displayedText = '';
  for (const { kind, data } of outputs) {
    displayedText = kind === 'screen' ? data : displayedText + data;
    const lineNumbers = (displayedText.match(/(?<=line)\d+(?=;)/g) ?? []).map(Number);
    expect(lineNumbers).toEqual([...lineNumbers.keys()]);
  }
});

test('a terminal has its screen after another one, or the last one, was closed', async () => {
  const { host, sessionId, key: firstKey } = await launchTerminal();
  async function runShell(afterLaunch) {
    const { terminal } = await host.channel.request('terminal.launch', {
      sessionId,
      label: 'Next',
    });
    const key = { sessionId, terminalId: terminal.id };
    await afterLaunch?.();
    await host.channel.request('terminal.input', { ...key, data: 'echo sum$((1+1))\r' });
    await expect.poll(watchTerminal(host, key).getText).toContain('sum2');
    await host.channel.request('terminal.close', key);
  }

  await runShell(() => host.channel.request('terminal.close', firstKey));
  await runShell();
});

test('/clear erases a command that was typed and not run', async () => {
  const { companion, host, sessionId, sendInput, getExitCode } = await launchTerminal();
  const eventTypes = [];
  host.channel.onEvent(({ type }) => eventTypes.push(type));
  await sendInput('touch typed; ');
  await host.channel.request('user.message', { sessionId, text: '/clear' });
  await expect.poll(() => eventTypes).toContain('session.cleared');
  await sendInput('exit 4\r');
  await expect.poll(getExitCode).toBe(4);
  expect(existsSync(join(companion.projectDirectory, 'typed'))).toBe(false);
});

test.each(['session.delete', 'terminal.close'])(
  '%s ends a child that ignores SIGTERM and SIGHUP',
  async (commandType) => {
    const { host, key, sendInput } = await launchTerminal();
    const { getText } = watchTerminal(host, key);
    await sendInput(`sh -c 'trap "" TERM HUP; echo pid=$$; exec sleep 600' &\r`);
    await expect.poll(getText).toMatch(/pid=\d+\r/);
    const pid = Number(/pid=(\d+)/.exec(getText())[1]);
    const listProcessIds = async () =>
      (await readProcessTable(process.env)).map((entry) => entry.pid);
    expect(await listProcessIds()).toContain(pid);

    await host.channel.request(commandType, key);
    await expect.poll(listProcessIds).not.toContain(pid);
    expect(host.stores.terminals.getState().size).toBe(0);
  },
);

test('refuses terminals past the limit, also when launched concurrently', async () => {
  const { host, sessionId } = await launchTerminal();
  const launches = await Promise.allSettled(
    Array.from({ length: MAX_TERMINALS_PER_SESSION }, () =>
      host.channel.request('terminal.launch', { sessionId, label: 'Shell' }),
    ),
  );
  expect(launches.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'limit_exceeded' } },
  ]);
  expect(host.stores.terminals.getState().size).toBe(MAX_TERMINALS_PER_SESSION);
});

test('rejects input whose sessionId is that of another session in the same directory', async () => {
  const { companion, host, key } = await launchTerminal();
  const sessionId = (await companion.createSession('Other')).id;
  await expect(
    host.channel.request('terminal.input', { ...key, sessionId, data: 'x' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
