import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useTheme } from './theme.ts';
import { setTyping } from './typing.ts';

/** Safari ends a composition before its `keydown`, and marks that event with this code only. */
const IME_KEY_CODE = 229;

interface BrowserKeyEvent {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
  keyCode?: number;
}

/** `maxLength` is omitted because it cuts pasted text without a notice. */
export interface BaseTextInputProps extends Omit<
  ComponentProps<typeof TextInput>,
  'maxLength' | 'onKeyPress'
> {
  /** In a browser, receives each key without Shift outside a composition, and returns whether it has used it. */
  interceptKey?: (key: string) => boolean;
}

/** The base of every text input. It reports typing to `useIsTyping`. */
export function BaseTextInput({
  interceptKey,
  onChangeText,
  ...inputProps
}: BaseTextInputProps): ReactNode {
  const { colors } = useTheme();
  /** False once the user has emptied the input, which is no end of typing. */
  const isEditedRef = useRef(false);
  const isEmpty = inputProps.value === '';

  // Sending a text empties or unmounts its input. A blur ends nothing: it precedes the click on Send.
  useEffect(() => {
    if (isEmpty) return undefined;
    return () => {
      if (isEditedRef.current) setTyping(false);
      isEditedRef.current = false;
    };
  }, [isEmpty]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode }: BrowserKeyEvent = event.nativeEvent;
    if (shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    if (interceptKey?.(key)) event.preventDefault();
  }

  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      {...inputProps}
      {...(Platform.OS === 'web' && { onKeyPress: handleKeyPress })}
      onChangeText={(text) => {
        isEditedRef.current = text !== '';
        setTyping(true);
        onChangeText?.(text);
      }}
    />
  );
}
