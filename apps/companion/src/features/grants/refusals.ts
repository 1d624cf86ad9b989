import type { GrantScope } from '@voice-coding/protocol';

/** Why no grant can cover a request. The texts are displayed and spoken. */
export const REFUSAL_TEXTS = {
  deletion: 'Deleting or overwriting always asks.',
  privilege: 'Commands that change permissions or control the system always ask.',
  network: 'Network access always asks.',
  history: 'Commands that can discard work or rewrite history always ask.',
  inlineCode: 'Inline code always asks.',
  environment: 'A command that changes its environment always asks.',
  redirection: 'Redirecting to or from a file always asks.',
  expansion: 'A command with a substitution, variable or wildcard always asks.',
  argument: 'One of its arguments could change what runs, so this command always asks.',
  syntax: 'This command is too complex to check, so it always asks.',
  outsideProject: 'Paths outside the project always ask.',
  protectedPath: 'Git’s own files, its hooks and agent settings always ask.',
  unrestorable: 'Undo could not restore this change, so it always asks.',
  noCheckpoint: 'This turn cannot be undone, so each edit asks.',
  noTurn: 'The agent’s turn has ended, so this request asks.',
  planning: 'In plan mode, each edit asks.',
  checkFailed: 'Your desktop could not check this request, so it has to ask.',
  notAnEdit: 'This request is not an edit. Decide it first.',
  otherAction: 'This kind of request always asks.',
};

export type RefusalReason = keyof typeof REFUSAL_TEXTS;

export interface Refusal {
  reason: RefusalReason;
}

/** The scope that a session must hold for a grant to decide a request, or why none suffices. */
export type GrantRequirement = { scope: GrantScope } | Refusal;
