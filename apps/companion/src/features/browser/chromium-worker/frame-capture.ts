import { systemClock, type Dispose, type PageImage } from '@voice-coding/protocol';
import type { CDPSession, Page } from 'playwright-core';
import type { CaptureOptions } from './view-rpc.ts';

const RESTART_DELAY_MS = 100;

/** Returns the function that stops it. Each capture has a DevTools session, and so its own quality. */
export function startFrameCapture(
  page: Page,
  options: Partial<CaptureOptions>,
  onFrame: (image: PageImage) => void,
): Dispose {
  const devTools = page.context().newCDPSession(page);
  let cancelRestart: Dispose | undefined;
  let isStopped = false;

  /** Chromium refuses these calls while a navigation commits, so a failure restarts the screencast. */
  function callDevTools(operation: (session: CDPSession) => unknown): void {
    devTools.then(operation).catch(() => {
      cancelRestart?.();
      if (!isStopped) cancelRestart = systemClock.setTimeout(startScreencast, RESTART_DELAY_MS);
    });
  }

  function startScreencast(): void {
    callDevTools((session) => session.send('Page.stopScreencast'));
    callDevTools((session) => session.send('Page.startScreencast', { format: 'jpeg', ...options }));
  }

  callDevTools((session) =>
    session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
      if (isStopped) return;
      const { deviceWidth, deviceHeight } = metadata;
      onFrame({ data, width: Math.round(deviceWidth), height: Math.round(deviceHeight) });
      callDevTools(() => session.send('Page.screencastFrameAck', { sessionId }));
    }),
  );
  startScreencast();

  return () => {
    isStopped = true;
    cancelRestart?.();
    callDevTools((session) => session.detach());
  };
}
