import type { ComponentRef } from 'react';
import type { LayoutRectangle, View } from 'react-native';

/** Calls `onMeasure` synchronously with the bounds of `view` in window coordinates. */
export function measureView(
  view: ComponentRef<typeof View>,
  onMeasure: (bounds: LayoutRectangle) => void,
): void {
  view.measureInWindow((x, y, width, height) => onMeasure({ x, y, width, height }));
}
