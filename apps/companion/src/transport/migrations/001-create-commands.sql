CREATE TABLE commands (
  id TEXT PRIMARY KEY,
  -- A device id, or the role of a caller whose identity ends with the process.
  caller TEXT NOT NULL,
  type TEXT NOT NULL,
  -- Counts the commands with this caller and type.
  ordinal INTEGER NOT NULL,
  -- JSON. NULL while an effect outside the database is in progress.
  result TEXT,
  UNIQUE (caller, type, ordinal)
) STRICT, WITHOUT ROWID;
