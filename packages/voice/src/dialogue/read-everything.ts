import type { Message } from '@voice-coding/protocol';
import { READOUT_PHRASES } from '../locales/en/dialogue/readouts.ts';
import { getReadoutSentences } from '../readout/markdown/sentence-stream.ts';
import { sendCommand } from './effects.ts';
import { findLatestTurn, type HostedSession } from './hosts.ts';
import { removeReadouts, sayAnswer, sayFeedback } from './readout-actions.ts';
import type { Action, DialogueState, Reducer } from './state.ts';

/** Tool calls do not count. */
const PAGE_LENGTH = 50;

/** Once a turn has been heard to its end, the next "read everything" reads the turn before it. */
export type ReadEverythingState = {
  /** The replies from this position on have been heard. */
  heardPosition?: number;
  reading: { readoutId: number; firstPosition: number };
} | null;

export const reduceReadEverything: Reducer<ReadEverythingState> = (current, event, state) => {
  switch (event.type) {
    case 'turnLoaded': {
      const { target, firstPosition, sentences } = event;
      const reading = { readoutId: state.readouts.nextId, firstPosition };
      return [{ ...current, reading }, sayAnswer(target, sentences)];
    }
    case 'readoutEnded':
      return event.readout.id === current?.reading.readoutId &&
        event.wasHeard &&
        state.environment.settings.readouts
        ? [{ ...current, heardPosition: current.reading.firstPosition }]
        : [current];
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
  const beforePosition = state.readEverything?.heardPosition;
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
      removeReadouts(
        (readout) =>
          readout.kind === 'reply' && readout.sessionId === sessionId && !readout.isStreaming,
      ),
      {
        type: 'turnLoaded',
        target,
        firstPosition: firstMessage.position,
        sentences: [
          ...(beforePosition === undefined ? [] : [READOUT_PHRASES.previousTurn]),
          ...(sentences.length > 0 ? sentences : [READOUT_PHRASES.noReply]),
        ],
      },
    ];
  });
}
