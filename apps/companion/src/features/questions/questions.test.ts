import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { encodeAnswers, parseForm } from './question-form.ts';

async function askQuestion() {
  const companion = await startTestCompanion();
  companion.agent.setScript('', [
    { type: 'question', text: 'Which database?', options: ['SQLite', 'PostgreSQL'] },
  ]);
  const session = await openSession(companion);
  await session.sendMessage('add storage');
  const question = await session.waitForQuestion();
  const sendAnswer = (answers) => session.request('question.answer', { id: question.id, answers });
  return { agent: companion.agent, session, question, sendAnswer };
}

test('passes the first valid answer to the agent and keeps it in the history', async () => {
  const { agent, session, question, sendAnswer } = await askQuestion();
  expect(question.fields).toMatchObject([
    { text: 'Which database?', options: [{ label: 'SQLite' }, { label: 'PostgreSQL' }] },
  ]);
  expect(session.getSession()).toMatchObject({ status: 'running', unread: true });

  for (const answer of [[], ['Oracle'], ['SQLite', 'PostgreSQL']]) {
    await expect(sendAnswer({ answer })).rejects.toMatchObject({ code: 'invalid_input' });
  }
  await sendAnswer({ answer: ['SQLite'] });

  await expect(sendAnswer(null)).rejects.toMatchObject({ code: 'conflict' });
  await session.waitForStatus('finished');
  expect(agent.getOutcomes()).toMatchObject([{ answer: 'SQLite' }]);
  expect((await session.listMessages())[1].text).toBe('Which database?\nAnswer: SQLite');
});

test('closes the question when the turn is cancelled', async () => {
  const { session } = await askQuestion();

  await session.request('session.cancel', { sessionId: session.sessionId });

  expect(session.host.stores.questions.getState().size).toBe(0);
});

test('encodes each property type and routes an own answer to its property', () => {
  const properties = {
    targets: {
      type: 'array',
      title: 'Targets',
      description: 'Which targets?',
      items: { enum: ['web', 'ios'] },
    },
    targets_custom: { type: 'string', title: 'Other' },
    isStrict: { type: 'boolean', title: 'Use strict mode' },
    port: { type: 'integer', title: 'Port' },
  };
  const formFields = parseForm({
    mode: 'form',
    message: 'Please answer.',
    requestedSchema: { properties },
  });
  const encodeForm = (answers) => encodeAnswers(formFields, new Map(Object.entries(answers)));

  expect(formFields.map(({ field }) => field.text)).toEqual([
    'Which targets?',
    'Use strict mode',
    'Port',
  ]);
  expect(formFields.map(({ field }) => field.valueType)).toEqual(['text', 'text', 'integer']);
  expect(encodeForm({ targets: ['web', 'desktop'], isStrict: ['false'], port: [' 80 '] })).toEqual({
    targets: ['web'],
    targets_custom: 'desktop',
    isStrict: false,
    port: 80,
  });
  expect(() => encodeForm({ port: ['8.5'] })).toThrow('type integer');
});
