import type { Socket } from 'node:net';
import {
  HANDSHAKE_TIMEOUT_MS,
  MAX_UNAUTHENTICATED_MESSAGE_BYTES,
  MAX_UNAUTHENTICATED_SOCKETS,
  MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS,
  type Clock,
  type Dispose,
} from '@voice-coding/protocol';

/** Pairing needs 4, including Socket.IO's own `CONNECT` packet. */
const MAX_MESSAGE_COUNT = 8;

interface Admission {
  address: string | undefined;
  messageCount: number;
  cancelTimeout: Dispose;
}

/** Bounds the number, lifetime and input of one listener's unauthenticated sockets. */
export interface AdmissionControl {
  /** Returns false if a limit has been reached. Admitting a socket again changes nothing. */
  admitSocket: (socket: Socket) => boolean;
  admitMessage: (socket: Socket, message: string) => boolean;
  /** Exempts an authenticated socket from the limits. */
  release: (socket: Socket) => void;
}

export function createAdmissionControl(clock: Clock): AdmissionControl {
  const admissions = new Map<Socket, Admission>();

  function release(socket: Socket): void {
    admissions.get(socket)?.cancelTimeout();
    admissions.delete(socket);
  }

  function admitSocket(socket: Socket): boolean {
    if (admissions.has(socket)) return true;
    if (admissions.size >= MAX_UNAUTHENTICATED_SOCKETS) return false;
    const address = socket.remoteAddress;
    const addressAdmissions = [...admissions.values()].filter((other) => other.address === address);
    if (addressAdmissions.length >= MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS) return false;

    const cancelTimeout = clock.setTimeout(() => socket.destroy(), HANDSHAKE_TIMEOUT_MS);
    admissions.set(socket, { address, messageCount: 0, cancelTimeout });
    socket.once('close', () => release(socket));
    return true;
  }

  function admitMessage(socket: Socket, message: string): boolean {
    const admission = admissions.get(socket);
    if (!admission) return true;
    return (
      ++admission.messageCount <= MAX_MESSAGE_COUNT &&
      Buffer.byteLength(message) <= MAX_UNAUTHENTICATED_MESSAGE_BYTES
    );
  }

  return { admitSocket, admitMessage, release };
}
