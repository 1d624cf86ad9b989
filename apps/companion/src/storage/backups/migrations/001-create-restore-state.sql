-- Has exactly one row.
CREATE TABLE restore_state (
  -- 1 in a backup, until a companion has started on it.
  is_pending INTEGER NOT NULL,
  restored_at INTEGER
) STRICT;

INSERT INTO restore_state VALUES (0, NULL);
