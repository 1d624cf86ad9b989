CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  description TEXT NOT NULL,
  resolution TEXT,
  state TEXT NOT NULL CHECK (state IN ('open', 'resolved')),
  updated_at INTEGER NOT NULL
) STRICT;

CREATE INDEX tasks_by_project ON tasks (project_id);
