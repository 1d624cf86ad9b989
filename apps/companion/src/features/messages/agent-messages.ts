import { sep } from 'node:path';
import { createUuid, type RandomSource, type Session } from '@voice-coding/protocol';
import { isMessageUpdate, type AgentUpdate } from '../../agents/acp/update-decoder.ts';
import type { ToolCall } from '../../agents/tool-call.ts';
import { toSessionPath } from '../sessions/session-path.ts';
import { limitReplyText } from './reply-limit.ts';
import type { MessageDraft, Timeline } from './timeline.ts';

function toToolMessage({ id: sessionId, workDir }: Session, toolCall: ToolCall): MessageDraft {
  const {
    id,
    title,
    kind,
    status,
    output,
    paths: [path],
  } = toolCall;
  const filePath = path === undefined ? null : toSessionPath(workDir, path);
  return {
    id,
    sessionId,
    role: 'tool',
    text: kind === 'execute' ? title : title.replaceAll(workDir + sep, ''),
    detail: { kind: 'toolCall', toolKind: kind, status, filePath, output },
  };
}

/** Records live output. The agent's echo of a user message is ignored. */
export function recordUpdates(timeline: Timeline, session: Session, updates: AgentUpdate[]): void {
  const messageUpdates = updates.filter(isMessageUpdate);
  for (const [index, update] of messageUpdates.entries()) {
    if (update.type === 'toolCall') {
      const storeMessage = update.startsMessage ? timeline.appendMessage : timeline.saveMessage;
      storeMessage(toToolMessage(session, update.toolCall));
    }
    if (update.type !== 'text' || update.role !== 'agent') continue;
    if (update.startsMessage) timeline.appendReplyText(session.id, '', true);
    timeline.appendReplyText(
      session.id,
      update.text,
      messageUpdates[index + 1]?.startsMessage === true,
    );
  }
}

/** Converts a replayed conversation to complete messages, which devices display but do not read aloud. */
export function toHistoryMessages(
  session: Session,
  history: AgentUpdate[],
  random: RandomSource,
): MessageDraft[] {
  const drafts: MessageDraft[] = [];
  const toolCallIndexes = new Map<string, number>();
  for (const update of history) {
    if (update.type === 'toolCall') {
      const { id, status } = update.toolCall;
      const index = toolCallIndexes.get(id) ?? drafts.length;
      toolCallIndexes.set(id, index);
      drafts[index] = toToolMessage(session, {
        ...update.toolCall,
        status: status === 'running' ? 'completed' : status,
      });
    }
    if (update.type !== 'text') continue;
    const { role, text, startsMessage } = update;
    const last = drafts.at(-1);
    if (last?.role === role && !startsMessage) {
      last.text += limitReplyText(text, last.text.length);
      continue;
    }
    drafts.push({
      id: createUuid(random),
      sessionId: session.id,
      role,
      text: limitReplyText(text, 0),
      detail:
        role === 'user'
          ? { kind: 'prompt', isInterrupted: false }
          : { kind: 'reply', isComplete: true },
    });
  }
  return drafts;
}
