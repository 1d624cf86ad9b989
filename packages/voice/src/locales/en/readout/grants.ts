import { formatList } from '../format.ts';

export const GRANT_PHRASES = {
  edits: (sessionLabel: string | null): string =>
    `Allow project edits in ${sessionLabel ?? 'this session'}.`,
  commands: (commands: readonly string[], sessionLabel: string | null): string =>
    `Allow ${formatList(commands, 'and')} in ${sessionLabel ?? 'this session'}.`,
  ownCode: 'The agent can then run code it wrote.',
};
