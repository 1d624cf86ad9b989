import { formatList } from '../format.ts';

export const GRANT_PHRASES = {
  edits: 'Allow all project edits in this session.',
  commands: (commands: readonly string[]): string =>
    `Always allow ${formatList(commands, 'and')} in this session.`,
  ownCode: 'The agent can then run code it wrote.',
};
