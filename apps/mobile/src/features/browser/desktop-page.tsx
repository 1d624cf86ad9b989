import {
  createPageInputQueue,
  subscribeToScreencast,
  type ScreencastSubscription,
} from '@voice-coding/client';
import type { PageImage, Viewport } from '@voice-coding/protocol';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { PageInputSurface } from '../../platform/web-view/page-input-surface';
import { useServices, useSessionScope } from '../../services/index.ts';
import { FittedPage, getImageUri } from './fitted-page.tsx';
import { PageKeyboard } from './page-keyboard.tsx';

interface Frame {
  index: number;
  image: PageImage;
}

/** The screencast of the desktop's Chromium. */
export function DesktopPage({
  isVisible,
  showsKeyboard,
}: {
  isVisible: boolean;
  showsKeyboard: boolean;
}): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { channel } = host;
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
      setFrames((shown) => [...shown.slice(-1), { index: (shown.at(-1)?.index ?? 0) + 1, image }]);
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
      <FittedPage pageSize={frames.at(-1)?.image} onResize={setViewport}>
        {(pageScale) => (
          <PageInputSurface pageScale={pageScale} onInput={sendInput}>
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
      {showsKeyboard && <PageKeyboard onInput={sendInput} />}
    </>
  );
}
