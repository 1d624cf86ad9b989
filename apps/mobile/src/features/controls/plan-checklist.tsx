import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, Icon, spacing, Text, Touchable } from '../../design-system/index.ts';
import { useControls } from './use-controls.ts';

const STATUS_ICONS = {
  pending: { icon: Circle, color: 'textMuted', label: 'To do' },
  in_progress: { icon: CircleDot, color: 'accent', label: 'In progress' },
  completed: { icon: CircleCheck, color: 'success', label: 'Done' },
} as const;

/** One line with the current step, which expands to the agent's whole plan. */
export function PlanChecklist(): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const steps = useControls()?.plan ?? [];
  if (steps.length === 0) return null;

  const openSteps = steps.filter(({ status }) => status !== 'completed');
  const currentStep = openSteps.find(({ status }) => status === 'in_progress') ?? openSteps[0];
  const progress = `Plan ${steps.length - openSteps.length}/${steps.length}`;
  const summary = currentStep?.text ?? 'All steps done';
  return (
    <View role="group" aria-label="Plan" style={styles.plan}>
      <Touchable
        label={`${progress}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Text variant="section" color={currentStep ? 'accent' : 'success'}>
          {progress}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.text}>
          {!isExpanded && summary}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={16} />
      </Touchable>
      {isExpanded && (
        <ScrollView tabIndex={0} nestedScrollEnabled style={styles.scroller}>
          <View role="list" style={styles.steps}>
            {steps.map(({ text, status }, index) => (
              <View key={index} role="listitem" style={styles.step}>
                <Icon {...STATUS_ICONS[status]} size={18} />
                <Text
                  variant="label"
                  color={status === 'completed' ? 'textMuted' : 'text'}
                  isBold={status === 'in_progress'}
                  style={styles.text}
                >
                  {text}
                </Text>
              </View>
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plan: { flexShrink: 1, borderBottomWidth: 1, borderColor: colors.border },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    outlineOffset: -2,
  },
  scroller: { maxHeight: 200 },
  steps: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  step: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));
