-- A row exists from the acknowledgement of a prompt until its turn has ended normally.
CREATE TABLE prompts (
  queue_order INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  -- queued, delivered (part of the running turn) or interrupted (waits for prompt.retry).
  state TEXT NOT NULL,
  -- user, or companion for a note that only the agent sees.
  author TEXT NOT NULL,
  text TEXT NOT NULL,
  image_ref TEXT,
  spoken INTEGER NOT NULL,
  pending_approval_id TEXT
) STRICT;

CREATE INDEX prompts_by_session ON prompts (session_id, state);

CREATE TABLE prompt_images (
  prompt_id TEXT PRIMARY KEY REFERENCES prompts (id) ON DELETE CASCADE,
  mime_type TEXT NOT NULL,
  page_url TEXT NOT NULL,
  -- Base64.
  data TEXT NOT NULL
) STRICT;
