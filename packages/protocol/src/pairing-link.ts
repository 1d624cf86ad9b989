import { formatHostAddress, type HostAddress } from './host-address.ts';

/** Returns the deep link that fills in the app's pairing form. */
export function formatPairingLink(address: HostAddress, pin: string): string {
  return `voicecoding://pair?host=${encodeURIComponent(formatHostAddress(address))}&pin=${pin}`;
}
