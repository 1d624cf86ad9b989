CREATE TABLE commands (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  -- JSON. NULL while an effect outside the database is in progress.
  result TEXT,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
