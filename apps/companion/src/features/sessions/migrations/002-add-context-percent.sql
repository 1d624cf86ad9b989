-- NULL until the agent reports the use of its context window.
ALTER TABLE sessions ADD COLUMN context_percent INTEGER;
