import type { Host } from '@voice-coding/client';
import type { Project } from '@voice-coding/protocol';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Menu, radius, spacing, Text, Touchable } from '../../design-system/index.ts';
import { switchProject } from '../../navigation/navigation.ts';
import { useCommand } from '../../services/index.ts';
import { useProjectMenuItems } from './use-project-menu-items.ts';

interface ProjectSwitcherProps {
  host: Host;
  project: Project;
}

/** The project's name as a header menu that leads to every other project. */
export function ProjectSwitcher({ host, project }: ProjectSwitcherProps): ReactNode {
  const { activeItems, inactiveItems } = useProjectMenuItems(switchProject, project.id);
  const setActive = useCommand(host, 'project.setActive');
  const activationItem = {
    label: project.active ? 'Mark as inactive' : 'Mark as active',
    icon: project.active ? Archive : ArchiveRestore,
    onSelect: () => setActive.mutate({ projectId: project.id, active: !project.active }),
  };
  return (
    <Menu
      label="Switch project"
      items={[...activeItems, ...inactiveItems, activationItem]}
      renderTrigger={(openMenu) => (
        <Touchable
          label={`Switch project, ${project.name}`}
          onPress={openMenu}
          style={styles.trigger}
        >
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.name}>
            {project.name}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.inset,
  },
  name: { flexShrink: 1 },
});
