import type { MessageHistory } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, spacing, StatusIndicator, Text } from '../../design-system/index.ts';
import { getErrorText, useItems, useSession, useSessionScope } from '../../services/index.ts';
import { OutboxBubble } from './outbox-bubble.tsx';

interface EdgeProps {
  history: MessageHistory;
}

export function MessageListHeader({ history }: EdgeProps): ReactNode {
  const hasOlder = useStore(history.store, (state) => state.hasOlder);
  return (
    hasOlder && <PageButton history={history} label="Earlier messages" load={history.loadOlder} />
  );
}

export function MessageListFooter({ history }: EdgeProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { status } = useSession();
  const hasNewer = useStore(history.store, (state) => state.hasNewer);
  const entries = useStore(host.outbox.entries).filter((entry) => entry.sessionId === sessionId);
  const questions = useItems(host.stores.questions, (item) => item.sessionId === sessionId);
  return (
    <>
      {hasNewer && <PageButton history={history} label="Later messages" load={history.loadNewer} />}
      {!hasNewer && status === 'running' && questions.length === 0 && (
        <View style={styles.activity}>
          <StatusIndicator label="Working…" color="accent" />
        </View>
      )}
      {entries.map((entry) => (
        <OutboxBubble key={entry.id} entry={entry} />
      ))}
    </>
  );
}

interface PageButtonProps extends EdgeProps {
  label: string;
  load: () => Promise<void>;
}

/** Scrolling loads pages by itself. The button shows its progress and retries after a failure. */
function PageButton({ history, label, load }: PageButtonProps): ReactNode {
  const isLoading = useStore(history.store, (state) => state.isLoading);
  const error = useStore(history.store, (state) => state.error);
  return (
    <View style={styles.pageButton}>
      <Button
        label={label}
        variant="plain"
        isCompact
        isLoading={isLoading}
        onPress={() => void load()}
      />
      {error && (
        <Text variant="caption" color="textMuted" isCentered>
          {getErrorText(error)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pageButton: { alignItems: 'center' },
  activity: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
