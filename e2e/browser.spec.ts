import { once } from 'node:events';
import { createServer } from 'node:http';
import { AxeBuilder } from '@axe-core/playwright';
import { PNG } from 'pngjs';
import { openFakeWebView } from '../dev/network/fake-web-view.ts';
import { startTestSite } from '../dev/network/test-site.ts';
import { test as baseTest, expect, TABLET_VIEWPORT } from './fixtures/index.ts';

const RED = [255, 45, 45];
const BLUE = [30, 107, 255];
const WHITE = [255, 255, 255];

const DIALOG_PAGE = `<html style="height: 100%"><h1>Orders</h1><script>
  onclick = () => (location.hash = confirm('Rename <b>this</b> order?') && prompt('Name?', 'Ada'));
</script>`;

const LONG_PROMPT_PAGE = `<html style="height: 100%"><script>
  onclick = () => (location.hash = prompt('Read these terms. '.repeat(100), 'Ada'));
</script>`;

const test = baseTest.extend({
  async origin({ chat }, use) {
    await expect(chat.input).toBeVisible();
    const site = await startTestSite({ '/dialogs': DIALOG_PAGE, '/terms': LONG_PROMPT_PAGE });
    await use(site.origin);
    site.close();
  },
});

const getAddressField = (page) => page.getByRole('textbox', { name: 'Address' });
const getScreencast = (page) => page.getByRole('application', { name: 'Web page' });

async function openAddress(page, address) {
  await page.getByRole('tab', { name: 'Browser' }).click();
  await getAddressField(page).fill(address);
  await getAddressField(page).press('Enter');
}

/** Waits until the desktop's page has the size of the panel, so that one point is one CSS pixel. */
async function waitForScreencast(page) {
  await expect(getScreencast(page)).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(async () => (await getScreencast(page).boundingBox()).height)
    .toBeGreaterThan(400);
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
}

async function drawLine(page, penName, y) {
  await page.getByRole('radio', { name: penName }).click();
  const canvas = await page.getByRole('img', { name: 'Drawing canvas' }).boundingBox();
  await page.mouse.move(canvas.x + canvas.width * 0.2, canvas.y + canvas.height * y);
  await page.mouse.down();
  await page.mouse.move(canvas.x + canvas.width * 0.6, canvas.y + canvas.height * y, { steps: 4 });
  await page.mouse.up();
}

test('acceptance 10: only the first message carries the annotated image', async ({
  page,
  companion,
  chat,
  origin,
}) => {
  await openAddress(page, `${origin}/cart`);
  await waitForScreencast(page);
  await page.getByRole('button', { name: 'Draw' }).click();
  await drawLine(page, 'Red', 0.5);
  await drawLine(page, 'Green', 0.7);
  await page.getByRole('button', { name: 'Undo' }).click();
  await drawLine(page, 'Blue', 0.9);
  await page.getByRole('button', { name: 'Send with the next message' }).click();
  await expect(page.getByRole('button', { name: 'Remove Annotated snapshot' })).toBeVisible();

  await companion.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await chat.sendMessage('move this');
  await chat.sendMessage('next');
  await companion.start();
  await expect
    .poll(() => companion.agent.getPrompts().map(({ images }) => images.length))
    .toEqual([1, 0]);
  await expect(
    chat.getBubbles('You').filter({ has: page.getByRole('img', { name: 'Annotated snapshot' }) }),
  ).toHaveText(/move this/);

  const [{ text, images }] = companion.agent.getPrompts();
  expect(text).toContain(`${origin}/cart`);
  const { width, height, data } = PNG.sync.read(Buffer.from(images[0].data, 'base64'));
  function getPixel(x, y) {
    const offset = (Math.round(y * height) * width + Math.round(x * width)) * 4;
    return [...data.subarray(offset, offset + 3)];
  }
  expect([0.17, 0.2, 0.6, 0.63].map((x) => getPixel(x, 0.5))).toEqual([WHITE, RED, RED, WHITE]);
  expect([0.48, 0.52, 0.7, 0.9].map((y) => getPixel(0.4, y))).toEqual([WHITE, WHITE, WHITE, BLUE]);
  const headingPixels = data.subarray(0, data.length / 5);
  expect(headingPixels.some((channel) => channel < 50)).toBe(true);
});

