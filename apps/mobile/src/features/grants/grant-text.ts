import type { GrantScope } from '@voice-coding/protocol';

export const SCOPE_LIMITS: Record<GrantScope['kind'], string> = {
  edits: 'In this session, for project files that Undo can restore.',
  command: 'In this session, with plain arguments and paths in the project.',
};

/** Returns a noun phrase, such as "edits" or "npm test, git status". */
export function formatScope(scope: GrantScope): string {
  return scope.kind === 'edits'
    ? 'edits'
    : scope.prefixes.map((words) => words.join(' ')).join(', ');
}
