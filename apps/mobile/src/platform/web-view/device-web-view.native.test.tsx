import { runInNewContext } from 'node:vm';
import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createPageTracker, executeBrowserAction, systemClock } from '@voice-coding/protocol';
import { Platform } from 'react-native';
import { DeviceWebView } from './device-web-view';

const HOME_URL = 'https://shop.example/';
const CART_URL = 'https://shop.example/cart';

const getWebView = () => screen.getByTestId('web-view');

function reportNavigation(url, fields = {}) {
  const state = { url, title: '', canGoBack: false, canGoForward: false, loading: false };
  return fireEvent(getWebView(), 'navigationStateChange', { ...state, ...fields });
}

async function renderPage(isInitiallyPaused = false) {
  const tracker = createPageTracker(HOME_URL, systemClock);
  let driver;
  function attachDriver(attachedDriver) {
    driver = attachedDriver;
    return () => (driver = undefined);
  }
  const createElement = (isMediaPaused) => (
    <DeviceWebView tracker={tracker} isMediaPaused={isMediaPaused} attachDriver={attachDriver} />
  );
  await render(createElement(isInitiallyPaused));
  return {
    tracker,
    setMediaPaused: (isMediaPaused) => screen.rerender(createElement(isMediaPaused)),
    /** `result` resolves to the error if the action fails. */
    async startAction(action) {
      let result;
      await act(async () => {
        result = executeBrowserAction(driver, action).catch((error) => error);
      });
      return { result };
    },
  };
}

async function openHomePage() {
  const { startAction } = await renderPage();
  await reportNavigation(HOME_URL);
  return startAction;
}

async function answerFirstScript(value) {
  await waitFor(() => expect(getWebView().props.calls).toHaveLength(1));
  const data = JSON.stringify({ callId: 0, value });
  await fireEvent(getWebView(), 'message', { nativeEvent: { data } });
}

test('loads the address that is shown, and the first one, after a link was followed', async () => {
  const startAction = await openHomePage();
  await reportNavigation(CART_URL);
  for (const url of [CART_URL, HOME_URL]) {
    const { result } = await startAction({ name: 'navigate', url });
    await reportNavigation(url);
    expect((await result).page).toMatchObject({ url, isLoading: false });
  }
  expect(getWebView().props.calls).toEqual(['reload', `location.assign("${HOME_URL}"); true;`]);
});

test('Reload retries a failed address while the previous page is still shown', async () => {
  const startAction = await openHomePage();
  await reportNavigation(CART_URL, { loading: true });
  await fireEvent(getWebView(), 'error', {
    nativeEvent: { url: HOME_URL, description: 'Offline' },
  });

  const { result } = await startAction({ name: 'reload' });
  expect(getWebView().props).toMatchObject({ source: { uri: CART_URL }, calls: [] });
  await reportNavigation(CART_URL);
  expect((await result).page).toMatchObject({ url: CART_URL, loadError: null });
});

test("returns a script's result and ignores the page's own messages", async () => {
  const { result } = await (await openHomePage())({ name: 'readText' });
  const messages = ['not JSON', '{"callId":7,"value":{"text":"unrequested"}}'];
  runInNewContext(getWebView().props.calls[0], {
    window: { ReactNativeWebView: { postMessage: (message) => messages.push(message) } },
    document: { documentElement: { innerText: 'Welcome' } },
  });
  await waitFor(() => expect(messages).toHaveLength(3));
  for (const data of messages) await fireEvent(getWebView(), 'message', { nativeEvent: { data } });
  expect((await result).text).toBe('Welcome');
});

