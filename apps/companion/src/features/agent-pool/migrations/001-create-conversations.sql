-- The agent's own id for the conversation of a session. It is written with the first prompt,
-- because agents do not store an empty conversation.
CREATE TABLE conversations (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  conversation_id TEXT NOT NULL
) STRICT, WITHOUT ROWID;
