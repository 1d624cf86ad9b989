CREATE TABLE custom_agents (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  command TEXT NOT NULL,
  -- JSON array of strings.
  args TEXT NOT NULL
) STRICT;
