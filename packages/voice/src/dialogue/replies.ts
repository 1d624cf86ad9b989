import type { Message, Turn } from '@voice-coding/protocol';
import { getFocusedSession, isFocused } from './focus.ts';
import { findLatestTurn, findSession, type HostedSession } from './hosts.ts';
import { queueReadout } from './readout-actions.ts';
import {
  extendStreamingReplies,
  readReplies,
  readTurnEnd,
  resumeReplies,
  type LoadedFeed,
} from './reply-readouts.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

/** The focused session's latest messages, as the client has assembled them for the chat too. */
export type MessageFeed = { name: 'loading' } | { name: 'unavailable' } | LoadedFeed;

interface ReadingCursor {
  /** The replies before this position have been queued or skipped. */
  nextPosition: number;
  /** An ended turn whose result has not been queued. */
  unreadTurn: Turn | null;
  /** Where the turns begin that started while another session had the focus. */
  backlogPosition: number | null;
  /** A cause that persists over several turns is spoken once. */
  checkpointFailure?: string;
}

export interface RepliesState {
  feed: MessageFeed;
  /** The session has just received the focus, so only the last of its unread replies is current. */
  isCatchingUp: boolean;
  /** By `sessionId`. A session has none until it has had a turn or the focus. */
  cursors: ReadonlyMap<string, ReadingCursor>;
}

export const INITIAL_REPLIES: RepliesState = {
  feed: { name: 'loading' },
  isCatchingUp: true,
  cursors: new Map(),
};

function updateCursor(
  replies: RepliesState,
  sessionId: string,
  changes: Partial<ReadingCursor>,
): RepliesState {
  const cursor = replies.cursors.get(sessionId) ?? {
    nextPosition: 0,
    unreadTurn: null,
    backlogPosition: null,
  };
  return {
    ...replies,
    cursors: new Map(replies.cursors).set(sessionId, { ...cursor, ...changes }),
  };
}

function listReplies({ messages }: LoadedFeed, firstPosition: number): Message[] {
  const startIndex = Math.max(0, firstPosition - (messages[0]?.position ?? 0));
  return messages.slice(startIndex).filter(({ role }) => role === 'agent');
}

function listUnreadReplies({ feed, cursors }: RepliesState, turn: Turn): Message[] {
  const nextPosition = cursors.get(turn.sessionId)?.nextPosition ?? 0;
  return feed.name === 'loaded'
    ? listReplies(feed, Math.max(nextPosition, turn.firstPosition))
    : [];
}

/** The last of `replies` and those that directly precede it, with no tool call in between. */
function getLastRun(replies: readonly Message[]): Message[] {
  const lastPosition = replies.at(-1)?.position ?? 0;
  return replies.filter(
    ({ position }, index) => lastPosition - position === replies.length - 1 - index,
  );
}

/** What the agent wrote last in its running turn, if that has not been read. */
export function findNarration(replies: RepliesState, target: HostedSession): Message[] {
  const turn = findLatestTurn(target);
  return turn?.state === 'running' ? getLastRun(listUnreadReplies(replies, turn)) : [];
}

function advanceCursor(
  replies: RepliesState,
  messages: readonly Message[],
  actions: Action[],
): Transition<RepliesState> {
  const last = messages.at(-1);
  return [
    last ? updateCursor(replies, last.sessionId, { nextPosition: last.position + 1 }) : replies,
    ...actions,
  ];
}

/** With brief readouts only a turn's first reply is read as it streams. The others may be narration. */
function selectStreamedReplies(
  replies: RepliesState,
  feed: LoadedFeed,
  turn: Turn,
  state: DialogueState,
): Message[] {
  const unreadReplies = listUnreadReplies(replies, turn).slice(replies.isCatchingUp ? -1 : 0);
  if (!state.environment.settings.briefReadouts) return unreadReplies;
  const hasTurnStart = (feed.messages[0]?.position ?? 0) <= turn.firstPosition;
  const [firstReply] = hasTurnStart ? listReplies(feed, turn.firstPosition) : [];
  return unreadReplies.filter((reply) => reply === firstReply);
}

