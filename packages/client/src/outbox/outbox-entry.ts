import type { AttachmentRefusal, CommandFailure, CommandInput } from '@voice-coding/protocol';

export type OutgoingMessage = CommandInput<'user.message'>;

export interface OutboxEntry extends OutgoingMessage {
  /** Also the `commandId`, and the id of the message in the history. */
  id: string;
  createdAt: number;
  /** `queued` waits for a connection. `notDelivered` had no ack in time, or was refused. */
  state: 'queued' | 'sending' | 'notDelivered';
  /** Set for `notDelivered`, and once a stop has overtaken the entry. After a `timeout` the next connection resends it; otherwise only `retry` does. */
  failure: CommandFailure | null;
}

export type OutboxRefusal =
  'outboxFull' | 'textTooLarge' | 'attachmentNotReady' | AttachmentRefusal;
export type SendResult = { ok: true; entry: OutboxEntry } | { ok: false; reason: OutboxRefusal };
