import { deflateRawSync, inflateRawSync } from 'node:zlib';
import {
  DEFLATE_LEVEL,
  KEY_BYTES,
  type Primitives,
  type RandomSource,
} from '@voice-coding/protocol';
import sodium from 'sodium-native';

const TAG_BYTES = sodium.crypto_secretbox_MACBYTES;

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.isBuffer(bytes) ? bytes : Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Reads the operating system's generator, with less overhead per call than Web Crypto. */
export const nodeRandomSource: RandomSource = {
  getBytes(byteCount) {
    const bytes = new Uint8Array(byteCount);
    sodium.randombytes_buf(toBuffer(bytes));
    return bytes;
  },
};

/** About ten times as fast as `portablePrimitives`. A client under Node can use it too. */
export const nodePrimitives: Primitives = {
  createKeyPair(secretKey) {
    const publicKey = Buffer.alloc(KEY_BYTES);
    sodium.crypto_scalarmult_base(publicKey, toBuffer(secretKey));
    return {
      publicKey,
      getSharedSecret(remotePublicKey) {
        const sharedSecret = Buffer.alloc(KEY_BYTES);
        sodium.crypto_scalarmult(sharedSecret, toBuffer(secretKey), toBuffer(remotePublicKey));
        return sharedSecret;
      },
    };
  },
  sealBox(plaintext, nonce, key) {
    const box = Buffer.allocUnsafe(plaintext.length + TAG_BYTES);
    sodium.crypto_secretbox_easy(box, toBuffer(plaintext), toBuffer(nonce), toBuffer(key));
    return box;
  },
  openBox(box, nonce, key) {
    const plaintext = Buffer.allocUnsafe(box.length - TAG_BYTES);
    const isAuthentic = sodium.crypto_secretbox_open_easy(
      plaintext,
      toBuffer(box),
      toBuffer(nonce),
      toBuffer(key),
    );
    return isAuthentic ? plaintext : null;
  },
  encodeUtf8: (text) => Buffer.from(text),
  decodeUtf8: (bytes) => toBuffer(bytes).toString(),
  encodeBase64: (bytes) => toBuffer(bytes).toString('base64'),
  decodeBase64: (text) => Buffer.from(text, 'base64'),
  deflate: (bytes) => deflateRawSync(bytes, { level: DEFLATE_LEVEL }),
  inflate: (bytes, maxOutputLength) => inflateRawSync(bytes, { maxOutputLength }),
};
