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

test('selects the planning and the asking mode by purpose', async () => {
  const session = await openSession(await startTestCompanion());
  const { sessionId } = session;
  const selectMode = (purpose) => session.request('controls.selectMode', { sessionId, purpose });
  await session.request('controls.setMode', { sessionId, modeId: 'acceptEdits' });

  expect(await selectMode('planning')).toEqual({ modeName: 'Plan' });
  expect(session.getControls()).toMatchObject({ modeId: 'plan', asksBeforeActing: true });
  expect(await selectMode('asking')).toEqual({ modeName: 'Ask first' });
  expect(session.getControls()).toMatchObject({ modeId: 'default', asksBeforeActing: true });
});

test.each([
  ['acceptEdits', 'default', 'Accept edits'],
  ['default', 'acceptEdits', 'Ask first'],
])(
  'keeps planning across a restart, then returns to the selected mode %s although the agent reports %s',
  async (modeId, reportedModeId, modeName) => {
    const companion = await startTestCompanion();
    companion.agent.setScript('implement', [{ type: 'switchMode', modeId: reportedModeId }]);
    const session = await openSession(companion);
    const { sessionId } = session;
    await session.request('controls.setMode', { sessionId, modeId });
    await session.request('controls.selectMode', { sessionId, purpose: 'planning' });
    await companion.restart().then(session.reconnect);

    await session.runTurn('implement');
    await expect
      .poll(async () => (await session.listMessages()).map(({ text }) => text))
      .toContain(`Planning has ended. The mode is now ${modeName}.`);
    await companion.restart().then(session.reconnect);
    await session.runTurn('continue');

    expect(companion.agent.getPrompts()).toMatchObject([{ modeId: 'plan' }, { modeId }]);
  },
);

test('does not report a custom agent without modes as one that asks', async () => {
  const agentSource = `
    require('node:readline').createInterface(process.stdin).on('line', (line) => {
      const result = { protocolVersion: 1, sessionId: 'only' };
      console.log(JSON.stringify({ jsonrpc: '2.0', id: JSON.parse(line).id, result }));
    });`;
  const companion = await startTestCompanion();
  const { agent } = await companion.request('agent.add', {
    name: 'Modeless',
    command: process.execPath,
    args: ['--eval', agentSource],
  });
  const { request, sessionId, getControls } = await openSession(companion, { agentId: agent.id });

  expect(await request('controls.selectMode', { sessionId, purpose: 'asking' })).toEqual({
    modeName: null,
  });
  expect(getControls()).toMatchObject({ modeId: null, asksBeforeActing: false });
});
