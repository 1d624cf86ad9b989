import type { UseQueryResult } from '@tanstack/react-query';
import type { Agent } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  ErrorState,
  LoadingState,
  RadioList,
  spacing,
  Text,
} from '../../design-system/index.ts';
import { getErrorText } from '../../services/index.ts';

interface AgentPickerProps {
  agentList: UseQueryResult<{ agents: Agent[] }>;
  agentId: string | undefined;
  onChange: (agentId: string) => void;
}

export function AgentPicker({ agentList, agentId, onChange }: AgentPickerProps): ReactNode {
  const { data, error, refetch } = agentList;
  if (!data && error)
    return <ErrorState message={getErrorText(error)} onRetry={() => void refetch()} />;
  if (!data) return <LoadingState label="Looking for agents…" />;

  const options = data.agents
    .filter(({ isInstalled }) => isInstalled)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) {
    const instructions = data.agents.flatMap(({ name, installCommand }) =>
      installCommand ? `${name}: ${installCommand}` : [],
    );
    return (
      <Banner
        tone="warning"
        message="Install a coding agent on your desktop first."
        detail={instructions.join('\n')}
        actions={[{ label: 'Check again', onPress: () => void refetch() }]}
      />
    );
  }
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary" isBold>
        Agent
      </Text>
      <RadioList label="Agent" options={options} value={agentId} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
