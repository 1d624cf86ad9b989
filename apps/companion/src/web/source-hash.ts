import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Dependencies, generated files and tests. */
const IGNORED_PATH =
  /\/(\.[^/]*|node_modules|dist|android|ios|public\/speech|expo-env\.d\.ts)$|\.(test\.tsx?|tsbuildinfo)$/;

/** Hashes the names and contents of the files in `sourcePaths`, which are relative to `rootDirectory`. */
export function hashSources(rootDirectory: string, sourcePaths: readonly string[]): string {
  const hash = createHash('sha256');

  function addPath(sourcePath: string): void {
    if (IGNORED_PATH.test(sourcePath)) return;
    const path = join(rootDirectory, sourcePath);
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats?.isDirectory()) {
      for (const name of readdirSync(path).sort()) addPath(`${sourcePath}/${name}`);
    } else if (stats) {
      hash.update(`${sourcePath}\0${stats.size}\0`).update(readFileSync(path));
    }
  }

  sourcePaths.forEach(addPath);
  return hash.digest('hex');
}
