import { useId, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text.tsx';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme } from './theme.ts';
import { MONOSPACE_FONT_FAMILY, typography } from './typography.ts';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** Keeps `label` as the accessible name only, for search and address bars. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Monospace, without autocorrection or capitalization. */
  isCode?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

const CODE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isCode = false,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const descriptionId = useId();
  const description = error ?? hint;
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary" isBold>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={description ? descriptionId : undefined}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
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