test("pointer, key and scroll input reach the desktop's page", async ({ page, origin }) => {
  await openAddress(page, origin.replace('http://', ''));
  await waitForScreencast(page);
  await getScreencast(page).click({ position: { x: 25, y: 80 } });
  await expect(getAddressField(page)).toHaveValue(`${origin}/cart`);
  await page.getByRole('button', { name: 'Previous page' }).click();
  await expect(getAddressField(page)).toHaveValue(`${origin}/`);
  await waitForScreencast(page);

  await getScreencast(page).click({ position: { x: 25, y: 20 } });
  await page.keyboard.type('teax');
  await page.keyboard.press('Backspace');
  await page.mouse.wheel(0, 400);
  await expect(getAddressField(page)).toHaveValue(`${origin}/#scrolled`);
  await page.getByRole('button', { name: 'Show keyboard' }).click();
  await page.getByRole('textbox', { name: 'Text for the page' }).fill('pot');
  await page.getByRole('button', { name: 'Enter' }).click();
  await expect(getAddressField(page)).toHaveValue(`${origin}/results?query=teapot`);

  await openAddress(page, 'file:///tmp');
  await expect(page.getByText('Only http:// and https:// addresses can be opened.')).toBeVisible();
  await page.getByRole('button', { name: 'Previous page' }).click();
  await expect(getAddressField(page)).toHaveValue(new RegExp(`^${origin}`));
});

test("the user answers the page's dialogs, and a key meant for the page does not", async ({
  page,
  origin,
}) => {
  await openAddress(page, `${origin}/dialogs`);
  await waitForScreencast(page);
  const dialog = page.getByRole('group', { name: 'The page asks' });
  await getScreencast(page).click();
  await expect(dialog).toContainText('Rename <b>this</b> order?');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Reload' })).toBeDisabled();
  await openAddress(page, `${origin}/cart`);
  await expect(page.getByText('Answer the page’s question first.')).toBeVisible();
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await expect(getAddressField(page)).toHaveValue(`${origin}/dialogs#false`);
  await expect(page.getByText('Answer the page’s question first.')).toBeHidden();

  await getScreencast(page).click();
  await dialog.getByRole('button', { name: 'OK' }).click();
  await expect(dialog.getByRole('textbox')).toHaveValue('Ada');
  await page.reload();
  await dialog.getByRole('textbox').fill('Grace');
  const { violations } = await new AxeBuilder({ page })
    .include('[aria-label="The page asks"]')
    .analyze();
  expect(violations).toEqual([]);
  await page.keyboard.press('Enter');
  await expect(getAddressField(page)).toHaveValue(`${origin}/dialogs#Grace`);
  await expect(dialog).toBeHidden();
});

