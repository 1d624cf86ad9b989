import { randomBytes } from '@noble/hashes/utils.js';
import type { Clock, RandomSource } from './runtime.ts';

// Node, browsers and Hermes all provide these, but the ECMAScript library does not declare them.
declare function setTimeout(callback: () => void, delayMs: number): unknown;
declare function clearTimeout(timer: unknown): void;
declare const performance: { now: () => number };

export const systemClock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export const systemRandomSource: RandomSource = { getBytes: randomBytes };
