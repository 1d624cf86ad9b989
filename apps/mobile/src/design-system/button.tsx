import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing, useTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

export const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'accent',
} as const;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

interface ButtonProps {
  label: string;
  /** Replaces `label` as the accessible name where several buttons share one label. */
  accessibilityLabel?: string;
  onPress: () => void;
  onPressIn?: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'secondary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...handlers
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const variantStyles = useVariantStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      {...handlers}
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isCompact && styles.compact, variantStyles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        color={color}
        isBold
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export const useVariantStyles = createStyles(({ colors }) => ({
  primary: { backgroundColor: colors.accent, outlineOffset: 2 },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
  plain: {},
}));

const useStyles = createStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  compact: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
