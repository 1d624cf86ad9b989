import type { MessageHistory } from '@voice-coding/client';
import type { Message, MessageDetail } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { useCommand, useSessionScope, useThrottledStore } from '../../services/index.ts';
import { ApprovalBubble } from '../approvals/approval-bubble.tsx';
import { AgentBubble } from './agent-bubble.tsx';
import { Notice } from './notice.tsx';
import { ToolLine } from './tool-line.tsx';
import { UserBubble, type DeliveryStatus } from './user-bubble.tsx';

interface MessageRowProps {
  history: MessageHistory;
  position: number;
}

/** Subscribes to one message, so that a streamed chunk renders only this row. */
export function MessageRow({ history, position }: MessageRowProps): ReactNode {
  const message = useThrottledStore(
    history.store,
    ({ messages }) => messages[position - (messages[0]?.position ?? 0)],
  );
  if (!message) return null;
  const { sessionId, text, detail } = message;
  switch (detail.kind) {
    case 'prompt':
      return <PromptBubble message={message} detail={detail} />;
    case 'reply':
      return /\S/.test(text) && <AgentBubble text={text} isStreaming={!detail.isComplete} />;
    case 'toolCall':
      return <ToolLine sessionId={sessionId} messageId={message.id} title={text} call={detail} />;
    case 'approval':
      return <ApprovalBubble {...detail} title={text} />;
    case 'notice':
      return <Notice text={text} level={detail.level} />;
  }
}

interface PromptBubbleProps {
  message: Message;
  detail: Extract<MessageDetail, { kind: 'prompt' }>;
}

function PromptBubble({ message, detail }: PromptBubbleProps): ReactNode {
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
