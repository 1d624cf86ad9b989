import { existsSync } from 'node:fs';
import { CommandError } from '@voice-coding/protocol';

/** For the directory of a project or a session, which the user can move or delete at any time. */
export function assertDirectoryExists(directory: string): void {
  if (existsSync(directory)) return;
  throw new CommandError(
    'not_found',
    `directory ${directory} does not exist`,
    `The folder ${directory} was moved or deleted. Put it back, or open its new location as a project on your desktop.`,
  );
}
