import type { KeyPair } from '@voice-coding/protocol';

export interface PairingKeys {
  deviceKeyPair: KeyPair;
  hostPublicKey: Uint8Array;
}

/** Caches the secret of the two static keys, which is one of a handshake's five X25519 operations. */
export function createPairingKeys(keyPair: KeyPair, hostPublicKey: Uint8Array): PairingKeys {
  let staticSecret: Uint8Array | undefined;

  function getSharedSecret(remotePublicKey: Uint8Array): Uint8Array {
    if (remotePublicKey !== hostPublicKey) return keyPair.getSharedSecret(remotePublicKey);
    return (staticSecret ??= keyPair.getSharedSecret(hostPublicKey));
  }

  return { deviceKeyPair: { publicKey: keyPair.publicKey, getSharedSecret }, hostPublicKey };
}
