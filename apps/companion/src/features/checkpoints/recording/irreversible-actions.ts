import { posix } from 'node:path';
import { parseCommand } from '../../../shell/parse-command.ts';

export const STAGING_ACTION = 'what was staged in git';

/** Matched against a program's name and arguments, joined by spaces. The texts are for the user. */
const ACTIONS: [pattern: RegExp, text: string][] = [
  [/^git( -[cC] \S+| --\S+)* push( |$)/, 'a push'],
  [/^git( -[cC] \S+| --\S+)* stash(?! list| show)( |$)/, 'a change to the git stash'],
  [/^git( -[cC] \S+| --\S+)* (add|mv|rm)( |$)/, STAGING_ACTION],
  [/^gh \S+ (create|merge|close|comment|delete|edit)( |$)/, 'a change on GitHub'],
  [/^(npm|pnpm|yarn|bun|cargo|uv|poetry) publish( |$)/, 'a published package'],
  [
    /^(npm|pnpm|yarn|bun|pip3?|uv|uv pip|poetry|brew|apt|apt-get) (install|i|ci|add|uninstall|remove)( |$)/,
    'a change to the installed packages',
  ],
];

/**
 * The well-known effects of `commandLine` that are outside the files of a checkpoint. If `hasFailed`,
 * its last command failed or never ran, and each earlier one may have succeeded.
 */
export function listIrreversibleActions(commandLine: string, hasFailed: boolean): string[] {
  const { commands } = parseCommand(commandLine);
  const actions = (hasFailed ? commands.slice(0, -1) : commands).flatMap(
    ({ words, wrappedProgramIndexes }) => {
      const [program = '', ...args] = words
        .slice(wrappedProgramIndexes.at(-1))
        .map(({ text }) => text);
      const command = [posix.basename(program), ...args].join(' ');
      return ACTIONS.flatMap(([pattern, text]) => (pattern.test(command) ? text : []));
    },
  );
  return hasFailed ? actions.map((text) => text.replace(/^a /, 'a possible ')) : actions;
}
