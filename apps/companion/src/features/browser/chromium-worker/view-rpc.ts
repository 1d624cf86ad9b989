import type { MessagePort } from 'node:worker_threads';
import {
  CommandError,
  type DialogAnswer,
  type PageImage,
  type PageInput,
  type PageState,
  type Viewport,
} from '@voice-coding/protocol';
import { createBirpc, type BirpcReturn } from 'birpc';

/** The parameters of `Page.startScreencast`. */
export interface CaptureOptions {
  quality: number;
  maxWidth: number;
  maxHeight: number;
}

/** One session's web view, implemented in the worker thread. */
export interface ChromiumView {
  navigate: (url: string) => void;
  goBack: () => void;
  goForward: () => void;
  reload: () => void;
  evaluateScript: (expression: string) => Promise<unknown>;
  /** Resolves with `undefined` before the page's first paint. */
  captureImage: () => Promise<PageImage | undefined>;
  answerDialog: (answer: DialogAnswer) => Promise<void>;
  applyInput: (input: PageInput) => Promise<void>;
  setViewport: (viewport: Viewport) => Promise<void>;
  /** Starts or restarts the capture `captureId`, which yields a frame at once. */
  startCapture: (captureId: number, options: CaptureOptions) => void;
  stopCapture: (captureId: number) => void;
}

export type RemoteChromiumView = BirpcReturn<ChromiumView, ChromiumViewListener>;

/** Implemented in the main thread. */
export interface ChromiumViewListener {
  updatePage: (fields: Partial<PageState>) => void;
  addFrame: (captureId: number, image: PageImage) => void;
}

/** Serves `localFunctions` on `port`, and returns those of its other end. Closing either end closes the view. */
export function connectViewPort<Remote extends object, Local extends object>(
  port: MessagePort,
  localFunctions: Local,
): BirpcReturn<Remote, Local> {
  const remote = createBirpc<Remote, Local>(localFunctions, {
    post: (message) => port.postMessage(message),
    on: (listener) => void port.on('message', listener),
    // A call can wait for a dialog. Actions have a timeout of their own.
    timeout: -1,
  });
  port.once('close', () =>
    remote.$close(new CommandError('not_found', 'the page has closed', 'The page has closed.')),
  );
  return remote;
}
