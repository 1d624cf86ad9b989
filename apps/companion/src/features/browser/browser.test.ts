import { subscribeToScreencast } from '@voice-coding/client';
import { describe, expect, test } from 'vitest';
import { openFakeWebView } from '../../../../../dev/network/fake-web-view.ts';
import { createVirtualClock } from '../../../../../dev/simulation/virtual-clock.ts';
import { startBrowserSession } from '../../../../../dev/test-companion/browser-session.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

/** Reports which of the ports in its query accept a request from the page. */
const CONNECTION_PAGE = `<body><script type="module">
  const results = [];
  for (const port of location.search.slice(1).split(',')) {
    results.push(await fetch('http://127.0.0.1:' + port, { mode: 'no-cors' }).then(() => 'open', () => 'blocked'));
    const socket = new WebSocket('ws://localhost:' + port + '/socket.io/?EIO=4&transport=websocket');
    results.push(await new Promise((resolve) => {
      socket.onopen = () => resolve('open');
      socket.onerror = () => resolve('blocked');
    }));
  }
  document.body.textContent = results.join(' ');
</script>`;

describe("the desktop's Chromium", () => {
  test('executes every action that a phone issues', async () => {
    const { origin, host, sessionId, runAction, getPage } = await startBrowserSession();
    expect((await runAction('navigate', { url: origin })).page).toMatchObject({
      title: 'Shop',
      canGoBack: false,
      isLoading: false,
    });

    await runAction('click', { target: 'cart' });
    await expect.poll(getPage).toMatchObject({ title: 'Cart', canGoBack: true, isLoading: false });
    expect((await runAction('readText')).text).toBe('Your cart is empty');
    expect((await runAction('back')).page).toMatchObject({ title: 'Shop', canGoForward: true });
    expect((await runAction('forward')).page.title).toBe('Cart');
    expect((await runAction('reload')).page).toMatchObject({ title: 'Cart', isLoading: false });
    expect((await runAction('snapshot')).image.data).toMatch(/^\/9j\//);

    await runAction('back');
    await expect(runAction('click', { target: 'Add' })).rejects.toThrow('matches 2 elements');
    await expect(runAction('click', { target: 'Buy (now' })).rejects.toThrow('matches 0 elements');
    const text = `"); document.title = 'changed'; // <b>测试</b>`;
    await runAction('type', { target: 'input[name=query]', text, submit: true });
    await expect.poll(() => new URL(getPage().url).searchParams.get('query')).toBe(text);

    await runAction('navigate', { url: origin });
    await runAction('click', { target: 'Cart in a new window' });
    await expect.poll(() => getPage().title).toBe('Cart');

    await host.channel.request('session.delete', { sessionId });
    expect(host.stores.browserViews.getState().size).toBe(0);
  });

  test("blocks navigation to the companion's listeners and to non-HTTP schemes", async () => {
    const { origin, companion, runAction } = await startBrowserSession({
      '/connect': CONNECTION_PAGE,
    });
    for (const url of [
      `file://${companion.dataDirectory}`,
      'javascript:1',
      'data:text/html,x',
      'chrome://version',
    ]) {
      await expect(runAction('navigate', { url })).rejects.toMatchObject({ code: 'invalid_input' });
    }
    const ports = [companion.port, new URL(companion.webUrl).port, new URL(origin).port];
    await runAction('navigate', { url: `${origin}/connect?${ports.join()}` });
    await expect
      .poll(async () => (await runAction('readText')).text)
      .toMatch(/^blocked blocked blocked blocked open/);

    for (const target of [companion.webUrl, `file://${companion.dataDirectory}`]) {
      const { page } = await runAction('navigate', { url: `${origin}/redirect?${target}` });
      expect(page.loadError).toMatch(/^net::ERR_/);
    }
  });

  test('opens a page again after the last one was closed, also during its launch', async () => {
    const { origin, host, sessionId, runAction } = await startBrowserSession();
    const closePage = () => host.channel.request('browser.close', { sessionId });
    const firstOutcome = runAction('navigate', { url: origin }).catch((error) => error);
    await closePage();
    expect((await runAction('navigate', { url: origin })).page.title).toBe('Shop');
    await closePage();
    expect((await runAction('navigate', { url: `${origin}/cart` })).page.title).toBe('Cart');
    expect((await firstOutcome).page.loadError).toBe('The page has closed');
  });

  test('sends the next frame only after an acknowledgement', async () => {
    const { origin, host, sessionId, runAction } = await startBrowserSession();
    const images = [];
    host.channel.onEvent((event) => event.type === 'browser.frame' && images.push(event.image));
    await runAction('navigate', { url: origin });
    await host.channel.request('browser.subscribe', {
      sessionId,
      viewport: { width: 300, height: 400 },
    });
    await expect.poll(() => images.length).toBe(1);
    await runAction('navigate', { url: `${origin}/cart` });
    await runAction('snapshot');
    expect(images).toHaveLength(1);

    await host.channel.request('browser.acknowledge', { sessionId });
    await expect.poll(() => images[1]).toMatchObject({ width: 300, height: 400 });
  });

  test('continues after a frame that is never reported as rendered', async () => {
    const { origin, host, sessionId, runAction } = await startBrowserSession();
    const clock = createVirtualClock();
    const images = [];
    await runAction('navigate', { url: origin });
    const viewport = { width: 300, height: 400 };
    subscribeToScreencast(host.channel, clock, { sessionId, viewport }, (image) =>
      images.push(image),
    );
    await expect.poll(() => images.length).toBe(1);
    await runAction('navigate', { url: `${origin}/cart` });

    await clock.advance(1000);
    await expect.poll(() => images.length).toBe(2);
  });

  test("runs an agent's tool call only after its approval", async () => {
    const { origin, companion, host, sessionId } = await startBrowserSession();
    const navigateStep = {
      type: 'mcpTool',
      name: 'browser_navigate',
      input: { url: `${origin}/cart` },
    };
    companion.agent.setScript('browse', [
      navigateStep,
      navigateStep,
      { type: 'mcpTool', name: 'browser_snapshot' },
    ]);
    async function decideApproval(approved) {
      await expect.poll(() => host.stores.approvals.getState().size, { timeout: 50_000 }).toBe(1);
      const [{ id, command }] = host.stores.approvals.getState().values();
      expect(command).toBe(`url: ${origin}/cart`);
      const viewCount = host.stores.browserViews.getState().size;
      await host.channel.request('approval.decide', { id, approved });
      return viewCount;
    }

    await host.channel.request('user.message', { sessionId, text: 'browse' });
    expect([
      await decideApproval(false),
      await decideApproval(true),
      await decideApproval(true),
    ]).toEqual([0, 0, 1]);
    await expect.poll(companion.agent.getOutcomes).toMatchObject([
      { isError: true, text: expect.stringContaining('rejected') },
      { isError: false, text: expect.stringContaining('Title: Cart') },
      { isError: false, text: expect.stringContaining('[image]') },
    ]);
  });
});

describe("a phone's web view", () => {
  test("executes another device's actions, and fails clearly once it is offline", async () => {
    const { companion, sessionId, runAction } = await startBrowserSession();
    const phone = await companion.pairClient();
    const { calls } = await openFakeWebView(phone.host, sessionId, 'https://shop.example/');

    expect((await runAction('navigate', { url: 'https://shop.example/cart' })).page.url).toBe(
      'https://shop.example/cart',
    );
    await runAction('reload');
    expect((await runAction('readText')).text).toBe('Text on the phone');
    await expect(runAction('snapshot')).rejects.toThrow('has no image');
    expect(calls).toEqual(['navigate https://shop.example/cart', 'reload']);

    await phone.client.close();
    await expect(runAction('reload')).rejects.toMatchObject({
      code: 'unavailable',
      userMessage: expect.stringContaining('offline'),
    });
  });

  test('times out an action that its owner does not answer, and ignores the late response', async () => {
    const clock = createVirtualClock();
    const companion = await startTestCompanion({ clock });
    const { channel, stores } = (await companion.pairClient()).host;
    const sessionId = (await companion.createSession()).id;
    await channel.request('browser.open', {
      sessionId,
      url: 'https://shop.example/',
      location: 'device',
    });
    const { page } = stores.browserViews.getState().get(sessionId);
    await channel.request('browser.report', { sessionId, page });
    const requestIds = [];
    channel.onEvent(
      (event) => event.type === 'browser.request' && requestIds.push(event.requestId),
    );
    const readText = () =>
      companion.request('browser.run', { sessionId, action: { name: 'readText' } });

    const failure = readText().catch((error) => error.cause);
    await expect.poll(() => requestIds.length).toBe(1);
    for (let elapsedMs = 0; elapsedMs < 45_000; elapsedMs += 15_000) {
      await clock.advance(15_000);
      // Traffic from the device resets the heartbeat timeout.
      await channel.request('project.list', {});
    }
    expect(await failure).toMatchObject({ code: 'timeout' });

    const result = readText();
    await expect.poll(() => requestIds.length).toBe(2);
    for (const requestId of requestIds)
      await channel.request('browser.respond', {
        sessionId,
        requestId,
        response: { page, text: requestId },
      });
    expect((await result).text).toBe(requestIds[1]);
  });

  test('takes reports from its owner only, and hands a loopback address to the desktop', async () => {
    const { origin, companion, host, sessionId, runAction } = await startBrowserSession();
    const phone = await companion.pairClient();
    const { calls } = await openFakeWebView(phone.host, sessionId, 'https://shop.example/');
    await expect(
      host.channel.request('browser.report', { sessionId, page: null }),
    ).rejects.toMatchObject({ code: 'forbidden' });

    await runAction('navigate', { url: origin });
    expect(host.stores.browserViews.getState().get(sessionId)).toMatchObject({
      ownerDeviceId: null,
      page: { title: 'Shop' },
    });
    expect(calls).toEqual([]);
  });
});
