import type { Host } from '@voice-coding/client';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Header, Screen } from '../../design-system/index.ts';
import { goBack, openProjects } from '../../navigation/navigation.ts';
import { ConnectionBanner } from './connection-banner.tsx';
import { ScreenState } from './screen-state.tsx';

interface UnavailableScreenProps {
  host: Host;
  subject: 'Project' | 'Session';
}

/** Replaces the screen of a project or session that is not in the host's stores. */
export function UnavailableScreen({ host, subject }: UnavailableScreenProps): ReactNode {
  const { sessions } = host.stores;
  const error = useStore(sessions.loadError);
  const isLoaded = useStore(
    sessions.unloadedProjectIds,
    (ids) => subject === 'Project' || ids.size === 0,
  );
  return (
    <Screen header={<Header title={subject} onBack={goBack} />}>
      <ConnectionBanner host={host} />
      <ScreenState
        host={host}
        query={{ isSuccess: isLoaded, error, refetch: host.reconnect }}
        empty={{
          icon: SearchX,
          title: `This ${subject.toLowerCase()} no longer exists`,
          action: { label: 'Go to projects', onPress: openProjects },
        }}
      />
    </Screen>
  );
}
