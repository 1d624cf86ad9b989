import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, spacing, Text } from '../../design-system/index.ts';
import { PendingCommits } from '../../features/git/pending-commits.tsx';
import { useSession } from '../../services/index.ts';
import { formatCompactCount } from './format-compact-count.ts';
import { UsageCounters } from './usage-counters.tsx';

export function StatusBar(): ReactNode {
  const styles = useStyles();
  const { branch, linesAdded, linesRemoved } = useSession();
  return (
    <View role="group" aria-label="Status bar" style={styles.bar}>
      <View style={styles.repository}>
        <Icon icon={GitBranch} label="Branch" color="textMuted" size={14} />
        <Text variant="code" color="textSecondary" numberOfLines={1} style={styles.branch}>
          {branch || 'No repository'}
        </Text>
        {branch !== '' && (
          <View
            accessible
            role="img"
            aria-label={`${linesAdded} lines added, ${linesRemoved} removed`}
            style={styles.counters}
          >
            <Text variant="code" color={linesAdded > 0 ? 'success' : 'textMuted'}>
              +{formatCompactCount(linesAdded)}
            </Text>
            <Text variant="code" color={linesRemoved > 0 ? 'danger' : 'textMuted'}>
              −{formatCompactCount(linesRemoved)}
            </Text>
          </View>
        )}
      </View>
      <PendingCommits />
      <UsageCounters />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  repository: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 140,
  },
  branch: { flexShrink: 1 },
  counters: { flexDirection: 'row', gap: spacing.sm, marginLeft: spacing.sm },
}));
