/** Delivers values in the order of the calls: synchronously, unless a promise is ahead of them. */
export function createOrderedEmitter<Value>(
  deliver: (value: Value) => void,
): (value: Value | Promise<Value>) => void {
  const queue: { value: Value | Promise<Value> }[] = [];

  function flushQueue(): void {
    for (let entry = queue[0]; entry && !(entry.value instanceof Promise); entry = queue[0]) {
      queue.shift();
      deliver(entry.value);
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
