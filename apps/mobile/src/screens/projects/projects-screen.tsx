import { Redirect } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { Header, IconButton, Menu, Screen } from '../../design-system/index.ts';
import { useProjectMenuItems } from '../../features/projects/use-project-menu-items.ts';
import { openProject } from '../../navigation/navigation.ts';
import { useAppDestinations } from '../../navigation/use-app-destinations.ts';
import { useHosts } from '../../services/index.ts';
import { HostProjects } from './host-projects.tsx';

export function ProjectsScreen(): ReactNode {
  const hosts = useHosts();
  const destinations = useAppDestinations();
  const { inactiveItems } = useProjectMenuItems(openProject);
  if (hosts.length === 0) return <Redirect href="/pair" />;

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
      {hosts.map((host) => (
        <HostProjects key={host.id} host={host} />
      ))}
    </Screen>
  );
}
