import type { Socket } from 'node:net';
import {
  HANDSHAKE_TIMEOUT_MS,
  MAX_UNAUTHENTICATED_SOCKETS,
  MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS,
  type Clock,
  type Dispose,
} from '@voice-coding/protocol';

/** Bounds the number and lifetime of one listener's unauthenticated sockets. */
export interface AdmissionControl {
  /** Returns false if a limit has been reached. Admitting a socket again changes nothing. */
  admit: (socket: Socket) => boolean;
  /** Exempts an authenticated socket from the limits. */
  release: (socket: Socket) => void;
}

export function createAdmissionControl(clock: Clock): AdmissionControl {
  const admissions = new Map<Socket, { address?: string; cancelTimeout: Dispose }>();

  function release(socket: Socket): void {
    admissions.get(socket)?.cancelTimeout();
    admissions.delete(socket);
  }

  function admit(socket: Socket): boolean {
    if (admissions.has(socket)) return true;
    const address = socket.remoteAddress;
    const addressCount = [...admissions.values()].filter(
      (other) => other.address === address,
    ).length;
    if (
      admissions.size >= MAX_UNAUTHENTICATED_SOCKETS ||
      addressCount >= MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS
    ) {
      return false;
    }
    const cancelTimeout = clock.setTimeout(() => socket.destroy(), HANDSHAKE_TIMEOUT_MS);
    admissions.set(socket, { address, cancelTimeout });
    socket.once('close', () => release(socket));
    return true;
  }

  return { admit, release };
}
