import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, radius, spacing, Text } from '../../design-system/index.ts';

export function Notice({ text, level }: { text: string; level: 'info' | 'error' }): ReactNode {
  const styles = useStyles();
  return level === 'error' ? (
    <View role="article" aria-label="Error" style={[styles.notice, styles.error]}>
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text selectable variant="label" style={styles.text}>
        {text}
      </Text>
    </View>
  ) : (
    <View role="article" aria-label="Notice" style={styles.notice}>
      <View style={styles.rule} />
      <Text variant="caption" color="textMuted" isCentered style={styles.text}>
        {text}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
  error: {
    alignItems: 'flex-start',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1, minWidth: 0 },
  rule: { flexGrow: 1, minWidth: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
}));
