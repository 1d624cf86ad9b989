import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from './colors.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { radius, spacing, useTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface PillProps {
  /** A pill with an empty label needs `icon` and `accessibilityLabel`. */
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  color?: ColorName;
  /** Makes the pill a button with a full-size touch target. */
  onPress?: () => void;
  disabled?: boolean;
}

export function Pill({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  color = 'textSecondary',
  onPress,
  disabled,
}: PillProps): ReactNode {
  const backgroundColor = applyOpacity(useTheme().colors[color], 0.1);
  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      {label !== '' && (
        <Text variant="caption" color={color} isBold numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={14} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', borderRadius: radius.full, outlineOffset: -2 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
