import type { ServerEvent, Session } from '@voice-coding/protocol';
import type { ConversationContext } from '../conversation/conversation-context.ts';
import { isSessionVisible } from '../conversation/hosted-session.ts';
import type { Readout } from '../playback/readout-queue.ts';
import { createSentenceStream, type SentenceStream } from '../readout/markdown/sentence-stream.ts';
import { summarizeOutcome } from './session-summary.ts';
import { observeTurnEnds } from './turn-ends.ts';

const COMPARED_PREFIX_LENGTH = 40;

/** A session's latest agent message. */
interface Reply {
  messageId: string;
  position: number;
  text: string;
  isComplete: boolean;
  /** Null until the session has been visible. */
  stream: SentenceStream | null;
  unparsedText: string;
}

export interface ReplyReader {
  /** False if the final reply began before the app connected, or a snapshot replaced its events. */
  hasFinalReply: (session: Session) => boolean;
}

/** A new reply supersedes what the user has paused, except a summary that has not started. */
function isSuperseded({ isPaused, priority, nextIndex }: Readout): boolean {
  return isPaused && (priority !== 'background' || nextIndex > 0);
}

/** Reads the visible session's replies as they stream, and another session's latest when it opens. */
export function startReplyReader(context: ConversationContext): ReplyReader {
  const { player, screen, settings } = context;
  const replies = new Map<string, Reply>();

  function hasFinalReply({ id, statusText }: Session): boolean {
    const finalText = statusText?.trim().slice(0, COMPARED_PREFIX_LENGTH) ?? '';
    return (replies.get(id)?.text.trimStart() ?? '').startsWith(finalText);
  }

  function readReply(sessionId: string, reply: Reply): void {
    const { messageId: id, isComplete } = reply;
    const stream = reply.stream ?? createSentenceStream();
    const parts = [...stream.write(reply.unparsedText), ...(isComplete ? stream.end() : [])];
    if (reply.stream) {
      player.append(id, parts, isComplete);
    } else {
      player.remove((readout) => isSuperseded(readout) && player.isControllable(readout));
      player.enqueue({ id, priority: 'reply', sessionId, parts, isComplete });
      player.setPaused(false);
    }
    reply.stream = stream;
    reply.unparsedText = '';
  }

  function endReply(sessionId: string): void {
    const reply = replies.get(sessionId);
    if (!reply || reply.isComplete) return;
    reply.isComplete = true;
    if (reply.stream) readReply(sessionId, reply);
  }

  function appendChunk(event: ServerEvent<'agent.message'>): void {
    const { sessionId, messageId, position, offset, text } = event;
    let reply = replies.get(sessionId);
    if (offset === 0 && position > (reply?.position ?? -1)) {
      endReply(sessionId);
      reply = { messageId, position, text: '', isComplete: false, stream: null, unparsedText: '' };
      replies.set(sessionId, reply);
    }
    if (reply?.messageId !== messageId || reply.isComplete || offset !== reply.text.length) return;
    reply.text += text;
    reply.unparsedText += text;
    reply.isComplete = event.isComplete;
    if (reply.stream ?? isSessionVisible(context, sessionId)) readReply(sessionId, reply);
  }

  function dropReplies(sessionId: string): void {
    const reply = replies.get(sessionId);
    if (!reply) return;
    replies.set(sessionId, { ...reply, isComplete: true, unparsedText: '' });
    player.remove((readout) => readout.priority === 'reply' && readout.sessionId === sessionId);
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'agent.message') {
      if (settings.getState().readouts) appendChunk(event);
    } else if (event.type === 'session.removed' || event.type === 'session.cleared') {
      dropReplies(event.sessionId);
      replies.delete(event.sessionId);
    } else if (event.type === 'session.status' && event.status === 'finished' && !event.unread) {
      const wasReadElsewhere =
        !isSessionVisible(context, event.sessionId) && !replies.get(event.sessionId)?.stream;
      if (wasReadElsewhere) dropReplies(event.sessionId);
    }
  }

  function handleTurnEnd(session: Session): void {
    endReply(session.id);
    if (!isSessionVisible(context, session.id)) return;
    const readout = { priority: 'reply', sessionId: session.id } as const;
    if (session.status === 'error') {
      player.enqueue({
        ...readout,
        parts: [{ soundName: 'failed' }, ...summarizeOutcome(session)],
      });
    } else if (!hasFinalReply(session)) {
      player.enqueue({ ...readout, parts: summarizeOutcome(session) });
    }
  }

  context.observeHosts((host) => [
    host.channel.onEvent(handleEvent),
    observeTurnEnds(host, handleTurnEnd),
  ]);
  context.observe(screen.visibleSession, (session) => {
    const reply = session && replies.get(session.sessionId);
    if (reply && !reply.stream) readReply(session.sessionId, reply);
    player.refresh();
  });
  return { hasFinalReply };
}
