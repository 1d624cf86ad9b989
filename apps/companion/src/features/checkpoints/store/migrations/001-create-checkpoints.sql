-- Every `version` column holds a `FileVersion`. Paths are relative to the session's directory.
CREATE TABLE contents (version TEXT PRIMARY KEY, content BLOB NOT NULL) STRICT;

CREATE TABLE directories (id INTEGER PRIMARY KEY, work_dir TEXT NOT NULL UNIQUE) STRICT;

-- Each directory as its latest scan found it.
CREATE TABLE entries (
  directory_id INTEGER NOT NULL REFERENCES directories (id),
  parent_path TEXT NOT NULL,
  name TEXT NOT NULL,
  version TEXT NOT NULL,
  ctime_ms REAL,
  mtime_ms REAL NOT NULL,
  size INTEGER NOT NULL,
  ino REAL NOT NULL,
  PRIMARY KEY (directory_id, parent_path, name)
) STRICT, WITHOUT ROWID;
CREATE INDEX entries_by_version ON entries (version);

-- One row per turn, undo or discard.
CREATE TABLE checkpoints (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  session_id TEXT NOT NULL,
  restore_id TEXT REFERENCES checkpoints (id) ON DELETE SET NULL,
  -- JSON of `CheckpointDetails`.
  details TEXT NOT NULL
) STRICT;
CREATE INDEX checkpoints_by_session ON checkpoints (session_id);
CREATE INDEX checkpoints_by_restore ON checkpoints (restore_id);

CREATE TABLE changes (
  checkpoint_id TEXT NOT NULL REFERENCES checkpoints (id) ON DELETE CASCADE,
  path TEXT NOT NULL,
  old_version TEXT NOT NULL,
  new_version TEXT NOT NULL,
  origin TEXT NOT NULL,
  PRIMARY KEY (checkpoint_id, path)
) STRICT, WITHOUT ROWID;
CREATE INDEX changes_by_old_version ON changes (old_version);
CREATE INDEX changes_by_new_version ON changes (new_version, path);

-- Each file before a session or its latest turn first changed it, plus the later changes of other
-- sessions.
CREATE TABLE baselines (
  session_id TEXT NOT NULL,
  scope TEXT NOT NULL,
  path TEXT NOT NULL,
  version TEXT NOT NULL,
  PRIMARY KEY (session_id, scope, path)
) STRICT, WITHOUT ROWID;
CREATE INDEX baselines_by_path ON baselines (path);
CREATE INDEX baselines_by_version ON baselines (version);

-- Inserting a version into this view deletes its content unless a row still refers to it.
CREATE VIEW released_versions (version) AS SELECT NULL;
CREATE TRIGGER delete_unused_content INSTEAD OF INSERT ON released_versions BEGIN
  DELETE FROM contents
  WHERE version = NEW.version
    AND NOT EXISTS (SELECT 1 FROM entries WHERE version = NEW.version)
    AND NOT EXISTS (SELECT 1 FROM baselines WHERE version = NEW.version)
    AND NOT EXISTS (SELECT 1 FROM changes WHERE old_version = NEW.version)
    AND NOT EXISTS (SELECT 1 FROM changes WHERE new_version = NEW.version);
END;

CREATE TRIGGER release_updated_entry AFTER UPDATE ON entries BEGIN
  INSERT INTO released_versions VALUES (OLD.version);
END;
CREATE TRIGGER release_deleted_entry AFTER DELETE ON entries BEGIN
  INSERT INTO released_versions VALUES (OLD.version);
END;
CREATE TRIGGER release_updated_baseline AFTER UPDATE ON baselines BEGIN
  INSERT INTO released_versions VALUES (OLD.version);
END;
CREATE TRIGGER release_deleted_baseline AFTER DELETE ON baselines BEGIN
  INSERT INTO released_versions VALUES (OLD.version);
END;
CREATE TRIGGER release_updated_change AFTER UPDATE ON changes BEGIN
  INSERT INTO released_versions VALUES (OLD.new_version);
END;
CREATE TRIGGER release_deleted_change AFTER DELETE ON changes BEGIN
  INSERT INTO released_versions VALUES (OLD.old_version), (OLD.new_version);
END;
