import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import {
  createStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  Text,
} from '../../design-system/index.ts';
import { useServices } from '../../services/index.ts';
import { updateSettings } from '../../services/settings-store.ts';
import { LevelMeter } from './level-meter.tsx';
import { useCaption, useVoiceState } from './use-voice-state.ts';
import { VoiceStateControl, VoiceStateIcon } from './voice-state-control.tsx';

const CAPTION_LINE_LENGTH = 30;

interface VoiceIndicatorProps {
  /** Shows one line of caption instead of two. */
  isCompact?: boolean;
  /** What the user can say now. */
  listeningHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function VoiceIndicator({
  isCompact = false,
  listeningHint,
  style,
}: VoiceIndicatorProps): ReactNode {
  const styles = useStyles();
  const { label, color, hint } = useVoiceState(listeningHint);
  const lineCount = isCompact ? 1 : 2;
  const caption = useCaption(lineCount * CAPTION_LINE_LENGTH);
  return (
    <View role="group" aria-label="Voice" style={[styles.indicator, style]}>
      <VoiceStateControl style={styles.control}>
        <VoiceStateIcon size={MIN_TOUCH_SIZE} />
        {/* The minimum height keeps the messages still while the caption changes its length. */}
        <View style={[styles.text, !isCompact && styles.tallText]}>
          <View style={styles.stateRow}>
            <Text variant="section" color={color} style={styles.label}>
              {label}
            </Text>
            <View style={styles.meter}>
              <LevelMeter height={14} />
            </View>
          </View>
          <Text variant="label" color={caption ? 'text' : 'textMuted'} numberOfLines={lineCount}>
            {caption || hint}
          </Text>
        </View>
      </VoiceStateControl>
      <MicrophoneButton />
    </View>
  );
}

export function MicrophoneButton(): ReactNode {
  const isOn = useStore(useServices().voice.settings, ({ microphone }) => microphone);
  return (
    <IconButton
      label={isOn ? 'Turn off the microphone' : 'Turn on the microphone'}
      icon={Power}
      isActive={isOn}
      onPress={() => updateSettings({ microphone: !isOn })}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.panel,
  },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  tallText: { minHeight: 58 },
  stateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1, minWidth: 80 },
  meter: { flex: 1, maxWidth: 160, overflow: 'hidden' },
}));
