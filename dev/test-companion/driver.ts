import type { Client, ClientOptions, Host } from '@voice-coding/client';
import { createControlClient, type ControlClient } from '@voice-coding/companion';
import type { CommandInput, Session } from '@voice-coding/protocol';
import { createTestClient, waitUntilConnected } from '../network/test-client.ts';
import type { TestWorkspace } from './workspace.ts';

export const LOOPBACK_HOST = '127.0.0.1';

/** Operates the companion that runs on a workspace, in this process or in another. */
export interface CompanionDriver extends ControlClient {
  createPin: () => Promise<string>;
  /** In the sample project, unless `input.projectId` names another. */
  createSession: (
    label?: string,
    input?: Partial<CommandInput<'session.create'>>,
  ) => Promise<Session>;
  /** Pairs a real client by PIN and waits until it is connected. `port` can be that of a proxy. */
  pairClient: (
    options?: Partial<ClientOptions> & { port?: number },
  ) => Promise<{ client: Client; host: Host }>;
  closeClients: () => Promise<void>;
}

export function createCompanionDriver({
  dataDirectory,
  projectDirectory,
}: TestWorkspace): CompanionDriver {
  const { request, getStatus } = createControlClient(dataDirectory);
  const clients: Client[] = [];
  const createPin = async (): Promise<string> => (await request('pairing.open', {})).pin;

  return {
    request,
    getStatus,
    createPin,
    async createSession(label = 'Parser', input = {}) {
      const projectId =
        input.projectId ?? (await request('project.add', { path: projectDirectory })).project.id;
      return (await request('session.create', { ...input, label, projectId })).session;
    },
    async pairClient({ port, ...clientOptions } = {}) {
      const client = await createTestClient(clientOptions);
      clients.push(client);
      const address = { host: LOOPBACK_HOST, port: port ?? (await getStatus()).port };
      const result = await client.pair(address, { pin: await createPin() });
      if (!result.ok) throw new Error(`pairing failed: ${JSON.stringify(result.failure)}`);
      await waitUntilConnected(result.host);
      return { client, host: result.host };
    },
    async closeClients() {
      await Promise.all(clients.splice(0).map((client) => client.close()));
    },
  };
}
