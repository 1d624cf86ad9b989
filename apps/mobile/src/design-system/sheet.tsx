import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button.tsx';
import { Overlay } from './overlay.tsx';
import { SlideIn } from './slide-in.tsx';
import { Text } from './text.tsx';
import {
  createStyles,
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useIsWideWindow,
} from './theme.ts';

interface SheetProps {
  /** The heading and the dialog's accessible name. */
  title: string;
  /** Omit it for a sheet that only its own actions close. */
  onClose?: () => void;
  /** Stays visible below the content, usually a `ButtonRow`. */
  footer?: ReactNode;
  /** Widens the sheet on tablets, for code. */
  isLarge?: boolean;
  /** Set it to false when `children` has its own list and padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet on phones and a centred dialog in wide windows. It is open while mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isLarge = false,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();
  const bottomPosition = [styles.bottomPosition, { paddingTop: insets.top + spacing.xl }];
  const bottomSheet = [styles.bottomSheet, { paddingBottom: insets.bottom }];
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={isWideWindow ? styles.centerPosition : bottomPosition}
    >
      <SlideIn
        from="bottom"
        style={[styles.sheet, isLarge && styles.large, !isWideWindow && bottomSheet]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {onClose && <IconButton label="Close" icon={X} onPress={onClose} />}
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </SlideIn>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  centerPosition: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  bottomPosition: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  large: { maxWidth: MAX_COLUMN_WIDTH },
  bottomSheet: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
}));
