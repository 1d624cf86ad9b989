import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, spacing, Text, Touchable } from '../../design-system/index.ts';
import type { Group } from './group-messages.ts';
import { summarizeWork } from './summarize-work.ts';

interface GroupRowProps {
  group: Group;
  onToggle: (group: Group) => void;
}

export function GroupRow({ group, onToggle }: GroupRowProps): ReactNode {
  const { text, problemText } = summarizeWork(group);
  const actionText = group.isPartial ? `${text} and more` : text;
  return (
    <View role="article" aria-label="Work">
      <Touchable
        label={problemText ? `${actionText}, ${problemText}` : actionText}
        aria-expanded={group.isExpanded}
        onPress={() => onToggle(group)}
        style={styles.row}
      >
        <Icon icon={group.isExpanded ? ChevronDown : ChevronRight} color="textMuted" size={16} />
        <View style={styles.texts}>
          <Text variant="label" color="textMuted" style={styles.text}>
            {actionText}
          </Text>
          {problemText !== '' && (
            <Text variant="caption" color="danger" isBold style={styles.text}>
              {problemText}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.inset,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
