import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnSync } from 'node:child_process';
import { startTcpProxy } from '../dev/network/tcp-proxy.ts';
import { expect, openSession, pairPage, TABLET_VIEWPORT, test } from './fixtures/index.ts';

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

  proxy.cut();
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

test('D2: /clear empties the terminal input', async ({ page, chat }) => {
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

test('T2: only committed text of an input method reaches the terminal', async ({
  page,
  session,
}) => {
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

test('H3: neither a reconnect nor a layout change replays 200,000 lines', async ({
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

  proxy.cut();
  await companion.request('terminal.input', {
    sessionId: session.id,
    terminalId: terminal.id,
    data: 'seq 200000; touch done\r',
  });
  await expect.poll(() => existsSync(join(session.workDir, 'done'))).toBe(true);
  proxy.restore();
  await page.getByRole('tab', { name: 'Terminal' }).click();
  const output = page.getByRole('group', { name: 'Output of Build' });
  await expect(output).toContainText('199999');
  await page.getByRole('button', { name: 'Layout' }).click();
  await page.getByRole('menuitem', { name: 'Side by side' }).click();
  await expect(output).toContainText('199999');
  expect(receivedLength).toBeLessThan(200_000);
  await proxy.close();
});
