import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { nodePrimitives } from '@voice-coding/companion';
import { expect, test } from 'vitest';
import { acceptHandshake, initiateHandshake } from './noise-ik.ts';
import { portablePrimitives } from './primitives.ts';

const vector = JSON.parse(
  readFileSync(join(process.env.VECTOR_DIRECTORY, 'noise-ik.json'), 'utf8'),
  (key, value) =>
    typeof value === 'string' && key !== 'protocol_name' ? hexToBytes(value) : value,
);

test.each(Object.entries({ portablePrimitives, nodePrimitives }))(
  `${vector.protocol_name} with %s`,
  (_name, { createKeyPair }) => {
    const getOptions = (side) => ({
      prologue: vector[`${side}_prologue`],
      staticKeyPair: createKeyPair(vector[`${side}_static`]),
      ephemeralKeyPair: createKeyPair(vector[`${side}_ephemeral`]),
    });
    const [first, second, ...transportMessages] = vector.messages;

    const initiated = initiateHandshake(
      getOptions('init'),
      vector.init_remote_static,
      first.payload,
    );
    expect(initiated.message).toEqual(first.ciphertext);
    const accepted = acceptHandshake(getOptions('resp'), first.ciphertext);
    expect(accepted.payload).toEqual(first.payload);

    const responder = accepted.writeResponse(second.payload);
    expect(responder.response).toEqual(second.ciphertext);
    const initiator = initiated.readResponse(second.ciphertext);
    expect(initiator.payload).toEqual(second.payload);
    expect(initiator.handshakeHash).toEqual(vector.handshake_hash);
    expect(responder.handshakeHash).toEqual(vector.handshake_hash);

    // Frames use secretbox, so the vector's transport messages verify only the split keys.
    const { sendKey, receiveKey } = initiator.keys;
    expect(responder.keys).toEqual({ sendKey: receiveKey, receiveKey: sendKey });
    expect(transportMessages).not.toHaveLength(0);
    for (const [index, { payload, ciphertext }] of transportMessages.entries()) {
      const nonce = new Uint8Array(12).with(4, Math.floor(index / 2));
      const cipher = chacha20poly1305(index % 2 === 0 ? sendKey : receiveKey, nonce);
      expect(cipher.encrypt(payload)).toEqual(ciphertext);
    }
  },
);
