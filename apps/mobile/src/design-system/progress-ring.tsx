import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import type { ColorName } from './colors.ts';
import { useTheme } from './theme.ts';

const RING = { cx: 10, cy: 10, r: 8, fill: 'none', strokeWidth: 3.5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  /** From 0 to 1. */
  value: number;
  color: ColorName;
  size: number;
}

/** Hidden from screen readers, so adjacent text must state the value. */
export function ProgressRing({ value, color, size }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 20 20">
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeDasharray={[value * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90 10 10)"
        />
      </Svg>
    </View>
  );
}
