import { isClearCommand } from '@voice-coding/protocol';
import type { Host } from '../hosts/host.ts';
import type { OutgoingMessage, SendResult } from './outbox-entry.ts';

/** Sends `message` with the session's pending image. A refused message leaves the image pending. */
export function sendMessage(
  { outbox, attachments }: Host,
  message: Omit<OutgoingMessage, 'image' | 'imageRef'>,
): SendResult {
  const { sessionId, text } = message;
  // `/clear` does not reach the agent, so it would lose the image.
  const image = isClearCommand(text) ? undefined : attachments.images.getState().get(sessionId);
  const result = outbox.send({ ...message, image });
  if (result.ok && image) attachments.setImage(sessionId, null);
  return result;
}
