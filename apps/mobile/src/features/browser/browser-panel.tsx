import type { PageImage } from '@voice-coding/protocol';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Monitor from 'lucide-react-native/icons/monitor';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  Divider,
  Hideable,
  IconButton,
  radius,
  spacing,
  Touchable,
  useTheme,
} from '../../design-system/index.ts';
import type { PanelProps } from '../../navigation/session-layout.ts';
import { DeviceWebView } from '../../platform/web-view/device-web-view';
import { showErrorToast, useCommand, useDraft, useSessionScope } from '../../services/index.ts';
import { AddressBar } from './address-bar.tsx';
import { DrawMode } from './draw-mode.tsx';
import { PageContent } from './page-content.tsx';

const DEFAULT_LOCATION: 'device' | 'desktop' = DeviceWebView ? 'device' : 'desktop';

export function BrowserPanel({ isVisible }: PanelProps): ReactNode {
  const { colors } = useTheme();
  const { host, sessionId } = useSessionScope();
  const view = useStore(host.stores.browserViews, (views) => views.get(sessionId));
  const [snapshot, setSnapshot] = useDraft<{ image: PageImage; pageUrl: string }>(host, {
    sessionId,
    name: 'snapshot',
  });
  const [showsKeyboard, setShowsKeyboard] = useState(false);
  const close = useCommand(host, 'browser.close');
  const run = useCommand(host, 'browser.run', {
    onSuccess: ({ image, page }) => image && setSnapshot({ image, pageUrl: page.url }),
  });

  function runAction(name: 'back' | 'forward' | 'reload' | 'snapshot'): void {
    run.mutate({ sessionId, action: { name } });
  }

  function openUrl(url: string, location = DEFAULT_LOCATION): Promise<unknown> {
    return host.channel.request('browser.open', { sessionId, url, location });
  }

  /** A page that is open on a phone stays there. */
  function navigateToUrl(url: string): Promise<unknown> {
    if (!view?.ownerDeviceId) return openUrl(url);
    return host.channel.request('browser.run', { sessionId, action: { name: 'navigate', url } });
  }

  return (
    <View style={styles.page}>
      <Hideable isHidden={snapshot !== undefined} style={StyleSheet.absoluteFill}>
        <View style={styles.toolbar}>
          <AddressBar url={view?.page.url ?? ''} onOpen={navigateToUrl} />
          {view && (
            <View style={styles.actions}>
              <IconButton
                label="Previous page"
                isRepeatable
                icon={ArrowLeft}
                disabled={!view.page.canGoBack}
                onPress={() => runAction('back')}
              />
              <IconButton
                label="Next page"
                isRepeatable
                icon={ArrowRight}
                disabled={!view.page.canGoForward}
                onPress={() => runAction('forward')}
              />
              {view.page.isLoading ? (
                <Touchable
                  label="Restart loading"
                  onPress={() => runAction('reload')}
                  style={styles.spinner}
                >
                  <ActivityIndicator aria-hidden color={colors.accent} />
                </Touchable>
              ) : (
                <IconButton label="Reload" icon={RotateCw} onPress={() => runAction('reload')} />
              )}
              {view.ownerDeviceId === null ? (
                <IconButton
                  label={showsKeyboard ? 'Hide keyboard' : 'Show keyboard'}
                  icon={Keyboard}
                  isActive={showsKeyboard}
                  onPress={() => setShowsKeyboard(!showsKeyboard)}
                />
              ) : (
                <IconButton
                  label="Open on the desktop"
                  icon={Monitor}
                  onPress={() => void openUrl(view.page.url, 'desktop').catch(showErrorToast)}
                />
              )}
              <IconButton
                label="Draw"
                icon={PenLine}
                variant="secondary"
                onPress={() => runAction('snapshot')}
              />
              <IconButton label="Close page" icon={X} onPress={() => close.mutate({ sessionId })} />
            </View>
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
              style={styles.error}
            />
          ) : null}
        </View>
      </Hideable>
      {snapshot && <DrawMode {...snapshot} onClose={() => setSnapshot(undefined)} />}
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
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  spinner: { justifyContent: 'center', borderRadius: radius.full },
  page: { flex: 1 },
  error: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
});
