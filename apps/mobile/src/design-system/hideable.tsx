import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** Hides its children and keeps their size. `display: none` would reset scroll positions and resize terminals. */
export function Hideable({
  isHidden,
  style,
  ...viewProps
}: ViewProps & { isHidden: boolean }): ReactNode {
  return (
    <View
      {...viewProps}
      collapsable={false}
      aria-hidden={isHidden}
      style={[style, isHidden && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    zIndex: -1,
    // Removes the children from the browser's tab order.
    ...(Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle)),
  },
});
