import { expect, test } from 'vitest';
import { createQuestionField } from '../../../../dev/voice/records.ts';
import { startTestConversation } from '../../../../dev/voice/test-conversation.ts';
import { matchFieldAnswer } from './question-field.ts';

test('A3: reads a question with its options, and sends the spoken label as its answer', async () => {
  const { host, hearSentences, sayAndHear, getSentTexts } = await startTestConversation();
  host.askQuestion('backend', {});
  expect(await hearSentences()).toEqual([
    'backend asks:',
    'Which database?',
    'Option 1: SQLite.',
    'Option 2: PostgreSQL.',
  ]);
  expect(await sayAndHear('Sequel light.')).toEqual(['You chose SQLite.']);
  expect(host.getRequests('question.answer')).toEqual([
    { id: 'question-backend', answers: { database: ['SQLite'] } },
  ]);
  expect(getSentTexts()).toEqual([]);
});

test('asks one field at a time, and prefers an exact label to a command', async () => {
  const { host, hearSentences, sayAndHear } = await startTestConversation();
  host.askQuestion(
    'backend',
    {},
    { name: 'action', text: 'On failure?', labels: ['Stop', 'Retry'] },
    { name: 'notes', text: 'Notes?', labels: [], allowsFreeText: true, isRequired: false },
  );
  await hearSentences();
  expect(await sayAndHear('Option two.')).toContain('On failure?');
  await sayAndHear('Stop.');
  await sayAndHear('Skip.');
  expect(host.getRequests('question.answer')).toMatchObject([
    { answers: { database: ['PostgreSQL'], action: ['Stop'], notes: [] } },
  ]);
});

test('sends speech that answers nothing as chat', async () => {
  const { host, hearSentences, sayAndHear, getSentTexts } = await startTestConversation();
  host.askQuestion('backend', {});
  await hearSentences();
  expect(await sayAndHear('Is SQLite fast enough?')).toEqual(['The question is still waiting.']);
  expect(getSentTexts()).toEqual(['Is SQLite fast enough?']);
});

test('does not take speech that began before the question as its answer', async () => {
  const { host, say, getSentTexts } = await startTestConversation();
  setTimeout(() => host.askQuestion('backend', { allowsFreeText: true }), 500);
  await say('Also add an index', 2000);
  expect(host.getRequests('question.answer')).toEqual([]);
  expect(getSentTexts()).toEqual(['Also add an index']);
});

test.each([
  ['Option to.', {}, ['PostgreSQL']],
  ['2', {}, ['PostgreSQL']],
  ['The first one.', {}, ['SQLite']],
  ['Postgres', {}, ['PostgreSQL']],
  ['Option three', { allowsFreeText: true }, null],
  ['Not SQLite', {}, null],
  ['Option one and two', {}, null],
  ['Options one and two.', { allowsMultiple: true }, ['SQLite', 'PostgreSQL']],
  ['Postgres, and SQLite.', { allowsMultiple: true }, ['PostgreSQL', 'SQLite']],
  ['Use Redis instead.', { allowsFreeText: true }, ['Use Redis instead.']],
  ['Yes', { labels: ['Yes (Recommended)', 'Yes, but later'] }, ['Yes (Recommended)']],
  ['Two', { labels: ['2', '4'] }, ['2']],
  ['Option two', { labels: ['2', '4'] }, ['4']],
  ['Uninstall', { labels: ['Install', 'Wait'] }, null],
  ['Delete', { labels: ["Don't delete", 'Remove them'] }, null],
])('matches the answer %j for %j', (transcript, field, expected) => {
  expect(matchFieldAnswer(createQuestionField(field), transcript)).toEqual(expected);
});
