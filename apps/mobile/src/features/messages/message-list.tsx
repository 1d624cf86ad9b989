import type { MessageHistory } from '@voice-coding/client';
import type { RestoreTarget } from '@voice-coding/protocol';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, MAX_COLUMN_WIDTH, spacing } from '../../design-system/index.ts';
import type { AnchoredScrollHandle } from '../../platform/scrolling/anchored-scroll-types.ts';
import { AnchoredScrollView } from '../../platform/scrolling/anchored-scroll-view';
import { useSessionScope, useThrottledStore } from '../../services/index.ts';
import { PastApprovalSheet, type PastApproval } from '../approvals/past-approval-sheet.tsx';
import { CheckpointRows } from '../checkpoints/checkpoint-rows.tsx';
import { RestoreSheet } from '../checkpoints/restore-sheet.tsx';
import { useCheckpoints } from '../checkpoints/use-checkpoints.ts';
import { listPositions, type Group, type Row } from './group-messages.ts';
import { GroupRow } from './group-row.tsx';
import { MessageListFooter, MessageListHeader } from './message-list-edges.tsx';
import { MessageRow } from './message-row.tsx';
import type { SearchFocus } from './search-match.tsx';
import { useMountedRows } from './use-mounted-rows.ts';
import { useRows } from './use-rows.ts';

/** A streamed chunk renders only its own row, not this list. */
export function MessageList({ history }: { history: MessageHistory }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const hasNewer = useThrottledStore(history.store, (state) => state.hasNewer);
  const isLoading = useThrottledStore(history.store, (state) => state.isLoading);
  const focusPosition = useThrottledStore(history.store, (state) => state.focusPosition);
  const focusTerms = useThrottledStore(history.store, (state) => state.focusTerms);
  const checkpoints = useCheckpoints();
  const { isFollowing, getStartIndex, keepMountedRows, fillViewport } = useMountedRows(history);
  const { rows, openedCallIds, toggleCall, toggleGroup, collapseEndedTurns } = useRows(
    history,
    checkpoints,
    isFollowing,
  );
  const [restoreTarget, setRestoreTarget] = useState<RestoreTarget | null>(null);
  const [pastApproval, setPastApproval] = useState<PastApproval | null>(null);
  const scrollRef = useRef<AnchoredScrollHandle>(null);

  // A page that only extends a collapsed group changes no size, and may need a successor.
  useEffect(() => scrollRef.current?.reportViewport(), [rows, isLoading]);

  const hasRevealedFocusRef = useRef(false);
  const focus = useMemo<SearchFocus>(
    () => ({
      terms: focusTerms,
      reveal(target, heightFraction) {
        if (!hasRevealedFocusRef.current) scrollRef.current?.reveal(target, heightFraction);
        hasRevealedFocusRef.current = true;
      },
    }),
    [focusTerms],
  );

  function jumpToLatest(): void {
    if (hasNewer) void history.jumpTo(null);
    collapseEndedTurns();
    scrollRef.current?.followEnd();
  }

  const handleSend = useEffectEvent(jumpToLatest);
  useEffect(
    () =>
      host.outbox.entries.subscribe((entries, previousEntries) => {
        const wasSent = entries.length > previousEntries.length;
        if (wasSent && entries.at(-1)?.sessionId === sessionId) handleSend();
      }),
    [host, sessionId],
  );

  function handleToggleGroup(group: Group): void {
    scrollRef.current?.stopFollowing();
    keepMountedRows(rows);
    toggleGroup(group);
  }

  const handleToggleCall = useCallback(
    (messageId: string) => {
      scrollRef.current?.stopFollowing();
      toggleCall(messageId);
    },
    [toggleCall],
  );

  function renderRow(row: Row): ReactNode {
    switch (row.type) {
      case 'step':
        return (
          <MessageRow
            message={row.message}
            approval={row.approval}
            isNested={row.isNested}
            isOpened={openedCallIds.has(row.message.id)}
            onToggle={handleToggleCall}
            onOpenApproval={setPastApproval}
            focus={listPositions(row).includes(focusPosition ?? -1) ? focus : undefined}
          />
        );
      case 'group':
        return <GroupRow group={row} onToggle={handleToggleGroup} />;
      case 'changes':
        return (
          <CheckpointRows
            checkpoints={checkpoints}
            position={row.position}
            onRestore={setRestoreTarget}
          />
        );
    }
  }

  return (
    <View role="log" aria-label="Messages" aria-live="off" style={styles.list}>
      <AnchoredScrollView
        ref={scrollRef}
        startsAtEnd={focusPosition === null}
        canFollow={!hasNewer}
        onViewportChange={(viewport) => fillViewport(viewport, rows)}
      >
        <View style={[styles.column, styles.header]}>
          <MessageListHeader history={history} />
        </View>
        {rows.slice(getStartIndex(rows)).map((row) => (
          <View key={row.key} style={styles.column}>
            {renderRow(row)}
          </View>
        ))}
        <View style={[styles.column, styles.footer]}>
          <MessageListFooter history={history} />
        </View>
      </AnchoredScrollView>
      {!isFollowing && (
        <IconButton
          label="Jump to latest"
          icon={ArrowDown}
          variant="secondary"
          onPress={jumpToLatest}
          style={styles.jumpButton}
        />
      )}
      {pastApproval && (
        <PastApprovalSheet {...pastApproval} onClose={() => setPastApproval(null)} />
      )}
      {restoreTarget && (
        <RestoreSheet target={restoreTarget} onClose={() => setRestoreTarget(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: spacing.lg,
  },
  header: { paddingTop: spacing.xs },
  footer: { paddingBottom: spacing.sm },
  jumpButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
