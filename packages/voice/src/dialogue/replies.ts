import type { Message, Turn } from '@voice-coding/protocol';
import { getFocusedSession, isFocused } from './focus.ts';
import { findAgentApproval, findLatestTurn, type HostedSession } from './hosts.ts';
import { queueReadout } from './readout-actions.ts';
import {
  extendStreamingReplies,
  readReplies,
  readTurnEnd,
  readTurnSummary,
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
  checkpointFailure?: string | null;
  /** The turn whose summary replaced its messages, which could not be loaded. */
  summarizedTurnId?: string;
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

/** A running turn's replies stop at its pending approval: later ones would seem to explain it. */
function getEndPosition({ messages }: LoadedFeed, turn: Turn, target: HostedSession): number {
  const latestTurn = findLatestTurn(target);
  if (latestTurn && latestTurn.id !== turn.id) return latestTurn.firstPosition;
  const approval = turn.state === 'running' && findAgentApproval(target);
  if (!approval) return Infinity;
  const message = messages.findLast(
    ({ detail }) => detail.kind === 'approval' && detail.approvalId === approval.id,
  );
  return message?.position ?? Infinity;
}

function listReplies({ feed }: RepliesState, turn: Turn, target: HostedSession): Message[] {
  if (feed.name !== 'loaded') return [];
  const startIndex = Math.max(0, turn.firstPosition - (feed.messages[0]?.position ?? 0));
  const endPosition = getEndPosition(feed, turn, target);
  return feed.messages
    .slice(startIndex)
    .filter(({ role, position }) => role === 'agent' && position < endPosition);
}

function listUnreadReplies(replies: RepliesState, turn: Turn, target: HostedSession): Message[] {
  const nextPosition = replies.cursors.get(turn.sessionId)?.nextPosition ?? 0;
  return listReplies(replies, turn, target).filter(({ position }) => position >= nextPosition);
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
  return turn?.state === 'running' ? getLastRun(listUnreadReplies(replies, turn, target)) : [];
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
  target: HostedSession,
  state: DialogueState,
): Message[] {
  const turn = findLatestTurn(target);
  if (turn?.state !== 'running') return [];
  const unreadReplies = listUnreadReplies(replies, turn, target).slice(
    replies.isCatchingUp ? -1 : 0,
  );
  if (!state.environment.settings.briefReadouts) return unreadReplies;
  const hasTurnStart = (feed.messages[0]?.position ?? 0) <= turn.firstPosition;
  const [firstReply] = hasTurnStart ? listReplies(replies, turn, target) : [];
  return unreadReplies.filter((reply) => reply === firstReply);
}

function readEndedTurn(
  replies: RepliesState,
  target: HostedSession,
  state: DialogueState,
): Transition<RepliesState> {
  const { feed, cursors } = replies;
  const { unreadTurn: turn, summarizedTurnId } = cursors.get(target.sessionId) ?? {};
  if (!turn || feed.name === 'loading') return [replies];
  if (feed.name === 'unavailable') {
    if (summarizedTurnId === turn.id) return [replies];
    const next = updateCursor(replies, target.sessionId, { summarizedTurnId: turn.id });
    return [next, readTurnSummary(target, turn)];
  }
  const unreadReplies = listUnreadReplies(replies, turn, target);
  const readsAll = !state.environment.settings.briefReadouts && !replies.isCatchingUp;
  const finalReplies = readsAll ? unreadReplies : getLastRun(unreadReplies);
  return advanceCursor(
    updateCursor(replies, target.sessionId, { unreadTurn: null }),
    finalReplies,
    readTurnEnd(target, turn, finalReplies.flatMap(feed.getSentences), state),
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
  const messages = selectStreamedReplies(replies, feed, target, state);
  return advanceCursor({ ...replies, isCatchingUp: false }, messages, [
    ...extendStreamingReplies(feed, state),
    ...turnEndActions,
    ...readReplies(messages, feed, state),
  ]);
}

/** A result that another device has shown is not read when its session receives the focus. */
function dropResultReadOnOtherDevice(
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
      const changes = { unreadTurn: turn, checkpointFailure: turn.checkpointFailure };
      return readNewMessages(updateCursor(replies, turn.sessionId, changes), state);
    }
    case 'checkpointFailed': {
      const { sessionId, cause } = event;
      if (replies.cursors.get(sessionId)?.checkpointFailure === cause) return [replies];
      const readout = queueReadout({ kind: 'outcome', sessionId, parts: [cause] });
      return [updateCursor(replies, sessionId, { checkpointFailure: cause }), readout];
    }
    case 'sessionRead':
      return [dropResultReadOnOtherDevice(replies, event.sessionId, state)];
    case 'sessionRemoved': {
      const cursors = [...replies.cursors].filter(([sessionId]) => sessionId !== event.sessionId);
      return [{ ...replies, cursors: new Map(cursors) }];
    }
    case 'sessionSwitched': {
      // A spoken switch also reads a result from before the app started.
      const { target } = event;
      const turn = target.session.unread ? findLatestTurn(target) : undefined;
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
      const lastReplies = getLastRun(listReplies(replies, turn, target));
      return advanceCursor(replies, unreadReplies, [
        resumeReplies(lastReplies),
        ...readReplies(unreadReplies, feed, state),
      ]);
    }
    default:
      return [replies];
  }
};
