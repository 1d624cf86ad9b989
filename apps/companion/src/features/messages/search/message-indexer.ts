import type { Dispose } from '@voice-coding/protocol';
import { describeError } from '../../../logging/logger.ts';
import type { FeatureContext } from '../../feature-context.ts';
import { toSearchText } from './search-text.ts';

/** Indexing waits this long after the last turn, and pauses between batches, to stay off the reply path. */
const START_DELAY_MS = 1000;
const BATCH_PAUSE_MS = 25;
const MAX_BATCH_ROW_COUNT = 100;
/** A batch ends at this much text, which takes a few milliseconds. */
const BATCH_TEXT_LENGTH = 16 * 1024;
const MERGE_PAGE_COUNT = 16;
/** Indexing a longer message would block the event loop, so each search scans it instead. */
export const MAX_INDEXED_MESSAGE_BYTES = 64 * 1024;

interface UnindexedRow {
  rowId: number;
  text: string;
}

/** Adds each final message to the search index once. Returns a function that schedules this. */
export function startMessageIndexer(context: FeatureContext): () => void {
  const { storage, eventLog, clock, logger } = context;
  const { database } = storage;
  const selectUnindexed = database.prepare<[], UnindexedRow>(
    `SELECT row_id AS rowId, text FROM messages WHERE stage != 'indexed' AND stage = 'final'
       AND octet_length(text) <= ${MAX_INDEXED_MESSAGE_BYTES}
     LIMIT ${MAX_BATCH_ROW_COUNT}`,
  );
  const markIndexed = database.prepare<[number]>(
    "UPDATE messages SET stage = 'indexed' WHERE row_id = ?",
  );
  const insertIntoIndex = database.prepare<[bigint, string]>(
    'INSERT INTO message_index (rowid, text) VALUES (?, ?)',
  );
  const mergePages = database.prepare(
    `INSERT INTO message_index (message_index, rank) VALUES ('merge', ${MERGE_PAGE_COUNT})`,
  );
  const selectChangeCount = database.prepare<[], number>('SELECT total_changes()').pluck();
  let cancelTimer: Dispose | undefined;

  /** Returns whether it found segments to merge, which FTS5 reports as two or more changes. */
  function mergeSegments(): boolean {
    const initialCount = selectChangeCount.get() ?? 0;
    mergePages.run();
    return (selectChangeCount.get() ?? 0) - initialCount >= 2;
  }

  /** Returns whether it found a message to index. */
  function indexBatch(): boolean {
    const rows: UnindexedRow[] = [];
    let textLength = 0;
    for (const row of selectUnindexed.iterate()) {
      rows.push(row);
      textLength += row.text.length;
      if (textLength >= BATCH_TEXT_LENGTH) break;
    }
    storage.runTransaction(() => {
      // An update between two inserts would make FTS5 write a segment for each.
      for (const { rowId } of rows) markIndexed.run(rowId);
      for (const { rowId, text } of rows) insertIntoIndex.run(BigInt(rowId), toSearchText(text));
    });
    return rows.length > 0;
  }

  function scheduleBatch(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(() => {
      try {
        if (mergeSegments() || indexBatch()) scheduleBatch(BATCH_PAUSE_MS);
      } catch (error) {
        logger.error('message indexing failed', describeError(error));
      }
    }, delayMs);
  }

  const unsubscribe = eventLog.subscribe((event) => {
    if (event.type === 'turn.end' || event.type === 'session.removed')
      scheduleBatch(START_DELAY_MS);
  });
  context.onShutdown(() => {
    unsubscribe();
    cancelTimer?.();
  });

  return () => scheduleBatch(START_DELAY_MS);
}
