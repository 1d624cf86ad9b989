import { realpathSync, statSync } from 'node:fs';
import { homedir } from 'node:os';
import { isAbsolute } from 'node:path';
import { CommandError } from '@voice-coding/protocol';
import type { Environment } from '../../processes/environment.ts';

/** Expands a leading `~` and resolves symbolic links, so that one directory has one path. */
export function resolveDirectory(path: string, environment: Environment): string {
  // File managers put quotes around a copied path.
  const expandedPath = path
    .trim()
    .replace(/^(["'])(.+)\1$/, '$2')
    .replace(/^~(?=$|[/\\])/, () => environment.HOME ?? homedir());
  if (!isAbsolute(expandedPath)) {
    throw new CommandError(
      'invalid_input',
      `path ${path} is not absolute`,
      'Enter the full path of the folder.',
    );
  }
  if (!statSync(expandedPath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new CommandError(
      'not_found',
      `path ${path} is not a directory`,
      `There is no folder at ${path}.`,
    );
  }
  return realpathSync.native(expandedPath);
}
