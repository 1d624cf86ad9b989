-- Each file's content before a session first edited it, plus the later edits of other sessions.
CREATE TABLE baselines (
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  -- Relative to the session's directory.
  path TEXT NOT NULL,
  -- NULL if the session created the file.
  content BLOB,
  PRIMARY KEY (session_id, path)
) STRICT;

CREATE INDEX baselines_by_path ON baselines (path);
