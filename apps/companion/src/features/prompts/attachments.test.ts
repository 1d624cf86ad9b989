import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@voice-coding/protocol';
import { beforeEach, expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

const createFile = (name, content) => ({
  kind: 'file',
  name,
  data: Buffer.from(content).toString('base64'),
});
const photo = {
  kind: 'image',
  name: 'a.jpg',
  mimeType: 'image/jpeg',
  data: 'AAAA',
  thumbnail: 'BBBB',
};
const drawing = {
  kind: 'drawing',
  mimeType: 'image/png',
  data: 'CCCC',
  pageUrl: 'http://localhost/cart',
};

let companion, session, attachmentDirectory;

beforeEach(async () => {
  companion = await startTestCompanion();
  session = await openSession(companion);
  attachmentDirectory = join(companion.dataDirectory, 'attachments');
});

const listSavedPaths = () =>
  [...companion.agent.getPromptTexts()[0].matchAll(/saved as (.+)\)$/gm)].map(([, path]) => path);

async function getThumbnail(messageId, index) {
  const { sessionId } = session;
  return (await session.request('attachment.getThumbnail', { sessionId, messageId, index })).data;
}

test('delivers images in order, small text inline, and other files by path', async () => {
  const binaryContent = Buffer.from([0, 255, 1]);
  const attachments = [
    photo,
    createFile('notes.md', 'größe\n```js\n```'),
    drawing,
    createFile('dump.bin', binaryContent),
    createFile('large.log', 'line\n'.repeat(10_000)),
  ];
  await session.runTurn('', { attachments });

  const [{ text, images }] = companion.agent.getPrompts();
  expect(images.map(({ data }) => data)).toEqual([photo.data, drawing.data]);
  expect(text).toContain('````\ngröße\n```js\n```\n````');
  expect(text).toContain(drawing.pageUrl);
  expect(text).not.toContain('line\nline');
  expect(readFileSync(listSavedPaths()[1])).toEqual(binaryContent);

  const [message] = await session.listMessages();
  expect(message.detail.attachments.slice(0, 4)).toEqual([
    { kind: 'image', name: 'a.jpg' },
    { kind: 'file', name: 'notes.md', byteCount: 17 },
    { kind: 'drawing' },
    { kind: 'file', name: 'dump.bin', byteCount: 3 },
  ]);
  expect(await getThumbnail(message.id, 0)).toBe(photo.thumbnail);
  expect(await getThumbnail(message.id, 2)).toBeNull();
});

test('saves a file of any name in a directory of its own', async () => {
  const names = ['../../up.txt', '..', 'a\\b:c.txt', `${'😀'.repeat(120)}.txt`, 'nul', 'x', 'x'];
  await session.runTurn('look', {
    attachments: names.map((name, index) => createFile(name, String(index))),
  });

  const paths = listSavedPaths();
  expect(paths.map((path) => readFileSync(path, 'utf8')).join('')).toBe('0123456');
  expect(paths.map((path) => relative(attachmentDirectory, path).split('/').length)).toEqual(
    names.map(() => 4),
  );
  expect(basename(paths[3])).toMatch(/😀\.txt$/);
});

test('deletes the files and thumbnails of a withdrawn message and of a deleted session', async () => {
  const { sessionId } = session;
  companion.agent.setScript('first', [{ type: 'wait' }]);
  await session.sendMessage('first', { attachments: [createFile('kept.txt', '')] });
  const { messageId } = await session.sendMessage('second', {
    attachments: [photo, createFile('removed.txt', 'text')],
  });
  expect(await getThumbnail(messageId, 0)).toBe(photo.thumbnail);

  await session.request('prompt.withdraw', { sessionId, messageId });
  expect(await getThumbnail(messageId, 0)).toBeNull();
  expect(
    readdirSync(attachmentDirectory, { recursive: true }).filter((path) => path.endsWith('.txt')),
  ).toEqual([expect.stringMatching(/kept\.txt$/)]);

  await session.request('session.delete', { sessionId });
  await expect.poll(() => existsSync(join(attachmentDirectory, sessionId))).toBe(false);
});

test('refuses attachments past the count or the total size, and stores nothing', async () => {
  const largeFile = createFile('large.bin', Buffer.alloc(MAX_ATTACHMENT_BYTES - 2));
  for (const attachments of [Array(MAX_ATTACHMENT_COUNT + 1).fill(photo), [largeFile, photo]]) {
    const outcome = await companion
      .getCompanion()
      .dispatchCommand(
        'user.message',
        { sessionId: session.sessionId, text: 'look', attachments },
        { role: 'device', commandId: 'refused' },
      );
    expect(outcome.error.code).toBe('limit_exceeded');
  }
  expect(existsSync(attachmentDirectory)).toBe(false);
});
