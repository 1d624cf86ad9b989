import type { Host } from '@voice-coding/client';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState, Header, LoadingState, Screen } from '../../design-system/index.ts';
import { goBack, openProjects } from '../../navigation/navigation.ts';
import { useIsConnected } from '../../services/index.ts';
import { ConnectionBanner } from './connection-banner.tsx';

interface UnavailableScreenProps {
  host: Host;
  subject: 'Project' | 'Session';
}

/** Replaces the screen of a project or session that is not in the host's stores. */
export function UnavailableScreen({ host, subject }: UnavailableScreenProps): ReactNode {
  const isConnected = useIsConnected(host);
  return (
    <Screen header={<Header title={subject} onBack={goBack} />}>
      <ConnectionBanner host={host} />
      {isConnected ? (
        <EmptyState
          icon={SearchX}
          title={`This ${subject.toLowerCase()} no longer exists`}
          action={{ label: 'Go to projects', onPress: openProjects }}
        />
      ) : (
        <LoadingState label="Waiting for your desktop…" />
      )}
    </Screen>
  );
}
