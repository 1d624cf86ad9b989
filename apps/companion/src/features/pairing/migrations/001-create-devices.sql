-- PIN-paired devices. A desktop window's pairing is never stored.
CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  public_key BLOB NOT NULL,
  paired_at INTEGER NOT NULL,
  last_seen_at INTEGER NOT NULL
) STRICT;

CREATE TABLE pin_attempts (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  failure_count INTEGER NOT NULL,
  locked_until INTEGER
) STRICT;
