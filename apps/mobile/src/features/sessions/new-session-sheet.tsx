import type { Host } from '@voice-coding/client';
import {
  MAX_LABEL_LENGTH,
  MAX_SETUP_COMMAND_LENGTH,
  type AgentConversation,
  type Session,
} from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  Card,
  Divider,
  FormSheet,
  Switch,
  TextField,
} from '../../design-system/index.ts';
import { getErrorText, useCommandQuery, useFormCommand, useItems } from '../../services/index.ts';
import { AgentPicker } from './agent-picker.tsx';
import { ConversationPicker } from './conversation-picker.tsx';
import { getLabelError, LabelField } from './label-field.tsx';

interface NewSessionSheetProps {
  host: Host;
  projectId: string;
  onCreated: (session: Session) => void;
  onClose: () => void;
}

export function NewSessionSheet({
  host,
  projectId,
  onCreated,
  onClose,
}: NewSessionSheetProps): ReactNode {
  const [typedLabel, setTypedLabel] = useState<string>();
  const [selectedAgentId, setSelectedAgentId] = useState<string>();
  // An agent's conversations belong to a directory, so a continued one cannot move to a worktree.
  const [origin, setOrigin] = useState<'project' | 'worktree' | 'conversation'>('project');
  const [selectedConversation, setSelectedConversation] = useState<AgentConversation>();
  const [typedSetupCommand, setTypedSetupCommand] = useState<string>();
  const [isValidated, setIsValidated] = useState(false);

  const agentList = useCommandQuery(host, 'agent.list', {});
  const useWorktree = origin === 'worktree';
  const setup = useCommandQuery(host, 'worktree.getSetup', { projectId }, { gcTime: 0 });
  const setupCommand = typedSetupCommand ?? setup.data?.command ?? '';
  const latestSession = useItems(
    host.stores.sessions,
    (session) => session.projectId === projectId,
  ).at(-1);
  const agents = agentList.data?.agents.filter(({ isInstalled }) => isInstalled) ?? [];
  const latestAgent = agents.find(({ id }) => id === latestSession?.agentId);
  const agentId = selectedAgentId ?? latestAgent?.id ?? agentList.data?.defaultAgentId;
  const conversation = origin === 'conversation' ? selectedConversation : undefined;
  const label = typedLabel ?? conversation?.title.slice(0, MAX_LABEL_LENGTH) ?? '';
  const isConversationMissing = origin === 'conversation' && !conversation;

  // The form shows the error.
  const creation = useFormCommand(host, 'session.create', { onError: () => undefined });

  function submitForm(): void {
    setIsValidated(true);
    if (getLabelError(label) !== null || isConversationMissing) return;
    if (useWorktree && setupCommand.length > MAX_SETUP_COMMAND_LENGTH) return;
    // An empty field that only shows the lack of a suggestion confirms nothing.
    const isSetupChosen = useWorktree && (typedSetupCommand !== undefined || setupCommand !== '');
    creation.mutate(
      {
        projectId,
        label,
        agentId,
        useWorktree,
        setupCommand: isSetupChosen ? setupCommand : undefined,
        conversationId: conversation?.id,
      },
      { onSuccess: ({ session }) => onCreated(session) },
    );
  }

  function changeAgent(nextAgentId: string): void {
    setSelectedAgentId(nextAgentId);
    setSelectedConversation(undefined);
  }

  const footer = (
    <>
      {creation.error && <Banner tone="danger" message={getErrorText(creation.error)} />}
      {isValidated && isConversationMissing && (
        <Banner tone="danger" message="Choose the conversation to continue." />
      )}
      <Button
        label={useWorktree && setupCommand.trim() !== '' ? 'Create and run set-up' : 'Create'}
        variant="primary"
        isLoading={creation.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormSheet
      title="New session"
      onClose={onClose}
      hasUnsavedInput={Boolean(typedLabel ?? typedSetupCommand) && !creation.isPending}
      footer={footer}
    >
      <LabelField
        value={label}
        isValidated={isValidated}
        onChange={setTypedLabel}
        onSubmit={submitForm}
      />
      <AgentPicker host={host} agentList={agentList} agentId={agentId} onChange={changeAgent} />
      <Card>
        <Switch
          label="Own git worktree"
          description="Works on a separate branch and folder."
          value={origin === 'worktree'}
          onChange={(isOn) => setOrigin(isOn ? 'worktree' : 'project')}
        />
        <Divider />
        <Switch
          label="Continue a desk conversation"
          description="Picks up one from the agent’s own CLI."
          value={origin === 'conversation'}
          onChange={(isOn) => setOrigin(isOn ? 'conversation' : 'project')}
        />
      </Card>
      {useWorktree && (
        <TextField
          label="Set-up command"
          hint="Runs in each new worktree of this project, in a terminal. Leave it empty to run nothing."
          isCode
          maxLength={MAX_SETUP_COMMAND_LENGTH}
          value={setupCommand}
          onChangeText={setTypedSetupCommand}
        />
      )}
      {origin === 'conversation' && agentId !== undefined && (
        <ConversationPicker
          host={host}
          projectId={projectId}
          agentId={agentId}
          conversationId={conversation?.id}
          onChange={setSelectedConversation}
        />
      )}
    </FormSheet>
  );
}
