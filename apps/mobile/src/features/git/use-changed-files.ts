import type { UseQueryResult } from '@tanstack/react-query';
import type { CommandResult, DiffScope } from '@voice-coding/protocol';
import { useCommandQuery, useEventInvalidation, useSessionScope } from '../../services/index.ts';

/** Follows the desktop while `isEnabled`, and catches up when it is enabled again. */
export function useChangedFiles(
  scope: DiffScope,
  isEnabled = true,
): UseQueryResult<CommandResult<'git.changes'>> {
  const { host, sessionId } = useSessionScope();
  useEventInvalidation('git.changed', 'git.changes');
  return useCommandQuery(host, 'git.changes', { sessionId, scope }, { enabled: isEnabled });
}
