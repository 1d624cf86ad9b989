import { expect, test } from 'vitest';
import { createMessageSelector } from './message-selector.ts';

const PROMPT = { id: 'prompt', text: 'Go', detail: { kind: 'prompt' } };
const createState = (text, isComplete = false) => ({
  messages: [PROMPT, { id: 'reply', text, detail: { kind: 'reply', isComplete } }],
});

test('changes at the first visible chunk and at the end of a reply, and at no chunk between', () => {
  const states = [' ', ' a', ' ab', ' abc'].map((text) => createState(text));
  const results = [...states, createState(' abc', true)].map(createMessageSelector());
  expect(results.map((messages) => messages[1].text)).toEqual([' ', ' a', ' a', ' a', ' abc']);
  expect(results[3]).toBe(results[1]);
});
