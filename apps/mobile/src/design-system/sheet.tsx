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
  useIsLandscapePhone,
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

/** A bottom sheet on phones and a centered dialog in wide windows. It is open while mounted. */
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
  const isLandscapePhone = useIsLandscapePhone();
  const isCentered = useIsWideWindow() && !isLandscapePhone;
  const bottomPosition = [
    styles.bottomPosition,
    {
      paddingTop: insets.top + (isLandscapePhone ? spacing.sm : spacing.xl),
      paddingRight: insets.right,
      paddingLeft: insets.left,
    },
  ];
  // A footer below the content would leave a large sheet no height for it.
  const hasSideFooter = isLandscapePhone && isLarge;
  const bottomSheet = [styles.bottomSheet, { paddingBottom: insets.bottom }];
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={isCentered ? styles.centerPosition : bottomPosition}
    >
      <SlideIn
        from="bottom"
        style={[
          styles.sheet,
          isLarge && styles.large,
          !isCentered && bottomSheet,
          hasSideFooter && styles.row,
        ]}
      >
        <View style={[styles.main, hasSideFooter && styles.fill]}>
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
        </View>
        {Boolean(footer) && (
          <View style={[styles.footer, hasSideFooter && styles.sideFooter]}>{footer}</View>
        )}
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
  row: { flexGrow: 1, flexDirection: 'row' },
  main: { flexShrink: 1 },
  fill: { flex: 1 },
  sideFooter: { justifyContent: 'flex-end', width: '42%', borderTopWidth: 0, borderLeftWidth: 1 },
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
