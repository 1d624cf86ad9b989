import { sendMessage } from '@voice-coding/client';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  createStyles,
  FormSheet,
  radius,
  showToast,
  spacing,
  Text,
  TextField,
} from '../../design-system/index.ts';
import { useDraft, useSessionScope } from '../../services/index.ts';
import { CodeLine, type SourceLine } from '../../views/code/code-line.tsx';
import { describeOutboxRefusal } from '../prompts/describe-refusal.ts';
import { formatLineComment, getLineQuote } from './format-line-comment.ts';

interface LineCommentSheetProps {
  line: SourceLine;
  onClose: () => void;
}

export function LineCommentSheet({ line, onClose }: LineCommentSheetProps): ReactNode {
  const styles = useStyles();
  const { host, sessionId } = useSessionScope();
  const [comment = '', setComment] = useDraft<string>(host, {
    sessionId,
    name: `comment/${line.path}:${line.lineNumber}`,
  });
  const [error, setError] = useState<string | null>(null);
  const hasComment = comment.trim() !== '';

  function sendComment(): void {
    const result = sendMessage(host, { sessionId, text: formatLineComment(line, comment) });
    if (result.ok) {
      showToast('Comment added to the chat', 'success');
      setComment(undefined);
      onClose();
    } else setError(describeOutboxRefusal(result.reason));
  }

  return (
    <FormSheet
      title={`Comment on line ${line.lineNumber}`}
      hasUnsavedInput={hasComment}
      footer={
        <Button
          label="Send to agent"
          variant="primary"
          disabled={!hasComment}
          onPress={sendComment}
        />
      }
      onDiscard={() => setComment(undefined)}
      onClose={onClose}
    >
      <View style={styles.quote}>
        <Text variant="code" color="textSecondary" style={styles.path}>
          {line.path}
        </Text>
        <CodeLine {...line} text={getLineQuote(line)} digitCount={1} />
      </View>
      <TextField
        label="Comment"
        multiline
        autoFocus
        value={comment}
        onChangeText={setComment}
        error={error}
      />
    </FormSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
  },
  path: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
}));
