CREATE TABLE grants (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  -- JSON of the protocol's GrantScope.
  scope TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (session_id, scope)
) STRICT;
