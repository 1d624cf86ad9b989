import {
  createPageInputQueue,
  subscribeToScreencast,
  type ScreencastSubscription,
} from '@voice-coding/client';
import type { PageDialog, PageImage, Viewport } from '@voice-coding/protocol';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createStyles, LoadingState, TAP_RECORDING_PROPS } from '../../design-system/index.ts';
import { PageInputSurface } from '../../platform/web-view/page-input-surface';
import { useIsConnected, useServices, useSessionScope } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { FittedPage, getImageUri } from './fitted-page.tsx';
import { PageDialogCard } from './page-dialog-card.tsx';
import { PageKeyboard } from './page-keyboard.tsx';

interface Frame {
  index: number;
  image: PageImage;
}

/** The screencast of the desktop's Chromium. */
export function DesktopPage({
  dialog,
  isVisible,
  showsKeyboard,
}: {
  dialog: PageDialog | null;
  isVisible: boolean;
  showsKeyboard: boolean;
}): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { channel } = host;
  const styles = useStyles();
  const isConnected = useIsConnected(host);
  const { clock } = useServices();
  const [viewport, setViewport] = useState<Viewport>();
  // The previous frame stays beneath the latest one while that is decoded.
  const [frames, setFrames] = useState<Frame[]>([]);
  const sendInput = useMemo(
    () => createPageInputQueue((input) => channel.request('browser.input', { sessionId, input })),
    [channel, sessionId],
  );
  const subscriptionRef = useRef<ScreencastSubscription>(null);

  useEffect(() => {
    if (!isVisible || !viewport) return;
    function showFrame(image: PageImage): void {
      setFrames((previousFrames) => [
        ...previousFrames.slice(-1),
        { index: (previousFrames.at(-1)?.index ?? 0) + 1, image },
      ]);
    }
    subscriptionRef.current = subscribeToScreencast(
      channel,
      clock,
      { sessionId, viewport },
      showFrame,
    );
    return subscriptionRef.current.dispose;
  }, [isVisible, viewport, channel, clock, sessionId]);

  return (
    <>
      <View style={styles.area}>
        <View {...TAP_RECORDING_PROPS} style={[styles.area, !isConnected && styles.stale]}>
          <FittedPage pageSize={frames.at(-1)?.image} onResize={setViewport}>
            {(pageScale) => (
              <PageInputSurface pageScale={pageScale} onInput={(input) => void sendInput(input)}>
                {frames.map(({ index, image }) => (
                  <Image
                    key={index}
                    aria-hidden
                    source={{ uri: getImageUri(image) }}
                    fadeDuration={0}
                    style={StyleSheet.absoluteFill}
                    onLoadEnd={() => subscriptionRef.current?.acknowledge()}
                  />
                ))}
              </PageInputSurface>
            )}
          </FittedPage>
        </View>
        {isConnected && frames.length === 0 && !dialog && (
          <View style={StyleSheet.absoluteFill}>
            <LoadingState label="Opening the page…" />
          </View>
        )}
        {dialog && <PageDialogCard key={dialog.id} dialog={dialog} />}
        {!isConnected && (
          <View style={styles.connectionState}>
            <ScreenState host={host} isInline />
          </View>
        )}
      </View>
      <PageKeyboard
        isShown={showsKeyboard}
        isDisabled={!isConnected || dialog !== null}
        onInput={sendInput}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { flex: 1 },
  stale: { opacity: 0.3, pointerEvents: 'none' },
  connectionState: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
}));
