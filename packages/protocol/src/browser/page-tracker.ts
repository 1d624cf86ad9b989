import { createEmitter } from '../emitter.ts';
import type { Clock, Dispose } from '../runtime.ts';
import type { PageState } from '../schemas/browser.ts';

/** An action that has started no navigation within this time is complete. */
const NAVIGATION_START_TIMEOUT_MS = 100;
/** After this time, an action completes with `isLoading` still set. */
const LOAD_TIMEOUT_MS = 15_000;
const MAX_TITLE_LENGTH = 200;
const MAX_URL_LENGTH = 8192;

/** The navigation state of one web view. */
export interface PageTracker {
  getPage: () => PageState;
  updatePage: (fields: Partial<PageState>) => void;
  onChange: (listener: (page: PageState) => void) => Dispose;
  /** Waits for the navigation that an action has started or is about to start. */
  waitForLoad: () => Promise<void>;
}

function createLoadingPage(url: string): PageState {
  return {
    url,
    title: '',
    canGoBack: false,
    canGoForward: false,
    isLoading: true,
    loadError: null,
  };
}

export function createPageTracker(url: string, clock: Clock): PageTracker {
  const changed = createEmitter<[PageState]>();
  let page = createLoadingPage(url);

  function waitForLoadingState(isLoading: boolean, timeoutMs: number): Promise<void> {
    if (page.isLoading === isLoading) return Promise.resolve();
    return new Promise((resolve) => {
      const cancelTimeout = clock.setTimeout(finishWaiting, timeoutMs);
      const removeListener = changed.subscribe(() => {
        if (page.isLoading === isLoading) finishWaiting();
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
      const nextPage = { ...page, ...fields };
      // The page controls both values, and every device receives them.
      nextPage.title = nextPage.title.slice(0, MAX_TITLE_LENGTH);
      nextPage.url = nextPage.url.slice(0, MAX_URL_LENGTH);
      if (JSON.stringify(nextPage) !== JSON.stringify(page)) changed.emit((page = nextPage));
    },
    onChange: changed.subscribe,
    async waitForLoad() {
      await waitForLoadingState(true, NAVIGATION_START_TIMEOUT_MS);
      await waitForLoadingState(false, LOAD_TIMEOUT_MS);
    },
  };
}
