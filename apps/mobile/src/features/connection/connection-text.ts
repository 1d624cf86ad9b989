import type { OutdatedSide } from '@voice-coding/client';

export const UPDATE_TEXTS: Record<OutdatedSide, string> = {
  app: 'This app is older than the desktop app. Update this app to connect.',
  companion: 'The desktop app is older than this app. Update the desktop app to connect.',
};

export function getRefusalText(status: 'refused' | 'revoked', hostName: string): string {
  return status === 'revoked'
    ? `${hostName} has ended this pairing.`
    : `The desktop at ${hostName}’s address doesn’t recognize this device.`;
}
