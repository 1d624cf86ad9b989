import { createChatDriver } from './fixtures/chat-driver.ts';
import { expect, openSession, pairPage, test } from './fixtures/index.ts';

async function createLongSession(companion, { messageCount, messageLength }) {
  const session = await companion.createSession('Archive');
  const { host } = await companion.pairClient();
  companion.agent.setScript('recite', [{ type: 'history', messageCount, messageLength }]);
  await companion.request('user.message', { sessionId: session.id, text: 'recite' });
  const getStatus = () => host.stores.sessions.getState().get(session.id).status;
  await expect.poll(getStatus, { timeout: 120_000 }).toBe('finished');
  return session;
}

const getPart = (page, number) =>
  createChatDriver(page)
    .getBubbles('Agent')
    .getByText(new RegExp(`^part ${number}\\b`));

/** Scrolls with the wheel until `part <number>` or a part beyond it is rendered. */
async function scrollToPart(page, number, direction) {
  await page.getByRole('log', { name: 'Messages' }).hover({ position: { x: 20, y: 20 } });
  await expect(async () => {
    await page.mouse.wheel(0, direction * 1500);
    const texts = await createChatDriver(page).getBubbleTexts('Agent');
    expect(texts.some((text) => direction * (text.split(' ')[1] - number) >= 0)).toBe(true);
  }).toPass({ intervals: [50], timeout: 60_000 });
}

test('H1: a session of 10,000 messages opens at its end and pages on scroll', async ({
  page,
  speech,
  companion,
}) => {
  test.slow();
  const session = await createLongSession(companion, { messageCount: 10_000, messageLength: 500 });
  await pairPage(page, companion);
  let receivedByteCount = 0;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => (receivedByteCount += payload.length)),
  );
  await page.clock.install();
  await openSession(page, companion, session);
  const chat = createChatDriver(page);
  await expect(getPart(page, 10_000)).toBeInViewport();
  await expect(chat.input).toBeEditable();

  await page.clock.fastForward('02:00');
  await companion.request('session.rename', { sessionId: session.id, label: 'Renamed' });
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  // One sealed page is about 50 kB.
  expect(receivedByteCount).toBeLessThan(90_000);

  await scrollToPart(page, 9890, -1);
  expect(receivedByteCount).toBeLessThan(250_000);
  expect(await chat.getBubbles('Agent').count()).toBeLessThan(30);
  expect((await speech.getSpokenTexts()).join()).not.toContain('part');
  expect(await speech.getPlayedSounds()).not.toContain('chime');

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getPart(page, 10_000)).toBeInViewport();
});

test('the list follows a streamed reply until the user scrolls up', async ({
  page,
  chat,
  companion,
}) => {
  const createReply = (prefix) => ({
    type: 'reply',
    messageId: 'reply',
    chunkLength: 20,
    chunkDelayMs: 5,
    text: Array.from({ length: 60 }, (_, index) => `${prefix} ${index + 1}\n\n`).join(''),
  });
  companion.agent.setScript('', [createReply('early'), { type: 'wait' }, createReply('late')]);
  const getLine = (text) => chat.getBubbles('Agent').getByText(text, { exact: true });
  await chat.sendMessage('stream');
  await expect(getLine('early 60')).toBeInViewport();

  await getLine('early 58').hover();
  await page.mouse.wheel(0, -800);
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await expect(getLine('early 32')).toBeInViewport();
  companion.agent.releaseGate();
  await expect(getLine('late 60')).toBeAttached();
  await expect(getLine('early 32')).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getLine('late 60')).toBeInViewport();
});

test('a search result opens its session at that message', async ({
  pairedPage: page,
  companion,
}) => {
  await createLongSession(companion, { messageCount: 400 });
  await page.getByRole('button', { name: 'Search' }).click();
  const queryField = page.getByRole('textbox', { name: 'Search messages' });
  await queryField.fill('"unmatched (*');
  await expect(page.getByText('No matching messages')).toBeVisible();

  await queryField.fill('part 137');
  await page.getByRole('button', { name: /^Archive, .+: part 137, Agent/ }).click();
  await expect(getPart(page, 137)).toBeInViewport();
  await scrollToPart(page, 180, 1);

  const chat = createChatDriver(page);
  await chat.sendMessage('continue');
  await expect(chat.getBubbles('Agent').getByText('You said: continue')).toBeInViewport();
});
