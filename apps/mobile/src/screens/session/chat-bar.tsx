import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  getFontScale,
  MAX_COLUMN_WIDTH,
  spacing,
} from '../../design-system/index.ts';
import { Composer, MIN_FIELD_WIDTH } from '../../features/prompts/composer.tsx';
import { TerminalDock } from '../../features/terminals/terminal-dock.tsx';
import { VoiceButton } from '../../features/voice/voice-button.tsx';
import { VoiceCaption } from '../../features/voice/voice-caption.tsx';
import { useIsKeyboardVisible } from './use-is-keyboard-visible.ts';

const VOICE_BUTTON_SIZE = 56;
/** The voice button, the dock's “+” and the gaps. */
const FIXED_WIDTH = 132;
const MIN_TABS_WIDTH = 64;

/** The terminal tabs take what the field leaves, up to a third of the bar, or else a row of their own. */
function getMaxTabWidth(barWidth: number, fontScale: number): number {
  const rowWidth = barWidth - FIXED_WIDTH;
  const freeWidth = rowWidth - MIN_FIELD_WIDTH * fontScale;
  return freeWidth < MIN_TABS_WIDTH * fontScale ? rowWidth : Math.min(freeWidth, barWidth / 3);
}

interface ChatBarProps {
  /** Shown above the bar's controls. */
  children: ReactNode;
}

/** The voice state, the message field and the terminal dock. */
export function ChatBar({ children }: ChatBarProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState<number>();
  const maxTabWidth = width ? getMaxTabWidth(width, getFontScale()) : MIN_TABS_WIDTH;
  const isKeyboardVisible = useIsKeyboardVisible();
  // The bottom inset serves as the bar's padding, unless the keyboard covers it.
  const hasBottomInset = useSafeAreaInsets().bottom > 0 && !isKeyboardVisible;
  return (
    <View style={styles.bar}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.column, hasBottomInset && styles.aboveInset]}
      >
        {children}
        <Composer
          leading={<VoiceButton size={VOICE_BUTTON_SIZE} />}
          caption={<VoiceCaption />}
          trailing={<TerminalDock maxTabWidth={maxTabWidth} />}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexShrink: 1, backgroundColor: colors.background },
  column: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    padding: spacing.sm,
    paddingTop: 6,
  },
  aboveInset: { paddingBottom: 1 },
}));
