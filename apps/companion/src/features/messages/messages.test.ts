import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

async function openScriptedSession(steps) {
  const companion = await startTestCompanion();
  companion.agent.setScript('', steps);
  return openSession(companion);
}

test('pages the history from the newest message', async () => {
  const session = await openScriptedSession([{ type: 'history', messageCount: 4 }]);
  await session.runTurn('go');
  const listPage = (beforePosition) =>
    session.request('message.list', { sessionId: session.sessionId, limit: 3, beforePosition });

  expect(await listPage()).toMatchObject({
    hasOlder: true,
    messages: [{ text: 'part 2', position: 2 }, { text: 'part 3' }, { text: 'part 4' }],
  });
  expect(await listPage(2)).toMatchObject({
    hasOlder: false,
    messages: [{ text: 'go' }, { text: 'part 1' }],
  });
});

test('stores a streaming reply whose chunks split surrogate pairs', async () => {
  const text = '𝒳 and 𠮷';
  const session = await openScriptedSession([
    { type: 'reply', text, chunkLength: 1, chunkDelayMs: 5 },
    { type: 'wait' },
  ]);
  const getReply = async () => (await session.listMessages())[1];

  await session.sendMessage('go');
  await expect.poll(getReply).toMatchObject({ text, detail: { isComplete: false } });
  await session.request('session.cancel', { sessionId: session.sessionId });

  await expect.poll(getReply).toMatchObject({ text, detail: { isComplete: true } });
});

test('searches inside words and in any script, and treats operators as text', async () => {
  const texts = [
    'I changed parseConfig in the Café module.',
    '请运行测试用例',
    'a AND b* is "quoted" (100%)',
    "Да, I don't use ΟΔΟΣ\n  or où.",
    'Opened ガイド.md and 한글.md'.normalize('NFD'),
  ];
  const session = await openScriptedSession(texts.map((text) => ({ type: 'reply', text })));
  await session.runTurn('go');
  async function findMatches(query) {
    const { results } = await session.request('message.search', { query });
    return results.map(({ excerpt }) =>
      excerpt.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
    );
  }

  expect(await findMatches('CAFE config')).toEqual([
    'I changed parse[Config] in the [Café] module.',
  ]);
  expect(await findMatches('"the café"')).toEqual(['I changed parseConfig in [the Café] module.']);
  expect(await findMatches('测试')).toEqual(['请运行[测试]用例']);
  expect(await findMatches('b* AND (100%')).toEqual(['a [AND] [b*] is "quoted" [(100%])']);
  expect(await findMatches('да don’t “οδός or” OU')).toEqual([
    "[Да], I [don't] use [ΟΔΟΣ or] [où].",
  ]);
  expect(await findMatches('ガイド 한글')).toEqual(['Opened [ガイド].md and [한글].md']);
  for (const query of ['', 'config 测试', 'NEAR("', 'x\0yz'])
    expect(await findMatches(query)).toEqual([]);

  await session.request('session.delete', { sessionId: session.sessionId });
  expect(await findMatches('config')).toEqual([]);
});
