import { useLayoutEffect, useRef, type ComponentRef, type ReactNode, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';
import {
  BaseTextInput,
  createStyles,
  spacing,
  typography,
  type BaseTextInputProps,
} from '../../design-system/index.ts';

interface ComposerInputProps extends BaseTextInputProps {
  inputRef: RefObject<Input | null>;
  /** Makes the input's siblings wrap below it. */
  isFullWidth: boolean;
  onSend: () => void;
}

type Input = ComponentRef<typeof TextInput>;

function scrollToEnd(input: Input, textLength: number): void {
  if (Platform.OS !== 'web') {
    input.setSelection(textLength, textLength);
    return;
  }
  const element = input as unknown as HTMLTextAreaElement;
  element.scrollTop = element.scrollHeight;
}

/** Grows with its text. In a browser, Enter sends and Shift+Enter adds a line. */
export function ComposerInput({
  inputRef,
  value = '',
  onChangeText,
  isFullWidth,
  onSend,
  interceptKey,
  ...inputProps
}: ComposerInputProps): ReactNode {
  const styles = useStyles();
  const knownTextRef = useRef('');

  // Typing keeps the caret in view by itself. Dictation appends without moving it.
  useLayoutEffect(() => {
    const isAppended = value !== knownTextRef.current && value.startsWith(knownTextRef.current);
    if (isAppended && inputRef.current) scrollToEnd(inputRef.current, value.length);
    knownTextRef.current = value;
  }, [inputRef, value]);

  function handleKey(key: string): boolean {
    if (interceptKey?.(key)) return true;
    if (key === 'Enter') onSend();
    return key === 'Enter';
  }

  return (
    <BaseTextInput
      {...inputProps}
      // `rows` applies only in a browser without `field-sizing`.
      {...(Platform.OS === 'web' && { enterKeyHint: 'send', rows: value ? 3 : 1 })}
      ref={inputRef}
      value={value}
      onChangeText={(text) => {
        knownTextRef.current = text;
        onChangeText?.(text);
      }}
      multiline
      aria-label="Message"
      interceptKey={handleKey}
      style={[styles.input, isFullWidth && styles.fullWidth, value === '' && styles.empty]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...typography.body,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    flexGrow: 1,
    flexBasis: 0,
    alignSelf: 'center',
    minWidth: 0,
    maxHeight: 140,
    paddingLeft: spacing.md,
    paddingRight: 0,
    paddingVertical: 10,
    color: colors.text,
    // The composer's outline shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A wrapped placeholder would make the input taller.
  empty: { ...Platform.select({ web: { whiteSpace: 'nowrap', overflow: 'hidden' } as const }) },
  fullWidth: { flexBasis: '100%', paddingRight: spacing.md, paddingBottom: 0 },
}));
