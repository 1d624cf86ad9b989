import { lstatSync, readdirSync, readFileSync, readlinkSync } from 'node:fs';
import { join } from 'node:path';

/** Describes the type, permissions and bytes of each entry below `directory`, except in `.git`. */
export function readTree(directory: string, prefix = ''): Map<string, string> {
  return new Map(
    readdirSync(join(directory, prefix))
      .filter((name) => name !== '.git')
      .flatMap((name): [string, string][] => {
        const path = prefix + name;
        const absolutePath = join(directory, path);
        const stats = lstatSync(absolutePath);
        const permissions = (stats.mode & 0o7777).toString(8);
        if (stats.isSymbolicLink()) return [[path, `link ${readlinkSync(absolutePath, 'latin1')}`]];
        return stats.isDirectory()
          ? [[path, `directory ${permissions}`], ...readTree(directory, `${path}/`)]
          : [[path, `file ${permissions} ${readFileSync(absolutePath, 'latin1')}`]];
      }),
  );
}
