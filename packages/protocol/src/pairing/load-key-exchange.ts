import type { KeyExchange, KeyExchangeOptions } from './key-exchange.ts';

/** Loads the curve arithmetic on first use: it takes 40 ms, and only pairing needs it. */
export async function loadKeyExchange(options: KeyExchangeOptions): Promise<KeyExchange> {
  const { startKeyExchange } = await import('./key-exchange.ts');
  return startKeyExchange(options);
}
