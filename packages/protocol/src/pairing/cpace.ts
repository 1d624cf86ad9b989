// CPace (draft-irtf-cfrg-cpace) with ristretto255 and SHA-512, in initiator-responder mode.
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const DOMAIN = 'CPaceRistretto255';
const { Point } = ristretto255;
// The interface that all curves share declares `deriveToCurve` as optional.
const hasher = ristretto255_hasher as Required<typeof ristretto255_hasher>;

export interface CpaceInputs {
  /** `PRS` in the draft. */
  password: Uint8Array;
  /** `CI`. */
  channelId: Uint8Array;
  /** `sid`. */
  sessionId: Uint8Array;
}

export interface CpaceMessage {
  share: Uint8Array;
  associatedData: Uint8Array;
}

/** LEB128. */
function encodeLength(length: number): number[] {
  return length < 0x80 ? [length] : [(length & 0x7f) | 0x80, ...encodeLength(length >> 7)];
}

/** The draft's `lv_cat`: an unambiguous concatenation. */
export function concatWithLengths(...fields: Uint8Array[]): Uint8Array {
  return concatBytes(
    ...fields.flatMap((field) => [Uint8Array.from(encodeLength(field.length)), field]),
  );
}

export function calculateGenerator({ password, channelId, sessionId }: CpaceInputs): Uint8Array {
  const domain = utf8ToBytes(DOMAIN);
  const paddingLength = sha512.blockLen - 1 - concatWithLengths(domain, password).length;
  const padding = new Uint8Array(Math.max(0, paddingLength));
  const hash = sha512(concatWithLengths(domain, password, padding, channelId, sessionId));
  return hasher.deriveToCurve(hash).toBytes();
}

/** Reduces the little-endian `scalar` first. Throws if `point` is invalid or the identity. */
export function multiplyPoint(scalar: Uint8Array, point: Uint8Array): Uint8Array {
  const product = Point.fromBytes(point).multiply(Point.Fn.create(bytesToNumberLE(scalar)));
  if (product.is0()) throw new Error('point is the identity element');
  return product.toBytes();
}

/** Returns the intermediate session key, `ISK`. */
export function deriveSessionKey(
  sessionId: Uint8Array,
  sharedPoint: Uint8Array,
  initiator: CpaceMessage,
  responder: CpaceMessage,
): Uint8Array {
  return sha512(
    concatWithLengths(
      utf8ToBytes(`${DOMAIN}_ISK`),
      sessionId,
      sharedPoint,
      initiator.share,
      initiator.associatedData,
      responder.share,
      responder.associatedData,
    ),
  );
}
