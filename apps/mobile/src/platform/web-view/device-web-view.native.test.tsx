import { runInNewContext } from 'node:vm';
import { expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createPageTracker, executeBrowserAction, systemClock } from '@voice-coding/protocol';
import { DeviceWebView } from './device-web-view';
import { BLOCK_MEDIA_SCRIPT } from './media-scripts.ts';

const HOME_URL = 'https://shop.example/';
const CART_URL = 'https://shop.example/cart';

const getWebView = () => screen.getByTestId('web-view');

function reportNavigation(url, fields = {}) {
  const state = { url, title: '', canGoBack: false, canGoForward: false, loading: false };
  return fireEvent(getWebView(), 'navigationStateChange', { ...state, ...fields });
}

async function openHomePage(isMediaPaused = false) {
  let driver;
  await render(
    <DeviceWebView
      tracker={createPageTracker(HOME_URL, systemClock)}
      isMediaPaused={isMediaPaused}
      attachDriver={(attachedDriver) => void (driver = attachedDriver)}
    />,
  );
  await reportNavigation(HOME_URL);
  return async function startAction(action) {
    let result;
    await act(() => void (result = executeBrowserAction(driver, action)));
    return { result };
  };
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
  for (const data of messages) await fireEvent(getWebView(), 'message', { nativeEvent: { data } });
  expect((await result).text).toBe('Welcome');
});

test('loads only http and https, also for a new window', async () => {
  await openHomePage();
  for (const url of ['file:///data/keys', 'intent://scan', 'voicecoding://pair', CART_URL]) {
    expect(getWebView().props.source.uri).toBe(HOME_URL);
    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(url === CART_URL);
    await fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: url } });
  }
  expect(getWebView().props.source.uri).toBe(CART_URL);
});

test('blocks media in a page that loads while media is paused', async () => {
  await openHomePage(true);
  const callCount = getWebView().props.calls.length;
  await reportNavigation(CART_URL);
  expect(getWebView().props.calls.slice(callCount)).toEqual([BLOCK_MEDIA_SCRIPT]);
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
