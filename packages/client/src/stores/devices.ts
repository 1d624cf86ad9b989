import type { Device } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const deviceCollection: CollectionDefinition<Device> = {
  readSnapshot: (snapshot) => indexBy(snapshot.devices, 'id'),
  applyEvent(devices, event) {
    switch (event.type) {
      case 'device.paired':
      case 'device.update':
        return setItem(devices, event.device.id, event.device);
      case 'device.removed':
        return removeItem(devices, event.deviceId);
      default:
        return devices;
    }
  },
};
