import { base64 } from '@scure/base';
import { deflateSync, inflateSync } from 'fflate';
import nacl from 'tweetnacl';

// Node, browsers and Expo all provide these, but the ECMAScript library does not declare them.
declare function atob(text: string): string;
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };
declare const TextDecoder: new () => { decode: (bytes: Uint8Array) => string };

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export const KEY_BYTES = 32;
/** Higher levels take about twice as long, for a few percent. */
export const DEFLATE_LEVEL = 3;

/** An X25519 key pair. */
export interface KeyPair {
  publicKey: Uint8Array;
  getSharedSecret: (remotePublicKey: Uint8Array) => Uint8Array;
}

/** The operations that dominate the cost of a connection. All implementations interoperate. */
export interface Primitives {
  createKeyPair: (secretKey: Uint8Array) => KeyPair;
  /** NaCl `secretbox`. */
  sealBox: (plaintext: Uint8Array, nonce: Uint8Array, key: Uint8Array) => Uint8Array;
  /** Returns null unless `box` is authentic. Throws if an argument has an impossible length. */
  openBox: (box: Uint8Array, nonce: Uint8Array, key: Uint8Array) => Uint8Array | null;
  encodeUtf8: (text: string) => Uint8Array;
  decodeUtf8: (bytes: Uint8Array) => string;
  encodeBase64: (bytes: Uint8Array) => string;
  decodeBase64: (text: string) => Uint8Array;
  /** Raw DEFLATE. */
  deflate: (bytes: Uint8Array) => Uint8Array;
  /** Throws if `bytes` are malformed. Past `maxByteCount`, it throws or truncates the output. */
  inflate: (bytes: Uint8Array, maxByteCount: number) => Uint8Array;
}

/** Runs on Hermes, in browsers and in Node. */
export const portablePrimitives: Primitives = {
  createKeyPair: (secretKey) => ({
    publicKey: nacl.scalarMult.base(secretKey),
    getSharedSecret: (remotePublicKey) => nacl.scalarMult(secretKey, remotePublicKey),
  }),
  sealBox: nacl.secretbox,
  openBox: (box, nonce, key) => nacl.secretbox.open(box, nonce, key),
  encodeUtf8: (text) => textEncoder.encode(text),
  decodeUtf8: (bytes) => textDecoder.decode(bytes),
  encodeBase64: (bytes) => base64.encode(bytes),
  // Without `Uint8Array.fromBase64`, `base64.decode` takes longer than opening the box.
  decodeBase64(text) {
    const byteString = atob(text);
    const { length } = byteString;
    const bytes = new Uint8Array(length);
    for (let index = 0; index < length; index++) bytes[index] = byteString.charCodeAt(index);
    return bytes;
  },
  deflate: (bytes) => deflateSync(bytes, { level: DEFLATE_LEVEL }),
  inflate: (bytes, maxByteCount) => inflateSync(bytes, { out: new Uint8Array(maxByteCount) }),
};
