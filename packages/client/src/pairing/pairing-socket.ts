import {
  HANDSHAKE_TIMEOUT_MS,
  pairingRefusalSchema,
  PairingRefusedError,
  pairingSteps,
  type HostAddress,
  type PairingRequest,
  type PairingResponse,
  type PairingStep,
} from '@voice-coding/protocol';
import type { ClientContext } from '../client-context.ts';

export class HostUnreachableError extends Error {
  override readonly name = 'HostUnreachableError';
}

export interface PairingSocket {
  /** Rejects with a `PairingRefusedError`, a `HostUnreachableError` or a validation error. */
  request: <Step extends PairingStep>(
    step: Step,
    message: PairingRequest<Step>,
  ) => Promise<PairingResponse<Step>>;
  close: () => void;
}

/** The socket closes itself after `HANDSHAKE_TIMEOUT_MS`. */
export function openPairingSocket(
  { openSocket, clock }: ClientContext,
  address: HostAddress,
): PairingSocket {
  const socket = openSocket(address);
  socket.onClose(clock.setTimeout(socket.close, HANDSHAKE_TIMEOUT_MS));
  const closed = new Promise<void>((resolve) => socket.onClose(resolve));

  return {
    async request<Step extends PairingStep>(step: Step, message: PairingRequest<Step>) {
      const schemas = pairingSteps[step];
      const encodedMessage = schemas.request.encode(message as never);
      const responded = new Promise((resolve) => socket.send(step, encodedMessage, resolve));
      const response = await Promise.race([responded, closed]);
      if (response === undefined) throw new HostUnreachableError(`${step} had no response`);
      const refusal = pairingRefusalSchema.safeParse(response).data;
      if (refusal) throw new PairingRefusedError(refusal);
      return schemas.response.parse(response) as PairingResponse<Step>;
    },
    close: socket.close,
  };
}
