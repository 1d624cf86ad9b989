import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './colors.ts';
import { useTheme } from './theme.ts';
import { MAX_HEADING_SCALE, typography, type TextVariant } from './typography.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold = false,
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'title' || variant === 'heading' ? MAX_HEADING_SCALE : undefined
      }
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Without it, a browser lets a long word overflow its row instead of breaking it.
  base: { minWidth: 0 },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
