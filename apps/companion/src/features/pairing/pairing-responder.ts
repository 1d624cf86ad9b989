import {
  loadKeyExchange,
  PAIRING_NONCE_BYTES,
  PairingRefusedError,
  pairingSteps,
  PROTOCOL_VERSION,
  type KeyConfirmation,
  type KeyExchange,
  type PairingRefusal,
  type RandomSource,
} from '@voice-coding/protocol';
import { describeError, type Logger } from '../../logging/logger.ts';
import type { HostIdentity, PairingResponder } from '../../transport/device-authority.ts';
import type { DeviceRegistry } from './device-registry.ts';
import type { PairingSecret, PairingSecrets } from './pairing-secrets.ts';

type PairingState =
  | { step: 'pair.start' }
  | { step: 'pair.exchange'; secret: PairingSecret; exchange: KeyExchange }
  | { step: 'pair.confirm'; secret: PairingSecret; confirmation: KeyConfirmation };

interface PairingDependencies {
  identity: HostIdentity;
  secrets: PairingSecrets;
  devices: DeviceRegistry;
  random: RandomSource;
  logger: Logger;
}

export function createPairingResponder(
  { identity, secrets, devices, random, logger }: PairingDependencies,
  allowsToken: boolean,
): PairingResponder {
  let nextState: PairingState | null = { step: 'pair.start' };

  async function answerStart(message: unknown): Promise<unknown> {
    const { request, response } = pairingSteps['pair.start'];
    if (request.pick({ v: true }).parse(message).v !== PROTOCOL_VERSION) {
      throw new PairingRefusedError({ error: 'version_mismatch', v: PROTOCOL_VERSION });
    }
    const { deviceNonce, tokenId } = request.parse(message);
    if (tokenId && !allowsToken) throw new PairingRefusedError({ error: 'pairing_closed' });
    const secret = secrets.getSecret(tokenId);
    const hostFields = { hostId: identity.id, hostNonce: random.getBytes(PAIRING_NONCE_BYTES) };
    const { startKeyExchange } = await loadKeyExchange();
    const exchange = startKeyExchange({
      side: 'host',
      secret: secret.value,
      publicKey: identity.keyPair.publicKey,
      deviceNonce,
      random,
      ...hostFields,
    });
    nextState = { step: 'pair.exchange', secret, exchange };
    return response.encode(hostFields);
  }

  function answerExchange(message: unknown, secret: PairingSecret, exchange: KeyExchange): unknown {
    const { request, response } = pairingSteps['pair.exchange'];
    const keyShare = request.parse(message);
    secrets.beginAttempt(secret);
    nextState = { step: 'pair.confirm', secret, confirmation: exchange.acceptKeyShare(keyShare) };
    return response.encode(exchange.keyShare);
  }

  async function answerConfirm(
    message: unknown,
    secret: PairingSecret,
    confirmation: KeyConfirmation,
  ): Promise<unknown> {
    const { request, response } = pairingSteps['pair.confirm'];
    const deviceConfirmation = request.parse(message);
    if (!confirmation.verifyConfirmation(deviceConfirmation)) secrets.refuseAttempt();
    secrets.consumeSecret(secret);
    await devices.addDevice({
      // The CLI prints this name, so it must not hold terminal escape sequences.
      name: deviceConfirmation.name.replace(/\p{Cc}/gu, ' '),
      role: secret.tokenId ? 'desktop' : 'device',
      publicKey: confirmation.peerPublicKey,
    });
    return response.encode(confirmation.createConfirmation(identity.name));
  }

  async function answerStep(state: PairingState, message: unknown): Promise<unknown> {
    nextState = null;
    switch (state.step) {
      case 'pair.start':
        return answerStart(message);
      case 'pair.exchange':
        return answerExchange(message, state.secret, state.exchange);
      case 'pair.confirm':
        return answerConfirm(message, state.secret, state.confirmation);
    }
  }

  function toRefusal(error: unknown): PairingRefusal {
    if (error instanceof PairingRefusedError) {
      logger.warn('pairing refused', { reason: error.refusal.error });
      return error.refusal;
    }
    logger.warn('pairing failed', describeError(error));
    return { error: 'pairing_failed' };
  }

  return (eventName, message) =>
    nextState && nextState.step === eventName
      ? answerStep(nextState, message).catch(toRefusal)
      : null;
}
