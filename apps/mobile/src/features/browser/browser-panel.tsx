import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Divider, Hideable, spacing } from '../../design-system/index.ts';
import type { PanelProps } from '../../navigation/session-layout.ts';
import { DeviceWebView } from '../../platform/web-view/device-web-view';
import { showErrorToast, useDraft, useSessionScope } from '../../services/index.ts';
import { AddressBar } from './address-bar.tsx';
import { DrawMode, type PageSnapshot } from './draw-mode.tsx';
import { PageContent } from './page-content.tsx';
import { PageControls } from './page-controls.tsx';

const DEFAULT_LOCATION: 'device' | 'desktop' = DeviceWebView ? 'device' : 'desktop';

export function BrowserPanel({ isVisible }: PanelProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const view = useStore(host.stores.browserViews, (views) => views.get(sessionId));
  const [snapshot, setSnapshot] = useDraft<PageSnapshot>(host, { sessionId, name: 'snapshot' });
  const [showsKeyboard, setShowsKeyboard] = useState(false);

  function openUrl(url: string): Promise<unknown> {
    return host.channel.request('browser.open', { sessionId, url, location: DEFAULT_LOCATION });
  }

  /** A page that is open on a phone stays there. */
  function navigateToUrl(url: string): Promise<unknown> {
    if (!view?.ownerDeviceId) return openUrl(url);
    return host.channel.request('browser.run', { sessionId, action: { name: 'navigate', url } });
  }

  function reloadPage(): void {
    host.channel
      .request('browser.run', { sessionId, action: { name: 'reload' } })
      .catch(showErrorToast);
  }

  return (
    <View style={styles.page}>
      <Hideable isHidden={snapshot !== undefined} style={StyleSheet.absoluteFill}>
        <View style={styles.toolbar}>
          <AddressBar page={view?.page} onOpen={navigateToUrl} />
          {view && (
            <PageControls
              view={view}
              showsKeyboard={showsKeyboard}
              onToggleKeyboard={() => setShowsKeyboard(!showsKeyboard)}
              onSnapshot={setSnapshot}
            />
          )}
        </View>
        <Divider />
        <View style={styles.page}>
          <PageContent
            view={view}
            isVisible={isVisible && !snapshot}
            showsKeyboard={showsKeyboard}
            onOpenHere={(url) => void openUrl(url).catch(showErrorToast)}
          />
          {view?.page.loadError ? (
            <Banner
              tone="danger"
              message="This page didn’t load. Check the address, and that its server is running."
              detail={view.page.loadError}
              actions={[{ label: 'Try again', onPress: reloadPage }]}
              style={styles.error}
            />
          ) : null}
        </View>
      </Hideable>
      {snapshot && (
        <DrawMode {...snapshot} isVisible={isVisible} onClose={() => setSnapshot(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  page: { flex: 1 },
  error: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
});
