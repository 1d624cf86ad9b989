import type { ReactNode } from 'react';
import { Rect, Svg } from 'react-native-svg';
import { palettes } from './colors.ts';
import { LOGO_CORNER_RADIUS, LOGO_SEGMENTS, LOGO_VIEW_BOX_SIZE } from './logo-shape.ts';

/** The app icon, which has the same colors in both schemes. */
export function Logo({ size }: { size: number }): ReactNode {
  const { surface, accent } = palettes.dark;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
    >
      <Rect
        width={LOGO_VIEW_BOX_SIZE}
        height={LOGO_VIEW_BOX_SIZE}
        rx={LOGO_CORNER_RADIUS}
        fill={surface}
      />
      {LOGO_SEGMENTS.map((segment, index) => (
        <Rect key={index} {...segment} fill={accent} />
      ))}
    </Svg>
  );
}
