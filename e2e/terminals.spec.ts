import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnSync } from 'node:child_process';
import { startTcpProxy } from '../dev/network/tcp-proxy.ts';
import { expect, openSession, pairPage, TABLET_VIEWPORT, test } from './fixtures/index.ts';
import {
  LANDSCAPE_PHONE_INSETS,
  LANDSCAPE_PHONE_VIEWPORT,
  setSafeAreaInsets,
} from './fixtures/viewports.ts';

async function launchShell(page) {
  await page.getByRole('button', { name: 'New terminal' }).click();
  await page.getByRole('menuitem', { name: 'Shell' }).click();
  const output = page.getByRole('group', { name: /^Output of/ }).locator('.xterm-rows');
  const input = page.getByRole('textbox', { name: 'Command' });
  await expect(output).toContainText(/[$#]/);
  async function runCommand(command) {
    await input.fill(command);
    await input.press('Enter');
  }
  return { output, input, runCommand };
}

test('vim keeps its screen across a reconnect and a resize', async ({ page, companion }) => {
  test.skip(
    spawnSync('vim', ['--version']).status !== 0 && !process.env.CI,
    'vim is not installed',
  );
  const proxy = await startTcpProxy(Number(new URL(companion.webUrl).port));
  await pairPage(page, companion, `http://127.0.0.1:${proxy.port}`);
  await openSession(page, companion, await companion.createSession());
  const { output, runCommand } = await launchShell(page);
  await runCommand('vim -u NONE -N notes.txt');
  await expect(output).toContainText('"notes.txt"');
  await page.getByRole('group', { name: 'Output of Shell' }).click();
  await page.keyboard.type('ifirst line');
  await expect(output).toContainText('first line');

  proxy.disconnect();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await page.setViewportSize(TABLET_VIEWPORT);
  proxy.restore();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
  await expect(output).toContainText(/first line.*-- INSERT --/);

  await page.getByRole('button', { name: 'Esc' }).click();
  await expect(output).not.toContainText('-- INSERT --');
  await page.getByRole('button', { name: 'Left arrow' }).click();
  await runCommand('rm:put =&columns | wq');
  await expect(output).toContainText('vim -u NONE');
  const [text, columnCount] = readFileSync(
    join(companion.projectDirectory, 'notes.txt'),
    'utf8',
  ).split('\n');
  expect(text).toBe('first lime');
  expect(Number(columnCount)).toBeGreaterThan(55);
  await proxy.close();
});

test('a terminal is renamed, restored on a second device, and shows its exit code', async ({
  page,
  companion,
  session,
  pairDevice,
}) => {
  const { runCommand } = await launchShell(page);
  await runCommand('echo total $((6*7))');
  await page.getByRole('button', { name: 'Actions for Shell' }).click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Build');
  await page.getByRole('button', { name: 'Save' }).click();

  const secondPage = await pairDevice();
  await openSession(secondPage, companion, session);
  await secondPage.getByRole('button', { name: 'Build' }).click();
  await expect(secondPage.getByRole('group', { name: 'Output of Build' })).toContainText(
    'total 42',
  );

  await runCommand('exit 3');
  await expect(secondPage.getByText('Exited with code 3')).toBeVisible();
  await page.getByRole('button', { name: 'Actions for Build' }).click();
  await page.getByRole('menuitem', { name: 'Close' }).click();
  await expect(secondPage.getByText('No terminals yet')).toBeVisible();
});

test('chat, approvals and Ctrl-C work while yes floods a terminal', async ({
  page,
  companion,
  chat,
}) => {
  companion.agent.setScript('create', [
    { type: 'edit', path: 'new.txt', newText: 'new\n' },
    { type: 'reply', text: 'Created.' },
  ]);
  const { output, input, runCommand } = await launchShell(page);
  await runCommand('yes flood');
  await expect(output).toContainText(/flood\s*flood\s*flood/);

  await page.getByRole('tab', { name: 'Chat' }).click();
  await chat.sendMessage('create it');
  await chat.decideApproval('Approve');
  await expect(chat.getBubbles('Agent')).toHaveText('Created.');

  await page.getByRole('tab', { name: 'Terminal' }).click();
  await page.getByRole('switch', { name: 'Ctrl' }).click();
  await input.press('c');
  await expect(output).toContainText(/[$#]/);
  await runCommand('echo status $?');
  await expect(output).toContainText('status 130');
});

test('a terminal has at least 10 rows on a phone in landscape', async ({ page, chat }) => {
  await expect(chat.input).toBeVisible();
  await page.setViewportSize(LANDSCAPE_PHONE_VIEWPORT);
  await setSafeAreaInsets(page, LANDSCAPE_PHONE_INSETS);
  // The app applies the insets later, which moves the dock.
  await expect
    .poll(async () => (await page.getByRole('button', { name: 'Sessions' }).boundingBox()).x)
    .toBeGreaterThanOrEqual(LANDSCAPE_PHONE_INSETS.left);
  const { output, input, runCommand } = await launchShell(page);
  await runCommand('echo size $(stty size)');
  await expect(output).toContainText(/size 1\d \d+/);
  await expect(input).toBeInViewport({ ratio: 1 });
});

test('the dock scrolls to the tab of the shown terminal', async ({ page, companion, session }) => {
  const launchTerminal = (label) =>
    companion.request('terminal.launch', { sessionId: session.id, label });
  for (const label of ['Dev server', 'Unit tests', 'Type check', 'Database', 'Deployment'])
    await launchTerminal(label);
  await page.getByRole('tab', { name: 'Terminal' }).click();
  const shownTab = page.getByRole('button', { name: /, shown$/ });
  await expect(shownTab).toHaveText('Deployment');
  await expect(shownTab).toBeInViewport({ ratio: 0.95 });

  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Dev server' }).click();
  await expect(shownTab).toHaveText('Dev server');
  await expect(shownTab).toBeInViewport({ ratio: 0.95 });
});

test('Tab completes the text in the command field', async ({ page, session }) => {
  const { output, input, runCommand } = await launchShell(page);
  await runCommand(`exec bash --norc`);
  await expect(output).toContainText('bash-');
  await input.fill(`ls ${session.workDir}/READ`);
  await page.getByRole('button', { name: 'Tab', exact: true }).click();
  await expect(output).toContainText('README.md');
  await expect(input).toHaveValue('');
});

test.describe('with an installed agent CLI', () => {
  const profile = {
    id: 'stub',
    name: 'Stub agent',
    command: 'stub-acp',
    args: [],
    cliCommand: 'stub-cli',
  };
  test.use({ companionOptions: { agentProfiles: [profile] } });

  test("the dock launches it in the session's directory", async ({ pairedPage, companion }) => {
    companion.installProgram('stub-cli', 'test -t 0 && echo "interactive in ${PWD##*/}"; exit 5');
    await openSession(
      pairedPage,
      companion,
      await companion.createSession('Parser', { agentId: 'demo' }),
    );
    await pairedPage.getByRole('button', { name: 'New terminal' }).click();
    await pairedPage.getByRole('menuitem', { name: 'Stub agent' }).click();
    await expect(pairedPage.getByRole('group', { name: 'Output of Stub agent' })).toContainText(
      'interactive in duration-parser',
    );
    await expect(pairedPage.getByText('Exited with code 5')).toBeVisible();
  });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  async function dragOutput(page, distance) {
    const devTools = await page.context().newCDPSession(page);
    const box = await page.getByRole('group', { name: /^Output of/ }).boundingBox();
    const startY = box.y + (box.height - distance) / 2;
    for (const [type, progress] of [
      ['touchStart', 0],
      ['touchMove', 0.5],
      ['touchMove', 1],
    ]) {
      const touchPoints = [{ x: box.x + 100, y: startY + progress * distance }];
      await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('dragging scrolls to earlier output, and scrolls a full-screen program', async ({
    page,
    companion,
    session,
  }) => {
    const sessionId = session.id;
    const { terminal } = await companion.request('terminal.launch', { sessionId, label: 'Build' });
    const runCommand = (command) =>
      companion.request('terminal.input', {
        sessionId,
        terminalId: terminal.id,
        data: `${command}\r`,
      });
    await runCommand('seq 1000; touch done');
    await expect.poll(() => existsSync(join(session.workDir, 'done'))).toBe(true);
    await page.getByRole('tab', { name: 'Terminal' }).click();
    const output = page.locator('.xterm-rows');
    const getTopNumber = async () => Number(await output.locator('div').first().textContent());
    const loadButton = page.getByRole('button', { name: 'Load earlier output' });
    await expect(output).toContainText('999');

    await expect(async () => {
      await dragOutput(page, 400);
      expect(await loadButton.isVisible()).toBe(true);
    }).toPass({ intervals: [0] });
    await loadButton.hover();
    const topNumber = await getTopNumber();
    await loadButton.click();
    await expect(loadButton).toBeHidden();
    await expect.poll(getTopNumber).toBe(topNumber);
    await dragOutput(page, 400);
    await expect.poll(getTopNumber).toBeLessThan(topNumber);

    await runCommand(String.raw`printf '\033[?1049h\033[Hfull%s' screen; cat`);
    await expect(output).toContainText('fullscreen');
    await dragOutput(page, -100);
    await expect(output).toContainText('^[[B^[[B');
    await expect(loadButton).toBeHidden();
  });
});

test('/clear empties the terminal input', async ({ page, chat }) => {
  const { input } = await launchShell(page);
  await input.fill('ls');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('tab', { name: 'Terminal' }).click();
  await expect(input).toHaveValue('ls');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await chat.sendMessage('/clear');
  await page.getByRole('tab', { name: 'Terminal' }).click();
  await expect(input).toHaveValue('');
});

test('only committed text of an input method reaches the terminal', async ({ page, session }) => {
  const { output, input } = await launchShell(page);
  const devTools = await page.context().newCDPSession(page);
  async function composeText() {
    await devTools.send('Input.imeSetComposition', {
      text: 'ceshi',
      selectionStart: 5,
      selectionEnd: 5,
    });
    await devTools.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await devTools.send('Input.insertText', { text: '测试' });
  }

  await page.getByRole('group', { name: 'Output of Shell' }).click();
  await page.keyboard.type('echo >typed.txt ');
  await composeText();
  await expect(output).toContainText('测试');
  await input.click();
  await composeText();
  await expect(input).toHaveValue('测试');
  await input.press('Enter');
  await expect(() =>
    expect(readFileSync(join(session.workDir, 'typed.txt'), 'utf8')).toBe('测试测试\n'),
  ).toPass();
});

test('neither a reconnect at 1 Mbit/s nor a layout change replays 200,000 lines', async ({
  page,
  companion,
}) => {
  const proxy = await startTcpProxy(Number(new URL(companion.webUrl).port));
  let receivedLength = 0;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => (receivedLength += payload.length)),
  );
  await pairPage(page, companion, `http://127.0.0.1:${proxy.port}`);
  const session = await companion.createSession();
  await openSession(page, companion, session);
  const { terminal } = await companion.request('terminal.launch', {
    sessionId: session.id,
    label: 'Build',
  });

  proxy.disconnect();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await companion.request('terminal.input', {
    sessionId: session.id,
    terminalId: terminal.id,
    data: 'seq 200000; touch done\r',
  });
  await expect.poll(() => existsSync(join(session.workDir, 'done'))).toBe(true);
  proxy.shapeLink({ roundTripMs: 0, bitsPerSecond: 1_000_000 });
  proxy.restore();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
  await page.getByRole('tab', { name: 'Terminal' }).click();
  const output = page.getByRole('group', { name: 'Output of Build' });
  await expect(output).toContainText('199999');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name: 'Side by side' }).click();
  await expect(output).toContainText('199999');
  expect(receivedLength).toBeLessThan(200_000);
  await proxy.close();
});

test('a command from the field scrolls to its output', async ({ page, chat }) => {
  await expect(chat.input).toBeVisible();
  const { output, runCommand } = await launchShell(page);
  await runCommand('seq 300; echo end$((1 + 1))');
  await expect(output).toContainText('end2');
  await page.getByRole('group', { name: 'Output of Shell' }).click();
  await page.keyboard.press('Shift+PageUp');
  await page.keyboard.press('Shift+PageUp');
  await expect(output).not.toContainText('end2');

  await runCommand('echo result$((1 + 1))');

  await expect(output).toContainText('result2');
});
