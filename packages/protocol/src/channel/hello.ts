import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import {
  createBytesCodec,
  deriveId,
  PROTOCOL_VERSION,
  versionMismatchSchema,
} from './handshake-fields.ts';
import {
  acceptHandshake,
  initiateHandshake,
  type ChannelKeys,
  type HandshakeOptions,
} from './noise-ik.ts';

const helloHeaderSchema = z.object({ v: z.int(), hostId: z.string() });
const helloSchema = helloHeaderSchema.extend({ proof: createBytesCodec(96) });
/** The Noise payload is one byte: 1 if the device is paired, otherwise 0. */
const helloResponseSchema = z.object({ proof: createBytesCodec(49) });
const refusalSchema = z.object({ error: z.literal('proof_refused') });
const REFUSAL: z.infer<typeof refusalSchema> = { error: 'proof_refused' };

type KeyPairs = Omit<HandshakeOptions, 'prologue'>;

/** Only `accepted` and `revoked` are authenticated. */
export type HelloOutcome =
  | { status: 'accepted'; keys: ChannelKeys }
  | { status: 'incompatible'; hostVersion: number }
  | { status: 'revoked' | 'refused' | 'invalid' };

export interface Hello {
  message: unknown;
  readResponse: (response: unknown) => HelloOutcome;
}

export interface HelloAnswer<Device> {
  response: unknown;
  /** Absent when `response` is a refusal. */
  accepted?: { device: Device; keys: ChannelKeys };
}

function getPrologue(hostId: string): Uint8Array {
  return utf8ToBytes(`voice-coding hello ${PROTOCOL_VERSION} ${hostId}`);
}

export function createHello(keyPairs: KeyPairs, hostPublicKey: Uint8Array): Hello {
  const hostId = deriveId(hostPublicKey);
  const prologue = getPrologue(hostId);
  const handshake = initiateHandshake({ ...keyPairs, prologue }, hostPublicKey);
  return {
    message: helloSchema.encode({ v: PROTOCOL_VERSION, hostId, proof: handshake.message }),
    readResponse(response) {
      const mismatch = versionMismatchSchema.safeParse(response).data;
      if (mismatch) return { status: 'incompatible', hostVersion: mismatch.v };
      if (refusalSchema.safeParse(response).success) return { status: 'refused' };
      try {
        const { payload, keys } = handshake.readResponse(helloResponseSchema.parse(response).proof);
        return payload[0] ? { status: 'accepted', keys } : { status: 'revoked' };
      } catch {
        return { status: 'invalid' };
      }
    },
  };
}

export function answerHello<Device>(
  keyPairs: KeyPairs,
  message: unknown,
  findDevice: (publicKey: Uint8Array) => Device | undefined,
): HelloAnswer<Device> {
  const hostId = deriveId(keyPairs.staticKeyPair.publicKey);
  const header = helloHeaderSchema.safeParse(message).data;
  if (header?.hostId !== hostId) return { response: REFUSAL };
  if (header.v !== PROTOCOL_VERSION) {
    return { response: { error: 'version_mismatch', v: PROTOCOL_VERSION } };
  }
  try {
    const { proof } = helloSchema.parse(message);
    const handshake = acceptHandshake({ ...keyPairs, prologue: getPrologue(hostId) }, proof);
    const device = findDevice(handshake.remoteStaticKey);
    const { response, keys } = handshake.writeResponse(Uint8Array.of(device ? 1 : 0));
    return {
      response: helloResponseSchema.encode({ proof: response }),
      accepted: device ? { device, keys } : undefined,
    };
  } catch {
    return { response: REFUSAL };
  }
}
