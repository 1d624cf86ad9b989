import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { ButtonAction } from './banner.tsx';
import { Button } from './button.tsx';
import type { ColorName } from './colors.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing, useTheme } from './theme.ts';

export interface EmptyStateProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  iconColor = 'textMuted',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.state}>
      <View style={styles.iconContainer}>
        <Icon icon={icon} color={iconColor} size={24} />
      </View>
      <View style={styles.text}>
        <Text isBold isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="textMuted" isCentered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </ScrollView>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <Text aria-hidden variant="label" color="textMuted" isCentered>
        {label}
      </Text>
    </View>
  );
}

/** An `EmptyState` in one row, for the end of a list. Without `icon` it shows a spinner. */
export function InlineState({
  icon,
  iconColor = 'textMuted',
  title,
  action,
}: Partial<EmptyStateProps> & { title: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.inline}>
      {icon ? (
        <Icon icon={icon} color={iconColor} size={16} />
      ) : (
        <ActivityIndicator aria-label={title} color={colors.accent} />
      )}
      <Text aria-hidden={!icon} variant="label" color="textMuted" style={styles.inlineText}>
        {title}
      </Text>
      {action && <Button {...action} variant="plain" isCompact />}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'Couldn’t load this',
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={CircleAlert}
      iconColor="danger"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    padding: spacing.md,
  },
  inlineText: { flexShrink: 1 },
  iconContainer: { padding: spacing.lg, borderRadius: radius.full, backgroundColor: colors.inset },
  text: { gap: spacing.xs, width: '100%', maxWidth: 360 },
}));
