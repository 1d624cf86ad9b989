import type { Host } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { ErrorState, Section, Switch } from '../../design-system/index.ts';
import { getErrorText, useCommand, useCommandQuery } from '../../services/index.ts';

export function PowerSection({ host }: { host: Host }): ReactNode {
  const { data: settings, error, refetch } = useCommandQuery(host, 'desktop.getSettings', {});
  const update = useCommand(host, 'desktop.setSettings', { onSuccess: () => refetch() });
  return (
    <Section title="Power">
      {error ? (
        <ErrorState message={getErrorText(error)} onRetry={() => void refetch()} />
      ) : (
        <Switch
          label="Keep this computer awake"
          description="While an agent works and, on mains power, while a phone is paired. The display can still turn off."
          value={settings?.keepAwake ?? false}
          disabled={!settings}
          onChange={(keepAwake) => update.mutate({ keepAwake })}
        />
      )}
    </Section>
  );
}
