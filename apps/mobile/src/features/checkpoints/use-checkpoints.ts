import type { CommandResult } from '@voice-coding/protocol';
import { useCommandQuery, useEventInvalidation, useSessionScope } from '../../services/index.ts';

export type SessionCheckpoints = CommandResult<'checkpoint.list'>;

const NO_CHECKPOINTS: SessionCheckpoints = { turns: [], discards: [] };

/** Empty until the desktop has answered. */
export function useCheckpoints(): SessionCheckpoints {
  const { host, sessionId } = useSessionScope();
  useEventInvalidation('checkpoint.changed', 'checkpoint.list');
  return useCommandQuery(host, 'checkpoint.list', { sessionId }).data ?? NO_CHECKPOINTS;
}
