-- The latest operation of each session. Its rowid increases with each write.
CREATE TABLE git_operations (
  session_id TEXT NOT NULL UNIQUE REFERENCES sessions (id) ON DELETE CASCADE,
  -- A GitOperation as JSON.
  operation TEXT NOT NULL
) STRICT;
