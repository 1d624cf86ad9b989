import { expect, test } from 'vitest';
import { toAttachmentBlocks } from '../prompts/attachment-content.ts';
import { compareHistories } from './compare-histories.ts';

const ROLES = { '>': 'user', '<': 'agent', $: 'tool' };

/** Each word is a message whose first character gives its role. */
const parseMessages = (text) =>
  text
    .split(' ')
    .map((word, position) => ({ role: ROLES[word[0]], text: word.slice(1), position }));

function compareTexts(chatText, storedText, importEndPosition = 0) {
  const chat = parseMessages(chatText).filter(({ role }) => role !== 'tool');
  const { newMessages, lostPromptCount } = compareHistories(
    chat,
    parseMessages(storedText),
    importEndPosition,
  );
  return [newMessages.map(({ text }) => text).join(' '), lostPromptCount];
}

test.each([
  ['equal histories', '>a <1', '>a <1', ''],
  ['a later turn', '>a <1', '>a <1 >b $t <2', 'b t 2'],
  ['a repeated prompt and reply', '>a <1 >a <1', '>a <1 >a <1 >a <1', 'a 1'],
  ['a note beside the prompt', '>a <1', '>a(note) <1 >b <2', 'b 2'],
  ['a prompt that never reached the agent', '>a <1 >x >b <2', '>a <1 >b <2 >c <3 >x <4', 'c 3 x 4'],
  ['a final prompt that never reached the agent', '>a <1 >x', '>a <1 >b <2', 'b 2'],
  ['an undelivered prompt within a later one', '>a <1 >ok', '>a <1 >look <2', 'look 2'],
  ['a local command', '>a <1 >/context <2', '>a <1 >b <3', 'b 3'],
  ["the companion's own prompt", '>a <1 <2', '>a <1 >note <2 >b <3', 'b 3'],
  ['a prompt that was retried twice', '>a <error <error <1', '>a >a <marker >a <1 >b <2', 'b 2'],
  ['two utterances in one prompt', '>a <1 >b >c <2', '>a <1 >b,c <2 >d <3', 'd 3'],
  ['output that the chat missed at a crash', '>a <1', '>a <1 $t <2', ''],
  ['an unanswered marker', '>a <1', '>a <1 >marker', ''],
  ['an image without text', '>a <1 > <2', '>a <1 <2 >b <3', 'b 3'],
  ['an image whose reply joins the previous one', '>a <1 > <2', '>a <12 >b <3', 'b 3'],
  ['an image that is replayed as a link', '>a <1 > <2', '>a <1 >[image] <2 >b <3', 'b 3'],
  ['an image as the first prompt', '> <1', '<1 >b <2', 'b 2'],
  ['an image before a later prompt', '>a <1 > <2 >b <3', '>a <1 <2 >b <3 >c <4', 'c 4'],
  ['a store that lacks the start', '>a <1 >b <2', '>summary >b <2 >c <3', 'c 3'],
])('finds the new messages with %s', (_name, chat, stored, expectedText) => {
  expect(compareTexts(chat, stored)).toEqual([expectedText, 0]);
});

test('matches a prompt without text to the description of its attachment', () => {
  const [{ text }] = toAttachmentBlocks({ type: 'file', name: 'a.bin', path: '/missing/a.bin' });
  const deskMessages = parseMessages('>b <2');
  const stored = [{ role: 'user', text }, ...parseMessages('$t'), ...deskMessages];

  expect(compareHistories(parseMessages('>'), stored, 0).newMessages).toEqual(deskMessages);
});

test('completes a turn that was imported while it ran', () => {
  expect(compareTexts('>a <1 >b <2 $t', '>a <1 >b <2 $t $u <3', 5)).toEqual(['u 3', 0]);
});

test('counts the prompts that a fork has dropped', () => {
  expect(compareTexts('>a <1 >b <2 >c <3', '>a <1 >d <4')).toEqual(['d 4', 2]);
});
