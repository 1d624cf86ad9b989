import { MAX_REPLY_LENGTH, type Message, type MessageDetail } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';
import { limitReplyText, READABLE_TEXT_SQL } from './reply-limit.ts';

/** The last message of a session. */
export interface TimelineEnd extends Pick<Message, 'id' | 'position' | 'createdAt'> {
  /** The length of the text so far if it is a streaming reply, otherwise 0. */
  streamedLength: number;
}

interface MessageFilter {
  firstPosition?: number;
  beforePosition?: number;
  omitsToolCalls?: boolean;
}

export interface MessageRepository {
  findMessage: (messageId: string) => Message | undefined;
  findTimelineEnd: (sessionId: string) => TimelineEnd | undefined;
  /** Newest first. */
  iterateMessages: (sessionId: string, filter: MessageFilter) => IteratorObject<Message>;
  /** Streaming replies and running tool calls, of one session or of all. */
  listOpenMessages: (sessionId: string | null) => Message[];
  insertMessage: (message: Message) => void;
  updateMessage: (message: Pick<Message, 'id' | 'text' | 'detail'>) => void;
  /** Adds `offset` to the positions from `firstPosition` on. */
  shiftPositions: (sessionId: string, firstPosition: number, offset: number) => void;
  insertChunk: (messageId: string, endOffset: number, text: string) => void;
  /** Moves the chunks of a streaming reply into its message. */
  completeReply: (messageId: string) => void;
  /** Deletes the session's oldest messages, and returns whether there were any. The latest batch stays. */
  deleteOldestBatch: (sessionId: string) => boolean;
}

type MessageRow = Omit<Message, 'spoken' | 'detail'> & { spoken: number; detail: string };

const DELETION_BATCH_LENGTH = 200;

const SELECT_MESSAGES = `SELECT id, session_id AS sessionId, position, role,
  ${READABLE_TEXT_SQL} AS text,
  image_ref AS imageRef, spoken, created_at AS createdAt, detail FROM messages`;

function isStreaming(detail: MessageDetail): boolean {
  return detail.kind === 'reply' && !detail.isComplete;
}

function getStage(detail: MessageDetail): string {
  const isRunning = detail.kind === 'toolCall' && detail.status === 'running';
  return isRunning || isStreaming(detail) ? 'open' : 'final';
}

export function createMessageRepository(storage: Storage): MessageRepository {
  storage.applyMigrations('messages', import.meta.dirname);
  const { database } = storage;
  const selectById = database.prepare<[string], MessageRow>(`${SELECT_MESSAGES} WHERE id = ?`);
  // A unary plus keeps SQLite from planning a query again for each bound value.
  const selectBefore = database.prepare<[string, number, number, 'tool' | null], MessageRow>(
    `${SELECT_MESSAGES} WHERE session_id = +? AND position >= +? AND position < +?
       AND role IS NOT +? ORDER BY position DESC`,
  );
  const selectOpen = database.prepare<[string | null], MessageRow>(
    `${SELECT_MESSAGES} INDEXED BY unindexed_messages
     WHERE stage != 'indexed' AND stage = 'open' AND session_id = coalesce(?, session_id)`,
  );
  const selectEnd = database.prepare<[string], TimelineEnd>(
    `SELECT id, position, created_at AS createdAt,
       ifnull((SELECT max(end_offset) FROM reply_chunks WHERE message_id = id), 0) AS streamedLength
     FROM messages WHERE session_id = +? ORDER BY position DESC LIMIT 1`,
  );
  const insert = database.prepare<[MessageRow, string]>(
    `INSERT INTO messages
       (id, session_id, position, role, text, image_ref, spoken, created_at, detail, stage)
     VALUES (:id, :sessionId, :position, :role, :text, :imageRef, :spoken, :createdAt, :detail, ?)`,
  );
  const update = database.prepare<[string, string, string, string]>(
    "UPDATE messages SET text = ?, detail = ?, stage = iif(stage = 'open', ?, stage) WHERE id = ?",
  );
  const selectIdsFrom = database
    .prepare<[string, number], string>(
      'SELECT id FROM messages WHERE session_id = ? AND position >= ? ORDER BY position DESC',
    )
    .pluck();
  const addToPosition = database.prepare<[number, string]>(
    'UPDATE messages SET position = position + ? WHERE id = ?',
  );
  const selectChunks = database
    .prepare<[string], Buffer>(
      'SELECT text FROM reply_chunks WHERE message_id = +? ORDER BY end_offset',
    )
    .pluck();
  const insertChunk = database.prepare<[string, number, Buffer]>(
    'INSERT INTO reply_chunks VALUES (?, ?, ?)',
  );
  const deleteChunks = database.prepare<[string]>('DELETE FROM reply_chunks WHERE message_id = +?');
  const deleteOldest = database.prepare<{ sessionId: string }>(
    `DELETE FROM messages WHERE row_id IN (
       SELECT row_id FROM messages WHERE session_id = :sessionId AND position <=
         (SELECT max(position) FROM messages WHERE session_id = :sessionId) - ${DELETION_BATCH_LENGTH}
       ORDER BY position LIMIT ${DELETION_BATCH_LENGTH})`,
  );

  /** Stops at `MAX_REPLY_LENGTH`, which a stored reply can predate. */
  function joinChunks(messageId: string): string {
    let text = '';
    for (const chunk of selectChunks.iterate(messageId)) {
      text += chunk.toString('utf16le');
      if (text.length > MAX_REPLY_LENGTH) break;
    }
    return limitReplyText(text, 0);
  }

  function toMessage(row: MessageRow): Message {
    const detail = JSON.parse(row.detail) as MessageDetail;
    const text = isStreaming(detail) ? joinChunks(row.id) : row.text;
    return { ...row, text, spoken: row.spoken === 1, detail };
  }

  const updateMessage: MessageRepository['updateMessage'] = ({ id, text, detail }) =>
    void update.run(text, JSON.stringify(detail), getStage(detail), id);

  return {
    findMessage(messageId) {
      const row = selectById.get(messageId);
      return row && toMessage(row);
    },
    findTimelineEnd: (sessionId) => selectEnd.get(sessionId),
    iterateMessages: (
      sessionId,
      { firstPosition = 0, beforePosition = Number.MAX_SAFE_INTEGER, omitsToolCalls },
    ) =>
      Iterator.from(
        selectBefore.iterate(
          sessionId,
          firstPosition,
          beforePosition,
          omitsToolCalls ? 'tool' : null,
        ),
      ).map(toMessage),
    deleteOldestBatch: (sessionId) => deleteOldest.run({ sessionId }).changes > 0,
    listOpenMessages: (sessionId) => selectOpen.all(sessionId).map(toMessage),
    insertMessage({ spoken, detail, ...fields }) {
      insert.run(
        { ...fields, spoken: Number(spoken), detail: JSON.stringify(detail) },
        getStage(detail),
      );
    },
    updateMessage,
    shiftPositions(sessionId, firstPosition, offset) {
      // The last row moves first, because positions are unique after each change.
      for (const id of selectIdsFrom.all(sessionId, firstPosition)) addToPosition.run(offset, id);
    },
    insertChunk: (messageId, endOffset, text) =>
      void insertChunk.run(messageId, endOffset, Buffer.from(text, 'utf16le')),
    completeReply(id) {
      updateMessage({ id, text: joinChunks(id), detail: { kind: 'reply', isComplete: true } });
      deleteChunks.run(id);
    },
  };
}
