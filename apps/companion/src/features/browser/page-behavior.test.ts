import { subscribeToScreencast } from '@voice-coding/client';
import { systemClock } from '@voice-coding/protocol';
import { describe, expect, test } from 'vitest';
import { startBrowserSession } from '../../../../../dev/test-companion/browser-session.ts';
import { createVirtualClock } from '../../../../../dev/simulation/virtual-clock.ts';
import { DIALOG_TIMEOUT_MS } from './desktop-owner.ts';

const PAGES = {
  '/dialogs': `<body style="margin: 0"><script>const log = (value) => output.append(value + ';')</script>
    <button onclick="log(confirm('Delete the order?'))" style="width: 100px; height: 50px">Delete</button>
    <button onclick="log(prompt('Name?', 'Ada'))">Rename</button>
    <button onclick="alert('One'); alert('Two'); log('seen')">Notify</button>
    <button onclick="onbeforeunload = (event) => event.preventDefault()">Edit</button>
    <a href="/alert" target="_blank">Open</a>
    <p id="output"></p>`,
  '/press': `<body style="margin: 0">
    <div onmousedown="alert('Pressed')" onclick="output.append('click;')"
      onmousemove="output.append('buttons ' + event.buttons + ';')" style="height: 100px"></div>
    <p id="output"></p>`,
  '/alert': '<title>Alert</title><script>alert("Welcome")</script>',
  '/disabled': `<body onclick="document.body.append('click;')" onsubmit="document.body.append('submit;'); return false">
    <button disabled><b id="label">Native</b></button>
    <fieldset disabled><button>Grouped</button></fieldset>
    <div role="button" aria-disabled="true">Aria</div>
    <div inert><button>Inert</button></div>
    <a href="/cart" style="pointer-events: none">Styled</a>
    <input placeholder="Locked" readonly>
    <form><input placeholder="Code" oninput="queueMicrotask(() => (pay.disabled = value !== '42'))">
      <button id="pay" disabled onclick="event.stopPropagation()">Pay</button></form>
    <button onclick="modal.showModal(); event.stopPropagation()"><i role="img" aria-label="Help" style="pointer-events: none">?</i></button>
    <dialog id="modal"></dialog>Events: `,
  '/windows': `<title>Opener</title>
    <a href="/cart" target="_blank">Cart</a>
    <form method="post" action="/echo" target="_blank"><button name="order" value="7">Order</button></form>
    <button onclick="window.open('/sign-in')">Sign in</button>
    <script>onmessage = ({ data }) => document.body.append(data)</script>`,
  '/sign-in': `<title>Sign in</title><button onclick="opener.postMessage('Signed in'); window.close()">Allow</button>`,
};

async function openPage(path, companionOptions) {
  const session = await startBrowserSession(PAGES, companionOptions);
  await session.runAction('navigate', { url: session.origin + path });
  return {
    ...session,
    readText: async () => (await session.runAction('readText')).text,
    async openDialog(name, parameters) {
      await session.runAction(name, parameters);
      await expect.poll(() => session.getPage().dialog).not.toBeNull();
      return session.getPage().dialog;
    },
    answerDialog: ({ id }, accept, text) =>
      session.runAction('answerDialog', { dialogId: id, accept, text }),
  };
}

