CREATE TABLE turns (
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  -- Increases by 1 with each turn of the session. Only the latest turn can be running.
  ordinal INTEGER NOT NULL,
  -- JSON of the protocol's Turn.
  turn TEXT NOT NULL,
  PRIMARY KEY (session_id, ordinal)
) STRICT;

-- A session that was running gets a record, which start-up then ends as interrupted.
INSERT INTO turns
SELECT id, 1, json_object(
  'id', id, 'sessionId', id, 'state', 'running',
  'firstPosition', first_position, 'chainFirstPosition', first_position,
  'startedAt', updated_at, 'endedAt', NULL, 'summary', NULL, 'notice', NULL,
  'failedCommands', json_array(), 'changes', NULL, 'checkpointFailure', NULL
)
FROM (
  SELECT id, updated_at, (
    SELECT ifnull(max(position), 0) FROM messages WHERE session_id = sessions.id AND role = 'user'
  ) AS first_position
  FROM sessions WHERE turn_status = 'running'
);
