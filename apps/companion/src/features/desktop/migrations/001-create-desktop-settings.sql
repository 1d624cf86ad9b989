-- Has exactly one row.
CREATE TABLE desktop_settings (keep_awake INTEGER NOT NULL) STRICT;

INSERT INTO desktop_settings VALUES (1);
