import { createHello, KEY_BYTES, type Hello, type KeyPair } from '@voice-coding/protocol';
import type { ClientContext } from '../client-context.ts';

/** Starts the handshakes with one host. X25519 is slow on Hermes, so it does little at that time. */
export interface HelloSource {
  /** Computes the next result of `takeHello` in advance. */
  prepareHello: () => void;
  /** Each result has a new ephemeral key. */
  takeHello: () => Hello;
}

export function createHelloSource(
  { primitives, random }: Pick<ClientContext, 'primitives' | 'random'>,
  deviceKeyPair: KeyPair,
  hostPublicKey: Uint8Array,
): HelloSource {
  let staticSecret: Uint8Array | undefined;
  let preparedHello: Hello | undefined;

  function getSharedSecret(remotePublicKey: Uint8Array): Uint8Array {
    if (remotePublicKey !== hostPublicKey) return deviceKeyPair.getSharedSecret(remotePublicKey);
    return (staticSecret ??= deviceKeyPair.getSharedSecret(hostPublicKey));
  }

  function computeHello(): Hello {
    const staticKeyPair = { publicKey: deviceKeyPair.publicKey, getSharedSecret };
    const ephemeralKeyPair = primitives.createKeyPair(random.getBytes(KEY_BYTES));
    return createHello({ staticKeyPair, ephemeralKeyPair }, hostPublicKey);
  }

  return {
    prepareHello() {
      preparedHello ??= computeHello();
    },
    takeHello() {
      const hello = preparedHello ?? computeHello();
      preparedHello = undefined;
      return hello;
    },
  };
}
