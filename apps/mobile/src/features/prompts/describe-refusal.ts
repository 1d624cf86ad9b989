import type { OutboxRefusal } from '@voice-coding/client';
import { MAX_MESSAGE_TEXT_BYTES, MAX_OUTBOX_LENGTH } from '@voice-coding/protocol';
import { MESSAGE_PHRASES } from '@voice-coding/voice';
import { ATTACHMENT_LIMIT_TEXTS } from '../attachments/attachment-text.ts';

export function describeOutboxRefusal(reason: OutboxRefusal): string {
  switch (reason) {
    case 'outboxFull':
      return `${MAX_OUTBOX_LENGTH} messages are already waiting. Send this one once they are delivered.`;
    case 'textTooLarge':
      return `This message is over ${MAX_MESSAGE_TEXT_BYTES / 1024} KB. Shorten it or send it in parts.`;
    case 'attachmentNotReady':
      return 'An attachment is still being prepared. Send this again in a moment.';
    case 'tooManyAttachments':
    case 'attachmentsTooLarge':
      return `${ATTACHMENT_LIMIT_TEXTS[reason]} Remove one to send this message.`;
  }
}

/** Refused speech is kept in the draft. */
export function describeSpeechRefusal(reason: OutboxRefusal): string {
  return reason === 'attachmentNotReady'
    ? MESSAGE_PHRASES.attachmentNotReady
    : describeOutboxRefusal(reason);
}
