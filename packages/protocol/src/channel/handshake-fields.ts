import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';
import * as z from 'zod';
import { createUuid } from '../uuid.ts';

/** Checked at `hello` and `pair.start`. Stored keys and ids do not depend on it. */
export const PROTOCOL_VERSION = 2;

/** Every protocol version keeps this refusal, so that any two releases can name the outdated one. */
export const versionMismatchSchema = z.object({
  error: z.literal('version_mismatch'),
  // A peer that names this very version has received a damaged request.
  v: z.int().refine((version) => version !== PROTOCOL_VERSION),
});

/** Base64 on the wire, bytes in the program. */
export function createBytesCodec(
  byteCount: number,
): z.ZodCodec<z.ZodString, z.ZodCustom<Uint8Array, Uint8Array>> {
  const bytes = z.custom<Uint8Array>(
    (value) => value instanceof Uint8Array && value.length === byteCount,
  );
  return z.codec(z.string(), bytes, {
    encode: (value) => base64.encode(value),
    decode(text, context) {
      try {
        return base64.decode(text);
      } catch {
        context.issues.push({ code: 'invalid_format', format: 'base64', input: text });
        return new Uint8Array();
      }
    },
  });
}

/** The id of a host or device is a hash of its public key, so no other key can claim it. */
export function deriveId(bytes: Uint8Array): string {
  return createUuid({ getBytes: (byteCount) => sha256(bytes).slice(0, byteCount) });
}