describe('a dialog', () => {
  test('ends the action that opened it, blocks other actions, and returns its answer to the page', async () => {
    const { runAction, openDialog, answerDialog, readText } = await openPage('/dialogs');
    const { dialog } = (await runAction('click', { target: 'Delete' })).page;
    expect(dialog).toMatchObject({ kind: 'confirm', message: 'Delete the order?' });
    for (const name of ['readText', 'snapshot', 'reload'])
      await expect(runAction(name)).rejects.toThrow('confirm dialog "Delete the order?"');
    await answerDialog(dialog, false);
    await answerDialog(await openDialog('click', { target: 'Delete' }), true);
    await answerDialog(await openDialog('click', { target: 'Rename' }), true);
    await answerDialog(await openDialog('click', { target: 'Rename' }), true, 'Grace');
    expect(await readText()).toContain('false;true;Ada;Grace;');
  });

  test('is not answered by a repeated answer to the previous one', async () => {
    const { getPage, openDialog, answerDialog } = await openPage('/dialogs');
    const firstDialog = await openDialog('click', { target: 'Notify' });
    await answerDialog(firstDialog, true);
    await expect.poll(() => getPage().dialog?.message).toBe('Two');
    await expect(answerDialog(firstDialog, true)).rejects.toMatchObject({ code: 'conflict' });
    expect(getPage().dialog.message).toBe('Two');
  });

  test('releases the mouse button whose press opened it, without a click', async () => {
    const { host, sessionId, getPage, answerDialog, readText } = await openPage('/press');
    const sendInput = (kind, x) =>
      host.channel.request('browser.input', { sessionId, input: { kind, x, y: 20 } });
    await sendInput('pointerDown', 20);
    await expect(sendInput('pointerUp', 20)).rejects.toMatchObject({ code: 'conflict' });
    await answerDialog(getPage().dialog, true);
    await sendInput('pointerMove', 40);
    expect(await readText()).toBe('buttons 0;buttons 0;');
  });

  test('acknowledges the input that opened it, and rejects further input', async () => {
    const { host, sessionId, getPage, answerDialog, readText } = await openPage('/dialogs');
    async function clickDelete() {
      for (const kind of ['pointerDown', 'pointerUp'])
        await host.channel.request('browser.input', { sessionId, input: { kind, x: 20, y: 20 } });
    }
    await clickDelete();
    await expect(clickDelete()).rejects.toMatchObject({ code: 'conflict' });
    await answerDialog(getPage().dialog, false);
    expect(await readText()).toMatch(/\sfalse;$/);
  });

  test('of kind beforeunload decides whether the navigation proceeds', async () => {
    const { origin, getPage, runAction, openDialog, answerDialog } = await openPage('/dialogs');
    await runAction('click', { target: 'Edit' });
    const dialog = await openDialog('navigate', { url: `${origin}/cart` });
    expect(dialog.kind).toBe('beforeunload');
    expect((await answerDialog(dialog, false)).page).toMatchObject({
      url: `${origin}/dialogs`,
      isLoading: false,
    });
    await answerDialog(await openDialog('navigate', { url: `${origin}/cart` }), true);
    await expect.poll(getPage).toMatchObject({ title: 'Cart', isLoading: false });
  });

  test('is reported while a new window loads', async () => {
    const { getPage, openDialog, answerDialog } = await openPage('/dialogs');
    const dialog = await openDialog('click', { target: 'Open' });
    expect(dialog.message).toBe('Welcome');
    await answerDialog(dialog, true);
    await expect.poll(getPage).toMatchObject({ title: 'Alert', isLoading: false, dialog: null });
  });

  test('is dismissed after DIALOG_TIMEOUT_MS', async () => {
    const clock = createVirtualClock();
    const { companion, sessionId, runAction } = await openPage('/dialogs', { clock });
    await runAction('click', { target: 'Delete' });
    await clock.advance(DIALOG_TIMEOUT_MS);
    await expect
      .poll(() => companion.request('browser.run', { sessionId, action: { name: 'readText' } }))
      .toMatchObject({ text: expect.stringMatching(/\sfalse;$/) });
  });

  test("is reported to the agent, whose answer needs the user's approval", async () => {
    const { origin, companion, host, sessionId, readText } = await openPage('/dialogs');
    const answerStep = { type: 'mcpTool', name: 'browser_answer_dialog', input: { accept: true } };
    companion.agent.setScript('delete', [
      { type: 'mcpTool', name: 'browser_click', input: { target: 'Delete' } },
      { type: 'mcpTool', name: 'browser_read_text' },
      answerStep,
      answerStep,
      answerStep,
    ]);
    await host.channel.request('user.message', { sessionId, text: 'delete' });
    const commands = [];
    for (const approved of [true, false, true]) {
      await expect.poll(() => host.stores.approvals.getState().size).toBe(1);
      const [{ id, command }] = host.stores.approvals.getState().values();
      commands.push(command);
      await host.channel.request('approval.decide', { id, approved });
    }

    const description = 'confirm dialog "Delete the order?"';
    expect(commands[2]).toBe(`url: ${origin}/dialogs\naccept: true\nquestion: ${description}`);
    await expect
      .poll(companion.agent.getOutcomes)
      .toMatchObject([
        { isError: false, text: expect.stringContaining(description) },
        { isError: true, text: expect.stringContaining(description) },
        { isError: true, text: expect.stringContaining('the approval state is') },
        { isError: false },
        { isError: true, text: expect.stringContaining('no dialog is open') },
      ]);
    expect(await readText()).toMatch(/\strue;$/);
  });
});

