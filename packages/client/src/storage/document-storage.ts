import type { KeyValueStorage } from './key-value-storage.ts';

const FORMAT_VERSION = 1;

/** Versioned JSON values. Writes run in the background, in order; those that wait for one key are combined. */
export interface DocumentStorage {
  /** Returns undefined for a missing or unreadable document. */
  read: <Value>(key: string) => Promise<Value | undefined>;
  /** `value` is serialized later, so it must not be mutated. */
  write: (key: string, value: object | string) => void;
  /**
   * For documents that another browser window may have changed, since all windows share one
   * storage. A result of undefined removes the document.
   */
  update: <Value>(key: string, transform: (stored: Value | undefined) => Value | undefined) => void;
  remove: (key: string) => void;
  /** Waits for the pending writes, and returns whether they all succeeded. */
  flush: () => Promise<boolean>;
}

export function createDocumentStorage(
  storage: KeyValueStorage,
  logWarning: (message: string) => void,
): DocumentStorage {
  const pendingWrites = new Map<string, () => unknown>();
  let writing: Promise<boolean> | undefined;

  async function readValue<Value>(key: string): Promise<Value | undefined> {
    const json = await storage.getItem(key);
    if (json === null) return undefined;
    try {
      const { version, value } = JSON.parse(json) as { version: number; value: Value };
      if (version === FORMAT_VERSION) return value;
      logWarning(`document ${key} has version ${version}, expected ${FORMAT_VERSION}`);
    } catch {
      logWarning(`document ${key} is not a JSON object`);
    }
    return undefined;
  }

  async function runPendingWrites(): Promise<boolean> {
    let hasSucceeded = true;
    for (const [key, getValue] of pendingWrites) {
      pendingWrites.delete(key);
      try {
        const value = await getValue();
        if (value === undefined) await storage.removeItem(key);
        else await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
      } catch (error) {
        logWarning(`document ${key} was not written: ${String(error)}`);
        hasSucceeded = false;
      }
    }
    writing = undefined;
    return hasSucceeded;
  }

  function enqueueWrite(key: string, getValue: () => unknown): void {
    pendingWrites.set(key, getValue);
    writing ??= runPendingWrites();
  }

  return {
    async read(key) {
      await writing;
      return readValue(key);
    },
    write: (key, value) => enqueueWrite(key, () => value),
    update(key, transform) {
      const getStoredValue = pendingWrites.get(key) ?? (() => readValue(key));
      enqueueWrite(key, async () => transform((await getStoredValue()) as never));
    },
    remove: (key) => enqueueWrite(key, () => undefined),
    flush: () => writing ?? Promise.resolve(true),
  };
}
