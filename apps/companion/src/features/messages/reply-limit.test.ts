import { join } from 'node:path';
import { MAX_REPLY_LENGTH } from '@voice-coding/protocol';
import SqliteDatabase from 'better-sqlite3';
import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { limitReplyText, MAX_READABLE_TEXT_BYTES, TRUNCATION_NOTICE } from './reply-limit.ts';

/** Replaces the leading run of `x` with its length, which keeps a failure's diff short. */
const abbreviateText = ({ text }) => text.replace(/^x+/, (run) => run.length);
const TRUNCATED_TEXT = `${MAX_REPLY_LENGTH}${TRUNCATION_NOTICE}`;

test('truncates a reply at MAX_REPLY_LENGTH, and stores the next reply whole', async () => {
  const companion = await startTestCompanion();
  companion.agent.setScript('', [
    { type: 'reply', text: 'x'.repeat(2 * MAX_REPLY_LENGTH), chunkLength: 300_000 },
    { type: 'reply', text: 'Done.' },
  ]);
  const session = await openSession(companion);
  expect(await session.runTurn('go')).toBe('Done.');
  expect((await session.listMessages()).map(abbreviateText)).toEqual([TRUNCATED_TEXT, 'Done.']);
});

test('accepts a reply of exactly MAX_REPLY_LENGTH, and splits no surrogate pair', () => {
  expect(limitReplyText('ab', MAX_REPLY_LENGTH - 2)).toBe('ab');
  expect(limitReplyText('c', MAX_REPLY_LENGTH)).toBe(TRUNCATION_NOTICE);
  expect(limitReplyText('a𠮷', MAX_REPLY_LENGTH - 2)).toBe(`a…${TRUNCATION_NOTICE}`);
});

test.each([
  { isComplete: false, length: 3 * MAX_REPLY_LENGTH, expected: TRUNCATED_TEXT },
  { isComplete: true, length: MAX_READABLE_TEXT_BYTES + 1, expected: TRUNCATED_TEXT },
  { isComplete: true, length: MAX_REPLY_LENGTH + 1, expected: `${MAX_REPLY_LENGTH + 1}` },
])(
  'starts with a stored reply of length $length and isComplete $isComplete',
  async ({ isComplete, length, expected }) => {
    const companion = await startTestCompanion();
    const { id: sessionId } = await companion.createSession();
    await companion.stop();
    const database = new SqliteDatabase(join(companion.dataDirectory, 'companion.sqlite'));
    const detail = JSON.stringify({ kind: 'reply', isComplete });
    database
      .prepare(
        `INSERT INTO messages (id, session_id, position, role, text, spoken, created_at, detail, stage)
       VALUES ('reply', ?, 0, 'agent', ?, 0, 0, ?, ?)`,
      )
      .run(sessionId, isComplete ? 'x'.repeat(length) : '', detail, isComplete ? 'final' : 'open');
    const chunkLength = length / 96;
    const insertChunk = database.prepare("INSERT INTO reply_chunks VALUES ('reply', ?, ?)");
    for (let offset = 0; !isComplete && offset < length; offset += chunkLength)
      insertChunk.run(offset + chunkLength, Buffer.from('x'.repeat(chunkLength), 'utf16le'));
    database.close();
    await companion.start();

    const { messages } = await companion.request('message.list', { sessionId, limit: 1 });
    expect(messages.map(abbreviateText)).toEqual([expected]);
    expect(messages[0].detail.isComplete).toBe(true);
  },
);
