import { isClearCommand } from '@voice-coding/protocol';
import type { OutgoingMessage, SendResult } from '../outbox/outbox-entry.ts';
import type { Host } from './host.ts';

/** Sends `message` with the session's pending attachments. A refused message leaves them pending. */
export function sendMessage(host: Host, message: Omit<OutgoingMessage, 'attachments'>): SendResult {
  const { sessionId, text } = message;
  if (host.attachments.preparingSessionIds.getState().includes(sessionId))
    return { ok: false, reason: 'attachmentNotReady' };
  // `/clear` does not reach the agent, so it would lose the attachments.
  const attachments = isClearCommand(text)
    ? undefined
    : host.attachments.lists.getState().get(sessionId);
  const result = host.outbox.send({ ...message, attachments });
  if (result.ok && attachments) host.attachments.removeAttachments(sessionId, attachments);
  return result;
}
