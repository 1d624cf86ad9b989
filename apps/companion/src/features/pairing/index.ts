import { CommandError, type ReportedAddress } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { createDeviceRegistry, type DeviceRegistry } from './device-registry.ts';
import { loadHostIdentity, type HostIdentity } from './host-identity.ts';
import { createPairingResponder, type PairingResponder } from './pairing-responder.ts';
import { createPairingSecrets } from './pairing-secrets.ts';

export interface PairingService {
  identity: HostIdentity;
  devices: DeviceRegistry;
  createResponder: (allowsToken: boolean) => PairingResponder;
  /** Empty until the device listener has set a source. */
  listAddresses: () => ReportedAddress[];
  setAddressSource: (source: () => ReportedAddress[]) => void;
}

export function registerPairing(context: FeatureContext): PairingService {
  const { storage, eventLog, commands, clock, random, logger, dataDirectory } = context;
  storage.applyMigrations('pairing', import.meta.dirname);
  const identity = loadHostIdentity(dataDirectory, random);
  const secrets = createPairingSecrets(storage, clock);
  const devices = createDeviceRegistry(context);
  let listAddresses = (): ReportedAddress[] => [];

  // These are requests so that no PIN or token enters the command journal.
  commands.registerRequest('pairing.open', () => {
    const { value: pin, expiresAt } = secrets.createPin();
    return { pin, expiresAt, addresses: listAddresses(), lockedUntil: secrets.getLockDeadline() };
  });
  commands.registerRequest('pairing.createToken', () => {
    const { value: token, expiresAt } = secrets.createToken();
    return { token, expiresAt };
  });
  commands.registerRequest('pairing.close', () => {
    secrets.removePin();
    return {};
  });

  eventLog.registerSnapshot('devices', devices.listDevices);
  commands.registerRequest('device.list', () => ({ devices: devices.listDevices() }));
  commands.registerTransaction('device.revoke', ({ deviceId }) => {
    devices.removeDevice(deviceId);
    return {};
  });
  commands.registerTransaction('device.unpair', (_input, { device }) => {
    if (!device) throw new CommandError('forbidden', 'device.unpair rejected: caller is no device');
    devices.removeDevice(device.id);
    return {};
  });

  return {
    identity,
    devices,
    createResponder: (allowsToken) =>
      createPairingResponder({ identity, secrets, devices, random, logger }, allowsToken),
    listAddresses: () => listAddresses(),
    setAddressSource(source) {
      listAddresses = source;
    },
  };
}
