import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { appendTranscript, readTranscript } from '../conversation.ts';
import type { ScriptedTurn } from '../turn.ts';
import { waitForRelease } from './wait.ts';

interface ReplyOptions {
  text: string;
  /** In code points. By default each word is one chunk. */
  chunkLength?: number;
  chunkDelayMs?: number;
  /** Replies with the same id form one message. Defaults to a new id. */
  messageId?: string;
}

export async function sendReply(turn: ScriptedTurn, options: ReplyOptions): Promise<void> {
  const { text, chunkLength, chunkDelayMs, messageId = randomUUID() } = options;
  const chunkPattern = chunkLength ? new RegExp(`.{1,${chunkLength}}`, 'gsu') : /\S+\s*|\s+/gu;
  appendTranscript(turn.state, turn.conversation, 'agent', text);
  for (const [chunk] of text.matchAll(chunkPattern)) {
    await turn.sendUpdate({
      sessionUpdate: 'agent_message_chunk',
      messageId,
      content: { type: 'text', text: chunk },
    });
    if (chunkDelayMs) await delay(chunkDelayMs, undefined, { signal: turn.signal });
  }
}

/** Lets the turn end, and replies when the test releases `gate`, as after a background command. */
export function scheduleReply(turn: ScriptedTurn, options: ReplyOptions & { gate?: string }): void {
  void waitForRelease(turn, options).then(() => sendReply(turn, options));
}

export function echoPrompt(turn: ScriptedTurn): Promise<void> {
  return sendReply(turn, { text: `You said: ${turn.promptText}` });
}

/** Replies with the conversation's earlier prompts, which shows what context the agent has. */
export function recallPrompts(turn: ScriptedTurn): Promise<void> {
  const earlierPrompts = readTranscript(turn.state, turn.conversation.id)
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text)
    .slice(0, -1);
  return sendReply(turn, { text: `I remember: ${earlierPrompts.join('; ') || 'nothing'}` });
}
