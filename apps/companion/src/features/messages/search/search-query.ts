import type { CommandResult, MessageSearchResult } from '@voice-coding/protocol';
import type { Database } from 'better-sqlite3';
import { MAX_READABLE_TEXT_BYTES } from '../reply-limit.ts';
import { createExcerpt } from './search-excerpt.ts';
import { removeInlineMarkup, toSearchText } from './search-text.ts';

const PAGE_LENGTH = 50;
const TRIGRAM_LENGTH = 3;
/** How many characters of markup, such as a link's address, may lie within a phrase. */
const MAX_MARKUP_LENGTH = 200;

export interface SearchRequest {
  /** Folded by `toSearchText`. A term with a space is a phrase. */
  terms: string[];
  /** The `nextCursor` of the previous page. */
  cursor: number | undefined;
}
export type SearchPage = CommandResult<'message.search'>;

type SearchRow = Omit<MessageSearchResult, 'excerpt'> & { rowId: number; text: string };
/** `terms` is a JSON array. */
interface RowFilter {
  terms: string;
  cursor: number;
}

const RESULT_COLUMNS = `row_id AS rowId, id, session_id AS sessionId, position, role,
  created_at AS createdAt, messages.text`;
/** SQLite folds ASCII text several times faster than a call to JavaScript does, except whitespace. */
const HAS_TERM = `iif(length(messages.text) = octet_length(messages.text) AND NOT instr(value, ' '),
  instr(lower(messages.text), value), has_term(messages.text, value))`;
/** `octet_length` skips an oversized message without reading it. */
const HAS_TERMS = `octet_length(messages.text) <= ${MAX_READABLE_TEXT_BYTES}
  AND NOT EXISTS (SELECT 1 FROM json_each(:terms) WHERE NOT ${HAS_TERM})`;
/** One row more than a page shows whether another page follows. */
const LIMIT = `LIMIT ${PAGE_LENGTH + 1}`;

const isPhrase = (term: string): boolean => term.includes(' ');
const isIndexable = (text: string): boolean => Array.from(text).length >= TRIGRAM_LENGTH;
/** Quoting keeps FTS5 operators literal. */
const quoteText = (text: string): string => `"${text.replaceAll('"', '""')}"`;

function hasTerm(messageText: string, term: string): number {
  const text = toSearchText(messageText);
  return Number(text.includes(term) || (isPhrase(term) && removeInlineMarkup(text).includes(term)));
}

/**
 * Returns an FTS5 query that each message with `term` matches, or null if the index cannot narrow
 * them down. The index has the messages' markup, so the words of a phrase need only be close.
 */
function toIndexQuery(term: string): string | null {
  if (!isPhrase(term)) return isIndexable(term) ? quoteText(term) : null;
  const words = term.split(/[^\p{L}\p{N}]+/u).filter(isIndexable);
  if (words.length === 0) return null;
  return `NEAR(${words.map(quoteText).join(' ')}, ${term.length + MAX_MARKUP_LENGTH})`;
}

/** The returned function can block for seconds, so only a worker thread calls it. */
export function prepareSearchQuery(database: Database): (request: SearchRequest) => SearchPage {
  database.function('has_term', { deterministic: true }, hasTerm);
  const selectByIndex = database.prepare<RowFilter & { indexQuery: string }, SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM message_index JOIN messages ON row_id = message_index.rowid
     WHERE message_index MATCH :indexQuery AND message_index.rowid < CAST(:cursor AS INTEGER)
       AND ${HAS_TERMS}
     ORDER BY message_index.rowid DESC ${LIMIT}`,
  );
  const selectUnindexed = database.prepare<RowFilter, SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM messages
     WHERE row_id IN (SELECT row_id FROM messages INDEXED BY unindexed_messages WHERE stage != 'indexed')
       AND +row_id < :cursor AND ${HAS_TERMS}
     ORDER BY row_id DESC ${LIMIT}`,
  );
  const selectByScan = database.prepare<RowFilter, SearchRow>(
    `SELECT ${RESULT_COLUMNS} FROM messages WHERE row_id < :cursor AND ${HAS_TERMS}
     ORDER BY row_id DESC ${LIMIT}`,
  );

  // One transaction, so that a message that is indexed meanwhile is found exactly once.
  const findRows = database.transaction((terms: string[], cursor: number): SearchRow[] => {
    const filter = { terms: JSON.stringify(terms), cursor };
    const indexQuery = terms.flatMap((term) => toIndexQuery(term) ?? []).join(' AND ');
    if (indexQuery === '') return selectByScan.all(filter);
    const unverifiedTerms = terms.filter((term) => isPhrase(term) || !isIndexable(term));
    return [
      ...selectByIndex.all({ indexQuery, terms: JSON.stringify(unverifiedTerms), cursor }),
      ...selectUnindexed.all(filter),
    ];
  });

  return ({ terms, cursor = Number.MAX_SAFE_INTEGER }) => {
    const rows = findRows(terms, cursor).sort((first, second) => second.rowId - first.rowId);
    return {
      results: rows
        .slice(0, PAGE_LENGTH)
        .map(({ rowId, text, ...row }) => ({ ...row, excerpt: createExcerpt(text, terms) })),
      nextCursor: rows.length > PAGE_LENGTH ? rows[PAGE_LENGTH - 1]?.rowId : undefined,
    };
  };
}
