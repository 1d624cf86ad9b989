import { Redirect, useIsFocused } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Header, IconButton, Menu, Screen, spacing } from '../../design-system/index.ts';
import { ListContainer } from '../../features/lists/list-container.tsx';
import { useStableList } from '../../features/lists/use-stable-list.ts';
import { useProjectMenuItems } from '../../features/projects/use-project-menu-items.ts';
import type { SessionEntry } from '../../features/sessions/session-entries.ts';
import { useAttentionEntries } from '../../features/sessions/use-session-entries.ts';
import { selectTab } from '../../navigation/layout-store.ts';
import { openProject, openSession, type ProjectKey } from '../../navigation/navigation.ts';
import { useAppDestinations } from '../../navigation/use-app-destinations.ts';
import { useHosts } from '../../services/index.ts';
import { AttentionSection } from './attention-section.tsx';
import { HostProjects } from './host-projects.tsx';

const ATTENTION_GROUPS = ['blocked', 'unread'] as const;

export function ProjectsScreen(): ReactNode {
  const hosts = useHosts();
  const destinations = useAppDestinations();
  const { inactiveItems } = useProjectMenuItems(openProject);
  const {
    items: entries,
    containerProps,
    getRowProps,
    isPressStale,
  } = useStableList(useAttentionEntries(useIsFocused()));
  const showProject = useCallback(
    (key: ProjectKey) => {
      if (!isPressStale()) openProject(key);
    },
    [isPressStale],
  );
  if (hosts.length === 0) return <Redirect href="/pair" />;

  function showSession({ host, session }: SessionEntry): void {
    if (isPressStale()) return;
    selectTab(session.id, 'chat');
    openSession({ hostId: host.id, sessionId: session.id });
  }

  const actions = (
    <>
      {inactiveItems.length > 0 && (
        <Menu label="Inactive projects" icon={Archive} items={inactiveItems} />
      )}
      {destinations.map(({ label, icon, onSelect }) => (
        <IconButton key={label} label={label} icon={icon} onPress={onSelect} />
      ))}
    </>
  );
  return (
    <Screen header={<Header title="Projects" actions={actions} />}>
      <ListContainer {...containerProps} style={styles.sections}>
        {ATTENTION_GROUPS.map((group) => (
          <AttentionSection
            key={group}
            group={group}
            entries={entries}
            getRowProps={getRowProps}
            onOpen={showSession}
          />
        ))}
        {hosts.map((host) => (
          <HostProjects key={host.id} host={host} getRowProps={getRowProps} onOpen={showProject} />
        ))}
      </ListContainer>
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.xl } });
