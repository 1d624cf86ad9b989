import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

/** Dependencies, generated files and tests. */
const IGNORED_PATH =
  /\/(\.[^/]*|node_modules|dist|android|ios|expo-env\.d\.ts)$|\.(test\.tsx?|tsbuildinfo)$/;

/** Hashes the names and contents of the files in `sourcePaths`, which are relative to `rootDirectory`. */
export async function hashSources(
  rootDirectory: string,
  sourcePaths: readonly string[],
): Promise<string> {
  const hash = createHash('sha256');

  async function addPath(sourcePath: string): Promise<void> {
    if (IGNORED_PATH.test(sourcePath)) return;
    const path = join(rootDirectory, sourcePath);
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats?.isDirectory()) {
      // Devices reconnect at start-up, and their handshakes must not wait for the whole tree.
      await setImmediate();
      for (const name of readdirSync(path).sort()) await addPath(`${sourcePath}/${name}`);
    } else if (stats) {
      hash.update(`${sourcePath}\0${stats.size}\0`).update(readFileSync(path));
    }
  }

  for (const sourcePath of sourcePaths) await addPath(sourcePath);
  return hash.digest('hex');
}
