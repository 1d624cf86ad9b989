-- The user's answer for each exported API key that the agent's own CLI has no answer for.
CREATE TABLE api_key_consents (
  -- SHA-256 of the key, in hexadecimal.
  key_hash TEXT PRIMARY KEY,
  has_consent INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
