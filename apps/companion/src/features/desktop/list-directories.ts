import type { Dirent } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { CommandError, type CommandResult } from '@voice-coding/protocol';
import type { Environment } from '../../processes/environment.ts';
import { resolveDirectory } from '../projects/resolve-directory.ts';

async function isVisibleDirectory(entry: Dirent): Promise<boolean> {
  if (entry.name.startsWith('.')) return false;
  const target = entry.isSymbolicLink()
    ? await stat(join(entry.parentPath, entry.name)).catch(() => entry)
    : entry;
  return target.isDirectory();
}

export async function listDirectories(
  typedPath: string,
  environment: Environment,
): Promise<CommandResult<'desktop.listDirectories'>> {
  const path = resolveDirectory(typedPath, environment);
  const entries = await readdir(path, { withFileTypes: true }).catch((error: unknown) => {
    throw new CommandError(
      'forbidden',
      String(error),
      `${path} cannot be read. Check its permissions.`,
    );
  });
  const isIncluded = await Promise.all(entries.map(isVisibleDirectory));
  const directories = entries
    .flatMap(({ name }, index) => (isIncluded[index] ? name : []))
    .sort(new Intl.Collator(undefined, { numeric: true }).compare)
    .map((name) => ({ name, path: join(path, name) }));
  const parentPath = dirname(path);
  return { path, parentPath: parentPath === path ? null : parentPath, directories };
}
