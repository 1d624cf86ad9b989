import type { Host } from '@voice-coding/client';
import type { AgentConversation } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { Banner, formatTimestamp, RadioList } from '../../design-system/index.ts';
import { useCommandQuery, useServices } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';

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
  const query = useCommandQuery(host, 'session.listConversations', {
    projectId,
    agentId,
  });
  if (!query.isSuccess)
    return <ScreenState host={host} query={query} loadingLabel="Looking for conversations…" />;
  const { data } = query;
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
