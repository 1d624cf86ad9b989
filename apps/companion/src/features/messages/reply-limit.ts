import { MAX_REPLY_LENGTH } from '@voice-coding/protocol';

export const TRUNCATION_NOTICE = '\n\nThis reply is too long, so the rest of it is left out.';
/** A stored reply can predate `MAX_REPLY_LENGTH`. Up to this size it is read whole. */
export const MAX_READABLE_TEXT_BYTES = 16 * 1024 * 1024;

/** Selects `messages.text`, truncated if it exceeds `MAX_READABLE_TEXT_BYTES`. */
export const READABLE_TEXT_SQL = `iif(octet_length(text) > ${MAX_READABLE_TEXT_BYTES},
  substr(text, 1, ${MAX_REPLY_LENGTH}) || '${TRUNCATION_NOTICE}', text)`;

/**
 * Returns the part of `text` that a reply accepts at `offset`. The chunk that crosses
 * `MAX_REPLY_LENGTH` ends with `TRUNCATION_NOTICE`, and later ones are empty.
 */
export function limitReplyText(text: string, offset: number): string {
  if (offset + text.length <= MAX_REPLY_LENGTH) return text;
  if (offset > MAX_REPLY_LENGTH) return '';
  const acceptedText = text.slice(0, MAX_REPLY_LENGTH - offset);
  return acceptedText.replace(/[\uD800-\uDBFF]$/, '…') + TRUNCATION_NOTICE;
}
