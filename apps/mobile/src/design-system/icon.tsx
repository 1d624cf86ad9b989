import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from './colors.ts';
import { useTheme } from './theme.ts';
import { scaleWithFontSize } from './typography.ts';

const MAX_SCALE = 1.4;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Only for an icon whose meaning no adjacent text conveys. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = 20,
  label,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  const scaledSize = scaleWithFontSize(size, MAX_SCALE);
  return (
    <View {...accessibilityProps} style={{ width: scaledSize, height: scaledSize }}>
      <Glyph color={colors[color]} size="100%" />
    </View>
  );
}
