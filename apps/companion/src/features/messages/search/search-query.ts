import type { MessageSearchResult } from '@voice-coding/protocol';
import type { Database } from 'better-sqlite3';
import { MAX_READABLE_TEXT_BYTES } from '../reply-limit.ts';
import { createExcerpt } from './search-excerpt.ts';
import { toSearchText } from './search-text.ts';

const MAX_RESULT_COUNT = 50;
const TRIGRAM_LENGTH = 3;

type SearchRow = Omit<MessageSearchResult, 'excerpt'> & { rowId: number; text: string };

const RESULT_COLUMNS = `row_id AS rowId, id, session_id AS sessionId, position, role,
  created_at AS createdAt, messages.text`;
/** SQLite folds ASCII text several times faster than a call to JavaScript does, except whitespace. */
const FOLDED_TEXT = `iif(length(messages.text) = octet_length(messages.text) AND NOT instr(value, ' '),
  lower(messages.text), to_search_text(messages.text))`;
/** The parameter is a JSON array. `octet_length` skips an oversized message without reading it. */
const HAS_TERMS = `octet_length(messages.text) <= ${MAX_READABLE_TEXT_BYTES}
  AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(${FOLDED_TEXT}, value) = 0)`;

/** The returned function can block for seconds, so only a worker thread calls it. */
export function prepareSearchQuery(
  database: Database,
): (foldedTerms: string[]) => MessageSearchResult[] {
  database.function('to_search_text', { deterministic: true }, toSearchText);
  const selectByIndex = database.prepare<[string, string], SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM message_index JOIN messages ON row_id = message_index.rowid
     WHERE message_index MATCH ? AND ${HAS_TERMS}
     ORDER BY message_index.rowid DESC LIMIT ${MAX_RESULT_COUNT}`,
  );
  const selectUnindexed = database.prepare<[string], SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM messages
     WHERE row_id IN (SELECT row_id FROM messages INDEXED BY unindexed_messages WHERE stage != 'indexed')
       AND ${HAS_TERMS}
     ORDER BY row_id DESC LIMIT ${MAX_RESULT_COUNT}`,
  );
  const selectByScan = database.prepare<[string], SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM messages WHERE ${HAS_TERMS}
     ORDER BY row_id DESC LIMIT ${MAX_RESULT_COUNT}`,
  );

  // One transaction, so that a message that is indexed meanwhile is found exactly once.
  const findRows = database.transaction((terms: string[]): SearchRow[] => {
    const { long = [], short = [] } = Object.groupBy(terms, (term) =>
      Array.from(term).length < TRIGRAM_LENGTH ? 'short' : 'long',
    );
    // The index cannot match a term that is shorter than a trigram.
    if (long.length === 0) return selectByScan.all(JSON.stringify(short));
    // Quoting keeps FTS5 operators in the query literal.
    const phrases = long.map((term) => `"${term.replaceAll('"', '""')}"`);
    return [
      ...selectByIndex.all(phrases.join(' '), JSON.stringify(short)),
      ...selectUnindexed.all(JSON.stringify(terms)),
    ];
  });

  return (terms) =>
    findRows(terms)
      .sort((first, second) => second.rowId - first.rowId)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ rowId, text, ...row }) => ({ ...row, excerpt: createExcerpt(text, terms) }));
}
