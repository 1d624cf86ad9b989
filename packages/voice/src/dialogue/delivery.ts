import { MESSAGE_PHRASES } from '../locales/en/dialogue/messages.ts';
import { getLastAudibleTime } from './audio.ts';
import { appendToDraft } from './effects.ts';
import type { EventOf } from './events.ts';
import {
  findAgentApproval,
  findSession,
  hasRunningTurn,
  isConnected,
  isSpeechWaitingForUpload,
  listWaitingMessages,
  type HostedSession,
  type SessionKey,
} from './hosts.ts';
import { sayError, sayFeedback } from './readout-actions.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

const CONTINUATION_WINDOW_MS = 2000;
/** An upload that ends sooner needs no explanation. */
const UPLOAD_NOTICE_DELAY_MS = 2000;
/** Keeps background speech, such as a radio's, from filling the queue. */
const MAX_WAITING_UTTERANCE_COUNT = 3;

export interface DeliveryState {
  lastMessage: { sessionId: string; endedAt: number } | null;
  /** Why the latest text went to the draft. Each reason is spoken once until a message is sent. */
  announcedRefusal: string | null;
  earcon: { soundName: 'sent' | 'queued'; scheduledAt: number; dueAt: number } | null;
  /** Explains why a spoken message has not arrived: a session's messages keep their order. */
  uploadNotice: { session: SessionKey; dueAt: number } | null;
}

export const INITIAL_DELIVERY: DeliveryState = {
  lastMessage: null,
  announcedRefusal: null,
  earcon: null,
  uploadNotice: null,
};

/** Text that the outbox refuses goes to the draft. */
export function sendText(target: HostedSession, text: string, isContinuation = false): Action {
  const { hostId, sessionId } = target;
  const pendingApprovalId = findAgentApproval(target)?.id;
  return {
    effect: 'sendMessage',
    hostId,
    message: { sessionId, text, spoken: true, isContinuation, pendingApprovalId },
    onResult: (messageId) => [{ type: 'messageAccepted', target, messageId }],
    onError: (refusal) => [{ type: 'messageRefused', target, text, refusal }],
  };
}

export function draftText(session: HostedSession, text: string): Action[] {
  return [appendToDraft(session, text), { type: 'textDrafted', session, text }];
}

function deliverSpeech(
  delivery: DeliveryState,
  { target, text, speech }: EventOf<'messageSpoken'>,
  state: DialogueState,
): Transition<DeliveryState> {
  if (state.dictation.name === 'dictating') return [delivery, ...draftText(target, text)];
  const { sessionId } = target;
  const { lastMessage } = delivery;
  const next = { ...delivery, earcon: null, lastMessage: { sessionId, endedAt: speech.endedAt } };
  const isQueueFull =
    hasRunningTurn(target) &&
    listWaitingMessages(target).filter(({ spoken }) => spoken).length >=
      MAX_WAITING_UTTERANCE_COUNT;
  // All speech during an approval becomes one message.
  if (isQueueFull && !findAgentApproval(target)) {
    return [next, { type: 'messageRefused', target, text, refusal: MESSAGE_PHRASES.queueLimit }];
  }
  const isContinuation =
    lastMessage?.sessionId === sessionId &&
    speech.startedAt - lastMessage.endedAt <= CONTINUATION_WINDOW_MS &&
    getLastAudibleTime(state) <= lastMessage.endedAt;
  return [next, sendText(target, text, isContinuation)];
}

/** An earcon mutes the microphone, so it waits until no continuation can begin. */
function scheduleEarcon(
  delivery: DeliveryState,
  soundName: 'sent' | 'queued',
  now: number,
): DeliveryState {
  const dueAt = Math.max(
    now,
    (delivery.lastMessage?.endedAt ?? -Infinity) + CONTINUATION_WINDOW_MS,
  );
  return { ...delivery, earcon: { soundName, scheduledAt: now, dueAt } };
}

export function getDeliveryDeadline({ delivery, audio }: DialogueState): number {
  if (audio.owner.name === 'user') return Infinity;
  return Math.min(delivery.earcon?.dueAt ?? Infinity, delivery.uploadNotice?.dueAt ?? Infinity);
}

function acceptMessage(delivery: DeliveryState, target: HostedSession, now: number): DeliveryState {
  const next = { ...delivery, announcedRefusal: null };
  if (!isConnected(target.host)) return scheduleEarcon(next, 'queued', now);
  const session = { hostId: target.hostId, sessionId: target.sessionId };
  return { ...next, uploadNotice: { session, dueAt: now + UPLOAD_NOTICE_DELAY_MS } };
}

function playDueFeedback(delivery: DeliveryState, state: DialogueState): Transition<DeliveryState> {
  const { earcon, uploadNotice } = delivery;
  if (earcon && earcon.dueAt <= state.now) {
    const { soundName, scheduledAt } = earcon;
    const next = { ...delivery, earcon: null };
    const wasAnswered = soundName === 'sent' && getLastAudibleTime(state) > scheduledAt;
    return wasAnswered ? [next] : [next, sayFeedback({ soundName })];
  }
  const target = findSession(state.hosts, uploadNotice?.session ?? null);
  const next = { ...delivery, uploadNotice: null };
  return target && isSpeechWaitingForUpload(target)
    ? [next, sayFeedback(MESSAGE_PHRASES.uploading)]
    : [next];
}

/** Sends spoken messages to the agent or to the draft, and makes the outcome audible. */
export const reduceDelivery: Reducer<DeliveryState> = (delivery, event, state) => {
  switch (event.type) {
    case 'messageSpoken':
      return deliverSpeech(delivery, event, state);
    case 'messageAccepted':
      return [acceptMessage(delivery, event.target, state.now)];
    case 'messageRefused': {
      const { target, text, refusal } = event;
      return [
        { ...delivery, announcedRefusal: refusal },
        ...draftText(target, text),
        refusal === delivery.announcedRefusal ? sayError() : sayError(refusal),
      ];
    }
    case 'spokenMessageDelivered':
      return [scheduleEarcon(delivery, event.isQueued ? 'queued' : 'sent', state.now)];
    case 'deadlineReached':
      return state.now < getDeliveryDeadline(state) ? [delivery] : playDueFeedback(delivery, state);
    default:
      return [delivery];
  }
};
