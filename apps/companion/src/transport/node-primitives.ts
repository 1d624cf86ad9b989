import { createPrivateKey, createPublicKey, diffieHellman } from 'node:crypto';
import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import type { Primitives } from '@voice-coding/protocol';

/** The PKCS #8 structure that precedes a raw X25519 key (RFC 8410). */
const PRIVATE_KEY_PREFIX = Buffer.from('302e020100300506032b656e04220420', 'hex');

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Several times faster than `portablePrimitives`. A client under Node can use it too. */
export const nodePrimitives: Primitives = {
  createKeyPair(secretKey) {
    const key = Buffer.concat([PRIVATE_KEY_PREFIX, secretKey]);
    const privateKey = createPrivateKey({ key, format: 'der', type: 'pkcs8' });
    return {
      publicKey: Buffer.from(privateKey.export({ format: 'jwk' }).x ?? '', 'base64url'),
      getSharedSecret(remotePublicKey) {
        const x = toBuffer(remotePublicKey).toString('base64url');
        const publicKey = createPublicKey({ key: { kty: 'OKP', crv: 'X25519', x }, format: 'jwk' });
        return diffieHellman({ privateKey, publicKey });
      },
    };
  },
  sealBox: (plaintext, nonce, key) => xsalsa20poly1305(key, nonce).encrypt(plaintext),
  openBox: (box, nonce, key) => xsalsa20poly1305(key, nonce).decrypt(box),
  encodeBase64: (bytes) => toBuffer(bytes).toString('base64'),
  decodeBase64: (text) => Buffer.from(text, 'base64'),
};
