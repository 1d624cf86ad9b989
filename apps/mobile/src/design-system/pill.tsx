import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from './colors.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface PillProps {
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
  const styles = useStyles();
  const pill = (
    <View style={styles.pill}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="caption" color={color} isBold numberOfLines={1} style={styles.label}>
        {label}
      </Text>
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

const useStyles = createStyles(({ colors }) => ({
  target: { flexShrink: 1, justifyContent: 'center', borderRadius: radius.full },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
}));
