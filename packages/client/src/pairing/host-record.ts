import {
  formatHostAddress,
  isLoopbackHost,
  type DeviceRole,
  type HostAddress,
} from '@voice-coding/protocol';

const MAX_REPORTED_ADDRESSES = 6;

export interface HostRecord {
  id: string;
  name: string;
  /** The address that the user entered. */
  address: HostAddress;
  /** The addresses that the companion has reported, latest first. */
  reportedAddresses: HostAddress[];
  /** Base64. */
  publicKey: string;
  /** This device's id and role on the host. */
  deviceId: string;
  role: DeviceRole;
  pairedAt: number;
  lastSeenAt: number;
}

function removeDuplicates(addresses: HostAddress[]): HostAddress[] {
  return [...new Map(addresses.map((address) => [formatHostAddress(address), address])).values()];
}

/** Earlier addresses stay, because an interface such as Tailscale may be down only for a while. */
export function mergeReportedAddresses(record: HostRecord, latest: HostAddress[]): HostAddress[] {
  // On another device, a loopback address would name that device.
  const remoteAddresses = latest.filter(({ host }) => !isLoopbackHost(host));
  const addresses = removeDuplicates([...remoteAddresses, ...record.reportedAddresses]);
  return addresses.slice(0, MAX_REPORTED_ADDRESSES);
}

export function listCandidateAddresses({ address, reportedAddresses }: HostRecord): HostAddress[] {
  // These two are the routes of the web build, which may connect only to its own origin.
  if (address.isSecure || isLoopbackHost(address.host)) return [address];
  return removeDuplicates([address, ...reportedAddresses]);
}
