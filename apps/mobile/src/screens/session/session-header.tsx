import AudioLines from 'lucide-react-native/icons/audio-lines';
import MenuIcon from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  createStyles,
  getFontScale,
  IconButton,
  radius,
  spacing,
  StatusIndicator,
  Text,
  useIsLandscapePhone,
  useIsWideWindow,
} from '../../design-system/index.ts';
import { getSessionIndicator } from '../../features/sessions/session-status.ts';
import { setVoiceViewOpen } from '../../navigation/navigation.ts';
import { useIsConnected, useItems, useSession, useSessionScope } from '../../services/index.ts';
import { SessionMenu } from './session-menu.tsx';
import { StatusBar } from './status-bar.tsx';

/** With larger text, the status wraps below the title instead of truncating it. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

interface SessionHeaderProps {
  projectName: string;
  /** Undefined while the sidebar is docked. */
  onOpenDrawer: (() => void) | undefined;
  /** Shown after the title, where the window has no height for a row of tabs. */
  tabs: ReactNode;
}

export function SessionHeader({ projectName, onOpenDrawer, tabs }: SessionHeaderProps): ReactNode {
  const styles = useStyles();
  const { host } = useSessionScope();
  const session = useSession();
  const { label, color } = getSessionIndicator(session, useItems(host.stores.questions));
  const isConnected = useIsConnected(host);
  const isLandscapePhone = useIsLandscapePhone();
  const hasLargeText = getFontScale() > MAX_SINGLE_ROW_FONT_SCALE;
  const isCompact = !useIsWideWindow() || isLandscapePhone;
  return (
    <View style={[styles.header, !isCompact && styles.wideHeader]}>
      {onOpenDrawer && <DrawerButton onPress={onOpenDrawer} />}
      <View style={[styles.titles, !onOpenDrawer && styles.indented]}>
        <View style={[styles.titleRow, hasLargeText && styles.wrapped]}>
          <Text role="heading" isBold numberOfLines={1} style={styles.title}>
            {session.label}
          </Text>
          <View style={!hasLargeText && styles.status}>
            {/* Without a connection, the session's status is unknown. */}
            <StatusIndicator
              label={isConnected ? label : 'Not connected'}
              color={isConnected ? color : 'textMuted'}
            />
          </View>
          {onOpenDrawer && !isCompact && (
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.title}>
              {projectName}
            </Text>
          )}
        </View>
        <StatusBar isCompact={isCompact} />
      </View>
      {Boolean(tabs) && <View style={styles.tabs}>{tabs}</View>}
      <IconButton label="Voice view" icon={AudioLines} onPress={() => setVoiceViewOpen(true)} />
      <SessionMenu isCompact={isCompact} />
    </View>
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
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  wideHeader: { paddingTop: 6 },
  titles: { flex: 2 },
  indented: { paddingLeft: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  status: { maxWidth: '60%' },
  tabs: { flex: 3, alignSelf: 'flex-end', marginLeft: spacing.sm },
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
