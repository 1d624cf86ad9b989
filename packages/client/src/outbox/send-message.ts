import type { Host } from '../hosts/host.ts';
import type { OutgoingMessage, SendResult } from './outbox-entry.ts';

export function sendMessage(
  host: Host,
  message: Omit<OutgoingMessage, 'image' | 'imageRef'>,
): SendResult {
  return host.outbox.send(message);
}
