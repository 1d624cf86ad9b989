import { isAbsolute, relative, sep } from 'node:path';

/** Returns `path` relative to `workDir` with forward slashes, or unchanged if it is outside. */
export function toSessionPath(workDir: string, path: string): string {
  const relativePath = relative(workDir, path);
  const segments = relativePath.split(sep);
  return segments[0] === '..' || isAbsolute(relativePath) ? path : segments.join('/') || '.';
}
