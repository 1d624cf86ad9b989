import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  applyOpacity,
  createStyles,
  Icon,
  radius,
  spacing,
  Text,
} from '../../design-system/index.ts';
import type { MessageOfKind } from './work-steps.ts';

export function Notice({ message }: { message: MessageOfKind<'notice'> }): ReactNode {
  const styles = useStyles();
  const { text, detail } = message;
  if (detail.answers) {
    return detail.answers.map(({ question, answer }, index) => (
      <View key={index} role="article" aria-label="Question" style={styles.question}>
        <View style={styles.questionIcon}>
          <Icon icon={MessageCircleQuestionMark} color="textMuted" size={16} />
        </View>
        <View style={styles.text}>
          <Text selectable variant="label" color="textMuted">
            {question}
          </Text>
          <Text selectable variant="label" color={answer === null ? 'textMuted' : 'text'} isBold>
            {answer ?? 'Not answered'}
          </Text>
        </View>
      </View>
    ));
  }
  return detail.level === 'error' ? (
    <View role="article" aria-label="Error" style={[styles.notice, styles.error]}>
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text selectable variant="label" style={styles.text}>
        {text}
      </Text>
    </View>
  ) : (
    <View role="article" aria-label="Notice" style={styles.notice}>
      <View style={styles.rule} />
      <Text variant="caption" color="textMuted" isCentered style={styles.text}>
        {text}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
  error: {
    alignItems: 'flex-start',
    padding: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: applyOpacity(colors.danger, 0.1),
  },
  question: { flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.sm },
  questionIcon: { paddingTop: 2 },
  text: { flexShrink: 1, minWidth: 0 },
  rule: { flexGrow: 1, minWidth: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
}));
