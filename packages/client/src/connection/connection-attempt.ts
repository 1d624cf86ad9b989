import {
  HANDSHAKE_TIMEOUT_MS,
  type ChannelKeys,
  type Dispose,
  type HostAddress,
  type MessageSocket,
} from '@voice-coding/protocol';
import type { ClientContext } from '../client-context.ts';
import { getOutdatedSide, type OutdatedSide } from './connection-state.ts';
import type { HelloSource } from './hello-source.ts';

export interface AcceptedSocket {
  socket: MessageSocket;
  address: HostAddress;
  keys: ChannelKeys;
}

export type AttemptResult =
  | ({ status: 'accepted' } & AcceptedSocket)
  | { status: 'incompatible'; outdatedSide: OutdatedSide }
  | { status: 'revoked' }
  | { status: 'refused' }
  | { status: 'unreachable' };

/**
 * Sends `hello` to all `addresses` in parallel. The first authenticated answer decides; any other
 * answer counts only when every address has failed. The returned function cancels the attempt.
 */
export function startConnectionAttempt(
  { openSocket, clock }: ClientContext,
  { takeHello }: HelloSource,
  addresses: readonly HostAddress[],
  onResult: (result: AttemptResult) => void,
): Dispose {
  const pendingSockets = new Map(addresses.map((address) => [openSocket(address), address]));
  const cancelTimeout = clock.setTimeout(() => finishAttempt(failure), HANDSHAKE_TIMEOUT_MS);
  let failure: AttemptResult = { status: 'unreachable' };

  function cancelAttempt(): void {
    cancelTimeout();
    for (const socket of pendingSockets.keys()) {
      pendingSockets.delete(socket);
      socket.close();
    }
  }

  function finishAttempt(result: AttemptResult): void {
    cancelAttempt();
    onResult(result);
  }

  // X25519 is slow on Hermes, so all addresses get the same message. Only one answer is used.
  const hello = takeHello();
  for (const [socket, address] of pendingSockets) {
    socket.onClose(() => {
      if (pendingSockets.delete(socket) && pendingSockets.size === 0) finishAttempt(failure);
    });
    socket.send('hello', hello.message, (response) => {
      if (!pendingSockets.has(socket)) return;
      const outcome = hello.readResponse(response);
      if (outcome.status === 'accepted') {
        pendingSockets.delete(socket);
        finishAttempt({ ...outcome, socket, address });
        return;
      }
      if (outcome.status === 'revoked') {
        finishAttempt({ status: 'revoked' });
      } else if (outcome.status === 'incompatible') {
        failure = { status: 'incompatible', outdatedSide: getOutdatedSide(outcome.hostVersion) };
      } else if (outcome.status === 'refused' && failure.status === 'unreachable') {
        failure = { status: 'refused' };
      }
      socket.close();
    });
  }

  return cancelAttempt;
}
