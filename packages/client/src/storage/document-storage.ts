import type { KeyValueStorage } from './key-value-storage.ts';

const FORMAT_VERSION = 1;

/** Versioned JSON values. Writes run in the background, in order; the latest value of a key wins. */
export interface DocumentStorage {
  /** Returns undefined for a missing or unreadable document. */
  read: <Value>(key: string) => Promise<Value | undefined>;
  /** `value` is serialised later, so it must not be mutated. */
  write: (key: string, value: object | string) => void;
  remove: (key: string) => void;
  /** Waits for the pending writes, and returns whether they all succeeded. */
  flush: () => Promise<boolean>;
}

export function createDocumentStorage(
  storage: KeyValueStorage,
  logWarning: (message: string) => void,
): DocumentStorage {
  const pendingValues = new Map<string, unknown>();
  let writing: Promise<boolean> | undefined;

  async function writeValue(key: string, value: unknown): Promise<void> {
    if (value === undefined) await storage.removeItem(key);
    else await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
  }

  async function writePendingValues(): Promise<boolean> {
    let hasSucceeded = true;
    for (const [key, value] of pendingValues) {
      pendingValues.delete(key);
      try {
        await writeValue(key, value);
      } catch (error) {
        logWarning(`document ${key} was not written: ${String(error)}`);
        hasSucceeded = false;
      }
    }
    writing = undefined;
    return hasSucceeded;
  }

  function enqueueWrite(key: string, value?: unknown): void {
    pendingValues.set(key, value);
    writing ??= writePendingValues();
  }

  return {
    async read<Value>(key: string) {
      await writing;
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
    },
    write: enqueueWrite,
    remove: (key) => enqueueWrite(key),
    flush: () => writing ?? Promise.resolve(true),
  };
}