test('loads only http and https, and leaves the request of a new window to the web view', async () => {
  await openHomePage();
  const { props } = getWebView();
  for (const url of ['file:///data/keys', 'voicecoding://pair', 'about:blank', CART_URL])
    expect(props.onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(url === CART_URL);
  expect(props.onShouldStartLoadWithRequest({ url: 'about:srcdoc', isTopFrame: false })).toBe(true);
  expect(props.setSupportMultipleWindows).toBe(false);
  expect(props.onOpenWindow).toBeUndefined();
});

test('a dialog ends the action that opened it, and blocks others until the user answers', async () => {
  const { tracker, startAction } = await renderPage();
  await reportNavigation(HOME_URL);
  const messages = [];
  const window = {
    ReactNativeWebView: { postMessage: (message) => messages.push(message) },
    confirm: () => false,
  };
  const script = getWebView().props.injectedJavaScriptBeforeContentLoaded;
  expect(runInNewContext(`${script}${script} window.confirm('Delete?')`, { window })).toBe(false);
  expect(messages).toHaveLength(2);
  const postMessage = (data) => fireEvent(getWebView(), 'message', { nativeEvent: { data } });

  const { result } = await startAction({ name: 'click', target: 'Delete' });
  await postMessage(messages[0]);
  const { dialog } = (await result).page;
  expect(dialog).toMatchObject({ kind: 'confirm', message: 'Delete?' });
  expect(await (await startAction({ name: 'readText' })).result).toMatchObject({
    code: 'conflict',
  });
  const answer = await startAction({ name: 'answerDialog', dialogId: dialog.id, accept: true });
  expect(await answer.result).toMatchObject({ code: 'unavailable' });
  await postMessage(messages[1]);
  expect(tracker.getPage().dialog).toBeNull();

  await postMessage(messages[0]);
  await fireEvent(getWebView(), 'renderProcessGone');
  expect(tracker.getPage().dialog).toBeNull();
});

test('replaces the web view at the current address when its renderer has ended', async () => {
  const startAction = await openHomePage();
  await reportNavigation(CART_URL);
  const previousCalls = getWebView().props.calls;
  await fireEvent(getWebView(), 'renderProcessGone');
  await startAction({ name: 'reload' });
  await reportNavigation(CART_URL);
  expect(getWebView().props).toMatchObject({ source: { uri: CART_URL }, calls: ['reload'] });
  expect(previousCalls).toEqual([]);
});

if (Platform.OS === 'android') {
  test('isMediaPaused mutes the web view from its creation, and keeps the page loaded', async () => {
    const { setMediaPaused } = await renderPage(true);
    const webView = getWebView();
    expect(webView.props.audioMuted).toBe(true);
    for (const isMediaPaused of [false, true]) {
      await setMediaPaused(isMediaPaused);
      expect(getWebView()).toBe(webView);
      expect(webView.props).toMatchObject({ audioMuted: isMediaPaused, calls: [] });
    }
    await fireEvent(webView, 'renderProcessGone');
    expect(getWebView().props.audioMuted).toBe(true);
  });
} else {
  describe('isMediaPaused', () => {
    const CLICK_ACTION = { name: 'click', target: 'Save' };

    test('unmounts the web view, and mounts it again at the current address', async () => {
      const { setMediaPaused } = await renderPage();
      await reportNavigation(CART_URL);
      await setMediaPaused(true);
      expect(screen.queryByTestId('web-view')).toBeNull();
      await setMediaPaused(false);
      expect(getWebView().props.source.uri).toBe(CART_URL);
    });

    test('defers a navigation', async () => {
      const { setMediaPaused, startAction } = await renderPage(true);
      const { result } = await startAction({ name: 'navigate', url: CART_URL });
      expect(screen.queryByTestId('web-view')).toBeNull();
      await setMediaPaused(false);
      await reportNavigation(getWebView().props.source.uri);
      expect((await result).page).toMatchObject({ url: CART_URL, isLoading: false });
    });

    test('defers a script until the page has loaded again', async () => {
      const { setMediaPaused, startAction } = await renderPage(true);
      const { result } = await startAction({ name: 'readText' });
      await setMediaPaused(false);
      expect(getWebView().props.calls).toEqual([]);
      await reportNavigation(HOME_URL);
      await answerFirstScript({ text: 'Welcome' });
      expect((await result).text).toBe('Welcome');
    });

    test('rejects a script if the page is still unloaded after the load timeout', async () => {
      const { tracker, startAction } = await renderPage(true);
      tracker.waitForLoad = () => Promise.resolve();
      expect(await (await startAction(CLICK_ACTION)).result).toMatchObject({ code: 'unavailable' });
    });

    test('rejects a deferred script if the reload was redirected', async () => {
      const { setMediaPaused, startAction } = await renderPage(true);
      const { result } = await startAction(CLICK_ACTION);
      await setMediaPaused(false);
      await reportNavigation(CART_URL);
      expect(await result).toMatchObject({ code: 'conflict' });
      expect(getWebView().props.calls).toEqual([]);
    });

    test('rejects a click if the reload discarded an earlier type action', async () => {
      const { setMediaPaused, startAction } = await renderPage();
      await reportNavigation(HOME_URL);
      const typing = await startAction({ name: 'type', target: 'Quantity', text: '5' });
      await answerFirstScript({});
      expect(await typing.result).toMatchObject({ page: { url: HOME_URL } });

      await setMediaPaused(true);
      await setMediaPaused(false);
      await reportNavigation(HOME_URL);
      const { result } = await startAction(CLICK_ACTION);
      expect((await result).message).toContain('discarded the page state');
      expect(getWebView().props.calls).toEqual([]);
    });
  });
}
