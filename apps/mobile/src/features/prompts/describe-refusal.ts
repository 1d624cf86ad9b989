import type { OutboxRefusal } from '@voice-coding/client';
import { MAX_IMAGE_BYTES, MAX_MESSAGE_TEXT_BYTES, MAX_OUTBOX_LENGTH } from '@voice-coding/protocol';

export function describeRefusal(reason: OutboxRefusal): string {
  switch (reason) {
    case 'outboxFull':
      return `${MAX_OUTBOX_LENGTH} messages are already waiting. Send this one once they are delivered.`;
    case 'textTooLarge':
      return `This message is over ${MAX_MESSAGE_TEXT_BYTES / 1024} KB. Shorten it or send it in parts.`;
    case 'imageTooLarge':
      return `The snapshot is over ${MAX_IMAGE_BYTES / 1024 ** 2} MB. Remove it to send this message.`;
  }
}