test('offline, the panel keeps typed text and claims nothing, and its error ends on reconnect', async ({
  page,
  companion,
  origin,
}) => {
  await openAddress(page, origin);
  await waitForScreencast(page);
  await page.getByRole('button', { name: 'Show keyboard' }).click();
  const textField = page.getByRole('textbox', { name: 'Text for the page' });
  await textField.fill('teapot');
  await page.getByRole('button', { name: 'Hide keyboard' }).click();
  await page.getByRole('button', { name: 'Show keyboard' }).click();

  await companion.stop();
  await expect(page.getByText('Waiting for your desktop…').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('No page open')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Reload' })).toBeDisabled();
  await textField.press('Enter');
  await expect(textField).toHaveValue('teapot');
  await openAddress(page, `${origin}/cart`);
  const offlineError = page.getByText('Your desktop isn’t connected.');
  await expect(offlineError).toBeVisible();

  await companion.start();
  await expect(page.getByText('No page open')).toBeVisible();
  await expect(offlineError).toBeHidden();
  await expect(getAddressField(page)).toHaveValue(`${origin}/cart`);
});

test('a page that never finishes loading can be reloaded', async ({ page, chat }) => {
  await expect(chat.input).toBeVisible();
  let loadCount = 0;
  const server = createServer(({ url }, response) => {
    if (url === '/') loadCount++;
    response.writeHead(200, { 'Content-Type': 'text/html' }).write('<h1>Compiling</h1>');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await openAddress(page, `127.0.0.1:${server.address().port}`);
  await expect(getScreencast(page)).toBeVisible({ timeout: 60_000 });
  await expect.poll(() => loadCount).toBe(1);
  await page.getByRole('button', { name: 'Restart loading' }).click();
  await expect.poll(() => loadCount).toBe(2);
  server.close().closeAllConnections();
});

test('actions are delegated in both directions', async ({ page, companion, session, origin }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  const sessionId = session.id;
  const phone = await companion.pairClient();
  await openAddress(page, origin);
  await waitForScreencast(page);
  await phone.host.channel.request('browser.run', {
    sessionId,
    action: { name: 'click', target: 'Cart' },
  });
  await expect(getAddressField(page)).toHaveValue(`${origin}/cart`);

  const { calls } = await openFakeWebView(phone.host, sessionId, 'https://shop.example/');
  await expect(page.getByText('The controls above act on the page there.')).toBeVisible();
  await openAddress(page, 'shop.example/cart');
  await expect(getAddressField(page)).toHaveValue('https://shop.example/cart');
  await page.getByRole('button', { name: 'Previous page' }).click();
  await expect.poll(() => calls).toEqual(['navigate https://shop.example/cart', 'goBack']);

  await phone.client.close();
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(
    page.getByText('This page is open on a device that is offline').first(),
  ).toBeVisible();
});

/** Opens a site that answers `/` with `writeBody`, and leaves every other request pending. */
async function openIncompleteSite(page, writeBody) {
  const requestedUrls = [];
  const server = createServer(({ url }, response) => {
    requestedUrls.push(url);
    if (url === '/') writeBody(response.writeHead(200, { 'Content-Type': 'text/html' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await openAddress(page, `127.0.0.1:${server.address().port}`);
  return { server, requestedUrls };
}

test('Draw captures a page that is still loading', async ({ page, chat }) => {
  await expect(chat.input).toBeVisible();
  const { server, requestedUrls } = await openIncompleteSite(page, (response) =>
    response.write(
      '<style>@font-face { font-family: pending; src: url(/font) }</style><h1 style="font-family: pending">Compiling</h1>',
    ),
  );
  await expect(getScreencast(page)).toBeVisible({ timeout: 60_000 });
  await expect.poll(() => requestedUrls).toContain('/font');

  await page.getByRole('button', { name: 'Draw' }).click();

  await expect(page.getByRole('img', { name: 'Drawing canvas' })).toBeVisible();
  server.close().closeAllConnections();
});

test("a long text of the page leaves its dialog's controls in view on a small phone", async ({
  page,
  origin,
}) => {
  await openAddress(page, `${origin}/terms`);
  await waitForScreencast(page);
  await getScreencast(page).click();
  const dialog = page.getByRole('group', { name: 'The page asks' });
  await expect(dialog).toBeVisible();

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(dialog.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  for (const name of ['Cancel', 'OK'])
    await expect(dialog.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
});

test('Draw reports a loading page that has not been painted', async ({ page, chat }) => {
  await expect(chat.input).toBeVisible();
  const { server, requestedUrls } = await openIncompleteSite(page, (response) =>
    response.end('<head><link rel="stylesheet" href="/style.css"></head><h1>Compiling</h1>'),
  );
  await expect.poll(() => requestedUrls, { timeout: 60_000 }).toContain('/style.css');

  await page.getByRole('button', { name: 'Draw' }).click();

  await expect(page.getByText('The page is still loading')).toBeVisible();
  server.close().closeAllConnections();
});
