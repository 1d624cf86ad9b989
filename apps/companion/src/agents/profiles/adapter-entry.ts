import { fileURLToPath } from 'node:url';

/** Returns the entry script of an ACP adapter that is a dependency of the companion. */
export function resolveAdapterEntry(packageJsonUrl: string): string {
  return fileURLToPath(new URL('dist/index.js', packageJsonUrl));
}
