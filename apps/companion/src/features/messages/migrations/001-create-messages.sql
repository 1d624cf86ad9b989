CREATE TABLE messages (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  role TEXT NOT NULL,
  -- Empty while a reply is streaming: its text is then in reply_chunks.
  text TEXT NOT NULL,
  image_ref TEXT,
  spoken INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  -- JSON of the protocol's MessageDetail.
  detail TEXT NOT NULL,
  -- open: a streaming reply or a running tool call. final: text no longer changes.
  -- indexed: final and in message_index.
  stage TEXT NOT NULL,
  UNIQUE (session_id, position)
) STRICT;

CREATE INDEX unindexed_messages ON messages (stage, session_id) WHERE stage != 'indexed';

-- Appending to messages.text would rewrite the whole text for each chunk.
CREATE TABLE reply_chunks (
  message_id TEXT NOT NULL REFERENCES messages (id) ON DELETE CASCADE,
  -- The length of the reply up to and including this chunk, in UTF-16 code units.
  end_offset INTEGER NOT NULL,
  -- UTF-16LE, because a chunk can end between the halves of a surrogate pair.
  text BLOB NOT NULL,
  PRIMARY KEY (message_id, end_offset)
) STRICT, WITHOUT ROWID;

-- Trigrams match inside identifiers and in scripts that are written without spaces.
CREATE VIRTUAL TABLE message_index USING fts5 (
  text, content = '', contentless_delete = 1, tokenize = 'trigram remove_diacritics 1'
);

CREATE TRIGGER delete_from_message_index AFTER DELETE ON messages WHEN old.stage = 'indexed'
BEGIN
  DELETE FROM message_index WHERE rowid = old.row_id;
END;
