import type { UseQueryResult } from '@tanstack/react-query';
import type { Host } from '@voice-coding/client';
import type { Agent } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, RadioList, spacing, Text } from '../../design-system/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';

interface AgentPickerProps {
  host: Host;
  agentList: UseQueryResult<{ agents: Agent[] }>;
  agentId: string | undefined;
  onChange: (agentId: string) => void;
}

export function AgentPicker({ host, agentList, agentId, onChange }: AgentPickerProps): ReactNode {
  const { data, refetch } = agentList;
  if (!data)
    return <ScreenState host={host} query={agentList} loadingLabel="Looking for agents…" />;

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
