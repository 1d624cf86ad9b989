import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from './colors.ts';
import { Text } from './text.tsx';
import { radius, spacing, useTheme } from './theme.ts';

interface StatusIndicatorProps {
  label: string;
  color: ColorName;
}

/** A dot with a word, so that color is never the only signal. */
export function StatusIndicator({ label, color }: StatusIndicatorProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.indicator}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color={color} isBold numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
