import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { createLazyComponent, EmptyState, Header, Screen } from '../design-system/index.ts';
import { goBack } from '../navigation/navigation.ts';
import { useDesktopHost } from '../services/index.ts';

const DesktopSections = createLazyComponent(() =>
  import('../features/desktop/desktop-sections.tsx').then((module) => module.DesktopSections),
);

export function DesktopScreen(): ReactNode {
  const host = useDesktopHost();
  return (
    <Screen
      header={<Header title="Desktop" subtitle={host?.record.getState().name} onBack={goBack} />}
    >
      {host ? (
        <DesktopSections host={host} />
      ) : (
        <EmptyState
          icon={Monitor}
          title="Only in the desktop window"
          message="To open it, run “npm start” on your desktop."
        />
      )}
    </Screen>
  );
}
