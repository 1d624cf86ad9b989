CREATE TABLE approvals (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  state TEXT NOT NULL,
  -- JSON of the protocol's Approval.
  approval TEXT NOT NULL
) STRICT;

CREATE INDEX approvals_by_session ON approvals (session_id);
CREATE INDEX pending_approvals ON approvals (state) WHERE state = 'pending';
