import type { ComponentProps, ReactNode } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { createStyles, spacing, typography, useTheme } from '../../design-system/index.ts';

/** Safari ends a composition before its `keydown`, and marks that event with this code only. */
const IME_KEY_CODE = 229;

interface BrowserKeyEvent {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
  keyCode?: number;
}

interface ComposerInputProps extends ComponentProps<typeof TextInput> {
  onSend: () => void;
  /** In a browser, receives each key first. It returns whether it has used the key. */
  interceptKey: (key: string) => boolean;
}

/** Grows with its text. In a browser, Enter sends and Shift+Enter adds a line. */
export function ComposerInput({
  onSend,
  interceptKey,
  ...inputProps
}: ComposerInputProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode }: BrowserKeyEvent = event.nativeEvent;
    if (shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    if (interceptKey(key)) {
      event.preventDefault();
    } else if (key === 'Enter') {
      event.preventDefault();
      onSend();
    }
  }

  return (
    <TextInput
      {...inputProps}
      {...(Platform.OS === 'web' && { onKeyPress: handleKeyPress, enterKeyHint: 'send' })}
      multiline
      aria-label="Message"
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={styles.input}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...typography.body,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    color: colors.text,
    // The composer's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
