import type { Clock, CommandInput, Dispose, PageImage } from '@voice-coding/protocol';
import type { HostChannel } from '../connection/host-channel.ts';
import { sendNotification } from '../connection/send-notification.ts';

/** A frame that is not reported as rendered within this time is acknowledged anyway. */
const RENDER_TIMEOUT_MS = 1000;

export interface ScreencastSubscription {
  /** Call it after rendering a frame. The companion sends the next one only then. */
  acknowledge: () => void;
  dispose: Dispose;
}

/** Delivers the frames of the desktop's page, also after a reconnect. */
export function subscribeToScreencast(
  channel: HostChannel,
  clock: Clock,
  { sessionId, viewport }: CommandInput<'browser.subscribe'>,
  onFrame: (image: PageImage) => void,
): ScreencastSubscription {
  let cancelRenderTimeout: Dispose | undefined;

  function requestFrames(): void {
    sendNotification(channel, 'browser.subscribe', { sessionId, viewport });
  }

  function acknowledge(): void {
    if (!cancelRenderTimeout) return;
    cancelRenderTimeout();
    cancelRenderTimeout = undefined;
    sendNotification(channel, 'browser.acknowledge', { sessionId });
  }

  const removeEventListener = channel.onEvent((event) => {
    if (event.type !== 'browser.frame' || event.sessionId !== sessionId) return;
    cancelRenderTimeout ??= clock.setTimeout(acknowledge, RENDER_TIMEOUT_MS);
    onFrame(event.image);
  });
  const removeConnectedListener = channel.onConnected(requestFrames);
  requestFrames();

  return {
    acknowledge,
    dispose() {
      cancelRenderTimeout?.();
      removeEventListener();
      removeConnectedListener();
      sendNotification(channel, 'browser.unsubscribe', { sessionId });
    },
  };
}
