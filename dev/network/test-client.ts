import {
  createClient,
  openSocketIoSocket,
  type Client,
  type ClientOptions,
  type ConnectionState,
  type Host,
  type KeyValueStorage,
} from '@voice-coding/client';
import { systemClock, systemRandomSource } from '@voice-coding/protocol';

export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}

/** The real client under Node, with its storage in memory. */
export function createTestClient(overrides: Partial<ClientOptions> = {}): Promise<Client> {
  return createClient({
    storage: createMemoryStorage(),
    secretStorage: createMemoryStorage(),
    deviceName: 'Test device',
    clock: systemClock,
    random: systemRandomSource,
    openSocket: openSocketIoSocket,
    logWarning: console.warn,
    ...overrides,
  });
}

export function waitForStatus(host: Host, status: ConnectionState['status']): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = host.connection.subscribe(checkStatus);
    function checkStatus(): void {
      if (host.connection.getState().status !== status) return;
      unsubscribe();
      resolve();
    }
    checkStatus();
  });
}

export function waitUntilConnected(host: Host): Promise<void> {
  return waitForStatus(host, 'connected');
}
