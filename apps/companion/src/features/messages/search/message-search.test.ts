import SqliteDatabase from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { createVirtualClock } from '../../../../../../dev/simulation/virtual-clock.ts';
import { startTestCompanion } from '../../../../../../dev/test-companion/vitest.ts';
import { getDataPaths } from '../../../storage/data-paths.ts';
import { MAX_INDEXED_MESSAGE_BYTES } from './message-indexer.ts';
import { IDLE_TIMEOUT_MS } from './search-worker.ts';

async function startSearchTest(texts) {
  const clock = createVirtualClock();
  const companion = await startTestCompanion({ clock });
  const session = await companion.createSession();
  const database = new SqliteDatabase(getDataPaths(companion.dataDirectory).database);
  onTestFinished(() => void database.close());
  const insert = database.prepare(
    `INSERT INTO messages (id, session_id, position, role, text, spoken, created_at, detail, stage)
     VALUES (?, ?, ?, 'agent', ?, 0, 0, '{"kind":"reply","isComplete":true}', 'final')`,
  );
  for (const [index, text] of texts.entries()) insert.run(`id-${index}`, session.id, index, text);
  return {
    companion,
    clock,
    database,
    async findPositions(query) {
      const { results } = await companion.request('message.search', { query });
      return results.map(({ position }) => position);
    },
  };
}

test('gives the same results before and after indexing, also for a message too long to index', async () => {
  const longText = `${'filler '.repeat(MAX_INDEXED_MESSAGE_BYTES)}the C# parser`;
  const texts = ['The C#\nparser', longText, 'a parser', 'c#  parser, café'];
  const { clock, database, findPositions } = await startSearchTest(texts);
  const runQueries = () =>
    Promise.all(['c#', 'parser', 'c# parser', '"c# parser"'].map(findPositions));
  const expectedPositions = [
    [3, 1, 0],
    [3, 2, 1, 0],
    [3, 1, 0],
    [3, 1, 0],
  ];

  expect(await runQueries()).toEqual(expectedPositions);
  await clock.advance(IDLE_TIMEOUT_MS);

  const selectUnindexed = database.prepare("SELECT position FROM messages WHERE stage = 'final'");
  expect(selectUnindexed.all()).toEqual([{ position: 1 }]);
  expect(await runQueries()).toEqual(expectedPositions);
});

test('the event loop runs during a scan for a short term', async () => {
  const { companion } = await startSearchTest(['C#']);
  const { dispatchCommand } = companion.getCompanion();
  const calls = [];

  setImmediate(() => calls.push('immediate'));
  const { ok } = await dispatchCommand('message.search', { query: 'c#' }, { role: 'device' });

  expect([ok, calls]).toEqual([true, ['immediate']]);
});

test('a failed query rejects, and the next one starts a new worker', async () => {
  const { database, findPositions } = await startSearchTest(['C#']);
  expect(await findPositions('c#')).toEqual([0]);

  database.exec('ALTER TABLE messages RENAME COLUMN role TO author');
  await expect(findPositions('c#')).rejects.toMatchObject({ cause: { code: 'internal' } });
  database.exec('ALTER TABLE messages RENAME COLUMN author TO role');

  expect(await findPositions('c#')).toEqual([0]);
});

test('a phrase matches across inline Markdown, before and after indexing', async () => {
  const texts = [
    'The **token bucket** refills.',
    'the token `bucket` refills',
    'the [token](https://example.com/token) *bucket* refills',
    'refills the bucket token',
    'use a**2 + b**2',
  ];
  const { companion, clock, findPositions } = await startSearchTest(texts);
  const queries = ['"token bucket refills"', '"a**2 + b"', 'example.com', '"The **token"'];
  const expectedPositions = [[2, 1, 0], [4], [2], [0]];

  expect(await Promise.all(queries.map(findPositions))).toEqual(expectedPositions);
  await clock.advance(IDLE_TIMEOUT_MS);
  expect(await Promise.all(queries.map(findPositions))).toEqual(expectedPositions);

  const { results } = await companion.request('message.search', { query: '"bucket refills."' });
  expect(results[0].excerpt).toEqual([
    { text: 'The token ', isMatch: false },
    { text: 'bucket refills.', isMatch: true },
  ]);
});

test.each(['parser', 'c#'])('the pages of "%s" hold each match once', async (query) => {
  const { companion, clock } = await startSearchTest(Array(100).fill('C# parser'));
  const firstPage = await companion.request('message.search', { query });
  await clock.advance(IDLE_TIMEOUT_MS);
  const lastPage = await companion.request('message.search', {
    query,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.results, ...lastPage.results].map(({ position }) => position)).toEqual(
    Array.from({ length: 100 }, (_, index) => 99 - index),
  );
  expect(lastPage.nextCursor).toBeUndefined();
});
