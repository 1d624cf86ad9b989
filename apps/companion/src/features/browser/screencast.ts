import type { Clock, Dispose, PageInput, Viewport } from '@voice-coding/protocol';
import type { CDPSession, Page } from 'playwright-core';
import type { DeviceConnection } from '../../transport/command-registry.ts';
import { createFrameStream } from './frame-stream.ts';

/** In pixels. */
const MAX_FRAME_DIMENSION = 1600;
const RESTART_DELAY_MS = 100;

interface Subscriber {
  acknowledge: () => void;
  dispose: Dispose;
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

export function createScreencast(sessionId: string, page: Page, clock: Clock): Screencast {
  const subscribers = new Map<DeviceConnection, Subscriber>();

  /** Each subscriber has a DevTools session, so a slow link lowers no other device's quality. */
  function createSubscriber(connection: DeviceConnection, viewport: Viewport): Subscriber {
    const devTools = page.context().newCDPSession(page);
    const stream = createFrameStream({
      clock,
      sendImage: (image) => connection.sendEvent({ type: 'browser.frame', sessionId, image }),
      restartCapture: startCapture,
    });
    const removeCloseListener = connection.onClose(() => unsubscribe(connection));
    let cancelRestart: Dispose | undefined;
    let isDisposed = false;

    /** Chromium refuses these calls while a navigation commits, so a failure restarts the capture. */
    function callDevTools(operation: (session: CDPSession) => unknown): void {
      devTools.then(operation).catch(() => {
        cancelRestart?.();
        if (!isDisposed) cancelRestart = clock.setTimeout(startCapture, RESTART_DELAY_MS);
      });
    }

    function startCapture(): void {
      const { quality, scale } = stream.getQualityLevel();
      const maxWidth = Math.min(Math.ceil(scale * viewport.width), MAX_FRAME_DIMENSION);
      const maxHeight = Math.min(Math.ceil(scale * viewport.height), MAX_FRAME_DIMENSION);
      callDevTools((session) => session.send('Page.stopScreencast'));
      callDevTools((session) =>
        session.send('Page.startScreencast', { format: 'jpeg', quality, maxWidth, maxHeight }),
      );
    }

    callDevTools((session) =>
      session.on('Page.screencastFrame', ({ data, metadata, sessionId: frameId }) => {
        const { deviceWidth, deviceHeight } = metadata;
        stream.addFrame({ data, width: Math.round(deviceWidth), height: Math.round(deviceHeight) });
        callDevTools(() => session.send('Page.screencastFrameAck', { sessionId: frameId }));
      }),
    );
    startCapture();

    return {
      acknowledge: stream.acknowledge,
      dispose() {
        isDisposed = true;
        cancelRestart?.();
        removeCloseListener();
        stream.dispose();
        callDevTools((session) => session.detach());
      },
    };
  }

  function unsubscribe(connection: DeviceConnection): void {
    subscribers.get(connection)?.dispose();
    subscribers.delete(connection);
  }

  page.once('close', () => subscribers.keys().forEach(unsubscribe));

  return {
    async subscribe(connection, viewport) {
      unsubscribe(connection);
      subscribers.set(connection, createSubscriber(connection, viewport));
      await page.setViewportSize(viewport);
    },
    acknowledge: (connection) => subscribers.get(connection)?.acknowledge(),
    unsubscribe,
    applyInput: (input) => dispatchInput(page, input),
  };
}
