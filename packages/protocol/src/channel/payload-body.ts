import { concatBytes } from '@noble/ciphers/utils.js';
import * as z from 'zod';
import { MAX_ATTACHMENT_COUNT, MAX_INFLATED_BYTES } from '../limits.ts';
import { count } from '../schemas/fields.ts';
import type { Primitives } from './primitives.ts';

/** Precedes the Base64 text of an image or a file in every payload that has one. */
const DATA_PREFIX = '"data":"';
const MAX_SEGMENT_COUNT = 2 * MAX_ATTACHMENT_COUNT + 1;
const BASE64_GROUP_LENGTH = 4;

export const bodyEncodingSchema = z.discriminatedUnion('name', [
  /** Raw DEFLATE of `byteCount` bytes of JSON. */
  z.object({ name: z.literal('deflate'), byteCount: z.int().min(1).max(MAX_INFLATED_BYTES) }),
  /** Consecutive segments: JSON at the even indexes, and bytes that stand for their Base64 text at the odd ones. */
  z.object({ name: z.literal('binary'), byteCounts: z.array(count).max(MAX_SEGMENT_COUNT) }),
]);

/** A large payload as its chunks carry it. */
export interface PayloadBody {
  bytes: Uint8Array;
  /** Absent for plain JSON. */
  encoding?: z.infer<typeof bodyEncodingSchema>;
}

/** Returns segments that alternate between JSON and Base64. Whole groups without padding always encode back to the same text. */
function splitAtBase64(json: string): string[] {
  const segments: string[] = [];
  const base64End = /[^A-Za-z0-9+/]/g;
  let offset = 0;
  while (segments.length + 1 < MAX_SEGMENT_COUNT) {
    const prefixIndex = json.indexOf(DATA_PREFIX, offset);
    if (prefixIndex < 0) break;
    const startIndex = prefixIndex + DATA_PREFIX.length;
    base64End.lastIndex = startIndex;
    const base64Length = (base64End.exec(json)?.index ?? json.length) - startIndex;
    // The next segment starts with a Base64 character or the prefix's quote, because a decoder drops a leading U+FEFF.
    const groupCount = Math.floor((base64Length - 1) / BASE64_GROUP_LENGTH);
    const dataIndex = base64Length > 0 ? startIndex : startIndex - 1;
    const endIndex = dataIndex + Math.max(0, groupCount) * BASE64_GROUP_LENGTH;
    segments.push(json.slice(offset, dataIndex), json.slice(dataIndex, endIndex));
    offset = endIndex;
  }
  return [...segments, json.slice(offset)];
}

const isBinarySegment = (index: number): boolean => index % 2 === 1;

/** Applies if Base64 is most of `json`. */
function encodeBinaryBody(
  { encodeUtf8, decodeBase64 }: Primitives,
  json: string,
): PayloadBody | null {
  const texts = splitAtBase64(json);
  const base64Length = texts
    .filter((_text, index) => isBinarySegment(index))
    .reduce((sum, text) => sum + text.length, 0);
  if (base64Length < json.length / 2) return null;
  const segments = texts.map((text, index) =>
    isBinarySegment(index) ? decodeBase64(text) : encodeUtf8(text),
  );
  return {
    bytes: concatBytes(...segments),
    encoding: { name: 'binary', byteCounts: segments.map(({ length }) => length) },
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
    case 'binary': {
      let offset = 0;
      const texts = encoding.byteCounts.map((byteCount, index) => {
        const segment = bytes.subarray(offset, offset + byteCount);
        offset += byteCount;
        return isBinarySegment(index) ? encodeBase64(segment) : decodeUtf8(segment);
      });
      return texts.join('');
    }
  }
}
