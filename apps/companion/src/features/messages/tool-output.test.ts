import { subscribeToToolOutput } from '@voice-coding/client';
import { MAX_TOOL_OUTPUT_LENGTH, truncateToolOutput } from '@voice-coding/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { findAppendedText } from './tool-output.ts';

function createOutputStep(data) {
  const _meta = { terminal_output_delta: { data } };
  const update = {
    sessionUpdate: 'tool_call_update',
    toolCallId: 'call',
    title: 'npm test',
    _meta,
  };
  return { type: 'updates', updates: [update] };
}

test('sends tool output only to a subscriber: whole at first and after a reconnect, otherwise as deltas', async () => {
  const companion = await startTestCompanion();
  const lines = Array.from({ length: 2000 }, (_, index) => `ok ${index}\n`).join('');
  companion.agent.setScript('', [
    createOutputStep(lines),
    { type: 'wait' },
    createOutputStep('passed'),
  ]);
  const session = await openSession(companion);
  const { sessionId, host } = session;
  const events = [];
  host.channel.onEvent((event) => events.push(event));
  await session.sendMessage('go');
  await expect.poll(session.listMessages).toHaveLength(2);

  let state;
  const [, { id: messageId }] = await session.listMessages();
  subscribeToToolOutput(host.channel, { sessionId, messageId }, (nextState) => (state = nextState));
  await expect.poll(() => state).toEqual({ output: truncateToolOutput(lines) });
  companion.agent.releaseGate();
  const output = truncateToolOutput(`${lines}passed`);
  await expect.poll(() => state).toEqual({ output });
  await session.reconnect();

  await expect
    .poll(() => events.filter(({ type }) => type === 'toolOutput.update'))
    .toMatchObject([
      { isDelta: false },
      { isDelta: true, text: 'passed' },
      { isDelta: false, text: output },
    ]);
  expect(events.filter(({ message }) => message?.detail.output)).toEqual([]);
  await expect(
    session.request('toolOutput.subscribe', { sessionId: 'other', messageId }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('message.list omits tool output or tool calls on request', async () => {
  const companion = await startTestCompanion();
  companion.agent.setScript('', [createOutputStep('passed'), { type: 'reply', text: 'Done.' }]);
  const session = await openSession(companion);
  await session.runTurn('go');
  const listPage = async (omit) =>
    (await session.request('message.list', { sessionId: session.sessionId, limit: 2, omit }))
      .messages;

  expect(await listPage()).toMatchObject([{ detail: { output: 'passed' } }, { text: 'Done.' }]);
  expect(await listPage('toolOutput')).toMatchObject([
    { detail: { output: '' } },
    { text: 'Done.' },
  ]);
  expect(await listPage('toolCalls')).toMatchObject([{ text: 'go' }, { text: 'Done.' }]);
});

test('findAppendedText reproduces a truncated output with no more than the appended text', () => {
  const createText = (maxCount) =>
    fc
      .array(fc.tuple(fc.string({ maxLength: 3 }), fc.nat(maxCount)), { maxLength: 4 })
      .map((runs) => runs.map(([unit, count]) => unit.repeat(count)).join(''));
  const property = fc.property(
    createText(MAX_TOOL_OUTPUT_LENGTH),
    createText(500),
    (start, appended) => {
      const previous = truncateToolOutput(start);
      const next = truncateToolOutput(previous + appended);
      const text = findAppendedText(previous, next);
      expect(text.length).toBeLessThanOrEqual(appended.length);
      expect(truncateToolOutput(previous + text)).toBe(next);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
  expect(findAppendedText('50% done', '100% done')).toBeUndefined();
});
