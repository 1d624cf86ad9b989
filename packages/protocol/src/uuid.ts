import { bytesToHex } from '@noble/hashes/utils.js';
import type { RandomSource } from './runtime.ts';

/** Returns a version 4 UUID (RFC 9562). */
export function createUuid(random: RandomSource): string {
  const bytes = random.getBytes(16);
  bytes[6] = ((bytes[6] ?? 0) & 0x0f) | 0x40;
  bytes[8] = ((bytes[8] ?? 0) & 0x3f) | 0x80;
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
