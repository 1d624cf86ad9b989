-- JSON of the protocol's AttachmentSummary list, or NULL.
ALTER TABLE prompts ADD COLUMN attachments TEXT;

CREATE TABLE attachment_images (
  prompt_id TEXT NOT NULL REFERENCES prompts (id) ON DELETE CASCADE,
  -- The index in the prompt's attachments.
  attachment_index INTEGER NOT NULL,
  mime_type TEXT NOT NULL,
  -- Empty unless the image is a drawing.
  page_url TEXT NOT NULL,
  -- Base64.
  data TEXT NOT NULL,
  PRIMARY KEY (prompt_id, attachment_index)
) STRICT;

CREATE TABLE attachment_thumbnails (
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  message_id TEXT NOT NULL,
  attachment_index INTEGER NOT NULL,
  -- A JPEG in Base64.
  data TEXT NOT NULL,
  PRIMARY KEY (session_id, message_id, attachment_index)
) STRICT;

INSERT INTO attachment_images SELECT prompt_id, 0, mime_type, page_url, data FROM prompt_images;
DROP TABLE prompt_images;

UPDATE prompts SET attachments = '[{"kind":"drawing"}]' WHERE image_ref IS NOT NULL;
UPDATE messages SET detail = json_set(detail, '$.attachments', json('[{"kind":"drawing"}]'))
WHERE image_ref IS NOT NULL;
