import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, View } from 'react-native';
import { Icon } from './icon.tsx';
import { createStyles, spacing } from './theme.ts';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 80;

interface SwipeToDeleteProps {
  /** Must also be reachable without the gesture. */
  onDelete: () => void;
  children: ReactNode;
}

/** Built on `PanResponder`, which keeps Gesture Handler and Reanimated out of the web entry script. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [phase, setPhase] = useState<'idle' | 'dragging' | 'completed'>('idle');
  const [offset] = useState(() => new Animated.Value(0));
  const [panResponder] = useState(() => {
    function endDrag(isCompleted: boolean): void {
      setPhase(isCompleted ? 'completed' : 'idle');
      Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: false }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        -dx > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setPhase('dragging'),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => endDrag(-dx >= DELETE_DISTANCE),
      onPanResponderTerminate: () => endDrag(false),
    });
  });

  const requestDeletion = useEffectEvent(onDelete);
  useEffect(() => {
    if (phase === 'completed') requestDeletion();
  }, [phase]);

  const opacity = offset.interpolate({
    inputRange: [-DELETE_DISTANCE, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return (
    <View {...panResponder.panHandlers} style={styles.container}>
      <Animated.View style={[styles.underlay, { opacity }]}>
        <Icon icon={Trash} color="onAccent" />
      </Animated.View>
      <Animated.View style={{ transform: [{ translateX: offset }] }}>
        <View style={styles.content}>{children}</View>
        {/* Without this cover, releasing a mouse button would click the row. */}
        {phase === 'dragging' && <View style={styles.cover} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: Platform.OS === 'web' ? { touchAction: 'pan-y', userSelect: 'none' } : {},
  underlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.danger,
  },
  content: { backgroundColor: colors.surface },
  cover: { position: 'absolute', inset: 0 },
}));
