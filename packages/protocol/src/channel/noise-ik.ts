// Noise_IK_25519_ChaChaPoly_SHA256, from revision 34 of the Noise Protocol Framework:
//   <- s
//   ...
//   -> e, es, s, ss
//   <- e, ee, se
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { KEY_BYTES, type KeyPair } from './primitives.ts';

/** Exactly as long as a SHA-256 hash, so it is the initial hash without padding. */
const PROTOCOL_NAME = 'Noise_IK_25519_ChaChaPoly_SHA256';
const TAG_BYTES = 16;
const EMPTY = new Uint8Array();

export interface HandshakeOptions {
  prologue: Uint8Array;
  staticKeyPair: KeyPair;
  ephemeralKeyPair: KeyPair;
}

export interface ChannelKeys {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
}

interface CompletedHandshake {
  keys: ChannelKeys;
  handshakeHash: Uint8Array;
}

export interface InitiatedHandshake {
  message: Uint8Array;
  /** Throws unless `response` is authentic. A failed call does not affect a later one. */
  readResponse: (response: Uint8Array) => CompletedHandshake & { payload: Uint8Array };
}

export interface AcceptedHandshake {
  remoteStaticKey: Uint8Array;
  payload: Uint8Array;
  writeResponse: (payload: Uint8Array) => CompletedHandshake & { response: Uint8Array };
}

class SymmetricState {
  hash: Uint8Array = utf8ToBytes(PROTOCOL_NAME);
  private chainingKey = this.hash;
  private key: Uint8Array = EMPTY;
  private messageCount = 0;

  clone(): SymmetricState {
    return Object.assign(new SymmetricState(), this);
  }

  mixHash(data: Uint8Array): void {
    this.hash = sha256(concatBytes(this.hash, data));
  }

  mixKey(sharedSecret: Uint8Array): void {
    [this.chainingKey, this.key] = this.deriveKeys(sharedSecret);
    this.messageCount = 0;
  }

  encryptAndHash(plaintext: Uint8Array): Uint8Array {
    const ciphertext = chacha20poly1305(this.key, this.takeNonce(), this.hash).encrypt(plaintext);
    this.mixHash(ciphertext);
    return ciphertext;
  }

  decryptAndHash(ciphertext: Uint8Array): Uint8Array {
    const plaintext = chacha20poly1305(this.key, this.takeNonce(), this.hash).decrypt(ciphertext);
    this.mixHash(ciphertext);
    return plaintext;
  }

  deriveKeys(keyMaterial: Uint8Array): [Uint8Array, Uint8Array] {
    const output = hkdf(sha256, keyMaterial, this.chainingKey, EMPTY, 2 * KEY_BYTES);
    return [output.slice(0, KEY_BYTES), output.slice(KEY_BYTES)];
  }

  /** 32 zero bits and a little-endian 64-bit counter, which stays below 2 in this pattern. */
  private takeNonce(): Uint8Array {
    const nonce = new Uint8Array(12);
    nonce[4] = this.messageCount++;
    return nonce;
  }
}

function readResponse(
  state: SymmetricState,
  { staticKeyPair, ephemeralKeyPair }: HandshakeOptions,
  response: Uint8Array,
): ReturnType<InitiatedHandshake['readResponse']> {
  const remoteEphemeralKey = response.subarray(0, KEY_BYTES);
  state.mixHash(remoteEphemeralKey);
  state.mixKey(ephemeralKeyPair.getSharedSecret(remoteEphemeralKey));
  state.mixKey(staticKeyPair.getSharedSecret(remoteEphemeralKey));
  const payload = state.decryptAndHash(response.subarray(KEY_BYTES));
  const [sendKey, receiveKey] = state.deriveKeys(EMPTY);
  return { payload, keys: { sendKey, receiveKey }, handshakeHash: state.hash };
}

export function initiateHandshake(
  options: HandshakeOptions,
  remoteStaticKey: Uint8Array,
  payload: Uint8Array = EMPTY,
): InitiatedHandshake {
  const { prologue, staticKeyPair, ephemeralKeyPair } = options;
  const state = new SymmetricState();
  state.mixHash(prologue);
  state.mixHash(remoteStaticKey);
  state.mixHash(ephemeralKeyPair.publicKey);
  state.mixKey(ephemeralKeyPair.getSharedSecret(remoteStaticKey));
  const encryptedStaticKey = state.encryptAndHash(staticKeyPair.publicKey);
  state.mixKey(staticKeyPair.getSharedSecret(remoteStaticKey));
  const encryptedPayload = state.encryptAndHash(payload);

  return {
    message: concatBytes(ephemeralKeyPair.publicKey, encryptedStaticKey, encryptedPayload),
    readResponse: (response) => readResponse(state.clone(), options, response),
  };
}

/** Throws unless `message` was written for `staticKeyPair`. A valid `message` may be a replay. */
export function acceptHandshake(
  { prologue, staticKeyPair, ephemeralKeyPair }: HandshakeOptions,
  message: Uint8Array,
): AcceptedHandshake {
  const payloadOffset = 2 * KEY_BYTES + TAG_BYTES;
  const remoteEphemeralKey = message.subarray(0, KEY_BYTES);
  const state = new SymmetricState();
  state.mixHash(prologue);
  state.mixHash(staticKeyPair.publicKey);
  state.mixHash(remoteEphemeralKey);
  state.mixKey(staticKeyPair.getSharedSecret(remoteEphemeralKey));
  const remoteStaticKey = state.decryptAndHash(message.subarray(KEY_BYTES, payloadOffset));
  state.mixKey(staticKeyPair.getSharedSecret(remoteStaticKey));

  return {
    remoteStaticKey,
    payload: state.decryptAndHash(message.subarray(payloadOffset)),
    writeResponse(payload) {
      state.mixHash(ephemeralKeyPair.publicKey);
      state.mixKey(ephemeralKeyPair.getSharedSecret(remoteEphemeralKey));
      state.mixKey(ephemeralKeyPair.getSharedSecret(remoteStaticKey));
      const response = concatBytes(ephemeralKeyPair.publicKey, state.encryptAndHash(payload));
      const [receiveKey, sendKey] = state.deriveKeys(EMPTY);
      return { response, keys: { sendKey, receiveKey }, handshakeHash: state.hash };
    },
  };
}
