import type { Host } from '@voice-coding/client';
import type { Agent } from '@voice-coding/protocol';
import Bot from 'lucide-react-native/icons/bot';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import {
  Button,
  ErrorState,
  ListRow,
  LoadingState,
  Section,
  StatusIndicator,
  Text,
} from '../../design-system/index.ts';
import { getErrorText, useCommandQuery } from '../../services/index.ts';

export function AgentsSection({ host }: { host: Host }): ReactNode {
  const { data, error, isPending, isRefetching, refetch } = useCommandQuery(host, 'agent.list', {});
  const refreshButton = (
    <Button
      label="Check again"
      icon={RefreshCw}
      isCompact
      isLoading={isRefetching}
      onPress={() => void refetch()}
    />
  );
  return (
    <Section title="Agents" accessory={refreshButton}>
      {isPending && <LoadingState label="Looking for agents" />}
      {error && <ErrorState message={getErrorText(error)} />}
      {data?.agents.map((agent) => (
        <AgentRow key={agent.id} agent={agent} />
      ))}
    </Section>
  );
}

function AgentRow({ agent }: { agent: Agent }): ReactNode {
  const { name, isInstalled, hasCli, signInCommand } = agent;
  // A bundled agent runs without its command-line tool, but signing in needs that tool.
  const installCommand = hasCli ? null : agent.installCommand;
  const installedLabel = installCommand ? 'Built in' : 'Found';
  return (
    <ListRow
      icon={Bot}
      title={name}
      subtitle={
        <>
          <StatusIndicator
            label={isInstalled ? installedLabel : 'Not found'}
            color={isInstalled ? 'success' : 'textMuted'}
          />
          {installCommand && (
            <SetupStep
              label={isInstalled ? 'Install its tool' : 'Install'}
              command={installCommand}
            />
          )}
          {signInCommand && <SetupStep label="Sign in" command={signInCommand} />}
        </>
      }
    />
  );
}

function SetupStep({ label, command }: { label: string; command: string }): ReactNode {
  return (
    <Text variant="label" color="textMuted">
      {label}:{' '}
      <Text variant="code" color="textSecondary" selectable>
        {command}
      </Text>
    </Text>
  );
}
