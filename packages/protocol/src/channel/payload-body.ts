import { concatBytes } from '@noble/ciphers/utils.js';
import * as z from 'zod';
import { MAX_INFLATED_BYTES } from '../limits.ts';
import { count } from '../schemas/fields.ts';
import type { Primitives } from './primitives.ts';

/** Precedes the Base64 text of an image in every payload that has one. */
const IMAGE_DATA_PREFIX = '"data":"';
const BASE64_GROUP_LENGTH = 4;

export const bodyEncodingSchema = z.discriminatedUnion('name', [
  /** Raw DEFLATE of `byteCount` bytes of JSON. */
  z.object({ name: z.literal('deflate'), byteCount: z.int().min(1).max(MAX_INFLATED_BYTES) }),
  /** JSON in which the bytes from `start` to `end` stand for their Base64 text. */
  z.object({ name: z.literal('binary'), start: count, end: count }),
]);

/** A large payload as its chunks carry it. */
export interface PayloadBody {
  bytes: Uint8Array;
  /** Absent for plain JSON. */
  encoding?: z.infer<typeof bodyEncodingSchema>;
}

/** Applies if Base64 is most of `json`. Whole groups without padding always encode back to the same text. */
function encodeBinaryBody(
  { encodeUtf8, decodeBase64 }: Primitives,
  json: string,
): PayloadBody | null {
  const prefixIndex = json.indexOf(IMAGE_DATA_PREFIX);
  if (prefixIndex < 0) return null;
  const startIndex = prefixIndex + IMAGE_DATA_PREFIX.length;
  const base64Length = json.slice(startIndex).search(/[^A-Za-z0-9+/]/);
  if (base64Length < json.length / 2) return null;

  // The text after it starts with a Base64 character, because a decoder drops a leading U+FEFF.
  const groupCount = Math.floor((base64Length - 1) / BASE64_GROUP_LENGTH);
  const endIndex = startIndex + groupCount * BASE64_GROUP_LENGTH;
  const head = encodeUtf8(json.slice(0, startIndex));
  const data = decodeBase64(json.slice(startIndex, endIndex));
  return {
    bytes: concatBytes(head, data, encodeUtf8(json.slice(endIndex))),
    encoding: { name: 'binary', start: head.length, end: head.length + data.length },
  };
}

function encodeDeflatedBody({ encodeUtf8, deflate }: Primitives, json: string): PayloadBody {
  const bytes = encodeUtf8(json);
  if (bytes.length > MAX_INFLATED_BYTES) return { bytes };
  return { bytes: deflate(bytes), encoding: { name: 'deflate', byteCount: bytes.length } };
}

/** Keeps no state between calls, so the size of one body reveals nothing about another. */
export function compressBody(primitives: Primitives, json: string): PayloadBody {
  return encodeBinaryBody(primitives, json) ?? encodeDeflatedBody(primitives, json);
}

/** Returns the payload's JSON. Throws if `bytes` cannot be inflated. */
export function decodeBody(
  { decodeUtf8, encodeBase64, inflate }: Primitives,
  { bytes, encoding }: PayloadBody,
): string {
  switch (encoding?.name) {
    case undefined:
      return decodeUtf8(bytes);
    case 'deflate':
      return decodeUtf8(inflate(bytes, encoding.byteCount));
    case 'binary':
      return (
        decodeUtf8(bytes.subarray(0, encoding.start)) +
        encodeBase64(bytes.subarray(encoding.start, encoding.end)) +
        decodeUtf8(bytes.subarray(encoding.end))
      );
  }
}
