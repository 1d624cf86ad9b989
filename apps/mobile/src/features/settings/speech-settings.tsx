import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@voice-coding/voice';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  createStyles,
  IconButton,
  radius,
  Section,
  SegmentedControl,
  spacing,
  Switch,
  Text,
} from '../../design-system/index.ts';
import { settingsStore, updateSettings } from '../../services/settings-store.ts';

const SPEECH_RATE_STEP = 0.1;

const SENSITIVITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const;

export function SpeechSettings(): ReactNode {
  const styles = useStyles();
  const { vadSensitivity, speechRate, summaries, chime } = useStore(settingsStore);

  function changeSpeechRate(difference: number): void {
    updateSettings({ speechRate: Number((speechRate + difference).toFixed(1)) });
  }

  return (
    <>
      <Section title="Listening and speaking">
        <View style={styles.row}>
          <View style={styles.cell}>
            <Text isBold>Voice sensitivity</Text>
            <Text variant="label" color="textMuted">
              Low suits a noisy street, high a quiet voice.
            </Text>
          </View>
          <SegmentedControl
            label="Voice sensitivity"
            options={SENSITIVITY_OPTIONS}
            value={vadSensitivity}
            onChange={(value) => updateSettings({ vadSensitivity: value })}
            style={styles.cell}
          />
        </View>
        <View role="group" aria-label="Speech rate" style={styles.row}>
          <Text isBold>Speech rate</Text>
          <View style={styles.stepper}>
            <IconButton
              label="Slower"
              isRepeatable
              icon={Minus}
              disabled={speechRate <= MIN_SPEECH_RATE}
              onPress={() => changeSpeechRate(-SPEECH_RATE_STEP)}
            />
            <Text aria-live="polite" variant="code" isBold>
              {speechRate.toFixed(1)}×
            </Text>
            <IconButton
              label="Faster"
              isRepeatable
              icon={Plus}
              disabled={speechRate >= MAX_SPEECH_RATE}
              onPress={() => changeSpeechRate(SPEECH_RATE_STEP)}
            />
          </View>
        </View>
      </Section>
      <Section title="When another session finishes">
        <Switch
          label="Chime"
          value={chime}
          onChange={(value) => updateSettings({ chime: value })}
        />
        <Switch
          label="Spoken summaries"
          description="Up to two sentences on what the agent did."
          value={summaries}
          onChange={(value) => updateSettings({ summaries: value })}
        />
      </Section>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.inset,
  },
}));
