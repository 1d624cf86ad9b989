import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  BaseTextInput,
  createStyles,
  spacing,
  typography,
  type BaseTextInputProps,
} from '../../design-system/index.ts';

interface ComposerInputProps extends BaseTextInputProps {
  onSend: () => void;
}

/** Grows with its text. In a browser, Enter sends and Shift+Enter adds a line. */
export function ComposerInput({
  onSend,
  interceptKey,
  ...inputProps
}: ComposerInputProps): ReactNode {
  const styles = useStyles();

  function handleKey(key: string): boolean {
    if (interceptKey?.(key)) return true;
    if (key === 'Enter') onSend();
    return key === 'Enter';
  }

  return (
    <BaseTextInput
      {...inputProps}
      {...(Platform.OS === 'web' && { enterKeyHint: 'send' })}
      multiline
      aria-label="Message"
      interceptKey={handleKey}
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
