import { parseCommand } from './parse-command.ts';

const SYSTEM_SHELL_PREFIX = /^(?:\/usr(?:\/local)?|\/opt\/homebrew)?\/bin\/(?:ba|z)?sh -l?c [^-]/;

/** Returns the script of a line such as `/bin/bash -lc 'npm test'`, and any other line unchanged. */
export function unwrapShell(commandLine: string): string {
  if (!SYSTEM_SHELL_PREFIX.test(commandLine)) return commandLine;
  const { commands, isComplete } = parseCommand(commandLine);
  const [shell, ...siblings] = commands.filter(
    ({ constructs }) => constructs[0] !== 'inlineScript',
  );
  if (!shell || !isComplete) return commandLine;
  const { words, assignments, redirections, constructs } = shell;
  const [script, ...scriptArguments] = words.slice(2);
  const otherParts = [siblings, scriptArguments, assignments, redirections, constructs].flat();
  return script && otherParts.length === 0 ? script.text : commandLine;
}
