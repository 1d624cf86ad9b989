import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../design-system/index.ts';
import { useCommand, useSessionScope } from '../../services/index.ts';
import { matchText } from '../../views/markdown/find-match.ts';
import { AgentReply } from './agent-reply.tsx';
import { Notice } from './notice.tsx';
import { SearchMatch, type SearchFocus } from './search-match.tsx';
import { ApprovalRow, ToolRow, type StepRowProps } from './tool-row.tsx';
import { UserBubble, type DeliveryStatus } from './user-bubble.tsx';
import { hasKind, type MessageOfKind } from './work-steps.ts';

interface MessageRowProps extends StepRowProps {
  /** It belongs to the group above it. */
  isNested: boolean;
  focus: SearchFocus | undefined;
}

export const MessageRow = memo(function MessageRow({
  isNested,
  focus,
  ...step
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { message } = step;
  return (
    <View style={isNested && styles.nested}>
      {hasKind(message, 'reply') ? (
        <AgentReply message={message} focus={focus} />
      ) : focus ? (
        <SearchMatch focus={focus} {...matchText(message.text, focus.terms)}>
          <PlainMessage {...step} />
        </SearchMatch>
      ) : (
        <PlainMessage {...step} />
      )}
    </View>
  );
});

/** Any message but a reply. Its text is not Markdown. */
function PlainMessage(props: StepRowProps): ReactNode {
  const { message, approval } = props;
  if (hasKind(message, 'prompt')) return <PromptBubble message={message} />;
  if (hasKind(message, 'toolCall')) return <ToolRow {...props} message={message} />;
  if (hasKind(message, 'notice')) return <Notice message={message} />;
  return approval && <ApprovalRow {...props} approval={approval} />;
}

function PromptBubble({ message }: { message: MessageOfKind<'prompt'> }): ReactNode {
  const { detail } = message;
  const { host, sessionId } = useSessionScope();
  const retry = useCommand(host, 'prompt.retry');
  const retryPrompt = (): void => retry.mutate({ sessionId, messageId: message.id });
  const interruptedStatus: DeliveryStatus = {
    label: 'Interrupted',
    color: 'warning',
    actions: retry.isPending ? [] : [{ label: 'Retry', onPress: retryPrompt }],
  };
  return (
    <UserBubble
      messageId={message.id}
      text={message.text}
      isSpoken={message.spoken}
      attachments={detail.attachments}
      status={detail.isInterrupted ? interruptedStatus : undefined}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The rule descends from the center of the group's chevron.
  nested: {
    marginLeft: spacing.sm - 1,
    paddingLeft: spacing.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
