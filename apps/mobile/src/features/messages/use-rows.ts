import type { MessageHistory } from '@voice-coding/client';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useSessionScope, useThrottledStore } from '../../services/index.ts';
import type { SessionCheckpoints } from '../checkpoints/use-checkpoints.ts';
import { groupMessages, listPositions, type Group, type Row } from './group-messages.ts';
import { createMessageSelector } from './message-selector.ts';

interface Rows {
  rows: Row[];
  openedCallIds: ReadonlySet<string>;
  toggleCall: (messageId: string) => void;
  toggleGroup: (group: Group) => void;
  /** Collapses the turns that ended while the user was reading. */
  collapseEndedTurns: () => void;
}

/** The rows of `history`. A turn collapses at its end only if `isFollowing`, so that no row on screen moves. */
export function useRows(
  history: MessageHistory,
  checkpoints: SessionCheckpoints,
  isFollowing: boolean,
): Rows {
  const { host, sessionId } = useSessionScope();
  const [selectMessages] = useState(createMessageSelector);
  const messages = useThrottledStore(history.store, selectMessages);
  const hasOlder = useThrottledStore(history.store, (state) => state.hasOlder);
  const hasNewer = useThrottledStore(history.store, (state) => state.hasNewer);
  const turn = useStore(host.stores.turns, (turns) => turns.get(sessionId));
  const [expandedPositions, setExpandedPositions] = useState(() => {
    const { focusPosition } = history.store.getState();
    return new Set(focusPosition === null ? [] : [focusPosition]);
  });
  const [openedCallIds, setOpenedCallIds] = useState<ReadonlySet<string>>(() => new Set());

  const runningTurnPosition = turn?.state === 'running' ? turn.firstPosition : Infinity;
  const [runningRange, setRunningRange] = useState({
    runningTurnPosition,
    position: runningTurnPosition,
  });
  if (runningRange.runningTurnPosition !== runningTurnPosition) {
    const position = isFollowing
      ? runningTurnPosition
      : Math.min(runningRange.position, runningTurnPosition);
    setRunningRange({ runningTurnPosition, position });
  }

  const latestTurnPosition = turn?.firstPosition;
  const runningPosition = runningRange.position;
  const rows = useMemo(
    () =>
      groupMessages({
        messages,
        hasOlder,
        hasNewer,
        checkpointPositions: new Set(
          [...checkpoints.turns, ...checkpoints.discards].map(({ lastPosition }) => lastPosition),
        ),
        latestTurnPosition,
        runningPosition,
        expandedPositions,
        openedCallIds,
      }),
    [
      messages,
      hasOlder,
      hasNewer,
      checkpoints,
      latestTurnPosition,
      runningPosition,
      expandedPositions,
      openedCallIds,
    ],
  );

  const toggleCall = useCallback((messageId: string) => {
    setOpenedCallIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(messageId)) ids.add(messageId);
      return ids;
    });
  }, []);

  function toggleGroup({ steps, isExpanded }: Group): void {
    const positions = new Set(expandedPositions);
    for (const position of steps.flatMap(listPositions)) {
      if (isExpanded) positions.delete(position);
      else positions.add(position);
    }
    setExpandedPositions(positions);
    if (!isExpanded) return;
    for (const { message } of steps) if (openedCallIds.has(message.id)) toggleCall(message.id);
  }

  return {
    rows,
    openedCallIds,
    toggleCall,
    toggleGroup,
    collapseEndedTurns: () =>
      setRunningRange({ runningTurnPosition, position: runningTurnPosition }),
  };
}
