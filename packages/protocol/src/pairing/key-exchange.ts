import { equalBytes } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { PROTOCOL_VERSION } from '../channel/handshake-fields.ts';
import type { RandomSource } from '../runtime.ts';
import { calculateGenerator, concatWithLengths, deriveSessionKey, multiplyPoint } from './cpace.ts';
import type { PairingConfirmation, KeyShare } from './messages.ts';

/** Twice the size of the group order, so that the reduced scalar is uniform. */
const SCALAR_BYTES = 64;

type Side = 'device' | 'host';

export interface KeyExchangeOptions {
  side: Side;
  /** The PIN or the desktop token. */
  secret: string;
  hostId: string;
  deviceNonce: Uint8Array;
  hostNonce: Uint8Array;
  /** This side's X25519 public key. */
  publicKey: Uint8Array;
  random: RandomSource;
}

export interface KeyConfirmation {
  peerPublicKey: Uint8Array;
  createConfirmation: (name: string) => PairingConfirmation;
  /** Returns whether the peer used the same secret and saw the same public keys. */
  verifyConfirmation: (confirmation: PairingConfirmation) => boolean;
}

export interface KeyExchange {
  keyShare: KeyShare;
  /** Throws if the peer's share is not a valid point. */
  acceptKeyShare: (peerKeyShare: KeyShare) => KeyConfirmation;
}

export function startKeyExchange(options: KeyExchangeOptions): KeyExchange {
  const { side, secret, hostId, deviceNonce, hostNonce, publicKey, random } = options;
  const sessionId = concatBytes(deviceNonce, hostNonce);
  const generator = calculateGenerator({
    password: utf8ToBytes(secret),
    channelId: utf8ToBytes(`voice-coding pairing ${PROTOCOL_VERSION} ${hostId}`),
    sessionId,
  });
  const scalar = random.getBytes(SCALAR_BYTES);
  const keyShare = { share: multiplyPoint(scalar, generator), publicKey };

  function acceptKeyShare(peerKeyShare: KeyShare): KeyConfirmation {
    const [device, host] = side === 'device' ? [keyShare, peerKeyShare] : [peerKeyShare, keyShare];
    const peerSide = side === 'device' ? 'host' : 'device';
    const sessionKey = deriveSessionKey(
      sessionId,
      multiplyPoint(scalar, peerKeyShare.share),
      { share: device.share, associatedData: device.publicKey },
      { share: host.share, associatedData: host.publicKey },
    );

    function computeMac(sender: Side, name: string): Uint8Array {
      const fields = [utf8ToBytes(sender), device.publicKey, host.publicKey, utf8ToBytes(name)];
      return hmac(sha256, sessionKey, concatWithLengths(...fields));
    }

    return {
      peerPublicKey: peerKeyShare.publicKey,
      createConfirmation: (name) => ({ name, mac: computeMac(side, name) }),
      verifyConfirmation: ({ name, mac }) => equalBytes(mac, computeMac(peerSide, name)),
    };
  }

  return { keyShare, acceptKeyShare };
}
