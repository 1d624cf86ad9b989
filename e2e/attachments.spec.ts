import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@voice-coding/protocol';
import { PNG } from 'pngjs';
import { expect, openSession, test } from './fixtures/index.ts';
import { readStoredText } from './fixtures/stored-text.ts';

function createPng(name, width, height, { isNoise = false } = {}) {
  const png = new PNG({ width, height });
  if (isNoise) randomBytes(png.data.length).copy(png.data);
  else png.data.fill(Buffer.from([30, 120, 200, 255]));
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

const createTextFile = (name, text) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});
const getRemoveButtons = (page) =>
  page.getByRole('group', { name: 'Attachments' }).getByRole('button', { name: /^Remove / });

async function chooseFiles(page, source, files) {
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: source }).click();
  await (await fileChooser).setFiles(files);
}

function createDataTransfer(page, { name, mimeType, buffer }, textsByType = {}) {
  return page.evaluateHandle(
    ({ bytes, name, type, textsByType }) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], name, { type }));
      for (const entry of Object.entries(textsByType)) dataTransfer.setData(...entry);
      return dataTransfer;
    },
    { bytes: [...buffer], name, type: mimeType, textsByType },
  );
}

const pasteData = (input, clipboardData) =>
  input.evaluate(
    (element, clipboardData) =>
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true })),
    clipboardData,
  );

test('scales photos down, and delivers them with a file after an offline reload', async ({
  page,
  companion,
  session,
  chat,
  pairDevice,
}) => {
  await chooseFiles(page, 'Photos', [
    createPng('screen.png', 1000, 3136),
    createPng('removed.png', 8, 8),
    createPng('photo.png', 800, 600, { isNoise: true }),
  ]);
  await expect(getRemoveButtons(page)).toHaveCount(3);
  await chooseFiles(page, 'Files', [createTextFile('crash.log', 'segfault at 4821')]);
  await expect(getRemoveButtons(page)).toHaveCount(4);
  await page.getByRole('button', { name: 'Remove removed.png' }).click();

  await companion.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await chat.sendMessage('what broke?');
  await expect(chat.getBubbles('You')).toContainText('Waiting for connection');
  await expect(chat.getBubbles('You').locator('img')).toHaveCount(2);
  await expect.poll(() => readStoredText(page)).toContain('.image.');
  await page.goto('about:blank');
  await companion.start();
  await page.goBack();

  await expect.poll(companion.agent.getPrompts).toHaveLength(1);
  const [{ text, images }] = companion.agent.getPrompts();
  expect(images.map(({ mimeType }) => mimeType)).toEqual(['image/png', 'image/jpeg']);
  const { width, height } = PNG.sync.read(Buffer.from(images[0].data, 'base64'));
  expect([width, height]).toEqual([500, 1568]);
  expect(text).toContain('segfault at 4821');
  expect(readFileSync(/saved as (.+)\)/.exec(text)[1], 'utf8')).toBe('segfault at 4821');

  const otherPage = await pairDevice();
  await openSession(otherPage, companion, session);
  const bubble = otherPage.getByRole('article', { name: 'You' });
  await expect(bubble).toContainText('crash.log');
  await expect(bubble.getByRole('img', { name: 'screen.png' }).locator('img')).toHaveJSProperty(
    'naturalHeight',
    384,
  );

  await bubble.getByRole('button', { name: 'Enlarge screen.png' }).click();
  const enlargedImage = otherPage.getByRole('dialog', { name: 'screen.png' }).locator('img');
  await expect(enlargedImage).toHaveJSProperty('naturalHeight', 384);
  expect((await enlargedImage.boundingBox()).height).toBeGreaterThan(400);
});

