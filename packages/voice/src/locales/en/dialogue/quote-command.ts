import { COMMANDS, type CommandId } from '../command-table.ts';

/** The app suggests a command only through this, so every suggestion is a phrase that works. */
export function quoteCommand(id: CommandId, argument = ''): string {
  const phrase = COMMANDS.find((command) => command.id === id)?.phrase ?? '';
  return `"${phrase.replace(/[A-Z]+$/, () => argument)}"`;
}
