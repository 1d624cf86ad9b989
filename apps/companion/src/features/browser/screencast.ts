import {
  CommandError,
  type Clock,
  type Dispose,
  type PageImage,
  type PageInput,
  type PageTracker,
  type Viewport,
} from '@voice-coding/protocol';
import type { DeviceConnection } from '../../transport/command-registry.ts';
import { runInBackground } from './chromium-worker/run-in-background.ts';
import type { RemoteChromiumView } from './chromium-worker/view-rpc.ts';
import { createFrameStream, type FrameStream } from './frame-stream.ts';

/** In pixels. */
const MAX_FRAME_DIMENSION = 1600;

interface Subscriber {
  /** Each subscriber has a capture, so a slow link lowers no other device's quality. */
  captureId: number;
  viewport: Viewport;
  stream: FrameStream;
  removeCloseListener: Dispose;
}

/** Shows a Chromium view on devices, at the size of the one that used it last, and applies their input. */
export interface Screencast {
  subscribe: (connection: DeviceConnection, viewport: Viewport) => Promise<void>;
  acknowledge: (connection: DeviceConnection) => void;
  unsubscribe: (connection: DeviceConnection) => void;
  applyInput: (input: PageInput, connection: DeviceConnection | undefined) => Promise<void>;
  addFrame: (captureId: number, image: PageImage) => void;
  dispose: Dispose;
}

export function createScreencast(
  sessionId: string,
  view: RemoteChromiumView,
  { getPage, raceWithDialog }: PageTracker,
  clock: Clock,
): Screencast {
  /** In order of last use. */
  const subscribers = new Map<DeviceConnection, Subscriber>();
  let nextCaptureId = 0;
  let appliedViewport: Viewport | undefined;

  function startCapture({ captureId, viewport, stream }: Subscriber): void {
    const { quality, scale } = stream.getQualityLevel();
    const maxWidth = Math.min(Math.ceil(scale * viewport.width), MAX_FRAME_DIMENSION);
    const maxHeight = Math.min(Math.ceil(scale * viewport.height), MAX_FRAME_DIMENSION);
    runInBackground(view.startCapture(captureId, { quality, maxWidth, maxHeight }));
  }

  async function reconcileViewport(): Promise<void> {
    const viewport = [...subscribers.values()].at(-1)?.viewport;
    if (!viewport || viewport === appliedViewport) return;
    appliedViewport = viewport;
    await raceWithDialog(view.setViewport(viewport));
  }

  function removeSubscriber(connection: DeviceConnection): void {
    const subscriber = subscribers.get(connection);
    if (!subscriber) return;
    subscribers.delete(connection);
    subscriber.removeCloseListener();
    subscriber.stream.dispose();
    runInBackground(view.stopCapture(subscriber.captureId));
  }

  function unsubscribe(connection: DeviceConnection): void {
    removeSubscriber(connection);
    runInBackground(reconcileViewport());
  }

  return {
    subscribe(connection, viewport) {
      removeSubscriber(connection);
      const subscriber: Subscriber = {
        captureId: nextCaptureId++,
        viewport,
        stream: createFrameStream({
          clock,
          sendImage: (image) => connection.sendEvent({ type: 'browser.frame', sessionId, image }),
          restartCapture: () => startCapture(subscriber),
        }),
        removeCloseListener: connection.onClose(() => unsubscribe(connection)),
      };
      subscribers.set(connection, subscriber);
      startCapture(subscriber);
      return reconcileViewport();
    },
    acknowledge: (connection) => subscribers.get(connection)?.stream.acknowledge(),
    unsubscribe,
    async applyInput(input, connection) {
      // Input that waited for the answer would act on a page that the user has not seen.
      if (getPage().dialog)
        throw new CommandError('conflict', `input ${input.kind} rejected: a dialog is open`);
      await raceWithDialog(view.applyInput(input));
      // The coordinates of a click refer to the layout before the resize.
      if (!connection || input.kind === 'pointerMove' || input.kind === 'pointerDown') return;
      const subscriber = subscribers.get(connection);
      if (!subscriber) return;
      subscribers.delete(connection);
      subscribers.set(connection, subscriber);
      await reconcileViewport();
    },
    addFrame(captureId, image) {
      const subscriber = subscribers.values().find((other) => other.captureId === captureId);
      subscriber?.stream.addFrame(image);
    },
    dispose: () => subscribers.keys().forEach(removeSubscriber),
  };
}
