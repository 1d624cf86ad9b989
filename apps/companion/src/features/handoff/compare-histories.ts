import type { Message } from '@voice-coding/protocol';
import { hasAttachmentDescription } from '../prompts/attachment-content.ts';
import { isSlashCommand } from '../prompts/prompt-content.ts';

type Entry = Pick<Message, 'role' | 'text'>;
type ChatMessage = Entry & Pick<Message, 'position'>;

/** A user message and the messages up to the next one. */
interface Exchange<Item extends Entry> {
  prompt: string;
  replies: string[];
  messages: [Item, ...Item[]];
}

interface HistoryComparison<Item> {
  /** The end of `stored` that the chat lacks. */
  newMessages: Item[];
  /** The chat's last answered prompts that `stored` lacks, because it continues from before them. */
  lostPromptCount: number;
}

function splitExchanges<Item extends Entry>(messages: Item[]): Exchange<Item>[] {
  const exchanges: Exchange<Item>[] = [];
  for (const message of messages) {
    const text = message.text.trim();
    const last = exchanges.at(-1);
    if (last && message.role !== 'user') last.messages.push(message);
    else
      exchanges.push({
        prompt: message.role === 'user' ? text : '',
        replies: [],
        messages: [message],
      });
    if (message.role === 'agent') exchanges.at(-1)?.replies.push(text);
  }
  return exchanges;
}

/** `stored.prompt` also has what accompanied the user's text. `chat.prompt` is empty if it has only attachments. */
function isSamePrompt(chat: Exchange<Entry>, stored: Exchange<Entry>): boolean {
  if (chat.prompt === '') return stored.prompt === '' || hasAttachmentDescription(stored.prompt);
  // An unanswered "ok" may never have reached the agent, and is no match for an answered "look".
  const mayBeUndelivered = chat.replies.length === 0 && stored.replies.length > 0;
  return mayBeUndelivered ? stored.prompt === chat.prompt : stored.prompt.includes(chat.prompt);
}

/**
 * Returns the indexes of the last pair in a longest common subsequence of the prompts, or -1 twice.
 * Of equally long ones it takes the earliest, so that a repeated prompt counts as new.
 */
function findLastMatch(chat: Exchange<Entry>[], stored: Exchange<Entry>[]): [number, number] {
  function isMatch(chatIndex: number, storedIndex: number): boolean {
    const [chatExchange, storedExchange] = [chat[chatIndex], stored[storedIndex]];
    return Boolean(chatExchange && storedExchange && isSamePrompt(chatExchange, storedExchange));
  }
  // The common prefix is nearly everything, and leaves little for the quadratic part.
  let start = 0;
  while (start < chat.length && isMatch(start, start)) start++;

  let best = { length: 0, pair: [start - 1, start - 1] as [number, number] };
  const lengths = new Uint32Array(stored.length + 1);
  for (let chatIndex = start; chatIndex < chat.length; chatIndex++) {
    let diagonal = 0;
    for (let storedIndex = start; storedIndex < stored.length; storedIndex++) {
      const above = lengths[storedIndex + 1] ?? 0;
      const length = isMatch(chatIndex, storedIndex) ? diagonal + 1 : 0;
      if (
        length > best.length ||
        (length > 0 && length === best.length && storedIndex <= best.pair[1])
      )
        best = { length, pair: [chatIndex, storedIndex] };
      lengths[storedIndex + 1] = Math.max(length, above, lengths[storedIndex] ?? 0);
      diagonal = above;
    }
  }
  return best.pair;
}

/**
 * A retried prompt is in the chat only once, and a prompt of the companion's own not at all. Their
 * replies are. Returns how many of the exchanges after `storedMatch` such replies account for.
 */
function countOwnExchanges(
  chatReplies: string[],
  storedMatch: Exchange<Entry> | undefined,
  laterExchanges: Exchange<Entry>[],
): number {
  const unmatchedReplies = [...chatReplies];
  function matchReply(reply: string): boolean {
    const index = unmatchedReplies.indexOf(reply);
    if (index !== -1) unmatchedReplies.splice(index, 1);
    return index !== -1;
  }
  storedMatch?.replies.forEach(matchReply);
  let ownCount = 0;
  for (const [index, { prompt, replies }] of laterExchanges.entries()) {
    if (replies.filter(matchReply).length > 0) ownCount = index + 1;
    else if (replies.length > 0 && prompt !== storedMatch?.prompt) break;
  }
  return ownCount;
}

/**
 * Compares the user and agent messages of the chat with the conversation that the agent has stored.
 * Agents do not share one kind of message id between live and replayed output, so prompts are
 * matched by text. `importEndPosition` follows the last message that came from an earlier comparison.
 */
export function compareHistories<Item extends Entry>(
  chat: ChatMessage[],
  stored: Item[],
  importEndPosition: number,
): HistoryComparison<Item> {
  if (chat.length === 0) return { newMessages: stored, lostPromptCount: 0 };
  const chatExchanges = splitExchanges(chat).filter(({ messages }) => messages[0].role === 'user');
  const storedExchanges = splitExchanges(stored);
  const [chatIndex, storedIndex] = findLastMatch(chatExchanges, storedExchanges);
  const [chatMatch, storedMatch] = [chatExchanges[chatIndex], storedExchanges[storedIndex]];
  const laterChatExchanges = chatExchanges.slice(chatIndex + 1);

  const laterExchanges = storedExchanges.slice(storedIndex + 1);
  const chatReplies = chatExchanges.slice(Math.max(0, chatIndex)).flatMap(({ replies }) => replies);
  const newExchanges = laterExchanges.slice(
    countOwnExchanges(chatReplies, storedMatch, laterExchanges),
  );

  // An earlier import can have caught the desk in the middle of a turn.
  const endsWithImport =
    laterChatExchanges.length === 0 && (chat.at(-1)?.position ?? 0) < importEndPosition;
  const remainder =
    chatMatch && storedMatch && endsWithImport
      ? storedMatch.messages.slice(importEndPosition - chatMatch.messages[0].position)
      : [];
  const newMessages = [...remainder, ...newExchanges.flatMap(({ messages }) => messages)];
  // An agent stores markers and local commands as user messages that nothing answers.
  if (newMessages.every(({ role }) => role === 'user'))
    return { newMessages: [], lostPromptCount: 0 };

  const lostExchanges = laterChatExchanges.filter(
    ({ prompt, replies }) =>
      replies.length > 0 &&
      // The replay of an image has no text, so its absence proves nothing.
      prompt !== '' &&
      !isSlashCommand(prompt) &&
      !storedMatch?.replies.includes(replies.at(-1) ?? ''),
  );
  return { newMessages, lostPromptCount: lostExchanges.length };
}
