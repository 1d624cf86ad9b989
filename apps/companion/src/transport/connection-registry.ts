import type { EventLog } from '../event-log/event-log.ts';
import type { PairedDevices } from './device-authority.ts';
import type { ServedConnection } from './device-connection.ts';

interface ConnectionOwner {
  deviceId: string;
  /** Set once the connection is authenticated. The tabs of one browser share a `deviceId`. */
  instanceId?: string;
}

/** Ends the connections of revoked devices and replaced sockets, and tracks who is online. */
export interface ConnectionRegistry {
  add: (connection: ServedConnection, deviceId: string) => void;
  authenticate: (connection: ServedConnection, instanceId: string) => void;
}

export function createConnectionRegistry(
  eventLog: EventLog,
  devices: PairedDevices,
): ConnectionRegistry {
  const owners = new Map<ServedConnection, ConnectionOwner>();

  function listConnections(deviceId: string): [ServedConnection, ConnectionOwner][] {
    return [...owners].filter(([, owner]) => owner.deviceId === deviceId);
  }

  eventLog.subscribe((event) => {
    if (event.type !== 'device.removed') return;
    for (const [connection] of listConnections(event.deviceId)) connection.revoke();
  });

  return {
    add(connection, deviceId) {
      owners.set(connection, { deviceId });
      connection.onClose(() => {
        owners.delete(connection);
        const isConnected = listConnections(deviceId).some(([, owner]) => owner.instanceId);
        devices.setConnected(deviceId, isConnected);
      });
    },
    authenticate(connection, instanceId) {
      const owner = owners.get(connection);
      if (!owner) return;
      const [replacedConnection] =
        listConnections(owner.deviceId).find(([, other]) => other.instanceId === instanceId) ?? [];
      owner.instanceId = instanceId;
      replacedConnection?.close();
      devices.setConnected(owner.deviceId, true);
    },
  };
}
