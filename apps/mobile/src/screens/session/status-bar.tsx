import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, scaleWithFontSize, spacing, Text } from '../../design-system/index.ts';
import { PendingCommits } from '../../features/git/pending-commits.tsx';
import { useSession } from '../../services/index.ts';
import { formatCompactCount } from './format-compact-count.ts';
import { UsageCounters } from './usage-counters.tsx';

/** The header's second line. The branch is truncated before anything wraps. */
export function StatusBar({ isCompact }: { isCompact: boolean }): ReactNode {
  const { branch, linesAdded, linesRemoved } = useSession();
  return (
    <View role="group" aria-label="Status bar" style={styles.bar}>
      <View style={[styles.repository, isCompact && styles.compactRepository]}>
        <Icon icon={GitBranch} label="Branch" color="textMuted" size={12} />
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.branch}>
          {branch || 'No repository'}
        </Text>
        {branch !== '' && (
          <View
            accessible
            role="img"
            aria-label={`${linesAdded} lines added, ${linesRemoved} removed`}
            style={styles.counters}
          >
            <Text variant="caption" color={linesAdded > 0 ? 'success' : 'textMuted'}>
              +{formatCompactCount(linesAdded)}
            </Text>
            <Text variant="caption" color={linesRemoved > 0 ? 'danger' : 'textMuted'}>
              −{formatCompactCount(linesRemoved)}
            </Text>
          </View>
        )}
      </View>
      <UsageCounters isCompact={isCompact} />
      <PendingCommits />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  repository: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  compactRepository: { flexGrow: 1, flexBasis: scaleWithFontSize(110, 2) },
  branch: { flexShrink: 1 },
  counters: { flexDirection: 'row', gap: spacing.xs, marginLeft: 3 },
});
