import assert from 'node:assert/strict';
import type { Client, ClientOptions, Host } from '@voice-coding/client';
import { nodePrimitives } from '@voice-coding/companion';
import { createMemoryStorage, createTestClient } from '../network/test-client.ts';
import type { SimulatedScreen } from './simulated-screen.ts';

/** The real client, with storage that outlives it. */
export interface SimulatedDevice {
  client: Client;
  storedItems: Map<string, string>;
  /** Every message that the outbox accepted, in order. */
  sentMessages: { id: string; sessionId: string; text: string }[];
  getHost: () => Host;
  getScreen: () => SimulatedScreen;
  restart: () => Promise<void>;
}

export async function startSimulatedDevice(
  options: Partial<ClientOptions>,
  storedItems: Map<string, string>,
  openScreen: (host: Host) => SimulatedScreen,
): Promise<SimulatedDevice> {
  let screen: SimulatedScreen | undefined;

  async function startClient(): Promise<Client> {
    const storage = createMemoryStorage(storedItems);
    const client = await createTestClient({
      ...options,
      storage,
      secretStorage: storage,
      primitives: nodePrimitives,
    });
    for (const host of client.hosts.getState().values()) screen = openScreen(host);
    return client;
  }

  const device: SimulatedDevice = {
    client: await startClient(),
    storedItems,
    sentMessages: [],
    getHost() {
      const [host] = device.client.hosts.getState().values();
      assert(host, 'the device has lost its pairing');
      return host;
    },
    getScreen: () => screen ?? assert.fail('the device started without a pairing'),
    async restart() {
      await device.client.close();
      device.client = await startClient();
    },
  };
  return device;
}
