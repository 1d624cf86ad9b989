import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { createBytesCodec, deriveId, versionMismatchSchema } from '../channel/handshake-fields.ts';
import { MAX_LABEL_LENGTH } from '../limits.ts';
import { count, id } from '../schemas/fields.ts';

export const PAIRING_NONCE_BYTES = 16;

const nonce = createBytesCodec(PAIRING_NONCE_BYTES);
const bytes32 = createBytesCodec(32);

const keyShare = z.object({ share: bytes32, publicKey: bytes32 });
export type KeyShare = z.infer<typeof keyShare>;

const confirmation = z.object({ name: z.string().max(MAX_LABEL_LENGTH), mac: bytes32 });
export type PairingConfirmation = z.infer<typeof confirmation>;

/** In order. The companion answers each request with its response or with a refusal. */
export const pairingSteps = {
  'pair.start': {
    request: z.object({ v: z.int(), deviceNonce: nonce, tokenId: id.optional() }),
    response: z.object({ hostId: id, hostNonce: nonce }),
  },
  'pair.exchange': { request: keyShare, response: keyShare },
  'pair.confirm': { request: confirmation, response: confirmation },
};
export type PairingStep = keyof typeof pairingSteps;
export type PairingRequest<Step extends PairingStep> = z.infer<
  (typeof pairingSteps)[Step]['request']
>;
export type PairingResponse<Step extends PairingStep> = z.infer<
  (typeof pairingSteps)[Step]['response']
>;

export const pairingRefusalSchema = z.discriminatedUnion('error', [
  versionMismatchSchema,
  z.object({ error: z.enum(['pairing_closed', 'pin_expired', 'pairing_failed']) }),
  z.object({ error: z.literal('pairing_locked'), retryAfterMs: count }),
  z.object({ error: z.literal('wrong_pin'), remainingAttempts: count }),
]);
export type PairingRefusal = z.infer<typeof pairingRefusalSchema>;

export class PairingRefusedError extends Error {
  override readonly name = 'PairingRefusedError';
  readonly refusal: PairingRefusal;

  constructor(refusal: PairingRefusal) {
    super(`pairing refused: ${refusal.error}`);
    this.refusal = refusal;
  }
}

/** Selects one of several open tokens without revealing it. */
export function getTokenId(token: string): string {
  return deriveId(utf8ToBytes(token));
}
