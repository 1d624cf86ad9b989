import type { Dispose } from './runtime.ts';

export interface Emitter<Arguments extends unknown[]> {
  subscribe: (listener: (...values: Arguments) => void) => Dispose;
  emit: (...values: Arguments) => void;
}

/** Calls listeners synchronously, in the order of subscription. */
export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...values) {
      for (const listener of listeners) listener(...values);
    },
  };
}
