import type { MessagePort } from 'node:worker_threads';
import type { Dispose, PageInput, PageState, Viewport } from '@voice-coding/protocol';
import type { BrowserContext, Dialog, Page } from 'playwright-core';
import { capturePage } from './capture-page.ts';
import { createDialogQueue } from './dialog-queue.ts';
import { startFrameCapture } from './frame-capture.ts';
import { runInBackground } from './run-in-background.ts';
import {
  connectViewPort,
  type CaptureOptions,
  type ChromiumView,
  type ChromiumViewListener,
} from './view-rpc.ts';
import { createWindowStack } from './window-stack.ts';

async function dispatchInput({ mouse, keyboard }: Page, input: PageInput): Promise<void> {
  if (input.kind === 'key') return keyboard.press(input.key);
  if (input.kind === 'text')
    return input.text.length === 1 ? keyboard.type(input.text) : keyboard.insertText(input.text);
  await mouse.move(input.x, input.y);
  if (input.kind === 'pointerDown') await mouse.down();
  if (input.kind === 'pointerUp') await mouse.up();
  if (input.kind === 'scroll') await mouse.wheel(input.deltaX, input.deltaY);
}

/** Opens a page, and implements `ChromiumView` for it on `port`. */
export async function serveView(context: BrowserContext, port: MessagePort): Promise<void> {
  // Registered before the first `await`, because the port can close while the page opens.
  const portClosed = new Promise((resolve) => port.once('close', resolve));
  const captures = new Map<number, { options: CaptureOptions; stop: Dispose }>();
  let viewport: Viewport | undefined;
  /** `interrupted`: a dialog opened while the button was down, so its `pointerUp` is rejected. */
  let buttonState: 'up' | 'down' | 'interrupted' = 'up';

  function updatePage(fields: Partial<PageState>): void {
    runInBackground(listener.updatePage.asEvent(fields));
  }

  function stopCapture(captureId: number): void {
    captures.get(captureId)?.stop();
    captures.delete(captureId);
  }

  function startCapture(captureId: number, options: CaptureOptions): void {
    captures.get(captureId)?.stop();
    const stop = startFrameCapture(windows.getTopPage(), options, (image) =>
      runInBackground(listener.addFrame.asEvent(captureId, image)),
    );
    captures.set(captureId, { options, stop });
  }

  async function applyViewport(): Promise<void> {
    if (viewport) await windows.getTopPage().setViewportSize(viewport);
  }

  const dialogs = createDialogQueue(updatePage);
  const windows = await createWindowStack(await context.newPage(), {
    onChange: updatePage,
    onTopPageChange() {
      runInBackground(applyViewport());
      for (const [captureId, { options }] of captures) startCapture(captureId, options);
    },
    onEmpty: () => port.close(),
  });

  function handleDialog(dialog: Dialog): void {
    if (!windows.hasPage(dialog.page())) return;
    if (buttonState === 'down') buttonState = 'interrupted';
    dialogs.addDialog(dialog);
  }

  async function applyInput(input: PageInput): Promise<void> {
    const page = windows.getTopPage();
    if (buttonState === 'interrupted') {
      buttonState = 'up';
      // Outside the viewport, the release does not click the element that opened the dialog.
      await dispatchInput(page, { kind: 'pointerUp', x: -1, y: -1 });
    }
    if (input.kind === 'pointerDown') buttonState = 'down';
    if (input.kind === 'pointerUp') buttonState = 'up';
    await dispatchInput(page, input);
  }

  // A listener on each page would miss a dialog that opens while a new window loads.
  context.on('dialog', handleDialog).on('dialogclosed', dialogs.removeDialog);

  const listener = connectViewPort<ChromiumViewListener, ChromiumView>(port, {
    navigate: (url) => runInBackground(windows.getTopPage().goto(url)),
    goBack: () => runInBackground(windows.goBack()),
    goForward: () => runInBackground(windows.getTopPage().goForward()),
    reload: () => runInBackground(windows.getTopPage().reload()),
    evaluateScript: (expression) => windows.getTopPage().evaluate(expression),
    captureImage: () => capturePage(windows.getTopPage()),
    answerDialog: dialogs.answerDialog,
    applyInput,
    setViewport(nextViewport) {
      viewport = nextViewport;
      return applyViewport();
    },
    startCapture,
    stopCapture,
  });

  await portClosed;
  context.off('dialog', handleDialog).off('dialogclosed', dialogs.removeDialog);
  captures.keys().forEach(stopCapture);
  windows.close();
}
