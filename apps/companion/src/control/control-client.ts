import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type {
  CommandInput,
  CommandOutcome,
  CommandResult,
  CommandType,
} from '@voice-coding/protocol';
import { createRequest } from '../node-http.ts';
import type { ServerStatus } from './control-server.ts';
import { prepareControlSocketPath } from './socket-path.ts';

export class NotRunningError extends Error {
  override readonly name = 'NotRunningError';
}

/** Both functions reject with `NotRunningError` when no companion uses the data directory. */
export interface ControlClient {
  getStatus: () => Promise<ServerStatus>;
  request: <Type extends CommandType>(
    type: Type,
    input: CommandInput<Type>,
  ) => Promise<CommandResult<Type>>;
}

export function createControlClient(dataDirectory: string): ControlClient {
  async function sendRequest(method: string, path: string, body?: string): Promise<unknown> {
    try {
      const socketPath = prepareControlSocketPath(dataDirectory);
      const request = createRequest({ socketPath, method, path, agent: false }).end(body);
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      return await json(response);
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code !== 'ENOENT' && code !== 'ECONNREFUSED') throw error;
      throw new NotRunningError(
        `No companion is running with the data directory ${dataDirectory}. Start it with "npm start".`,
      );
    }
  }

  return {
    getStatus: () => sendRequest('GET', '/') as Promise<ServerStatus>,
    async request(type, input) {
      const outcome = (await sendRequest(
        'POST',
        `/${type}`,
        JSON.stringify(input),
      )) as CommandOutcome;
      if (outcome.ok) return outcome.result as CommandResult<typeof type>;
      throw new Error(outcome.error.userMessage ?? outcome.error.message, { cause: outcome.error });
    },
  };
}
