import { createEmitter } from '../emitter.ts';
import type { Clock, Dispose } from '../runtime.ts';
import type { PageState } from '../schemas/browser.ts';

/** An action that has started no navigation within this time is complete. */
const NAVIGATION_START_TIMEOUT_MS = 100;
/** After this time, an action completes with `isLoading` still set. */
const LOAD_TIMEOUT_MS = 15_000;
const MAX_TITLE_LENGTH = 200;
const MAX_URL_LENGTH = 8192;
const MAX_DIALOG_TEXT_LENGTH = 2000;

/** The navigation state of one web view. */
export interface PageTracker {
  getPage: () => PageState;
  updatePage: (fields: Partial<PageState>) => void;
  onChange: (listener: (page: PageState) => void) => Dispose;
  /** Waits for the navigation that an action has started or is about to start, or for a dialog. */
  waitForLoad: () => Promise<void>;
  /** Resolves to undefined if a dialog opens first, which blocks `operation` until it is answered. */
  raceWithDialog: <Result>(operation: Promise<Result>) => Promise<Result | undefined>;
}

function createLoadingPage(url: string): PageState {
  return {
    url,
    title: '',
    canGoBack: false,
    canGoForward: false,
    isLoading: true,
    loadError: null,
    dialog: null,
  };
}

/** The page controls these values, and every device receives them. */
function truncateTexts({ dialog, ...page }: PageState): PageState {
  return {
    ...page,
    title: page.title.slice(0, MAX_TITLE_LENGTH),
    url: page.url.slice(0, MAX_URL_LENGTH),
    dialog: dialog && {
      ...dialog,
      message: dialog.message.slice(0, MAX_DIALOG_TEXT_LENGTH),
      defaultText: dialog.defaultText.slice(0, MAX_DIALOG_TEXT_LENGTH),
    },
  };
}

export function createPageTracker(url: string, clock: Clock): PageTracker {
  const changed = createEmitter<[PageState]>();
  let page = createLoadingPage(url);

  function waitForLoadingState(isLoading: boolean, timeoutMs: number): Promise<void> {
    const isFinished = (): boolean => page.isLoading === isLoading || page.dialog !== null;
    if (isFinished()) return Promise.resolve();
    return new Promise((resolve) => {
      const cancelTimeout = clock.setTimeout(finishWaiting, timeoutMs);
      const removeListener = changed.subscribe(() => {
        if (isFinished()) finishWaiting();
      });
      function finishWaiting(): void {
        cancelTimeout();
        removeListener();
        resolve();
      }
    });
  }

  return {
    getPage: () => page,
    updatePage(fields) {
      const nextPage = truncateTexts({ ...page, ...fields });
      if (JSON.stringify(nextPage) !== JSON.stringify(page)) changed.emit((page = nextPage));
    },
    onChange: changed.subscribe,
    async waitForLoad() {
      await waitForLoadingState(true, NAVIGATION_START_TIMEOUT_MS);
      await waitForLoadingState(false, LOAD_TIMEOUT_MS);
    },
    raceWithDialog: (operation) =>
      new Promise((resolve, reject) => {
        const removeListener = changed.subscribe(({ dialog }) => {
          if (dialog) resolve(undefined);
        });
        if (page.dialog) resolve(undefined);
        operation.finally(removeListener).then(resolve, reject);
      }),
  };
}
