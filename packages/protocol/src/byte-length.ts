import { utf8ToBytes } from '@noble/hashes/utils.js';

/** Encodes `text` only when its length does not decide: a UTF-16 code unit takes 1 to 3 bytes. */
export function exceedsUtf8Bytes(text: string, maxBytes: number): boolean {
  if (text.length * 3 <= maxBytes) return false;
  return text.length > maxBytes || utf8ToBytes(text).length > maxBytes;
}

export function getBase64ByteCount(text: string): number {
  const paddingLength = text.endsWith('==') ? 2 : Number(text.endsWith('='));
  return Math.floor(((text.length - paddingLength) * 3) / 4);
}
