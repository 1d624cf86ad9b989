import type { Host } from '@voice-coding/client';
import type { Project } from '@voice-coding/protocol';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ConfirmDialog,
  ListRow,
  Menu,
  Section,
  StatusIndicator,
  Text,
  type MenuItem,
} from '../../design-system/index.ts';
import { useCommand, useItems } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { useDesktopSheet } from './desktop-navigation.ts';
import { DirectoryPicker } from './directory-picker.tsx';

const NO_PROJECTS = {
  icon: Folder,
  title: 'No projects',
  message: 'Open a folder to work on it from every paired device.',
};

export function ProjectsSection({ host }: { host: Host }): ReactNode {
  const projects = useItems(host.stores.projects);
  const sheet = useDesktopSheet('project');
  const openButton = (
    <Button label="Open project folder" icon={FolderOpen} isCompact onPress={sheet.open} />
  );
  return (
    <>
      <Section title="Project folders" accessory={openButton}>
        {projects.length === 0 && <ScreenState host={host} empty={NO_PROJECTS} />}
        {projects.map((project) => (
          <ProjectRow key={project.id} host={host} project={project} />
        ))}
      </Section>
      {sheet.isOpen && <DirectoryPicker host={host} onClose={sheet.close} />}
    </>
  );
}

function ProjectRow({ host, project }: { host: Host; project: Project }): ReactNode {
  const { id: projectId, name, path, active } = project;
  const [isConfirming, setIsConfirming] = useState(false);
  const activation = useCommand(host, 'project.setActive');
  const removal = useCommand(host, 'project.remove');
  const menuItems: MenuItem[] = [
    {
      label: active ? 'Make inactive' : 'Make active',
      icon: active ? Archive : ArchiveRestore,
      onSelect: () => activation.mutate({ projectId, active: !active }),
    },
    { label: 'Remove', icon: FolderX, isDestructive: true, onSelect: () => setIsConfirming(true) },
  ];
  return (
    <>
      <ListRow
        icon={Folder}
        title={name}
        subtitle={
          <>
            <Text variant="code" color="textMuted">
              {path}
            </Text>
            <StatusIndicator
              label={active ? 'Active' : 'Inactive'}
              color={active ? 'success' : 'textMuted'}
            />
          </>
        }
        actions={<Menu label={`Actions for ${name}`} items={menuItems} />}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${name}?`}
          message="Its sessions and tasks are deleted on every device. The folder stays on disk."
          confirmLabel="Remove"
          isDestructive
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate({ projectId })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
