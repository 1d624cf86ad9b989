import type { Host } from '@voice-coding/client';
import { Redirect, useLocalSearchParams } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, Screen, spacing, useIsWideWindow } from '../../design-system/index.ts';
import { ConnectionBanner } from '../../features/connection/connection-banner.tsx';
import { UnavailableScreen } from '../../features/connection/unavailable-screen.tsx';
import { usePreloadMarkdownParser } from '../../features/messages/use-preload-markdown-parser.ts';
import { OrphanedMessageBanner } from '../../features/prompts/orphaned-message-banner.tsx';
import { useHost } from '../../services/index.ts';
import { SessionsSidebar } from './sessions-sidebar.tsx';

export function SessionsScreen(): ReactNode {
  usePreloadMarkdownParser();
  const { hostId, projectId } = useLocalSearchParams<{ hostId: string; projectId: string }>();
  const host = useHost(hostId);
  return host ? <ProjectSessions host={host} projectId={projectId} /> : <Redirect href="/" />;
}

function ProjectSessions({ host, projectId }: { host: Host; projectId: string }): ReactNode {
  const project = useStore(host.stores.projects, (projects) => projects.get(projectId));
  const isWideWindow = useIsWideWindow();
  if (!project) return <UnavailableScreen host={host} subject="Project" />;

  const banner = (
    <>
      <ConnectionBanner host={host} style={styles.banner} />
      <OrphanedMessageBanner host={host} style={styles.banner} />
    </>
  );
  return (
    <Screen layout="full">
      <View style={styles.row}>
        <SessionsSidebar
          host={host}
          project={project}
          isDocked={isWideWindow}
          banner={!isWideWindow && banner}
        />
        {isWideWindow && (
          <View style={styles.detail}>
            {banner}
            <EmptyState
              icon={AudioLines}
              title="Choose a session, or start a new one"
              message="Each session is its own conversation with a coding agent."
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  detail: { flex: 1 },
  banner: { margin: spacing.sm },
});
