import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

const SYNC_DURATION_MS = 250;

test('a prompt, steering, a decision and an answer reach the agent only after their sync', async () => {
  let syncFile = () => Promise.resolve();
  const companion = await startTestCompanion({ syncFile: () => syncFile() });
  const { agent } = companion;
  agent.setScript('work', [
    { type: 'command', command: 'true' },
    { type: 'question', text: 'Which name?' },
  ]);
  const session = await openSession(companion);
  await session.runTurn('hello');
  const countInputs = () => agent.getPrompts().length + agent.getOutcomes().length;
  const countsAfterSync = [];
  syncFile = () => delay(SYNC_DURATION_MS).then(() => void countsAfterSync.push(countInputs()));

  async function answerQuestion() {
    const { id } = await session.waitForQuestion();
    await session.request('question.answer', { id, answers: { answer: ['parse'] } });
  }

  for (const [name, sendInput] of Object.entries({
    prompt: () => session.sendMessage('work'),
    steering: () => session.sendMessage('and more', { isContinuation: true }),
    decision: () => session.decideApproval(true),
    answer: answerQuestion,
  })) {
    const previousCount = countInputs();
    countsAfterSync.length = 0;
    await sendInput();
    expect(countsAfterSync[0], name).toBe(previousCount);
    await expect.poll(countInputs).toBe(previousCount + 1);
  }
});
