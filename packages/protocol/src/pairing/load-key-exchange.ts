import type { startKeyExchange } from './key-exchange.ts';

/** Loads the curve arithmetic on first use: it takes 40 ms, and only pairing needs it. */
export function loadKeyExchange(): Promise<{ startKeyExchange: typeof startKeyExchange }> {
  return import('./key-exchange.ts');
}
