import {
  CommandError,
  executeBrowserAction,
  type Clock,
  type Dispose,
  type PageTracker,
  type WebViewDriver,
} from '@voice-coding/protocol';
import { waitWithTimeout } from '../../wait-with-timeout.ts';
import type { ChromiumProcess } from './chromium-process.ts';
import { runInBackground } from './chromium-worker/run-in-background.ts';
import type {
  ChromiumView,
  ChromiumViewListener,
  RemoteChromiumView,
} from './chromium-worker/view-rpc.ts';
import { createScreencast, type Screencast } from './screencast.ts';
import type { WebViewOwner } from './web-view-owner.ts';

export const DIALOG_TIMEOUT_MS = 300_000;
/** After this time, a snapshot shows a loading page as far as it has been rendered. */
const SNAPSHOT_LOAD_TIMEOUT_MS = 2000;

export interface DesktopOwner extends WebViewOwner {
  deviceId: null;
  getScreencast: () => Promise<Screencast>;
}

function createDriver(view: RemoteChromiumView, tracker: PageTracker, clock: Clock): WebViewDriver {
  return {
    tracker,
    navigate: (url) => runInBackground(view.navigate(url)),
    goBack: () => runInBackground(view.goBack()),
    goForward: () => runInBackground(view.goForward()),
    reload: () => runInBackground(view.reload()),
    evaluateScript: view.evaluateScript,
    async captureImage() {
      if (tracker.getPage().isLoading)
        await waitWithTimeout(clock, SNAPSHOT_LOAD_TIMEOUT_MS, tracker.waitForLoad());
      const image = await view.captureImage();
      if (image) return image;
      throw new CommandError(
        'conflict',
        `browser snapshot rejected: url ${tracker.getPage().url} has not been painted`,
        'The page is still loading. Try again when it appears.',
      );
    },
    answerDialog: view.answerDialog,
  };
}

/** Dismisses each dialog that stays unanswered for `DIALOG_TIMEOUT_MS`. */
function limitDialogDuration(
  view: RemoteChromiumView,
  tracker: PageTracker,
  clock: Clock,
): Dispose {
  let timer: { dialogId: string; cancel: Dispose } | undefined;
  tracker.onChange(({ dialog }) => {
    if (dialog?.id === timer?.dialogId) return;
    timer?.cancel();
    timer = undefined;
    if (!dialog) return;
    const answer = { dialogId: dialog.id, accept: false };
    const dismissDialog = (): void => runInBackground(view.answerDialog(answer));
    timer = { dialogId: dialog.id, cancel: clock.setTimeout(dismissDialog, DIALOG_TIMEOUT_MS) };
  });
  return () => timer?.cancel();
}

/** Opens a page in the companion's Chromium. `onClose` also reports a failed launch or a crash. */
export function createDesktopOwner(
  sessionId: string,
  chromium: ChromiumProcess,
  clock: Clock,
  tracker: PageTracker,
  onClose: () => void,
): DesktopOwner {
  const rpcModule = import('./chromium-worker/view-rpc.ts');
  const opening = Promise.all([chromium.openView(), rpcModule]).then(
    ([port, { connectViewPort }]) => {
      const view = connectViewPort<ChromiumView, ChromiumViewListener>(port, {
        updatePage: tracker.updatePage,
        addFrame: (captureId, image) => screencast.addFrame(captureId, image),
      });
      const screencast: Screencast = createScreencast(sessionId, view, tracker, clock);
      const cancelDialogTimeout = limitDialogDuration(view, tracker, clock);
      port.once('close', () => {
        cancelDialogTimeout();
        screencast.dispose();
        onClose();
        // Ends the actions that wait for a load.
        tracker.updatePage({ isLoading: false, loadError: 'The page has closed' });
      });
      return { port, screencast, driver: createDriver(view, tracker, clock) };
    },
  );
  opening.catch(onClose);

  return {
    deviceId: null,
    runAction: async (action) => executeBrowserAction((await opening).driver, action),
    getScreencast: async () => (await opening).screencast,
    close: () => runInBackground(opening.then(({ port }) => port.close())),
  };
}
