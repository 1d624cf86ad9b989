import type { MenuItem } from '../../design-system/index.ts';
import type { ProjectKey } from '../../navigation/navigation.ts';
import { useHosts } from '../../services/index.ts';
import { useAllProjects, type HostProject } from './use-all-projects.ts';

/** Returns one menu item per project of every host. */
export function useProjectMenuItems(
  onSelect: (key: ProjectKey) => void,
  selectedProjectId?: string,
): Record<'activeItems' | 'inactiveItems', MenuItem[]> {
  const projects = useAllProjects();
  const hasSeveralHosts = useHosts().length > 1;

  function createMenuItem({ host, project }: HostProject): MenuItem {
    return {
      label: project.name,
      description: hasSeveralHosts ? host.record.getState().name : undefined,
      group: project.active ? 'Active projects' : 'Inactive projects',
      isSelected: project.id === selectedProjectId,
      onSelect: () => onSelect({ hostId: host.id, projectId: project.id }),
    };
  }

  return {
    activeItems: projects.filter(({ project }) => project.active).map(createMenuItem),
    inactiveItems: projects.filter(({ project }) => !project.active).map(createMenuItem),
  };
}
