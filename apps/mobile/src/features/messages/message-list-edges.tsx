import type { MessageHistory } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, spacing, StatusIndicator, Text } from '../../design-system/index.ts';
import {
  getErrorText,
  useCommand,
  useIsConnected,
  useItems,
  useSession,
  useSessionScope,
  useThrottledStore,
} from '../../services/index.ts';
import { OutboxBubble } from './outbox-bubble.tsx';

/** A prompt among this many latest messages is probably on screen, with its own Retry. */
const NEARBY_MESSAGE_COUNT = 3;

interface EdgeProps {
  history: MessageHistory;
}

export function MessageListHeader({ history }: EdgeProps): ReactNode {
  const hasOlder = useThrottledStore(history.store, (state) => state.hasOlder);
  return (
    hasOlder && <PageButton history={history} label="Earlier messages" load={history.loadOlder} />
  );
}

export function MessageListFooter({ history }: EdgeProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { status } = useSession();
  const isConnected = useIsConnected(host);
  const hasNewer = useThrottledStore(history.store, (state) => state.hasNewer);
  const entries = useThrottledStore(host.outbox.entries, (state) => state).filter(
    (entry) => entry.sessionId === sessionId,
  );
  const questions = useItems(host.stores.questions, (item) => item.sessionId === sessionId);
  return (
    <>
      {hasNewer && <PageButton history={history} label="Later messages" load={history.loadNewer} />}
      {!hasNewer && isConnected && status === 'running' && (
        <View style={styles.activity}>
          {questions.length === 0 ? (
            <StatusIndicator label="Working…" color="accent" />
          ) : (
            <StatusIndicator label="Waiting for your answer" color="warning" />
          )}
        </View>
      )}
      {!hasNewer && status === 'error' && <RetryButton history={history} />}
      {entries.map((entry) => (
        <OutboxBubble key={entry.id} entry={entry} />
      ))}
    </>
  );
}

function RetryButton({ history }: EdgeProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const retry = useCommand(host, 'prompt.retry');
  const messages = useThrottledStore(history.store, (state) => state.messages);
  const prompt = messages.findLast(({ role }) => role === 'user');
  if (prompt?.detail.kind !== 'prompt' || !prompt.detail.isInterrupted) return null;
  if (messages.includes(prompt, -NEARBY_MESSAGE_COUNT)) return null;
  return (
    <Button
      label="Retry last message"
      isCompact
      isLoading={retry.isPending}
      onPress={() => retry.mutate({ sessionId, messageId: prompt.id })}
      style={styles.retry}
    />
  );
}

interface PageButtonProps extends EdgeProps {
  label: string;
  load: () => Promise<void>;
}

/** Scrolling loads pages by itself. The button shows its progress and retries after a failure. */
function PageButton({ history, label, load }: PageButtonProps): ReactNode {
  const isLoading = useThrottledStore(history.store, (state) => state.isLoading);
  const error = useThrottledStore(history.store, (state) => state.error);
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
  retry: { alignSelf: 'center' },
  activity: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
