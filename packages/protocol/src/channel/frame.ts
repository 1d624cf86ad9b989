import { concatBytes } from '@noble/ciphers/utils.js';
import * as z from 'zod';
import type { RandomSource } from '../runtime.ts';
import { count, id } from '../schemas/fields.ts';
import { bodyEncodingSchema } from './payload-body.ts';
import { getSessionId, payloadSchema, type Payload, type SerializedPayload } from './payloads.ts';
import type { Primitives } from './primitives.ts';

/** The version of the envelope's fields. That of the payloads is `PROTOCOL_VERSION`. */
const ENVELOPE_VERSION = 1;
const NONCE_BYTES = 24;
const LINE_FEED = 0x0a;

const frameSchema = z.object({
  v: z.literal(ENVELOPE_VERSION),
  type: id,
  sessionId: id.optional(),
  seq: count,
  nonce: z.string(),
  box: z.string(),
});
export type Frame = z.infer<typeof frameSchema>;
export type FrameHeader = Pick<Frame, 'type' | 'sessionId' | 'seq'>;

export const chunkHeaderSchema = z.object({
  isLast: z.boolean(),
  /** The chunks of one bulk payload and of one other payload can alternate. */
  isBulk: z.boolean().optional(),
  /** On the last chunk. */
  encoding: bodyEncodingSchema.optional(),
});

export interface FrameCipher {
  key: Uint8Array;
  primitives: Primitives;
  random: RandomSource;
}

export interface OpenedFrame {
  seq: number;
  payload: Payload;
  /** The bytes that follow the JSON of a `chunk`. Empty for other types. */
  data: Uint8Array;
  plaintextByteCount: number;
}

/** Inserts `seq` into the JSON object without serializing it again. */
export function encodePlaintext(
  { encodeUtf8 }: Primitives,
  seq: number,
  { json }: Pick<SerializedPayload, 'json'>,
): Uint8Array {
  return encodeUtf8(`{"seq":${seq},${json.slice(1)}`);
}

/** `data` follows a line feed, which `JSON.stringify` never writes, so it needs no escaping. */
export function encodeChunkPlaintext(
  primitives: Primitives,
  seq: number,
  header: z.infer<typeof chunkHeaderSchema>,
  data: Uint8Array,
): Uint8Array {
  const json = `${JSON.stringify({ type: 'chunk', ...header })}\n`;
  return concatBytes(encodePlaintext(primitives, seq, { json }), data);
}

/** Throws unless `json` is an object with a `type`. */
export function parsePayload(json: string): Payload {
  return payloadSchema.parse(JSON.parse(json));
}

export function sealFrame(
  { key, primitives, random }: FrameCipher,
  header: FrameHeader,
  plaintext: Uint8Array,
): Frame {
  const nonce = random.getBytes(NONCE_BYTES);
  return {
    v: ENVELOPE_VERSION,
    ...header,
    nonce: primitives.encodeBase64(nonce),
    box: primitives.encodeBase64(primitives.sealBox(plaintext, nonce, key)),
  };
}

/** Returns null if `message` is malformed, is not authentic, or differs from its sealed header. */
export function openFrame({ key, primitives }: FrameCipher, message: unknown): OpenedFrame | null {
  try {
    const { type, sessionId, seq, nonce, box } = frameSchema.parse(message);
    const { openBox, decodeBase64 } = primitives;
    const plaintext = openBox(decodeBase64(box), decodeBase64(nonce), key);
    if (!plaintext) return null;
    const jsonEnd = type === 'chunk' ? plaintext.indexOf(LINE_FEED) : plaintext.length;
    const payload = parsePayload(primitives.decodeUtf8(plaintext.subarray(0, jsonEnd)));
    if (payload.type !== type || getSessionId(payload) !== sessionId || payload.seq !== seq)
      return null;
    const data = plaintext.subarray(jsonEnd + 1);
    return { seq, payload, data, plaintextByteCount: plaintext.length };
  } catch {
    return null;
  }
}