test('click and type reject a disabled element', async () => {
  const { runAction } = await openPage('/disabled');
  for (const target of ['Native', '#label', 'Grouped', 'Aria', 'Inert', 'Styled'])
    await expect(runAction('click', { target })).rejects.toThrow(`"${target}" is disabled`);
  await expect(runAction('type', { target: 'Locked', text: 'x' })).rejects.toThrow('is disabled');
  await expect(runAction('type', { target: 'Code', text: '1', submit: true })).rejects.toThrow(
    'did not submit',
  );

  await runAction('type', { target: 'Code', text: '42', submit: true });
  await runAction('click', { target: 'Help' });
  await expect(runAction('click', { target: 'Pay' })).rejects.toThrow('is disabled');
  expect((await runAction('readText')).text).toMatch(/Events: submit;$/);
});

describe('a new window', () => {
  test('is requested once, shows the response to a POST, and is closed by back', async () => {
    const { site, getPage, runAction, readText } = await openPage('/windows');
    await runAction('click', { target: 'Cart' });
    await expect.poll(getPage).toMatchObject({ title: 'Cart', canGoBack: true, isLoading: false });
    expect((await runAction('back')).page).toMatchObject({ title: 'Opener', canGoBack: false });

    await runAction('click', { target: 'Order' });
    await expect.poll(getPage).toMatchObject({ url: `${site.origin}/echo`, isLoading: false });
    expect(await readText()).toBe('POST order=7');
    expect(site.requests.filter((request) => !request.includes('favicon'))).toEqual([
      'GET /windows',
      'GET /cart',
      'POST /echo',
    ]);
  });

  test('can message its opener, and the screencast follows it and its closing', async () => {
    const { host, sessionId, getPage, runAction, readText } = await openPage('/windows');
    let image;
    const viewport = { width: 300, height: 400 };
    const subscription = subscribeToScreencast(
      host.channel,
      systemClock,
      { sessionId, viewport },
      (frame) => {
        image = frame;
        subscription.acknowledge();
      },
    );
    async function clickAndWaitForPage(target, title) {
      image = undefined;
      await runAction('click', { target });
      await expect.poll(getPage).toMatchObject({ title, isLoading: false });
      await expect.poll(() => image).toMatchObject(viewport);
      expect((await runAction('snapshot')).image).toMatchObject(viewport);
    }
    await clickAndWaitForPage('Sign in', 'Sign in');
    await clickAndWaitForPage('Allow', 'Opener');
    await expect.poll(readText).toContain('Signed in');
    subscription.dispose();
  });
});

test('the viewport is that of the remaining subscriber that used the page last', async () => {
  const { companion, host: tablet, sessionId, runAction } = await openPage('/cart');
  const { host: phone, client } = await companion.pairClient();
  const getWidth = async () => (await runAction('snapshot')).image.width;
  const subscribe = ({ channel }, width) =>
    channel.request('browser.subscribe', { sessionId, viewport: { width, height: 600 } });
  const sendInput = ({ channel }, kind) =>
    channel.request('browser.input', { sessionId, input: { kind, x: 5, y: 5 } });

  await subscribe(tablet, 900);
  await subscribe(phone, 390);
  await sendInput(tablet, 'pointerDown');
  expect(await getWidth()).toBe(390);
  await sendInput(tablet, 'pointerUp');
  expect(await getWidth()).toBe(900);

  await subscribe(phone, 390);
  await phone.channel.request('browser.unsubscribe', { sessionId });
  await expect.poll(getWidth).toBe(900);
  await subscribe(phone, 390);
  await client.close();
  await expect.poll(getWidth).toBe(900);
});
