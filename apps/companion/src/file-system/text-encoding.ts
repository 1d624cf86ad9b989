import { isUtf8 } from 'node:buffer';
import type { TextEncoding } from '@voice-coding/protocol';

export function findUtf16Encoding(bytes: Uint8Array): TextEncoding | undefined {
  // The little-endian byte order mark of UTF-32 continues with two NUL bytes.
  if (bytes[0] === 0xff && bytes[1] === 0xfe && (bytes[2] !== 0 || bytes[3] !== 0))
    return 'utf-16le';
  return bytes[0] === 0xfe && bytes[1] === 0xff ? 'utf-16be' : undefined;
}

/** Removes a byte order mark. `windows-1252` is a guess, which the caller must tell the user. */
export function decodeText(bytes: Uint8Array): { text: string; encoding: TextEncoding } {
  const encoding = findUtf16Encoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  return { text: new TextDecoder(encoding).decode(bytes), encoding };
}
