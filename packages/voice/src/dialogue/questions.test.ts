import { expect, test } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

test('reads a question with its options, and sends the spoken label as its answer', async () => {
  const { host, waitForSpokenSentences, sayAndWait, getSentTexts } = await startTestDialogue();
  host.askQuestion('backend', {});
  expect(await waitForSpokenSentences()).toEqual([
    'backend asks:',
    'Which database?',
    'Option 1: SQLite.',
    'Option 2: PostgreSQL.',
  ]);
  expect(await sayAndWait("Let's go with SQLite.")).toEqual(['You chose SQLite.']);
  expect(host.getRequests('question.answer')).toEqual([
    { id: 'question-backend', answers: { database: ['SQLite'] } },
  ]);
  expect(getSentTexts()).toEqual([]);
});

test('asks one field at a time, and prefers an exact label to a command', async () => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.askQuestion(
    'backend',
    {},
    { name: 'action', text: 'On failure?', labels: ['Stop', 'Retry'] },
    { name: 'notes', text: 'Notes?', labels: [], allowsFreeText: true, isRequired: false },
  );
  await waitForSpokenSentences();
  expect(await sayAndWait('Option two.')).toContain('On failure?');
  await sayAndWait('Stop.');
  await sayAndWait('Skip.');
  expect(host.getRequests('question.answer')).toMatchObject([
    { answers: { database: ['PostgreSQL'], action: ['Stop'], notes: [] } },
  ]);
});

test('sends speech that answers nothing as chat', async () => {
  const { host, waitForSpokenSentences, sayAndWait, getSentTexts } = await startTestDialogue();
  host.askQuestion('backend', {});
  await waitForSpokenSentences();
  expect(await sayAndWait('Is SQLite fast enough?')).toEqual(['The question is still waiting.']);
  expect(getSentTexts()).toEqual(['Is SQLite fast enough?']);
});

test('does not take speech that began before the question as its answer', async () => {
  const { host, say, getSentTexts } = await startTestDialogue();
  setTimeout(() => host.askQuestion('backend', { allowsFreeText: true }), 500);
  await say('Also add an index', 2000);
  expect(host.getRequests('question.answer')).toEqual([]);
  expect(getSentTexts()).toEqual(['Also add an index']);
});

test.each([
  ['Yes.', ['Keep the existing database', 'Drop it and use a fresh one']],
  ['What?', ['Merge now', 'Wait for CI']],
  ['Two.', ['2 spaces', '4 spaces', 'Tabs']],
])('%j selects none of %j unconfirmed', async (text, labels) => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.askQuestion('backend', { labels });
  await waitForSpokenSentences();
  expect(await sayAndWait(text)).not.toEqual([]);
  expect(host.getRequests('question.answer')).toEqual([]);
});

test('sends an ambiguous answer after "yes"', async () => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.askQuestion('backend', { labels: ['2 spaces', '4 spaces'] });
  await waitForSpokenSentences();
  expect(await sayAndWait('Two.')).toEqual(['Did you mean 2 spaces?', 'Yes or no?']);
  expect(await sayAndWait('Yes.')).toEqual(['You chose 2 spaces.']);
});

test('repeats a free-text question on request, and takes a spoken number', async () => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.askQuestion('backend', {
    text: 'How many?',
    labels: [],
    allowsFreeText: true,
    valueType: 'integer',
  });
  await waitForSpokenSentences();
  expect(await sayAndWait('Can you repeat that?')).toEqual(['Question:', 'How many?']);
  expect(await sayAndWait('Four.')).toEqual(['You chose 4.']);
  expect(host.getRequests('question.answer')).toMatchObject([{ answers: { database: ['4'] } }]);
});

test("asks again instead of answering after another session's question was named", async () => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.askQuestion('backend', {});
  await waitForSpokenSentences();
  host.askQuestion('docs', {});
  await waitForSpokenSentences();
  expect(await sayAndWait('Option one.')).toContain('backend asks:');
  expect(host.getRequests('question.answer')).toEqual([]);
});

test('"scratch that" asks the previous field again', async () => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.askQuestion('backend', {}, { name: 'tests', text: 'Add tests?', labels: ['Yes', 'No'] });
  await waitForSpokenSentences();
  await sayAndWait('Option one.');
  expect(await sayAndWait('Scratch that.')).toContain('Which database?');
  await sayAndWait('Option two.');
  await sayAndWait('Yeah.');
  expect(host.getRequests('question.answer')).toMatchObject([
    { answers: { database: ['PostgreSQL'], tests: ['Yes'] } },
  ]);
});

test('takes no answer in a listening interval before the whole question has been read', async () => {
  const { host, say } = await startTestDialogue();
  host.askQuestion('backend', { text: `${'I checked. '.repeat(25)}Which one shall I delete?` });
  await say('SQLite.');
  expect(host.getRequests('question.answer')).toEqual([]);
});
