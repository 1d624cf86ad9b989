import { once } from 'node:events';
import { createServer } from 'node:net';
import { systemClock } from '@voice-coding/protocol';
import { expect, test } from './fixtures/index.ts';

const getAddressField = (page) => page.getByRole('textbox', { name: 'Desktop address' });
const getPinField = (page) => page.getByRole('textbox', { name: 'PIN' });
const getProjectsHeading = (page) => page.getByRole('heading', { name: 'Projects' });
const getWrongPin = (pin) => (pin === '000000' ? '111111' : '000000');

async function submitPairingForm(page, pin, address?) {
  if (address !== undefined) await getAddressField(page).fill(address);
  await getPinField(page).fill(pin);
  await page.getByRole('button', { name: 'Pair', exact: true }).click();
}

/** Accepts connections and never responds. */
async function startUnresponsiveServer() {
  const server = createServer((socket) => socket.on('error', () => socket.destroy()).resume());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { address: `127.0.0.1:${server.address().port}`, close: () => server.close() };
}

test('acceptance 1: the correct PIN opens Projects and lists the host in Settings', async ({
  page,
  companion,
}) => {
  const pageAddress = new URL(companion.webUrl).host;
  await page.goto('/');
  await expect(getAddressField(page)).toHaveValue(pageAddress);

  await submitPairingForm(page, await companion.createPin());

  await expect(getProjectsHeading(page)).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Settings' }).click();
  const hosts = page.getByRole('group', { name: 'Paired desktops' });
  await expect(hosts).toContainText(pageAddress);
  await expect(hosts).toContainText('Connected');
});

test('acceptance 2: five wrong PINs lock pairing with a 5-minute countdown', async ({
  page,
  companion,
}) => {
  const wrongPin = getWrongPin(await companion.createPin());
  await page.clock.install();
  await page.goto('/');
  for (const remaining of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await submitPairingForm(page, wrongPin);
    await expect(page.getByRole('alert')).toHaveText(`Wrong PIN. ${remaining} remaining.`);
  }

  await submitPairingForm(page, wrongPin);

  await expect(page.getByRole('alert')).toContainText('Pairing is locked');
  await expect(page.getByRole('timer')).toHaveText(/Try again in (5:00|4:[3-5]\d)/);
  await expect(page.getByRole('button', { name: 'Pair', exact: true })).toBeDisabled();
  await page.clock.fastForward('02:00');
  await expect(page.getByRole('timer')).toHaveText(/Try again in 2:[3-5]\d/);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Pairing is locked');
  await page.clock.fastForward('03:01');
  await expect(page.getByRole('button', { name: 'Pair', exact: true })).toBeEnabled();
});

test('an invalid address shows a field error and uses no PIN attempt', async ({
  page,
  companion,
}) => {
  const pin = await companion.createPin();
  await page.goto('/');
  const expectedErrors = { '': /empty/, ':7000': /missing/, 'localhost:70000': /port/ };
  for (const [address, expectedError] of Object.entries(expectedErrors)) {
    await submitPairingForm(page, getWrongPin(pin), address);
    await expect(getAddressField(page)).toHaveAccessibleDescription(expectedError);
  }

  await submitPairingForm(page, getWrongPin(pin), `  ${companion.webUrl}/ `);
  await expect(getPinField(page)).toHaveAccessibleDescription(/4 attempts remaining/);
  await submitPairingForm(page, `${pin.slice(0, 3)} ${pin.slice(3)}`);
  await expect(getProjectsHeading(page)).toBeVisible();
});

test.describe(() => {
  let clockOffsetMs = 0;
  test.use({
    companionOptions: { clock: { ...systemClock, now: () => Date.now() + clockOffsetMs } },
  });

  test('each failed attempt names its cause and keeps the address', async ({ page, companion }) => {
    const closedServer = await startUnresponsiveServer();
    const unresponsiveServer = await startUnresponsiveServer();
    closedServer.close();
    await page.goto('/');
    for (const { address } of [closedServer, unresponsiveServer]) {
      await submitPairingForm(page, '123456', address);
      await expect(page.getByRole('alert')).toContainText(`${address} is unreachable`);
      await expect(getAddressField(page)).toHaveValue(address);
    }
    unresponsiveServer.close();

    const pin = await companion.createPin();
    await submitPairingForm(page, getWrongPin(pin), companion.webUrl);
    await expect(page.getByRole('alert')).toContainText('4 attempts remaining');
    clockOffsetMs = 121_000;
    await submitPairingForm(page, pin);
    await expect(page.getByRole('alert')).toContainText('This PIN has expired');
    await expect(getAddressField(page)).toHaveValue(companion.webUrl);
  });
});

test('a companion that stopped after serving the page is reported as unreachable', async ({
  page,
  companion,
}) => {
  await page.goto('/');
  await expect(getPinField(page)).toBeVisible();
  await companion.stop();

  await submitPairingForm(page, '123456');
  await expect(page.getByRole('alert')).toContainText('is unreachable');

  await companion.start();
  await submitPairingForm(page, await companion.createPin());
  await expect(getProjectsHeading(page)).toBeVisible();
});

test('a pairing link fills the form and pairs only after confirmation', async ({
  page,
  companion,
}) => {
  const pin = await companion.createPin();
  const address = `127.0.0.1:${companion.port}`;
  await page.goto(`/pair?${new URLSearchParams({ host: address, pin })}`);

  await expect(getAddressField(page)).toHaveValue(address);
  await expect(getPinField(page)).toHaveValue(pin);
  expect((await companion.request('device.list', {})).devices).toEqual([]);

  await getPinField(page).press('Enter');
  await expect(getProjectsHeading(page)).toBeVisible();
});

test('the desktop token pairs one window and leaves the URL', async ({
  page,
  companion,
  browser,
}) => {
  const { token } = await companion.request('pairing.createToken', {});
  const url = `${companion.webUrl}/#token=${encodeURIComponent(token)}`;
  await page.goto(url);
  await expect(page.getByRole('button', { name: 'Desktop', exact: true })).toBeVisible();
  await expect(page).toHaveURL('/');

  const secondPage = await browser.newPage();
  await secondPage.goto(url);
  await expect(secondPage.getByRole('alert')).toContainText('This link no longer works');
  await expect(getPinField(secondPage)).toBeVisible();
  await secondPage.close();
});
