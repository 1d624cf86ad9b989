import type { Host } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { Section, Switch } from '../../design-system/index.ts';
import { useCommand, useCommandQuery } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';

export function PowerSection({ host }: { host: Host }): ReactNode {
  const query = useCommandQuery(host, 'desktop.getSettings', {});
  const update = useCommand(host, 'desktop.setSettings', { onSuccess: () => query.refetch() });
  return (
    <Section title="Power">
      {query.isSuccess ? (
        <Switch
          label="Keep this computer awake"
          description="While an agent works and, on mains power, while a phone is paired. The display can still turn off."
          value={query.data.keepAwake}
          onChange={(keepAwake) => update.mutate({ keepAwake })}
        />
      ) : (
        <ScreenState host={host} query={query} isInline />
      )}
    </Section>
  );
}
