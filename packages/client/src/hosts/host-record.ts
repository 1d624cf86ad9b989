import type { DeviceRole, HostAddress } from '@voice-coding/protocol';

export interface HostRecord {
  id: string;
  name: string;
  /** The address that the user entered. */
  address: HostAddress;
  /** The addresses that the companion reported at the latest connection. */
  reportedAddresses: HostAddress[];
  /** Base64. */
  publicKey: string;
  /** This device's id and role on the host. */
  deviceId: string;
  role: DeviceRole;
  pairedAt: number;
  lastSeenAt: number;
}
