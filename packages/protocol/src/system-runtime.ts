import { randomBytes } from '@noble/hashes/utils.js';
import type { Clock, RandomSource } from './runtime.ts';

// Node, browsers and Hermes all provide these, but the ECMAScript library does not declare them.
declare function setTimeout(callback: () => void, delayMs: number): unknown;
declare function clearTimeout(timer: unknown): void;

const RANDOM_POOL_BYTES = 1024;
/** Nonces and ids. A key is longer, so it never stays behind in the pool. */
const MAX_POOLED_BYTE_COUNT = 24;

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

let randomPool: Uint8Array = new Uint8Array();
let randomPoolOffset = 0;

/** Each frame needs a nonce, and each call of the system's generator leaves the JavaScript engine. */
export const systemRandomSource: RandomSource = {
  getBytes(byteCount) {
    if (byteCount > MAX_POOLED_BYTE_COUNT) return randomBytes(byteCount);
    if (randomPoolOffset + byteCount > randomPool.length) {
      randomPool = randomBytes(RANDOM_POOL_BYTES);
      randomPoolOffset = 0;
    }
    return randomPool.slice(randomPoolOffset, (randomPoolOffset += byteCount));
  },
};
