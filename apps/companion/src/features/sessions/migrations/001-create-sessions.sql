CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id),
  agent_id TEXT NOT NULL,
  label TEXT NOT NULL,
  work_dir TEXT NOT NULL,
  -- The root of the session's own git worktree, which contains work_dir.
  worktree_path TEXT,
  -- idle, running, finished or error.
  turn_status TEXT NOT NULL DEFAULT 'idle',
  pending_approval_count INTEGER NOT NULL DEFAULT 0,
  status_text TEXT,
  unread INTEGER NOT NULL DEFAULT 0,
  last_message_at INTEGER,
  updated_at INTEGER NOT NULL,
  branch TEXT NOT NULL DEFAULT '',
  lines_added INTEGER NOT NULL DEFAULT 0,
  lines_removed INTEGER NOT NULL DEFAULT 0,
  tokens_in INTEGER NOT NULL DEFAULT 0,
  tokens_out INTEGER NOT NULL DEFAULT 0
) STRICT;
