import { takeByJsonLength, type PageRequest } from '@voice-coding/protocol';
import type { Database } from 'better-sqlite3';

/** Compressed, a page takes about 0.4 s at 400 kbit/s. */
const MAX_PAGE_JSON_LENGTH = 64 * 1024;

export type PageReader<Item> = (request: PageRequest) => { items: Item[]; nextCursor?: number };

/** Reads the rows of some projects from `table`, oldest first. The cursor is a `rowid`. */
export function createPageReader<Row>(
  database: Database,
  table: string,
  columns: string,
): PageReader<Row> {
  const selectAfter = database.prepare<[string, number], Row & { rowId: number }>(
    `SELECT rowid AS rowId, ${columns} FROM ${table} NOT INDEXED
     WHERE project_id IN (SELECT value FROM json_each(?)) AND rowid > ? ORDER BY rowid`,
  );
  return ({ projectIds, cursor = 0 }) => {
    const rows = selectAfter.iterate(JSON.stringify(projectIds), cursor);
    const { items, hasMore } = takeByJsonLength(rows, MAX_PAGE_JSON_LENGTH);
    return {
      items: items.map(({ rowId, ...row }) => row as Row),
      nextCursor: hasMore ? items.at(-1)?.rowId : undefined,
    };
  };
}
