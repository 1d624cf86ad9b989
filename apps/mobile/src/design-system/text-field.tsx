import { useId, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { BaseTextInput, type BaseTextInputProps } from './base-text-input.tsx';
import { Text } from './text.tsx';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme.ts';
import { MONOSPACE_FONT_FAMILY, typography } from './typography.ts';

interface TextFieldProps extends BaseTextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, for search and address bars. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** A longer `value` is kept whole, with an error. */
  maxLength?: number;
  /** Monospace, without autocorrection or capitalization. */
  isCode?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

const CODE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error: formError,
  maxLength = Infinity,
  isCode = false,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const descriptionId = useId();
  const length = inputProps.value?.length ?? 0;
  const error =
    length > maxLength
      ? `Use at most ${maxLength.toLocaleString()} characters. This has ${length.toLocaleString()}.`
      : formError;
  const description = error ?? hint;
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary" isBold>
          {label}
        </Text>
      )}
      <BaseTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={description ? descriptionId : undefined}
        {...(isCode && CODE_INPUT_PROPS)}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isCode && styles.code,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {Boolean(description) && (
        <Text
          id={descriptionId}
          role={error ? 'alert' : undefined}
          variant="label"
          color={error ? 'danger' : 'textMuted'}
        >
          {description}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    ...typography.body,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
    color: colors.text,
    outlineColor: colors.accent,
  },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE, textAlignVertical: 'top' },
  code: { fontFamily: MONOSPACE_FONT_FAMILY },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
