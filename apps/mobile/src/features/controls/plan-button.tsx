import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  ProgressRing,
  radius,
  Sheet,
  spacing,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import { useControls } from './use-controls.ts';

const STATUS_ICONS = {
  pending: { icon: Circle, color: 'textMuted', label: 'To do' },
  in_progress: { icon: CircleDot, color: 'accent', label: 'In progress' },
  completed: { icon: CircleCheck, color: 'success', label: 'Done' },
} as const;

/** The progress of the agent's plan and, unless `isCompact`, its current step. A press lists the steps. */
export function PlanButton({ isCompact }: { isCompact: boolean }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const steps = useControls()?.plan ?? [];
  if (steps.length === 0) {
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }

  const openSteps = steps.filter(({ status }) => status !== 'completed');
  const currentStep = openSteps.find(({ status }) => status === 'in_progress') ?? openSteps[0];
  const completedCount = steps.length - openSteps.length;
  const progress = `${completedCount}/${steps.length}`;
  const summary = currentStep?.text ?? 'All steps done';
  const color = currentStep ? 'accent' : 'success';
  return (
    <>
      <Touchable
        label={`Plan ${progress}, ${summary}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <ProgressRing value={completedCount / steps.length} color={color} size={14} />
        <Text variant="caption" color={color} isBold style={styles.progress}>
          {progress}
        </Text>
        {!isCompact && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
            {summary}
          </Text>
        )}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={`Plan ${progress}`} onClose={() => setIsSheetOpen(false)}>
          <View role="list" tabIndex={0} style={styles.steps}>
            {steps.map(({ text, status }, index) => (
              <View key={index} role="listitem" style={styles.step}>
                <Icon {...STATUS_ICONS[status]} size={22} />
                <Text
                  color={status === 'completed' ? 'textMuted' : 'text'}
                  isBold={status === 'in_progress'}
                  style={styles.text}
                >
                  {text}
                </Text>
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    maxWidth: 260,
    borderRadius: radius.inset,
    outlineOffset: -2,
  },
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  progress: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
