import type { Message } from '@voice-coding/protocol';
import { READOUT_PHRASES } from '../locales/en/dialogue/readouts.ts';
import { getReadoutSentences } from '../readout/markdown/sentence-stream.ts';
import { sendCommand } from './effects.ts';
import { findLatestTurn, type HostedSession } from './hosts.ts';
import { removeReadouts, sayAnswer, sayFeedback } from './readout-actions.ts';
import type { Action, DialogueState, Reducer } from './state.ts';

/** Tool calls do not count. */
const PAGE_LENGTH = 50;

/** Where the previous "read everything" began. The next one reads the turn before that. */
export type ReadEverythingState = { firstPosition: number } | null;

export const reduceReadEverything: Reducer<ReadEverythingState> = (current, event, state) => {
  switch (event.type) {
    case 'turnRead':
      return [{ firstPosition: event.firstPosition }];
    case 'turnStarted':
    case 'turnEnded':
      return [event.turn.sessionId === state.focus.session?.sessionId ? null : current];
    case 'focusChanged':
    case 'messagesChanged':
      return [null];
    default:
      return [current];
  }
};

/** Loads pages backwards, up to the last prompt at or before `maxStartPosition`. */
function loadMessages(
  target: HostedSession,
  range: { maxStartPosition: number; beforePosition?: number },
  onLoad: (messages: Message[]) => Action[],
): Action {
  const { hostId, sessionId } = target;
  const { maxStartPosition, beforePosition } = range;
  const input = { sessionId, beforePosition, limit: PAGE_LENGTH, omit: 'toolCalls' } as const;
  return sendCommand(hostId, 'message.list', input, ({ messages, hasOlder }) => {
    const startIndex = messages.findLastIndex(
      ({ role, position }) => role === 'user' && position <= maxStartPosition,
    );
    if (startIndex !== -1 || !hasOlder) return onLoad(messages.slice(Math.max(0, startIndex)));
    const olderRange = { maxStartPosition, beforePosition: messages[0]?.position };
    return [
      loadMessages(target, olderRange, (olderMessages) => onLoad([...olderMessages, ...messages])),
    ];
  });
}

/** Reads every reply of the latest turn, and of the turns before it that ran unattended. */
export function readEverything(target: HostedSession, state: DialogueState): Action {
  const { sessionId } = target;
  const beforePosition = state.readEverything?.firstPosition;
  const maxStartPosition = Math.min(
    findLatestTurn(target)?.chainFirstPosition ?? Infinity,
    state.replies.cursors.get(sessionId)?.backlogPosition ?? Infinity,
  );
  return loadMessages(target, { maxStartPosition, beforePosition }, (messages) => {
    const [firstMessage] = messages;
    if (!firstMessage) return [sayFeedback(READOUT_PHRASES.nothingMore)];
    const sentences = messages.flatMap(({ role, text }) =>
      role === 'agent' ? getReadoutSentences(text) : [],
    );
    return [
      { type: 'turnRead', firstPosition: firstMessage.position },
      removeReadouts(
        (readout) =>
          readout.kind === 'reply' && readout.sessionId === sessionId && !readout.isStreaming,
      ),
      sayAnswer(target, [
        ...(beforePosition === undefined ? [] : [READOUT_PHRASES.previousTurn]),
        ...(sentences.length > 0 ? sentences : [READOUT_PHRASES.noReply]),
      ]),
    ];
  });
}
