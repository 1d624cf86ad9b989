import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { startTouchGesture, type TouchGesture } from './touch-gesture.ts';
import type { PageInputSurfaceProps } from './web-view-types.ts';

export function PageInputSurface({
  pageScale,
  onInput,
  children,
}: PageInputSurfaceProps): ReactNode {
  const gestureRef = useRef<TouchGesture>(null);

  function getPoint({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
    return { x: nativeEvent.locationX * pageScale, y: nativeEvent.locationY * pageScale };
  }

  return (
    <View
      accessible
      aria-label="Web page"
      style={styles.surface}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) =>
        void (gestureRef.current = startTouchGesture(getPoint(event), onInput))
      }
      onResponderMove={(event) => gestureRef.current?.moveTo(getPoint(event))}
      onResponderRelease={() => gestureRef.current?.release()}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, pointerEvents: 'box-only' } });
