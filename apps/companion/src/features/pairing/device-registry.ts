import { CommandError, deriveId, type Device } from '@voice-coding/protocol';
import { describeError } from '../../logging/logger.ts';
import { getDataPaths } from '../../storage/data-paths.ts';
import type { PairedDevices } from '../../transport/device-authority.ts';
import type { FeatureContext } from '../feature-context.ts';
import { createUniqueName } from '../unique-name.ts';
import { readDeviceList, writeDeviceList } from './device-list-file.ts';

type DeviceRecord = Device & { publicKey: Uint8Array };
type DeviceRow = Omit<DeviceRecord, 'role' | 'isConnected'>;

export interface DeviceRegistry extends PairedDevices {
  listDevices: () => Device[];
  /** Numbers a name that another device has. Resolves once the pairing is on disk. */
  addDevice: (fields: Pick<DeviceRecord, 'name' | 'role' | 'publicKey'>) => Promise<void>;
  /** Throws `not_found`. */
  removeDevice: (deviceId: string) => void;
}

function toDevice({ publicKey, ...device }: DeviceRecord): Device {
  return device;
}

/**
 * A desktop window is kept in memory only, so its role ends with this process: the next program
 * to serve the web port can read the page's storage.
 */
export function createDeviceRegistry(context: FeatureContext): DeviceRegistry {
  const { storage, eventLog, clock, logger } = context;
  const { database } = storage;
  const selectAll = database.prepare<[], DeviceRow>(
    `SELECT id, name, public_key AS publicKey, paired_at AS pairedAt, last_seen_at AS lastSeenAt
     FROM devices ORDER BY rowid`,
  );
  const replace = database.prepare<DeviceRow>(
    'REPLACE INTO devices VALUES (:id, :name, :publicKey, :pairedAt, :lastSeenAt)',
  );
  const updateLastSeen = database.prepare<[number, string]>(
    'UPDATE devices SET last_seen_at = ? WHERE id = ?',
  );
  const deleteById = database.prepare<[string]>('DELETE FROM devices WHERE id = ?');
  const deviceListPath = getDataPaths(context.dataDirectory).deviceList;

  /** Keeps a current copy of the table outside the database, for the next restore. */
  function saveDeviceList(): void {
    const devices = selectAll.all();
    try {
      writeDeviceList(deviceListPath, devices);
    } catch (error) {
      logger.error('device list was not saved', describeError(error));
    }
  }

  function restoreDeviceList(): void {
    database.exec('DELETE FROM devices');
    for (const device of readDeviceList(deviceListPath) ?? [])
      replace.run({ ...device, lastSeenAt: device.pairedAt });
  }

  /** SQLite silently discards a damaged WAL, and with it the revocations that it held. */
  function reconcileDeviceList(): void {
    const listedDevices = readDeviceList(deviceListPath);
    for (const { id } of selectAll.all()) {
      if (listedDevices?.every((device) => device.id !== id)) deleteById.run(id);
    }
    saveDeviceList();
  }

  if (context.restoreState.isFirstStart) storage.runTransaction(restoreDeviceList);
  else reconcileDeviceList();
  const records = new Map<string, DeviceRecord>(
    selectAll.all().map((row) => [row.id, { ...row, role: 'device', isConnected: false }]),
  );

  return {
    listDevices: () => Array.from(records.values(), toDevice),
    findDevice(publicKey) {
      const record = records.get(deriveId(publicKey));
      return record && Buffer.compare(record.publicKey, publicKey) === 0 ? record : undefined;
    },
    addDevice(fields) {
      const id = deriveId(fields.publicKey);
      const now = clock.now();
      const takenNames = [...records.values()]
        .filter(({ role }) => role === fields.role)
        .map(({ name }) => name);
      const name = createUniqueName(fields.name, takenNames);
      const record = { ...fields, id, name, pairedAt: now, lastSeenAt: now, isConnected: false };
      if (record.role === 'device') replace.run(record);
      saveDeviceList();
      records.set(id, record);
      logger.info('device paired', { deviceId: id, role: record.role });
      eventLog.publish({ type: 'device.paired', device: toDevice(record) });
      return storage.syncToDisk();
    },
    removeDevice(deviceId) {
      if (!records.has(deviceId)) {
        throw new CommandError('not_found', `deviceId ${deviceId} does not exist`);
      }
      deleteById.run(deviceId);
      storage.runAfterCommit(() => {
        records.delete(deviceId);
        saveDeviceList();
        logger.info('device removed', { deviceId });
      });
      eventLog.publish({ type: 'device.removed', deviceId });
    },
    setConnected(deviceId, isConnected) {
      const record = records.get(deviceId);
      if (!record || record.isConnected === isConnected) return;
      Object.assign(record, { isConnected, lastSeenAt: clock.now() });
      eventLog.publish({ type: 'device.update', device: toDevice(record) });
      try {
        updateLastSeen.run(record.lastSeenAt, deviceId);
      } catch (error) {
        // A device must be able to connect, and be told about it, when the disk is full.
        logger.warn('lastSeenAt was not saved', { deviceId, ...describeError(error) });
      }
    },
  };
}
