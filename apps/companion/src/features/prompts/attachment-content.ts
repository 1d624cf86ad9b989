import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import type { ContentBlock } from '@agentclientprotocol/sdk';
import {
  CommandError,
  findAttachmentRefusal,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  type Attachment,
} from '@voice-coding/protocol';
import type { StoredAttachment } from './attachment-store.ts';

/** About 8,000 tokens. The agent reads a larger file selectively, with its tools. */
const MAX_INLINE_TEXT_BYTES = 32 * 1024;
const FILE_PREFIX = '(The user attached the file';
const DRAWING_PREFIX = '(The next image is a snapshot of';

/** Whether `text` contains a text block of `toAttachmentBlocks`. */
export function hasAttachmentDescription(text: string): boolean {
  return text.includes(FILE_PREFIX) || text.includes(DRAWING_PREFIX);
}

export function validateAttachments(attachments: Attachment[]): void {
  const refusal = findAttachmentRefusal(attachments);
  if (refusal) {
    throw new CommandError(
      'limit_exceeded',
      `attachments rejected (${refusal}): the limits are ${MAX_ATTACHMENT_COUNT} items and ${MAX_ATTACHMENT_BYTES} bytes`,
      `A message takes up to ${MAX_ATTACHMENT_COUNT} attachments, of ${MAX_ATTACHMENT_BYTES / 1024 ** 2} MB together.`,
    );
  }
  const invalidIndex = attachments.findIndex(
    ({ kind, data }) => (data === '' && kind !== 'file') || /[^A-Za-z\d+/=]/.test(data),
  );
  if (invalidIndex >= 0) {
    throw new CommandError(
      'invalid_input',
      `attachments[${invalidIndex}].data is not Base64`,
      'An attachment could not be read.',
    );
  }
}

/** Returns null unless the file at `path` is small UTF-8 text. */
function readInlineText(path: string): string | null {
  try {
    if (statSync(path).size > MAX_INLINE_TEXT_BYTES) return null;
    const bytes = readFileSync(path);
    return isUtf8(bytes) && !bytes.includes(0) ? new TextDecoder().decode(bytes) : null;
  } catch {
    // The caller's transaction must not fail. The agent reports a file that it cannot read.
    return null;
  }
}

function toFileBlocks(name: string, path: string): ContentBlock[] {
  const description = `${FILE_PREFIX} ${JSON.stringify(name)}, saved as ${path})`;
  const text = readInlineText(path);
  if (text === null) {
    return [
      { type: 'text', text: description },
      { type: 'resource_link', name, uri: pathToFileURL(path).href },
    ];
  }
  const backtickRuns = Array.from(text.matchAll(/`+/g), ([run]) => run.length);
  const fence = '`'.repeat(Math.max(2, ...backtickRuns) + 1);
  return [{ type: 'text', text: `${description}\n${fence}\n${text}\n${fence}` }];
}

/** For a file, uses only the block types that ACP requires of every agent. */
export function toAttachmentBlocks(attachment: StoredAttachment): ContentBlock[] {
  if (attachment.type === 'file') return toFileBlocks(attachment.name, attachment.path);
  const { mimeType, data, pageUrl } = attachment;
  const image: ContentBlock = { type: 'image', mimeType, data };
  if (pageUrl === '') return [image];
  const text = `${DRAWING_PREFIX} ${pageUrl} with the user's annotations.)`;
  return [{ type: 'text', text }, image];
}
