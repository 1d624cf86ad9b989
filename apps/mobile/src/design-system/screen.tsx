import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingArea } from '../platform/keyboard';
import { createStyles, MAX_COLUMN_WIDTH, spacing } from './theme.ts';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /**
   * `scroll`: a padded, centered column that scrolls. `column`: a centered column whose children
   * scroll themselves. `full`: the whole window.
   */
  layout?: 'scroll' | 'column' | 'full';
  children: ReactNode;
}

/** Keeps its content clear of the system bars and the keyboard. */
export function Screen({ header, layout = 'scroll', children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left };
  const column = layout !== 'full' && styles.column;
  return (
    <View role="main" style={styles.screen}>
      <KeyboardAvoidingArea>
        <View style={[styles.fill, safeArea]}>
          <View style={column}>{header}</View>
          {layout === 'scroll' ? (
            <ScrollView
              // Lets the keyboard scroll a screen that has no controls.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.scrollContent]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, column]}>{children}</View>
          )}
        </View>
      </KeyboardAvoidingArea>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  scrollContent: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
}));
