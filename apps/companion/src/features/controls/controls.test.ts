import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

test('keeps the selected mode and model visible and in force after a restart and /clear', async () => {
  const companion = await startTestCompanion();
  const session = await openSession(companion);
  const { sessionId } = session;
  const selection = { modeId: 'acceptEdits', modelId: 'thorough' };

  await session.request('controls.setMode', { sessionId, modeId: selection.modeId });
  await session.request('controls.setModel', { sessionId, modelId: selection.modelId });
  await expect(
    session.request('controls.setMode', { sessionId, modeId: 'other' }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
  await session.runTurn('first');
  await companion.restart();
  await session.reconnect();
  expect(session.getControls()).toMatchObject({ ...selection, asksBeforeActing: false });
  await session.runTurn('second');
  await session.sendMessage('/clear');
  await session.runTurn('third');

  expect(companion.agent.getPrompts()).toMatchObject([selection, selection, selection]);
});

test('publishes slash commands and the plan, which /clear removes', async () => {
  const companion = await startTestCompanion();
  companion.agent.setScript('plan', [
    { type: 'plan', entries: ['Read', 'Fix'], completedCount: 1 },
  ]);
  const session = await openSession(companion);

  await session.runTurn('plan');
  expect(session.getControls()).toMatchObject({
    asksBeforeActing: true,
    slashCommands: [{ name: 'explain' }, { name: 'test' }],
    plan: [{ text: 'Read', status: 'completed' }, { text: 'Fix' }],
  });
  await session.sendMessage('/clear');

  expect(session.getControls().plan).toEqual([]);
});

test('switches the agent back when it leaves the asking mode by itself', async () => {
  const companion = await startTestCompanion();
  companion.agent.setScript('first', [{ type: 'switchMode', modeId: 'acceptEdits' }]);
  const session = await openSession(companion);

  await session.runTurn('first');
  await session.runTurn('second');

  expect(companion.agent.getPrompts()[1].modeId).toBe('default');
  expect(session.getControls()).toMatchObject({ modeId: 'default', asksBeforeActing: true });
  expect(companion.agent.getProcessIds('agent')).toHaveLength(1);
});
