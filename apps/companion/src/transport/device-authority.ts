import type { Device, KeyPair, ReportedAddress } from '@voice-coding/protocol';

export interface HostIdentity {
  id: string;
  name: string;
  keyPair: KeyPair;
}

export interface PairedDevices {
  findDevice: (publicKey: Uint8Array) => Device | undefined;
  setConnected: (deviceId: string, isConnected: boolean) => void;
}

/** The companion's side of one pairing attempt. Returns null if `eventName` is not the next step. */
export type PairingResponder = (eventName: unknown, message: unknown) => Promise<unknown> | null;

/** Pairs and authenticates devices for the transport. The pairing feature implements it. */
export interface DeviceAuthority {
  identity: HostIdentity;
  devices: PairedDevices;
  createResponder: (allowsToken: boolean) => PairingResponder;
  /** Empty until the device listener has set a source. */
  listAddresses: () => ReportedAddress[];
  setAddressSource: (source: () => ReportedAddress[]) => void;
}
