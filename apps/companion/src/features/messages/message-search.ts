import type { Dispose, MessageSearchResult } from '@voice-coding/protocol';
import { describeError } from '../../logging/logger.ts';
import type { FeatureContext } from '../feature-context.ts';
import { createExcerpt } from './search-excerpt.ts';
import { toSearchText } from './search-text.ts';

const MAX_RESULT_COUNT = 50;
const TRIGRAM_LENGTH = 3;
/** Indexing waits this long after a turn, and pauses between batches, to stay off the reply path. */
const INDEX_DELAY_MS = 1000;
const INDEX_PAUSE_MS = 25;
const INDEX_BATCH_SIZE = 100;

type SearchRow = Omit<MessageSearchResult, 'excerpt'> & { text: string };

const RESULT_COLUMNS =
  'id, session_id AS sessionId, position, role, created_at AS createdAt, messages.text';
/** SQLite folds ASCII text several times faster than a call to JavaScript does. */
const FOLDED_TEXT = `iif(length(messages.text) = octet_length(messages.text),
  lower(messages.text), to_search_text(messages.text))`;
/** The index cannot match terms that are shorter than a trigram. The parameter is a JSON array. */
const HAS_SHORT_TERMS = `NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(${FOLDED_TEXT}, value) = 0)`;

/** Finds the newest messages that contain every term of a query. Each message is indexed once. */
export function registerMessageSearch(context: FeatureContext): void {
  const { storage, eventLog, commands, clock, logger } = context;
  const { database } = storage;
  database.function('to_search_text', { deterministic: true }, toSearchText);
  const markBatchIndexed = database.prepare<[], { rowId: number; text: string }>(
    `UPDATE messages SET stage = 'indexed' WHERE row_id IN (
       SELECT row_id FROM messages WHERE stage != 'indexed' AND stage = 'final'
       LIMIT ${INDEX_BATCH_SIZE}
     ) RETURNING row_id AS rowId, text`,
  );
  const insertIntoIndex = database.prepare<[bigint, string]>(
    'INSERT INTO message_index (rowid, text) VALUES (?, to_search_text(?))',
  );
  const selectByIndex = database.prepare<[string, string], SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM message_index JOIN messages ON row_id = message_index.rowid
     WHERE message_index MATCH ? AND ${HAS_SHORT_TERMS}
     ORDER BY message_index.rowid DESC LIMIT ${MAX_RESULT_COUNT}`,
  );
  const selectByScan = database.prepare<[string], SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM messages WHERE ${HAS_SHORT_TERMS}
     ORDER BY row_id DESC LIMIT ${MAX_RESULT_COUNT}`,
  );
  let cancelIndexing: Dispose | undefined;

  /** Returns whether more messages may be waiting. */
  function indexBatch(): boolean {
    return storage.runTransaction(() => {
      const rows = markBatchIndexed.all();
      for (const { rowId, text } of rows) insertIntoIndex.run(BigInt(rowId), text);
      return rows.length === INDEX_BATCH_SIZE;
    });
  }

  function scheduleIndexing(delayMs: number): void {
    cancelIndexing ??= clock.setTimeout(() => {
      cancelIndexing = undefined;
      try {
        if (indexBatch()) scheduleIndexing(INDEX_PAUSE_MS);
      } catch (error) {
        logger.error('message indexing failed', describeError(error));
      }
    }, delayMs);
  }

  function findRows(terms: string[]): SearchRow[] {
    const { long = [], short = [] } = Object.groupBy(terms, (term) =>
      Array.from(term).length < TRIGRAM_LENGTH ? 'short' : 'long',
    );
    if (long.length === 0) return selectByScan.all(JSON.stringify(short));
    // Quoting keeps FTS5 operators in the query literal.
    const phrases = long.map((term) => `"${term.replaceAll('"', '""')}"`);
    return selectByIndex.all(phrases.join(' '), JSON.stringify(short));
  }

  const unsubscribe = eventLog.subscribe((event) => {
    if (event.type === 'session.status' && event.status === 'finished')
      scheduleIndexing(INDEX_DELAY_MS);
  });
  context.onShutdown(() => {
    unsubscribe();
    cancelIndexing?.();
  });

  commands.registerRequest('message.search', ({ query }) => {
    const terms = toSearchText(query)
      .matchAll(/"([^"\0]+)"|[^\s\0]+/g)
      .map(([word, phrase]) => phrase ?? word)
      .toArray();
    if (terms.length === 0) return { results: [] };
    while (indexBatch());
    return {
      results: findRows(terms).map(({ text, ...row }) => ({
        ...row,
        excerpt: createExcerpt(text, terms),
      })),
    };
  });
}
