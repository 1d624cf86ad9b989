/** Ends a subscription or cancels a timer. Calling it again has no effect. */
export type Dispose = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch, for timestamps. It jumps when the system's time is set. */
  now: () => number;
  /** Milliseconds since an arbitrary origin, for durations within one process. */
  getMonotonicTime: () => number;
  setTimeout: (callback: () => void, delayMs: number) => Dispose;
}

/** Cryptographically secure in production, seeded in the simulation. */
export interface RandomSource {
  getBytes: (byteCount: number) => Uint8Array;
}
