import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './button.tsx';
import { IconButton } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing, useTheme } from './theme.ts';
import { scaleWithFontSize } from './typography.ts';

const TONES = {
  info: { color: 'accent', icon: Info },
  success: { color: 'success', icon: CircleCheck },
  warning: { color: 'warning', icon: TriangleAlert },
  danger: { color: 'danger', icon: CircleAlert },
} as const;

export type Tone = keyof typeof TONES;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
  actions?: readonly ButtonAction[];
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  detail,
  tone = 'info',
  icon = TONES[tone].icon,
  actions = [],
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color } = TONES[tone];
  return (
    <View
      role={tone === 'warning' || tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { borderColor: colors[color] }, style]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} color={color} size={18} />
      </View>
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="label" isBold={detail !== undefined}>
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="label" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="plain" isCompact />
          ))}
        </View>
      </View>
      {onDismiss && <IconButton label="Dismiss" icon={X} onPress={onDismiss} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderWidth: 1,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  // As tall as the first line of the message.
  icon: {
    justifyContent: 'center',
    height: scaleWithFontSize(20, 3),
    margin: spacing.md,
    marginRight: spacing.sm,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150, padding: spacing.md, paddingLeft: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
}));
