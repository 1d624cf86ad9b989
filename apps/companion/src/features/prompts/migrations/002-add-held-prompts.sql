-- 1 for a queued prompt that waits for queue.resume.
-- The state of a prompt can also be note: text that accompanies the next prompt and starts no turn.
ALTER TABLE prompts ADD COLUMN is_held INTEGER NOT NULL DEFAULT 0;
