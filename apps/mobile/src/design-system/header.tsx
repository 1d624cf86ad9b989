import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

export const HEADER_HEIGHT = 56;

interface HeaderProps {
  /** A string becomes the screen's heading. */
  title: ReactNode;
  subtitle?: ReactNode;
  onBack?: () => void;
  /** Controls before the title. */
  leading?: ReactNode;
  /** Controls after the title. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, leading, actions }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
      {leading}
      <View style={[styles.titles, !onBack && !leading && styles.indented]}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    padding: spacing.xs,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  indented: { paddingLeft: spacing.lg },
});
