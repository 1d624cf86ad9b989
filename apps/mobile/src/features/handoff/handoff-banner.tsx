import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  createStyles,
  Icon,
  radius,
  showToast,
  spacing,
  Text,
} from '../../design-system/index.ts';
import { copyText } from '../../platform/clipboard.ts';
import { useCommand, useIsConnected, useSessionScope } from '../../services/index.ts';

async function copyCommand(command: string): Promise<void> {
  const isCopied = await copyText(command);
  if (isCopied) showToast('Command copied');
  else showToast('The command could not be copied. Select it instead.', 'danger');
}

/** Shows the resume command while the session's conversation is at the desk. */
export function HandoffBanner(): ReactNode {
  const styles = useStyles();
  const { host, sessionId } = useSessionScope();
  const handoff = useStore(host.stores.handoffs, (handoffs) => handoffs.get(sessionId));
  const isConnected = useIsConnected(host);
  const handoffEnd = useCommand(host, 'handoff.end');
  if (!handoff) return null;
  return (
    <ScrollView
      role="status"
      aria-label="At the desk"
      style={styles.banner}
      contentContainerStyle={styles.content}
    >
      <View style={styles.heading}>
        <Icon icon={Monitor} color="accent" size={18} />
        <Text variant="label" isBold>
          At the desk
        </Text>
      </View>
      <Text variant="label" color="textSecondary">
        Run this in a terminal, and quit the agent there when you leave.
      </Text>
      <View style={styles.command}>
        <Text selectable variant="code">
          {handoff.resumeCommand}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label="Copy command"
          variant="plain"
          isCompact
          onPress={() => void copyCommand(handoff.resumeCommand)}
        />
        <Button
          label="Continue here"
          variant="plain"
          isCompact
          disabled={!isConnected}
          isLoading={handoffEnd.isPending}
          onPress={() => handoffEnd.mutate({ sessionId })}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexGrow: 0,
    maxHeight: '50%',
    margin: spacing.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.xs, padding: spacing.md, paddingBottom: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  command: { padding: spacing.sm, borderRadius: radius.inset, backgroundColor: colors.inset },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
