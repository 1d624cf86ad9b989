import { CommandError, type ReportedAddress } from '@voice-coding/protocol';
import type { DeviceAuthority } from '../../transport/device-authority.ts';
import type { FeatureContext } from '../feature-context.ts';
import { createDeviceRegistry } from './device-registry.ts';
import { loadHostIdentity } from './host-identity.ts';
import { createPairingResponder } from './pairing-responder.ts';
import { createPairingSecrets } from './pairing-secrets.ts';

export function registerPairing(context: FeatureContext): DeviceAuthority {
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
  commands.registerRequest('pairing.checkPin', ({ pin }) => ({
    isCurrent: secrets.isCurrentPin(pin),
    lockedUntil: secrets.getLockDeadline(),
  }));
  commands.registerRequest('pairing.close', ({ pin }) => {
    if (pin === undefined || secrets.isCurrentPin(pin)) secrets.removePin();
    return {};
  });

  eventLog.registerSnapshot('devices', devices.listDevices);
  commands.registerRequest('device.list', () => ({ devices: devices.listDevices() }));
  commands.registerTransaction('device.revoke', ({ deviceId }) => {
    devices.removeDevice(deviceId);
    return {};
  });
  commands.registerTransaction('device.unpair', (_input, { device }) => {
    if (!device)
      throw new CommandError(
        'forbidden',
        'device.unpair requires caller.device, which is undefined',
      );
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
