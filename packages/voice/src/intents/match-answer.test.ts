import { expect, test } from 'vitest';
import { createQuestionField } from '../../../../dev/voice/records.ts';
import { matchAnswer } from './match-answer.ts';

function answerField(transcript, overrides) {
  return matchAnswer(
    createQuestionField({ labels: [], allowsFreeText: true, ...overrides }),
    transcript,
  );
}

test.each([
  ['Zero.', '0', true],
  ['Twenty-five', '25', true],
  ['About a hundred and five.', '105', true],
  ['two thousand five hundred', '2500', true],
  ['1,000', '1000', true],
  ['eight zero eight zero', '8080', true],
  ['Minus two point five', '-2.5', true],
  ['-0.5', '-0.5', true],
  ['One second', '1', true],
  ['Five minutes', '5', false],
  ['For.', '4', false],
])('reads %j as the number %s with isCertain %j', (transcript, value, isCertain) => {
  const answer = answerField(transcript, { text: 'How many seconds?', valueType: 'number' });
  expect(answer).toMatchObject({ kind: 'number', values: [value], isCertain });
});

test.each(['2.5', 'two point five', 'three or four', 'Not four', 'One moment.', 'Many'])(
  '%j is no integer answer',
  (transcript) => {
    expect(answerField(transcript, { valueType: 'integer' })).toBeNull();
  },
);

test.each([
  'Can you repeat that?',
  'What?',
  'Um.',
  'Hmm, let me think.',
  'Skip.',
  'Option three',
  'The third one',
])('%j is no free-text answer', (transcript) => {
  expect(answerField(transcript, { labels: ['SQLite', 'Postgres'] })).toBeNull();
});

test.each([
  ['Call it dry run.', true],
  ['What do you mean?', false],
])('takes %j as free text with isCertain %j', (transcript, isCertain) => {
  expect(answerField(transcript, {})).toEqual({
    kind: 'freeText',
    values: [transcript],
    isCertain,
    isExact: false,
  });
});

test.each([
  ['Um, stop.', { labels: ['Stop', 'Retry'] }, { values: ['Stop'], isExact: true }],
  ['Stop.', { labels: ['Stop the server', 'Retry'] }, { isExact: false }],
  ['Skip.', { isRequired: false }, { kind: 'skip', isExact: true }],
  ['Skip.', { labels: ['Skip', 'Run'], isRequired: false }, { values: ['Skip'], isExact: true }],
])('sets isExact for %j and %j', (transcript, field, expected) => {
  expect(answerField(transcript, field)).toMatchObject(expected);
});

test.each([
  ['Keep the database.', { labels: ['Drop it', 'Keep it'] }, ['Keep it'], true],
  ["Don't drop it, keep it.", { labels: ['Drop it', 'Keep it'] }, ['Keep it'], false],
  ['npm, no wait, yarn.', { labels: ['npm', 'Yarn'] }, ['Yarn'], false],
  ['Five, no, three.', { labels: [], valueType: 'integer' }, ['3'], false],
  ["Don't keep the database.", { labels: ['Drop it', 'Keep it'] }, undefined, undefined],
])('reads %j for %j as %j with isCertain %j', (transcript, field, values, isCertain) => {
  const answer = matchAnswer(createQuestionField(field), transcript);
  expect([answer?.values, answer?.isCertain]).toEqual([values, isCertain]);
});
