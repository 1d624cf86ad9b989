import type { Host } from '@voice-coding/client';
import type { Agent } from '@voice-coding/protocol';
import Bot from 'lucide-react-native/icons/bot';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Button, ListRow, Section, StatusIndicator, Text } from '../../design-system/index.ts';
import { useCommandQuery } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';

export function AgentsSection({ host }: { host: Host }): ReactNode {
  const query = useCommandQuery(host, 'agent.list', {});
  const refreshButton = (
    <Button
      label="Check again"
      icon={RefreshCw}
      isCompact
      isLoading={query.isRefetching}
      onPress={() => void query.refetch()}
    />
  );
  return (
    <Section title="Agents" accessory={refreshButton}>
      {query.isSuccess ? (
        query.data.agents.map((agent) => <AgentRow key={agent.id} agent={agent} />)
      ) : (
        <ScreenState host={host} query={query} loadingLabel="Looking for agents…" />
      )}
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
