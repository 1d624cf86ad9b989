import type { Host } from '@voice-coding/client';
import type { CommandResult } from '@voice-coding/protocol';
import { useStore } from 'zustand';
import { useCommandQuery, useEventInvalidation, useSessionScope } from '../../services/index.ts';

export type SessionCheckpoints = CommandResult<'checkpoint.list'>;

const NO_CHECKPOINTS: SessionCheckpoints = { turns: [], discards: [] };

function useCheckpointList(host: Host, sessionId: string): SessionCheckpoints {
  useEventInvalidation(host, sessionId, 'checkpoint.changed', 'checkpoint.list');
  return useCommandQuery(host, 'checkpoint.list', { sessionId }).data ?? NO_CHECKPOINTS;
}

/** Empty until the desktop has answered. */
export function useCheckpoints(): SessionCheckpoints {
  const { host, sessionId } = useSessionScope();
  return useCheckpointList(host, sessionId);
}

export function useIsLastTurnUndone(host: Host, sessionId: string): boolean {
  const lastTurnId = useStore(host.stores.turns, (turns) => turns.get(sessionId)?.id);
  return useCheckpointList(host, sessionId).turns.some(
    ({ turnId, restoreId }) => turnId === lastTurnId && restoreId !== null,
  );
}
