import { startTcpProxy } from '../dev/network/tcp-proxy.ts';
import { createTestCompanion } from '../dev/test-companion/index.ts';
import { PROTOCOL_VERSION } from '@voice-coding/protocol';
import { expect, openSession, test as baseTest } from './fixtures/index.ts';
import { readStoredText } from './fixtures/stored-text.ts';

const test = baseTest.extend({
  async otherCompanion({ companionOptions }, use) {
    const otherCompanion = await createTestCompanion(companionOptions);
    await use(otherCompanion);
    await otherCompanion.close();
  },
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getPairingHeading = (page) => page.getByRole('heading', { name: 'Pair with your desktop' });

async function pairWithPort(page, companion, port) {
  await page.goto(`/pair?host=127.0.0.1:${port}&pin=${await companion.createPin()}`);
  await getButton(page, 'Pair').click();
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
}

async function editAddress(page, address) {
  await page.goto('/settings');
  await getButton(page, 'Edit address').click();
  await page.getByRole('textbox', { name: 'Desktop address' }).fill(address);
  await getButton(page, 'Save').click();
}

test('a new address of the same companion connects without a PIN', async ({ page, companion }) => {
  const session = await companion.createSession();
  const previousListener = await startTcpProxy(companion.port);
  await pairWithPort(page, companion, previousListener.port);
  await previousListener.close();
  await expect(page.getByRole('alert')).toContainText('Reconnecting…');

  await editAddress(page, `127.0.0.1:${companion.port}`);

  await expect(page.getByRole('group', { name: 'Paired desktops' })).toContainText('Connected');
  await expect(getButton(page, 'Unpair')).toHaveCount(1);
  await openSession(page, companion, session);
});

test('a companion with other keys gets no queued message, and the app returns to Pairing', async ({
  page,
  companion,
  otherCompanion,
}) => {
  const previousListener = await startTcpProxy(companion.port);
  await pairWithPort(page, companion, previousListener.port);
  await openSession(page, companion, await companion.createSession());
  await previousListener.close();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('queued request');
  await getButton(page, 'Send').click();
  // The composer's draft has the same text, but no `text` field.
  await expect.poll(() => readStoredText(page)).toMatch(/text\W+queued request/);
  const otherHostFrames = [];
  page.on('websocket', (socket) => {
    if (new URL(socket.url()).port !== String(otherCompanion.port)) return;
    socket.on('framesent', ({ payload }) => otherHostFrames.push(String(payload)));
  });

  await editAddress(page, `127.0.0.1:${otherCompanion.port}`);

  await expect(getPairingHeading(page)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('doesn’t recognize this device');
  expect(otherHostFrames.join()).toContain('hello');
  expect(otherHostFrames.join()).not.toContain('"box"');

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit address').click();
  await page.getByRole('textbox', { name: 'Desktop address' }).fill(`127.0.0.1:${companion.port}`);
  await page.keyboard.press('Enter');
  await expect.poll(companion.agent.getPromptTexts).toEqual(['queued request']);
});

test('a newer companion asks for an app update, keeps the pairing and is not retried', async ({
  pairedPage: page,
}) => {
  let socketCount = 0;
  let isCompanionNewer = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socketCount += 1;
    const server = socket.connectToServer();
    server.onMessage((message) => {
      const mismatch = JSON.stringify({ error: 'version_mismatch', v: PROTOCOL_VERSION + 1 });
      socket.send(
        isCompanionNewer ? String(message).replace(/\{"proof":"[^"]*"\}/, mismatch) : message,
      );
    });
  });
  await page.clock.install();
  await page.reload();

  await expect(page.getByRole('alert')).toContainText('Update this app');
  await page.clock.runFor('02:00');
  expect(socketCount).toBe(1);

  isCompanionNewer = false;
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Reload').click()]);
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('two hosts are listed together, and unpairing the last returns to Pairing', async ({
  pairedPage: page,
  companion,
  otherCompanion,
}) => {
  await pairWithPort(page, otherCompanion, otherCompanion.port);
  await expect(page.getByRole('button', { name: companion.project.name })).toHaveCount(2);
  await getButton(page, 'Settings').click();

  for (const unpairedCompanion of [companion, otherCompanion]) {
    await getButton(page, 'Unpair').first().click();
    await getButton(page.getByRole('dialog'), 'Unpair').click();
    await expect.poll(() => unpairedCompanion.request('device.list', {})).toEqual({ devices: [] });
  }

  await expect(getPairingHeading(page)).toBeVisible();
});

test('a revoked device returns to Pairing and can pair again', async ({
  page,
  companion,
  session,
}) => {
  const { devices } = await companion.request('device.list', {});
  await companion.request('device.revoke', { deviceId: devices[0].id });
  await expect(getPairingHeading(page)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('has ended this pairing');

  await page.getByRole('textbox', { name: 'PIN' }).fill(await companion.createPin());
  await getButton(page, 'Pair').click();

  await page.getByRole('button', { name: companion.project.name }).click();
  await expect(page.getByRole('button', { name: `${session.label}, Idle` })).toBeVisible();
});

test('a new pairing and a new agent are announced', async ({ pairedPage: page, companion }) => {
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await companion.pairClient({ deviceName: 'Tablet' });
  await expect(page.getByRole('status')).toContainText('“Tablet” was paired');

  await companion.request('agent.add', { name: 'Custom', command: process.execPath, args: [] });
  await expect(page.getByRole('status')).toContainText('The agent “Custom” was added');
});

test('voice settings survive a restart, and the speech rate stops at its limit', async ({
  pairedPage: page,
}) => {
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('switch', { name: 'Chime' }).click();
  await page.getByRole('switch', { name: 'Spoken summaries' }).press('Enter');
  await getButton(page, 'Slower').click({ clickCount: 5 });
  await expect(getButton(page, 'Slower')).toBeDisabled();
  await expect.poll(() => readStoredText(page)).toMatch(/speechRate\W+0\.5\b/);

  await page.reload();

  await expect(page.getByRole('radio', { name: 'High' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Chime' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Spoken summaries' })).not.toBeChecked();
  await expect(page.getByRole('group', { name: 'Speech rate' })).toContainText('0.5×');
});
