import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  type AttachmentRefusal,
  type AttachmentSummary,
} from '@voice-coding/protocol';
import { formatByteCount } from '../../design-system/index.ts';

export const ATTACHMENT_LIMIT_TEXTS: Record<AttachmentRefusal, string> = {
  tooManyAttachments: `A message takes up to ${MAX_ATTACHMENT_COUNT} attachments.`,
  attachmentsTooLarge: `A message takes up to ${formatByteCount(MAX_ATTACHMENT_BYTES)} of attachments.`,
};

export function getAttachmentName(summary: AttachmentSummary): string {
  return summary.kind === 'drawing' ? 'Annotated snapshot' : summary.name;
}
