import * as z from 'zod';
import { getBase64ByteCount } from '../byte-length.ts';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_NAME_LENGTH,
  MAX_THUMBNAIL_LENGTH,
} from '../limits.ts';
import { defineCommand } from './define-command.ts';
import { count, id } from './fields.ts';

const name = z.string().min(1).max(MAX_ATTACHMENT_NAME_LENGTH);
/** Base64. */
const data = z.string();
const imageFields = { mimeType: z.enum(['image/png', 'image/jpeg']), data };
/** A JPEG in Base64. It remains when the image has been released. */
const thumbnail = z.string().max(MAX_THUMBNAIL_LENGTH).optional();

const annotatedSnapshot = z.object({ ...imageFields, pageUrl: z.string() });
export type AnnotatedSnapshot = z.infer<typeof annotatedSnapshot>;

export const attachment = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('image'), name, ...imageFields, thumbnail }),
  annotatedSnapshot.extend({ kind: z.literal('drawing'), thumbnail }),
  z.object({ kind: z.literal('file'), name, data }),
]);
export type Attachment = z.infer<typeof attachment>;

/** An attachment without its content. The message's id and the index in its list identify it. */
export const attachmentSummary = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('image'), name }),
  z.object({ kind: z.literal('drawing') }),
  z.object({ kind: z.literal('file'), name, byteCount: count }),
]);
export type AttachmentSummary = z.infer<typeof attachmentSummary>;

export function summarizeAttachment(item: Attachment): AttachmentSummary {
  switch (item.kind) {
    case 'image':
      return { kind: 'image', name: item.name };
    case 'drawing':
      return { kind: 'drawing' };
    case 'file':
      return { kind: 'file', name: item.name, byteCount: getBase64ByteCount(item.data) };
  }
}

export type AttachmentRefusal = 'tooManyAttachments' | 'attachmentsTooLarge';

/** Returns the limit that `items` exceed as the attachments of one message, or null. */
export function findAttachmentRefusal(items: readonly Attachment[]): AttachmentRefusal | null {
  if (items.length > MAX_ATTACHMENT_COUNT) return 'tooManyAttachments';
  const byteCount = items.reduce((sum, item) => sum + getBase64ByteCount(item.data), 0);
  return byteCount > MAX_ATTACHMENT_BYTES ? 'attachmentsTooLarge' : null;
}

export const commands = {
  /** `data` is a JPEG in Base64, or null if the attachment was sent without a thumbnail. */
  'attachment.getThumbnail': defineCommand(
    { sessionId: id, messageId: id, index: count },
    { data: z.string().nullable() },
  ),
};
