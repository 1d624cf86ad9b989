import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity } from './colors.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';

export const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
  borderRadius: radius.panel,
  outlineOffset: -2,
} as const;

interface ListRowProps {
  title: string;
  /** Defaults to `title` and a string `subtitle`. Set it when other content carries state. */
  accessibilityLabel?: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  /** Non-interactive content at the end of the pressable area. */
  accessory?: ReactNode;
  /** Controls after the pressable area. */
  actions?: ReactNode;
  /** With `radio` or `checkbox`, `isSelected` is exposed as the checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  accessibilityLabel = typeof subtitle === 'string' ? `${title}, ${subtitle}` : title,
  icon,
  accessory,
  actions,
  role = 'button',
  isSelected = false,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color={isSelected ? 'accent' : 'textSecondary'} />}
      <View style={styles.text}>
        <Text isBold numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {accessory}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          role={role}
          label={accessibilityLabel}
          {...(role === 'button' ? { 'aria-current': isSelected } : { 'aria-checked': isSelected })}
          disabled={disabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: applyOpacity(colors.accent, 0.1) },
  content: { ...ROW_STYLE, flex: 1 },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.md,
    paddingRight: spacing.xs,
  },
}));
