import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmDialog, showToast, spacing, Text } from '../../design-system/index.ts';
import { useCommand, useSessionScope } from '../../services/index.ts';

interface HeldQueueHeaderProps {
  heldCount: number;
  /** Includes the held messages. */
  queuedCount: number;
}

export function HeldQueueHeader({ heldCount, queuedCount }: HeldQueueHeaderProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const [isConfirming, setIsConfirming] = useState(false);
  const resume = useCommand(host, 'queue.resume');
  const clear = useCommand(host, 'queue.clear', {
    onSuccess({ removedCount }) {
      if (removedCount === 0) showToast('These messages were already sent or removed.', 'danger');
    },
    onSettled: () => setIsConfirming(false),
  });
  return (
    <View style={styles.header}>
      <Text variant="section" color="warning" style={styles.title}>
        On hold · {heldCount < queuedCount ? `${heldCount} of ${queuedCount}` : heldCount}
      </Text>
      <Button
        label="Clear"
        accessibilityLabel="Clear the queue"
        variant="plain"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <Button
        label="Resume"
        accessibilityLabel="Resume the queue"
        variant="primary"
        isCompact
        isLoading={resume.isPending}
        onPress={() => resume.mutate({ sessionId })}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear the queue?"
          message={`${queuedCount === 1 ? 'The queued message' : `The ${queuedCount} queued messages`} will be removed and not sent to the agent.`}
          confirmLabel="Clear"
          isDestructive
          isLoading={clear.isPending}
          onConfirm={() => clear.mutate({ sessionId })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
});
