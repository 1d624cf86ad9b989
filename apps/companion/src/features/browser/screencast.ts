import type { Dispose, PageImage, PageInput, Viewport } from '@voice-coding/protocol';
import type { CDPSession, Page } from 'playwright-core';
import type { DeviceConnection } from '../../transport/command-registry.ts';

const FRAME_OPTIONS = { format: 'jpeg', quality: 70, maxWidth: 1600, maxHeight: 1600 } as const;

interface Subscriber {
  /** The frame that is not yet acknowledged. Frames in between are skipped. */
  pendingImage?: PageImage;
  removeCloseListener: Dispose;
}

/** Shows a Chromium page on devices and applies their input to it. */
export interface Screencast {
  subscribe: (connection: DeviceConnection, viewport: Viewport) => Promise<void>;
  acknowledge: (connection: DeviceConnection) => void;
  unsubscribe: (connection: DeviceConnection) => void;
  applyInput: (input: PageInput) => Promise<void>;
}

async function dispatchInput({ mouse, keyboard }: Page, input: PageInput): Promise<void> {
  if (input.kind === 'key') return keyboard.press(input.key);
  if (input.kind === 'text')
    return input.text.length === 1 ? keyboard.type(input.text) : keyboard.insertText(input.text);
  await mouse.move(input.x, input.y);
  if (input.kind === 'pointerDown') await mouse.down();
  if (input.kind === 'pointerUp') await mouse.up();
  if (input.kind === 'scroll') await mouse.wheel(input.deltaX, input.deltaY);
}

export function createScreencast(sessionId: string, page: Page, devTools: CDPSession): Screencast {
  const subscribers = new Map<DeviceConnection, Subscriber>();
  let latestImage: PageImage | undefined;

  function sendLatestImage(subscriber: Subscriber, connection: DeviceConnection): void {
    if (!latestImage || subscriber.pendingImage) return;
    subscriber.pendingImage = latestImage;
    connection.sendEvent({ type: 'browser.frame', sessionId, image: latestImage });
  }

  function unsubscribe(connection: DeviceConnection): void {
    subscribers.get(connection)?.removeCloseListener();
    subscribers.delete(connection);
    // This and the frame ack below fail only when the page has closed.
    if (subscribers.size === 0) devTools.send('Page.stopScreencast').catch(() => undefined);
  }

  devTools.on('Page.screencastFrame', ({ data, metadata, sessionId: frameId }) => {
    latestImage = {
      data,
      width: Math.round(metadata.deviceWidth),
      height: Math.round(metadata.deviceHeight),
    };
    subscribers.forEach(sendLatestImage);
    devTools.send('Page.screencastFrameAck', { sessionId: frameId }).catch(() => undefined);
  });
  page.once('close', () => subscribers.keys().forEach(unsubscribe));

  return {
    async subscribe(connection, viewport) {
      const isRunning = subscribers.size > 0;
      subscribers.get(connection)?.removeCloseListener();
      const subscriber = { removeCloseListener: connection.onClose(() => unsubscribe(connection)) };
      subscribers.set(connection, subscriber);
      sendLatestImage(subscriber, connection);
      if (!isRunning) await devTools.send('Page.startScreencast', FRAME_OPTIONS);
      await page.setViewportSize(viewport);
    },
    acknowledge(connection) {
      const subscriber = subscribers.get(connection);
      if (!subscriber) return;
      const hasSkippedFrames = subscriber.pendingImage !== latestImage;
      subscriber.pendingImage = undefined;
      if (hasSkippedFrames) sendLatestImage(subscriber, connection);
    },
    unsubscribe,
    applyInput: (input) => dispatchInput(page, input),
  };
}
