import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { estimateCharacterWidth, spacing, Text } from '../../design-system/index.ts';
import { LevelMeter } from './level-meter.tsx';
import { useCaption, useVoiceState } from './use-voice-state.ts';

const MIN_CAPTION_LENGTH = 12;

interface VoiceCaptionProps {
  /** Gives the caption a line of its own. Otherwise it takes the level meter's position. */
  isStacked?: boolean;
  /** What the user can say now. */
  listeningHint?: string;
}

/** The voice state's word, the level, and the live caption or a hint. Its height is constant. */
export function VoiceCaption({ isStacked = false, listeningHint }: VoiceCaptionProps): ReactNode {
  const { label, color, hint, hasLevel } = useVoiceState(listeningHint);
  const [maxLength, setMaxLength] = useState(MIN_CAPTION_LENGTH);
  const caption = useCaption(Math.max(MIN_CAPTION_LENGTH, maxLength));
  const meter = hasLevel && <LevelMeter segmentCount={isStacked ? 12 : 6} height={14} />;
  return (
    <View role="group" aria-label="Voice" style={isStacked ? styles.fill : styles.row}>
      <View style={styles.row}>
        <Text variant="label" color={color} isBold numberOfLines={1}>
          {label}
        </Text>
        {isStacked && meter}
      </View>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setMaxLength(Math.floor(layout.width / estimateCharacterWidth()))
        }
        style={[styles.row, !isStacked && styles.fill]}
      >
        {!isStacked && !caption && meter}
        <Text
          variant="label"
          color={caption ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.fill}
        >
          {caption || hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1, overflow: 'hidden' },
});
