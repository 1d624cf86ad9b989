import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type StyleProp, type ViewStyle } from 'react-native';

const DURATION_MS = 160;
/** Short enough to suit users who prefer reduced motion. */
const DISTANCE = 24;

interface SlideInProps {
  from: 'bottom' | 'left';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SlideIn({ from, style, children }: SlideInProps): ReactNode {
  const [offset] = useState(() => new Animated.Value(from === 'bottom' ? DISTANCE : -DISTANCE));
  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset]);
  const transform = [from === 'bottom' ? { translateY: offset } : { translateX: offset }];
  return <Animated.View style={[style, { transform }]}>{children}</Animated.View>;
}
