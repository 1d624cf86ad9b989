import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { MessageHistory } from '@voice-coding/client';
import type { RestoreTarget } from '@voice-coding/protocol';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  applyOpacity,
  createStyles,
  IconButton,
  MAX_COLUMN_WIDTH,
  spacing,
} from '../../design-system/index.ts';
import { useSessionScope, useThrottledStore } from '../../services/index.ts';
import { CheckpointRows } from '../checkpoints/checkpoint-rows.tsx';
import { RestoreSheet } from '../checkpoints/restore-sheet.tsx';
import { useCheckpoints } from '../checkpoints/use-checkpoints.ts';
import { MessageListFooter, MessageListHeader } from './message-list-edges.tsx';
import { MessageRow } from './message-row.tsx';
import { useAutoScroll } from './use-auto-scroll.ts';

/** Its items are positions, which a streamed chunk does not change. */
export function MessageList({ history }: { history: MessageHistory }): ReactNode {
  const styles = useStyles();
  const { host, sessionId } = useSessionScope();
  const firstPosition = useThrottledStore(
    history.store,
    ({ messages }) => messages[0]?.position ?? 0,
  );
  const length = useThrottledStore(history.store, ({ messages }) => messages.length);
  const hasNewer = useThrottledStore(history.store, (state) => state.hasNewer);
  const focusPosition = useThrottledStore(history.store, (state) => state.focusPosition);
  const positions = useMemo(
    () => Array.from({ length }, (_, index) => firstPosition + index),
    [firstPosition, length],
  );

  const listRef = useRef<FlashListRef<number>>(null);
  const { isFollowing, followEnd, listProps } = useAutoScroll(listRef, {
    startsAtEnd: focusPosition === null,
    isEnabled: !hasNewer,
  });
  const jumpToLatest = useCallback(() => {
    if (hasNewer) void history.jumpTo(null);
    followEnd();
  }, [history, hasNewer, followEnd]);

  useEffect(
    () =>
      host.outbox.entries.subscribe((entries, previousEntries) => {
        const wasSent = entries.length > previousEntries.length;
        if (wasSent && entries.at(-1)?.sessionId === sessionId) jumpToLatest();
      }),
    [host, sessionId, jumpToLatest],
  );

  const checkpoints = useCheckpoints();
  const [restoreTarget, setRestoreTarget] = useState<RestoreTarget | null>(null);
  const renderItem = useCallback<ListRenderItem<number>>(
    ({ item: position }) => (
      <View style={[styles.column, position === focusPosition && styles.focused]}>
        <MessageRow key={position} history={history} position={position} />
        <CheckpointRows
          checkpoints={checkpoints}
          position={position}
          onRestore={setRestoreTarget}
        />
      </View>
    ),
    [history, focusPosition, checkpoints, styles],
  );

  const focusIndex = positions.indexOf(focusPosition ?? -1);
  return (
    <View role="log" aria-label="Messages" aria-live="off" style={styles.list}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={positions}
        keyExtractor={String}
        renderItem={renderItem}
        initialScrollIndex={focusIndex >= 0 ? focusIndex : undefined}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={() => void history.loadOlder()}
        onStartReachedThreshold={0.5}
        onEndReached={() => void history.loadNewer()}
        ListHeaderComponent={<MessageListHeader history={history} />}
        ListHeaderComponentStyle={[styles.column, styles.header]}
        ListFooterComponent={<MessageListFooter history={history} />}
        ListFooterComponentStyle={[styles.column, styles.footer]}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        tabIndex={0}
      />
      {!isFollowing && (
        <IconButton
          label="Jump to latest"
          icon={ArrowDown}
          variant="secondary"
          onPress={jumpToLatest}
          style={styles.jumpButton}
        />
      )}
      {restoreTarget && (
        <RestoreSheet target={restoreTarget} onClose={() => setRestoreTarget(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: spacing.sm,
  },
  header: { paddingTop: spacing.xs },
  footer: { paddingBottom: spacing.xs },
  focused: { backgroundColor: applyOpacity(colors.warning, 0.16) },
  jumpButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
}));
