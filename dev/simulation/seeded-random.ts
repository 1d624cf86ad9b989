import { createCipheriv, hash } from 'node:crypto';
import type { RandomSource } from '@voice-coding/protocol';

export interface SeededRandom extends RandomSource {
  /** From 0 to `limit - 1`. */
  getInteger: (limit: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item | undefined;
}

/** An AES-CTR key stream, so the same `seed` gives the same values. */
export function createSeededRandom(seed: number | string): SeededRandom {
  const key = hash('sha256', String(seed), 'buffer');
  const keyStream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  const getBytes = (byteCount: number): Buffer => keyStream.update(Buffer.alloc(byteCount));
  const getFraction = (): number => getBytes(4).readUInt32LE() / 2 ** 32;
  const getInteger = (limit: number): number => Math.floor(getFraction() * limit);

  return {
    getBytes,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],
  };
}
