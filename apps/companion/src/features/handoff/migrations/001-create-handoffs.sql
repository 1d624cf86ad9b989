-- The sessions that are continued at the desk.
CREATE TABLE handoffs (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  resume_command TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- Where the agent's conversation lies in a session's history. Without a row, both positions are 0.
CREATE TABLE conversation_positions (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  first_position INTEGER NOT NULL,
  -- The position after the last message that was imported from the agent's store.
  import_end_position INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
