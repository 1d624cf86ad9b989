CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  -- Absolute, with symbolic links resolved.
  path TEXT NOT NULL UNIQUE,
  active INTEGER NOT NULL
) STRICT;
