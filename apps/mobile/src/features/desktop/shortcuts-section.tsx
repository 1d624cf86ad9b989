import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, Section, spacing, Text } from '../../design-system/index.ts';
import { usesCommandKey } from '../../platform/keyboard-shortcuts.ts';
import { SHORTCUTS } from './shortcuts.ts';

export function ShortcutsSection(): ReactNode {
  const styles = useStyles();
  const modifier = usesCommandKey() ? '⌘' : 'Ctrl+';
  return (
    <Section title="Keyboard shortcuts">
      <View role="list" style={styles.list}>
        {SHORTCUTS.map(({ key, label }) => (
          <View key={key} role="listitem" style={styles.item}>
            <Text variant="code" style={styles.keys}>
              {modifier + key}
            </Text>
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.lg },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 232,
    maxWidth: '100%',
  },
  keys: {
    flexShrink: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
}));
