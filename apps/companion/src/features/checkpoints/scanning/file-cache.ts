import { stat } from 'node:fs/promises';

/**
 * Resolves with the previous result of `readValue`, unless a file in `sourcePaths` has been created,
 * changed or deleted since. Without `sourcePaths`, nothing is reused. Calls must not overlap.
 */
type FileCache<Value> = (sourcePaths: string[], readValue: () => Promise<Value>) => Promise<Value>;

async function readFingerprint(path: string): Promise<string> {
  const stats = await stat(path).catch(() => undefined);
  return [path, stats?.ino, stats?.ctimeMs].join();
}

export function createFileCache<Value>(): FileCache<Value> {
  let entry: { key: string; value: Value } | undefined;
  return async (sourcePaths, readValue) => {
    // The key is read first, so a change during `readValue` invalidates its result.
    const key = (await Promise.all(sourcePaths.map(readFingerprint))).join('\0');
    if (key === '' || key !== entry?.key) entry = { key, value: await readValue() };
    return entry.value;
  };
}
