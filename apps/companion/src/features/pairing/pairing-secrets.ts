import { randomBytes, randomInt } from 'node:crypto';
import {
  addPinAttempt,
  assertUnlocked,
  getLockDeadline,
  getRemainingAttempts,
  getTokenId,
  NO_PIN_ATTEMPTS,
  PairingRefusedError,
  PIN_LENGTH,
  PIN_LIFETIME_MS,
  type Clock,
  type PinAttempts,
} from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

const TOKEN_BYTES = 32;

/** A PIN, or a desktop token if it has a `tokenId`. Each pairs one device. */
export interface PairingSecret {
  value: string;
  expiresAt: number;
  tokenId?: string;
}

/** A function that cannot proceed throws a `PairingRefusedError`. */
export interface PairingSecrets {
  createPin: () => PairingSecret;
  isCurrentPin: (pin: string) => boolean;
  removePin: () => void;
  createToken: () => PairingSecret;
  getLockDeadline: () => number | null;
  getSecret: (tokenId: string | undefined) => PairingSecret;
  /** Commits the attempt as a failure, before the peer can learn whether its guess was right. */
  beginAttempt: (secret: PairingSecret) => void;
  refuseAttempt: () => never;
  consumeSecret: (secret: PairingSecret) => void;
}

export function createPairingSecrets({ database }: Storage, clock: Clock): PairingSecrets {
  const selectAttempts = database.prepare<[], PinAttempts>(
    'SELECT failure_count AS failureCount, locked_until AS lockedUntil FROM pin_attempts',
  );
  const replaceAttempts = database.prepare<PinAttempts>(
    'REPLACE INTO pin_attempts VALUES (1, :failureCount, :lockedUntil)',
  );
  const secretsByTokenId = new Map<string | undefined, PairingSecret>();

  function readAttempts(): PinAttempts {
    return selectAttempts.get() ?? NO_PIN_ATTEMPTS;
  }

  function addSecret(value: string, tokenId?: string): PairingSecret {
    for (const [key, { expiresAt }] of secretsByTokenId) {
      if (key && expiresAt <= clock.now()) secretsByTokenId.delete(key);
    }
    const secret = { value, tokenId, expiresAt: clock.now() + PIN_LIFETIME_MS };
    secretsByTokenId.set(tokenId, secret);
    return secret;
  }

  function assertValid(secret: PairingSecret): void {
    if (secretsByTokenId.get(secret.tokenId) !== secret || secret.expiresAt <= clock.now()) {
      throw new PairingRefusedError({ error: 'pin_expired' });
    }
  }

  return {
    createPin: () => addSecret(String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0')),
    isCurrentPin: (pin) => secretsByTokenId.get(undefined)?.value === pin,
    removePin: () => void secretsByTokenId.delete(undefined),
    createToken() {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      return addSecret(token, getTokenId(token));
    },
    getLockDeadline: () => getLockDeadline(readAttempts(), clock.now()),
    getSecret(tokenId) {
      if (!tokenId) assertUnlocked(readAttempts(), clock.now());
      const secret = secretsByTokenId.get(tokenId);
      if (!secret) {
        throw new PairingRefusedError({ error: tokenId ? 'pin_expired' : 'pairing_closed' });
      }
      assertValid(secret);
      return secret;
    },
    beginAttempt(secret) {
      assertValid(secret);
      if (!secret.tokenId) replaceAttempts.run(addPinAttempt(readAttempts(), clock.now()));
    },
    refuseAttempt() {
      const attempts = readAttempts();
      assertUnlocked(attempts, clock.now());
      const remainingAttempts = getRemainingAttempts(attempts);
      throw new PairingRefusedError({ error: 'wrong_pin', remainingAttempts });
    },
    consumeSecret(secret) {
      assertValid(secret);
      if (!secret.tokenId) replaceAttempts.run(NO_PIN_ATTEMPTS);
      secretsByTokenId.delete(secret.tokenId);
    },
  };
}
