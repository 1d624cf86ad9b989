CREATE TABLE session_controls (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  -- JSON of the protocol's SessionControls as last reported, without slash commands.
  controls TEXT NOT NULL,
  -- What the user picked. Each new agent process of the session is set to these.
  selected_mode_id TEXT,
  selected_model_id TEXT
) STRICT;
