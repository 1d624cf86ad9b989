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

test('a session of 10,000 messages opens at its end and pages on scroll', async ({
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
  expect((await speech.getSpokenTexts()).join()).not.toContain('part');
  expect(await speech.getPlayedSounds()).not.toContain('chime');

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getPart(page, 10_000)).toBeInViewport();
  await expect.poll(() => chat.getBubbles('Agent').count()).toBeLessThan(30);
});

/**
 * Runs in the page. Scrolls nearly a screen per frame until `part <lastNumber>` is visible, and waits at an
 * edge. A jump is a row that moves by another distance than the scroll did. Throws if no new part
 * appears for `stallTimeoutMs`.
 */
async function scrollFrameByFrame(log, { direction, lastNumber, stallTimeoutMs }) {
  const scroller = log.firstElementChild;
  const getTop = (element) => element.getBoundingClientRect().top;
  const seenNumbers = new Set();
  const jumps = [];
  let progressTime = performance.now();
  for (;;) {
    const { top, bottom } = scroller.getBoundingClientRect();
    const replies = [...log.querySelectorAll('[aria-label=Agent]')].filter(
      (reply) => getTop(reply) + reply.offsetHeight > top && getTop(reply) < bottom,
    );
    const previousCount = seenNumbers.size;
    for (const reply of replies) seenNumbers.add(Number(reply.textContent.split(' ')[1]));
    if (seenNumbers.size > previousCount) progressTime = performance.now();
    if (performance.now() - progressTime > stallTimeoutMs) {
      const { scrollTop, scrollHeight, textContent } = scroller;
      const edges = [textContent.slice(0, 100), textContent.slice(-100)];
      throw new Error(`scroll stalled: ${JSON.stringify({ scrollTop, scrollHeight, edges })}`);
    }
    const hasArrived = [...seenNumbers].some((number) => direction * (number - lastNumber) >= 0);
    if (hasArrived || jumps.length > 0) return { seenNumbers: [...seenNumbers], jumps };

    const anchor = replies.at(direction < 0 ? 0 : -1);
    scroller.scrollTop += direction * 0.9 * scroller.clientHeight;
    const expectedTop = getTop(anchor);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    if (!anchor.isConnected || Math.abs(getTop(anchor) - expectedTop) > 1)
      jumps.push({ text: anchor.textContent, expectedTop, top: getTop(anchor) });
  }
}

async function expectScrollWithoutJump(page, firstNumber, lastNumber) {
  const direction = Math.sign(lastNumber - firstNumber);
  const { seenNumbers, jumps } = await page
    .getByRole('log', { name: 'Messages' })
    .evaluate(scrollFrameByFrame, { direction, lastNumber, stallTimeoutMs: 60_000 });
  expect(jumps).toEqual([]);
  const lowestNumber = Math.min(firstNumber, lastNumber);
  const length = Math.abs(lastNumber - firstNumber) + 1;
  const numbers = Array.from({ length }, (_, index) => lowestNumber + index);
  expect([...new Set(numbers).difference(new Set(seenNumbers))]).toEqual([]);
}

test('a session of 5,000 messages scrolls end to end without a jump while it streams', async ({
  page,
  chat,
  companion,
  session,
}) => {
  // Each step has its own timeout for a stall. The total depends on the machine's frame rate.
  test.setTimeout(900_000);
  await page.setViewportSize({ width: 390, height: 1400 });
  const createReplies = (firstNumber, length, options) =>
    Array.from({ length }, (_, index) => ({
      type: 'reply',
      text: `part ${firstNumber + index}${index % 17 === 0 ? ' with more lines'.repeat(9) : ''}`,
      ...options,
    }));
  companion.agent.setScript('recite', [
    { type: 'history', messageCount: 4400 },
    ...createReplies(4401, 600, { chunkLength: 500 }),
    { type: 'wait' },
    ...createReplies(5001, 300, { chunkLength: 20, chunkDelayMs: 30 }),
    { type: 'wait' },
    ...createReplies(5301, 20),
  ]);
  await companion.request('user.message', { sessionId: session.id, text: 'recite' });
  await expect(getPart(page, 5000)).toBeInViewport({ timeout: 120_000 });

  await expectScrollWithoutJump(page, 5000, 4900);
  companion.agent.releaseGate();
  await expectScrollWithoutJump(page, 4900, 1);
  await expectScrollWithoutJump(page, 1, 5000);

  await scrollToPart(page, 5300, 1);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeHidden({ timeout: 200 });
  }).toPass({ timeout: 60_000 });
  companion.agent.releaseGate();
  await expect(getPart(page, 5320)).toBeInViewport();
  expect(await chat.getBubbles('Agent').count()).toBeLessThan(100);
});

test('pages across collapsed turns in both directions without a jump', async ({
  pairedPage: page,
  companion,
}) => {
  test.slow();
  const turnCount = 30;
  const session = await companion.createSession('Archive');
  const { host } = await companion.pairClient();
  // 690 messages exceed the window, and nearly every page boundary is inside a turn.
  const reads = Array.from({ length: 21 }, () => ({ type: 'read', path: 'README.md' }));
  for (let number = 1; number <= turnCount; number++) {
    const text = `part ${number}${' with more lines'.repeat(9)}`;
    companion.agent.setScript(`turn ${number}.`, [
      ...reads,
      { type: 'reply', text, chunkLength: 500 },
    ]);
    await companion.request('user.message', { sessionId: session.id, text: `turn ${number}.` });
  }
  const getSummary = () => host.stores.turns.getState().get(session.id)?.summary;
  await expect.poll(getSummary, { timeout: 120_000 }).toContain(`part ${turnCount} `);
  await openSession(page, companion, session);
  await expect(getPart(page, turnCount)).toBeInViewport();

  await expectScrollWithoutJump(page, turnCount, 1);
  await expect(getPart(page, turnCount)).not.toBeAttached();
  await expectScrollWithoutJump(page, 1, turnCount);
  await expect(createChatDriver(page).getBubbles('Work').last()).toHaveText('Read README.md');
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
