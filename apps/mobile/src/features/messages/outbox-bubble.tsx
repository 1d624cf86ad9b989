import type { OutboxEntry } from '@voice-coding/client';
import { CommandError, summarizeAttachment } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { getErrorText, useSessionScope, useThrottledStore } from '../../services/index.ts';
import { UserBubble, type DeliveryStatus } from './user-bubble.tsx';

export function OutboxBubble({ entry }: { entry: OutboxEntry }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { stores, outbox } = host;
  // The companion's event precedes its ack, and proves delivery even when the ack is lost.
  const isInHistory = useThrottledStore(
    stores.messages.getHistory(sessionId).store,
    ({ messages }) => messages.some(({ id }) => id === entry.id),
  );
  const isInQueue = useThrottledStore(stores.promptQueues, (queues) =>
    queues.get(sessionId)?.prompts.some(({ id }) => id === entry.id),
  );
  if (isInHistory || isInQueue) return null;

  const { failure } = entry;
  const statuses: Record<OutboxEntry['state'], DeliveryStatus> = {
    queued: { label: 'Waiting for connection', color: 'textMuted' },
    sending: { label: 'Sending', color: 'textMuted' },
    notDelivered: {
      label: 'Not delivered',
      color: 'danger',
      detail:
        failure && failure.code !== 'timeout'
          ? getErrorText(new CommandError(failure.code, failure.message, failure.userMessage))
          : undefined,
      actions: [
        { label: 'Retry', onPress: () => outbox.retry(entry.id) },
        { label: 'Discard', onPress: () => outbox.discard(entry.id) },
      ],
    },
  };
  return (
    <UserBubble
      messageId={entry.id}
      text={entry.text}
      isSpoken={entry.spoken ?? false}
      attachments={entry.attachments?.map(summarizeAttachment)}
      status={statuses[entry.state]}
    />
  );
}
