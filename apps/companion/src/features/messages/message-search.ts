import type { MessageSearchResult } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { startMessageIndexer } from './message-indexer.ts';
import { createExcerpt } from './search-excerpt.ts';
import { toSearchText } from './search-text.ts';

const MAX_RESULT_COUNT = 50;
const TRIGRAM_LENGTH = 3;

type SearchRow = Omit<MessageSearchResult, 'excerpt'> & { text: string };

const RESULT_COLUMNS =
  'id, session_id AS sessionId, position, role, created_at AS createdAt, messages.text';
/** SQLite folds ASCII text several times faster than a call to JavaScript does. */
const FOLDED_TEXT = `iif(length(messages.text) = octet_length(messages.text),
  lower(messages.text), to_search_text(messages.text))`;
/** The index cannot match terms that are shorter than a trigram. The parameter is a JSON array. */
const HAS_SHORT_TERMS = `NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(${FOLDED_TEXT}, value) = 0)`;

/** Finds the newest messages that contain every term of a query. */
export function registerMessageSearch(context: FeatureContext): void {
  const { storage, commands } = context;
  const { database } = storage;
  database.function('to_search_text', { deterministic: true }, toSearchText);
  const completeIndex = startMessageIndexer(context);
  const selectByIndex = database.prepare<[string, string], SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM message_index JOIN messages ON row_id = message_index.rowid
     WHERE message_index MATCH ? AND ${HAS_SHORT_TERMS}
     ORDER BY message_index.rowid DESC LIMIT ${MAX_RESULT_COUNT}`,
  );
  const selectByScan = database.prepare<[string], SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM messages WHERE ${HAS_SHORT_TERMS}
     ORDER BY row_id DESC LIMIT ${MAX_RESULT_COUNT}`,
  );

  function findRows(terms: string[]): SearchRow[] {
    const { long = [], short = [] } = Object.groupBy(terms, (term) =>
      Array.from(term).length < TRIGRAM_LENGTH ? 'short' : 'long',
    );
    if (long.length === 0) return selectByScan.all(JSON.stringify(short));
    // Quoting keeps FTS5 operators in the query literal.
    const phrases = long.map((term) => `"${term.replaceAll('"', '""')}"`);
    return selectByIndex.all(phrases.join(' '), JSON.stringify(short));
  }

  commands.registerRequest('message.search', async ({ query }) => {
    const terms = toSearchText(query)
      .matchAll(/"([^"\0]+)"|[^\s\0]+/g)
      .map(([word, phrase]) => phrase ?? word)
      .toArray();
    if (terms.length === 0) return { results: [] };
    await completeIndex();
    return {
      results: findRows(terms).map(({ text, ...row }) => ({
        ...row,
        excerpt: createExcerpt(text, terms),
      })),
    };
  });
}
