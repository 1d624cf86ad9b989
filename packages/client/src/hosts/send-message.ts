import { isClearCommand, type Attachment } from '@voice-coding/protocol';
import type { OutgoingMessage, SendResult } from '../outbox/outbox-entry.ts';
import type { Host } from './host.ts';

type TextMessage = Omit<OutgoingMessage, 'attachments'>;

function getPendingAttachments(
  host: Host,
  { sessionId, text }: TextMessage,
): Attachment[] | undefined {
  // `/clear` does not reach the agent, so it would lose the attachments.
  return isClearCommand(text) ? undefined : host.attachments.lists.getState().get(sessionId);
}

function sendAfterPreparation(
  host: Host,
  message: TextMessage,
  preparation: Promise<unknown>,
): SendResult {
  const result = host.outbox.send(message, { isDeferred: true });
  if (!result.ok) return result;
  void preparation.then(() => {
    const attachments = getPendingAttachments(host, message);
    if (host.outbox.completeDeferred(result.entry.id, attachments) && attachments)
      host.attachments.removeAttachments(message.sessionId, attachments);
  });
  return result;
}

/**
 * Sends `message` with the session's pending attachments, including those that are still being
 * prepared. A refused message leaves them pending.
 */
export function sendMessage(host: Host, message: TextMessage): SendResult {
  const preparation = host.attachments.preparations.getState().get(message.sessionId);
  if (preparation) return sendAfterPreparation(host, message, preparation);
  const attachments = getPendingAttachments(host, message);
  const result = host.outbox.send({ ...message, attachments });
  if (result.ok && attachments) host.attachments.removeAttachments(message.sessionId, attachments);
  return result;
}
