import type { Task } from '@voice-coding/protocol';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  createStyles,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  Text,
  Touchable,
} from '../../design-system/index.ts';

interface TaskRowProps {
  task: Task;
  onToggle: () => void;
  onEdit: () => void;
  onSend: () => void;
}

export function TaskRow({ task, onToggle, onEdit, onSend }: TaskRowProps): ReactNode {
  const styles = useStyles();
  const isResolved = task.state === 'resolved';
  const resolutionLabel = task.resolution === null ? '' : `. Resolution: ${task.resolution}`;
  return (
    <Card role="group" aria-label={task.description} style={styles.card}>
      <Touchable
        role="checkbox"
        label="Resolved"
        aria-checked={isResolved}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          icon={isResolved ? CircleCheck : Circle}
          color={isResolved ? 'success' : 'textMuted'}
        />
      </Touchable>
      <Touchable
        label={`Edit task: ${task.description}${resolutionLabel}`}
        onPress={onEdit}
        style={styles.body}
      >
        <Text color={isResolved ? 'textSecondary' : 'text'} numberOfLines={6}>
          {task.description}
        </Text>
        {task.resolution !== null && (
          <View style={styles.resolution}>
            <Text variant="section" color="textMuted">
              Resolution
            </Text>
            <Text variant="label" numberOfLines={6}>
              {task.resolution}
            </Text>
          </View>
        )}
      </Touchable>
      <View style={styles.action}>
        {!isResolved && <IconButton label="Send to a session" icon={Send} onPress={onSend} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginBottom: spacing.sm,
    padding: spacing.xs,
  },
  checkbox: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  // The vertical padding centers the first line on the checkbox.
  body: {
    flex: 1,
    gap: spacing.sm,
    paddingVertical: 10,
    paddingRight: spacing.sm,
    borderRadius: radius.inset,
  },
  // The width stays without the button, so that a toggle rewraps no text and moves no row.
  action: { minWidth: MIN_TOUCH_SIZE },
  resolution: {
    gap: 2,
    padding: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: colors.background,
  },
}));
