import type { EventDelivery } from './listener-types.ts';

/** Delivers values in the order of the calls: synchronously, unless a promise is ahead of them. */
export function createOrderedEmitter<Value>(
  deliver: (value: Value, delivery: EventDelivery) => void,
): (value: Value | Promise<Value>) => void {
  const queue: { value: Value | Promise<Value> }[] = [];

  function flushQueue(): void {
    for (let entry = queue[0]; entry && !(entry.value instanceof Promise); entry = queue[0]) {
      queue.shift();
      const [nextEntry] = queue;
      const hasNext = nextEntry !== undefined && !(nextEntry.value instanceof Promise);
      deliver(entry.value, { hasNext });
    }
  }

  return (value) => {
    const entry = { value };
    queue.push(entry);
    if (value instanceof Promise) {
      void value.then((resolvedValue) => {
        entry.value = resolvedValue;
        flushQueue();
      });
    }
    flushQueue();
  };
}
