/** Ends a subscription or cancels a timer. Calling it again has no effect. */
export type Dispose = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
  setTimeout: (callback: () => void, delayMs: number) => Dispose;
}

/** Cryptographically secure in production, seeded in the simulation. */
export interface RandomSource {
  getBytes: (byteCount: number) => Uint8Array;
}
