CREATE TABLE setup_commands (
  project_id TEXT PRIMARY KEY REFERENCES projects (id) ON DELETE CASCADE,
  -- Empty if the user has chosen to run nothing.
  command TEXT NOT NULL
) STRICT;
