import type { Host } from '@voice-coding/client';
import type { AgentConversation } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import {
  Banner,
  ErrorState,
  formatTimestamp,
  LoadingState,
  RadioList,
} from '../../design-system/index.ts';
import { getErrorText, useCommandQuery, useServices } from '../../services/index.ts';

interface ConversationPickerProps {
  host: Host;
  projectId: string;
  agentId: string;
  conversationId: string | undefined;
  onChange: (conversation: AgentConversation | undefined) => void;
}

export function ConversationPicker({
  host,
  projectId,
  agentId,
  conversationId,
  onChange,
}: ConversationPickerProps): ReactNode {
  const { clock } = useServices();
  const { data, error, refetch } = useCommandQuery(host, 'session.listConversations', {
    projectId,
    agentId,
  });
  if (error) return <ErrorState message={getErrorText(error)} onRetry={() => void refetch()} />;
  if (!data) return <LoadingState label="Looking for conversations…" />;
  if (data.conversations.length === 0) {
    return <Banner message="This agent has no earlier conversations in this project." />;
  }
  return (
    <RadioList
      label="Conversation"
      options={data.conversations.map(({ id, title, updatedAt }) => ({
        value: id,
        label: title,
        description: updatedAt === null ? undefined : formatTimestamp(updatedAt, clock.now()),
      }))}
      value={conversationId}
      onChange={(value) => onChange(data.conversations.find(({ id }) => id === value))}
    />
  );
}
