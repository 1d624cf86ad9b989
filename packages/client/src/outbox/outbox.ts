import type { CommandResult, Dispose } from '@voice-coding/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { OutboxEntry, OutgoingMessage, SendResult } from './outbox-entry.ts';

/** User messages that the companion has not acknowledged. Persisted and ordered. */
export interface Outbox {
  /** Oldest first, for all sessions of the host. */
  entries: StoreApi<readonly OutboxEntry[]>;
  send: (message: OutgoingMessage) => SendResult;
  retry: (entryId: string) => void;
  /** An entry that has been transmitted may reach the agent nevertheless. */
  discard: (entryId: string) => void;
  onDelivered: (
    listener: (entry: OutboxEntry, result: CommandResult<'user.message'>) => void,
  ) => Dispose;
}
