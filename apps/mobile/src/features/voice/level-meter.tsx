import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, ProgressBar, radius } from '../../design-system/index.ts';
import { useVoiceStatus } from '../../services/index.ts';

const SEGMENT_PITCH = 7;

interface LevelMeterProps {
  segmentCount: number;
  height: number;
}

/**
 * The microphone level, or the progress of the speech models while they load. No other component
 * subscribes to the level, which changes with every audio frame.
 */
export function LevelMeter({ segmentCount, height }: LevelMeterProps): ReactNode {
  const styles = useStyles();
  const activeCount = useVoiceStatus(({ level }) => Math.round(level * segmentCount));
  const progress = useVoiceStatus(({ availability }) =>
    availability?.status === 'loading' ? availability.progress : null,
  );
  return (
    <View style={{ width: segmentCount * SEGMENT_PITCH }}>
      {progress === null ? (
        <View aria-hidden style={[styles.container, { height }]}>
          {Array.from({ length: segmentCount }, (_, index) => (
            <View key={index} style={[styles.segment, index < activeCount && styles.active]} />
          ))}
        </View>
      ) : (
        <ProgressBar label="Loading speech models" value={progress} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    gap: 2,
    padding: 3,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  segment: { flex: 1, borderRadius: 2, backgroundColor: colors.border },
  active: { backgroundColor: colors.accent },
}));
