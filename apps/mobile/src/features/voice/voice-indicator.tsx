import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../design-system/index.ts';
import { VoiceButton } from './voice-button.tsx';
import { VoiceCaption } from './voice-caption.tsx';

interface VoiceIndicatorProps {
  /** What the user can say now. */
  listeningHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The voice state in one row, for where the chat's bar is not visible. */
export function VoiceIndicator({ listeningHint, style }: VoiceIndicatorProps): ReactNode {
  return (
    <View style={[styles.indicator, style]}>
      <VoiceButton size={MIN_TOUCH_SIZE} />
      <VoiceCaption isStacked listeningHint={listeningHint} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
