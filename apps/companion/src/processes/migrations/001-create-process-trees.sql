-- A row is written before the root process is spawned, and deleted when the tree has ended.
CREATE TABLE process_trees (
  tag TEXT PRIMARY KEY,
  -- Identifies the companion process that owns the tree.
  run_id TEXT NOT NULL,
  boot_id TEXT NOT NULL,
  root_pid INTEGER,
  root_start_time INTEGER
) STRICT, WITHOUT ROWID;
