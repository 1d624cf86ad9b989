import {
  createEmitter,
  createUuid,
  exceedsUtf8Bytes,
  findAttachmentRefusal,
  MAX_MESSAGE_TEXT_BYTES,
  MAX_OUTBOX_LENGTH,
  type CommandError,
  type CommandFailure,
  type CommandResult,
  type Dispose,
} from '@voice-coding/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { ClientContext } from '../client-context.ts';
import type { HostConnection } from '../connection/host-connection.ts';
import type { OutboxEntry, OutboxRefusal, OutgoingMessage, SendResult } from './outbox-entry.ts';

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

type DeliveryStatus = Pick<OutboxEntry, 'state' | 'failure'>;
const QUEUED: DeliveryStatus = { state: 'queued', failure: null };
const SENDING: DeliveryStatus = { state: 'sending', failure: null };

/** The stop that follows such an entry ends with the socket, so only `retry` may resend it. */
const STOPPED: CommandFailure = {
  code: 'interrupted',
  message: 'session.cancel overtook this outbox entry',
  userMessage: 'You stopped the agent before this arrived. Retry sends it now.',
};

function getStatusAfterError(entry: OutboxEntry, error: CommandError): DeliveryStatus | false {
  const isTransient = error.code === 'offline' || error.code === 'timeout';
  if (isTransient && entry.failure === STOPPED) return { state: 'notDelivered', failure: STOPPED };
  if (error.code === 'offline') return entry.state === 'sending' && QUEUED;
  return { state: 'notDelivered', failure: error.toFailure() };
}

function findRefusal(
  { text, attachments = [] }: OutgoingMessage,
  entryCount: number,
): OutboxRefusal | null {
  if (exceedsUtf8Bytes(text, MAX_MESSAGE_TEXT_BYTES)) return 'textTooLarge';
  return (
    findAttachmentRefusal(attachments) ?? (entryCount >= MAX_OUTBOX_LENGTH ? 'outboxFull' : null)
  );
}

export function createOutbox(
  { clock, random }: ClientContext,
  { channel, state: connectionState }: HostConnection,
  entries: Outbox['entries'],
): Outbox {
  const delivered = createEmitter<[OutboxEntry, CommandResult<'user.message'>]>();

  function updateEntries(getStatus: (entry: OutboxEntry) => DeliveryStatus | false): void {
    const updatedEntries = entries.getState().map((entry) => {
      const status = getStatus(entry);
      return status ? { ...entry, ...status } : entry;
    });
    if (updatedEntries.length > 0) entries.setState(updatedEntries, true);
  }

  function removeEntry(entryId: string): void {
    entries.setState((current) => current.filter(({ id }) => id !== entryId), true);
  }

  function handleFailure(entryId: string, error: CommandError): void {
    updateEntries((entry) => entry.id === entryId && getStatusAfterError(entry, error));
  }

  /** Transmits `entry` if the host is connected, and returns its new status. */
  function transmitEntry(entry: OutboxEntry, ageMs?: number): DeliveryStatus {
    if (connectionState.getState().status !== 'connected') return QUEUED;
    const { id, createdAt, state, failure, ...message } = entry;
    const onTimeout = (error: CommandError): void => handleFailure(id, error);
    const onOvertaken = (): void =>
      updateEntries((other) => other.id === id && { state: other.state, failure: STOPPED });
    const options = { commandId: id, onTimeout, onOvertaken };
    channel.request('user.message', { ...message, ageMs }, options).then(
      (result) => {
        removeEntry(id);
        delivered.emit(entry, result);
      },
      (error: unknown) => handleFailure(id, error as CommandError),
    );
    return SENDING;
  }

  const retransmitEntry = (entry: OutboxEntry): DeliveryStatus =>
    transmitEntry(entry, clock.now() - entry.createdAt);

  // This subscription precedes the app's, so no new message can overtake the waiting ones.
  channel.onConnected(() =>
    updateEntries(
      (entry) => (!entry.failure || entry.failure.code === 'timeout') && retransmitEntry(entry),
    ),
  );

  return {
    entries,
    send(message) {
      // An entry of a deleted session is never resent, so it takes no slot.
      const waitingEntries = entries
        .getState()
        .filter(({ failure }) => failure?.code !== 'not_found');
      const reason = findRefusal(message, waitingEntries.length);
      if (reason) return { ok: false, reason };
      const entry = { ...message, id: createUuid(random), createdAt: clock.now(), ...QUEUED };
      Object.assign(entry, transmitEntry(entry));
      entries.setState([...entries.getState(), entry], true);
      return { ok: true, entry };
    },
    retry: (entryId) =>
      updateEntries(
        (entry) => entry.id === entryId && entry.state === 'notDelivered' && retransmitEntry(entry),
      ),
    discard: removeEntry,
    onDelivered: delivered.subscribe,
  };
}