test('attaches pasted and dropped files, but not the picture of pasted rich text', async ({
  page,
  companion,
  chat,
}) => {
  const richText = { 'text/plain': 'cell', 'text/html': '<td>cell</td>' };
  await pasteData(
    chat.input,
    await createDataTransfer(page, createPng('cell.png', 8, 8), richText),
  );
  await pasteData(chat.input, await createDataTransfer(page, createPng('pasted.png', 8, 8)));
  await expect(page.getByRole('button', { name: 'Remove pasted.png' })).toBeVisible();
  const dataTransfer = await createDataTransfer(page, createTextFile('empty.txt', ''));
  await chat.input.dispatchEvent('dragover', { dataTransfer });
  await expect(page.getByText('Drop to attach')).toBeVisible();
  await chat.input.dispatchEvent('drop', { dataTransfer });
  await expect(page.getByText('Drop to attach')).toBeHidden();
  await expect(getRemoveButtons(page)).toHaveCount(2);

  await chat.sendButton.click();
  await expect
    .poll(companion.agent.getPrompts)
    .toMatchObject([{ text: expect.stringContaining('empty.txt'), images: [{}] }]);
  await expect(getRemoveButtons(page)).toHaveCount(0);
});

test('names each file that it does not attach, and keeps the others', async ({ page, chat }) => {
  await chat.input.fill('kept');
  await chooseFiles(page, 'Files', [
    createTextFile('large.log', 'x'.repeat(MAX_ATTACHMENT_BYTES + 1)),
    { name: 'damaged.png', mimeType: 'image/png', buffer: Buffer.from('no image') },
    ...Array.from({ length: MAX_ATTACHMENT_COUNT + 2 }, (_, index) =>
      createTextFile(`${index}.txt`, 'text'),
    ),
  ]);
  await expect(page.getByText(/Not attached/)).toHaveText(
    /large\.log.*8 MB.*damaged\.png.*JPEG or PNG.*10\.txt and 1 more.*10 attachments/s,
  );
  await expect(getRemoveButtons(page)).toHaveCount(MAX_ATTACHMENT_COUNT);
  await expect(chat.input).toHaveValue('kept');
});

test('drafts speech while a photo is being scaled, and then sends both', async ({
  page,
  companion,
  chat,
  speech,
}) => {
  await expect(chat.input).toBeVisible();
  await page.evaluate(() => {
    const decodeImage = globalThis.createImageBitmap;
    const { promise, resolve } = Promise.withResolvers();
    globalThis.resumeDecoding = resolve;
    globalThis.createImageBitmap = (blob) => promise.then(() => decodeImage(blob));
  });
  await chooseFiles(page, 'Photos', [createPng('error.png', 8, 8)]);
  await speech.say('Explain this error');
  await speech.waitForSentence('An attachment was not ready');
  await expect(chat.input).toHaveValue('Explain this error');

  await page.evaluate(() => globalThis.resumeDecoding());
  await expect(getRemoveButtons(page)).toHaveCount(1);
  await speech.say('send that');
  await expect
    .poll(companion.agent.getPrompts)
    .toMatchObject([{ text: expect.stringContaining('Explain this error'), images: [{}] }]);
  await expect(getRemoveButtons(page)).toHaveCount(0);
});

test('completes a path at the caret, by keyboard and by tap', async ({ page, companion, chat }) => {
  const suggestions = page.getByRole('group', { name: 'Paths' }).getByRole('button');
  await chat.input.pressSequentially('compare @parser');
  await expect(suggestions).toHaveText([/^parser\.ts/, /^parser\.spec\.ts/]);
  await chat.input.press('ArrowDown');
  await chat.input.press('Enter');
  await expect(chat.input).toHaveValue('compare @src/parser.spec.ts ');

  await chat.input.press('Home');
  await page.keyboard.type(' ');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('@sr');
  await suggestions.filter({ hasText: /^src\/$/ }).click();
  await page.keyboard.type('ind');
  await expect(suggestions).toHaveText([/^index\.ts/]);
  await page.keyboard.press('Tab');
  await expect(chat.input).toHaveValue('@src/index.ts compare @src/parser.spec.ts ');
  await page.keyboard.press('Control+End');
  await page.keyboard.type('@read');
  await expect(suggestions).toHaveText(['README.md']);
  await page.keyboard.press('Escape');
  await page.keyboard.press('Enter');
  await expect
    .poll(companion.agent.getPromptTexts)
    .toEqual(['@src/index.ts compare @src/parser.spec.ts @read']);
});
