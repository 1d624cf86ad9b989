export const HOSTS_KEY = 'hosts';
export const PIN_ATTEMPTS_KEY = 'pin-attempts';

type HostDocumentName =
  'secret-key' | 'cache' | 'messages' | 'drafts' | 'attachments' | 'outbox' | `image.${string}`;

export function getHostKey(hostId: string, name: HostDocumentName): string {
  return `host.${hostId}.${name}`;
}
