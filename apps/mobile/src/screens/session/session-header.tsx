import AudioLines from 'lucide-react-native/icons/audio-lines';
import MenuIcon from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  createStyles,
  Header,
  IconButton,
  radius,
  spacing,
  StatusIndicator,
  Text,
} from '../../design-system/index.ts';
import { getSessionIndicator } from '../../features/sessions/session-status.ts';
import { setVoiceViewOpen } from '../../navigation/navigation.ts';
import { useItems, useSession, useSessionScope } from '../../services/index.ts';
import { LayoutMenu } from './layout-menu.tsx';
import { SessionMenu } from './session-menu.tsx';

interface SessionHeaderProps {
  projectName: string;
  /** Undefined while the sidebar is docked. */
  onOpenDrawer: (() => void) | undefined;
}

export function SessionHeader({ projectName, onOpenDrawer }: SessionHeaderProps): ReactNode {
  const styles = useStyles();
  const session = useSession();
  const questions = useItems(useSessionScope().host.stores.questions);
  return (
    <Header
      leading={onOpenDrawer && <DrawerButton onPress={onOpenDrawer} />}
      title={session.label}
      subtitle={
        <View style={styles.subtitle}>
          <StatusIndicator {...getSessionIndicator(session, questions)} />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.projectName}>
            {projectName}
          </Text>
        </View>
      }
      actions={
        <>
          <IconButton label="Voice view" icon={AudioLines} onPress={() => setVoiceViewOpen(true)} />
          <LayoutMenu />
          <SessionMenu />
        </>
      }
    />
  );
}

function DrawerButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { host, sessionId, projectId } = useSessionScope();
  const hasUnreadSession = useStore(host.stores.sessions, (sessions) =>
    [...sessions.values()].some(
      (session) => session.unread && session.projectId === projectId && session.id !== sessionId,
    ),
  );
  return (
    <View>
      <IconButton label="Sessions" icon={MenuIcon} onPress={onPress} />
      {hasUnreadSession && (
        <View accessible role="img" aria-label="Another session is unread" style={styles.badge} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  subtitle: { flexDirection: 'row', gap: spacing.sm },
  projectName: { flex: 1 },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.md,
    height: spacing.md,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.full,
    backgroundColor: colors.warning,
    pointerEvents: 'none',
  },
}));
