import { createWindowUrl } from '@voice-coding/companion';
import { launch } from 'puppeteer-core';
import { expect, test as baseTest, TABLET_VIEWPORT } from '../fixtures/index.ts';
import { startDesktopSession } from './desktop-session.ts';
import { startVirtualAudio } from './virtual-audio.ts';

const test = baseTest.extend({ appVariant: 'production' });

/** Lasts about 25 s, so that the media keys arrive during it also on a loaded machine. */
const LONG_SENTENCE = `The parser now accepts ${'weeks and days and hours and '.repeat(14)}minutes.`;

/** Records what reaches the real synthesizer and every microphone track. */
function observeAudioApis() {
  Object.assign(globalThis, { spokenTexts: [], microphoneTracks: [] });
  const speak = speechSynthesis.speak.bind(speechSynthesis);
  speechSynthesis.speak = (utterance) => {
    utterance.addEventListener('start', () => globalThis.spokenTexts.push(utterance.text));
    speak(utterance);
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    globalThis.microphoneTracks.push(...stream.getTracks());
    return stream;
  };
}

// Playwright emulates focus, which keeps a minimized page visible. Puppeteer does not.
test('a hidden window speaks, notifies and obeys media keys, with the microphone closed', async ({
  companion,
}) => {
  await using audio = await startVirtualAudio();
  await using desktop = await startDesktopSession();
  const { executablePath, env, args } = audio.launchOptions;
  await using browser = await launch({
    executablePath,
    env: { ...env, DBUS_SESSION_BUS_ADDRESS: desktop.busAddress },
    args: [...args, '--no-sandbox'],
    ignoreDefaultArgs: [
      '--mute-audio',
      '--disable-background-timer-throttling',
      '--disable-backgrounding-occluded-windows',
      '--disable-renderer-backgrounding',
    ],
    defaultViewport: TABLET_VIEWPORT,
  });
  const [page] = await browser.pages();
  page.setDefaultTimeout(90_000);
  await page.evaluateOnNewDocument(observeAudioApis);
  const devTools = await page.createCDPSession();
  const { windowId } = await devTools.send('Browser.getWindowForTarget');
  const getSpokenTexts = () => page.evaluate('spokenTexts');
  const getTrackStates = () => page.evaluate('microphoneTracks.map((track) => track.readyState)');
  const isSpeaking = () => page.evaluate('speechSynthesis.speaking');
  const clickControl = (role, name) =>
    page.locator(`::-p-aria([role="${role}"][name="${name}"])`).click();

  async function setVisibility(visibility) {
    const windowState = visibility === 'hidden' ? 'minimized' : 'normal';
    await devTools.send('Browser.setWindowBounds', { windowId, bounds: { windowState } });
    await expect.poll(() => page.evaluate('document.visibilityState')).toBe(visibility);
  }

  const { agent } = companion;
  const parser = await companion.createSession('Parser');
  const docs = await companion.createSession('Docs');
  const sendPrompt = (session, text) =>
    companion.request('user.message', { sessionId: session.id, text });
  agent.setScript('add weeks', [{ type: 'reply', text: `${LONG_SENTENCE} Nobody hears this.` }]);
  agent.setScript('publish', [{ type: 'command', command: 'true' }]);

  const windowUrl = new URL(await createWindowUrl(companion));
  await devTools.send('Browser.setPermission', {
    origin: windowUrl.origin,
    permission: { name: 'notifications' },
    setting: 'granted',
  });
  windowUrl.pathname = `/hosts/${companion.getCompanion().transport.hostId}/sessions/${parser.id}`;
  await page.goto(windowUrl.href);
  await page.waitForSelector('::-p-text(Tap the microphone to talk)');
  await page.goto(`${windowUrl.origin}/settings`);
  await clickControl('switch', 'Keep running in the background');
  await clickControl('switch', 'Microphone');
  await page.waitForSelector('[aria-label="Microphone"][aria-checked="true"]');
  await page.goto(windowUrl.origin + windowUrl.pathname);
  await page.locator('::-p-text(Listening)').click();

  await setVisibility('hidden');
  await expect.poll(getTrackStates).not.toContain('live');
  const closedTrackStates = await getTrackStates();
  expect(closedTrackStates).toContain('ended');

  await test.step('a result is spoken and posted', async () => {
    using speaker = audio.speaker.startMonitor();
    await sendPrompt(parser, 'add weeks');
    await expect.poll(getSpokenTexts).toEqual([LONG_SENTENCE]);
    await expect.poll(() => speaker.audibleDurationMs).toBeGreaterThan(500);
    await expect
      .poll(desktop.listNotifications)
      .toMatchObject([{ title: 'Parser', body: expect.stringMatching(/Finished$/) }]);
  });

  await test.step('media keys pause, continue and skip', async () => {
    await expect(() => desktop.pressMediaKey('PlayPause')).toPass();
    await expect.poll(isSpeaking).toBe(false);
    await desktop.pressMediaKey('PlayPause');
    await expect.poll(getSpokenTexts).toEqual([LONG_SENTENCE, LONG_SENTENCE]);
    await desktop.pressMediaKey('Next');
    await expect.poll(isSpeaking).toBe(false);
  });

  await test.step('another device withdraws the notification by reading the result', async () => {
    const { host } = await companion.pairClient();
    await host.channel.request('session.read', { sessionId: parser.id });
    await expect.poll(desktop.listNotifications).toEqual([]);
  });

  await sendPrompt(docs, 'publish');
  await expect
    .poll(getSpokenTexts)
    .toEqual([LONG_SENTENCE, LONG_SENTENCE, 'Docs is waiting for an approval.']);
  await expect
    .poll(desktop.listNotifications)
    .toMatchObject([{ title: 'Docs', body: expect.stringMatching(/Waiting for your approval$/) }]);
  expect(await page.evaluate('document.visibilityState')).toBe('hidden');
  expect(await getTrackStates()).toEqual(closedTrackStates);

  await test.step('a click opens the session, with its request read and undecided', async () => {
    desktop.clickNotification(desktop.listNotifications()[0]);
    await expect.poll(desktop.listNotifications).toEqual([]);
    // Headless Chromium has no window manager to obey `window.focus()`.
    await setVisibility('visible');
    await expect.poll(() => page.url()).toContain(docs.id);
    await expect.poll(getSpokenTexts).toContain('Approve or reject this?');
    await expect.poll(getTrackStates).toContain('live');
    expect(agent.getOutcomes()).toEqual([]);
  });
});
