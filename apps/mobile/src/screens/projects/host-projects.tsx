import type { Host } from '@voice-coding/client';
import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Section, spacing } from '../../design-system/index.ts';
import { ConnectionBanner } from '../../features/connection/connection-banner.tsx';
import { ConnectionIndicator } from '../../features/connection/connection-indicator.tsx';
import { ScreenState } from '../../features/connection/screen-state.tsx';
import type { RowTracker } from '../../features/lists/row-tracker.ts';
import { ProjectRow } from '../../features/projects/project-row.tsx';
import { useAllProjects } from '../../features/projects/use-all-projects.ts';
import { OrphanedMessageBanner } from '../../features/prompts/orphaned-message-banner.tsx';
import type { ProjectKey } from '../../navigation/navigation.ts';

interface HostProjectsProps {
  host: Host;
  getRowProps: RowTracker['getRowProps'];
  onOpen: (key: ProjectKey) => void;
}

/** One host's active projects. */
export const HostProjects = memo(function HostProjects({
  host,
  getRowProps,
  onOpen,
}: HostProjectsProps): ReactNode {
  const { name, role } = useStore(host.record);
  const projects = useAllProjects().filter((entry) => entry.host === host);
  const activeProjects = projects.filter(({ project }) => project.active);

  const empty = {
    icon: FolderOpen,
    title: 'Open a project folder in the desktop app',
    message:
      projects.length > 0
        ? 'Or pick one of your inactive projects from the menu above.'
        : 'It appears here as soon as you do.',
    action:
      role === 'desktop'
        ? { label: 'Set up this desktop', onPress: () => router.push('/desktop') }
        : undefined,
  };

  return (
    <View style={styles.host}>
      <ConnectionBanner host={host} />
      <OrphanedMessageBanner host={host} />
      <Section title={name} accessory={<ConnectionIndicator host={host} />}>
        {activeProjects.length === 0 && <ScreenState host={host} empty={empty} />}
        {activeProjects.map((entry) => (
          <View key={entry.project.id} {...getRowProps(entry.project.id)}>
            <ProjectRow {...entry} onOpen={onOpen} />
          </View>
        ))}
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({ host: { gap: spacing.lg } });
