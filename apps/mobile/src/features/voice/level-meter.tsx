import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, ProgressBar, radius } from '../../design-system/index.ts';
import { useVoiceStatus } from '../../services/index.ts';

const SEGMENT_COUNT = 16;

/** The microphone level, or the progress of the speech models while they load. */
export function LevelMeter({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  const activeCount = useVoiceStatus(({ level }) => Math.round(level * SEGMENT_COUNT));
  const progress = useVoiceStatus(({ availability }) =>
    availability?.status === 'loading' ? availability.progress : null,
  );
  if (progress !== null) return <ProgressBar label="Loading speech models" value={progress} />;
  return (
    <View aria-hidden style={[styles.container, { height }]}>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, index < activeCount && styles.active]} />
      ))}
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