function readEndedTurn(
  replies: RepliesState,
  target: HostedSession,
  state: DialogueState,
): Transition<RepliesState> {
  const { feed, cursors } = replies;
  const turn = cursors.get(target.sessionId)?.unreadTurn;
  if (!turn || feed.name === 'loading') return [replies];
  const latestTurn = findLatestTurn(target);
  const endPosition = latestTurn && latestTurn.id !== turn.id ? latestTurn.firstPosition : Infinity;
  const unreadReplies = listUnreadReplies(replies, turn).filter(
    ({ position }) => position < endPosition,
  );
  const readsAll = !state.environment.settings.briefReadouts && !replies.isCatchingUp;
  const finalReplies = readsAll ? unreadReplies : getLastRun(unreadReplies);
  return advanceCursor(
    updateCursor(replies, target.sessionId, { unreadTurn: null }),
    finalReplies,
    readTurnEnd(
      target,
      turn,
      feed.name === 'loaded' ? finalReplies.flatMap(feed.getSentences) : null,
      state,
    ),
  );
}

function readNewMessages(
  initialReplies: RepliesState,
  state: DialogueState,
): Transition<RepliesState> {
  const target = getFocusedSession(state);
  if (!target) return [initialReplies];
  const [replies, ...turnEndActions] = readEndedTurn(initialReplies, target, state);
  const { feed } = replies;
  if (feed.name !== 'loaded') return [replies, ...turnEndActions];
  const turn = findLatestTurn(target);
  const messages =
    turn?.state === 'running' ? selectStreamedReplies(replies, feed, turn, state) : [];
  return advanceCursor({ ...replies, isCatchingUp: false }, messages, [
    ...extendStreamingReplies(feed, state),
    ...turnEndActions,
    ...readReplies(messages, feed, state),
  ]);
}

/** A result that another device has shown is not read when its session receives the focus. */
function dropResultReadElsewhere(
  replies: RepliesState,
  sessionId: string,
  state: DialogueState,
): RepliesState {
  const hasUnreadTurn = Boolean(replies.cursors.get(sessionId)?.unreadTurn);
  return hasUnreadTurn && !isFocused(state, sessionId)
    ? updateCursor(replies, sessionId, { unreadTurn: null })
    : replies;
}

/** Decides which replies of the focused session are read, and when. */
export const reduceReplies: Reducer<RepliesState> = (replies, event, state) => {
  switch (event.type) {
    case 'focusChanged':
      return [{ ...replies, feed: { name: 'loading' }, isCatchingUp: true }];
    case 'messagesChanged':
      return isFocused(state, event.sessionId)
        ? readNewMessages({ ...replies, feed: event.feed }, state)
        : [replies];
    case 'turnStarted': {
      const { sessionId, firstPosition } = event.turn;
      const backlogPosition = replies.cursors.get(sessionId)?.backlogPosition ?? firstPosition;
      return isFocused(state, sessionId)
        ? readNewMessages(updateCursor(replies, sessionId, { backlogPosition: null }), state)
        : [updateCursor(replies, sessionId, { backlogPosition, unreadTurn: null })];
    }
    case 'turnEnded': {
      const { turn } = event;
      if (turn.state === 'cancelled') return [replies];
      return readNewMessages(updateCursor(replies, turn.sessionId, { unreadTurn: turn }), state);
    }
    case 'checkpointFailed': {
      const { sessionId, cause } = event;
      if (replies.cursors.get(sessionId)?.checkpointFailure === cause) return [replies];
      const readout = queueReadout({ kind: 'outcome', sessionId, parts: [cause] });
      return [updateCursor(replies, sessionId, { checkpointFailure: cause }), readout];
    }
    case 'sessionRead':
      return [dropResultReadElsewhere(replies, event.sessionId, state)];
    case 'switchRequested': {
      // A spoken switch also reads a result from before the app started.
      const target = findSession(state.hosts, event.session);
      const turn = target?.session.unread ? findLatestTurn(target) : undefined;
      const isUnread =
        turn &&
        turn.endedAt !== null &&
        turn.state !== 'cancelled' &&
        !replies.cursors.has(turn.sessionId);
      return [isUnread ? updateCursor(replies, turn.sessionId, { unreadTurn: turn }) : replies];
    }
    case 'narrationRequested': {
      const { feed } = replies;
      const target = getFocusedSession(state);
      const turn = target && findLatestTurn(target);
      if (!target || turn?.state !== 'running' || feed.name !== 'loaded') return [replies];
      const unreadReplies = findNarration(replies, target);
      const lastReplies = getLastRun(listReplies(feed, turn.firstPosition));
      return advanceCursor(replies, unreadReplies, [
        ...readReplies(unreadReplies, feed, state),
        resumeReplies(lastReplies),
      ]);
    }
    default:
      return [replies];
  }
};
