import type { Host } from '@voice-coding/client';
import type { Project, Session } from '@voice-coding/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  createStyles,
  Header,
  IconButton,
  Menu,
  spacing,
} from '../../design-system/index.ts';
import { ProjectSwitcher } from '../../features/projects/project-switcher.tsx';
import { NewSessionSheet } from '../../features/sessions/new-session-sheet.tsx';
import { SessionList } from '../../features/sessions/session-list.tsx';
import { openProjects, openSession, openTasks } from '../../navigation/navigation.ts';
import { useAppDestinations } from '../../navigation/use-app-destinations.ts';

export const SIDEBAR_WIDTH = 296;

interface SessionsSidebarProps {
  host: Host;
  project: Project;
  selectedSessionId?: string;
  /** Stands beside other content at a fixed width, instead of filling its parent. */
  isDocked: boolean;
  banner?: ReactNode;
  onSessionOpened?: () => void;
}

export function SessionsSidebar({
  host,
  project,
  selectedSessionId,
  isDocked,
  banner,
  onSessionOpened,
}: SessionsSidebarProps): ReactNode {
  const styles = useStyles();
  const destinations = useAppDestinations();
  const [isCreating, setIsCreating] = useState(false);
  const showSession = useCallback(
    (session: Session) => {
      setIsCreating(false);
      openSession({ hostId: host.id, sessionId: session.id });
      onSessionOpened?.();
    },
    [host.id, onSessionOpened],
  );

  return (
    <View role="navigation" aria-label="Sessions" style={isDocked ? styles.docked : styles.fill}>
      <Header
        leading={<IconButton label="Projects" icon={ChevronLeft} onPress={openProjects} />}
        title={<ProjectSwitcher host={host} project={project} />}
        actions={<Menu label="More" items={destinations} />}
      />
      {banner}
      <SessionList
        key={project.id}
        host={host}
        projectId={project.id}
        selectedSessionId={selectedSessionId}
        onOpen={showSession}
      />
      <View style={styles.footer}>
        <ButtonRow>
          <Button
            label="Tasks"
            icon={ListChecks}
            isCompact
            onPress={() => openTasks({ hostId: host.id, projectId: project.id })}
          />
          <Button
            label="New session"
            icon={Plus}
            variant="primary"
            isCompact
            onPress={() => setIsCreating(true)}
          />
        </ButtonRow>
      </View>
      {isCreating && (
        <NewSessionSheet
          host={host}
          projectId={project.id}
          onCreated={showSession}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  docked: { width: SIDEBAR_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
  footer: { padding: spacing.sm },
}));
