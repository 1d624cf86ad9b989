import type { Project } from '@voice-coding/protocol';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Drawer,
  Hideable,
  Screen,
  spacing,
  useIsLandscapePhone,
  useIsWideWindow,
} from '../../design-system/index.ts';
import { DismissedRequestBanner } from '../../features/approvals/dismissed-request-banner.tsx';
import { ConnectionBanner } from '../../features/connection/connection-banner.tsx';
import { StorageBanner } from '../../features/connection/storage-banner.tsx';
import { SessionOperationBanner } from '../../features/git/operation-banner.tsx';
import { OrphanedMessageBanner } from '../../features/prompts/orphaned-message-banner.tsx';
import { useSessionLayout } from '../../navigation/layout-store.ts';
import { setVoiceViewOpen, useIsVoiceViewOpen } from '../../navigation/navigation.ts';
import { getPanelCount, getVisiblePanels } from '../../navigation/session-layout.ts';
import { useSession, useSessionScope } from '../../services/index.ts';
import { SessionsSidebar, SIDEBAR_WIDTH } from '../sessions/sessions-sidebar.tsx';
import { getColumnCount } from './panel-grid.ts';
import { PanelTabs } from './panel-tabs.tsx';
import { Panels } from './panels.tsx';
import { SessionHeader } from './session-header.tsx';
import { SessionOverlays } from './session-overlays.tsx';
import { useVisibleSession } from './use-visible-session.ts';
import { VoiceBar } from './voice-bar.tsx';

/** The sidebar stays mounted when the session changes; the panels and overlays are keyed by it. */
export function SessionFrame({ project }: { project: Project }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const isFocused = useIsFocused();
  const isVoiceViewOpen = useIsVoiceViewOpen();
  useVisibleSession(host, useSession(), isFocused);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !isVoiceViewOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setVoiceViewOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, isVoiceViewOpen]);

  // The sidebar becomes a drawer where that makes room for another column of panels.
  const { width } = useWindowDimensions();
  const layout = useSessionLayout(sessionId);
  const panelCount = getPanelCount(layout);
  const isLandscapePhone = useIsLandscapePhone();
  const isDocked =
    useIsWideWindow() &&
    !isLandscapePhone &&
    getColumnCount(panelCount, width - SIDEBAR_WIDTH) === getColumnCount(panelCount, width);

  const [firstPanel = 0, secondPanel] = getVisiblePanels(layout);
  const hasHeaderTabs = isLandscapePhone && secondPanel === undefined;

  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = useCallback(() => setIsDrawerOpen(false), []);
  if (isDrawerOpen && (isDocked || !isFocused)) setIsDrawerOpen(false);

  const sidebar = (
    <SessionsSidebar
      host={host}
      project={project}
      selectedSessionId={sessionId}
      isDocked={isDocked}
      onSessionOpened={closeDrawer}
    />
  );
  return (
    <>
      <Screen layout="full">
        <Hideable isHidden={isVoiceViewOpen} style={styles.row}>
          {isDocked && sidebar}
          <View style={styles.session}>
            <SessionHeader
              projectName={project.name}
              tabs={hasHeaderTabs && <PanelTabs key={sessionId} panelIndex={firstPanel} />}
              onOpenDrawer={isDocked ? undefined : () => setIsDrawerOpen(true)}
            />
            <ConnectionBanner host={host} style={styles.banner} />
            <StorageBanner style={styles.banner} />
            <OrphanedMessageBanner host={host} sessionId={sessionId} style={styles.banner} />
            <DismissedRequestBanner style={styles.banner} />
            <SessionOperationBanner style={styles.banner} />
            <Panels
              key={sessionId}
              availableWidth={isDocked ? width - SIDEBAR_WIDTH : width}
              hasTabBars={!hasHeaderTabs}
              isScreenVisible={isFocused && !isVoiceViewOpen}
            />
            <VoiceBar />
          </View>
        </Hideable>
      </Screen>
      {isDrawerOpen && (
        <Drawer label="Sessions" onClose={closeDrawer}>
          {sidebar}
        </Drawer>
      )}
      {isFocused && <SessionOverlays key={sessionId} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  session: { flex: 1 },
  banner: { marginHorizontal: spacing.sm, marginVertical: spacing.xs },
});
