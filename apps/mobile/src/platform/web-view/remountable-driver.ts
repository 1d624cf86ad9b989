import {
  CommandError,
  type Dispose,
  type PageTracker,
  type WebViewDriver,
} from '@voice-coding/protocol';

export interface RemountableDriver {
  /** Forwards to the attached web view. An action that reads the page waits for a new one to load. */
  driver: WebViewDriver;
  attachWebView: (webView: WebViewDriver) => Dispose;
}

export function createRemountableDriver(tracker: PageTracker): RemountableDriver {
  let attachedWebView: WebViewDriver | undefined;
  /** The web view whose first load has been awaited. */
  let loadedWebView: WebViewDriver | undefined;
  /** Where the latest click or type action ran. */
  let latestInput: { webView: WebViewDriver; url: string } | undefined;

  async function waitForWebView(): Promise<WebViewDriver> {
    if (attachedWebView && attachedWebView === loadedWebView) return attachedWebView;
    const { url, isLoading } = tracker.getPage();
    if (isLoading) await tracker.waitForLoad();
    loadedWebView = attachedWebView;
    if (!loadedWebView) {
      throw new CommandError(
        'unavailable',
        `url ${url} is unloaded while a decision is pending`,
        'This page is closed until you have answered the open request.',
      );
    }
    // The action was approved for `url`.
    const loadedUrl = tracker.getPage().url;
    if (loadedUrl === url) return loadedWebView;
    throw new CommandError('conflict', `url ${url} redirected to ${loadedUrl} while loading`);
  }

  function navigate(url: string): void {
    latestInput = undefined;
    // The next web view starts at the tracker's address.
    if (attachedWebView) attachedWebView.navigate(url);
    else tracker.updatePage({ url });
  }

  return {
    driver: {
      tracker,
      navigate,
      goBack: () => attachedWebView?.goBack(),
      goForward: () => attachedWebView?.goForward(),
      reload: () => navigate(tracker.getPage().url),
      answerDialog: async (answer) => (await waitForWebView()).answerDialog(answer),
      captureImage: async () => (await waitForWebView()).captureImage(),
      async evaluateScript(expression, actionName) {
        const webView = await waitForWebView();
        const { url } = tracker.getPage();
        if (latestInput?.url === url && latestInput.webView !== webView) {
          latestInput = undefined;
          throw new CommandError(
            'conflict',
            `browser ${actionName} rejected: this device reloads url ${url} after each spoken decision, which discarded the page state of earlier click and type actions; ask the user to open the page on the desktop`,
          );
        }
        if (actionName !== 'readText') latestInput = { webView, url };
        return webView.evaluateScript(expression, actionName);
      },
    },
    attachWebView(webView) {
      attachedWebView = webView;
      return () => (attachedWebView = undefined);
    },
  };
}
