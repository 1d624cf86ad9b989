import { MAX_MESSAGE_PAGE_LENGTH, type Message, type ServerEvent } from '@voice-coding/protocol';

export const MAX_WINDOW_LENGTH = 500;

export type MessageEvent = ServerEvent<'message.update' | 'agent.message'>;

/** A run of one session's messages with consecutive positions, oldest first. */
export interface MessageWindow {
  messages: readonly Message[];
  hasOlder: boolean;
  /** While true, the window does not end at the latest message and new messages are not appended. */
  hasNewer: boolean;
}

export const EMPTY_WINDOW: MessageWindow = { messages: [], hasOlder: false, hasNewer: false };

/** Puts `page` before the later messages of `window`, and drops the newest that a full window has no capacity for. */
export function prependPage(window: MessageWindow, page: MessageWindow): MessageWindow {
  const lastPosition = page.messages.at(-1)?.position ?? -1;
  const laterMessages = window.messages.filter(({ position }) => position > lastPosition);
  const messages = [...page.messages, ...laterMessages];
  const maxLength = Math.max(MAX_WINDOW_LENGTH, window.messages.length);
  return {
    messages: messages.slice(0, maxLength),
    hasOlder: page.hasOlder,
    hasNewer: window.hasNewer || messages.length > maxLength,
  };
}

/**
 * Returns `page`, preceded by the older messages of `window` if their positions are consecutive.
 * With `keepsOldest`, those stay in any case, and what does not fit or follow them is left to paging.
 */
export function replaceEnd(
  window: MessageWindow,
  page: MessageWindow,
  keepsOldest: boolean,
): MessageWindow {
  const firstPosition = page.messages[0]?.position ?? 0;
  const messages = window.messages.filter(({ position }) => position < firstPosition);
  if (messages.length === 0) return page;
  const olderWindow: MessageWindow = { messages, hasOlder: window.hasOlder, hasNewer: false };
  if (messages.at(-1)?.position !== firstPosition - 1)
    return keepsOldest ? { ...olderWindow, hasNewer: true } : page;
  return page.messages.reduce(keepsOldest ? appendWithoutDropping : appendMessage, olderWindow);
}

/** Drops the oldest messages past `MAX_WINDOW_LENGTH`. */
function appendMessage(window: MessageWindow, message: Message): MessageWindow {
  const isFull = window.messages.length >= MAX_WINDOW_LENGTH;
  const messages = window.messages.slice(1 - MAX_WINDOW_LENGTH);
  messages.push(message);
  return { messages, hasOlder: window.hasOlder || isFull, hasNewer: window.hasNewer };
}

/** The window grows to the length that one request can reload, and then stops following the end. */
function appendWithoutDropping(window: MessageWindow, message: Message): MessageWindow {
  return window.messages.length < MAX_MESSAGE_PAGE_LENGTH
    ? { ...window, messages: [...window.messages, message] }
    : { ...window, hasNewer: true };
}

/** Adds the messages of `page` that follow `window`. */
export function appendPage(window: MessageWindow, page: MessageWindow): MessageWindow {
  const lastPosition = window.messages.at(-1)?.position ?? -1;
  const newMessages = page.messages.filter(({ position }) => position > lastPosition);
  const { messages, hasOlder } = newMessages.reduce(appendMessage, window);
  return { messages, hasOlder, hasNewer: page.hasNewer };
}

/**
 * Returns `null` when `event` shows that an earlier event was missed. An event that a page already
 * reflects is harmless: a chunk changes nothing, and an update is followed by the later updates.
 * With `keepsOldest`, a new message displaces none.
 */
export function applyMessageEvent(
  window: MessageWindow,
  event: MessageEvent,
  keepsOldest: boolean,
): MessageWindow | null {
  const { messages, hasNewer } = window;
  const { position } = event.type === 'message.update' ? event.message : event;
  const index = position - (messages[0]?.position ?? position);
  if (index < 0 || (index >= messages.length && hasNewer)) return window;

  const previousMessage = messages[index];
  const message =
    event.type === 'message.update' ? event.message : appendChunk(previousMessage, event);
  if (!message || index > messages.length) return null;
  if (!previousMessage)
    return (keepsOldest ? appendWithoutDropping : appendMessage)(window, message);

  const updatedMessages = [...messages];
  updatedMessages[index] = message;
  return { ...window, messages: updatedMessages };
}

function appendChunk(
  message: Message | undefined,
  chunk: ServerEvent<'agent.message'>,
): Message | null {
  const text = message?.text ?? '';
  if (chunk.offset > text.length) return null;
  const wasComplete = message?.detail.kind === 'reply' && message.detail.isComplete;
  return {
    id: chunk.messageId,
    sessionId: chunk.sessionId,
    position: chunk.position,
    role: 'agent',
    text: text + chunk.text.slice(text.length - chunk.offset),
    imageRef: null,
    spoken: false,
    createdAt: chunk.createdAt,
    detail: { kind: 'reply', isComplete: wasComplete || chunk.isComplete },
  };
}
